import type { Text } from '#shared/language/language';
import { readTypedNumber } from '#shared/language/typed-number';
import { folded, word } from '../../../utils/plain-text.ts';
import type { Source } from '../raw-row.ts';
import { withoutAsides } from './asides.ts';
import { Misread, misread } from './misread.ts';
import { takeUnit, unitOfLabel, type Unit } from './units.ts';

export interface Amount {
  /** As written, before any «тыс.» or «млн». */
  value: number;
  /** What the cell itself says. */
  unit: Unit;
}

const NOT_A_NUMBER: Text = { en: 'not a number', ru: 'это не число' };
const SEVERAL: Text = { en: 'a range or several numbers; give one', ru: 'диапазон или несколько чисел, а нужно одно' };
const ON_REQUEST: Text = { en: 'a listing needs a figure', ru: 'в объявлении нужна сумма' };
const IS_DATE: Text = {
  en: 'the spreadsheet took this for a date; type it again as a number',
  ru: 'таблица приняла значение за дату, введите его заново как число',
};
const UNCOMPUTED: Text = {
  en: 'the formula has no saved result; open the file in Excel and save it',
  ru: 'у формулы нет сохранённого результата, откройте файл в Excel и сохраните',
};
const twoWays = (digits: string): Text => {
  const [whole, fraction] = [digits.replace(/[.,]/, ' '), digits.replace('.', ',').replace(/,?0+$/, '')];
  return {
    en: `could be ${whole} or ${fraction}; write thousands with a space, and at most two decimals`,
    ru: `это ${whole} или ${fraction}? Отделяйте тысячи пробелом, а в дроби оставьте до двух цифр`,
  };
};

const NUMBER = /(?:(?<![\d\s]\s*|\d)-)?\d+(?: \d{3}(?!\d))*(?:[.,'’]\d+)*(?:e[+-]?\d+)?/g;
const FILLER = word('за|в|per|a|около|примерно|порядка|ок|approx…|about|(?:возможен |без )?торга?(?: уместен)?', 'g');

function numberOf(digits: string, decimalMark: string | undefined, { scale }: Unit): number | Text {
  if (digits.includes('e')) return Number(digits.replace(',', '.'));
  const mark = /^-?[1-9]\d{0,2}([.,])\d{3}$/.exec(digits)?.[1];
  if (!mark) return readTypedNumber(digits).value ?? NOT_A_NUMBER;
  // Nobody writes «1,250 млн» for more than a billion.
  if (mark === decimalMark || Number(scale) >= 1e6) return Number(digits.replace(mark, '.'));
  return decimalMark ? Number(digits.replace(mark, '')) : twoWays(digits);
}

/** «1 млн 200 тыс.» as «1200 тыс.», and an accountant's «500 руб. 30 коп.» or «500-00» as a decimal. */
function joinParts(text: string): string {
  const thousands = (_: string, millions: string, rest: string): string =>
    `${Number(millions) * 1000 + Number(rest)} тыс`;
  return text
    .replace(/^(\d+) ?млн\.? (\d{1,3}) ?тыс/, thousands)
    .replace(/(?<=\d) ?руб[а-я]*\.? (\d\d) коп[а-я]*/, ',$1 руб')
    .replace(/(?<=\d{3})[-=]00(?![\d ]*\d)/, '');
}

/** One number with its unit. Any word that is not a known unit, or one of `otherUnits`, makes it a misread. */
export function readAmount({ cell, decimalMark }: Source, otherUnits?: RegExp): Amount | Misread {
  if (cell.number !== undefined) return { value: cell.number, unit: unitOfLabel(cell.shownUnit ?? '') };
  if (/^(0|[1-9]\d{0,14})([.,]\d\d?)?$/.test(cell.text))
    return { value: Number(cell.text.replace(',', '.')), unit: {} };
  if (cell.day) return misread(cell.text, IS_DATE);
  if (cell.isUncomputed) return misread(cell.text, UNCOMPUTED);
  if (cell.text.length > 300) return misread(cell.text, NOT_A_NUMBER);

  const text = joinParts(withoutAsides(folded(cell.text.replaceAll('\n', ';')))).replace('−', '-');
  if (/запрос|договорн|уточн|request|negotiable|^poa$/.test(text)) return misread(cell.text, ON_REQUEST);
  const { unit, rest } = takeUnit(otherUnits ? text.replace(otherUnits, ' ') : text);
  const [digits, another] = rest.match(NUMBER) ?? [];
  if (digits === undefined) return misread(cell.text, NOT_A_NUMBER);
  if (another !== undefined || /^\W*(от|до|from|up to|[<>≥≤])/.test(text)) return misread(cell.text, SEVERAL);
  if (/[^\s.,;/()~≈*\\'’=]/.test(rest.replace(digits, '').replace(FILLER, ''))) return misread(cell.text, NOT_A_NUMBER);

  const value = numberOf(digits, decimalMark, unit);
  return typeof value === 'number' ? { value, unit } : misread(cell.text, value);
}

/** The decimal mark that a column's own cells leave no doubt about. */
export function decimalMarkOf(texts: readonly string[]): string | undefined {
  const isDecimal = (mark: string, other: string): boolean => {
    const proof = new RegExp(`\\d[${other}]\\d{3}([${other}]\\d{3}|[${mark}]\\d)`);
    const doubt = new RegExp(`\\d[${other}](\\d\\d?|\\d{4,})(?![\\d.,])|\\d[${mark}]\\d{3}[${mark}]\\d`);
    return texts.some((text) => proof.test(text)) && !texts.some((text) => doubt.test(text));
  };
  if (isDecimal('.', ',')) return '.';
  return isDecimal(',', '.') ? ',' : undefined;
}
