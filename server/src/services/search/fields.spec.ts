import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { searchApi } from '#shared/search/search-api';
import type { SearchFilter } from '#shared/search/search-filter';
import { CARD_COLUMNS } from '#shared/search/search-results';
import { marketplace, sharedMarketplace } from '../../../test/marketplace.ts';
import { migrations } from '../../shared/database/migrations/migrations.ts';
import { ENTRY_COLUMNS } from './entry.ts';
import { upgradeSearch } from './search.ts';

const market = sharedMarketplace();

type Column<List extends readonly string[]> = Exclude<List[number], 'id'>;

/** A new value for each column in turn, and a filter that finds the listing only after that change. */
const SEARCHED: Record<Exclude<Column<typeof ENTRY_COLUMNS>, 'buildingId'>, [value: unknown, SearchFilter]> = {
  lat: [10, { bbox: [-180, 9, 180, 11] }],
  lon: [20, { bbox: [19, -90, 21, 90] }],
  areaM2: [7777, { areaFrom: 7777 }],
  price: [3, { priceTo: 3 }],
  pricePerM2: [4, { pricePerM2To: 4 }],
  allInPrice: [5, { allInPriceTo: 5 }],
  popularity: [600, { minPopularity: 600 }],
  powerKw: [700, { minPowerKw: 700 }],
  ceilingM: [18, { minCeilingM: 18 }],
  yieldPct: [29, { minYieldPct: 29 }],
  metroMinutes: [1, { maxMetroMinutes: 1 }],
  publishedAt: ['2200-01-01T00:00:00.000Z', { addedWithinDays: 1 }],
  type: ['warehouse', { types: ['warehouse'] }],
  separateEntrance: [true, { features: ['separateEntrance'] }],
  shopWindows: [true, { features: ['shopWindows'] }],
  waterAndDrain: [true, { features: ['waterAndDrain'] }],
  extraction: [true, { features: ['extraction'] }],
  loadingGate: [true, { features: ['loadingGate'] }],
  parking: [true, { features: ['parking'] }],
  offeredBy: ['agent', { offeredBy: 'agent' }],
  tenantRent: [1000, { tenanted: true }],
  tenantLeaseEnd: ['2031-05-01', { tenanted: true }],
  tenantIndexationPct: [5, { tenanted: true }],
  tenantName: ['Аптека 36', { tenanted: true }],
  tenantBusiness: ['Аптека', { tenanted: true }],
  tenantInn: ['7719402047', { tenanted: true }],
  tenantMayLeave: [true, { tenanted: true }],
  tenantNoticeMonths: [6, { tenanted: true }],
  dealKind: ['rent', { dealKind: 'rent' }],
  city: ['Выборг', { city: 'Выборг' }],
  metroStation: ['Озерки', { metroStation: 'Озерки' }],
  stations: [
    JSON.stringify([{ name: 'Горьковская', minutes: 2 }]),
    { metroStation: 'Горьковская', maxMetroMinutes: 2 },
  ],
  address: ['Крепостная улица, 3', { street: 'ул. Крепостная' }],
  region: ['Республика Карелия', { regions: ['Карелия'] }],
  district: ['Петровский район', { districts: ['р-н Петровский'] }],
  floor: [-3, { floorTo: -3 }],
  buildingClass: ['D', { buildingClasses: ['D'] }],
  condition: ['shell', { conditions: ['shell'] }],
  checks: [{ lease: '2020-01-01T00:00:00.000Z' }, { checks: ['lease'] }],
  minAreaM2: [2, { areaTo: 2 }],
  availableFrom: [null, { availableFrom: '2030-01-01' }],
  buildingName: ['Ривьера', { q: 'ривьера' }],
  title: ['Мансарда', { q: 'мансарда' }],
  description: ['Есть пандус', { q: 'пандус' }],
};

const SHOWN: Record<Exclude<Column<typeof CARD_COLUMNS>, 'buildingId'>, unknown> = {
  buildingName: 'Ривьера',
  unit: '405',
  minAreaM2: 3.5,
  availableFrom: '2031-02-03',
  title: 'Пакгауз',
  address: 'Портовая улица, 2',
  city: 'Приморск',
  metroStation: 'Удельная',
  metroMinutes: 17,
  floor: 7,
  photos: [],
  vat: 'added',
  runningCosts: 5,
  yieldPct: 8.5,
  popularity: 9,
  isSample: true,
  type: 'retail',
  dealKind: 'rent',
  lat: 60.1,
  lon: 28.6,
  areaM2: 12.5,
  price: 11,
  pricePerM2: 12,
  allInPrice: 13,
  publishedAt: '2020-02-03T04:05:06.007Z',
  checks: { ownership: '2020-01-01T00:00:00.000Z' },
  offeredBy: 'agent',
  buildingClass: 'D',
  ceilingM: 7.5,
  powerKw: 14.5,
  separateEntrance: true,
  loadingGate: true,
  parking: false,
};

const update = (id: string, facts: object) =>
  market.services.db.updateTable('listings').set(facts).where('id', '=', id).execute();

it('follows a change to each column that is searched', async () => {
  const { id } = await market.publish({ dealKind: 'sale' });
  await update(id, { publishedAt: '2020-01-01T00:00:00.000Z', availableFrom: '2030-01-02' });
  const before = await market.services.db.selectFrom('listings').selectAll().where('id', '=', id).execute();
  const finds = async (query: SearchFilter) =>
    (await market.guest.call(searchApi.list, { query })).items.some((card) => card.id === id);

  // No filter names a building. The property test moves listings between them.
  expect([...Object.keys(SEARCHED), 'id', 'buildingId'].sort()).toEqual(ENTRY_COLUMNS.toSorted());
  for (const [name, [value, filter]] of Object.entries(SEARCHED)) {
    expect(await finds(filter), `before ${name}`).toBe(false);
    await update(id, { [name]: value });
    expect(await finds(filter), `after ${name}`).toBe(true);
    await update(id, { [name]: name === 'stations' ? '[]' : before[0]?.[name as keyof typeof SEARCHED] });
    expect(await finds(filter), `${name} put back`).toBe(false);
  }
});

it('follows a change to each column that a card shows', async () => {
  const { id } = await market.publish({ dealKind: 'sale' });
  const card = async () =>
    (await market.guest.call(searchApi.list, { query: {} })).items.find((each) => each.id === id);

  for (const [name, value] of Object.entries(SHOWN)) {
    expect(await card()).not.toHaveProperty(name, value);
    await update(id, { [name]: value });
    expect(await card()).toEqual(await market.guest.call(searchApi.card, { params: { id } }));
    expect(await card()).toHaveProperty(name, value);
  }
});

it('writes the triggers and cards again when their columns are not the current ones, and only then', async () => {
  const { guest, publish, services } = await marketplace();
  const { db } = services;
  const epoch = async () => (await db.selectFrom('searchClock').select('epoch').executeTakeFirstOrThrow()).epoch;
  const first = await epoch();
  await upgradeSearch(db);
  expect(await epoch()).toBe(first);

  const released = migrations['04-search']?.find((statement) => statement.startsWith('create view')) ?? '';
  await sql`drop view search_cards_source`.execute(db);
  await sql.raw(released.replace('floor as "floor",', '')).execute(db);
  await publish({ floor: 3 });
  expect((await guest.call(searchApi.list, { query: {} })).items[0]).not.toHaveProperty('floor');
  await Promise.all([upgradeSearch(db), upgradeSearch(db)]);
  expect((await guest.call(searchApi.list, { query: {} })).items).toMatchObject([{ floor: 3 }]);
});
