import type { Language, Text } from '../language/language.ts';
import { formatArea, formatMoney } from '../language/numbers.ts';
import type { DealKind, ListingFacts, PropertyType } from './listing-facts.ts';
import type { ListingStatus } from './listing-workflow.ts';
import { isAllInLowerBound, type Costs } from './prices.ts';

export const typeNames: Record<PropertyType, Text> = {
  office: { en: 'Office', ru: 'Офис' },
  warehouse: { en: 'Warehouse', ru: 'Склад' },
  retail: { en: 'Retail', ru: 'Торговое' },
  free_use: { en: 'Free use', ru: 'Свободного назначения' },
  other: { en: 'Other', ru: 'Другое' },
};

export const dealKindNames: Record<DealKind, Text> = {
  sale: { en: 'Sale', ru: 'Продажа' },
  rent: { en: 'Rent', ru: 'Аренда' },
};

export const statusNames: Record<ListingStatus, Text> = {
  draft: { en: 'Draft', ru: 'Черновик' },
  in_review: { en: 'In review', ru: 'На проверке' },
  returned: { en: 'Returned', ru: 'Возвращено' },
  published: { en: 'Published', ru: 'Опубликовано' },
  archived: { en: 'Archived', ru: 'В архиве' },
};

export const CHECKED: Text = { en: 'Checked', ru: 'Проверено' };

const PER_MONTH: Text = { en: ' per month', ru: '/мес' };

/** A rent always says that it is for a month. */
export function formatPrice(roubles: number, dealKind: DealKind | null, language: Language): string {
  return formatMoney(roubles) + (dealKind === 'rent' ? PER_MONTH[language] : '');
}

export function formatPricePerM2(roubles: number, language: Language): string {
  return `${formatMoney(roubles)}/${language === 'ru' ? 'м²' : 'm²'}`;
}

/** «Офис · Аренда · 75 м²», leaving out what a draft lacks. */
export function listingSummary(
  { type, dealKind, areaM2 }: Pick<ListingFacts, 'type' | 'dealKind' | 'areaM2'>,
  language: Language,
): string {
  const parts = [
    type && typeNames[type][language],
    dealKind && dealKindNames[dealKind][language],
    areaM2 && formatArea(areaM2, language),
  ];
  return parts.filter(Boolean).join(' · ');
}

/** The Russian ones follow «Аренда» or «Продажа». */
const WHOLE_NAMES: Record<PropertyType, Text> = {
  office: { en: 'Office', ru: 'офиса' },
  warehouse: { en: 'Warehouse', ru: 'склада' },
  retail: { en: 'Retail space', ru: 'торгового помещения' },
  free_use: { en: 'Free-use premises', ru: 'помещения свободного назначения' },
  other: { en: 'Premises', ru: 'помещения' },
};

/** «Аренда офиса» and "Office for rent". */
export function offerName(premises: Text, dealKind: DealKind, language: Language): string {
  return language === 'ru' ? `${dealKindNames[dealKind].ru} ${premises.ru}` : `${premises.en} for ${dealKind}`;
}

/** «Аренда торгового помещения, 75 м²», for a heading that has the room. */
export function listingName(facts: Pick<ListingFacts, 'type' | 'dealKind' | 'areaM2'>, language: Language): string {
  const { type, dealKind, areaM2 } = facts;
  if (!dealKind) return listingSummary(facts, language);
  const name = offerName(WHOLE_NAMES[type ?? 'other'], dealKind, language);
  return areaM2 ? `${name}, ${formatArea(areaM2, language)}` : name;
}

const FROM: Text = { en: 'from', ru: 'от' };

/** «от 337 500 ₽/мес» while VAT or running costs are not stated. */
export function formatAllIn(roubles: number, costs: Costs, language: Language): string {
  const price = formatPrice(roubles, costs.dealKind, language);
  return isAllInLowerBound(costs) ? `${FROM[language]} ${price}` : price;
}
