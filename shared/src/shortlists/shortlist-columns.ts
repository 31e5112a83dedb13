import type { Language, Text } from '../language/language.ts';
import { formatMoney } from '../language/numbers.ts';
import { formatFact } from '../listings/fact-format.ts';
import { factLabels, factUnits } from '../listings/fact-texts.ts';
import { FEATURES, type FactName } from '../listings/listing-facts.ts';
import { formatAllIn, formatPricePerM2 } from '../listings/listing-texts.ts';
import { cashToMoveIn } from '../trust/move-in.ts';
import type { ShownItem } from './shortlist.ts';

/** A column that the table on screen and the workbook have in common. */
export interface ShortlistColumn {
  name: Text;
  /** For a workbook, whose cells hold bare numbers. */
  unit?: Text;
  /** What the column is sorted by. Null is not stated. */
  valueOf: (item: ShownItem) => number | string | boolean | null;
  textOf: (item: ShownItem, language: Language) => string;
}

const ROUBLES = { en: '₽', ru: '₽' };
const FROM = { en: 'from', ru: 'от' };

function fact(name: Exclude<FactName, 'photos'>): ShortlistColumn {
  return {
    name: factLabels[name],
    unit: factUnits[name],
    valueOf: ({ listing }) => listing[name],
    textOf: ({ listing }, language) => formatFact(name, listing, language),
  };
}

export const PRICE_CHANGE: ShortlistColumn = {
  name: { en: 'Change since added', ru: 'Изменение цены' },
  unit: ROUBLES,
  valueOf: ({ priceChange }) => priceChange,
  textOf: ({ priceChange }) => (priceChange ? (priceChange > 0 ? '+' : '−') + formatMoney(Math.abs(priceChange)) : '—'),
};

const SHORTLIST_COLUMNS: readonly ShortlistColumn[] = [
  fact('price'),
  PRICE_CHANGE,
  fact('areaM2'),
  {
    name: { en: 'Price per m²', ru: 'Цена за м²' },
    unit: ROUBLES,
    valueOf: ({ listing }) => listing.pricePerM2,
    textOf: ({ listing }, language) => formatPricePerM2(listing.pricePerM2, language),
  },
  {
    name: { en: 'All included', ru: 'Всё включено' },
    unit: ROUBLES,
    valueOf: ({ listing }) => listing.allInPrice,
    textOf: ({ listing }, language) => formatAllIn(listing.allInPrice, listing, language),
  },
  {
    name: { en: 'Cash at the start', ru: 'Нужно сразу' },
    unit: ROUBLES,
    valueOf: ({ listing }) => cashToMoveIn(listing).roubles,
    textOf({ listing }, language) {
      const { roubles, isLowerBound } = cashToMoveIn(listing);
      return (isLowerBound ? `${FROM[language]} ` : '') + formatMoney(roubles);
    },
  },
  fact('vat'),
  fact('runningCosts'),
  fact('deposit'),
  fact('commission'),
  ...(['type', 'dealKind', 'floor', 'metroStation', 'metroMinutes', 'buildingClass'] as const).map((name) =>
    fact(name),
  ),
  ...(['ceilingM', 'powerKw', 'condition', ...FEATURES] as const).map((name) => fact(name)),
];

/** Without the columns that no listing states. */
export function columnsFor(items: readonly ShownItem[], columns = SHORTLIST_COLUMNS): ShortlistColumn[] {
  return columns.filter(({ valueOf }) => items.some((item) => valueOf(item) !== null));
}
