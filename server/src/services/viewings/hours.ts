import { sql } from 'kysely';
import { Refusal } from '#shared/http/refusal';
import { shifted } from '#shared/time/durations';
import { CLASH_REACH, clashBetween, withinReach } from '#shared/viewings/clashes';
import { slotsWithin, type Span, type ViewingHours } from '#shared/viewings/viewing-hours';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import type { Work } from '../../shared/work.ts';
import { inNameOf } from '../access/ownership.ts';
import { lockOwnListing } from '../listings/editing.ts';
import { findVisibleListing } from '../listings/listing-rows.ts';
import { timeZoneAt } from '../places/time-zone.ts';
import { lockSlots } from './given-slots.ts';
import { findMeetings } from './meetings.ts';

/** A slot is free if its host can be there: a time that they have agreed or proposed, on any listing, takes it. */
async function hoursOf(db: Database, listing: ListingRow, now: Date, exceptId?: string): Promise<ViewingHours> {
  const { id, ownerId, status, lat, lon } = listing;
  const saved = await db.selectFrom('viewingHours').select('hours').where('listingId', '=', id).executeTakeFirst();
  const [hours, timeZone] = [saved?.hours ?? [], timeZoneAt(listing)];
  if (hours.length === 0 || status !== 'published' || lat === null || lon === null)
    return { hours, timeZone, slots: [] };

  const hosted = inNameOf(ownerId);
  const which = sql<boolean>`owner_agreed is not null and starts_at > ${shifted(now, -CLASH_REACH)}`;
  const meetings = await findMeetings(db, { inDeals: hosted, inConversations: hosted, which });
  const taken = meetings.filter((meeting) => meeting.id !== exceptId);
  const isFree = (startsAt: string): boolean =>
    !withinReach(taken, startsAt).some((meeting) =>
      clashBetween(meeting, { purpose: 'viewing', startsAt, point: { lat, lon } }),
    );
  return { hours, timeZone, slots: slotsWithin(hours, timeZone, now).filter(isFree) };
}

export async function readHours(db: Database, actor: Actor | null, id: string, now: Date): Promise<ViewingHours> {
  return hoursOf(db, await findVisibleListing(db, actor, id), now);
}

/** Hours are no fact of the listing, so they need no review. Viewings already booked stand. */
export async function setHours(work: Work, actor: Actor, id: string, spans: Span[]): Promise<ViewingHours> {
  const listing = await lockOwnListing(work, actor, id);
  const hours = JSON.stringify(spans);
  await work.tx
    .insertInto('viewingHours')
    .values({ listingId: id, hours })
    .onConflict((conflict) => conflict.column('listingId').doUpdateSet({ hours }))
    .execute();
  return hoursOf(work.tx, listing, work.now);
}

/** Bookings of one host queue here, whichever listings they are for. `exceptId` is the viewing that this one replaces. */
export async function holdSlot(work: Work, listing: ListingRow, startsAt: string, exceptId?: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`host ${listing.ownerId}`}, 0))`.execute(work.tx);
  await lockSlots(work, listing.id);
  const { slots } = await hoursOf(work.tx, listing, work.now, exceptId);
  if (!slots.includes(startsAt)) throw new Refusal('slot_taken');
}
