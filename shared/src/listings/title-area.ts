import { formatNumber } from '../language/numbers.ts';
import { ListingFacts } from './listing-facts.ts';

const FIGURE = String.raw`(?:\d{1,3}(?:\s\d{3})+|\d+)(?:[.,]\d+)?`;
const M2 = String.raw`\s?(?:м[²2]|кв\.?\s?м|m[²2])`;
const RANGE_START = String.raw`(?:от\s)?(${FIGURE})(?:${M2})?\s?(?:до|[-–—])\s?`;
const AREA = new RegExp(String.raw`(?<![\d.,])(${RANGE_START})?(${FIGURE})(?=${M2})`, 'gi');

const numberOf = (figure: string): number => Number(figure.replace(/\s/g, '').replace(',', '.'));

/** «Склад, 6 000 м²» for another area. Any figure but the old area is left alone, and a range with no room left loses its start. */
export function titleForArea(title: string, oldM2: number, newM2: number): string {
  const area = formatNumber(newM2, 'ru').replace(/\s/g, ' ');
  const restated = title.replace(AREA, (all, start: string | undefined, least: string, figure: string) => {
    if (Math.abs(numberOf(figure) - oldM2) >= 0.01) return all;
    return start && numberOf(least) < newM2 ? start + area : area;
  });
  return ListingFacts.shape.title.safeParse(restated).success ? restated : title;
}
