import { expect, it } from 'vitest';
import { searchApi } from '#shared/search/search-api';
import { loadCity } from '../../../test/city/small-city.ts';
import { marketplace, sharedMarketplace } from '../../../test/marketplace.ts';

const market = sharedMarketplace();

const interpret = (q: string, { guest } = market) => guest.call(searchApi.interpretation, { query: { q } });

it('gives a filter that the list takes, where the same words as text find nothing', async () => {
  const facts = { type: 'warehouse', dealKind: 'rent', city: 'Казань', lat: 55.79, lon: 49.12 } as const;
  await market.publish({ ...facts, title: 'Подходит', price: 280_000 });
  await market.publish({ ...facts, title: 'Дорого', price: 310_000 });
  const q = 'сниму склад в Татарстане до 300 тыс';

  const { filter } = await interpret(q);
  expect((await market.guest.call(searchApi.list, { query: filter })).items).toMatchObject([{ title: 'Подходит' }]);
  expect((await market.guest.call(searchApi.list, { query: { q } })).total).toBe(0);
});

it('knows the station and the village of a listing as soon as it is published', async () => {
  const phrases = ['у Яшьлека', 'в Малых Клыках'];
  const filters = async () => (await Promise.all(phrases.map((q) => interpret(q)))).map(({ filter }) => filter);
  expect(await filters()).toEqual([{ q: 'Яшьлека' }, { q: 'Малых Клыках' }]);
  await market.publish({ city: 'Малые Клыки', metroStation: 'Яшьлек' });
  expect(await filters()).toEqual([{ metroStation: 'Яшьлек' }, { city: 'Малые Клыки' }]);
});

it('stops mending a word once a listing has it', async () => {
  expect(await interpret('конторка')).toEqual({ filter: { types: ['office'] }, mended: 'контора' });
  await market.publish({ title: 'Стойка и конторка остаются' });
  expect(await interpret('конторка')).toEqual({ filter: { q: 'конторка' } });
});

it('knows the districts and stations of a loaded city that has no listing', async () => {
  const empty = await marketplace();
  await loadCity(empty.services);
  expect((await interpret('в Вахитовском или у Кремлевской', empty)).filter).toEqual({
    districts: ['Вахитовский район'],
    metroStations: ['Кремлёвская'],
  });
});

it('refuses a phrase over 200 characters, and reads none as no filter', async () => {
  await expect(interpret('офис '.repeat(50))).rejects.toThrow(/At most 200\scharacters/);
  expect(await interpret(' ')).toEqual({ filter: {} });
});
