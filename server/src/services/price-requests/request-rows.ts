import { sql, type SelectQueryBuilder } from 'kysely';
import { Refusal } from '#shared/http/refusal';
import type { Text } from '#shared/language/language';
import type { PriceRequest } from '#shared/price-requests/price-request';
import type { Actor } from '../../shared/actor.ts';
import type { Database, Tables } from '../../shared/database/database.ts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import type { PriceRequestRow } from '../../shared/database/tables/price-requests.ts';
import type { Work } from '../../shared/work.ts';
import { watchersOf } from '../access/ownership.ts';
import { staleDecision } from '../history/stale-decision.ts';
import { announce } from '../live/announce.ts';

/**
 * Whatever takes a listing off the market changes its status, and it comes back only as a new revision. So a request
 * lapses with no help from editing, archiving, expiry or signing.
 */
export function presentRequest(request: PriceRequestRow, listing: ListingRow): PriceRequest {
  const isCurrent = listing.status === 'published' && listing.revision === request.revision;
  return { ...request, status: request.status === 'waiting' && !isCurrent ? 'lapsed' : request.status };
}

/** The requests that `presentRequest` calls waiting, each with its listing. */
export function waitingRequests(db: Database): SelectQueryBuilder<Tables, 'priceRequests' | 'listings', object> {
  return db
    .selectFrom('priceRequests')
    .innerJoin('listings', 'listings.id', 'priceRequests.listingId')
    .whereRef('listings.revision', '=', 'priceRequests.revision')
    .where('priceRequests.status', '=', sql.lit('waiting' as const))
    .where('listings.status', '=', 'published');
}

/** By listing. Requests are written under their listing's lock. */
export async function latestRequests(db: Database, listingIds: string[]): Promise<Map<string, PriceRequestRow>> {
  const rows = await db
    .selectFrom('priceRequests')
    .selectAll()
    .where(sql<boolean>`listing_id = any(${listingIds}::uuid[])`)
    .execute();
  return new Map(rows.map((row) => [row.listingId, row]));
}

/** By listing: the requests that wait or were refused, about the revision that is published now. */
export async function unsettledRequests(db: Database, listings: ListingRow[]): Promise<Map<string, PriceRequest>> {
  const published = listings.filter(({ status }) => status === 'published');
  const latest = await latestRequests(
    db,
    published.map(({ id }) => id),
  );
  const entries = published.flatMap(({ id, revision }) => {
    const request = latest.get(id);
    return request?.revision === revision && request.status !== 'withdrawn' ? [[id, request] as const] : [];
  });
  return new Map(entries);
}

const ENDINGS: Record<Exclude<PriceRequestRow['status'], 'waiting'>, Text> = {
  approved: { en: 'The new price was already published', ru: 'Новая цена уже опубликована' },
  refused: { en: 'The new price was already refused', ru: 'Новая цена уже отклонена' },
  withdrawn: { en: 'The request was withdrawn', ru: 'Запрос отозван' },
};

type Ending = Pick<PriceRequestRow, 'status'> & { reason?: string };

/** Ends the waiting request of a locked listing, or says who got there first. */
export async function endRequest(
  { tx, now }: Work,
  actor: Actor,
  listing: ListingRow,
  id: string,
  ending: Ending,
): Promise<PriceRequestRow> {
  const request = (await latestRequests(tx, [listing.id])).get(listing.id);
  if (request?.id !== id) throw new Refusal('price_request_ended');
  const { status } = presentRequest(request, listing);
  if (status !== 'waiting') {
    const change = status === 'lapsed' ? undefined : { what: ENDINGS[status], byUserId: request.decidedBy };
    throw await staleDecision(tx, actor, listing, 'price_request_ended', change);
  }
  await announceRequests(tx, [listing]);
  return tx
    .updateTable('priceRequests')
    .set({ ...ending, decidedBy: actor.id, decidedAt: now })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** One event for each company, and one for all private owners, however many listings there are. */
export async function announceRequests(tx: Database, listings: ListingRow[]): Promise<void> {
  for (const held of Map.groupBy(listings, ({ companyId }) => companyId).values()) {
    const watchers = held.map((listing) => watchersOf(listing));
    const userIds = [...new Set(watchers.flatMap((each) => each.userIds))];
    const listingId = held.length === 1 ? held[0]?.id : undefined;
    await announce(tx, { ...watchers[0], userIds, curators: true }, { topic: 'listing', listingId });
  }
}
