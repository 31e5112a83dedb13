import type { Bulk, BulkAction } from '#shared/cabinet/cabinet-api';
import type { BulkResult } from '#shared/http/bulk-result';
import type { Language } from '#shared/language/language';
import type { Listing } from '#shared/listings/listing';
import { factsOf } from '#shared/listings/listing-facts';
import type { Actor } from '../../shared/actor.ts';
import { inBulk } from '../../shared/bulk.ts';
import type { Transactor, Work } from '../../shared/work.ts';
import { archiveListing } from '../archiving/archiving.ts';
import { createListing, deleteDraft, lockOwnListing } from '../listings/editing.ts';
import { submitListing } from '../listings/submissions.ts';
import { confirmListing } from '../trust/confirmation.ts';

const ACTIONS: Record<BulkAction, (work: Work, actor: Actor, id: string) => Promise<unknown>> = {
  submit: submitListing,
  confirm: confirmListing,
  archive: archiveListing,
  delete: deleteDraft,
};

export function actInBulk(
  core: Transactor,
  actor: Actor,
  { action, ids }: Bulk,
  language: Language,
): Promise<BulkResult> {
  return inBulk(core, ids, language, async (work, id) => {
    // A curator could archive another's listing, but not from their own cabinet.
    await lockOwnListing(work, actor, id);
    await ACTIONS[action](work, actor, id);
  });
}

/** The copy is other premises, so it leaves the cadastral facts behind. */
export async function copyListing(work: Work, actor: Actor, id: string): Promise<Listing> {
  const listing = await lockOwnListing(work, actor, id);
  const facts = { ...factsOf(listing), cadastralNumber: null, cadastralValue: null };
  return createListing(work, actor, facts, { companyId: listing.companyId });
}
