import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import type { Whereabouts } from '#shared/city/whereabouts';
import type { Database } from '../../shared/database/database.ts';
import { scheduled, worker, type Job, type Worker } from '../../shared/jobs.ts';
import { inTransaction, type Transactor } from '../../shared/work.ts';
import { inBatches } from '../../utils/batches.ts';
import { giveWay } from '../../utils/give-way.ts';
import { unhurried } from '../../utils/unhurried.ts';
import { atlasOf } from './atlas.ts';
import { LOCATING_FACTS, whereaboutsOf, type Located } from './whereabouts.ts';

const BATCH = 100;
/** Every process indexes a changed listing anew before its next search, and PostgreSQL could write faster than that. */
const PACE = { listings: 10, restMs: 15 };

export const locateAllJob: Job = { name: 'locate-all-listings' };

/** The columns to write with a listing's facts. */
export async function whereaboutsColumns(
  db: Database,
  facts: Located,
): Promise<Omit<Whereabouts, 'stations'> & { stations: string }> {
  const { stations, ...names } = whereaboutsOf(facts.lat === null ? [] : await atlasOf(db), facts);
  return { ...names, stations: JSON.stringify(stations) };
}

/** Writes only these three columns, and only if the owner has not moved the listing meanwhile. */
function save(core: Transactor, changes: (Located & Whereabouts & { id: string })[]): Promise<unknown> {
  const write = sql`
    update listings set region = fresh.region, district = fresh.district, stations = fresh.stations
    from jsonb_to_recordset(${JSON.stringify(changes)}::text::jsonb) as fresh(
      id uuid, lat float8, lon float8, "pointSource" text, city text, region text, district text, stations jsonb)
    where listings.id = fresh.id and (listings.lat, listings.lon, listings.point_source, listings.city)
      is not distinct from (fresh.lat, fresh.lon, fresh."pointSource", fresh.city)`;
  return inTransaction(core, ({ tx }) => write.execute(tx));
}

/** Works out the whereabouts of all listings, or of those that have none yet. Gives how many changed. */
export async function locateListings(core: Transactor, which: 'all' | 'unlocated'): Promise<number> {
  let changedCount = 0;
  for (let after = '00000000-0000-0000-0000-000000000000'; ;) {
    const listings = await core.db
      .selectFrom('listings')
      .select(['id', ...LOCATING_FACTS, 'region', 'district', 'stations'])
      .where('id', '>', after)
      .where('lat', 'is not', null)
      .where('lon', 'is not', null)
      .$if(which === 'unlocated', (query) => query.where('region', 'is', null))
      .orderBy('id')
      .limit(BATCH)
      .execute();
    const last = listings.at(-1);
    if (!last) return changedCount;
    after = last.id;

    const atlas = await atlasOf(core.db);
    const fresh = await unhurried(listings, (listing) => ({ ...listing, ...whereaboutsOf(atlas, listing) }));
    const changes = fresh.filter((listing, at) => !isDeepStrictEqual(listing, { ...listings[at] }));
    for await (const batch of inBatches(changes, PACE.listings)) {
      await save(core, batch);
      if (core.settings.DATABASE_URL) await sleep(PACE.restMs);
    }
    changedCount += changes.length;
    await giveWay();
  }
}

export function cityJobs(core: Transactor): Worker[] {
  return [
    worker(locateAllJob, async () => {
      await locateListings(core, 'all');
    }),
    // Listings from before these columns, after an upgrade or a restore.
    scheduled('locate-new-listings', '* * * * *', async () => {
      await locateListings(core, 'unlocated');
    }),
  ];
}
