import { Refusal } from '#shared/http/refusal';
import type { Import } from '#shared/imports/import';
import type { Actor } from '../../../shared/actor.ts';
import type { Job } from '../../../shared/jobs.ts';
import type { Work } from '../../../shared/work.ts';
import { ownImport, presentImport, type BriefImport } from '../import-records.ts';

/** A slice of a running import. Each slice queues the next, so imports take turns and a restart loses little. */
export const advanceJob: Job<{ id: string }> = { name: 'advance-import', queue: { retryLimit: 3 } };

type Change = Partial<Pick<BriefImport, 'state' | 'step' | 'stepTotal'>>;

async function save({ tx, now }: Work, record: BriefImport, change: Change): Promise<Import> {
  await tx
    .updateTable('imports')
    .set({ ...change, updatedAt: now })
    .where('id', '=', record.id)
    .execute();
  return presentImport(tx, { ...record, ...change });
}

/** Starts a preview, or resumes what was stopped. Asking twice is asking once. */
export async function startImport(work: Work, actor: Actor, id: string): Promise<Import> {
  const record = await ownImport(work.tx, actor, id, true);
  if (record.state === 'planning') throw new Refusal('wrong_state');
  return save(work, record, record.state === 'done' ? {} : { state: 'running' });
}

export async function submitImport(work: Work, actor: Actor, id: string): Promise<Import> {
  const record = await ownImport(work.tx, actor, id, true);
  if (record.state === 'running' && record.step === 'submit') return presentImport(work.tx, record);
  if (record.state !== 'done') throw new Refusal('wrong_state');
  const { numUpdatedRows } = await work.tx
    .updateTable('importRows')
    .set({ isPending: true })
    .where((row) => row.and({ importId: id, review: 'ready' }))
    .executeTakeFirstOrThrow();
  return save(work, record, { state: 'running', step: 'submit', stepTotal: Number(numUpdatedRows) });
}

export async function stopImport(work: Work, actor: Actor, id: string): Promise<Import> {
  const record = await ownImport(work.tx, actor, id, true);
  return save(work, record, record.state === 'running' ? { state: 'stopped' } : {});
}

/** Has a worker carry the import on. A command does the work itself instead. */
export async function inBackground(work: Work, started: Import): Promise<Import> {
  await work.jobs.send(work.tx, advanceJob, { id: started.id });
  return started;
}
