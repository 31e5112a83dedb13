import { sql } from 'kysely';
import { VIEWING_LENGTH } from '#shared/deals/appointment';
import { Refusal } from '#shared/http/refusal';
import { shifted } from '#shared/time/durations';
import type { Work } from '../../shared/work.ts';
import { isIn, type Room } from '../threads/thread.ts';
import { findMeetings } from './meetings.ts';

/** A deal's turn does not lock its listing, so whatever gives away a listing's time queues here. */
export async function lockSlots({ tx }: Work, listingId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`slots ${listingId}`}, 0))`.execute(tx);
}

/** On a listing with hours, an agreed time is its seeker's alone. Elsewhere an owner may show several people round at once. */
export async function requireNotGiven({ work, key, listingId }: Room, startsAt: string): Promise<void> {
  const hasHours = work.tx
    .selectFrom('viewingHours')
    .select('listingId')
    .where('listingId', '=', listingId)
    .where(sql<boolean>`hours <> '[]'`);
  if (!(await hasHours.executeTakeFirst())) return;

  await lockSlots(work, listingId);
  const here = sql<boolean>`listing_id = ${listingId}`;
  const isOthers = sql<boolean>`appointments.id not in (select id from appointments where ${isIn(key)})`;
  const which = sql<boolean>`purpose = 'viewing' and status = 'accepted' and ${isOthers}
    and starts_at > ${shifted(startsAt, -VIEWING_LENGTH)} and starts_at < ${shifted(startsAt, VIEWING_LENGTH)}`;
  const given = await findMeetings(work.tx, { inDeals: here, inConversations: here, which, limit: 1 });
  if (given.length > 0) throw new Refusal('slot_taken');
}
