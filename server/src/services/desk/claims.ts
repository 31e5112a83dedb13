import { sql } from 'kysely';
import type { Taker } from '#shared/desk/review';
import type { Page } from '#shared/http/page';
import { Refusal } from '#shared/http/refusal';
import { MINUTE, shifted } from '#shared/time/durations';
import type { Actor } from '../../shared/actor.ts';
import type { Core } from '../../shared/core.ts';
import type { Database } from '../../shared/database/database.ts';
import type { Work } from '../../shared/work.ts';
import { requireRole } from '../access/ownership.ts';
import { findVisibleListing } from '../listings/listing-rows.ts';
import { announce } from '../live/announce.ts';

const TAKEN_FOR = 30 * MINUTE;

const TAKEABLE = ['in_review', 'published'] as const;

/** Who has taken each of these listings, by its id. */
export async function takersOf(db: Database, now: Date, listingIds: string[]): Promise<Map<string, Taker>> {
  const rows = await db
    .selectFrom('reviewClaims')
    .innerJoin('listings', 'listings.id', 'listingId')
    .innerJoin('users', 'users.id', 'curatorId')
    .select(['listingId', 'users.id', 'users.name', 'until'])
    .where(sql<boolean>`listing_id = any(${listingIds}::uuid[])`)
    .whereRef('reviewClaims.revision', '=', 'listings.revision')
    .where('status', 'in', TAKEABLE)
    .where('until', '>', now.toISOString())
    .execute();
  return new Map(rows.map(({ listingId, ...taker }) => [listingId, taker]));
}

export async function withTakers<Item extends { id: string }>(
  { db, clock }: Pick<Core, 'db' | 'clock'>,
  { items, nextCursor }: Page<Item>,
): Promise<Page<Item & { takenBy: Taker | null }>> {
  const ids = items.map(({ id }) => id);
  const takers = await takersOf(db, clock.now(), ids);
  return { items: items.map((item) => ({ ...item, takenBy: takers.get(item.id) ?? null })), nextCursor };
}

export async function releaseClaim({ tx }: Work, listingId: string): Promise<void> {
  await tx.deleteFrom('reviewClaims').where('listingId', '=', listingId).execute();
}

export async function takeListing({ tx, now }: Work, actor: Actor, id: string): Promise<{ takenBy: Taker | null }> {
  const listing = await findVisibleListing(tx, actor, id);
  requireRole(listing, actor, 'curator');
  if (!TAKEABLE.some((status) => status === listing.status)) throw new Refusal('wrong_state');
  const claim = { revision: listing.revision, curatorId: actor.id, until: shifted(now, TAKEN_FOR) };
  const taken = await tx
    .insertInto('reviewClaims')
    .values({ listingId: id, ...claim })
    .onConflict((conflict) =>
      conflict
        .column('listingId')
        .doUpdateSet(claim)
        .where((held) =>
          held.or([
            held('reviewClaims.curatorId', '=', actor.id),
            held('reviewClaims.revision', '<', listing.revision),
            held('reviewClaims.until', '<=', now.toISOString()),
          ]),
        ),
    )
    .returning('listingId')
    .executeTakeFirst();
  if (taken) await announce(tx, { userIds: [], curators: true }, { topic: 'listing', listingId: id });
  return { takenBy: (await takersOf(tx, now, [id])).get(id) ?? null };
}

export async function leaveListing({ tx }: Work, actor: Actor, listingId: string): Promise<void> {
  const left = await tx
    .deleteFrom('reviewClaims')
    .where((row) => row.and({ listingId, curatorId: actor.id }))
    .returning('listingId')
    .executeTakeFirst();
  if (left) await announce(tx, { userIds: [], curators: true }, { topic: 'listing', listingId });
}
