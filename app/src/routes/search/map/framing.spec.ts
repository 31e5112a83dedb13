import { expect, it } from 'vitest';
import { WHOLE_COUNTRY } from '../../../shared/map/camera';
import { framing } from './framing';
import type { Mark } from './merge-marks';

const at = (lon: number, count: number): Mark => ({ lat: 55, lon, count, bbox: [lon, 55, lon, 55], isOnePoint: true });
const COUNTRY = [at(30, 20), at(38, 90), at(60, 10), at(132, 5)];

it('fits results from across the country on a wide screen', () => {
  expect(framing(COUNTRY, 1280)).toMatchObject({ box: [30, 55, 132, 55] });
  expect(framing([], 1280)).toBe(WHOLE_COUNTRY);
});

it('fits a region’s results on a phone', () => {
  expect(framing(COUNTRY.slice(0, 3), 390)).toMatchObject({ box: [30, 55, 60, 55] });
});

it('shows a phone the part of the country with the most listings', () => {
  expect(framing(COUNTRY, 390)).toMatchObject({ centre: { lon: 45 }, zoom: 2 });
  expect(framing([at(38, 1), at(160, 3), at(-174, 2)], 390)).toMatchObject({ centre: { lon: 173 }, zoom: 2 });
  expect(framing([], 390)).toMatchObject({ centre: { lon: 50 }, zoom: 2 });
});
