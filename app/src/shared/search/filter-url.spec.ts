import { expect, it } from 'vitest';
import { filterFrom, keyOf, paramsOf } from './filter-url';

it('carries a search through a URL, without the position', () => {
  const params = paramsOf({
    types: ['office', 'retail'],
    areaTo: 90,
    tenanted: false,
    sort: 'distance',
    lat: 55,
    lon: 37,
  });
  expect(params).toEqual({ types: 'office,retail', areaTo: '90', tenanted: 'false', sort: 'distance' });
  expect(filterFrom(params)).toEqual({ types: ['office', 'retail'], areaTo: 90, tenanted: false, sort: 'distance' });
});

it('keeps what it can read of a damaged link', () => {
  const params = { city: 'Тверь', types: 'castle', priceFrom: '9', priceTo: '5', areaTo: 'big', lat: '1', utm: 'x' };
  expect(filterFrom(params)).toEqual({ city: 'Тверь', priceTo: 5 });
});

it('gives equal searches one key', () => {
  expect(keyOf({ areaTo: 9, city: 'Тверь', types: [] })).toBe(keyOf({ city: 'Тверь', q: '', areaTo: 9 }));
});
