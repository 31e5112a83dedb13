import { Refusal } from '#shared/http/refusal';
import { factsOf } from '#shared/listings/listing-facts';
import { derivedPrices } from '#shared/listings/prices';
import type { Actor } from '../../shared/actor.ts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import type { PriceRequestRow } from '../../shared/database/tables/price-requests.ts';
import type { Work } from '../../shared/work.ts';
import { recipientsOf, requireRole } from '../access/ownership.ts';
import { recordStatusEvent } from '../history/status-events.ts';
import { lockListing, saveListing } from '../listings/listing-rows.ts';
import { carryRecheck } from '../listings/revisions.ts';
import { notify, type Notice } from '../notifications/notify.ts';
import { endRequest } from '../price-requests/request-rows.ts';
import { priceHistoryAfter, recordApproval } from './publishing.ts';

async function lockListingOf(work: Work, curator: Actor, id: string): Promise<ListingRow> {
  const request = await work.tx.selectFrom('priceRequests').select('listingId').where('id', '=', id).executeTakeFirst();
  if (!request) throw new Refusal('price_request_ended');
  const listing = await lockListing(work, request.listingId);
  requireRole(listing, curator, 'curator');
  return listing;
}

function noticeOf(curator: Actor, listing: ListingRow, { terms, earlierTerms }: PriceRequestRow): Omit<Notice, 'kind'> {
  const { id: listingId, title, dealKind } = listing;
  const prices = { price: terms.price, earlierPrice: earlierTerms.price, dealKind };
  return { to: recipientsOf(listing), by: curator.id, listingId, title, ...prices };
}

/** The new terms become an approved revision, as an edit does, but the listing never leaves search. */
export async function approvePrice(work: Work, curator: Actor, id: string): Promise<void> {
  const listing = await lockListingOf(work, curator, id);
  const request = await endRequest(work, curator, listing, id, { status: 'approved' });
  const facts = { ...factsOf(listing), ...request.terms };
  const revision = listing.revision + 1;
  await work.tx
    .insertInto('listingRevisions')
    .values({ listingId: listing.id, revision, facts: JSON.stringify(facts), submittedAt: request.createdAt })
    .execute();
  const step = { from: 'published', to: 'published', byUserId: curator.id };
  await recordStatusEvent(work, { entity: 'listing', entityId: listing.id, ...step });
  await carryRecheck(work, listing, revision);
  const repriced = await saveListing(work, listing.id, {
    ...request.terms,
    ...derivedPrices(facts),
    revision,
    priceHistory: JSON.stringify(await priceHistoryAfter(work, { ...listing, ...facts })),
  });

  await recordApproval(work, curator, repriced);
  await notify(work, { kind: 'price_approved', ...noticeOf(curator, listing, request) });
}

export async function refusePrice(work: Work, curator: Actor, id: string, reason: string): Promise<void> {
  const listing = await lockListingOf(work, curator, id);
  const request = await endRequest(work, curator, listing, id, { status: 'refused', reason });
  await notify(work, { kind: 'price_refused', ...noticeOf(curator, listing, request), note: reason });
}
