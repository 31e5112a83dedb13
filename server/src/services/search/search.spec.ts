import { beforeAll, describe, expect, it } from 'vitest';
import { searchApi, type SearchQuery } from '#shared/search/search-api';
import { marketplace, sharedMarketplace } from '../../../test/marketplace.ts';

const market = sharedMarketplace();

async function titles(query: SearchQuery) {
  return (await market.guest.call(searchApi.list, { query })).items.map(({ title }) => title);
}

const STORE = 'Тёплый склад';
const CAFE = 'Под ресторан';
const OFFICE = 'Этаж в БЦ «Заря»';

beforeAll(async () => {
  await market.publish({
    title: STORE,
    type: 'warehouse',
    description: 'Пандус, охрана и свой участок. Загрузка 100% круглый год.',
    city: 'Казань',
    address: 'Казань, ул. Ленина, 5',
    lat: 55.79,
    lon: 49.12,
    areaM2: 1000,
    price: 20_000_000,
  });
  await market.publish({
    title: CAFE,
    type: 'retail',
    dealKind: 'rent',
    description: 'Вытяжка, витринные окна, есть подвал и парковка.',
    metroStation: 'Чистые пруды',
    metroMinutes: 4,
    address: 'Москва, м. Чистые пруды, Мясницкая улица, 13',
    areaM2: 75,
    price: 300_000,
    runningCosts: 37_500,
    vat: 'added',
    extraction: true,
    powerKw: 30,
  });
  await market.publish({
    title: OFFICE,
    address: 'Москва, Невский пр-кт, 1',
    areaM2: 50,
    price: 5_000_000,
    tenantRent: 50_000,
    lat: 55.76,
    lon: 37.6,
  });
});

describe('words', () => {
  it.each([
    ['склады', STORE],
    ['СКЛАДОМ теплым', STORE],
    ['склад в Казани', STORE],
    ['участка пандусы', STORE],
    ['скл', STORE],
    ['г. Казань, улица Ленина, д. 5', STORE],
    ['ул. Мясницкая', CAFE],
    ['метро чистые', CAFE],
    ['Невский проспект', OFFICE],
    ['пр-т Невский', OFFICE],
    ['warehouse', STORE],
    ['100%', STORE],
    ['ресторана подвале', CAFE],
    ['парковок окон', CAFE],
    ['торгового', CAFE],
    ['чистых прудов витринны', CAFE],
    ['"заря" & (бц) | !', OFFICE],
  ])('finds «%s»', async (q, title) => expect(await titles({ q })).toEqual([title]));

  it.each(['скл пандус', 'склад вытяжка', '%', "'; drop table listings; --", '#type:office:*_x'])(
    'finds nothing for «%s»',
    async (q) => expect(await titles({ q })).toEqual([]),
  );
});

describe('filters', () => {
  it.each<[SearchQuery, string[]]>([
    [{ priceFrom: 1e6, priceTo: 1e7, sort: 'pricePerM2' }, [OFFICE]],
    [{ dealKind: 'sale', sort: 'price' }, [OFFICE, STORE]],
    [{ dealKind: 'sale', sort: 'pricePerM2' }, [STORE, OFFICE]],
    [{ allInPriceFrom: 411_750, allInPriceTo: 411_750 }, [CAFE]],
    [{ metroStation: 'чистые  ПРУДЫ', maxMetroMinutes: 4, areaFrom: 60, areaTo: 90 }, [CAFE]],
    [{ city: 'казань', street: 'Ленина улица' }, [STORE]],
    [{ features: ['extraction'], minPowerKw: 30 }, [CAFE]],
    [{ tenanted: true, minYieldPct: 12 }, [OFFICE]],
    [{ lat: 55.761, lon: 37.6, sort: 'distance' }, [OFFICE, CAFE, STORE]],
    [{ lat: 55.761, lon: 37.6, maxDistanceKm: 0.5 }, [OFFICE]],
  ])('answers %j', async (query, expected) => expect(await titles(query)).toEqual(expected));

  it.each([
    ['areaFrom=90&areaTo=60', 'areaFrom'],
    ['priceTo=cheap', 'priceTo'],
    ['priceFrom=1e999', 'priceFrom'],
    ['city=a&city=b', 'city'],
    ['sort=distance', 'sort'],
    ['maxDistanceKm=5', 'maxDistanceKm'],
    ['lat=55', 'lon'],
    ['bbox=1,5,2,4', 'bbox'],
    ['q=%00', 'q'],
    ['cursor=nonsense', 'cursor'],
  ])('refuses %s, naming the field', async (query, field) => {
    const reply = await market.guest.inject({ url: `/api/listings?${query}` });
    expect([reply.statusCode, Object.keys(reply.json().fields)]).toEqual([400, [field]]);
  });

  it('refuses a cursor of another order', async () => {
    const { nextCursor } = await market.guest.call(searchApi.list, { query: { sort: 'price', limit: 1 } });
    const reply = await market.guest.attempt(searchApi.list, { query: { sort: 'area', cursor: nextCursor ?? '' } });
    expect(reply.body.fields).toHaveProperty('cursor');
  });

  it('says which filter to drop when nothing matches', async () => {
    const page = await market.guest.call(searchApi.list, { query: { dealKind: 'sale', city: 'Москва', areaFrom: 60 } });
    expect(page).toMatchObject({ total: 0, relaxation: { drop: 'city', total: 1 } });
    const facets = await market.guest.call(searchApi.facets, { query: { city: 'Москва', areaFrom: 5000 } });
    expect(facets.relaxation).toEqual({ drop: 'area', total: 2 });
  });
});

