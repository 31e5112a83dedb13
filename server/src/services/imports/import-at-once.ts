import { Refusal } from '#shared/http/refusal';
import type { Import } from '#shared/imports/import';
import type { Text } from '#shared/language/language';
import { SECOND } from '#shared/time/durations';
import type { Actor } from '../../shared/actor.ts';
import { inTransaction } from '../../shared/work.ts';
import { holderOf, readUser } from '../accounts/profile.ts';
import type { ImportResult, WholeImport } from './dry-run.ts';
import { findImport, listImportRows, ownImport, presentImport } from './import-records.ts';
import { previewUpload, type ImportNeeds } from './preview.ts';
import { advanceImport } from './running/advance.ts';
import { startImport, submitImport } from './running/control.ts';

export type ImportProgress = Import['progress'] & { state: Import['state'] };

const STOPPED: Text = {
  en: 'The import was stopped. Run it again to finish',
  ru: 'Импорт остановлен. Запустите его снова',
};

export async function importerOf({ db, settings }: ImportNeeds, identifier: string): Promise<Actor> {
  const id = await holderOf(db, identifier);
  const user = id ? await readUser(db, settings, id) : undefined;
  if (!user?.consentAt)
    throw new Error(`${identifier} has no account yet. The owner must sign in and fill in the profile first`);
  if (user.suspendedReason !== null) throw new Error(`the account of ${identifier} is suspended`);
  return user;
}

async function resultOf({ db }: ImportNeeds, actor: Actor, summary: Import): Promise<ImportResult> {
  const rows: ImportResult['rows'] = [];
  for (let cursor: string | null | undefined; cursor !== null;) {
    const page = await listImportRows(db, actor, summary.id, { limit: 500, cursor });
    rows.push(...page.items);
    cursor = page.nextCursor;
  }
  return { rows, summary, submittedCount: summary.submittedCount, isWritten: summary.state === 'done' };
}

/**
 * Previews, writes and perhaps submits, without waiting for a worker. An interrupted import is finished first.
 * A preview that needs a second look is left unwritten unless `confirm` is set.
 */
export async function importAtOnce(
  needs: ImportNeeds,
  actor: Actor,
  { upload, submit, confirm, ...rest }: WholeImport & { submit: boolean; confirm: boolean },
  report: (progress: ImportProgress) => void,
): Promise<ImportResult> {
  const finish = async (id: string): Promise<Import> => {
    for (;;) {
      const isUnfinished = await advanceImport(needs, id, SECOND / 2);
      const now = await presentImport(needs.db, await ownImport(needs.db, actor, id));
      report({ ...now.progress, state: now.state });
      if (!isUnfinished) return now;
    }
  };
  const earlier = await findImport(needs.db, { of: actor });
  if (earlier?.state === 'running') await finish(earlier.id);

  const preview = await previewUpload(needs, actor, upload, rest);
  const { id, secondLook } = preview;
  if (secondLook && !confirm) return resultOf(needs, actor, preview);
  await inTransaction(needs, (work) => startImport(work, actor, id, secondLook?.key));
  let summary = await finish(id);
  if (submit && summary.state === 'done') {
    await inTransaction(needs, (work) => submitImport(work, actor, id));
    summary = await finish(id);
  }
  if (summary.state !== 'done') throw new Refusal('wrong_state', { text: STOPPED });
  return resultOf(needs, actor, summary);
}
