import { Refusal } from '#shared/http/refusal';
import type { Listing } from '#shared/listings/listing';
import { changedFacts, type ListingFacts } from '#shared/listings/listing-facts';
import { differsOnlyInTerms, termsOf } from '#shared/price-requests/price-terms';
import type { Actor } from '../../../shared/actor.ts';
import type { Work } from '../../../shared/work.ts';
import { changeListing, lockOwnListing } from '../../listings/editing.ts';
import { presentListing, requireRevision } from '../../listings/listing-rows.ts';
import { backToDraft, submitListing } from '../../listings/submissions.ts';
import { requestPrices } from '../../price-requests/request-prices.ts';
import type { RowWrite } from '../planning/plan-row.ts';

export interface Applied {
  listing: Listing;
  isPriceRequest?: boolean;
}

/** Gives a listing its row's facts in the way that its owner would, which depends on its status and on what changes. */
export async function applyFacts(
  work: Work,
  actor: Actor,
  id: string,
  { revision = 0, waitingTerms, relists }: RowWrite,
  given: Partial<ListingFacts>,
): Promise<Applied> {
  const stored = await lockOwnListing(work, actor, id);
  const isRelisted = relists === true && stored.status === 'archived';
  const listing = isRelisted ? await backToDraft(work, actor, id, 'relist') : presentListing(stored, actor);
  const asked = { ...listing, ...waitingTerms };
  if (changedFacts(asked, { ...asked, ...given }).length === 0) return { listing };
  requireRevision(stored, revision);

  const facts = { ...waitingTerms, ...given };
  if (differsOnlyInTerms(listing, facts)) {
    const outcome = (await requestPrices(work, actor, [{ listingId: id, terms: termsOf(facts) }])).get(id);
    if (outcome instanceof Refusal) throw outcome;
    return { listing, isPriceRequest: outcome === 'requested' || outcome === 'withdrawn' };
  }
  if (listing.status !== 'in_review') return { listing: await changeListing(work, actor, id, facts) };
  // A listing in review is locked.
  await backToDraft(work, actor, id, 'withdraw');
  await changeListing(work, actor, id, facts);
  return { listing: await submitListing(work, actor, id) };
}
