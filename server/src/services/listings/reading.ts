import type { Page, PageQuery } from '#shared/http/page';
import type { Listing } from '#shared/listings/listing';
import type { StatusEvent } from '#shared/workflow/status-event';
import type { Actor } from '../../shared/actor.ts';
import type { Core } from '../../shared/core.ts';
import { isInsider, requireInsider } from '../access/listing-access.ts';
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
  if (viewer && !isInsider(listing, actor)) popularity.countView(id, viewer);
  return presentListing(listing, actor);
}

export async function listingTimeline(
  { db }: Pick<Core, 'db'>,
  actor: Actor,
  id: string,
  query: PageQuery,
): Promise<Page<StatusEvent>> {
  requireInsider(await findVisibleListing(db, actor, id), actor);
  return listStatusEvents(db, id, query);
}
