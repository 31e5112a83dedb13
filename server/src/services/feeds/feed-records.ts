import { sql, type Selectable } from 'kysely';
import type { Feed } from '#shared/feeds/feed';
import type { Page, PageQuery } from '#shared/http/page';
import { found } from '#shared/http/refusal';
import type { ImportRow } from '#shared/imports/import';
import { LISTING_STATUSES } from '#shared/listings/listing-workflow';
import type { Actor } from '../../shared/actor.ts';
import type { Database, Tables } from '../../shared/database/database.ts';
import { oldestFirst, readPage, TimeCursor } from '../../shared/paging.ts';
import { shortened } from '../../utils/plain-text.ts';
import { administeredBy } from '../access/ownership.ts';
import { findImport, pageOfRows, tallyRows } from '../imports/import-records.ts';
import { keptListings } from './kept-listings.ts';
import { lastFinishedRun, openRun } from './run-records.ts';

export type FeedRecord = Selectable<Tables['feeds']>;

/** An address often holds a key, in its query or in a folder's name, which notices and lists leave out. */
export function nameOf({ url }: { url: string }): string {
  const { host, pathname } = new URL(url);
  const file = /\/[\w.-]{1,24}\.(xml|yrl|gz)$/i.exec(pathname)?.[0] ?? '';
  return shortened(host + file, 120);
}

export async function ownFeed(db: Database, actor: Actor, id: string, lock = false): Promise<FeedRecord> {
  return found(
    await db
      .selectFrom('feeds')
      .selectAll()
      .where('id', '=', id)
      .where(administeredBy(actor))
      .$if(lock, (query) => query.forNoKeyUpdate())
      .executeTakeFirst(),
  );
}

/** For the service's own work. A feed is locked before its runs and its import. */
export function lockFeed(tx: Database, id: string): Promise<FeedRecord | undefined> {
  return tx.selectFrom('feeds').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst();
}

async function countListings(db: Database, feed: FeedRecord): Promise<Feed['listingCounts']> {
  const groups = await keptListings(db, feed)
    .select(['status', sql<number>`count(*)`.as('count')])
    .groupBy('status')
    .execute();
  const counts = LISTING_STATUSES.map((status) => [status, groups.find((each) => each.status === status)?.count ?? 0]);
  return Object.fromEntries(counts) as Feed['listingCounts'];
}

export async function presentFeed(db: Database, feed: FeedRecord): Promise<Feed> {
  const running = await openRun(db, feed.id);
  const reading = await findImport(db, { feedId: feed.id });
  const { pendingCount = 0, attentionCount = 0, questionCount = 0 } = reading ? await tallyRows(db, reading.id) : {};
  const total = reading?.state === 'running' ? reading.stepTotal : 0;
  return {
    ...feed,
    name: nameOf(feed),
    nextSyncAt: feed.isPaused ? null : feed.nextSyncAt,
    progress: running ? { done: Math.max(total - pendingCount, 0), total } : null,
    lastRun: (await lastFinishedRun(db, feed.id)) ?? null,
    listingCounts: await countListings(db, feed),
    attentionCount,
    questionCount,
    unknownAgents: reading?.summary?.unknownAgents ?? [],
  };
}

export async function listFeeds(db: Database, actor: Actor, query: PageQuery): Promise<Page<Feed>> {
  const page = await readPage(
    query,
    TimeCursor,
    (after, limit) =>
      db
        .selectFrom('feeds')
        .selectAll()
        .where(administeredBy(actor))
        .$call(oldestFirst('createdAt', 'id', after))
        .limit(limit)
        .execute(),
    ({ createdAt, id }) => [createdAt, id],
  );
  const items: Feed[] = [];
  for (const feed of page.items) items.push(await presentFeed(db, feed));
  return { ...page, items };
}

export async function listAttention(db: Database, feed: FeedRecord, query: PageQuery): Promise<Page<ImportRow>> {
  const reading = await findImport(db, { feedId: feed.id });
  return reading ? pageOfRows(db, reading.id, { ...query, attention: true }) : { items: [], nextCursor: null };
}
