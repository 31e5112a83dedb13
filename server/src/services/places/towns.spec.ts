import { expect, it } from 'vitest';
import { findTown, nearestTown } from './towns.ts';

it.each([
  ['Moscow', 'Москва'],
  ['Saint Petersburg', 'Санкт-Петербург'],
  ['Perm', 'Пермь'],
  ['Smolensk', 'Смоленск'],
  ['Novokuznetsk', 'Новокузнецк'],
  ['Bratsk', 'Братск'],
  ['г. ростов на дону', 'Ростов-на-Дону'],
])('spells %s as %s', (typed, name) => {
  expect(findTown(typed)?.name).toBe(name);
});

it('finds no town without a name', () => {
  expect(['', ' - '].map((name) => findTown(name))).toEqual([undefined, undefined]);
});

it('takes the largest namesake unless the region says otherwise', () => {
  expect(findTown('Киров')?.region).toBe('Кировская область');
  expect(findTown('Киров', 'Калужская обл.')?.region).toBe('Калужская область');
});

it('gives a city’s outskirts to the city, and a neighbour’s centre to the neighbour', () => {
  expect(nearestTown({ lat: 55.88, lon: 37.6 }).name).toBe('Москва');
  expect(nearestTown({ lat: 55.89, lon: 37.44 }).name).toBe('Химки');
});
