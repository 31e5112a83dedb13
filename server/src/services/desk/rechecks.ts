import type { SelectQueryBuilder } from 'kysely';
import type { QueueItem } from '#shared/desk/review';
import type { Page, PageQuery } from '#shared/http/page';
import { Refusal } from '#shared/http/refusal';
import { checksAfter } from '#shared/listings/checks';
import type { Listing } from '#shared/listings/listing';
import type { Approval } from '#shared/listings/listings-api';
import type { Actor } from '../../shared/actor.ts';
import type { Core } from '../../shared/core.ts';
import type { Database, Tables } from '../../shared/database/database.ts';
import { oldestFirst, readPage, TimeCursor } from '../../shared/paging.ts';
import type { Work } from '../../shared/work.ts';
import { lockVisibleListing, presentListing, requireRevision, saveListing } from '../listings/listing-rows.ts';
import { announce } from '../live/announce.ts';
import { requireSeenEvidence } from '../trust/evidence.ts';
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
    .where('ownerId', '!=', actor.id);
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

/** With no tick changed, it only says that the new evidence was read. */
export async function recheckListing(work: Work, actor: Actor, id: string, ticks: Approval): Promise<Listing> {
  const listing = await lockVisibleListing(work, actor, id);
  if (listing.ownerId === actor.id) throw new Refusal('forbidden');
  if (listing.status !== 'published') throw new Refusal('wrong_state');
  requireRevision(listing, ticks.revision);
  await requireSeenEvidence(work, id, ticks);

  await releaseClaim(work, id);
  await work.tx.deleteFrom('recheckRequests').where('listingId', '=', id).execute();
  await announce(work.tx, { userIds: [listing.ownerId], curators: true }, { topic: 'listing', listingId: id });
  const checks = JSON.stringify(checksAfter(listing.checks, ticks, work.now.toISOString()));
  return presentListing(await saveListing(work, id, { checks }), actor);
}
