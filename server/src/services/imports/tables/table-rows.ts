import type { Text } from '#shared/language/language';
import { folded } from '../../../utils/plain-text.ts';
import { filledCells, type Cell, type SheetRow } from '../files/cell.ts';
import { withoutHtml } from '../files/xml.ts';
import type { RawRow, Surroundings } from '../raw-row.ts';
import { leaseOrDesk } from '../values/not-premises.ts';
import { BLANK } from '../values/vocabulary.ts';
import type { Column } from './columns.ts';
import { afterHeading, textOfRow } from './surroundings.ts';

const TOTALS: Text = { en: 'A row of totals', ru: 'Строка с итогами' };
const HEADING: Text = { en: 'A heading or a note, not premises', ru: 'Заголовок или примечание, а не помещение' };
const CONTINUATION: Text = {
  en: 'Its area and price are merged with the row above',
  ru: 'Площадь и цена объединены со строкой выше',
};
export const SHIFTED: Text = {
  en: 'More cells than headers, so its values may have shifted. Put text that contains the separator in quotes',
  ru: 'Ячеек больше, чем заголовков: значения могли сместиться. Возьмите в кавычки текст с разделителем',
};
const HIDDEN: Text = { en: 'This row is hidden in the sheet', ru: 'В таблице эта строка скрыта' };

const TOTAL_WORDS =
  /^((общий |промежуточный )?итого?|всего|сумма|среднее|(grand |sub)?totals?|sum)($|:| (по|за|for)\b| [а-я]+:?$| по )/;

/** Avito's workbook explains each column in the rows under its header. */
const TEMPLATE_HINT = /^((не)?обязательный|подробнее о параметре)/i;

function photosIn({ text, link }: Cell): string[] {
  const addresses = text.split(/[\s|;,]+(?=https?:)|[\n|]/i).filter((part) => /^\s*https?:/i.test(part));
  if (addresses.length > 0) return addresses.map((address) => address.trim().replace(/[;,]$/, ''));
  return link && /^https?:/i.test(link)
    ? [link]
    : text.split(/\s*[\n|;,]\s*|(?<=\.(?:jpe?g|png|webp))\s+/i).filter(Boolean);
}

function spread(row: SheetRow, columns: Column[], into: RawRow): void {
  for (const { index, field, header, decimalMark, sizes } of columns) {
    const cell = row.cells[index];
    // Avito's workbook tells a lease or a desk from premises in columns of its own.
    if (!field && cell && /^(transaction|place) ?type$|^(тип|вид) (сделки|места)$/i.test(header))
      into.skip ??= leaseOrDesk(cell.text);
    // A title or a description is the user's own text, whatever it looks like.
    if (!field || !cell || (BLANK.test(cell.text) && field !== 'title' && field !== 'description')) continue;
    if (field === 'photos') into.photos.push(...photosIn(cell));
    else if (field === 'priceUnit') into.priceUnit = `${into.priceUnit ?? ''} ${cell.text}`.trim();
    else if (field === 'price') into.prices.push({ cell, header, decimalMark, sizes });
    else if (field === 'pricePerM2') into.prices.push({ cell, header: `${header} (за м²)`, decimalMark });
    else into.values[field] = { cell, header, decimalMark };
  }
  if (into.values.buildingName && !columns.some(({ field }) => field === 'title'))
    into.values.title = into.values.buildingName;
  // A portal's workbook holds descriptions as HTML. Our own export holds just what the owner typed.
  const { description, listingId } = into.values;
  if (description && !listingId && /<(p|br|ul)\b/i.test(description.cell.text)) {
    description.cell = { text: withoutHtml(description.cell.text) };
  }
}

function reasonToSkip(row: SheetRow, { values, prices }: RawRow): Text | undefined {
  if (row.isShifted) return SHIFTED;
  if (values.listingId) return undefined;
  const cells = [...new Set(filledCells(row))];
  const figures = [...prices, ...(values.areaM2 ? [values.areaM2] : [])].map(({ cell }) => cell);
  const hasPlace = [values.address, values.street].some(
    (place) => place && !place.cell.merged && /\d/.test(place.cell.text),
  );
  const saysTotal = !hasPlace && cells.some(({ text }) => text.length < 60 && TOTAL_WORDS.test(folded(text)));
  if (saysTotal || figures.some(({ isColumnSum }) => isColumnSum)) return TOTALS;
  if (cells.length === 1 || TEMPLATE_HINT.test(values.address?.cell.text ?? '')) return HEADING;
  if (figures.length > 0 && figures.every(({ merged }) => merged === 'rest')) return CONTINUATION;
  return Object.keys(values).length + prices.length === 0 ? HEADING : undefined;
}

/** Reads rows in order, since a heading speaks for those below it. Gives the surroundings as the last row left them. */
export function readRows(
  rows: SheetRow[],
  { sheet, columns, around }: { sheet: string | null; columns: Column[]; around: Surroundings },
  take: (row: RawRow) => void,
): Surroundings {
  const priceColumns = columns.filter(({ field }) => field === 'price' || field === 'pricePerM2').length;
  let current: Surroundings = { ...around, priceColumns };
  for (const row of rows.filter((each) => filledCells(each).some(({ text }) => /[\p{L}\d]/u.test(text)))) {
    const raw: RawRow = { sheet, line: row.line, values: {}, prices: [], photos: [], around: current };
    spread(row, columns, raw);
    const skip = reasonToSkip(row, raw);
    if (skip === HEADING) current = afterHeading(current, textOfRow(row));
    if (skip) {
      const title = { cell: { text: textOfRow(row) }, header: '' };
      take({ ...raw, values: { title }, prices: [], photos: [], around: {}, skip });
    } else take(row.isHidden ? { ...raw, notes: [HIDDEN] } : raw);
  }
  return current;
}
