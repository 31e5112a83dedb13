import { sql, type SelectQueryBuilder } from 'kysely';
import type { Page, PageQuery } from '#shared/http/page';
import { found, Refusal } from '#shared/http/refusal';
import { roundHalfUp } from '#shared/language/numbers';
import { nameKey } from '#shared/language/words';
import { MAX_SAVED_SEARCHES, type NewSavedSearch, type SavedSearch } from '#shared/saved-searches/saved-search';
import { positionOf, type SearchFilter } from '#shared/search/search-filter';
import type { Actor } from '../../shared/actor.ts';
import type { Database, Tables } from '../../shared/database/database.ts';
import { readLog } from '../../shared/paging.ts';
import type { Work } from '../../shared/work.ts';
import { announce } from '../live/announce.ts';

/** A hundredth of a degree is about a kilometre: enough to search by, too little to find a home by. */
function blurred(filter: SearchFilter): SearchFilter {
  const position = positionOf(filter);
  const rough = position && { lat: roundHalfUp(position.lat, 2), lon: roundHalfUp(position.lon, 2) };
  // A smaller circle around the blurred point could miss the very spot that the seeker stood on.
  const maxDistanceKm = filter.maxDistanceKm === undefined ? undefined : Math.max(1, filter.maxDistanceKm);
  return { ...filter, ...rough, maxDistanceKm };
}

function storedFilter(filter: SearchFilter): { filter: string; cityKey: string | null } {
  return { filter: JSON.stringify(blurred(filter)), cityKey: filter.city ? nameKey(filter.city) : null };
}

/** The same for two filters that differ only in the order of their names and choices, or in what is left empty. */
function keyOf(filter: SearchFilter): string {
  const isChoice = (value: unknown): value is string[] => Array.isArray(value) && typeof value[0] === 'string';
  const used = Object.entries<unknown>(filter).filter(([, value]) => [value ?? []].flat().length > 0);
  return JSON.stringify(used.map(([name, value]) => [name, isChoice(value) ? value.toSorted() : value]).sort());
}

function announceChange(tx: Database, actor: Actor): Promise<void> {
  return announce(tx, { userIds: [actor.id] }, { topic: 'saved_search' });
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
  return readLog(ownSearches(db, actor), { limit: MAX_SAVED_SEARCHES, ...query });
}

export async function findSavedSearch(db: Database, actor: Actor, id: string): Promise<SavedSearch> {
  return found(await ownSearches(db, actor).where('id', '=', id).executeTakeFirst());
}

/** Saving the same filter under the same name again gives the search that is already there. */
export async function saveSearch(work: Work, actor: Actor, search: NewSavedSearch): Promise<SavedSearch> {
  const { tx, now } = work;
  const { name, filter, alerts } = search;
  // The lock makes simultaneous saves count each other.
  await tx.selectFrom('users').select('id').where('id', '=', actor.id).forNoKeyUpdate().execute();
  const held = await tx
    .selectFrom('savedSearches')
    .select(['id', 'name', 'filter'])
    .where('userId', '=', actor.id)
    .execute();
  const same = held.find((each) => each.name === name && keyOf(each.filter) === keyOf(blurred(filter)));
  if (same) return changeSavedSearch(work, actor, same.id, { alerts });
  if (held.length >= MAX_SAVED_SEARCHES) throw new Refusal('too_many_saved_searches');

  const { id } = await tx
    .insertInto('savedSearches')
    .values({ userId: actor.id, name, alerts: alerts ?? 'instant', createdAt: now, ...storedFilter(filter) })
    .returning('id')
    .executeTakeFirstOrThrow();
  await announceChange(tx, actor);
  return findSavedSearch(tx, actor, id);
}

export async function changeSavedSearch(
  { tx, now }: Work,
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
  if (JSON.stringify(after?.filter) !== JSON.stringify(before.filter)) {
    await tx.deleteFrom('savedSearchMatches').where('searchId', '=', id).execute();
    await tx.updateTable('savedSearches').set({ filterChangedAt: now }).where('id', '=', id).execute();
  }
  await announceChange(tx, actor);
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
  await announceChange(tx, actor);
  return { ...search, newCount: 0 };
}

export async function deleteSavedSearch({ tx }: Work, actor: Actor, id: string): Promise<void> {
  const own = tx.deleteFrom('savedSearches').where('id', '=', id).where('userId', '=', actor.id);
  found(await own.returning('id').executeTakeFirst());
  await announceChange(tx, actor);
}
