import { Refusal } from '#shared/http/refusal';
import type { Listing } from '#shared/listings/listing';
import { factsOf } from '#shared/listings/listing-facts';
import type { Actor } from '../../shared/actor.ts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import type { Work } from '../../shared/work.ts';
import { holdFiles } from '../files/file-uses.ts';
import { picturesOf } from './listing-photos.ts';
import { lockVisibleListing, presentListing } from './listing-rows.ts';
import { allowedStep, takeListingStep } from './listing-step.ts';
import { submissionProblems } from './submission-check.ts';

async function requireProvedPhone({ tx }: Work, actor: Actor): Promise<void> {
  const proved = tx.selectFrom('identities').where((row) => row.and({ userId: actor.id, method: 'phone' }));
  if (!(await proved.select('userId').executeTakeFirst())) throw new Refusal('phone_not_proved');
}

/** Puts a locked listing in the queue, and keeps its facts as the revision that a curator will decide on. */
export async function sendToReview(
  work: Work,
  actor: Actor,
  listing: ListingRow,
  action: 'submit' | 'revise',
): Promise<ListingRow> {
  allowedStep(actor, listing, action);
  if (work.settings.REQUIRE_PROVED_PHONE) await requireProvedPhone(work, actor);
  const facts = factsOf(listing);
  const fields = submissionProblems(work.settings, facts);
  if (Object.keys(fields).length > 0) throw new Refusal('invalid', { fields });

  const revision = listing.revision + 1;
  await work.tx
    .insertInto('listingRevisions')
    .values({ listingId: listing.id, revision, facts: JSON.stringify(facts), submittedAt: work.now })
    .execute();
  await holdFiles(work, { holder: 'revision', holderId: listing.id }, picturesOf(listing));
  const update = { revision, submittedAt: work.now, curatorRemark: null, fieldRemarks: '{}' };
  return takeListingStep(work, actor, listing, action, { update });
}

export async function submitListing(work: Work, actor: Actor, id: string): Promise<Listing> {
  return presentListing(await sendToReview(work, actor, await lockVisibleListing(work, actor, id), 'submit'), actor);
}

export async function backToDraft(
  work: Work,
  actor: Actor,
  id: string,
  action: 'withdraw' | 'relist',
): Promise<Listing> {
  return presentListing(await takeListingStep(work, actor, await lockVisibleListing(work, actor, id), action), actor);
}
