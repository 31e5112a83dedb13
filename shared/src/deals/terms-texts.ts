import type { Language, Text } from '../language/language.ts';
import { formatArea } from '../language/numbers.ts';
import { formatFact } from '../listings/fact-format.ts';
import { factLabels, NOT_STATED } from '../listings/fact-texts.ts';
import type { FactName } from '../listings/listing-facts.ts';
import { formatPrice } from '../listings/listing-texts.ts';
import type { Deal } from './deal.ts';
import { LEASE_TERMS, type Terms } from './offer.ts';

export type TermName = keyof Terms;

export const termNames: Record<TermName, Text> = {
  price: { en: 'Price', ru: 'Цена' },
  areaM2: { en: 'Area', ru: 'Площадь' },
  termMonths: { en: 'Term', ru: 'Срок' },
  startDate: { en: 'Start date', ru: 'Начало аренды' },
  deposit: factLabels.deposit,
  rentFreeMonths: { en: 'Rent-free period', ru: 'Арендные каникулы' },
  indexationPct: { en: 'Yearly indexation', ru: 'Индексация в год' },
  noticeMonths: { en: 'Notice period', ru: 'Уведомление о выходе' },
  runningCostsPaidBy: { en: 'Running costs paid by', ru: 'Эксплуатацию оплачивает' },
};

export const payerNames: Record<NonNullable<Terms['runningCostsPaidBy']>, Text> = {
  tenant: { en: 'Tenant', ru: 'Арендатор' },
  owner: { en: 'Owner', ru: 'Собственник' },
};

const WHOLE: Text = { en: 'The whole', ru: 'Целиком' };

/** Each of these terms reads like one of a listing's facts. */
const READS_AS: Record<Exclude<TermName, 'price' | 'areaM2' | 'runningCostsPaidBy'>, FactName> = {
  termMonths: 'minTermMonths',
  startDate: 'tenantLeaseEnd',
  deposit: 'deposit',
  rentFreeMonths: 'rentFreeMonths',
  indexationPct: 'indexationPct',
  noticeMonths: 'minTermMonths',
};

export function formatTerm(name: TermName, terms: Terms, kind: Deal['kind'], language: Language): string {
  const { price, areaM2, runningCostsPaidBy: payer } = terms;
  if (name === 'price') return formatPrice(price, kind === 'rent' ? 'rent' : 'sale', language);
  if (name === 'areaM2') return areaM2 ? formatArea(areaM2, language) : WHOLE[language];
  if (name === 'runningCostsPaidBy') return payer ? payerNames[payer][language].toLowerCase() : NOT_STATED[language];
  return formatFact(READS_AS[name], { [READS_AS[name]]: terms[name] }, language);
}

/** «300 000 ₽/мес, срок 24 месяца». */
export function formatTerms(terms: Terms, kind: Deal['kind'], language: Language): string {
  const stated = (['areaM2', ...LEASE_TERMS] as const)
    .filter((name) => terms[name] != null)
    .map((name) => `${termNames[name][language].toLowerCase()} ${formatTerm(name, terms, kind, language)}`);
  return [formatTerm('price', terms, kind, language), ...stated].join(', ');
}
