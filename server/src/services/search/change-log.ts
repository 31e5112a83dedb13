import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Database } from '../../shared/database/database.ts';
import { jsonFields, prepared } from '../../shared/database/prepared.ts';
import { inBatches } from '../../utils/batches.ts';
import { ENTRY_COLUMNS, entryOf, type EntryRow } from './entry.ts';
import { isInShard } from './partitions.ts';
import type { SearchIndex } from './search-index.ts';

export interface ClockReading {
  epoch: string;
  version: number;
  /** Random for each commit, so it tells apart two histories that have reached the same version. */
  stamp: string;
}

export function isSameReading(one: ClockReading, other: ClockReading): boolean {
  return one.stamp === other.stamp && one.version === other.version && one.epoch === other.epoch;
}

const BATCH = 500;
/** As in migration 18. */
const HISTORY_SLOTS = 10_000;
const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

const clockQuery = prepared('select epoch, version, stamp from search_clock');

export async function readClock(db: Database): Promise<ClockReading> {
  return (await db.executeQuery(clockQuery())).rows[0] as ClockReading;
}

/** Gives no row unless the reading $1, $2, $3 is this database's present or past. After a failover it may be neither. */
const CLOCK_SINCE = `search_clock where epoch = $1 and (
  (version, stamp) = ($2, $3) or exists (
    select from search_history past where (slot, past.version, past.stamp) = ($2 % ${HISTORY_SLOTS}, $2, $3)))`;

const historyQuery = prepared(`select from ${CLOCK_SINCE}`);

export async function isInHistory(db: Database, { epoch, version, stamp }: ClockReading): Promise<boolean> {
  return (await db.executeQuery(historyQuery(epoch, version, stamp))).rows.length > 0;
}

interface Change {
  listingId: string;
  version: number;
  popularity: number | null;
  /** Only when the listing is published and more than its popularity has changed. */
  facts: EntryRow | null;
}

type Batch = ClockReading & { changes: Change[] };

/** The subqueries hide the values from the planner, which would otherwise plan anew for each. */
const changesAfter = prepared(`
  select epoch, version, stamp, (
    select coalesce(json_agg(change), '[]') from (
      select listing_id as "listingId", version, popularity, case when id is not null and facts_version > $4
        then (select to_json(entry) from (select ${jsonFields(ENTRY_COLUMNS)}) entry) end as facts
      from (
        select * from search_changes where (version, listing_id) > ((select $5::bigint), (select $6::uuid))
        order by version, listing_id limit ${BATCH}
      ) logged left join listings on id = listing_id and status = 'published'
      order by version, listing_id
    ) change
  ) as changes from ${CLOCK_SINCE}`);

function apply(index: SearchIndex, changes: readonly Change[]): void {
  for (const { listingId, popularity, facts } of changes) {
    if (facts) index.put(entryOf(facts));
    else if (popularity === null) index.remove(listingId);
    else index.setPopularity(listingId, popularity);
  }
}

/**
 * Applies every change after a version, and gives the clock that the index then agrees with. Applying one twice does
 * no harm. It gives nothing if the index has `seen` a commit that the database lacks, and so must be loaded again.
 */
export async function replayChanges(
  db: Database,
  index: SearchIndex,
  seen: ClockReading,
  since = seen.version,
): Promise<ClockReading | undefined> {
  async function read(clock: ClockReading, after: Pick<Change, 'version' | 'listingId'>): Promise<Batch | undefined> {
    const query = changesAfter(clock.epoch, clock.version, clock.stamp, since, after.version, after.listingId);
    return (await db.executeQuery<Batch>(query)).rows[0];
  }
  for (let batch = await read(seen, { version: since, listingId: LAST_ID }); batch;) {
    const { changes, ...reached } = batch;
    const last = changes[BATCH - 1];
    if (!last) {
      apply(index, changes);
      return reached;
    }
    // The database reads the next batch meanwhile. If that fails, this one must still end before the caller goes on.
    const applying = setImmediate().then(() => apply(index, changes));
    [batch] = await Promise.all([read(reached, last).finally(() => applying), applying]);
  }
  return undefined;
}

/** Reads one shard's listings themselves, in batches between which requests are served. */
export async function readListings(db: Database, index: SearchIndex, shardNumber: number): Promise<void> {
  const own = db.selectFrom('listings').where(isInShard(shardNumber));
  const ids = (await own.select('id').execute()).map(({ id }) => id);
  index.makeRoom(shardNumber, ids.length);
  for await (const batch of inBatches(ids, BATCH)) {
    const rows = own.select(ENTRY_COLUMNS).where(sql<boolean>`id = any(${batch}::uuid[])`);
    for (const row of await rows.execute()) index.put(entryOf(row));
  }
}
