import { afterAll, describe, expect, it } from 'vitest';
import { placesApi } from '#shared/places/places-api';
import { marketplace, sharedMarketplace } from '../../../test/marketplace.ts';
import type { Person } from '../../../test/person.ts';
import { openStandIn, type Answer } from '../../../test/stand-in.ts';

const suggest = async (person: Person, q: string) => (await person.call(placesApi.suggest, { query: { q } })).items;
const confirm = (person: Person, ref = '') => person.attempt(placesApi.confirm, { body: { ref } });

/** The stand-ins fail as the query says: `status 429`, `silence`, `garbage` or `nothing`. */
function failure(query: string, nothing: object): Answer | undefined {
  if (query.startsWith('status ')) return { status: Number(query.slice(7)), body: { message: 'Refused' } };
  return { silence: 'silence' as const, garbage: { body: '<html>' }, nothing: { body: nothing } }[query];
}

async function expectNotFound(person: Person, query: string) {
  const [items, confirmed] = await Promise.all([suggest(person, query), confirm(person, query)]);
  expect(items).toEqual([]);
  expect(confirmed).toMatchObject({ status: 422, body: { code: 'address_not_found', message: 'Address not found' } });
}

const TVERSKAYA = 'Тверская улица, 7, Москва, Россия';
const mapbox = await openStandIn(({ url }) => {
  const query = url.searchParams.get('q') ?? decodeURIComponent(/([^/]*)\.json$/.exec(url.pathname)?.[1] ?? '');
  const properties =
    query === TVERSKAYA
      ? { feature_type: 'address', name: 'Тверская 7', full_address: query, context: { place: { name: 'Москва' } } }
      : { feature_type: 'region', name: query, context: {} };
  const feature = url.pathname.includes('/v6/')
    ? { geometry: { type: 'Point', coordinates: [37.6116, 55.7578] }, properties }
    : { id: 'address.1', place_name: TVERSKAYA, center: [37.6115, 55.7577] };
  return failure(query, { features: [] }) ?? { body: { type: 'FeatureCollection', features: [feature] } };
});

const dadata = await openStandIn(({ body }) => {
  const { query, count } = JSON.parse(body) as { query: string; count: number };
  const point = { geo_lat: '55.7887', geo_lon: '49.1221', qc_geo: query === 'village' ? '3' : '0' };
  const data = {
    region: 'Татарстан',
    ...(query === 'village' ? { city: null, settlement: 'Усады' } : { city: 'Казань', settlement: null }),
    ...(count === 1 && query !== 'unplaced' ? point : { geo_lat: null, geo_lon: null, qc_geo: null }),
  };
  const found = { value: 'г Казань, ул Баумана, д 5', unrestricted_value: '420111, г Казань, ул Баумана, д 5', data };
  return failure(query, { suggestions: [] }) ?? { body: { suggestions: [found] } };
});

afterAll(() => [mapbox, dadata].forEach((standIn) => standIn.close()));

const WITH_MAPBOX = { MAPBOX_TOKEN: 'pk.test', MAPBOX_API_URL: mapbox.url };

