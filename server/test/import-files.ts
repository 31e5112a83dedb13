import { utils, write, type BookType, type CellObject, type WorkSheet } from '@e965/xlsx';
import { zipSync } from 'fflate';

export type TestCell = string | number | null | CellObject;

export const csv = (...lines: string[]) => Buffer.from(lines.join('\r\n'));

export function sheet(rows: TestCell[][], ...merges: string[]): WorkSheet {
  return { ...utils.aoa_to_sheet(rows), '!merges': merges.map((range) => utils.decode_range(range)) };
}

export function workbook(sheets: Record<string, WorkSheet>, bookType: BookType = 'xlsx'): Buffer {
  const book = utils.book_new();
  for (const [name, each] of Object.entries(sheets)) utils.book_append_sheet(book, each, name);
  return write(book, { type: 'buffer', bookType, bookSST: true, compression: true });
}

export const zip = (files: Record<string, Uint8Array>) => Buffer.from(zipSync(files));

export const AGENCY_HEADERS = [
  'ID',
  'Тип',
  'Сделка',
  'Название',
  'Адрес',
  'Координаты',
  'Площадь, м²',
  'Этаж',
  'Ставка, руб./м²/год',
  'НДС',
  'Описание',
];

/** A complete offer of an office for rent, under `AGENCY_HEADERS`. Each number gives other premises. */
export function agencyRow(number: number, rate = 24_000): (string | number)[] {
  return [
    `A-${number}`,
    'Офис',
    'Аренда',
    `Офис ${number} в бизнес-центре`,
    `г. Москва, ул. Лесная, д. ${number}`,
    `${(55.7 + (number % 100) / 1000).toFixed(4)}, ${(37.5 + (number % 97) / 1000).toFixed(4)}`,
    50 + (number % 400),
    `${1 + (number % 5)}/9`,
    rate,
    'включён',
    `Светлое помещение № ${number} с отделкой, окнами во двор и круглосуточным доступом. Рядом метро и парковка.`,
  ];
}

export const agencyTable = (...rows: (string | number)[][]) =>
  csv(...[AGENCY_HEADERS, ...rows].map((row) => row.join(';')));
