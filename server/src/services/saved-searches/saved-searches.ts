import { sql, type SelectQueryBuilder } from 'kysely';
import type { Page, PageQuery } from '#shared/http/page';
import { found, Refusal } from '#shared/http/refusal';
import { roundHalfUp } from '#shared/language/numbers';
import { MAX_SAVED_SEARCHES, type NewSavedSearch, type SavedSearch } from '#shared/saved-searches/saved-search';
import type { SearchFilter } from '#shared/search/search-filter';
import type { Actor } from '../../shared/actor.ts';
import type { Database, Tables } from '../../shared/database/database.ts';
import { readPage, SeqCursor } from '../../shared/paging.ts';
import type { Work } from '../../shared/work.ts';
import { positionOf } from '../search/criteria.ts';
import { nameKey } from '../search/words/words.ts';

/** A hundredth of a degree is about a kilometre: enough to search by, too little to find a home by. */
function storedFilter(filter: SearchFilter): { filter: string; cityKey: string | null } {
  const position = positionOf(filter);
  const blurred = position && { lat: roundHalfUp(position.lat, 2), lon: roundHalfUp(position.lon, 2) };
  // A smaller circle around the blurred point could miss the very spot that the seeker stood on.
  const maxDistanceKm = filter.maxDistanceKm === undefined ? undefined : Math.max(1, filter.maxDistanceKm);
  return {
    filter: JSON.stringify({ ...filter, ...blurred, maxDistanceKm }),
    cityKey: filter.city ? nameKey(filter.city) : null,
  };
}

const NEW_COUNT = sql<number>`(
  select count(*) from saved_search_matches join listings on listings.id = listing_id
  where search_id = saved_searches.id and is_new and status = 'published')`;

function ownSearches(
  db: Database,
  actor: Actor,
): SelectQueryBuilder<Tables, 'savedSearches', SavedSearch & { seq: number }> {
  return db
    .selectFrom('savedSearches')
    .select(['id', 'seq', 'name', 'filter', 'alerts', 'createdAt', NEW_COUNT.as('newCount')])
    .where('userId', '=', actor.id);
}

export function listSavedSearches(db: Database, actor: Actor, query: PageQuery): Promise<Page<SavedSearch>> {
  return readPage(
    { limit: MAX_SAVED_SEARCHES, ...query },
    SeqCursor,
    (after = Number.MAX_SAFE_INTEGER, limit) =>
      ownSearches(db, actor).where('seq', '<', after).orderBy('seq', 'desc').limit(limit).execute(),
    ({ seq }) => seq,
  );
}

export async function findSavedSearch(db: Database, actor: Actor, id: string): Promise<SavedSearch> {
  return found(await ownSearches(db, actor).where('id', '=', id).executeTakeFirst());
}

export async function saveSearch({ tx, now }: Work, actor: Actor, search: NewSavedSearch): Promise<SavedSearch> {
  // The lock makes simultaneous saves count each other.
  await tx.selectFrom('users').select('id').where('id', '=', actor.id).forNoKeyUpdate().execute();
  const held = await tx.selectFrom('savedSearches').select('id').where('userId', '=', actor.id).execute();
  if (held.length >= MAX_SAVED_SEARCHES) throw new Refusal('too_many_saved_searches');

  const { name, filter, alerts = 'instant' } = search;
  const { id } = await tx
    .insertInto('savedSearches')
    .values({ userId: actor.id, name, alerts, createdAt: now, ...storedFilter(filter) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return findSavedSearch(tx, actor, id);
}

export async function changeSavedSearch(
  { tx }: Work,
  actor: Actor,
  id: string,
  { name, filter, alerts }: Partial<NewSavedSearch>,
): Promise<SavedSearch> {
  const before = await findSavedSearch(tx, actor, id);
  const after = await tx
    .updateTable('savedSearches')
    .set({ name: name ?? sql.ref('name'), alerts, ...(filter && storedFilter(filter)) })
    .where('id', '=', id)
    .returning('filter')
    .executeTakeFirst();
  // What matched the earlier filter says nothing about this one.
  if (JSON.stringify(after?.filter) !== JSON.stringify(before.filter))
    await tx.deleteFrom('savedSearchMatches').where('searchId', '=', id).execute();
  return findSavedSearch(tx, actor, id);
}

export async function markSeen({ tx }: Work, actor: Actor, id: string): Promise<SavedSearch> {
  const search = await findSavedSearch(tx, actor, id);
  await tx
    .updateTable('savedSearchMatches')
    .set({ isNew: false })
    .where('searchId', '=', id)
    .where('isNew', '=', true)
    .execute();
  return { ...search, newCount: 0 };
}

export async function deleteSavedSearch({ tx }: Work, actor: Actor, id: string): Promise<void> {
  const own = tx.deleteFrom('savedSearches').where('id', '=', id).where('userId', '=', actor.id);
  found(await own.returning('id').executeTakeFirst());
}
