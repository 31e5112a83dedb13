import type { Updateable } from 'kysely';
import type { FeedHold } from '#shared/feeds/feed';
import type { Text } from '#shared/language/language';
import type { Tables } from '../../../shared/database/database.ts';
import { inTransaction, type Transactor, type Work } from '../../../shared/work.ts';
import { recipientsOf } from '../../access/ownership.ts';
import { notify } from '../../notifications/notify.ts';
import { lockFeed, nameOf, type FeedRecord } from '../feed-records.ts';
import { openRun, type RunRecord } from '../run-records.ts';
import { nextSyncAfter } from '../timetable.ts';
import { problemTexts } from './problem-texts.ts';

const RUNS_KEPT = 100;

type Step = (work: Work, feed: FeedRecord, run: RunRecord) => Promise<unknown>;

/** Takes a step under the feed's lock, and says so, unless the feed is gone or another process has moved the run on. */
export function stepOf(core: Transactor, seen: RunRecord, step: Step): Promise<boolean> {
  return inTransaction(core, async (work) => {
    const feed = await lockFeed(work.tx, seen.feedId);
    const run = await openRun(work.tx, seen.feedId);
    if (!feed || run?.id !== seen.id || run.state !== seen.state || run.attempt !== seen.attempt) return false;
    await step(work, feed, run);
    return true;
  });
}

export async function saveRun({ tx, now }: Work, id: string, change: Updateable<Tables['feedRuns']>): Promise<void> {
  await tx
    .updateTable('feedRuns')
    .set({ ...change, updatedAt: now })
    .where('id', '=', id)
    .execute();
}

export async function saveFeed({ tx }: Work, id: string, change: Updateable<Tables['feeds']>): Promise<void> {
  await tx.updateTable('feeds').set(change).where('id', '=', id).execute();
}

/** One notice for a trouble, however many runs meet it, and one when more offers need attention than before. */
async function noticeOf(
  { tx }: Work,
  feed: FeedRecord,
  run: RunRecord,
  trouble: FeedRecord['trouble'],
): Promise<Text | null> {
  if (trouble) return trouble === feed.trouble ? null : run.problem;
  const earlier = await tx
    .selectFrom('feedRuns')
    .select('attentionCount')
    .where((row) => row.and({ feedId: feed.id, state: 'done' }))
    .where('problem', 'is', null)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return run.attentionCount > (earlier?.attentionCount ?? 0) ? problemTexts.needAttention(run.attentionCount) : null;
}

export async function endRun(work: Work, feed: FeedRecord, run: RunRecord): Promise<void> {
  const { tx, now } = work;
  const { counts, attentionCount, problem, hold } = run;
  const trouble = hold ? 'hold' : problem ? 'failure' : null;
  const reason = await noticeOf(work, feed, run, trouble);
  await saveRun(work, run.id, {
    state: 'done',
    finishedAt: now,
    counts: JSON.stringify(counts),
    attentionCount,
    problem: problem && JSON.stringify(problem),
    hold: hold && JSON.stringify(hold),
  });
  await saveFeed(work, feed.id, { trouble, nextSyncAt: nextSyncAfter(now), ...(!trouble && { syncedAt: now }) });
  const runs = tx.selectFrom('feedRuns').select('id').where('feedId', '=', feed.id);
  await tx.deleteFrom('feedRuns').where('id', 'in', runs.orderBy('seq', 'desc').offset(RUNS_KEPT)).execute();
  if (!reason) return;
  const about = { feedId: feed.id, title: nameOf(feed), problem: reason };
  await notify(work, { kind: 'feed_problem', to: recipientsOf(feed), by: null, ...about });
}

export function giveUp(
  core: Transactor,
  seen: RunRecord,
  problem: Text,
  hold: FeedHold | null = null,
): Promise<boolean> {
  return stepOf(core, seen, (work, feed, run) => endRun(work, feed, { ...run, problem, hold }));
}
