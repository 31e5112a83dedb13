import { REGISTERED_LEASE_MONTHS } from '#shared/deals/checklist';
import { dealPremises } from '#shared/deals/deal-part';
import { SIDES } from '#shared/deals/deal-workflow';
import { formatNumber } from '#shared/language/numbers';
import { renewalNoticeMonths } from '#shared/leases/renewal-notice';
import { hasSittingTenant } from '#shared/listings/fact-groups';
import { fullAddress } from '#shared/listings/headline';
import type { CompleteFacts, PropertyType } from '#shared/listings/listing-facts';
import { lastDayOfMonths } from '#shared/time/calendar-days';
import { moscowDay } from '#shared/time/moscow';
import type { DealRow } from '../../shared/database/tables/deals.ts';
import { blank } from '../documents/blanks.ts';
import type { TemplateValues } from '../documents/docx-template.ts';
import { dayInWords, monthsInWords, percentInWords, sumInWords } from '../documents/russian-words.ts';
import type { SidesDetails } from './details.ts';
import { scheduleWords, vatWords } from './money-words.ts';
import { partyWords } from './party-words.ts';

export interface ContractFacts extends Pick<DealRow, 'kind' | 'listing' | 'terms'> {
  details: SidesDetails;
  /** Other parts of the same premises have been signed for. */
  hasLostParts: boolean;
  now: Date;
}

const PURPOSES: Partial<Record<PropertyType, string>> = {
  office: 'размещение офиса',
  warehouse: 'размещение склада',
  retail: 'торговля и оказание услуг',
};

function worded<Value>(value: Value | null | undefined, word: (value: Value) => string, what: string): string {
  return value === null || value === undefined || value === '' ? blank(what) : word(value);
}

const oneLine = (text: string): string => text.replace(/\s+/g, ' ');
const area = (areaM2: number): string => `${formatNumber(areaM2, 'ru')}\u00a0кв.\u00a0м`;
const notice = (months: number): string =>
  months > 0 ? `не позднее чем за ${monthsInWords(months)}` : 'в любое время';

function sideValues({ details, listing }: ContractFacts): TemplateValues {
  const words = SIDES.flatMap((side) =>
    Object.entries(partyWords(details[side])).map(([name, value]) => [`${side}.${name}`, value] as const),
  );
  const kinds = SIDES.map((side) => details[side]?.kind);
  const isBusiness = kinds.map((kind) => kind === 'company' || kind === 'sole_trader');
  return {
    ...Object.fromEntries(words),
    isByAgent: listing.offeredBy === 'agent',
    ownerIsCompany: details.owner?.kind === 'company',
    bothInBusiness: isBusiness.every(Boolean),
    oneInBusiness: kinds.includes('person') && isBusiness.includes(true),
    withholdsIncomeTax: details.owner?.kind === 'person' && isBusiness.includes(true),
  };
}

function premisesValues({ listing, hasLostParts }: ContractFacts, premises: CompleteFacts): TemplateValues {
  return {
    isPart: hasLostParts || premises.areaM2 < listing.areaM2,
    'premises.area': area(premises.areaM2),
    'premises.wholeArea': worded(hasLostParts ? null : listing.areaM2, area, 'площадь по ЕГРН'),
    'premises.address': oneLine(
      [fullAddress(listing), listing.unit?.replace(/^(?!\p{L}{3})(?=.)/u, 'помещение ')].filter(Boolean).join(', '),
    ),
    'premises.floor': worded(listing.floor, (floor) => formatNumber(floor, 'ru'), 'этаж'),
    'premises.cadastralNumber': worded(listing.cadastralNumber, String, 'кадастровый номер'),
    'premises.purpose': worded(PURPOSES[listing.type], String, 'цель использования'),
  };
}

