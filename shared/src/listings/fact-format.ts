import type { Language, Text } from '../language/language.ts';
import { formatMoney, formatNumber } from '../language/numbers.ts';
import { countEn, countRu } from '../language/plural.ts';
import { formatDay } from '../time/moscow.ts';
import { conditionNames, factUnits, NO, NOT_STATED, pointSourceNames, vatNames, YES } from './fact-texts.ts';
import type { FactName, ListingFacts } from './listing-facts.ts';
import { dealKindNames, formatPrice, offererNames, typeNames } from './listing-texts.ts';

type Stated<Name extends FactName> = NonNullable<ListingFacts[Name]>;
type Facts = Partial<ListingFacts> & { buildingName?: string | null };
type Format<Value> = (value: Value, language: Language, facts: Facts) => string;

function named<Value extends string>(names: Record<Value, Text>): Format<Value> {
  return (value, language) => names[value][language];
}

const monthly: Format<number> = (roubles, language) => formatPrice(roubles, 'rent', language);
const degrees: Format<number> = (value) => value.toFixed(5);
const percent: Format<number> = (value, language) =>
  formatNumber(value, language) + (language === 'ru' ? '\u00a0%' : '%');
const months: Format<number> = (count, language) =>
  language === 'ru' ? countRu(count, 'месяц', 'месяца', 'месяцев') : countEn(count, 'month');

const FORMATS: { [Name in FactName]?: Format<Stated<Name>> } = {
  type: named(typeNames),
  dealKind: named(dealKindNames),
  pointSource: named(pointSourceNames),
  offeredBy: named(offererNames),
  vat: named(vatNames),
  condition: named(conditionNames),
  lat: degrees,
  lon: degrees,
  price: (roubles, language, { dealKind = null }) => formatPrice(roubles, dealKind, language),
  photos: ({ length }, language) => (language === 'ru' ? `${length}\u00a0фото` : countEn(length, 'photo')),
  floorPlan: (_, language) => YES[language],
  runningCosts: monthly,
  tenantRent: monthly,
  deposit: formatMoney,
  commission: formatMoney,
  cadastralValue: formatMoney,
  rentFreeMonths: months,
  minTermMonths: months,
  tenantNoticeMonths: months,
  vatPct: percent,
  indexationPct: percent,
  tenantIndexationPct: percent,
  tenantLeaseEnd: formatDay,
  availableFrom: formatDay,
  buildingId: (_, language, { buildingName }) => buildingName ?? YES[language],
};

/** A fact as people read it, with its unit. What the owner left empty is "not stated", never "none". */
export function formatFact(name: FactName, facts: Facts, language: Language): string {
  const value = facts[name] ?? '';
  if (value === '') return NOT_STATED[language];
  const format = FORMATS[name] as Format<typeof value> | undefined;
  if (format) return format(value, language, facts);
  if (typeof value === 'boolean') return (value ? YES : NO)[language];
  if (typeof value !== 'number') return String(value);
  const unit = factUnits[name]?.[language];
  return formatNumber(value, language) + (unit ? `\u00a0${unit}` : '');
}
