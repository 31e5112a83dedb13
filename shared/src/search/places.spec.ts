import { expect, it } from 'vitest';
import { listedPlaces, withoutPlace, withPlaces, type Place } from './places.ts';
import { SearchFilter } from './search-filter.ts';

const moscow: Place = { kind: 'city', name: 'Москва' };
const kazan: Place = { kind: 'city', name: 'Казань' };
const sokol: Place = { kind: 'metro', name: 'Сокол', city: 'Москва' };
const arbat: Place = { kind: 'district', name: 'район Арбат', city: 'Москва' };
const region: Place = { kind: 'region', name: 'Московская область', city: '' };

it.each<[Place[], SearchFilter]>([
  [[moscow, moscow], { city: 'Москва' }],
  [[moscow, sokol], { city: 'Москва', metroStation: 'Сокол' }],
  [[sokol, moscow], { city: 'Москва', metroStation: 'Сокол' }],
  [[sokol, { ...sokol, name: 'Динамо' }], { city: 'Москва', metroStations: ['Сокол', 'Динамо'] }],
  [[sokol, arbat], { city: 'Москва', metroStations: ['Сокол'], districts: ['район Арбат'] }],
  [[moscow, kazan], { cities: ['Москва', 'Казань'] }],
  [[moscow, region], { cities: ['Москва'], regions: ['Московская область'] }],
  [[moscow, kazan, sokol], { cities: ['Казань'], metroStations: ['Москва/Сокол'] }],
  [[sokol, kazan], { cities: ['Казань'], metroStations: ['Москва/Сокол'] }],
  [[{ kind: 'district', name: 'Басманный' }], { districts: ['Басманный'] }],
])('adds places one by one or at once: %j', (places, filter) => {
  expect(withPlaces({}, places)).toEqual(filter);
  expect(places.reduce<SearchFilter>((before, place) => withPlaces(before, [place]), {})).toEqual(filter);
});

it('keeps the other filters, and drops an area that would hide the new place', () => {
  const before: SearchFilter = { dealKind: 'rent', bbox: [37, 55, 38, 56], polygon: [37, 55, 38, 55, 38, 56] };
  expect(withPlaces(before, [kazan])).toEqual({ dealKind: 'rent', city: 'Казань' });
  expect(withPlaces(before, [])).toEqual(before);
});

it('carries a name with a comma or a slash through a link, and removes it alone', () => {
  const odd: Place = { kind: 'street', name: 'улица 8/9 Марта, дублёр', city: 'Москва' };
  const filter = SearchFilter.parse({ cities: 'Казань', streets: String(withPlaces({}, [kazan, odd]).streets) });
  expect(listedPlaces(filter)).toEqual([kazan, { ...odd, name: 'улица 8 9 Марта дублёр' }]);
  expect(withoutPlace(filter, odd)).toEqual({ cities: ['Казань'] });
});
