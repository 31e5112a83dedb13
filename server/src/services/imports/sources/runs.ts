import type { Page, PageQuery } from '#shared/http/page';
import type { ImportRun } from '#shared/imports/import-source';
import type { Text } from '#shared/language/language';
import type { Actor } from '../../../shared/actor.ts';
import type { Database } from '../../../shared/database/database.ts';
import { newestFirst, readPage, TimeCursor } from '../../../shared/paging.ts';
import type { Work } from '../../../shared/work.ts';
import { tallyRows, type BriefImport } from '../import-records.ts';
import { ownSource } from './source-records.ts';

const RUNS_KEPT = 50;

const STOPPED: Text = { en: 'Stopped before the end', ru: 'Остановлен, не дойдя до конца' };

/** Keeps the state of an import's writing in its source's history, which outlives the import. */
export async function recordRun({ tx, now }: Work, record: BriefImport): Promise<void> {
  const { id, feedId, sourceId, fileName, state, step, delay } = record;
  // A feed keeps a history of its own.
  if (feedId !== null || sourceId === null || step !== 'write') return;
  const { finishedCounts, attentionCount } = await tallyRows(tx, id);
  const result = {
    finishedAt: state === 'running' ? null : now,
    counts: JSON.stringify(finishedCounts),
    attentionCount,
    problem: state === 'stopped' ? JSON.stringify(delay ?? STOPPED) : null,
  };
  await tx
    .insertInto('importRuns')
    .values({ ...result, id, sourceId, fileName, startedAt: now })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(result))
    .execute();
  const runs = tx.selectFrom('importRuns').select('id').where('sourceId', '=', sourceId);
  await tx.deleteFrom('importRuns').where('id', 'in', runs.orderBy('startedAt', 'desc').offset(RUNS_KEPT)).execute();
}

export async function listRuns(
  db: Database,
  actor: Actor,
  sourceId: string,
  query: PageQuery,
): Promise<Page<ImportRun>> {
  await ownSource(db, actor, sourceId);
  return readPage(
    query,
    TimeCursor,
    (after, limit) =>
      db
        .selectFrom('importRuns')
        .selectAll()
        .where('sourceId', '=', sourceId)
        .$call(newestFirst('startedAt', 'id', after))
        .limit(limit)
        .execute(),
    ({ startedAt, id }) => [startedAt, id],
  );
}
