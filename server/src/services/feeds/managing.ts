import { sql } from 'kysely';
import type { Feed, FeedRun } from '#shared/feeds/feed';
import type { FeedAnswer, FeedChange, NewFeed } from '#shared/feeds/feeds-api';
import { Refusal } from '#shared/http/refusal';
import type { Text } from '#shared/language/language';
import type { Actor } from '../../shared/actor.ts';
import type { Work } from '../../shared/work.ts';
import { companyIdsOf, holdMembership } from '../access/membership.ts';
import { hasSameOwnerAs, type Owned } from '../access/ownership.ts';
import { isPlainlyPrivate } from '../imports/fetch-public.ts';
import type { PlannedRow } from '../imports/planning/plan-row.ts';
import { ownFeed, presentFeed, type FeedRecord } from './feed-records.ts';
import { askedSyncJob, lastFinishedRun, queueRun } from './run-records.ts';
import { nextSyncAfter } from './timetable.ts';

const MAX_FEEDS = 20;

const NOT_PUBLIC: Text = {
  en: 'This address is not public. Give the one that the portals read',
  ru: 'Этот адрес не публичный. Укажите тот, который читают площадки',
};
const CONNECTED: Text = { en: 'Another feed has this address', ru: 'Фид с таким адресом уже подключён' };

function requirePublic({ settings }: Work, url: string): void {
  if (isPlainlyPrivate(settings, url)) throw new Refusal('invalid', { fields: { url: NOT_PUBLIC } });
}

/** The feeds of one person or one company, which cannot become more until the transaction ends. */
async function lockFeedsOf({ tx }: Work, holder: Owned): Promise<FeedRecord[]> {
  await sql`select pg_advisory_xact_lock(hashtext('feeds'), hashtext(${holder.companyId ?? holder.ownerId}))`.execute(
    tx,
  );
  return tx.selectFrom('feeds').selectAll().where(hasSameOwnerAs(holder)).execute();
}

function soleCompanyOf(actor: Actor): string | null {
  const [only = null, another] = companyIdsOf(actor, 'admin');
  return another ? null : only;
}

export async function connectFeed(work: Work, actor: Actor, given: NewFeed): Promise<Feed> {
  const { url, companyId = soleCompanyOf(actor) } = given;
  const { tx, now } = work;
  if (companyId) await holdMembership(tx, actor, companyId, 'admin');
  requirePublic(work, url);
  const holder = { ownerId: actor.id, companyId };
  const others = await lockFeedsOf(work, holder);
  const same = others.find((each) => each.url === url);
  if (same) return presentFeed(tx, same);
  if (others.length >= MAX_FEEDS) throw new Refusal('too_many_feeds');

  const feed = await tx
    .insertInto('feeds')
    .values({ ...holder, url, nextSyncAt: nextSyncAfter(now), createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
  await queueRun(work, feed.id, askedSyncJob);
  return presentFeed(tx, feed);
}

export async function changeFeed(work: Work, actor: Actor, id: string, change: FeedChange): Promise<Feed> {
  const { tx } = work;
  const feed = await ownFeed(tx, actor, id, true);
  const { url = feed.url, isPaused = feed.isPaused, companyId = feed.companyId } = change;
  const isMoved = companyId !== feed.companyId;
  if (isMoved && feed.companyId) throw new Refusal('wrong_state');
  if (isMoved && companyId) await holdMembership(tx, actor, companyId, 'admin');

  const isAnother = isMoved || url !== feed.url;
  if (isAnother) {
    requirePublic(work, url);
    const others = await lockFeedsOf(work, { ...feed, companyId });
    if (others.some((each) => each.url === url)) throw new Refusal('invalid', { fields: { url: CONNECTED } });
    if (isMoved && others.length >= MAX_FEEDS) throw new Refusal('too_many_feeds');
  }
  if (isMoved && feed.sourceId)
    await tx.updateTable('importSources').set({ companyId }).where('id', '=', feed.sourceId).execute();
  const changed = await tx
    .updateTable('feeds')
    .set({ url, isPaused, companyId })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (!isPaused && (isAnother || feed.isPaused)) await queueRun(work, id, askedSyncJob);
  return presentFeed(tx, changed);
}

/** Its source stays, so connecting the feed again finds the same listings. */
export async function disconnectFeed({ tx }: Work, actor: Actor, id: string): Promise<void> {
  await ownFeed(tx, actor, id, true);
  await tx.deleteFrom('feeds').where('id', '=', id).execute();
}

export async function syncFeed(work: Work, actor: Actor, id: string, confirm?: string): Promise<FeedRun> {
  await ownFeed(work.tx, actor, id, true);
  if (confirm && (await lastFinishedRun(work.tx, id))?.hold?.key !== confirm) throw new Refusal('feed_moved_on');
  return queueRun(work, id, askedSyncJob, confirm);
}

export async function answerQuestions(work: Work, actor: Actor, id: string, given: FeedAnswer): Promise<Feed> {
  const { tx } = work;
  const feed = await ownFeed(tx, actor, id, true);
  const asking = await tx
    .selectFrom('importRows')
    .innerJoin('imports', 'imports.id', 'importRows.importId')
    .select('plan')
    .where('feedId', '=', id)
    .where('attention', '=', 'question')
    .execute();
  const answered = asking
    .flatMap(({ plan }) => (JSON.parse(plan) as PlannedRow).question?.listingId ?? [])
    .filter((listingId) => listingId === (given.listingId ?? listingId));
  if (answered.length === 0 && given.listingId) throw new Refusal('feed_moved_on');
  if (answered.length === 0) return presentFeed(tx, feed);

  const answers = { ...feed.answers, ...Object.fromEntries(answered.map((listingId) => [listingId, given.answer])) };
  await tx
    .updateTable('feeds')
    .set({ answers: JSON.stringify(answers) })
    .where('id', '=', id)
    .execute();
  await queueRun(work, id, askedSyncJob);
  return presentFeed(tx, feed);
}
