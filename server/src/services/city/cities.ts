import { sql } from 'kysely';
import { DAY } from '#shared/time/durations';
import type { Database } from '../../shared/database/database.ts';
import type { CitySummary } from '../../shared/database/tables/city.ts';
import { inTransaction, type Transactor, type Work } from '../../shared/work.ts';
import { readArchive, type Entry } from '../../utils/archive.ts';
import { giveWay } from '../../utils/give-way.ts';
import type { CityProgress, PackedCity } from './extract/pack-city.ts';
import { locateAllJob, locateListings } from './locate-listings.ts';

export interface LoadedCity extends CitySummary {
  name: string;
  loadedAt: string;
}

type Report = (progress: CityProgress) => void;

/** The embedded database serves nobody else during a statement. */
const BATCH = { bytes: 100_000, rows: 100 };
/** By then every listing that was being saved during the change has been committed. */
const SECOND_PASS_SECONDS = 60;

async function storePieces(
  db: Database,
  cityId: string,
  { archive, summary }: PackedCity,
  report: Report,
): Promise<void> {
  const batch: Entry[] = [];
  let [bytes, done] = [0, 0];
  async function flush(): Promise<void> {
    const rows = batch.splice(0).map(({ name, content }) => ({ cityId, key: name, bytes: content }));
    if (rows.length > 0) await db.insertInto('cityPieces').values(rows).execute();
    [bytes, done] = [0, Math.min(summary.tiles, done + rows.length)];
    report({ step: 'Saving', done, total: summary.tiles });
    await giveWay();
  }
  for await (const entry of readArchive(archive)) {
    bytes += entry.content.length;
    if (batch.push(entry) === BATCH.rows || bytes > BATCH.bytes) await flush();
  }
  await flush();
}

/** Changes which cities are current, then brings the listings up to date. Gives how many of them changed. */
async function changeCities(core: Transactor, change: (work: Work) => Promise<void>, report: Report): Promise<number> {
  await inTransaction(core, async (work) => {
    await sql`lock table cities in share row exclusive mode`.execute(work.tx);
    await change(work);
    await work.jobs.send(work.tx, locateAllJob, {}, { startAfter: SECOND_PASS_SECONDS });
  });
  report({ step: 'Updating listings' });
  return locateListings(core, 'all');
}

const dropCurrent = ({ tx }: Work, name: string): Promise<unknown[]> =>
  tx.deleteFrom('cities').where('name', '=', name).where('isReady', '=', true).returning('id').execute();

/** Stores a version out of sight, and then lets it replace the city of that name in one step. */
export async function storeCity(core: Transactor, name: string, packed: PackedCity, report: Report): Promise<number> {
  const { db, clock } = core;
  const unfinished = db.deleteFrom('cities').where('isReady', '=', false);
  await unfinished.where('loadedAt', '<', new Date(clock.now().getTime() - DAY).toISOString()).execute();
  const { id } = await db
    .insertInto('cities')
    .values({ name, summary: JSON.stringify(packed.summary), loadedAt: clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  try {
    await storePieces(db, id, packed, report);
    const replace = async (work: Work): Promise<void> => {
      await dropCurrent(work, name);
      await work.tx
        .updateTable('cities')
        .set({ isReady: true })
        .where('id', '=', id)
        .returning('id')
        .executeTakeFirstOrThrow();
    };
    return await changeCities(core, replace, report);
  } catch (error) {
    await unfinished.where('id', '=', id).execute();
    throw error;
  }
}

export function removeCity(core: Transactor, name: string): Promise<number> {
  const remove = async (work: Work): Promise<void> => {
    if ((await dropCurrent(work, name)).length === 0)
      throw new Error(`no city is called "${name}". See \`kvadrat city list\``);
  };
  return changeCities(core, remove, () => undefined);
}

export async function listCities(db: Database): Promise<LoadedCity[]> {
  const cities = await db.selectFrom('cities').selectAll().where('isReady', '=', true).orderBy('name').execute();
  return cities.map(({ name, loadedAt, summary }) => ({ name, loadedAt, ...summary }));
}
