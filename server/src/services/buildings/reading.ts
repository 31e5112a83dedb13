import type { SelectQueryBuilder } from 'kysely';
import type { Building, BuildingSummary } from '#shared/buildings/building';
import type { Page, PageQuery } from '#shared/http/page';
import { groupsInUse, type SearchFilter } from '#shared/search/search-filter';
import type { Actor } from '../../shared/actor.ts';
import type { Core } from '../../shared/core.ts';
import type { Database, Tables } from '../../shared/database/database.ts';
import { newestFirst, oldestFirst, readPage, TimeCursor } from '../../shared/paging.ts';
import { judgedBy, seenBy } from '../access/ownership.ts';
import type { Search } from '../search/search.ts';
import { findVisibleBuilding, presentBuilding, summaryOf } from './building-rows.ts';

export async function viewBuilding(
  { db, search }: Pick<Core, 'db'> & { search: Search },
  actor: Actor | null,
  id: string,
  filter: SearchFilter,
): Promise<Building> {
  const whole = await findVisibleBuilding(db, actor, id);
  const matching = groupsInUse(filter).length > 0 ? await search.matchingUnits(id, filter) : undefined;
  return presentBuilding(whole, actor, matching);
}

export async function myBuildings(db: Database, actor: Actor, query: PageQuery): Promise<Page<BuildingSummary>> {
  const own = db.selectFrom('buildings').selectAll().where(seenBy(actor));
  const page = await readPage(
    query,
    TimeCursor,
    (after, limit) =>
      own
        .$call(newestFirst('createdAt', 'id', after))
        .limit(limit)
        .execute(),
    (row) => [row.createdAt, row.id],
  );
  return { ...page, items: page.items.map(summaryOf) };
}

export function changedBuildingsFor(db: Database, curator: Actor): SelectQueryBuilder<Tables, 'buildings', object> {
  return db.selectFrom('buildings').where('status', '=', 'in_review').where(judgedBy(curator));
}

export async function waitingBuildings(db: Database, curator: Actor, query: PageQuery): Promise<Page<BuildingSummary>> {
  const waiting = changedBuildingsFor(db, curator).selectAll();
  const page = await readPage(
    query,
    TimeCursor,
    (after, limit) =>
      waiting
        .$call(oldestFirst('editedAt', 'id', after))
        .limit(limit)
        .execute(),
    (row) => [row.editedAt, row.id],
  );
  return { ...page, items: page.items.map(summaryOf) };
}
