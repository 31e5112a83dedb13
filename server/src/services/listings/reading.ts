import type { Page, PageQuery } from '#shared/http/page';
import { Refusal } from '#shared/http/refusal';
import type { Listing } from '#shared/listings/listing';
import { rolesInListing } from '#shared/listings/listing-workflow';
import type { StatusEvent } from '#shared/workflow/status-event';
import type { Actor } from '../../shared/actor.ts';
import type { Core } from '../../shared/core.ts';
import { listStatusEvents } from '../history/status-events.ts';
import type { Popularity } from '../popularity/popularity.ts';
import { findVisibleListing, presentListing } from './listing-rows.ts';

export async function viewListing(
  { db, popularity }: Pick<Core, 'db'> & { popularity: Popularity },
  actor: Actor | null,
  installId: string | undefined,
  id: string,
): Promise<Listing> {
  const listing = await findVisibleListing(db, actor, id);
  const viewer = actor ? `user ${actor.id}` : installId && `install ${installId}`;
  if (viewer && rolesInListing(listing.ownerId, actor).length === 0) popularity.countView(id, viewer);
  return presentListing(listing, actor);
}

export async function listingTimeline(
  { db }: Pick<Core, 'db'>,
  actor: Actor,
  id: string,
  query: PageQuery,
): Promise<Page<StatusEvent>> {
  const listing = await findVisibleListing(db, actor, id);
  if (rolesInListing(listing.ownerId, actor).length === 0) throw new Refusal('not_found');
  return listStatusEvents(db, id, query);
}
