import { OUTCOMES } from '#shared/imports/import';
import { shifted } from '#shared/time/durations';
import type { Core } from '../../../shared/core.ts';
import { inTransaction, type Work } from '../../../shared/work.ts';
import { findImport, tallyRows } from '../../imports/import-records.ts';
import { isUsersFault, textOf } from '../../imports/our-fault.ts';
import type { ImportNeeds } from '../../imports/preview.ts';
import { advanceImport } from '../../imports/running/advance.ts';
import { lockFeed, type FeedRecord } from '../feed-records.ts';
import { openRun, type RunRecord } from '../run-records.ts';
import { STALLED_AFTER } from '../timetable.ts';
import { confirmPresent, countKeptForDeals, withdrawGone } from './presence.ts';
import { problemTexts } from './problem-texts.ts';
import { readRun } from './read-run.ts';
import { endRun, giveUp, saveFeed, saveRun, stepOf } from './run-steps.ts';
import { runnerOf } from './runner.ts';
import { hashCircumstances } from './sameness.ts';

export type FeedNeeds = ImportNeeds & Pick<Core, 'log'>;

/** A reply that kills the process that reads it is not tried for ever. */
const MAX_ATTEMPTS = 3;

interface Turn {
  feed: FeedRecord;
  run: RunRecord;
}

/** One process reads a run. Any number may write it, since each row and each step is done once. */
async function takeTurn(work: Work, feedId: string): Promise<Turn | undefined> {
  const feed = await lockFeed(work.tx, feedId);
  const run = await openRun(work.tx, feedId);
  if (!feed || !run) return undefined;
  if (run.state === 'reading' && run.updatedAt > shifted(work.now, -STALLED_AFTER)) return undefined;
  const taken = run.state === 'writing' ? {} : ({ state: 'reading', attempt: run.attempt + 1 } as const);
  await saveRun(work, run.id, taken);
  return { feed, run: { ...run, ...taken, updatedAt: work.now.toISOString() } };
}

async function read(needs: FeedNeeds, { feed, run }: Turn): Promise<unknown> {
  if (run.attempt > MAX_ATTEMPTS) return giveUp(needs, run, problemTexts.ourFault);
  try {
    const actor = await runnerOf(needs, feed);
    return await (actor ? readRun(needs, actor, feed, run) : giveUp(needs, run, problemTexts.barred));
  } catch (error) {
    if (isUsersFault(error)) return giveUp(needs, run, textOf(error));
    needs.log.error({ err: error, feedId: feed.id }, 'feed failed');
    return giveUp(needs, run, problemTexts.ourFault);
  }
}

async function finish(work: Work, feed: FeedRecord, run: RunRecord): Promise<void> {
  const reading = await findImport(work.tx, { feedId: feed.id });
  if (reading?.state !== 'done') return endRun(work, feed, { ...run, problem: problemTexts.stopped });
  const { finishedCounts, priceRequestCount, attentionCount } = await tallyRows(work.tx, reading.id);
  const counts = { ...run.counts, keptForDeals: await countKeptForDeals(work, feed) };
  // A run that found nothing changed has no import of its own.
  if (reading.id === run.id) {
    for (const outcome of OUTCOMES) counts[outcome] += finishedCounts[outcome];
    counts.changed -= priceRequestCount;
    counts.repriced = priceRequestCount;
    const circumstances = reading.hasFailures ? undefined : await hashCircumstances(work.tx, feed);
    if (feed.seen) await saveFeed(work, feed.id, { seen: JSON.stringify({ ...feed.seen, circumstances }) });
  }
  return endRun(work, feed, { ...run, counts, attentionCount });
}

async function write(needs: FeedNeeds, { feed, run }: Turn, deadline: number): Promise<void> {
  if (await advanceImport(needs, run.id, deadline - performance.now())) return;
  if ((await findImport(needs.db, { feedId: feed.id }))?.state === 'done') {
    if (!(await withdrawGone(needs, feed, run, deadline))) return;
    await confirmPresent(needs, feed);
  }
  await stepOf(needs, run, finish);
}

/** Works on a feed's runs for about `milliseconds`, and says whether to come back for more. */
export async function advanceFeed(needs: FeedNeeds, feedId: string, milliseconds: number): Promise<boolean> {
  const deadline = performance.now() + milliseconds;
  do {
    const turn = await inTransaction(needs, (work) => takeTurn(work, feedId));
    if (!turn) return false;
    await (turn.run.state === 'reading' ? read(needs, turn) : write(needs, turn, deadline));
  } while (performance.now() < deadline);
  return true;
}
