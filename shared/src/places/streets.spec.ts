import { expect, it } from 'vitest';
import { streetKey, streetOf } from './streets.ts';

it.each([
  ['Москва, ЦАО, р-н Пресненский, м. Улица 1905 года, Рочдельская улица, 15С8', 'Рочдельская улица'],
  ['Московская обл, г Ногинск, ул Радченко, д 15, помещ 1', 'ул Радченко'],
  ['Тверская улица 7к2', 'Тверская улица'],
  ['Москва, улица 1905 года, 7', 'улица 1905 года'],
  ['Москва, Арбат, 10', 'Арбат'],
  ['Москва, 10', undefined],
  ['Москва, м. Тульская', undefined],
])('finds the street in «%s»', (address, street) => expect(streetOf(address, 'Москва')).toBe(street));

it('spells a street one way, and tells a street from an avenue', () => {
  expect(streetKey('пр-т Королёва')).toBe(streetKey('Королева проспект'));
  expect(streetKey('ул. Мира')).not.toBe(streetKey('проспект Мира'));
});
