import writeXlsxFile, { type Cell } from 'write-excel-file/node';
import { translate, type Language } from '#shared/language/language';
import { fullAddress } from '#shared/listings/headline';
import { countVotes, isPublished, itemStatusNames } from '#shared/shortlists/shortlist';
import type { Shortlist, ShortlistItem } from '#shared/shortlists/shortlist';
import { columnsFor, type ShortlistColumn } from '#shared/shortlists/shortlist-columns';
import { screens } from '#shared/site/screens';
import type { Download } from '../../shared/download.ts';
import { oneLine, shortened } from '../../utils/plain-text.ts';
import { headerCell, textCell } from '../../utils/xlsx-cells.ts';
import { XLSX_TYPE } from '../../utils/xlsx-type.ts';

/** Excel takes 32,767 characters in a cell. */
const LONGEST_CELL = 32_000;

const texts = {
  sheet: { en: 'Shortlist', ru: 'Подборка' },
  listing: { en: 'Listing', ru: 'Объявление' },
  address: { en: 'Address', ru: 'Адрес' },
  gone: { en: 'No longer available', ru: 'Больше недоступно' },
  status: { en: 'Status', ru: 'Статус' },
  for: { en: 'For', ru: 'За' },
  against: { en: 'Against', ru: 'Против' },
  addedPrice: { en: 'Price when added, ₽', ru: 'Цена при добавлении, ₽' },
  notes: { en: 'Notes', ru: 'Заметки' },
  link: { en: 'Link', ru: 'Ссылка' },
};

type Column = [header: string, width: number, cellOf: (item: ShortlistItem) => Cell];

const numberCell = (value: number): Cell => ({ value, format: Number.isInteger(value) ? '#,##0' : '#,##0.00' });

function notesCell({ notes }: ShortlistItem): Cell {
  const lines = notes.map(({ name, text }) => `${name}: ${text}`).join('\n');
  return { ...textCell(shortened(lines, LONGEST_CELL)), wrap: true };
}

function factColumn({ name, unit, valueOf, textOf }: ShortlistColumn, language: Language): Column {
  const cellOf = (item: ShortlistItem): Cell => {
    if (!isPublished(item)) return null;
    const value = valueOf(item);
    if (value === null) return null;
    return typeof value === 'number' ? numberCell(value) : textCell(textOf(item, language));
  };
  return [unit ? `${name[language]}, ${unit[language]}` : name[language], 16, cellOf];
}

export async function shortlistWorkbook(
  { name, items }: Shortlist,
  language: Language,
  site: string,
): Promise<Download> {
  const t = translate(texts, language);
  const columns: Column[] = [
    [t.listing, 36, ({ title }) => textCell(title)],
    [t.address, 36, ({ listing }) => textCell(listing ? fullAddress(listing) : t.gone)],
    [t.status, 16, ({ status }) => itemStatusNames[status][language]],
    [t.for, 8, (item) => countVotes(item, 'for')],
    [t.against, 8, (item) => countVotes(item, 'against')],
    [t.addedPrice, 16, ({ addedPrice }) => numberCell(addedPrice)],
    ...columnsFor(items.filter(isPublished)).map((column) => factColumn(column, language)),
    [t.notes, 60, notesCell],
    [t.link, 40, ({ listing }) => listing && textCell(site + screens.listing(listing.id))],
  ];
  const sheet = {
    sheet: t.sheet,
    data: [columns.map(([header]) => headerCell(header)), ...items.map((item) => columns.map(([, , of]) => of(item)))],
    columns: columns.map(([, width]) => ({ width })),
    stickyRowsCount: 1,
    stickyColumnsCount: 1,
  };
  const fileName = oneLine(name.replace(/[\p{C}"*/:<>?\\|]/gu, ' ')) || t.sheet;
  return { name: `${fileName}.xlsx`, type: XLSX_TYPE, body: await writeXlsxFile([sheet]).toBuffer() };
}
