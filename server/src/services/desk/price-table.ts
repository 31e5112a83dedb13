import { sql } from 'kysely';
import type { QueueQuery } from '#shared/desk/supplier';
import type { Page } from '#shared/http/page';
import { roundHalfUp } from '#shared/language/numbers';
import type { CompleteFacts } from '#shared/listings/listing-facts';
import { priceBreakdown } from '#shared/listings/prices';
import { LARGE_CHANGE_PCT, type PriceFlag, type WaitingPrice } from '#shared/price-requests/price-request';
import { cashToMoveIn } from '#shared/trust/move-in';
import type { SimilarListings } from '#shared/search/similar-listings';
import type { Actor } from '../../shared/actor.ts';
import { oldestFirst, readPage, TimeCursor } from '../../shared/paging.ts';
import { SUPPLIER } from '../access/suppliers.ts';
import { waitingRequests } from '../price-requests/request-rows.ts';
import type { FlagNeeds } from './flags/flags.ts';
import { priceFlags } from './flags/price-outlier.ts';
import { askedFor } from './queue-filter.ts';
import { hasOpenReports } from './reports.ts';

const IS_RESERVED = sql<boolean>`exists (select from deals where deals.listing_id = listings.id and is_reserved)`;

/** A cost can be moved out of the price, so the totals are watched as well. */
const SUMS = {
  price: (facts: CompleteFacts): number => facts.price,
  all_in: (facts: CompleteFacts): number => priceBreakdown(facts).allInPrice,
  move_in: (facts: CompleteFacts): number => cashToMoveIn(facts).roubles,
} as const;

function largeChanges(before: CompleteFacts, after: CompleteFacts): PriceFlag[] {
  const changes = (Object.keys(SUMS) as (keyof typeof SUMS)[]).map((of) => ({
    kind: 'large_change' as const,
    of,
    changePct: roundHalfUp((SUMS[of](after) / SUMS[of](before) - 1) * 100, 1),
  }));
  return changes.filter(({ changePct }) => Math.abs(changePct) >= LARGE_CHANGE_PCT).slice(0, 1);
}

/** A price that was as unusual when a curator published it has had its look. */
function newOutliers(before: CompleteFacts, after: CompleteFacts, similar: SimilarListings | null): PriceFlag[] {
  const [known] = priceFlags(before, similar);
  return priceFlags(after, similar).filter(({ direction }) => direction !== known?.direction);
}

export async function listWaitingPrices(
  { db, search }: FlagNeeds,
  curator: Actor,
  query: QueueQuery,
): Promise<Page<WaitingPrice>> {
  const { items: rows, nextCursor } = await readPage(
    query,
    TimeCursor,
    (after, limit) =>
      waitingRequests(db)
        .selectAll('listings')
        .select(['priceRequests.id as requestId', 'priceRequests.createdAt as requestedAt', 'terms', 'earlierTerms'])
        .select([SUPPLIER.as('supplier'), IS_RESERVED.as('isReserved'), hasOpenReports(db, curator).as('isReported')])
        .where(askedFor(curator, query))
        .$call(oldestFirst('priceRequests.createdAt', 'priceRequests.id', after))
        .limit(limit)
        .execute(),
    (row) => [row.requestedAt, row.requestId],
  );
  const repriced = rows.map((row) => ({ ...(row as CompleteFacts), ...row.terms, exceptId: row.id }));
  const similar = await search.similarToEach(repriced);
  const items = rows.map((row, index): WaitingPrice => {
    const { requestId: id, id: listingId, requestedAt: createdAt, terms, earlierTerms, supplier } = row;
    const listing = row as CompleteFacts;
    const after = { ...listing, ...terms };
    const flags: PriceFlag[] = [
      ...largeChanges(listing, after),
      ...newOutliers(listing, after, similar[index] ?? null),
      ...(row.isReserved ? [{ kind: 'reserved' } as const] : []),
      ...(row.isReported ? [{ kind: 'open_reports' } as const] : []),
    ];
    return { id, listingId, createdAt, terms, earlierTerms, listing, supplier, flags };
  });
  return { items, nextCursor };
}