it('sends replies of the declared shapes, and nothing private', async () => {
  const query = { lat: 55, lon: 37, bbox: [20, 40, 60, 70] as [number, number, number, number], zoom: 4 };
  for (const endpoint of [searchApi.list, searchApi.facets, searchApi.map]) {
    const { body } = await market.guest.attempt(endpoint, { query });
    expect(body).toEqual(endpoint.response.parse(body));
    expect(body.total).toBe(3);
  }
});

it('writes each card as the rest of the API does, with the distance', async () => {
  const [listed] = (await market.guest.call(searchApi.list, { query: { q: 'заря', lat: 55.77, lon: 37.6 } })).items;
  const card = await market.guest.call(searchApi.card, { params: listed });
  expect(listed).toEqual({ ...card, distanceKm: expect.closeTo(1.112, 3) });
});

it('suggests cities, stations and streets, each with the filter that finds its listings', async () => {
  const suggest = async (q: string) => (await market.guest.call(searchApi.suggestions, { query: { q } })).items;
  expect(await suggest('')).toMatchObject([
    { name: 'Москва', count: 2 },
    { name: 'Казань', count: 1, lat: 55.79, lon: 49.12 },
  ]);
  expect(await suggest('метро пруд')).toMatchObject([{ kind: 'metro', name: 'Чистые пруды', city: 'Москва' }]);
  for (const q of ['Невский пр-кт', 'проспект невс', 'пр. Невский'])
    expect(await suggest(q)).toMatchObject([{ name: 'Невский пр-кт' }]);
  const [street, ...others] = await suggest('москва мясн');
  expect(street).toMatchObject({ kind: 'street', name: 'Мясницкая улица', count: 1 });
  expect(others.map(({ name }) => name)).toEqual([]);
  expect(await titles(street?.filter ?? {})).toEqual([CAFE]);
});

it('describes the market around premises, widening the circle until there are enough', async () => {
  const { publish, services } = await marketplace();
  const premises = { dealKind: 'sale', type: 'office', lat: 55.7577, lon: 37.6115, areaM2: 100 } as const;
  const own = await publish({ price: 99_000_000 });
  await publish({ areaM2: 201 });
  await publish({ dealKind: 'rent' });
  for (let step = 1; step <= 9; step++) {
    const isTooFew = (await services.search.similar({ ...premises, exceptId: own.id })) === null;
    expect(isTooFew).toBe(step <= 5);
    await publish({ price: step * 1_000_000, lat: 55.775 });
  }
  expect(await services.search.similar({ ...premises, exceptId: own.id })).toMatchObject({
    count: 9,
    radiusKm: 3,
    pricePerM2: { lower: 30_000, median: 50_000, upper: 70_000 },
  });
  const similar = await services.search.similar({ ...premises, exceptId: own.id });
  expect((await services.search.facets(similar?.filter ?? {})).total).toBe(9);
  const listed = await services.search.list({ ...similar?.filter, sort: 'price', order: 'desc', limit: 1 });
  expect(JSON.parse(listed)).toMatchObject({ total: 9, items: [{ price: 9_000_000 }] });
});
