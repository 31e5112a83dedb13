import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { checkServiceAreaFile, isInServiceArea } from './service-area.ts';

it.each([
  ['Moscow', 55.75, 37.62, true],
  ['Kaliningrad', 54.71, 20.51, true],
  ['the port of Sochi', 43.58, 39.718, true],
  ['Kronstadt, on an island', 59.99, 29.77, true],
  ['Provideniya, past 180°', 64.42, -173.23, true],
  ['Ivangorod', 59.37, 28.22, true],
  ['Narva, across the river from it', 59.378, 28.18, false],
  ['Blagoveshchensk', 50.27, 127.53, true],
  ['Heihe, across the river from it', 50.24, 127.49, false],
  ['Simferopol', 44.95, 34.1, false],
  ['Sevastopol', 44.6, 33.52, false],
  ['Minsk', 53.9, 27.56, false],
  ['Moscow with its coordinates swapped', 37.62, 55.75, false],
  ['the origin', 0, 0, false],
])('places %s', (_, lat, lon, isInside) => {
  expect(isInServiceArea({}, { lat, lon })).toBe(isInside);
});

function settingsWith(area: object) {
  const folder = mkdtempSync(join(tmpdir(), 'kvadrat-area-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'area.json'), JSON.stringify(area));
  return { SERVICE_AREA_FILE: join(folder, 'area.json') };
}

const square = (from: number, to: number) => [
  [from, from],
  [to, from],
  [to, to],
  [from, to],
  [from, from],
];

it('uses the operator’s polygon instead, with its holes', () => {
  const settings = settingsWith({ type: 'Polygon', coordinates: [square(0, 10), square(4, 6)] });
  expect([2, 5, 55].map((at) => isInServiceArea(settings, { lat: at, lon: at }))).toEqual([true, false, false]);
});

it('names the setting when its file holds no polygon', () => {
  expect(() => checkServiceAreaFile(settingsWith({ type: 'Point', coordinates: [0, 0] }))).toThrow('SERVICE_AREA_FILE');
});