/** A term agreed as zero drops its clause. One that was never agreed keeps it, with a blank. */
function leaseValues({ terms }: ContractFacts, premises: CompleteFacts): TemplateValues {
  const { termMonths, startDate, deposit, rentFreeMonths, indexationPct, noticeMonths, runningCostsPaidBy } = terms;
  const lastDayOf = (months: number | null): string | null =>
    startDate && months ? lastDayOfMonths(startDate, months) : null;
  const freeMonths = rentFreeMonths && Math.min(rentFreeMonths, termMonths ?? Infinity);
  const { runningCosts } = premises;
  const mayBeIndexed = indexationPct === null && (termMonths ?? Infinity) > 12;
  const renewalMonths = renewalNoticeMonths(noticeMonths);
  return {
    term: worded(termMonths, monthsInWords, 'срок в месяцах'),
    startDate: worded(startDate, dayInWords, 'первый день аренды'),
    endDate: worded(lastDayOf(termMonths), dayInWords, 'последний день аренды'),
    needsRegistration: (termMonths ?? 0) >= REGISTERED_LEASE_MONTHS,
    isShort: termMonths !== null && termMonths < REGISTERED_LEASE_MONTHS,
    hasRentFree: rentFreeMonths !== 0,
    rentFree: worded(freeMonths, monthsInWords, 'срок каникул; если их нет, исключите пункт'),
    rentFreeEnd: worded(lastDayOf(freeMonths), dayInWords, 'последний день каникул'),
    hasIndexation: mayBeIndexed || Boolean(indexationPct),
    isScheduleTentative: mayBeIndexed || rentFreeMonths === null,
    indexation: worded(indexationPct, percentInWords, 'процент; если индексации нет, исключите пункт'),
    hasDeposit: deposit !== 0,
    deposit: worded(deposit, sumInWords, 'сумма; если платежа нет, исключите раздел'),
    notice: worded(noticeMonths, notice, 'срок уведомления; если права на отказ нет, исключите пункт'),
    renewalNotice: renewalMonths < (termMonths ?? Infinity) ? notice(renewalMonths) : 'в разумный срок',
    tenantPaysRunningCosts: runningCostsPaidBy === 'tenant',
    ownerPaysRunningCosts: runningCostsPaidBy === 'owner',
    runningCosts: runningCosts
      ? `${sumInWords(runningCosts)}, ${vatWords(premises, runningCosts)}`
      : blank('сумма и НДС'),
    ...scheduleWords(premises, terms),
  };
}

/** The tenant's lease is for the whole, so its rent is not cut down to a part. */
function tenantValues({ listing }: ContractFacts): TemplateValues {
  const mayLeave = listing.tenantNoticeMonths === null ? listing.tenantMayLeave : true;
  const leaving = (may: boolean): string =>
    may ? `предусмотрено, с уведомлением ${worded(listing.tenantNoticeMonths, notice, 'срок')}` : 'не предусмотрено';
  return {
    hasTenant: hasSittingTenant(listing),
    'tenant.name': worded(listing.tenantName, oneLine, 'наименование арендатора'),
    'tenant.inn': worded(listing.tenantInn, String, 'ИНН арендатора'),
    'tenant.rent': worded(listing.tenantRent, sumInWords, 'сумма'),
    'tenant.leaseEnd': worded(listing.tenantLeaseEnd, dayInWords, 'последний день аренды'),
    'tenant.indexation': worded(listing.tenantIndexationPct, percentInWords, 'процент'),
    'tenant.leaving': worded(mayLeave, leaving, 'предусмотрено или нет'),
  };
}

/** Every tag that a template of this kind may use. */
export function contractValues(facts: ContractFacts): TemplateValues {
  const { kind, terms, now } = facts;
  const premises = dealPremises(facts);
  return {
    draftNotice:
      `ПРОЕКТ. Составлен автоматически по условиям сделки на ${dayInWords(moscowDay(now))} До подписания его должен ` +
      'прочитать юрист. Заполните выделенные пропуски и сверьте сведения с выпиской из ЕГРН. Условия, которых нет в сделке ' +
      '(сроки платежей, неустойки, ремонт и другие), — типовые: стороны их ещё не согласовали.',
    price: sumInWords(terms.price),
    vat: vatWords(premises, terms.price),
    hasVat: premises.vat === 'added' || premises.vat === 'included',
    ...sideValues(facts),
    ...premisesValues(facts, premises),
    ...(kind === 'rent' ? leaseValues(facts, premises) : tenantValues(facts)),
  };
}
