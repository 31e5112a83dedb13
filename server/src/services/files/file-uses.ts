import { sql } from 'kysely';
import type { FileHolder } from '../../shared/database/tables/files.ts';
import type { Work } from '../../shared/work.ts';

interface Holding {
  holder: FileHolder;
  holderId: string;
  /** Who may see these photos beside their owner and curators. */
  readerIds?: string[];
}

/** Records that something refers to these files, which keeps them from being cleaned up. */
export async function holdFiles({ tx }: Work, holding: Holding, fileIds: readonly string[]): Promise<void> {
  if (fileIds.length === 0) return;
  await tx
    .insertInto('fileUses')
    .values(fileIds.map((fileId) => ({ fileId, ...holding })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Lets go of the named files, or of all that the holder has. One that nothing holds is removed 30 days later. */
export async function releaseFiles(
  { tx, now }: Work,
  { holder, holderId }: Holding,
  fileIds?: readonly string[],
): Promise<void> {
  if (fileIds?.length === 0) return;
  await tx
    .with('released', (query) =>
      query
        .deleteFrom('fileUses')
        .where((row) => row.and({ holder, holderId }))
        .where(fileIds ? sql<boolean>`file_id = any(${fileIds}::uuid[])` : sql.lit(true))
        .returning('fileId'),
    )
    .updateTable('files')
    .set({ lastUsedAt: now })
    .where('id', 'in', (query) => query.selectFrom('released').select('fileId'))
    .execute();
}
