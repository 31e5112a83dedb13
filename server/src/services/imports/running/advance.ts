import { setImmediate } from 'node:timers/promises';
import pMap from 'p-map';
import { Refusal } from '#shared/http/refusal';
import type { Actor } from '../../../shared/actor.ts';
import { inTransaction, type Work } from '../../../shared/work.ts';
import { readUser } from '../../accounts/profile.ts';
import { submitListing } from '../../listings/submissions.ts';
import { discardUploads, findImport, uploadsOf, type BriefImport } from '../import-records.ts';
import type { FetchRules } from '../photos/fetch-photo.ts';
import { photoStorer } from '../photos/store-photos.ts';
import type { PlannedRow } from '../planning/plan-row.ts';
import type { ImportNeeds } from '../preview.ts';
import { writeRow, type RowPictures } from './write-row.ts';

const ROWS_AT_ONCE = 5;
const PHOTOS_AT_ONCE = 3;

type Step = (work: Work) => Promise<PlannedRow>;

/**
 * Does a row's step exactly once, however many processes are at it: the step and its mark share a transaction.
 * Nothing is done if the import was stopped, replaced or has moved on.
 */
async function settle(work: Work, { id, planId, step }: BriefImport, index: number, act: Step): Promise<void> {
  const live = await work.tx
    .updateTable('imports')
    .set({ updatedAt: work.now })
    .where((row) => row.and({ id, planId, step, state: 'running' }))
    .returning('id')
    .executeTakeFirst();
  const key = { importId: id, index, isPending: true };
  const pending =
    live &&
    (await work.tx
      .selectFrom('importRows')
      .select('index')
      .where((row) => row.and(key))
      .executeTakeFirst());
  if (!pending) return;

  const { write, ...done } = await act(work);
  const review = done.isReady ? (step === 'submit' ? 'sent' : 'ready') : null;
  await work.tx
    .updateTable('importRows')
    .set({ isPending: false, outcome: done.outcome, review, plan: JSON.stringify(done) })
    .where((row) => row.and(key))
    .execute();
}

function refused(row: PlannedRow, refusal: Refusal, { step }: BriefImport): PlannedRow {
  const text = { en: refusal.reply('en').message, ru: refusal.reply('ru').message };
  const outcome = step === 'write' ? 'skipped' : row.outcome;
  return { ...row, outcome, isReady: false, problems: [...row.problems, { field: null, text }] };
}

async function doRow(
  needs: ImportNeeds,
  record: BriefImport,
  actor: Actor,
  row: PlannedRow,
  pictures: RowPictures,
): Promise<void> {
  const act: Step = async (work) => {
    if (row.write) return writeRow(work, actor, row, row.write, pictures);
    if (row.listingId) await submitListing(work, actor, row.listingId);
    return row;
  };
  try {
    await inTransaction(needs, (work) => settle(work, record, row.index, act));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await inTransaction(needs, (work) =>
      settle(work, record, row.index, () => Promise.resolve(refused(row, error, record))),
    );
  }
}

async function end({ tx }: Work, { id, planId, step }: BriefImport, state: 'done' | 'stopped'): Promise<void> {
  const ended = await tx
    .updateTable('imports')
    .set({ state })
    .where((row) => row.and({ id, planId, step, state: 'running' }))
    .returning(['fileId', 'archive'])
    .executeTakeFirst();
  if (ended && state === 'done') await discardUploads(tx, uploadsOf(ended));
}

/** Works on a running import for about `milliseconds`, and says whether any is left. */
export async function advanceImport(
  needs: ImportNeeds,
  id: string,
  milliseconds: number,
  rules: FetchRules = {},
): Promise<boolean> {
  const deadline = performance.now() + milliseconds;
  let store: ReturnType<typeof photoStorer> | undefined;
  do {
    const record = await findImport(needs.db, { id });
    if (record?.state !== 'running') return false;
    const actor = await readUser(needs.db, needs.settings, record.ownerId);
    const pending = await needs.db
      .selectFrom('importRows')
      .select('plan')
      .where('importId', '=', id)
      .where((row) => row.ref('isPending'))
      .orderBy('index')
      .limit(ROWS_AT_ONCE)
      .execute();
    if (pending.length === 0 || actor.suspendedReason !== null) {
      await inTransaction(needs, (work) => end(work, record, pending.length === 0 ? 'done' : 'stopped'));
      return false;
    }

    const stored = (store ??= photoStorer(needs, actor.id, rules));
    const rows = pending.map(({ plan }) => JSON.parse(plan) as PlannedRow);
    await pMap(
      rows.flatMap(({ write }) => write?.photos ?? []),
      stored,
      { concurrency: PHOTOS_AT_ONCE },
    );
    for (const row of rows) {
      const { photos = [], floorPlan } = row.write ?? {};
      const pictures = {
        photos: await Promise.all(photos.map(stored)),
        floorPlan: floorPlan ? await stored(floorPlan) : undefined,
      };
      await doRow(needs, record, actor, row, pictures);
      // The embedded database answers without ever yielding to the network.
      await setImmediate();
    }
  } while (performance.now() < deadline);
  return true;
}
