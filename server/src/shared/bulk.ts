import { sql } from 'kysely';
import type { BulkResult } from '#shared/http/bulk-result';
import { Refusal } from '#shared/http/refusal';
import type { Language } from '#shared/language/language';
import { inBatches } from '../utils/batches.ts';
import { inTransaction, type Transactor, type Work } from './work.ts';

/** Few enough that search is served between transactions, and enough that their notifications are gathered into one. */
const IN_ONE_TRANSACTION = 5;

type Act = (work: Work, id: string) => Promise<unknown>;

async function refusalOf(work: Work, id: string, act: Act): Promise<Refusal | undefined> {
  await sql`savepoint one_of_many`.execute(work.tx);
  try {
    await act(work, id);
    return undefined;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await sql`rollback to one_of_many`.execute(work.tx);
    return error;
  }
}

/** Acts on each record once. A refusal undoes what was done to its own record, and to no other. */
export async function inBulk(core: Transactor, ids: string[], language: Language, act: Act): Promise<BulkResult> {
  const distinct = [...new Set(ids)];
  const refused: BulkResult['refused'] = [];
  for await (const batch of inBatches(distinct, IN_ONE_TRANSACTION)) {
    const ofBatch = await inTransaction(core, async (work) => {
      const replies: BulkResult['refused'] = [];
      for (const id of batch) {
        const refusal = await refusalOf(work, id, act);
        if (refusal) replies.push({ id, ...refusal.reply(language) });
      }
      return replies;
    });
    refused.push(...ofBatch);
  }
  return { doneCount: distinct.length - refused.length, refused };
}
