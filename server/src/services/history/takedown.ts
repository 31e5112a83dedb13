import type { Takedown } from '#shared/desk/review';
import type { Database } from '../../shared/database/database.ts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';

/** Why a curator or a suspension last archived this listing, unless it has been published since. */
export async function takedownOf(db: Database, listing: ListingRow): Promise<Takedown | null> {
  if (listing.status === 'published') return null;
  const last = await db
    .selectFrom('statusEvents')
    .leftJoin('users', 'users.id', 'byUserId')
    .select(['to', 'note as reason', 'users.name as curatorName', 'at'])
    .where('entityId', '=', listing.id)
    .where('to', 'in', ['published', 'archived'])
    // The service gives a reason only for a suspension, not after a signing or an offer left unconfirmed.
    .where((event) =>
      event.or([
        event.and([event('isByOwner', '=', false), event('byUserId', 'is not', null)]),
        event.and([event('byUserId', 'is', null), event('note', 'is not', null)]),
      ]),
    )
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.to === 'archived' ? last : null;
}
