import type { Language, Text } from '#shared/language/language';
import { formatArea, formatMoney, roundHalfUp } from '#shared/language/numbers';
import { formatPrice } from '#shared/listings/listing-texts';
import { monthlyRent } from '#shared/listings/prices';
import type { Source } from '../raw-row.ts';
import { readAmount } from './amount.ts';
import { Misread, misread } from './misread.ts';
import { unitOfLabel, type Unit } from './units.ts';

/** A sum in roubles, with as much of its unit as the file states. */
export interface Quote {
  roubles: number;
  basis?: 'total' | 'm2';
  period?: 'month' | 'year';
  vat?: Unit['vat'];
  isScaled: boolean;
  saysRoubles: boolean;
}

export const NOT_ROUBLES: Text = {
  en: 'in another currency; give it in roubles',
  ru: 'сумма в другой валюте, а нужна в рублях',
};
const ODD_UNIT: Text = {
  en: 'the unit cannot be converted; give a total or a rate per m², and for rent a month or a year',
  ru: 'единицу не удаётся пересчитать: укажите сумму за всё или за м², а для аренды — за месяц или год',
};
const UNITS_AT_ODDS: Text = {
  en: 'the cell and its header name different units; write the whole unit in the cell',
  ru: 'в ячейке и в заголовке разные единицы, напишите единицу в ячейке полностью',
};
const NO_AREA: Text = { en: 'a rate per m² needs the area', ru: 'для ставки за м² нужна площадь' };

/** The cell as a person would quote it: with the header and notes that give its unit. */
export function quoted({ cell, header }: Source, ...notes: string[]): string {
  const value = [cell.text, cell.shownUnit?.trim(), ...notes].filter(Boolean).join(' ');
  return header ? `${header}: ${value}` : value;
}

/** «1 500 000 руб.» under «тыс. руб.», or «150 000 в месяц» under «за м² в год», could follow either. */
function areAtOdds(near: Unit, far: Unit): boolean {
  const dropsScale = near.currency !== undefined && near.scale === undefined && far.scale !== undefined;
  const changesPeriod = near.period !== undefined && far.period !== undefined && near.period !== far.period;
  return dropsScale || (changesPeriod && near.basis === undefined && far.basis === 'm2');
}

/** Reads a sum. The cell's own words come first, then `rowUnit` from a column of units, its header, and `tableUnit`. */
export function readQuote(source: Source, rowUnit: Unit = {}, tableUnit: Unit = {}): Quote | Misread {
  const amount = readAmount(source);
  if (amount instanceof Misread) return amount;
  const { cell, header } = source;
  const layers = [amount.unit, rowUnit, unitOfLabel(header), tableUnit];
  const { scale = 1, basis, period, currency, vat } = layers.reduce((near, far) => ({ ...far, ...near }));

  if (currency === 'foreign' || rowUnit.currency === 'foreign') return misread(quoted(source), NOT_ROUBLES);
  if (scale === 'unclear' || basis === 'unclear' || period === 'unclear') return misread(quoted(source), ODD_UNIT);
  // A rouble sign in a number format, or a column of currencies, says nothing about thousands.
  const written = [
    cell.number === undefined ? amount.unit : {},
    { ...rowUnit, currency: undefined },
    ...layers.slice(2),
  ];
  const nearest = written.findIndex((layer) => layer.scale ?? layer.period ?? layer.currency);
  if (written.slice(nearest + 1).some((far) => areAtOdds(written[nearest] ?? {}, far))) {
    return misread(quoted(source), UNITS_AT_ODDS);
  }
  // «Ежемесячно» beside «Годовая плата» may say only how often it is paid.
  const periods = [rowUnit.period, layers[2]?.period].filter(Boolean);
  if (!amount.unit.period && !rowUnit.basis && new Set(periods).size > 1) return misread(quoted(source), UNITS_AT_ODDS);
  const factor = cell.isUnscaled ? 1 : scale;
  const roubles = factor === 1 ? amount.value : roundHalfUp(amount.value * factor, 2);
  return { roubles, basis, period, vat, isScaled: factor !== 1, saysRoubles: currency === 'rub' };
}

export interface Converted {
  roubles: number;
  /** The arithmetic, when there was any. */
  note?: Text;
}

/** The whole sum: for a month when the quote has a period. */
export function convert(source: Source, quote: Quote, areaM2: number | undefined): Converted | Misread {
  const { basis, period, isScaled } = quote;
  if (basis === 'm2' && areaM2 === undefined) return misread(quoted(source), NO_AREA);
  if (basis !== 'm2' && period !== 'year' && !isScaled) return { roubles: quote.roubles };

  const area = basis === 'm2' ? areaM2 : undefined;
  const roubles = monthlyRent(quote.roubles, period === 'year' ? 'm2_year' : 'm2_month', area ?? 1);
  const rate = formatMoney(quote.roubles);
  const steps = (language: Language, perM2: string, periods: Record<'month' | 'year', string>): string => {
    const result = formatPrice(roubles, period ? 'rent' : 'sale', language);
    if (area === undefined && period !== 'year') return `${quoted(source)} = ${result}`;
    const given = rate + (area ? perM2 : '') + (period ? periods[period] : '');
    return `${given}${area ? ` × ${formatArea(area, language)}` : ''}${period === 'year' ? ' ÷ 12' : ''} = ${result}`;
  };
  const en = steps('en', ' per m²', { month: ' a month', year: ' a year' });
  return { roubles, note: { en, ru: steps('ru', ' за м²', { month: ' в месяц', year: ' в год' }) } };
}
