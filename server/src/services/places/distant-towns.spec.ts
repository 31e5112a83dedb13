import { expect, it } from 'vitest';
import { distantTowns } from './distant-towns.ts';

const TVER = { lat: 56.86, lon: 35.9 };
const ZELENOGRAD = { lat: 55.99, lon: 37.19 };

it.each([
  ['Сочи, ул. Морская, 3', 'Тверь', TVER, { address: 'Сочи' }],
  ['г. Сочи Морская 3', 'Тверь', TVER, { address: 'Сочи' }],
  ['Тверь, ул. Складская, 1', 'сочи', TVER, { city: 'Сочи' }],
  ['Тверь, ул. Складская, 1', 'Тверь', TVER, {}],
  ['Тверь, Московский, 5', 'Тверь', TVER, {}],
  ['Советская, 5', 'Нетакогогорода', TVER, {}],
  ['Москва, Зеленоград, к. 305', 'Москва', ZELENOGRAD, {}],
])('holds %j in %j against its point', (address, city, point, expected) => {
  expect(distantTowns({ address, city, ...point })).toEqual(expected);
});
