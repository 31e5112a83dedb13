import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { cityApi } from '#shared/city/city-api';
import { deskApi } from '#shared/desk/desk-api';
import { pathOf } from '#shared/http/endpoint';
import type { ListingFacts } from '#shared/listings/listing-facts';
import { listingsApi } from '#shared/listings/listings-api';
import type { Point } from '#shared/search/geometry';
import { searchApi, type SearchQuery } from '#shared/search/search-api';
import { siteApi } from '#shared/site/site-api';
import { houseAt, inKazan, loadCity, smallCity } from '../../../test/city/small-city.ts';
import { marketplace, sharedMarketplace } from '../../../test/marketplace.ts';
import type { Person } from '../../../test/person.ts';
import { scratchFolder } from '../../../test/scratch-folder.ts';
import { unmigratedDatabase } from '../../../test/test-database.ts';
import type { Database } from '../../shared/database/database.ts';
import { readSettings } from '../../shared/settings.ts';
import { restore } from '../backup/restore.ts';
import { writeBackup } from '../backup/write-backup.ts';
import { listCities, removeCity } from './cities.ts';
import { tilesIn } from './tiles/tile-grid.ts';

const SHOP = {
  city: 'Казань',
  address: 'ул. Руставели, 14',
  ...houseAt('улица Руставели', '14'),
  pointSource: 'address',
  metroStation: null,
  metroMinutes: null,
} as const;
const STATIONS = [
  { name: 'Кремлёвская', minutes: 8 },
  { name: 'Площадь Тукая', minutes: 20 },
];

async function tileAt(guest: Person, { lat, lon }: Point, zoom: number, headers = { 'accept-encoding': 'gzip' }) {
  const [[z, x, y] = [0, 0, 0]] = tilesIn([lon, lat, lon, lat], zoom);
  const reply = await guest.inject({ url: pathOf(cityApi.tile, { params: { z, x, y }, query: {} }), headers });
  const bytes = reply.headers['content-encoding'] === 'gzip' ? gunzipSync(reply.rawPayload) : reply.rawPayload;
  return Object.values(new VectorTile(new PbfReader(bytes)).layers).flatMap((layer) =>
    Array.from({ length: layer.length }, (_, at) => {
      const { kind, name = '' } = layer.feature(at).properties;
      return `${layer.name} ${kind} ${name}`.trim();
    }),
  );
}

it('keeps listings located as cities come and go, and leaves the owner’s facts alone', async () => {
  const { services, guest, owner, publish, runScheduled } = await marketplace();
  const before = await publish(SHOP);
  const stated = await publish({ ...SHOP, metroStation: 'Аметьево', metroMinutes: 15 });
  const found = async (query: SearchQuery) => (await guest.call(searchApi.list, { query })).items.map(({ id }) => id);
  expect(before).toMatchObject({ region: 'Республика Татарстан', district: null, stations: [] });
  expect(await found({ maxMetroMinutes: 10 })).toEqual([]);
  const listing = await owner.listing(before.id);

  expect(await loadCity(services)).toBe(2);
  expect(await owner.listing(before.id)).toEqual({ ...listing, district: 'Вахитовский район', stations: STATIONS });
  expect(await owner.listing(stated.id)).toMatchObject({
    metroStation: 'Аметьево',
    metroMinutes: 15,
    status: 'published',
  });
  expect(await found({ maxMetroMinutes: 10 })).toEqual([before.id]);
  expect(await found({ metroStation: 'площадь тукая' })).toEqual([before.id]);
  expect(await found({ metroStation: 'Аметьево' })).toEqual([stated.id]);

  await loadCity(services, smallCity({ station: 'Козья слобода' }));
  expect(await listCities(services.db)).toMatchObject([
    { name: 'kazan', houses: 28, stations: 2, dataDate: '2026-12-01' },
  ]);
  expect(await found({ metroStation: 'Козья слобода' })).toEqual([before.id]);

  // As after an upgrade.
  await services.db.updateTable('listings').set({ region: null, district: null, stations: '[]' }).execute();
  await runScheduled('locate-new-listings');
  expect(await owner.listing(before.id)).toMatchObject({
    region: 'Республика Татарстан',
    district: 'Вахитовский район',
  });

  await removeCity(services, 'kazan');
  expect(await owner.listing(before.id)).toEqual(listing);
  expect(await guest.call(siteApi.config)).toMatchObject({ streetMap: null });
  expect(await tileAt(guest, SHOP, 14)).toEqual([]);
  expect(await services.db.selectFrom('cityPieces').select('key').execute()).toEqual([]);
});

it('draws both of two extracts in a tile that they share', async () => {
  const { services, guest } = await marketplace();
  await loadCity(services);
  const { streetMap } = await guest.call(siteApi.config);
  await loadCity(services, smallCity({ origin: inKazan(100, 100), station: 'Горки' }), 'suburb');
  expect(await tileAt(guest, inKazan(-650, 80), 11)).toEqual(
    expect.arrayContaining(['metro station Кремлёвская', 'metro station Горки']),
  );
  expect((await guest.call(siteApi.config)).streetMap?.version).not.toBe(streetMap?.version);
});

