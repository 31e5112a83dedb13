import { setImmediate } from 'node:timers/promises';
import { sql, type NotNull } from 'kysely';
import { nameKey } from '#shared/language/words';
import { derivedPrices } from '#shared/listings/prices';
import { neededFrom } from '#shared/search/needed-from';
import type { SearchFilter } from '#shared/search/search-filter';
import type { Database } from '../../shared/database/database.ts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import { inTransaction, type Transactor, type Work } from '../../shared/work.ts';
import { isNotOwnerOf } from '../access/ownership.ts';
import { atlasOf } from '../city/atlas.ts';
import { whereaboutsOf } from '../city/whereabouts.ts';
import { announce } from '../live/announce.ts';
import { notify } from '../notifications/notify.ts';
import { matcherOf } from '../search/search.ts';
import { joinBuildingNotices } from './building-notices.ts';
import type { Approved } from './queue-matching.ts';

interface Candidate {
  id: string;
  seq: number;
  filter: SearchFilter;
  /** When it was saved, or its filter last changed. */
  setAt: string;
}

interface Version {
  decidedAt: string;
  wasFoundBy: (search: Candidate) => boolean;
}

const BATCH = 2000;
/** Requests are served between these. */
const JUDGED_AT_ONCE = 200;
const SET_AT = sql<string>`coalesce(filter_changed_at, created_at)`;

/** The versions that were published before an approval, the latest first. */
async function versionsBefore(db: Database, listing: ListingRow, approvedAt: string, now: Date): Promise<Version[]> {
  const earlier = await db
    .selectFrom('listingRevisions')
    .select(['facts', 'decidedAt'])
    .where((row) => row.and({ listingId: listing.id, decision: 'approved' }))
    .where('decidedAt', '<', approvedAt)
    .orderBy('revision', 'desc')
    .$narrowType<{ decidedAt: NotNull }>()
    .execute();
  const atlas = await atlasOf(db);
  return earlier.map(({ facts, decidedAt }, newness) => {
    const row = { ...listing, ...facts };
    const replacedAt = earlier[newness - 1]?.decidedAt ?? approvedAt;
    const checks = Object.fromEntries(Object.entries(listing.checks).filter(([, checkedAt]) => checkedAt < replacedAt));
    const version = { ...row, ...derivedPrices(row), ...whereaboutsOf(atlas, row), checks };
    const matches = matcherOf(version, now);
    // Premises that have come free since then were not found.
    const wasFree = ({ filter: { availableFrom: day }, setAt }: Candidate): boolean =>
      !day || (row.availableFrom ?? '') <= neededFrom(day, setAt);
    return { decidedAt, wasFoundBy: (search) => wasFree(search) && matches(search.filter) };
  });
}

/** Tells whether a listing was out of search at a moment, as it is while an edit is in review. */
async function absencesOf(db: Database, listingId: string): Promise<(moment: string) => boolean> {
  const events = await db
    .selectFrom('statusEvents')
    .select(['to', 'at'])
    .where((row) => row.and({ entity: 'listing', entityId: listingId }))
    .orderBy('seq', 'desc')
    .execute();
  return (moment) => (events.find(({ at }) => at < moment)?.to ?? 'published') !== 'published';
}

/** SQL passes over the searches for another city, deal kind or type. Search's own code judges the rest. */
function readCandidates(db: Database, listing: ListingRow, savedBy: string, after: number): Promise<Candidate[]> {
  const { city, dealKind, type } = listing;
  return db
    .selectFrom('savedSearches')
    .select(['id', 'seq', 'filter', SET_AT.as('setAt')])
    .where('seq', '>', after)
    .where(isNotOwnerOf(listing, 'userId'))
    .where(SET_AT, '<=', savedBy)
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
async function recordMatches(work: Work, listing: ListingRow, searchIds: string[]): Promise<void> {
  const { id: listingId, title } = listing;
  const { rows } = await sql<{ userId: string; id: string; name: string; isTold: boolean }>`
    with searches as (
      select id, seq, user_id, name, alerts from saved_searches where id = any(${searchIds}::uuid[]) for key share),
    matched as (
      insert into saved_search_matches (search_id, listing_id, awaits_digest)
      select id, ${listingId}, alerts = 'daily' from searches on conflict do nothing returning search_id),
    firsts as (
      select distinct on (user_id) user_id, id, name, alerts from searches
      where id in (select * from matched) order by user_id, alerts <> 'instant', seq),
    told as (
      insert into search_alerts select user_id, ${listingId} from firsts where alerts = 'instant'
      on conflict do nothing returning user_id)
    select user_id, id, name, user_id in (select * from told) as is_told from firsts`.execute(work.tx);
  await announce(work.tx, { userIds: rows.map(({ userId }) => userId) }, { topic: 'saved_search' });
  const due = rows.filter(({ isTold }) => isTold);
  const joined = new Set(
    await joinBuildingNotices(
      work,
      listing,
      due.map(({ userId }) => userId),
    ),
  );
  const told = due.filter(({ userId }) => !joined.has(userId));
  const about = {
    kind: 'search_match',
    by: null,
    listingId,
    title,
    buildingId: listing.buildingId ?? undefined,
  } as const;
  await notify(
    work,
    ...told.map(({ userId, id, name }) => ({ ...about, to: [userId], note: name, savedSearchId: id })),
  );
}

/**
 * A listing is news to a search that did not find it when its filter was set. The version before this one would not do as the
 * measure, since an edit may have taken it away before its own job ran. Safe to repeat: a match is recorded, and a user told, only once.
 */
export async function matchSavedSearches(core: Transactor, { listingId, approvedAt }: Approved): Promise<void> {
  const listing = await core.db
    .selectFrom('listings')
    .selectAll()
    .where('id', '=', listingId)
    .where('status', '=', 'published')
    .executeTakeFirst();
  if (!listing) return;
  let candidates = await readCandidates(core.db, listing, approvedAt, 0);
  if (candidates.length === 0) return;

  const earlier = await versionsBefore(core.db, listing, approvedAt, core.clock.now());
  const wasAbsent = await absencesOf(core.db, listingId);
  const matches = matcherOf(listing, core.clock.now());
  while (candidates.length > 0) {
    const ids: string[] = [];
    for (const [index, search] of candidates.entries()) {
      const { id, filter, setAt } = search;
      if (index % JUDGED_AT_ONCE === 0) await setImmediate();
      const whenSet = wasAbsent(setAt) ? undefined : earlier.find(({ decidedAt }) => decidedAt < setAt);
      if (matches(filter) && !whenSet?.wasFoundBy(search)) ids.push(id);
    }
    if (ids.length > 0) await inTransaction(core, (work) => recordMatches(work, listing, ids));
    const last = candidates[BATCH - 1];
    candidates = last ? await readCandidates(core.db, listing, approvedAt, last.seq) : [];
  }
}
