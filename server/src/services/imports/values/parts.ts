import { folded } from '../../../utils/plain-text.ts';
import type { Source } from '../raw-row.ts';
import { readArea } from './measures.ts';
import { Misread } from './misread.ts';

const FIGURE = String.raw`\d{1,3}(?: \d{3}){1,2}(?:[.,]\d+)?|\d{1,7}(?:[.,]\d+)?`;
const M2 = String.raw`(?:м2|кв\.? ?м\.?|m2|sq\.? ?m)`;
const [LEAST, WHOLE] = ['least', 'whole'].map((name) => `(?<${name}>${FIGURE})(?: ?${M2})?`);

/** Cian's «130.0, 30.0, м2», «от 500 до 6000», «6000 (делится от 500)», and «от 500» with no whole. */
const DIVIDED_AREAS = [
  /^(?<whole>\d+\.\d+), (?<least>\d+\.\d+), м2$/,
  new RegExp(`^(?:от|from) ${LEAST}(?: (?:до|to) ${WHOLE})?$`),
  new RegExp(
    `^${WHOLE}[ ,;(/]+(?:(?:делится|нарезка|возможна нарезка|блоки|блоками|частями) )?(?:от|from) ${LEAST}\\)?$`,
  ),
];

const BARE_RANGE = new RegExp(`^(?:(?:от|from) )?${LEAST} ?[-–—] ?${WHOLE}$`);

const numberOf = (figure = ''): number => Number(figure.replaceAll(' ', '').replace(',', '.'));

/** «500–6000». Only figures that rise are a range, since «120-50» may be 120.50. */
function risingRange(text: string): Record<string, string> | undefined {
  const figures = BARE_RANGE.exec(text)?.groups;
  return figures && numberOf(figures['least']) < numberOf(figures['whole']) ? figures : undefined;
}

/** The two figures of an area that names its smallest part, as they are written. */
export function dividedArea({ cell }: Source): { whole?: string; least?: string } | undefined {
  if (cell.number !== undefined || !/от|from|, |[-–—]/i.test(cell.text)) return undefined;
  const text = folded(cell.text.slice(0, 100));
  return DIVIDED_AREAS.map((pattern) => pattern.exec(text)?.groups).find(Boolean) ?? risingRange(text);
}

/** A column of smallest parts may say «от 500», or that there are none. */
export function readLeastArea(source: Source): number | Misread | undefined {
  if (/^(0|нет|no|не делится|целиком)$/i.test(source.cell.text)) return undefined;
  return readArea({ ...source, cell: { ...source.cell, text: source.cell.text.replace(/^(от|from) ?/i, '') } });
}

const OFFER_OF_PARTS = new RegExp(
  `(?<![а-я]|(?:не|без) )(?:нарезк[а-я]|делени[ея]|делится|разделить|частями|блоками)(?: [а-я]+){0,3} от (${FIGURE}) ?${M2}`,
);

/** «Возможна нарезка от 500 м²», in a description. */
export function leastAreaIn(text: string): number | undefined {
  const figure = /нарез|дел[еи]|частями|блоками/i.test(text) ? OFFER_OF_PARTS.exec(folded(text))?.[1] : undefined;
  const area = figure === undefined ? undefined : readArea({ cell: { text: figure }, header: '' });
  return area instanceof Misread ? undefined : area;
}
