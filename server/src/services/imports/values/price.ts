import type { ImportOptions } from '#shared/imports/import';
import type { Text } from '#shared/language/language';
import type { DealKind } from '#shared/listings/listing-facts';
import { TAX_RATES } from '#shared/tax/tax-rates';
import { folded } from '../../../utils/plain-text.ts';
import { remembered } from '../../../utils/remembered.ts';
import type { RawRow, Source } from '../raw-row.ts';
import { Misread, misread } from './misread.ts';
import { disagreement, implausible, priceTexts } from './price-texts.ts';
import { convert, NOT_ROUBLES, quoted, readQuote, type Converted, type Quote } from './quote.ts';
import { unitOfLabel, type Unit } from './units.ts';
import { vatRateIn } from './vat.ts';
import { DEAL_WORDS, meaningsIn } from './vocabulary.ts';

export interface Pricing {
  dealKind: DealKind | undefined;
  areaM2: number | undefined;
  rentUnit: ImportOptions['rentUnit'];
}

export interface ReadPrice {
  price?: number;
  vat?: Unit['vat'];
  vatPct?: number;
  /** The file prices by the square metre. */
  isRate?: boolean;
  /** The figure is what the file says, but its unit is in doubt. */
  isDoubted?: boolean;
  notes: Text[];
  problem?: Text;
}

type Candidate = Converted & { source: Source; quote: Quote; isAssumed: boolean };

/** Roubles per m², for rent in a month. Outside these a unit is far likelier to be wrong than the price real. */
const PLAUSIBLE = { rent: { least: 30, most: 100_000 }, sale: { least: 300, most: 15_000_000 } };

/** A column that names no unit, with every figure this small and many this low for their area, may hold rates. */
const LIKE_RATES = { rent: { most: 120_000, lowPerM2: 200 }, sale: { most: 800_000, lowPerM2: 3000 } };

/** Few premises cost this much per m² in a month, and a great many in a year. */
const LIKE_YEARLY = 8000;

/** No rate per m² reaches this in a month, so a larger «ставка» is for the whole. */
const HIGHEST_RATE = 50_000;

const RENT_UNITS = {
  month: { basis: 'total', period: 'month' },
  m2_month: { basis: 'm2', period: 'month' },
  m2_year: { basis: 'm2', period: 'year' },
} as const;

const foldedHeader = remembered(folded);
const saysRate = ({ header }: Source): boolean => /ставк|тариф|(?<![a-z])rate/.test(foldedHeader(header));

/** «Цена (для аренды — в месяц)» serves both kinds, and its period only rents. */
function servesBothKinds({ header }: Source): boolean {
  return meaningsIn(header, DEAL_WORDS).length === 2 || /(для|при|если|for|if) (аренд|rent)/.test(foldedHeader(header));
}

/** The kind of deal that a price's header or unit gives away. */
export function dealKindOfPrice(source: Source, rowUnit: Unit): DealKind | undefined {
  const [named] = servesBothKinds(source) ? [] : meaningsIn(source.header, DEAL_WORDS);
  const header = servesBothKinds(source) ? {} : unitOfLabel(source.header);
  const own = /[a-zа-я]/i.test(source.cell.text) ? unitOfLabel(source.cell.text) : {};
  return named ?? ((own.period ?? rowUnit.period ?? header.period) ? 'rent' : undefined);
}

export function unitOfRow({ values, priceUnit }: RawRow): Unit {
  const currency = values.currency && { currency: unitOfLabel(values.currency.cell.text).currency ?? 'foreign' };
  const named = unitOfLabel(priceUnit ?? '');
  const isUnknown = priceUnit && Object.keys(named).length === 0;
  return { ...named, ...(isUnknown && { basis: 'unclear' }), ...currency };
}

/** A note on the table's unit speaks for the only price column, or for the rates among several. */
function unitOfTable({ around }: RawRow, source: Source): Unit {
  const { basis, period, ...rest } = unitOfLabel(around.priceNote ?? '');
  const own = unitOfLabel(source.header);
  const isMeant = own.basis === 'm2' || saysRate(source) || (around.priceColumns === 1 && !own.basis && !own.period);
  return isMeant ? { ...rest, ...(basis && { basis }), ...(period && { period }) } : rest;
}

function withRentUnit(source: Source, quote: Quote, { rentUnit }: Pricing): Quote | Misread {
  const chosen = rentUnit ? RENT_UNITS[rentUnit] : undefined;
  const fitting = chosen && (quote.basis ?? chosen.basis) === chosen.basis ? chosen : undefined;
  const isWhole = quote.period
    ? !saysRate(source) || quote.roubles > HIGHEST_RATE * (quote.period === 'year' ? 12 : 1)
    : false;
  const basis = quote.basis ?? (isWhole ? 'total' : fitting?.basis);
  const period = quote.period ?? fitting?.period;
  if (!basis && saysRate(source)) return misread(quoted(source), priceTexts.noBasis);
  if (basis === 'm2' && !period) return misread(quoted(source), priceTexts.noPeriod);
  return { ...quote, basis, period: period ?? 'month' };
}

function completed(source: Source, quote: Quote, pricing: Pricing): Quote | Misread {
  if (source.cell.merged && quote.basis !== 'm2') return misread(quoted(source), priceTexts.shared);
  if (pricing.dealKind === 'rent') return withRentUnit(source, quote, pricing);
  if (!pricing.dealKind && quote.basis === 'm2') return misread(quoted(source), priceTexts.noDealKind);
  const isOwnPeriod = !servesBothKinds(source) || unitOfLabel(source.cell.text).period !== undefined;
  if (quote.period && isOwnPeriod) return misread(quoted(source), priceTexts.periodOnSale);
  return { ...quote, period: undefined };
}

