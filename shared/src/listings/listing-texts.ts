import type { Language, Text } from '../language/language.ts';
import { formatArea, formatMoney, formatNumber } from '../language/numbers.ts';
import type { DealKind, ListingFacts, PropertyType } from './listing-facts.ts';
import type { ListingStatus } from './listing-workflow.ts';
import { isDivisible, sumForPart, type Space } from './parts.ts';
import { isAllInLowerBound, type Costs } from './prices.ts';

export const typeNames: Record<PropertyType, Text> = {
  office: { en: 'Office', ru: 'Офис' },
  warehouse: { en: 'Warehouse', ru: 'Склад' },
  retail: { en: 'Retail', ru: 'Торговое' },
  free_use: { en: 'Free use', ru: 'Свободного назначения' },
  other: { en: 'Other', ru: 'Другое' },
};

export const offererNames: Record<'owner' | 'agent', Text> = {
  owner: { en: 'Owner', ru: 'Собственник' },
  agent: { en: 'Agent', ru: 'Агент' },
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

/** «от 500 до 6 000 м²» */
export function formatAreaRange(from: number, to: number, language: Language): string {
  const [least, most] = [formatNumber(from, language), formatArea(to, language)];
  if (from === to) return most;
  return language === 'ru' ? `от\u00a0${least} до\u00a0${most}` : `${least} to\u00a0${most}`;
}

/** The area, from its smallest part if it can be divided. */
export function formatSpace(space: Space, language: Language): string {
  if (isDivisible(space)) return formatAreaRange(space.minAreaM2, space.areaM2, language);
  return space.areaM2 ? formatArea(space.areaM2, language) : '';
}

/** «Офис · Аренда · 75 м²», leaving out what a draft lacks. */
export function listingSummary(
  { type, dealKind, ...space }: Pick<ListingFacts, 'type' | 'dealKind'> & Space,
  language: Language,
): string {
  const parts = [
    type && typeNames[type][language],
    dealKind && dealKindNames[dealKind][language],
    formatSpace(space, language),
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

export const FROM: Text = { en: 'from', ru: 'от' };

/** «от 337 500 ₽/мес» while VAT or running costs are not stated. */
export function formatAllIn(roubles: number, costs: Costs, language: Language): string {
  const price = formatPrice(roubles, costs.dealKind, language);
  return isAllInLowerBound(costs) ? `${FROM[language]} ${price}` : price;
}

/** «от 500 000 ₽/мес», the price of the smallest part, where premises can be divided. */
export function formatLeastPrice(
  offer: Space & Pick<ListingFacts, 'dealKind'>,
  price: number,
  language: Language,
): string {
  if (!isDivisible(offer)) return formatPrice(price, offer.dealKind, language);
  return `${FROM[language]} ${formatPrice(sumForPart(price, offer.minAreaM2, offer.areaM2), offer.dealKind, language)}`;
}
