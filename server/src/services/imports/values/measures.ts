import type { Text } from '#shared/language/language';
import { roundHalfUp } from '#shared/language/numbers';
import { folded, word } from '../../../utils/plain-text.ts';
import type { Source } from '../raw-row.ts';
import { readAmount } from './amount.ts';
import { Misread, misread, NOT_UNDERSTOOD } from './misread.ts';
import { quoted } from './quote.ts';
import { unitOfLabel } from './units.ts';
import { meaningsIn, vocabulary } from './vocabulary.ts';

const NOT_M2: Text = { en: 'give the area in m²', ru: 'укажите площадь в м²' };
const BARE_METRES = word('(?<!кв\\.? ?|sq\\.? ?)[мm](?!\\^?2|\\.? ?кв)|(?<!м\\.? ?)кв(?!\\.? ?[мф])', 'g');

export function readArea(source: Source): number | Misread {
  const amount = readAmount(source, BARE_METRES);
  if (amount instanceof Misread) return amount;
  const { basis, scale = 1, currency } = { ...unitOfLabel(source.header), ...amount.unit };
  if (basis === 'unclear' || scale === 'unclear' || (currency && amount.unit.currency))
    return misread(quoted(source), NOT_M2);
  return scale === 1 || source.cell.isUnscaled ? amount.value : roundHalfUp(amount.value * scale, 2);
}

/** A number that may be followed by one of these units. `larger` names a unit that is a multiple of the fact's own. */
export function measure(units: string, larger?: [string, number]): (source: Source) => number | Misread {
  const pattern = new RegExp(`%|${word(larger ? `${units}|${larger[0]}` : units).source}`, 'g');
  const [own, multiple] = [word(units), larger && word(larger[0])];
  return (source) => {
    const text = folded(source.cell.text);
    if (/^(нет|no|без [а-я]+)$/.test(text)) return 0;
    const amount = readAmount(source, pattern);
    if (amount instanceof Misread) return amount;
    if (amount.unit.scale) return misread(source.cell.text, NOT_UNDERSTOOD);
    const isLarger = multiple?.test(text) === true || (!own.test(text) && multiple?.test(folded(source.header)));
    return isLarger && larger ? roundHalfUp(amount.value * larger[1], 3) : amount.value;
  };
}

/** The portals compose titles such as «Офис, 45 м²». */
export function areaInTitle(title: string): number | undefined {
  const [, text] = /^[^\d]*, (\d[\d .,]*) ?м[2²]$/.exec(title) ?? [];
  const area = text === undefined ? undefined : readArea({ cell: { text }, header: '' });
  return area instanceof Misread ? undefined : area;
}

const FLOOR_WORDS = vocabulary(
  ['цок…|полуподвал…|semi-?basement', 0],
  ['(?<!semi-)(подв…|basement)', -1],
  ['перв…|ground|first', 1],
  ['втор…|second', 2],
  ['трет…|third', 3],
);
const MONTH_NAMES = ['янв', 'фев', 'мар', 'апр', 'май', 'июн', 'июл', 'авг', 'сен', 'окт', 'ноя', 'дек'];

const ONE_FLOOR: Text = {
  en: 'give one floor, such as 2, 2/5 or «цоколь»',
  ru: 'укажите один этаж: 2, 2/5 или «цоколь»',
};

/** Excel turns `1/5` into a date. A floor is never above the top one, so the order of its parts does not matter. */
function floorsOfDate({ cell }: Source): number[] | undefined {
  const [, day, name = ''] = /^(\d\d?)[.-]([а-я]{3})$/.exec(cell.text) ?? [];
  const parts =
    cell.day?.split('-').slice(1) ?? (MONTH_NAMES.includes(name) ? [day, MONTH_NAMES.indexOf(name) + 1] : undefined);
  return parts?.map(Number).toSorted((one, other) => one - other);
}

export function readFloor(source: Source): { floor: number; floorsTotal?: number } | Misread {
  const [low, high] = floorsOfDate(source) ?? [];
  if (low !== undefined) return { floor: low, floorsTotal: high };
  const text = folded(source.cell.text.slice(0, 100))
    .replace(/[−–]/g, '-')
    .replace(/(?<=\d)(-?(ый|ой|ий|й|st|nd|rd|th)|[.,]0+$)|(этаж[а-я]*|эт\.?|floor)/g, '');
  const [own = '', total, extra] = text.split(/\/|\\| из | of /).map((part) => part.trim());
  const named = /\d/.test(own) ? [] : meaningsIn(own, FLOOR_WORDS);
  const floor = /^-?\d+$/.test(own) ? Number(own) : named.length === 1 ? named[0] : undefined;
  if (floor === undefined || extra !== undefined || !/^\d*$/.test(total ?? ''))
    return misread(source.cell.text, ONE_FLOOR);
  return total ? { floor, floorsTotal: Number(total) } : { floor };
}

const A_DAY: Text = { en: 'write the date as 31.03.2031', ru: 'укажите дату в виде 31.03.2031' };

export function readDay({ cell }: Source): string | Misread {
  const yearFirst = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?:$|[ T])/.exec(cell.text)?.slice(1);
  const parts = yearFirst ?? /^(?:до )?(\d\d?)\.(\d\d?)\.(\d{4})(?: ?г\.?)?$/.exec(cell.text)?.slice(1).toReversed();
  return parts ? parts.map((part) => part.padStart(2, '0')).join('-') : misread(cell.text, A_DAY);
}

const A_POINT: Text = { en: 'write it in degrees, as 55.7577, 37.6115', ru: 'укажите в градусах: 55.7577, 37.6115' };
const DEGREES = '(-?\\d{1,3}[.,]\\d+)°?';
const PAIR = new RegExp(`^[[(]?${DEGREES}[\\s,;/]+${DEGREES}[\\])]?$`);

export function readDegrees({ cell }: Source): number | Misread {
  const text = folded(cell.text).replace(',', '.').replace('°', '');
  return /^-?\d+(\.\d+)?(e[+-]?\d+)?$/.test(text) ? Number(text) : misread(cell.text, A_POINT);
}

/** Both coordinates in one cell: the latitude first, unless the header has them the other way. */
export function readPoint({ cell, header }: Source): { lat: number; lon: number } | Misread {
  const pair = PAIR.exec(folded(cell.text));
  if (!pair) return misread(cell.text, A_POINT);
  const [first = 0, second = 0] = pair.slice(1).map((part) => Number(part.replace(',', '.')));
  return /(долг|lo?ng?).*(шир|lat)/is.test(header) ? { lat: second, lon: first } : { lat: first, lon: second };
}