describe('addresses from Mapbox', () => {
  const market = sharedMarketplace(WITH_MAPBOX);

  it('suggests with the temporary request, and stores only what the permanent one gave', async () => {
    const [suggestion] = await suggest(market.owner, 'Тверская 16/21; вход');
    expect(suggestion?.label).toBe(TVERSKAYA);
    expect(mapbox.asked.at(-1)?.url).toMatchObject({
      pathname: `/geocoding/v5/mapbox.places/${encodeURIComponent('Тверская 16/21, вход')}.json`,
      search: '?access_token=pk.test&country=ru&language=ru&autocomplete=true',
    });

    const { body } = await confirm(market.owner, suggestion?.ref);
    expect(body).toEqual({ address: TVERSKAYA, city: 'Москва', lat: 55.7578, lon: 37.6116, pointSource: 'address' });
    expect(mapbox.asked.at(-1)?.url.searchParams.get('permanent')).toBe('true');
    const site = `${market.services.settings.PUBLIC_URL}/`;
    expect(mapbox.asked.slice(-2).map(({ headers }) => headers.referer)).toEqual([site, site]);
  });

  it('marks a whole region as approximate, and names its city itself', async () => {
    expect((await confirm(market.owner, 'Город Москва')).body).toMatchObject({ city: 'Москва', pointSource: 'town' });
  });

  it('keeps a query within 20 words', async () => {
    await confirm(market.owner, 'дом '.repeat(30));
    expect(mapbox.asked.at(-1)?.url.searchParams.get('q')?.split(' ')).toHaveLength(20);
  });

  it.each([...[401, 403, 404, 422, 429, 500].map((status) => `status ${status}`), 'garbage', 'nothing', 'silence'])(
    'finds no address after %s',
    (query) => {
      market.expectErrors('The address provider failed');
      return expectNotFound(market.owner, query);
    },
  );

  it('limits what one account may spend', async () => {
    const { owner, seeker } = await marketplace({ ...WITH_MAPBOX, RATE_LIMIT_FACTOR: '0.05' });
    for (let count = 0; count < 5; count++) expect((await confirm(owner, TVERSKAYA)).status).toBe(200);
    const askedBefore = mapbox.asked.length;
    expect((await confirm(owner, TVERSKAYA)).status).toBe(429);
    expect(mapbox.asked).toHaveLength(askedBefore);
    expect((await confirm(seeker, TVERSKAYA)).status).toBe(200);
  });
});

describe('addresses from DaData', () => {
  const market = sharedMarketplace({ ...WITH_MAPBOX, DADATA_TOKEN: 'key', DADATA_API_URL: dadata.url });

  it('is preferred to Mapbox, and is asked again for the point', async () => {
    const [suggestion] = await suggest(market.owner, 'баумана 5');
    const { body } = await confirm(market.owner, suggestion?.ref);
    expect(body).toEqual({
      address: suggestion?.label,
      city: 'Казань',
      lat: 55.7887,
      lon: 49.1221,
      pointSource: 'address',
    });
    expect(dadata.asked.at(-1)).toMatchObject({
      url: { pathname: '/suggestions/api/4_1/rs/suggest/address' },
      headers: { authorization: 'Token key' },
      body: JSON.stringify({ query: '420111, г Казань, ул Баумана, д 5', count: 1 }),
    });
  });

  it('marks a settlement’s centre as approximate, and never reads a missing point as zero', async () => {
    expect((await confirm(market.owner, 'village')).body).toMatchObject({ city: 'Усады', pointSource: 'town' });
    expect((await confirm(market.owner, 'unplaced')).status).toBe(422);
  });

  it.each([
    ...[400, 401, 403, 405, 413, 429, 503].map((status) => `status ${status}`),
    'garbage',
    'nothing',
    'silence',
  ])('finds no address after %s', (query) => {
    market.expectErrors('The address provider failed');
    return expectNotFound(market.owner, query);
  });
});

describe('addresses from the bundled towns', () => {
  const market = sharedMarketplace();

  it.each([
    ['каз', 'Казань'],
    ['Kazan', 'Казань'],
    ['г. Казань, ул. Баумана, 5', 'Казань, ул. Баумана, 5'],
    ['ул. Баумана, 5, казань', 'Казань, ул. Баумана, 5'],
    ['нижний новгород Большая Покровская 2', 'Нижний Новгород, Большая Покровская 2'],
    ['орел', 'Орёл'],
  ])('reads «%s» as «%s», with an approximate point', async (typed, address) => {
    const [suggestion] = await suggest(market.owner, typed);
    expect((await confirm(market.owner, suggestion?.ref)).body).toMatchObject({ address, pointSource: 'town' });
  });

  it('tells namesakes apart by region', async () => {
    const kirov = (await suggest(market.owner, 'Киров')).find(({ detail }) => detail === 'Калужская область');
    expect((await confirm(market.owner, kirov?.ref)).body).toMatchObject({ lat: expect.closeTo(54.07, 1) });
  });

  it('finds nothing for an unknown place', () => expectNotFound(market.owner, 'Нетакогогорода'));
});
