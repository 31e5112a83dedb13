import { sql } from 'kysely';
import type { Work } from '../../../shared/work.ts';
import type { BriefImport } from '../import-records.ts';
import { marksOf, type PlannedRow } from '../planning/plan-row.ts';

/** Gives the rows as they turned out. */
export type Step = (work: Work, rows: PlannedRow[]) => Promise<PlannedRow[]>;

/**
 * Does each row's step exactly once, however many processes are at it: the step and its mark share a transaction.
 * Nothing is done if the import was stopped, replaced or has moved on.
 */
export async function finishRows(
  work: Work,
  { id, feedId, planId, step }: BriefImport,
  rows: PlannedRow[],
  act: Step,
): Promise<void> {
  const live = await work.tx
    .updateTable('imports')
    .set({ updatedAt: work.now, delay: null })
    .where((row) => row.and({ id, planId, step, state: 'running' }))
    .returning('id')
    .executeTakeFirst();
  if (!live) return;
  const pending = await work.tx
    .selectFrom('importRows')
    .select('index')
    .where((row) => row.and({ importId: id, isPending: true }))
    .where(
      'index',
      'in',
      rows.map(({ index }) => index),
    )
    .execute();
  if (pending.length === 0) return;

  const done = await act(
    work,
    rows.filter((row) => pending.some(({ index }) => index === row.index)),
  );
  if (done.some(({ hasFailed }) => hasFailed))
    await work.tx.updateTable('imports').set({ hasFailures: true }).where('id', '=', id).execute();
  const whenReady = step === 'submit' || feedId !== null ? 'sent' : 'ready';
  const marks = done.map(({ write, ...row }) => ({ importId: id, ...marksOf(row, whenReady) }));
  await work.tx
    .insertInto('importRows')
    .values(marks)
    .onConflict((conflict) =>
      conflict.columns(['importId', 'index']).doUpdateSet({
        isPending: false,
        outcome: sql`excluded.outcome`,
        attention: sql`excluded.attention`,
        review: sql`excluded.review`,
        plan: sql`excluded.plan`,
      }),
    )
    .execute();
}