function candidateOf(row: RawRow, source: Source, pricing: Pricing): Candidate | Misread {
  const stated = readQuote(source, unitOfRow(row), unitOfTable(row, source));
  if (stated instanceof Misread) return stated;
  const quote = completed(source, stated, pricing);
  if (quote instanceof Misread) return quote;
  const converted = convert(source, quote, pricing.areaM2);
  if (converted instanceof Misread) return converted;
  return { ...converted, source, quote, isAssumed: pricing.dealKind === 'rent' && !stated.period && !pricing.rentUnit };
}

/** A stated total beats arithmetic, a month a year, and a price with VAT one without. */
function rank({ quote, isAssumed }: Candidate): number {
  const faults = [quote.basis === 'm2', isAssumed, quote.period === 'year', quote.vat === 'added'];
  return faults.reduce((sum, fault) => sum * 2 + Number(fault), 0);
}

const GENERAL_VAT = [20, TAX_RATES.vat.percent];

/** Within the rounding of a rate, or apart by VAT at today's rate or the earlier 20%. */
function agree(one: number, other: number, areaM2 = 0, vatRates: readonly number[] = GENERAL_VAT): boolean {
  const [low, high] = [Math.min(one, other), Math.max(one, other)];
  return [0, ...vatRates].some((rate) => Math.abs(low * (1 + rate / 100) - high) <= Math.max(high * 0.02, areaM2 / 2));
}

/** A reduced rate is as small as a slip, so it explains a gap only between prices that differ in their VAT. */
function contradicts(one: Candidate, other: Candidate, areaM2: number | undefined): boolean {
  const reduced = one.quote.vat === other.quote.vat ? [] : TAX_RATES.reducedVat.percents;
  return !agree(one.roubles, other.roubles, areaM2, [...GENERAL_VAT, ...reduced]);
}

function isPlausible(price: number, { dealKind, areaM2 }: Pricing): boolean {
  if (!dealKind || !areaM2 || price <= 0) return true;
  const { least, most } = PLAUSIBLE[dealKind];
  const looksLikeRate = dealKind === 'rent' && price < 5000 && price / areaM2 < 150;
  return price / areaM2 >= least && price / areaM2 <= most && !looksLikeRate;
}

/** Why a column that names no unit may not hold what it was taken for. */
function doubtAbout({ source: { sizes }, quote, roubles, isAssumed }: Candidate, pricing: Pricing): Text | undefined {
  const { dealKind, areaM2 = Infinity } = pricing;
  if (!sizes || !dealKind || (dealKind === 'rent' && !isAssumed)) return undefined;
  if (isAssumed && Math.min(sizes.lowPerM2, roubles / areaM2) > LIKE_YEARLY) return priceTexts.likeYearly;
  const isSmall = sizes.most <= LIKE_RATES[dealKind].most && sizes.lowPerM2 < LIKE_RATES[dealKind].lowPerM2;
  return isSmall && !quote.basis && !quote.isScaled ? priceTexts.likeRates : undefined;
}

/** The same sum with a unit left unsaid: «Цена» per m² beside «Сумма», or a rate in the total's thousands. */
function restates({ quote, roubles }: Candidate, total: Candidate, { areaM2 }: Pricing): boolean {
  if (!areaM2 || areaM2 < 2 || total.quote.basis === 'm2') return false;
  if (!quote.basis) return agree(roubles * areaM2, total.roubles);
  return total.quote.isScaled && !quote.isScaled && agree(roubles * 1000, total.roubles);
}

/** The price in roubles, for rent a month, from all the ways in which the row states it. */
export function readPrice(row: RawRow, sources: Source[], pricing: Pricing): ReadPrice {
  const { areaM2 } = pricing;
  const read = sources.map((source) => candidateOf(row, source, pricing));
  const misreads = read.filter((each) => each instanceof Misread);
  // Beside a rate in dollars, a total that names no currency is not known to be in roubles.
  const foreign = misreads.find(({ text }) => text.en.endsWith(NOT_ROUBLES.en));
  const candidates = read.filter(
    (each): each is Candidate => !(each instanceof Misread) && (!foreign || each.quote.saysRoubles),
  );
  const [first, ...others] = candidates
    .filter((each) => !candidates.some((total) => total.roubles > each.roubles && restates(each, total, pricing)))
    .toSorted((one, other) => rank(one) - rank(other));
  if (!first) return { notes: [], problem: (foreign ?? misreads[0])?.text };

  const yearly = first.isAssumed && others.find((other) => agree(other.roubles, first.roubles / 12, areaM2));
  const best = yearly || first;
  const rival = yearly ? undefined : others.find((other) => contradicts(other, best, areaM2));
  const notes = [best.note, best.isAssumed && others.length === 0 && priceTexts.takenAsMonthly].filter(
    (note) => !!note,
  );
  const isRate = candidates.some(({ quote }) => quote.basis === 'm2');
  const vatPct =
    candidates.map(({ source }) => vatRateIn(source.cell.text) ?? vatRateIn(source.header)).find(Boolean) ??
    vatRateIn(row.around.priceNote ?? '');
  const found = { price: best.roubles, vat: best.quote.vat, vatPct, isRate, notes };

  if (rival)
    return { ...found, isDoubted: true, problem: disagreement(best.roubles, rival.roubles, rival.source.header) };
  if (others.length > 0) return found;
  if (isPlausible(best.roubles, pricing)) {
    const doubt = doubtAbout(best, pricing);
    return doubt ? { ...found, isDoubted: true, problem: misread(quoted(best.source), doubt).text } : found;
  }
  // What the file says is still shown; what our arithmetic made of it is not.
  return {
    ...(best.note ? { notes } : { ...found, isDoubted: true }),
    problem: implausible(best.roubles, areaM2 ?? 1),
  };
}
