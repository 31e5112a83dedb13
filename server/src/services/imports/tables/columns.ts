import type { ImportOptions, Layout } from '#shared/imports/import';
import type { ImportField } from '#shared/imports/import-fields';
import { folded, oneLine, shortened, word } from '../../../utils/plain-text.ts';
import type { Source } from '../raw-row.ts';
import { decimalMarkOf, readAmount } from '../values/amount.ts';
import { Misread } from '../values/misread.ts';
import { isUnitsOnly, takeUnit, unitOfLabel } from '../values/units.ts';
import { BLANK, DEAL_WORDS, meaningsIn } from '../values/vocabulary.ts';
import type { Header, Table } from './find-tables.ts';

export type Column = Layout['columns'][number] & Pick<Source, 'decimalMark' | 'sizes'> & { index: number };

const SAMPLE_SIZE = 200;
const REPEATABLE: readonly (ImportField | null)[] = ['price', 'pricePerM2', 'priceUnit', 'photos'];

const FIGURES: readonly (ImportField | null)[] = [
  'areaM2',
  'minAreaM2',
  'price',
  'pricePerM2',
  'runningCosts',
  'deposit',
  'commission',
  'tenantRent',
  'cadastralValue',
];

const BESIDE_UNITS = word('за|в|per|a|цена|ставка', 'g');
const OTHER_SUMS = /коммун|эксплуат|opex|парк|электр|услуг/i;

/** «В год за м²» is, and a remark such as «договор на год» is not. */
function isJustUnit(text: string): boolean {
  const { unit, rest } = takeUnit(folded(text));
  return (unit.basis ?? unit.period) !== undefined && !/[a-zа-я\d]/.test(rest.replace(BESIDE_UNITS, ''));
}

const isUnitOfRate = (text: string): boolean => /за |per |\//i.test(text) && unitOfLabel(text).basis === 'm2';

/** «Ед. изм.» straight after the area, and holding nothing but «кв. м», is the area's unit and not the price's. */
function isUnitOfArea(header: string, samples: string[], before: Header | undefined): boolean {
  const isBare = (text: string): boolean => Object.keys(unitOfLabel(text)).join() === 'basis' && !isUnitOfRate(text);
  return before?.guess?.field === 'areaM2' && !/цен|ставк|price/i.test(header) && samples.every(isBare);
}

function samplesOf(tables: Table[], index: number): string[] {
  const samples: string[] = [];
  for (const { cells } of tables.flatMap(({ rows }) => rows.slice(0, SAMPLE_SIZE))) {
    const text = cells[index]?.text;
    const isHeading = new Set(cells.filter(Boolean)).size === 1;
    if (text && !isHeading && !BLANK.test(text) && samples.push(text) === SAMPLE_SIZE) break;
  }
  return samples;
}

/** «Тип», «Статус» and «Аренда» head more than one kind of column, and the cells tell which. */
function checkedByContent(field: ImportField | null, header: string, samples: string[]): ImportField | null {
  const mostly = (test: (text: string) => boolean): boolean => samples.filter(test).length * 2 > samples.length;
  const namesDeal = (text: string): boolean =>
    /^\S+( ?[/,] ?\S+)?$/.test(text) && meaningsIn(text, DEAL_WORDS).length > 0;
  if (
    ['type', 'availability', 'price', null].includes(field) &&
    mostly((text) => namesDeal(text) && !/\d/.test(text))
  ) {
    return 'dealKind';
  }
  const namesUnit = (text: string): boolean => /^(№ ?)?\p{L}?-?\d[\d./-]{0,6}\p{L}?$/u.test(text) && !isJustUnit(text);
  if (/^(помещение|офис|блок|unit)$/i.test(header) && mostly(namesUnit)) return 'unit';
  // Were a column of units passed over for its header, every rate beside it would be taken for a total.
  const mayHoldUnits = field === 'price' || (!field && !OTHER_SUMS.test(header) && samples.some(isUnitOfRate));
  if (mayHoldUnits && mostly(isJustUnit) && samples.filter(isUnitsOnly).every(isJustUnit)) return 'priceUnit';
  if (field === 'price' && mostly((text) => /^(да|нет|yes|no|\+)$/i.test(text)))
    return unitOfLabel(header).vat ? 'vat' : null;
  if (field === 'photos' && mostly((text) => /^(да|нет|есть|yes|no|\+)$/i.test(text))) return null;
  if (field === 'parking' && /цена|стоимост|руб/i.test(header)) return null;
  return field;
}

function sizesOf(tables: Table[], price: number, area: number): Source['sizes'] {
  const pairs = tables
    .flatMap(({ rows }) => rows.slice(0, SAMPLE_SIZE))
    .flatMap(({ cells }) => {
      const amounts = [cells[price], cells[area]].map((cell) => cell && readAmount({ cell, header: '' }));
      const [sum, areaM2] = amounts.map((amount) => (amount instanceof Misread ? undefined : amount?.value));
      return sum && areaM2 ? { sum, perM2: sum / areaM2 } : [];
    });
  const low = pairs.map(({ perM2 }) => perM2).toSorted((one, other) => one - other)[Math.floor(pairs.length / 3)];
  return low === undefined ? undefined : { most: Math.max(...pairs.map(({ sum }) => sum)), lowPerM2: low };
}

/** Each column's field: the user's choice, or else the best guess that no other column has a better claim to. */
export function columnsOf(
  tables: [Table, ...Table[]],
  layout: number,
  chosen: ImportOptions['columns'] = {},
): Column[] {
  const { headers } = tables[0];
  const width = tables
    .flatMap(({ rows }) => rows)
    .reduce((most, { cells }) => Math.max(most, cells.length), headers.length);
  const columns = Array.from({ length: width }, (_, index) => {
    const { text = '', guess } = headers[index] ?? {};
    const samples = samplesOf(tables, index);
    const key = `${layout}:${index}`;
    // A header merged across columns heads one column, not several.
    const isEcho = text !== '' && text === headers[index - 1]?.text && samples[0] === samplesOf(tables, index - 1)[0];
    const isOfArea = guess?.field === 'priceUnit' && isUnitOfArea(text, samples, headers[index - 1]);
    const guessed = isEcho || isOfArea ? null : checkedByContent(guess?.field ?? null, text, samples);
    const emptiness = samples.length === 0 ? 1000 : 0;
    return {
      key,
      index,
      header: shortened(oneLine(text), 200),
      sample: shortened(oneLine(samples[0] ?? ''), 80),
      field: chosen[key] === undefined ? guessed : chosen[key],
      rank: key in chosen ? -2 : (guessed === guess?.field ? guess.rank : 500) + emptiness,
      decimalMark: decimalMarkOf(samples),
    };
  });

  const taken = new Set<ImportField | null>();
  for (const column of columns.toSorted((one, other) => one.rank - other.rank)) {
    if (taken.has(column.field) && !REPEATABLE.includes(column.field)) column.field = null;
    taken.add(column.field);
  }
  const area = columns.findIndex(({ field }) => field === 'areaM2');
  // «1,250.5» among the areas shows how the sums beside it are written too.
  const figures = columns.filter(({ field }) => FIGURES.includes(field));
  const tableMark = decimalMarkOf(figures.flatMap(({ index }) => samplesOf(tables, index)));
  for (const column of figures) column.decimalMark ??= tableMark;
  return columns
    .filter(({ header, sample }) => header || sample)
    .map((column) => (column.field === 'price' ? { ...column, sizes: sizesOf(tables, column.index, area) } : column));
}
