import { expect, it } from 'vitest';
import { searchApi } from '#shared/search/search-api';
import type { SearchFilter } from '#shared/search/search-filter';
import { sharedMarketplace } from '../../../test/marketplace.ts';
import { locateListings } from '../city/locate-listings.ts';
import { allRegions } from '../places/towns.ts';
import { PLACE_KEYS } from './place-filters.ts';

const market = sharedMarketplace();

async function titles(query: SearchFilter) {
  return (await market.guest.call(searchApi.list, { query })).items.map(({ title }) => title).sort();
}

it('gives each region its own key', () => {
  const clashes = [...Map.groupBy(allRegions(), PLACE_KEYS.region).values()].filter(({ length }) => length > 1);
  expect(clashes).toEqual([]);
});

it('finds and suggests regions and districts with no city loaded, also for listings that were stored without them', async () => {
  await market.publish({ title: 'Химки', city: 'Химки', lat: 55.89, lon: 37.43 });
  await market.publish({ title: 'Казань', city: 'Казань', lat: 55.79, lon: 49.12 });
  await market.publish({ title: 'Басманный', address: 'Москва, ЦАО, р-н Басманный, улица Казакова, 8' });
  await market.publish({ title: 'Даниловский', address: 'Москва, Даниловский район, Дубининская улица, 70' });
  await market.services.db.updateTable('listings').set({ region: null }).execute();
  await locateListings(market.services, 'unlocated');

  expect(await titles({ regions: ['московская обл.'] })).toEqual(['Химки']);
  expect(await titles({ regions: ['Республика Татарстан', 'Москва'] })).toEqual(['Басманный', 'Даниловский', 'Казань']);
  expect(await titles({ districts: ['Басманный район', 'даниловский'] })).toEqual(['Басманный', 'Даниловский']);
  expect(await titles({ districts: ['Казань/Басманный'], cities: ['Химки'] })).toEqual(['Химки']);
  expect(await titles({ regions: ['Нет такой'], districts: ['район'] })).toEqual([]);

  const suggest = async (q: string) => (await market.guest.call(searchApi.suggestions, { query: { q } })).items;
  const [[district], [region]] = [await suggest('басм'), await suggest('татар')];
  expect([district?.kind, await titles(district?.filter ?? {})]).toEqual(['district', ['Басманный']]);
  expect([region?.kind, await titles(region?.filter ?? {})]).toEqual(['region', ['Казань']]);
  expect((await suggest('моск')).map(({ name }) => name)).toEqual(['Москва', 'Московская область']);
});

it.each<[string, object]>([
  ['polygon', { polygon: '37,55,38,56' }],
  ['polygon', { polygon: '37,55,38,56,39,57,40' }],
  ['polygon', { polygon: '37,55,38,56,39,91' }],
  ['polygon', { polygon: Array(202).fill(1).join() }],
  ['cities', { cities: Array(51).fill('Омск').join() }],
  ['floorFrom', { floorFrom: 3, floorTo: 2 }],
  ['suitsUnknown', { suitsUnknown: true }],
])('refuses a wrong %s by name', async (name, query) => {
  const { status, body } = await market.guest.attempt(searchApi.list, { query });
  expect([status, Object.keys(body.fields ?? {})]).toEqual([400, [name]]);
});
