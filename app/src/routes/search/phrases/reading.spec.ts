import { expect, it } from 'vitest';
import { withReading } from './reading';

it('replaces a range whole, and the earlier words', () => {
  expect(withReading({ priceFrom: 900, areaTo: 50, q: 'лофт' }, { priceTo: 100 })).toEqual({
    areaTo: 50,
    priceTo: 100,
  });
});

it('adds a station and a feature to those that are chosen', () => {
  const search = withReading(
    { city: 'Москва', metroStation: 'Сокол', features: ['parking'] },
    { metroStation: 'Динамо', features: ['extraction'] },
  );
  expect(search).toEqual({ city: 'Москва', metroStations: ['Сокол', 'Динамо'], features: ['parking', 'extraction'] });
});

it('leaves the earlier places for a city', () => {
  expect(withReading({ city: 'Москва', metroStation: 'Сокол', dealKind: 'rent' }, { city: 'Тверь' })).toEqual({
    city: 'Тверь',
    dealKind: 'rent',
  });
});
