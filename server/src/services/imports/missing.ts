import { sql } from 'kysely';
import type { MyListing } from '#shared/cabinet/my-listing';
import type { Page, PageQuery } from '#shared/http/page';
import type { Actor } from '../../shared/actor.ts';
import type { Core } from '../../shared/core.ts';
import { pageOfMine, selectMyListings } from '../cabinet/my-listings.ts';
import { ownImport } from './import-records.ts';

/** Those that are still published. The import never archives them itself. */
export async function listMissing(core: Core, actor: Actor, id: string, query: PageQuery): Promise<Page<MyListing>> {
  await ownImport(core.db, actor, id);
  const isMissing = sql<boolean>`listings.id in (select unnest(missing_ids) from imports where imports.id = ${id})`;
  return pageOfMine(core, actor, selectMyListings(core.db, actor, { status: 'published' }).where(isMissing), query);
}
