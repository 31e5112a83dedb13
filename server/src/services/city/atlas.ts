import { gunzipSync } from 'node:zlib';
import type { NeighbourKind } from '#shared/city/surroundings';
import type { Point } from '#shared/search/geometry';
import type { Database } from '../../shared/database/database.ts';
import { prepared } from '../../shared/database/prepared.ts';
import type { CitySummary } from '../../shared/database/tables/city.ts';
import { indexAreas } from '../../utils/area-index.ts';
import { PointIndex } from '../../utils/point-index.ts';
import { unhurried } from '../../utils/unhurried.ts';
import { AddressBook } from './addresses/address-book.ts';
import {
  noRecords,
  RECORDS,
  type Block,
  type Boundary,
  type CityRecords,
  type Entrance,
  type Neighbour,
} from './records.ts';

export interface City extends CitySummary {
  addresses: AddressBook;
  entrances: PointIndex<Entrance>;
  neighbours: PointIndex<Neighbour>;
  /** The kinds that occur anywhere in it. Of any other it has no data. */
  neighbourKinds: ReadonlySet<NeighbourKind>;
  blocks: PointIndex<Block>;
  stationNames: ReadonlySet<string>;
  boundaries: readonly Boundary[];
  boundariesAt: (point: Point) => Boundary[];
}

/** The loaded cities, ready to be asked. */
export type Atlas = readonly City[];

interface Stored {
  summary: CitySummary;
  pieces: { key: string; bytes: Uint8Array }[];
}

const readyCities = prepared('select id from cities where is_ready order by id');

/** By the id of a version, which never changes. */
const opened = new Map<string, Promise<City>>();

export async function readyCityIds(db: Database): Promise<string[]> {
  return (await db.executeQuery<{ id: string }>(readyCities())).rows.map(({ id }) => id);
}

async function readStored(db: Database, id: string): Promise<Stored | undefined> {
  const pieces = await db
    .selectFrom('cityPieces')
    .select(['key', 'bytes'])
    .where('cityId', '=', id)
    .where('key', 'like', `${RECORDS}/%`)
    .orderBy('key')
    .execute();
  const city = await db.selectFrom('cities').select('summary').where('id', '=', id).executeTakeFirst();
  return city && { summary: city.summary, pieces };
}

async function openCity({ summary, pieces }: Stored): Promise<City> {
  const records = noRecords();
  await unhurried(pieces, ({ key, bytes }) => {
    const list: object[] = records[key.split('/')[1] as keyof CityRecords];
    list.push(...(JSON.parse(gunzipSync(bytes).toString()) as object[]));
  });
  return {
    ...summary,
    addresses: await AddressBook.of(records.streets),
    entrances: new PointIndex(records.entrances),
    neighbours: new PointIndex(records.neighbours),
    neighbourKinds: new Set(records.neighbours.map(({ kind }) => kind)),
    blocks: new PointIndex(records.blocks),
    stationNames: new Set(records.entrances.map(({ station }) => station)),
    boundaries: records.boundaries,
    boundariesAt: indexAreas(records.boundaries),
  };
}

/**
 * Asks the database which versions are current, so every process follows a load at once. Callers share only the
 * unpacking: one that waited in a transaction for another's query would hang the embedded database.
 */
export async function atlasOf(db: Database): Promise<Atlas> {
  const ids = await readyCityIds(db);
  for (const id of opened.keys()) if (!ids.includes(id)) opened.delete(id);
  const cities: Promise<City>[] = [];
  for (const id of ids) {
    const known = opened.get(id);
    const stored = known ? undefined : await readStored(db, id);
    const city = known ?? opened.get(id) ?? (stored && openCity(stored));
    // It was replaced meanwhile.
    if (!city) return atlasOf(db);
    opened.set(id, city);
    cities.push(city);
  }
  return Promise.all(cities);
}
