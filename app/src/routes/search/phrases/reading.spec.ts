import { expect, it } from 'vitest';
import type { SearchFilter } from '#shared/search/search-filter';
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

it('drops what only the other kind of deal can have', () => {
  const business: SearchFilter = { city: 'Москва', dealKind: 'sale', tenanted: true, minYieldPct: 10, priceFrom: 9e6 };
  expect(withReading(business, { dealKind: 'rent' })).toEqual({ city: 'Москва', dealKind: 'rent' });
  expect(withReading(business, { dealKind: 'sale' })).toEqual(business);
  expect(withReading({ dealKind: 'rent', yearlyRateTo: 25_000, areaTo: 90 }, { minYieldPct: 9 })).toEqual({
    areaTo: 90,
    minYieldPct: 9,
  });
});
