import { expect, it } from 'vitest';
import { readCoordinates } from './read-coordinates';

it.each([
  ['55.7577, 37.6115', 55.7577, 37.6115],
  ['55.7577,37.6115', 55.7577, 37.6115],
  [' 55,7577 37,6115 ', 55.7577, 37.6115],
  ['55,7577; 37,6115', 55.7577, 37.6115],
  ['64.42, −173.23', 64.42, -173.23],
  ['55°45′00″N 37°36′36″E', 55.75, 37.61],
  ['64°30′ с. ш. 173°15′ з. д.', 64.5, -173.25],
])('reads %s', (typed, lat, lon) => {
  expect(readCoordinates(typed)).toEqual({ lat, lon });
});

it.each(['', '55.75', '55,75', 'Тверская, 7', '95.1, 37.6', '55.7, 190.2'])('finds no point in «%s»', (typed) => {
  expect(readCoordinates(typed)).toBeUndefined();
});
