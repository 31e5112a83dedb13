import { sql } from 'kysely';
import type { Taker } from '#shared/desk/review';
import { MINUTE, shifted } from '#shared/time/durations';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import type { Work } from '../../shared/work.ts';
import { findVisibleListing } from '../listings/listing-rows.ts';
import { allowedStep } from '../listings/listing-step.ts';
import { announce } from '../live/announce.ts';

const TAKEN_FOR = 30 * MINUTE;

/** Who has taken each of these submissions, by listing id. */
export async function takersOf(db: Database, now: Date, listingIds: string[]): Promise<Map<string, Taker>> {
  const rows = await db
    .selectFrom('reviewClaims')
    .innerJoin('listings', 'listings.id', 'listingId')
    .innerJoin('users', 'users.id', 'curatorId')
    .select(['listingId', 'users.id', 'users.name', 'until'])
    .where(sql<boolean>`listing_id = any(${listingIds}::uuid[])`)
    .whereRef('reviewClaims.revision', '=', 'listings.revision')
    .where('status', '=', 'in_review')
    .where('until', '>', now.toISOString())
    .execute();
  return new Map(rows.map(({ listingId, ...taker }) => [listingId, taker]));
}

export async function takeSubmission({ tx, now }: Work, actor: Actor, id: string): Promise<{ takenBy: Taker | null }> {
  const listing = await findVisibleListing(tx, actor, id);
  allowedStep(actor, listing, 'approve');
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
