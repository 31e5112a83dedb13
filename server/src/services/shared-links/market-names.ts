import { cityIn } from 'lvovich';
import type { Language, Text } from '#shared/language/language';
import type { PropertyType } from '#shared/listings/listing-facts';
import { formatPrice, formatPricePerM2, offerName } from '#shared/listings/listing-texts';
import type { Medians } from '../search/search.ts';
import type { Market } from './markets.ts';

/** The Russian ones follow «Аренда» or «Продажа». */
const PLURALS: Record<PropertyType, Text> = {
  office: { en: 'Offices', ru: 'офисов' },
  warehouse: { en: 'Warehouses', ru: 'складов' },
  retail: { en: 'Retail space', ru: 'торговых помещений' },
  free_use: { en: 'Free-use premises', ru: 'помещений свободного назначения' },
  other: { en: 'Other premises', ru: 'других помещений' },
};

/** «в Казани», «во Владимире». The library keeps the vowel that Череповец and Елец lose. */
export function inCity(city: string): string {
  const declined = city.endsWith('ец') ? city.replace(/лец$/, 'льце').replace(/ец$/, 'це') : cityIn(city);
  return `${/^[ВФ][бвгджзклмнпрстфхцчшщ]/.test(city) ? 'во' : 'в'} ${declined}`;
}

/** «Аренда офисов в Казани, Вахитовский район». */
export function marketName({ dealKind, type, city, district }: Market, language: Language): string {
  const name = `${offerName(PLURALS[type], dealKind, language)} ${language === 'ru' ? inCity(city) : `in ${city}`}`;
  return district ? `${name}, ${district}` : name;
}

/** A link from one market's page to another's names only what differs. */
export function linkName(from: Market, to: Market, language: Language): string {
  if (to.district === from.district) return offerName(PLURALS[to.type], to.dealKind, language);
  return to.district ?? marketName(to, language);
}

const MEDIAN: Text = { en: 'Median', ru: 'Медиана' };

/** «Медиана: 300 000 ₽/мес · 4 000 ₽/м²». */
export function medianLine({ dealKind }: Market, { price, pricePerM2 }: Medians, language: Language): string {
  return `${MEDIAN[language]}: ${formatPrice(price, dealKind, language)} · ${formatPricePerM2(pricePerM2, language)}`;
}
