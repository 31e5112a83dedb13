import { sql } from 'kysely';
import type { Database } from '../../shared/database/database.ts';
import { columnOf, prepared } from '../../shared/database/prepared.ts';
import { inBatches } from '../../utils/batches.ts';
import type { Catalogue } from './catalogue.ts';
import { ENTRY_COLUMNS, entryOf, type EntryRow } from './entry.ts';
import { isInShard } from './territories.ts';

export interface ClockReading {
  epoch: string;
  version: number;
}

export function isSameReading(one: ClockReading, other: ClockReading): boolean {
  return one.epoch === other.epoch && one.version === other.version;
}

const BATCH = 500;
const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

const clockQuery = prepared('select epoch, version from search_clock');

export async function readClock(db: Database): Promise<ClockReading> {
  return (await db.executeQuery(clockQuery())).rows[0] as ClockReading;
}

/** Writes the cards again, and has every process rebuild its search. For writes that went past the triggers, as a restore's do. */
export async function restartSearch(tx: Database): Promise<void> {
  await sql`call restart_search()`.execute(tx);
}

interface Change {
  listingId: string;
  version: number;
  popularity: number | null;
  /** Only when the listing is published and more than its popularity has changed. */
  facts: EntryRow | null;
}

const FACTS = ENTRY_COLUMNS.map((field) => `'${field}', ${columnOf(field)}`).join();

/** The subqueries hide the values from the planner, which would otherwise plan anew for each. */
const changesAfter = prepared(`
  select listing_id, version, popularity,
    case when id is not null and facts_version > $1 then json_build_object(${FACTS}) end as facts
  from (
    select * from search_changes where (version, listing_id) > ((select $2::bigint), (select $3::uuid))
    order by version, listing_id limit ${BATCH}
  ) changes left join listings on id = listing_id and status = 'published'
  order by version, listing_id`);

/** Applies every change after a version, and gives the version reached. Applying one twice does no harm. */
export async function replayChanges(db: Database, catalogue: Catalogue, since: number): Promise<number> {
  for (let last = { version: since, listingId: LAST_ID }; ;) {
    const { rows } = await db.executeQuery<Change>(changesAfter(since, last.version, last.listingId));
    for (const { listingId, popularity, facts } of rows) {
      if (facts) catalogue.put(entryOf(facts));
      else if (popularity === null) catalogue.remove(listingId);
      else catalogue.setPopularity(listingId, popularity);
    }
    last = rows.at(-1) ?? last;
    if (rows.length < BATCH) return last.version;
  }
}

/** Reads one shard's listings themselves, in batches between which requests are served. */
export async function readListings(db: Database, catalogue: Catalogue, shardNumber: number): Promise<void> {
  const own = db.selectFrom('listings').where(isInShard(shardNumber));
  const ids = (await own.select('id').execute()).map(({ id }) => id);
  catalogue.makeRoom(shardNumber, ids.length);
  for await (const batch of inBatches(ids, BATCH)) {
    const rows = own.select(ENTRY_COLUMNS).where(sql<boolean>`id = any(${batch}::uuid[])`);
    for (const row of await rows.execute()) catalogue.put(entryOf(row));
  }
}
