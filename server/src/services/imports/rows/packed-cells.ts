import type { ImportField } from '#shared/imports/import-fields';
import { folded } from '../../../utils/plain-text.ts';
import type { RawRow } from '../raw-row.ts';
import { termsIn } from '../values/asides.ts';
import { leaseOrDesk } from '../values/not-premises.ts';
import { dividedArea } from '../values/parts.ts';
import { unitOfLabel } from '../values/units.ts';

/** The group is the value. Any other term, and one without a figure, is passed over. */
const TERM_FIELDS: [ImportField, RegExp][] = [
  ['deposit', /^(?:залог|депозит|обеспечительный платеж)[ :–—-]*(\d.*)/],
  ['deposit', /^(без (?:залога|депозита))$/],
  ['commission', /^комиссия[ :–—-]*(\d.*)/],
  ['commission', /^(без комиссии)$/],
  ['runningCosts', /^(?:эксплуатационные|операционные) расходы (включены)/],
  ['minTermMonths', /^минимальный срок аренды[ :–—-]*(\d.*)/],
];

const WALK = /\((\d+) мин[а-я.]* пешком\)$/;

/** Cian's spreadsheet packs several facts into a cell. Each gets a value of its own, unless a column gives it. */
export function unpacked(raw: RawRow): RawRow {
  if (raw.values.listingId) return raw;
  const row = { ...raw, values: { ...raw.values } };
  const add = (field: ImportField, text: string | undefined): void => {
    if (text) row.values[field] ??= { cell: { text }, header: '' };
  };

  for (const { cell, header } of raw.prices) {
    const text = cell.number === undefined && /[а-я]/i.test(cell.text) ? folded(cell.text.slice(0, 300)) : '';
    for (const term of termsIn(text)) {
      for (const [field, pattern] of TERM_FIELDS) add(field, pattern.exec(term)?.[1]);
      row.skip ??= leaseOrDesk(term);
    }
    if ([text, header].some((label) => unitOfLabel(label).isSimplifiedTax)) add('vat', 'УСН');
  }
  add('metroMinutes', WALK.exec(raw.values.metroStation?.cell.text ?? '')?.[1]);

  const area = raw.values.areaM2;
  const divided = area && dividedArea(area);
  if (!divided) return row;
  const { whole, least = '' } = divided;
  row.values.areaM2 = whole ? { ...area, cell: { text: whole } } : undefined;
  row.values.minAreaM2 ??= { ...area, cell: { text: least } };
  return row;
}
