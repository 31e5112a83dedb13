import pMap from 'p-map';
import { found, Refusal } from '#shared/http/refusal';
import type { Actor } from '../../../shared/actor.ts';
import { inTransaction, type Work } from '../../../shared/work.ts';
import { inBatches } from '../../../utils/batches.ts';
import { giveWay } from '../../../utils/give-way.ts';
import { membershipIn } from '../../access/membership.ts';
import { readUser } from '../../accounts/profile.ts';
import { submitListing } from '../../listings/submissions.ts';
import { flushLater } from '../flush-later.ts';
import { discardUploads, findImport, uploadsOf, type BriefImport } from '../import-records.ts';
import { isUsersFault, textOf } from '../our-fault.ts';
import { photoStorer, type PhotoStorer } from '../photos/store-photos.ts';
import type { PlannedRow } from '../planning/plan-row.ts';
import type { ImportNeeds } from '../preview.ts';
import { recordRun } from '../sources/runs.ts';
import { finishRows, type Step } from './finish-rows.ts';
import { writeRows, type RowTask } from './write-rows.ts';

const ROWS_AT_ONCE = 5;
const PLAIN_ROWS_AT_ONCE = 25;
/** Reading the import, its owner and the next rows costs a fifth of a turn, so one reading serves several. */
const PLAIN_ROWS_READ = 100;
const PHOTOS_AT_ONCE = 3;

function refused(row: PlannedRow, refusal: Refusal, { step }: BriefImport): PlannedRow {
  const outcome = step === 'write' ? 'skipped' : row.outcome;
  return {
    ...row,
    outcome,
    isReady: false,
    isPriceRequest: false,
    hasFailed: true,
    needsAttention: true,
    problems: [...row.problems, { field: null, text: textOf(refusal) }],
  };
}

/** A new draft with no picture takes no lock and waits for nothing, so many can share a transaction and its statements. */
const isPlain = ({ listingId, write }: PlannedRow): boolean =>
  listingId === null && write !== undefined && !write.photos && !write.floorPlan;

/** The import's owner, unless they are suspended or have left its company. */
async function unbarredOwnerOf(
  { db, settings }: ImportNeeds,
  { ownerId, options }: BriefImport,
): Promise<Actor | undefined> {
  const actor = await readUser(db, settings, ownerId);
  const isBarred = actor.suspendedReason !== null || (options.companyId && !membershipIn(actor, options.companyId));
  return isBarred ? undefined : actor;
}

async function doRows(needs: ImportNeeds, record: BriefImport, rows: PlannedRow[], act: Step): Promise<void> {
  try {
    await inTransaction(needs, async (work) => {
      if (rows.every(isPlain)) await flushLater(work);
      await finishRows(work, record, rows, act);
    });
  } catch (error) {
    if (!isUsersFault(error)) throw error;
    // The rows are not to blame, and the import is about to stop.
    if (!(await unbarredOwnerOf(needs, record))) return;
    if (rows.length > 1) for await (const one of inBatches(rows, 1)) await doRows(needs, record, one, act);
    else {
      const refuse: Step = (_, open) => Promise.resolve(open.map((row) => refused(row, error, record)));
      await inTransaction(needs, (work) => finishRows(work, record, rows, refuse));
    }
  }
}

/** Stores the rows' photos, which no transaction may wait for, and gives the step that writes or submits rows. */
async function stepFor(record: BriefImport, actor: Actor, rows: PlannedRow[], store: PhotoStorer): Promise<Step> {
  if (record.step === 'submit') {
    return async (work, open) => {
      for (const { listingId } of open) if (listingId) await submitListing(work, actor, listingId);
      return open;
    };
  }
  await pMap(
    rows.flatMap(({ write }) => write?.photos ?? []),
    store,
    { concurrency: PHOTOS_AT_ONCE },
  );
  const tasks: RowTask[] = [];
  for (const row of rows) {
    const write = found(row.write);
    const photos = await Promise.all((write.photos ?? []).map(store));
    tasks.push({ row, write, photos, floorPlan: write.floorPlan ? await store(write.floorPlan) : undefined });
  }
  return (work, open) =>
    writeRows(
      work,
      actor,
      record,
      tasks.filter(({ row }) => open.includes(row)),
    );
}

async function end(work: Work, record: BriefImport, state: 'done' | 'stopped'): Promise<void> {
  const { id, planId, step } = record;
  const ended = await work.tx
    .updateTable('imports')
    .set({ state })
    .where((row) => row.and({ id, planId, step, state: 'running' }))
    .returning(['fileId', 'archive'])
    .executeTakeFirst();
  if (ended) await recordRun(work, { ...record, state });
  if (ended && state === 'done') await discardUploads(work.tx, uploadsOf(ended));
}

async function advance(needs: ImportNeeds, id: string, milliseconds: number): Promise<boolean> {
  const deadline = performance.now() + milliseconds;
  let store: PhotoStorer | undefined;
  let limit = ROWS_AT_ONCE;
  do {
    const record = await findImport(needs.db, { id });
    if (record?.state !== 'running') return false;
    const actor = await unbarredOwnerOf(needs, record);
    const pending = await needs.db
      .selectFrom('importRows')
      .select('plan')
      .where('importId', '=', id)
      .where((row) => row.ref('isPending'))
      .orderBy('index')
      .limit(limit)
      .execute();
    if (pending.length === 0 || !actor) {
      await inTransaction(needs, (work) => end(work, record, pending.length === 0 ? 'done' : 'stopped'));
      return false;
    }

    store ??= photoStorer(needs, actor.id);
    const rows = pending.map(({ plan }) => JSON.parse(plan) as PlannedRow);
    const firstOther = rows.findIndex((row) => !isPlain(row));
    const taken = firstOther < 0 ? rows : rows.slice(0, firstOther || ROWS_AT_ONCE);
    const act = await stepFor(record, actor, taken, store);
    await giveWay();
    for await (const batch of inBatches(taken, firstOther === 0 ? 1 : PLAIN_ROWS_AT_ONCE))
      await doRows(needs, record, batch, act);
    await giveWay();
    limit = firstOther < 0 ? PLAIN_ROWS_READ : ROWS_AT_ONCE;
  } while (performance.now() < deadline);
  return true;
}

/**
 * Works on a running import for about `milliseconds`, and says whether any is left.
 * After a fault of ours the row stays pending, and the import says why until a later try gets past it.
 */
export async function advanceImport(needs: ImportNeeds, id: string, milliseconds: number): Promise<boolean> {
  try {
    return await advance(needs, id, milliseconds);
  } catch (error) {
    const delay = JSON.stringify(textOf(error instanceof Refusal ? error : new Refusal('internal')));
    // The database may be what failed.
    await Promise.allSettled([needs.db.updateTable('imports').set({ delay }).where('id', '=', id).execute()]);
    throw error;
  }
}
