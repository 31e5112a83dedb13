import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import type { SearchFilter } from '#shared/search/search-filter';
import type { Database } from '../../shared/database/database.ts';
import { inTransaction, type Transactor, type Work } from '../../shared/work.ts';
import { notify } from '../notifications/notify.ts';
import { criteriaOf } from '../search/criteria.ts';
import { ENTRY_COLUMNS, entryOf, type EntryRow } from '../search/entry.ts';
import { countMatches } from '../search/scans/select.ts';
import { emptyShard } from '../search/shards/packing.ts';
import { nameKey } from '../search/words/words.ts';
import type { Approved } from './queue-matching.ts';

type Published = EntryRow & { ownerId: string };

interface Candidate {
  id: string;
  seq: number;
  filter: SearchFilter;
}

const BATCH = 2000;
/** Requests are served between these. */
const JUDGED_AT_ONCE = 200;

/** Searches a shard that holds only this listing. Words cost the most, so they are tried last. */
function matcherOf(listing: EntryRow, now: Date): (filter: SearchFilter) => boolean {
  const shard = emptyShard(1);
  shard.add(entryOf(listing), []);
  const finds = (filter: SearchFilter): boolean => countMatches(shard, criteriaOf(filter, now)) > 0;
  return ({ q, ...rest }) => finds(rest) && (!q || finds({ q }));
}

/** SQL passes over the searches for another city, deal kind or type. Search's own code judges the rest. */
function readCandidates(db: Database, listing: Published, savedBy: string, after: number): Promise<Candidate[]> {
  const { city, dealKind, type, ownerId } = listing;
  return db
    .selectFrom('savedSearches')
    .select(['id', 'seq', 'filter'])
    .where('seq', '>', after)
    .where('userId', '!=', ownerId)
    .where('createdAt', '<=', savedBy)
    .where(
      sql<boolean>`(city_key = ${nameKey(city)}) is not false
        and (filter->>'dealKind' = ${dealKind}) is not false
        and (filter->'types' ? ${type} or filter->'types' = '[]') is not false`,
    )
    .orderBy('seq')
    .limit(BATCH)
    .execute();
}

/** Records the matches, and tells each user who wants it at once, unless they have heard of this listing. */
async function recordMatches(work: Work, { id: listingId, title }: Published, searchIds: string[]): Promise<void> {
  const { rows } = await sql<{ userId: string; id: string; name: string }>`
    with searches as (
      select id, seq, user_id, name, alerts from saved_searches where id = any(${searchIds}::uuid[]) for key share),
    matched as (
      insert into saved_search_matches (search_id, listing_id, awaits_digest)
      select id, ${listingId}, alerts = 'daily' from searches on conflict do nothing returning search_id),
    urgent as (
      select distinct on (user_id) user_id, id, name from searches
      where alerts = 'instant' and id in (select * from matched) order by user_id, seq),
    told as (insert into search_alerts select user_id, ${listingId} from urgent on conflict do nothing returning user_id)
    select * from urgent where user_id in (select * from told)`.execute(work.tx);
  const about = { kind: 'search_match', by: null, listingId, title } as const;
  await notify(
    work,
    ...rows.map(({ userId, id, name }) => ({ ...about, to: [userId], note: name, savedSearchId: id })),
  );
}

/** Safe to repeat: a match is recorded, and a user told, only once. */
export async function matchSavedSearches(core: Transactor, { listingId, approvedAt }: Approved): Promise<void> {
  const listing = await core.db
    .selectFrom('listings')
    .select([...ENTRY_COLUMNS, 'ownerId'])
    .where('id', '=', listingId)
    .where('status', '=', 'published')
    .executeTakeFirst();
  if (!listing) return;

  const matches = matcherOf(listing, core.clock.now());
  for (let after: number | undefined = 0; after !== undefined;) {
    const candidates = await readCandidates(core.db, listing, approvedAt, after);
    const ids: string[] = [];
    for (const [index, { id, filter }] of candidates.entries()) {
      if (index % JUDGED_AT_ONCE === 0) await setImmediate();
      if (matches(filter)) ids.push(id);
    }
    if (ids.length > 0) await inTransaction(core, (work) => recordMatches(work, listing, ids));
    after = candidates[BATCH - 1]?.seq;
  }
}
