import { sql } from 'kysely';
import type { Database } from '../../shared/database/database.ts';
import { columnOf, prepared } from '../../shared/database/prepared.ts';
import type { Catalogue } from './catalogue.ts';
import { ENTRY_COLUMNS, entryOf, type EntryRow } from './entry.ts';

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

/** Has every process rebuild its search from the listings. For writes that went past the triggers, as a restore's may. */
export async function restartSearch(tx: Database): Promise<void> {
  await tx.deleteFrom('searchShards').execute();
  await sql`insert into search_clock default values on conflict (is_only) do update set epoch = excluded.epoch`.execute(
    tx,
  );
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
  const digit = shardNumber.toString(16);
  const published = db
    .selectFrom('listings')
    .where('status', '=', 'published')
    .where('id', '<=', digit + LAST_ID.slice(1));
  let rest = published.where('id', '>=', digit + LAST_ID.slice(1).replaceAll('f', '0'));
  const { count } = await rest.select(sql<number>`count(*)`.as('count')).executeTakeFirstOrThrow();
  catalogue.makeRoom(shardNumber, count);

  for (let isMore = count > 0; isMore;) {
    const rows = await rest.select(ENTRY_COLUMNS).orderBy('id').limit(BATCH).execute();
    for (const row of rows) catalogue.put(entryOf(row));
    rest = published.where('id', '>', rows.at(-1)?.id ?? LAST_ID);
    isMore = rows.length === BATCH;
  }
}
