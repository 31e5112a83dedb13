import type { SelectQueryBuilder } from 'kysely';
import type { Recheck } from '#shared/desk/desk-api';
import type { QueueItem } from '#shared/desk/review';
import type { Page, PageQuery } from '#shared/http/page';
import { checksAfter } from '#shared/listings/checks';
import type { Listing } from '#shared/listings/listing';
import type { Actor } from '../../shared/actor.ts';
import type { Core } from '../../shared/core.ts';
import type { Database, Tables } from '../../shared/database/database.ts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import { oldestFirst, readPage, TimeCursor } from '../../shared/paging.ts';
import type { Work } from '../../shared/work.ts';
import { judgedBy, watchersOf } from '../access/ownership.ts';
import { staleDecision, type Change } from '../history/stale-decision.ts';
import { presentListing, saveListing } from '../listings/listing-rows.ts';
import { lockForDecision } from '../listings/revisions.ts';
import { announce } from '../live/announce.ts';
import { queueMatching } from '../saved-searches/queue-matching.ts';
import { coverEvidence } from '../trust/evidence.ts';
import { releaseClaim, withTakers } from './claims.ts';
import { QUEUE_COLUMNS } from './queue.ts';

export function rechecksFor(
  db: Database,
  actor: Actor,
): SelectQueryBuilder<Tables, 'recheckRequests' | 'listings', object> {
  return db
    .selectFrom('recheckRequests')
    .innerJoin('listings', 'id', 'listingId')
    .whereRef('listings.revision', '=', 'recheckRequests.revision')
    .where('status', '=', 'published')
    .where(judgedBy(actor));
}

export async function listRechecks(
  needs: Pick<Core, 'db' | 'clock'>,
  actor: Actor,
  query: PageQuery,
): Promise<Page<QueueItem>> {
  const { items, nextCursor } = await readPage(
    query,
    TimeCursor,
    (after, limit) =>
      rechecksFor(needs.db, actor)
        .select([...QUEUE_COLUMNS, 'requestedAt as submittedAt'])
        .$call(oldestFirst('requestedAt', 'listingId', after))
        .limit(limit)
        .execute(),
    (row) => [row.submittedAt, row.id],
  );
  return withTakers(needs, { items: items.map((item) => ({ ...item, isResubmitted: false })), nextCursor });
}

const TICKS_SAVED = { en: 'The ticks were already saved', ru: 'Отметки уже сохранены' };

/** Saving ticks changes neither a listing's status nor its revision, so it is counted. */
export async function rechecksOf(db: Database, listing: ListingRow): Promise<{ count: number; last?: Change }> {
  if (listing.status !== 'published') return { count: 0 };
  const row = await db
    .selectFrom('listingRevisions')
    .select(['recheckCount', 'recheckedBy'])
    .where((row) => row.and({ listingId: listing.id, revision: listing.revision }))
    .executeTakeFirst();
  if (!row?.recheckedBy) return { count: 0 };
  return { count: row.recheckCount, last: { what: TICKS_SAVED, byUserId: row.recheckedBy } };
}

async function countRecheck({ tx }: Work, actor: Actor, listing: ListingRow, seenCount?: number): Promise<void> {
  const { count, last } = await rechecksOf(tx, listing);
  if (seenCount !== undefined && seenCount !== count)
    throw await staleDecision(tx, actor, listing, 'wrong_state', last);
  await tx
    .updateTable('listingRevisions')
    .set({ recheckCount: count + 1, recheckedBy: actor.id })
    .where((row) => row.and({ listingId: listing.id, revision: listing.revision }))
    .execute();
}

/** With no tick changed, it only says that the new evidence was read. */
export async function recheckListing(work: Work, actor: Actor, id: string, ticks: Recheck): Promise<Listing> {
  const listing = await lockForDecision(work, actor, id, { status: 'published', revision: ticks.revision });
  await countRecheck(work, actor, listing, ticks.recheckCount);
  await coverEvidence(work, id, ticks.evidenceIds);

  await releaseClaim(work, id);
  await work.tx.deleteFrom('recheckRequests').where('listingId', '=', id).execute();
  await announce(work.tx, { ...watchersOf(listing), curators: true }, { topic: 'listing', listingId: id });
  const checks = JSON.stringify(checksAfter(listing.checks, ticks, work.now.toISOString()));
  await queueMatching(work, id);
  return presentListing(await saveListing(work, id, { checks }), actor);
}
