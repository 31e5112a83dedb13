import type { Expression } from 'kysely';
import { keysOf } from '../storage/file-keys.ts';
import type { FileNeeds } from './save-file.ts';

/**
 * Removes up to `limit` of the chosen files that nothing holds, and says how many.
 * The rows stay locked until their bytes are gone, so a failure is retried and nothing can start to use them.
 */
export function removeUnusedFiles(
  { db, store }: FileNeeds,
  chosen: Expression<boolean>,
  limit: number,
): Promise<number> {
  return db.transaction().execute(async (tx) => {
    const unused = tx
      .selectFrom('files')
      .select('id')
      .where(chosen)
      .where((row) =>
        row.not(row.exists(row.selectFrom('fileUses').select('fileId').whereRef('fileId', '=', 'files.id'))),
      )
      .limit(limit)
      .forUpdate()
      .skipLocked();
    const removed = await tx.deleteFrom('files').where('id', 'in', unused).returning(['id', 'kind']).execute();
    await Promise.all(removed.flatMap(keysOf).map((key) => store.delete(key)));
    return removed.length;
  });
}
