import { found, Refusal } from '#shared/http/refusal';
import type { Import, SecondLook } from '#shared/imports/import';
import { describeSweepingChange } from '#shared/imports/second-look';
import type { Actor } from '../../../shared/actor.ts';
import type { Job } from '../../../shared/jobs.ts';
import type { Work } from '../../../shared/work.ts';
import { requireMember } from '../../access/membership.ts';
import { ownImport, presentImport, type BriefImport } from '../import-records.ts';
import { recordRun } from '../sources/runs.ts';
import { teachSource } from '../sources/source-records.ts';

/** A slice of a running import. Each slice queues the next, so imports take turns and a restart loses little. */
export const advanceJob: Job<{ id: string }> = { name: 'advance-import', queue: { retryLimit: 3 } };

type Change = Partial<Pick<BriefImport, 'state' | 'step' | 'stepTotal' | 'sourceId'>>;

async function save(work: Work, record: BriefImport, change: Change): Promise<Import> {
  const { tx, now } = work;
  await tx
    .updateTable('imports')
    .set({ ...change, updatedAt: now })
    .where('id', '=', record.id)
    .execute();
  if (change.state) await recordRun(work, { ...record, ...change });
  return presentImport(tx, { ...record, ...change });
}

function requireSecondLook(secondLook: SecondLook | null, confirm: string | undefined): void {
  if (!secondLook || secondLook.key === confirm) return;
  const changes = secondLook.changes.map(describeSweepingChange);
  const text = {
    en: `${changes.map(({ en }) => en).join('. ')}. Check the preview and confirm it`,
    ru: `${changes.map(({ ru }) => ru).join('. ')}. Проверьте предпросмотр и подтвердите`,
  };
  throw new Refusal('import_needs_second_look', { text });
}

/** Starts a preview, or resumes what was stopped. Asking twice is asking once. */
export async function startImport(work: Work, actor: Actor, id: string, confirm?: string): Promise<Import> {
  const record = await ownImport(work.tx, actor, id, true);
  if (record.state === 'planning') throw new Refusal('wrong_state');
  if (record.state !== 'preview') return save(work, record, record.state === 'done' ? {} : { state: 'running' });
  const summary = found(record.summary ?? undefined);
  if (record.options.companyId) requireMember(actor, record.options.companyId);
  requireSecondLook(summary.secondLook, confirm);
  return save(work, record, { state: 'running', sourceId: await teachSource(work, actor, { ...record, summary }) });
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
