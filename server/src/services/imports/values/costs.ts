import type { Text } from '#shared/language/language';
import { formatMoney, roundHalfUp } from '#shared/language/numbers';
import { folded, word } from '../../../utils/plain-text.ts';
import type { Source } from '../raw-row.ts';
import { readAmount } from './amount.ts';
import { Misread, misread } from './misread.ts';
import { priceTexts } from './price-texts.ts';
import { convert, quoted, readQuote, type Converted } from './quote.ts';

interface Premises {
  price?: number | undefined;
  areaM2?: number | undefined;
  isRate?: boolean | undefined;
}

const NOTHING =
  /^(нет|без (залога|комиссии|депозита)|отсутствует|no|не требуется|(вкл(ючен[аыо]?)?|входят|included)( в [а-я]+)?)\.?$/;
const MONTHS = word('мес|месяц…|months?|аренды', 'g');

const NO_UNIT: Text = {
  en: 'roubles, months or per cent? Write the unit',
  ru: 'это рубли, месяцы или проценты? Укажите единицу',
};
const NO_PRICE: Text = { en: 'cannot be worked out without the price', ru: 'без цены не посчитать' };
const NO_BASIS: Text = {
  en: 'per m² or for the whole, for a month or a year? Write the unit',
  ru: 'за м² или за всё, за месяц или за год? Укажите единицу',
};

export function readRunningCosts(source: Source, { areaM2, isRate }: Premises): Converted | Misread {
  if (NOTHING.test(folded(source.cell.text))) return { roubles: 0 };
  const quote = readQuote(source);
  if (quote instanceof Misread) return quote;
  if (quote.basis === 'm2' && !quote.period) return misread(quoted(source), NO_BASIS);
  // Where the rent is a rate, costs beside it usually are too.
  if (isRate && !quote.basis && !quote.period && quote.roubles > 0) return misread(quoted(source), NO_BASIS);
  return convert(source, { ...quote, period: quote.period ?? 'month' }, areaM2);
}

/** A tenant's rent is quoted for a year as often as for a month. */
export function readTenantRent(source: Source, { areaM2 }: Premises): Converted | Misread {
  const quote = readQuote(source);
  if (quote instanceof Misread) return quote;
  return quote.period ? convert(source, quote, areaM2) : misread(quoted(source), NO_BASIS);
}

export function readSum(source: Source, { areaM2 }: Premises): Converted | Misread {
  const quote = readQuote(source);
  if (quote instanceof Misread) return quote;
  return quote.period ? misread(quoted(source), priceTexts.periodOnSale) : convert(source, quote, areaM2);
}

/** A deposit or a commission: in roubles, in months of rent, or as a percentage of the price. */
export function readShareOfPrice(source: Source, premises: Premises): Converted | Misread {
  const text = folded(source.cell.text);
  if (NOTHING.test(text)) return { roubles: 0 };
  const unit = /[%a-zа-я₽]/.test(text) ? text : folded(`${source.cell.shownUnit ?? ''} ${source.header}`);
  const share = unit.includes('%') ? 0.01 : unit.search(MONTHS) >= 0 && !/руб|₽/.test(unit) ? 1 : undefined;
  if (share === undefined) {
    const sum = readSum(source, premises);
    const isTiny = !(sum instanceof Misread) && sum.roubles > 0 && sum.roubles <= 100 && !/руб|₽/.test(unit);
    return isTiny ? misread(quoted(source), NO_UNIT) : sum;
  }

  const amount = readAmount(source, new RegExp(`%|${MONTHS.source}`, 'g'));
  if (amount instanceof Misread) return amount;
  if (amount.value === 0) return { roubles: 0 };
  if (premises.price === undefined) return misread(quoted(source), NO_PRICE);
  const roubles = roundHalfUp(premises.price * amount.value * share, 2);
  const sum = `${quoted(source)} = ${formatMoney(roubles)}`;
  return { roubles, note: { en: sum, ru: sum } };
}
