import type { Terms } from '#shared/deals/offer';
import { roundHalfUp } from '#shared/language/numbers';
import { rentSchedule } from '#shared/leases/rent-schedule';
import type { ListingFacts } from '#shared/listings/listing-facts';
import { priceBreakdown, vatPercent } from '#shared/listings/prices';
import { formatDay } from '#shared/time/moscow';
import { blank } from '../documents/blanks.ts';
import type { TemplateValues } from '../documents/docx-template.ts';
import { percentInWords, sumInFigures, sumInWords } from '../documents/russian-words.ts';

type VatTerms = Pick<ListingFacts, 'vat' | 'vatPct'>;

/** An agreed sum is on the listing's footing: with VAT in it, or with VAT to go on top. */
function splitVat(terms: VatTerms, price: number): { net: number; vat: number; gross: number } {
  if (terms.vat === 'included') {
    const vat = roundHalfUp((price * vatPercent(terms)) / (100 + vatPercent(terms)), 2);
    return { net: price - vat, vat, gross: price };
  }
  const { addedVat, allInPrice } = priceBreakdown({ ...terms, price, dealKind: null, runningCosts: null });
  return { net: price, vat: addedVat, gross: allInPrice };
}

/** What follows a sum and its comma. */
export function vatWords(terms: VatTerms, price: number): string {
  const { vat, gross } = splitVat(terms, price);
  const tax = `НДС по ставке ${percentInWords(vatPercent(terms))} — ${sumInWords(vat)}`;
  if (terms.vat === 'included') return `в том числе ${tax}`;
  if (terms.vat === 'added') return `сверх того ${tax}, а всего ${sumInWords(gross)}`;
  if (terms.vat === 'none') return `НДС не облагается (${blank('основание')})`;
  return blank('НДС: включён, начисляется сверх этой суммы или не облагается');
}

/** Sums do not depend on the dates, so any start will do for a schedule that shows none. */
const ANY_START = '2000-01-01';

export function scheduleWords(vatTerms: VatTerms, terms: Terms): TemplateValues {
  const { termMonths, startDate } = terms;
  const periods = termMonths ? rentSchedule({ ...terms, termMonths, startDate: startDate ?? ANY_START }) : [];
  const sums = periods.map(({ amount }) => splitVat(vatTerms, amount));
  const day = (date: string): string => (startDate ? formatDay(date) : blank('дата'));
  const figures = (prefix: string, rows: typeof sums): TemplateValues => {
    const total = (name: 'net' | 'vat' | 'gross'): string =>
      sumInFigures(rows.reduce((sum, row) => sum + row[name], 0));
    return {
      [`${prefix}.rent`]: total('net'),
      [`${prefix}.vat`]: vatTerms.vat === null ? blank('НДС') : vatTerms.vat === 'none' ? '—' : total('vat'),
      [`${prefix}.due`]: vatTerms.vat === null ? blank('сумма') : total('gross'),
    };
  };
  return {
    hasSchedule: periods.length > 0,
    schedule: periods.map(({ from, to }, index) => ({
      'period.number': String(index + 1),
      'period.from': day(from),
      'period.to': day(to),
      ...figures('period', sums.slice(index, index + 1)),
    })),
    ...figures('total', sums),
  };
}
