import { sql } from 'kysely';
import type { Lease } from '#shared/leases/lease';
import { rentOn } from '#shared/leases/lease-course';
import type { Listing } from '#shared/listings/listing';
import { EMPTY_FACTS, factsOf, type ListingFacts } from '#shared/listings/listing-facts';
import { addDays } from '#shared/time/calendar-days';
import type { Actor } from '../../shared/actor.ts';
import type { Work } from '../../shared/work.ts';
import { photosOpenTo } from '../access/listing-access.ts';
import { hasSameOwnerAs } from '../access/ownership.ts';
import { changeListing, createListing, lockOwnListing } from '../listings/editing.ts';
import { picturesOf } from '../listings/listing-photos.ts';
import { presentListing } from '../listings/listing-rows.ts';
import { submissionProblems } from '../listings/submission-check.ts';
import { backToDraft, submitListing } from '../listings/submissions.ts';
import { saveLease } from './lease-rows.ts';
import { takeLeaseTurn, type LeaseTurn } from './lease-turn.ts';

/** The premises are offered at the rent that the lease ends on. */
function offerAfter(lease: Lease): Pick<ListingFacts, 'dealKind' | 'price' | 'availableFrom'> {
  return { dealKind: 'rent', price: rentOn(lease, lease.endDate) || null, availableFrom: addDays(lease.endDate, 1) };
}

/** A listing that is already back keeps its price, which its owner may have chosen since. */
async function bringBack({ work, actor, lease }: LeaseTurn, id: string): Promise<Listing> {
  const [listing, offer] = [await lockOwnListing(work, actor, id), offerAfter(lease)];
  if (listing.status === 'archived') {
    await backToDraft(work, actor, id, 'relist');
    return changeListing(work, actor, id, offer);
  }
  if (listing.availableFrom === offer.availableFrom) return presentListing(listing, actor);
  if (listing.status === 'in_review') await backToDraft(work, actor, id, 'withdraw');
  return changeListing(work, actor, id, { availableFrom: offer.availableFrom });
}

/** Years may have passed since the deal, so its building and its pictures may be gone. */
async function listAnew({ work, actor, row, lease }: LeaseTurn): Promise<Listing> {
  // A deal may be older than some facts.
  const [premises, { companyId }] = [{ ...EMPTY_FACTS, ...row.premises }, row];
  const holder = { ownerId: actor.id, companyId };
  const pictures = await work.tx
    .selectFrom('files')
    .select('id')
    .where(sql<boolean>`id = any(${picturesOf(premises)}::uuid[])`)
    .where(photosOpenTo(holder))
    .execute();
  const isKept = (fileId: string | null): boolean => pictures.some(({ id }) => id === fileId);
  const building = await work.tx
    .selectFrom('buildings')
    .select('id')
    .where('id', '=', premises.buildingId)
    .where(hasSameOwnerAs(holder))
    .executeTakeFirst();
  const facts = {
    ...premises,
    ...offerAfter(lease),
    photos: premises.photos.filter(isKept),
    floorPlan: isKept(premises.floorPlan) ? premises.floorPlan : null,
    buildingId: building?.id ?? null,
  };
  return createListing(work, actor, facts, { companyId });
}

/** Asking again gives the same listing, with its day brought in line with the lease. */
export async function reletPremises(work: Work, actor: Actor, id: string): Promise<Listing> {
  const turn = await takeLeaseTurn(work, actor, id, 'relet');
  const { offerListingId } = turn.row;
  const listing = await (offerListingId ? bringBack(turn, offerListingId) : listAnew(turn));
  await saveLease(work, id, { offerListingId: listing.id });
  const isComplete = Object.keys(submissionProblems(work.settings, factsOf(listing))).length === 0;
  return listing.status === 'draft' && isComplete ? submitListing(work, actor, listing.id) : listing;
}
