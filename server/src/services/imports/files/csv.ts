import { CsvError, parse, type Options } from 'csv-parse/sync';
import { Refusal } from '#shared/http/refusal';
import { MAX_IMPORT_ROWS } from '#shared/imports/import';
import { plainText } from '../../../utils/plain-text.ts';
import { MAX_CELL_LENGTH, MAX_COLUMNS, type Sheet, type SheetRow } from './cell.ts';

const DELIMITERS = [';', '\t', ',', '|'];
const SAMPLE_ROWS = 50;

/** Room for titles and headings above the limit on rows. */
const MAX_RECORDS = MAX_IMPORT_ROWS + 1000;

const LENIENT: Options = {
  record_delimiter: '\n',
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  skip_empty_lines: true,
  skip_records_with_empty_values: true,
};

/** Russian addresses and numbers are full of commas, so the judge is how many headers each delimiter sets apart. */
function delimiterOf(text: string, countHeaders: (texts: string[]) => number): string {
  const head = text.slice(0, 200_000);
  const scores = DELIMITERS.map((delimiter) => {
    const records = parse(head, { ...LENIENT, delimiter, to: SAMPLE_ROWS, skip_records_with_error: true });
    const headers = Math.max(0, ...records.map((record) => countHeaders(record.slice(0, MAX_COLUMNS))));
    return headers * MAX_COLUMNS + Math.min(records[0]?.length ?? 0, MAX_COLUMNS - 1);
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ';';
}

function unclosedQuote(afterLine: number, cause: unknown): Refusal {
  const text = {
    en: `A quotation mark is never closed, on line ${afterLine + 1} or just below. Correct it, or save the table as XLSX`,
    ru: `В строке ${afterLine + 1} или чуть ниже не закрыта кавычка. Исправьте её или сохраните таблицу в XLSX`,
  };
  return new Refusal('import_unreadable', { text, cause });
}

/** `text` has `\n` for line ends. */
export function readCsv(text: string, countHeaders: (texts: string[]) => number): Sheet {
  const rows: SheetRow[] = [];
  let lastLine = 0;
  const keep = (record: string[], { lines }: { lines: number }): null => {
    if (rows.length === MAX_RECORDS) throw new Refusal('import_too_many_rows');
    const texts = record.slice(0, MAX_COLUMNS).map((field) => plainText(field.slice(0, MAX_CELL_LENGTH)));
    const innerLines = lines === lastLine + 1 ? 0 : record.join('').split('\n').length - 1;
    rows.push({ line: lines - innerLines, cells: texts.map((cell) => (cell ? { text: cell } : undefined)) });
    lastLine = lines;
    return null;
  };
  try {
    parse(text, { ...LENIENT, delimiter: delimiterOf(text, countHeaders), on_record: keep });
  } catch (error) {
    throw error instanceof CsvError ? unclosedQuote(lastLine, error) : error;
  }
  return { name: '', isDelimited: true, rows };
}
