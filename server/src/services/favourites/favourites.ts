import { sql } from 'kysely';
import { MAX_FAVOURITES, type Favourite } from '#shared/favourites/favourites-api';
import type { Page, PageQuery } from '#shared/http/page';
import { found, Refusal } from '#shared/http/refusal';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import { readByTime } from '../../shared/paging.ts';
import type { Work } from '../../shared/work.ts';
import { publishedCards } from '../listings/cards.ts';
import { lastApprovedTitle } from '../listings/revisions.ts';
import { markPopularityDue } from '../popularity/recount.ts';

const isBeingChecked = sql<boolean>`(select status = 'in_review' from listings where id = favourites.listing_id)`;

export async function listFavourites(db: Database, actor: Actor, query: PageQuery): Promise<Page<Favourite>> {
  const saved = db
    .selectFrom('favourites')
    .select(['userId', 'listingId', 'createdAt', isBeingChecked.as('isBeingChecked')])
    .select(lastApprovedTitle('favourites.listingId').as('title'))
    .where('userId', '=', actor.id);
  const page = await readByTime(saved, { first: 'newest', time: 'createdAt', id: 'listingId' }, query);
  const cards = await publishedCards(
    db,
    page.items.map(({ listingId }) => listingId),
  );
  const items = page.items.map((row) => ({
    ...row,
    title: row.title ?? '',
    listing: cards.get(row.listingId) ?? null,
  }));
  return { ...page, items };
}

export async function favouriteIds(db: Database, actor: Actor): Promise<string[]> {
  const rows = await db.selectFrom('favourites').select('listingId').where('userId', '=', actor.id).execute();
  return rows.map(({ listingId }) => listingId);
}

export async function addFavourite({ tx, now }: Work, actor: Actor, listingId: string): Promise<Favourite> {
  const listing = found((await publishedCards(tx, [listingId])).get(listingId));
  const held = await favouriteIds(tx, actor);
  if (held.length >= MAX_FAVOURITES && !held.includes(listingId)) throw new Refusal('too_many_favourites');

  const favourite = await tx
    .insertInto('favourites')
    .values({ userId: actor.id, listingId, createdAt: now })
    .onConflict((conflict) => conflict.columns(['listingId', 'userId']).doUpdateSet({ listingId }))
    .returningAll()
    .executeTakeFirstOrThrow();
  await markPopularityDue(tx, [listingId]);
  return { ...favourite, title: listing.title, listing, isBeingChecked: false };
}

export async function removeFavourite({ tx }: Work, actor: Actor, listingId: string): Promise<void> {
  const removed = await tx
    .deleteFrom('favourites')
    .where((row) => row.and({ userId: actor.id, listingId }))
    .returning('listingId')
    .executeTakeFirst();
  if (removed) await markPopularityDue(tx, [listingId]);
}
