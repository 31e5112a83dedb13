import { sql } from 'kysely';
import { describeHold } from '#shared/feeds/hold-texts';
import type { Actor } from '../../../shared/actor.ts';
import type { SeenVersion } from '../../../shared/database/tables/feeds.ts';
import type { Work } from '../../../shared/work.ts';
import { inBatches } from '../../../utils/batches.ts';
import { findImport } from '../../imports/import-records.ts';
import { insertRows, ROWS_PER_INSERT, type ImportNeeds } from '../../imports/preview.ts';
import { readApart } from '../../imports/reading/read-apart.ts';
import { teachSource } from '../../imports/sources/source-records.ts';
import { FILES, LISTINGS, requireRoom } from '../../limits/quotas.ts';
import { nameOf, type FeedRecord } from '../feed-records.ts';
import { NO_COUNTS, type RunRecord } from '../run-records.ts';
import { fetchFeed, unusable } from './fetch-feed.ts';
import { planSync, type SyncPlan } from './plan-sync.ts';
import { problemTexts } from './problem-texts.ts';
import { giveUp, saveFeed, saveRun, stepOf } from './run-steps.ts';
import { hashCircumstances, hashOffers } from './sameness.ts';

/** The run's import has the run's id, and takes the place of the feed's earlier one. */
async function replaceImport(
  { tx, now }: Work,
  actor: Actor,
  feed: FeedRecord,
  run: RunRecord,
  plan: SyncPlan,
): Promise<void> {
  await tx.deleteFrom('imports').where('feedId', '=', feed.id).execute();
  await tx
    .insertInto('imports')
    .values({
      id: run.id,
      planId: run.id,
      ownerId: actor.id,
      feedId: feed.id,
      state: 'planning',
      stepTotal: plan.rows.filter(({ write }) => write).length,
      fileName: nameOf(feed),
      options: JSON.stringify(plan.options),
      archive: '[]',
      summary: JSON.stringify(plan.summary),
      // From before the listings were read.
      createdAt: run.updatedAt,
      updatedAt: now,
    })
    .execute();
}

/** Stores only the rows that write something or need attention. The rest are just counted. */
async function startWriting(
  needs: ImportNeeds,
  actor: Actor,
  { feed: asRead, run, seen }: { feed: FeedRecord; run: RunRecord; seen: SeenVersion },
  plan: SyncPlan,
): Promise<void> {
  const { stored = [], passed = [] } = Object.groupBy(plan.rows, ({ write, needsAttention }) =>
    write || needsAttention ? 'stored' : 'passed',
  );
  const counts = { ...NO_COUNTS };
  for (const { outcome } of passed) counts[outcome]++;

  await stepOf(needs, run, async (work) => {
    await saveFeed(work, run.feedId, { seen: null });
    await replaceImport(work, actor, asRead, run, plan);
  });
  for await (const batch of inBatches(stored, ROWS_PER_INSERT))
    await stepOf(needs, run, (work) => insertRows(work, run.id, batch));

  await stepOf(needs, run, async (work, feed) => {
    const { summary, options, absentIds } = plan;
    const reading = { sourceId: summary.source?.id ?? null, fileName: nameOf(feed), options, summary };
    const sourceId = await teachSource(work, actor, reading);
    await sql`update listing_sources set is_gone = not is_gone
      where source_id = ${sourceId} and is_gone <> (listing_id in (select unnest(${absentIds}::uuid[])))`.execute(
      work.tx,
    );
    await work.tx.updateTable('imports').set({ state: 'running', sourceId }).where('id', '=', run.id).execute();
    // An answer that came during the reading is for the next run.
    const answers = Object.fromEntries(Object.entries(feed.answers).filter(([id]) => !(id in asRead.answers)));
    await saveFeed(work, feed.id, { sourceId, seen: JSON.stringify(seen), answers: JSON.stringify(answers) });
    await saveRun(work, run.id, { state: 'writing', counts: JSON.stringify(counts) });
  });
}

/** The version that was last applied, unless applying it again could do more. */
async function settledVersion({ db }: ImportNeeds, feed: FeedRecord): Promise<SeenVersion | undefined> {
  const { id, seen, answers } = feed;
  if (!seen || Object.keys(answers).length > 0 || !(await findImport(db, { feedId: id }))) return undefined;
  return seen.circumstances === (await hashCircumstances(db, feed)) ? seen : undefined;
}

/** Fetches, reads and plans, and stops at the first sign that the offers are as they were. No listing is touched yet. */
export async function readRun(needs: ImportNeeds, actor: Actor, feed: FeedRecord, run: RunRecord): Promise<unknown> {
  const settled = await settledVersion(needs, feed);
  const reply = await fetchFeed(needs.settings, feed.url, settled);
  const passOver = (): Promise<boolean> =>
    stepOf(needs, run, async (work) => {
      await saveFeed(work, feed.id, { seen: JSON.stringify({ ...settled, ...reply?.marks }) });
      await saveRun(work, run.id, { state: 'writing', counts: JSON.stringify({ ...NO_COUNTS, ...settled?.counts }) });
    });
  if (!reply || reply.marks.bytesHash === settled?.bytesHash) return passOver();

  const file = await readApart(reply.bytes, {});
  if (file.rows.every(({ isSkipped }) => isSkipped)) throw unusable(problemTexts.noOffers);
  const offersHash = await hashOffers(file.rows);
  if (offersHash === settled?.offersHash) return passOver();

  const plan = await planSync(needs, actor, feed, { bytes: reply.bytes, file });
  const { hold, rows } = plan;
  if (hold && hold.key !== run.confirm) return giveUp(needs, run, problemTexts.waits(describeHold(hold)), hold);
  if (rows.some(({ write }) => write?.photos)) await requireRoom(needs.db, FILES, actor.id);
  if (rows.some(({ write, listingId }) => write && !listingId)) await requireRoom(needs.db, LISTINGS, actor.id);

  const skipped = rows.filter(({ outcome }) => outcome === 'skipped').length;
  const seen = { ...reply.marks, offersHash, counts: { skipped, unchanged: rows.length - skipped } };
  return startWriting(needs, actor, { feed, run, seen }, plan);
}
