import { sql } from 'kysely';
import type { Takedown } from '#shared/desk/review';
import type { Database } from '../../shared/database/database.ts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';

/** The service gives a reason only for a suspension, not after a signing or an offer left unconfirmed. */
const IS_VERDICT = sql<boolean>`"to" in ('published', 'archived')
  and case when by_user_id is null then note is not null else not is_by_owner end`;

/** For a query on unpublished `listings`: whether `takedownOf` finds one. */
export const IS_TAKEN_DOWN = sql<boolean>`(
  select "to" from status_events where entity_id = listings.id and ${IS_VERDICT}
  order by seq desc limit 1) is not distinct from 'archived'`;

/** Why a curator or a suspension last archived this listing, unless it has been published since. */
export async function takedownOf(db: Database, listing: ListingRow): Promise<Takedown | null> {
  if (listing.status === 'published') return null;
  const last = await db
    .selectFrom('statusEvents')
    .leftJoin('users', 'users.id', 'byUserId')
    .select(['to', 'note as reason', 'users.name as curatorName', 'at'])
    .where('entityId', '=', listing.id)
    .where(IS_VERDICT)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.to === 'archived' ? last : null;
}
