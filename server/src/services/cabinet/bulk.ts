import { setImmediate } from 'node:timers/promises';
import type { Bulk, BulkAction, BulkResult } from '#shared/cabinet/cabinet-api';
import { Refusal } from '#shared/http/refusal';
import type { Language } from '#shared/language/language';
import type { Listing } from '#shared/listings/listing';
import { factsOf } from '#shared/listings/listing-facts';
import type { Actor } from '../../shared/actor.ts';
import { inTransaction, type Transactor, type Work } from '../../shared/work.ts';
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

/** One transaction for each listing, so that search is served between them. */
export async function actInBulk(
  core: Transactor,
  actor: Actor,
  { action, ids }: Bulk,
  language: Language,
): Promise<BulkResult> {
  const result: BulkResult = { doneCount: 0, refused: [] };
  for (const id of new Set(ids)) {
    try {
      await inTransaction(core, async (work) => {
        // A curator could archive another's listing, but not from their own cabinet.
        await lockOwnListing(work, actor, id);
        await ACTIONS[action](work, actor, id);
      });
      result.doneCount++;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      result.refused.push({ id, ...error.reply(language) });
    }
    await setImmediate();
  }
  return result;
}

/** The copy is other premises, so it leaves the cadastral facts behind. */
export async function copyListing(work: Work, actor: Actor, id: string): Promise<Listing> {
  const facts = factsOf(await lockOwnListing(work, actor, id));
  return createListing(work, actor, { ...facts, cadastralNumber: null, cadastralValue: null });
}
