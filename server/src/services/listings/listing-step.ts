import { sql } from 'kysely';
import { listingWorkflow, type ListingStatus, type ListingStep } from '#shared/listings/listing-workflow';
import { takeStep } from '#shared/workflow/take-step';
import type { Actor } from '../../shared/actor.ts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import type { Work } from '../../shared/work.ts';
import { isOnOwningSide, rolesIn, watchersOf } from '../access/ownership.ts';
import { recordStatusEvent } from '../history/status-events.ts';
import { announce, announceEach } from '../live/announce.ts';
import { saveListing, type ListingUpdate } from './listing-rows.ts';

/** The step that this actor's action would make, or a refusal. A `null` actor is the service itself. */
export function allowedStep(
  actor: Actor | null,
  listing: ListingRow,
  action: ListingStep,
): Record<'from' | 'to', ListingStatus> {
  return takeStep(listingWorkflow, action, listing.status, actor ? rolesIn(listing, actor) : ['service']);
}

/** The way in which a locked listing changes its status. */
export async function takeListingStep(
  work: Work,
  actor: Actor | null,
  listing: ListingRow,
  action: ListingStep,
  { note, update }: { note?: string; update?: ListingUpdate } = {},
): Promise<ListingRow> {
  const step = allowedStep(actor, listing, action);
  await recordStatusEvent(work, {
    entity: 'listing',
    entityId: listing.id,
    byUserId: actor?.id ?? null,
    isByOwner: isOnOwningSide(listing, actor),
    note,
    ...step,
  });
  // The desk opens a listing in any status but draft, from a report or as a duplicate.
  await announce(work.tx, { ...watchersOf(listing), curators: true }, { topic: 'listing', listingId: listing.id });
  return saveListing(work, listing.id, { ...update, status: step.to });
}

export type Closable = Pick<ListingRow, 'id' | 'status' | 'ownerId' | 'companyId'>;

/** The service's step `close` for one or more locked listings, in three statements however many there are. */
export async function takeClosingStep(work: Work, listings: Closable[], note?: string): Promise<void> {
  const events = listings.map(({ id, status }) => {
    const step = takeStep(listingWorkflow, 'close', status, ['service']);
    return { entity: 'listing', entityId: id, byUserId: null, isByOwner: false, note, ...step } as const;
  });
  await recordStatusEvent(work, ...events);
  await announceEach(
    work.tx,
    listings.map((each) => ({ ...watchersOf(each), curators: true, event: { topic: 'listing', listingId: each.id } })),
  );
  await work.tx
    .updateTable('listings')
    .set({ status: listingWorkflow.table.close.to, updatedAt: work.now })
    .where(sql<boolean>`id = any(${listings.map(({ id }) => id)}::uuid[])`)
    .execute();
}