describe('with a city loaded', () => {
  const market = sharedMarketplace();
  const asPbf = (xml: string) => execFileSync('osmium', ['cat', '-F', 'osm', '-f', 'pbf'], { input: xml });
  beforeAll(() => loadCity(market.services, asPbf(smallCity())));

  async function surroundingsOf(facts: Partial<ListingFacts>) {
    const { id } = await market.owner.call(listingsApi.create, { body: { ...SHOP, ...facts } });
    return market.owner.call(cityApi.surroundings, { params: { id } });
  }
  const countsIn = ({ places }: Awaited<ReturnType<typeof surroundingsOf>>) =>
    Object.fromEntries(places?.map(({ kind, within300, within800 }) => [kind, [within300, within800]]) ?? []);

  it.each([
    ['a page of HTML', () => '<html>Not found</html>', 'not an OpenStreetMap extract'],
    ['an empty file', () => '', 'not an OpenStreetMap extract'],
    ['cut-off XML', () => smallCity().slice(0, -500), 'cut off or damaged'],
    ['a cut-off PBF', () => asPbf(smallCity()).subarray(0, -20), 'cut off or damaged'],
    ['a file that ends after its nodes', () => smallCity().replace(/<(way|relation) .*\n/g, ''), 'has no streets'],
  ])('refuses %s, and changes nothing', async (_, content, reason) => {
    const cities = () => market.services.db.selectFrom('cities').selectAll().execute();
    const before = await cities();
    await expect(loadCity(market.services, content())).rejects.toThrow(reason);
    expect(await cities()).toEqual(before);
  });

  it('comes back whole from a backup', async () => {
    const path = join(scratchFolder(), 'backup.tar.gz');
    await writeBackup({ ...market.services, isDemo: false }, path);
    const connection = await unmigratedDatabase();
    onTestFinished(() => connection.close());
    const leftOpen = { connection: { ...connection, close: async () => undefined } };
    await restore(readSettings({ DATA_DIR: scratchFolder() }), path, leftOpen);

    const piecesIn = async (db: Database) =>
      (await db.selectFrom('cityPieces').selectAll().execute())
        .map(({ cityId, key, bytes }) => `${cityId} ${key} ${bytes.join()}`)
        .sort();
    expect(await listCities(connection.db)).toMatchObject([{ name: 'kazan' }]);
    expect(await piecesIn(connection.db)).toEqual(await piecesIn(market.services.db));
  });

  it('draws more as the map comes closer', async () => {
    const close = await tileAt(market.guest, SHOP, 14);
    expect(close).toEqual(
      expect.arrayContaining(['ground ground', 'road street улица Руставели', 'building building', 'label house 14']),
    );
    expect(await tileAt(market.guest, SHOP, 14, { 'accept-encoding': 'identity' })).toEqual(close);
    expect(await tileAt(market.guest, SHOP, 9)).toEqual(expect.arrayContaining(['road main Невский проспект']));
    expect(await tileAt(market.guest, SHOP, 9)).not.toContain('building building');
  });

  it('follows a listing that is moved, and names no station for an approximate point', async () => {
    const { id, stations } = await market.owner.call(listingsApi.create, { body: SHOP });
    const change = (body: Partial<ListingFacts>) => market.owner.call(listingsApi.change, { params: { id }, body });
    expect(stations).toEqual(STATIONS);
    expect(await change(inKazan(1230, 90))).toMatchObject({
      district: null,
      stations: [{ minutes: 1 }, { minutes: 28 }],
    });
    expect(await change({ pointSource: 'town' })).toMatchObject({ region: 'Республика Татарстан', stations: [] });
    expect(await change({ lat: null, lon: null })).toMatchObject({ region: null });
  });

  it('counts the neighbours, each once, and tells none from no data', async () => {
    const around = await surroundingsOf({});
    expect(around).toMatchObject({
      district: 'Вахитовский район',
      stations: STATIONS,
      dataDate: '2026-12-01',
      coveredM: 800,
    });
    expect(countsIn(around)).toMatchObject({ cafe: [1, 2], stop: [1, 1], pharmacy: [0, 0], pickup: [null, null] });
    expect(around.places?.[0]?.nearest[0]).toMatchObject({ name: 'Чак-чак', distanceM: 16 });
    // Each house has five floors of 800 m², so a hundred people.
    expect((await surroundingsOf(inKazan(0, -880))).residents).toMatchObject({ within300: 300 });
  });

  it('says no data where the extract ends, where only houses are mapped, and outside it', async () => {
    const atEdge = await surroundingsOf(inKazan(0, 1600));
    expect(atEdge).toMatchObject({ residents: null, coveredM: expect.closeTo(400, -1) });
    expect(countsIn(atEdge)).toMatchObject({ cafe: [0, null] });
    const inVillage = await surroundingsOf(inKazan(1600, 1600));
    expect(inVillage.residents).toBeNull();
    expect(countsIn(inVillage)).toMatchObject({ cafe: [null, null], stop: [null, null] });
    for (const facts of [inKazan(5000, 0), inKazan(-1700, 1700), { pointSource: 'town' as const }]) {
      expect(await surroundingsOf(facts)).toMatchObject({ places: null, residents: null, dataDate: null });
    }
  });

  it.each<[Partial<ListingFacts>, object[]]>([
    [{ metroStation: 'Кремлёвская', metroMinutes: 6 }, []],
    [{ metroStation: 'Аметьево', metroMinutes: 1, address: 'ул. Руставели, 99' }, []],
    [
      { metroStation: 'м. Площадь Тукая', metroMinutes: 7 },
      [{ station: 'Площадь Тукая', statedMinutes: 7, minutes: 20 }],
    ],
    [{ metroMinutes: 2 }, [{ kind: 'understated_walk', station: 'Кремлёвская' }]],
    [{ metroMinutes: 5, address: 'ул. Дальняя, 1', ...inKazan(5000, 0) }, []],
    [{ address: 'Садовая, 3' }, [{ kind: 'far_from_address', house: 'Казань, Садовая улица, 3', distanceM: 400 }]],
  ])('gives the desk, for %j, the flags %j', async (facts, expected) => {
    const { id } = await market.owner.submitListing({ ...SHOP, ...facts });
    const { flags } = await market.curator.call(deskApi.review, { params: { id } });
    expect(flags.filter(({ kind }) => kind !== 'duplicate')).toMatchObject(expected);
  });
});
