import { Refusal } from '#shared/http/refusal';
import type { Listing } from '#shared/listings/listing';
import { listingActions } from '#shared/listings/listing-workflow';
import type { Actor } from '../../shared/actor.ts';
import type { Work } from '../../shared/work.ts';
import { watchersOf } from '../access/ownership.ts';
import { lockOwnListing } from '../listings/editing.ts';
import { presentListing, saveListing } from '../listings/listing-rows.ts';
import { announce } from '../live/announce.ts';

/** The owner says that the offer stands. It does not move the listing up in "newest". */
export async function confirmListing(work: Work, actor: Actor, id: string): Promise<Listing> {
  const listing = await lockOwnListing(work, actor, id);
  if (!listingActions(listing, ['owner']).includes('confirm')) throw new Refusal('wrong_state');
  await announce(work.tx, watchersOf(listing), { topic: 'listing', listingId: id });
  return presentListing(await saveListing(work, id, { confirmedAt: work.now }), actor);
}
