import { roundHalfUp } from '#shared/language/numbers';
import { factsOf, type CompleteFacts, type ListingFacts } from '#shared/listings/listing-facts';
import { factsOfPart } from '#shared/listings/part-facts';
import { sumForPart } from '#shared/listings/parts';
import { derivedPrices } from '#shared/listings/prices';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import type { Work } from '../../shared/work.ts';
import { watchersOf } from '../access/ownership.ts';
import { announce } from '../live/announce.ts';
import { saveListing } from './listing-rows.ts';
import { carryRecheck } from './revisions.ts';

export function areaLess(areaM2: number, partM2: number): number {
  return roundHalfUp(areaM2 - partM2, 6);
}

function without<Facts extends ListingFacts>(facts: Facts, partM2: number): Facts {
  return facts.areaM2 === null ? facts : factsOfPart(facts, areaLess(facts.areaM2, partM2));
}

/**
 * Takes a signed part out of a locked listing, which keeps its status and its checks. The rest is a new approved
 * revision that no curator decided, so a form, a review or a price request that was about the whole is stale. An edit
 * that still waits loses the part too.
 */
export async function takePart(
  work: Work,
  listing: ListingRow,
  approved: CompleteFacts,
  partM2: number,
): Promise<ListingRow> {
  const facts = without(factsOf(listing), partM2);
  const rest = without(approved, partM2);
  const versions = [
    { facts: JSON.stringify(rest), decision: 'approved' as const, submittedAt: work.now },
    ...(listing.status === 'in_review'
      ? [{ facts: JSON.stringify(facts), submittedAt: listing.submittedAt ?? work.now }]
      : []),
  ];
  await work.tx
    .insertInto('listingRevisions')
    .values(versions.map((each, place) => ({ ...each, listingId: listing.id, revision: listing.revision + place + 1 })))
    .execute();
  const revision = listing.revision + versions.length;
  await carryRecheck(work, listing, revision);
  await announce(work.tx, { ...watchersOf(listing), curators: true }, { topic: 'listing', listingId: listing.id });

  // Earlier prices are restated for the rest, or the history would show a cut that the owner never made.
  const priceHistory = listing.priceHistory.map(({ price, at }) => ({
    price: sumForPart(price, rest.areaM2, approved.areaM2),
    at,
  }));
  return saveListing(work, listing.id, {
    ...facts,
    ...derivedPrices(facts),
    revision,
    priceHistory: JSON.stringify(priceHistory),
  });
}
