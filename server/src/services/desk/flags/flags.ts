import type { Flag } from '#shared/desk/flags';
import type { CompleteFacts } from '#shared/listings/listing-facts';
import type { Core } from '../../../shared/core.ts';
import type { ListingRow } from '../../../shared/database/tables/listings.ts';
import { atlasOf } from '../../city/atlas.ts';
import type { Search } from '../../search/search.ts';
import { contactFlags } from './contacts.ts';
import { duplicateFlags } from './duplicates.ts';
import { peersInQueue } from './peers-in-queue.ts';
import { placeFlags } from './place.ts';
import { priceFlags } from './price-outlier.ts';

export type FlagNeeds = Pick<Core, 'db'> & { search: Search };

/** A returned listing may be half edited, and so lack what a comparison needs. */
function isComparable(listing: ListingRow): listing is ListingRow & CompleteFacts {
  const { type, dealKind, lat, lon, areaM2, price } = listing;
  return [type, dealKind, lat, lon, areaM2, price].every((fact) => fact !== null);
}

async function unusualPrices({ db, search }: FlagNeeds, all: ListingRow[]): Promise<Map<string, Flag[]>> {
  const listings = all.filter(isComparable);
  const published = await search.similarToEach(listings.map((listing) => ({ ...listing, exceptId: listing.id })));
  const queued = await peersInQueue(
    db,
    listings.filter((_, at) => !published[at]),
  );
  return new Map(
    listings.map((listing, at) => [listing.id, priceFlags(listing, published[at] ?? queued.get(listing.id) ?? null)]),
  );
}

/** The flags of each listing, in the same order. It takes as many queries for a sheet as for one. */
export async function flagsOfEach(needs: FlagNeeds, listings: ListingRow[]): Promise<Flag[][]> {
  const [atlas, duplicates, prices] = await Promise.all([
    atlasOf(needs.db),
    duplicateFlags(needs.db, listings),
    unusualPrices(needs, listings),
  ]);
  return listings.map((listing, at) => [
    ...(duplicates[at] ?? []),
    ...(prices.get(listing.id) ?? []),
    ...contactFlags(listing),
    ...placeFlags(atlas, listing),
    ...(listing.pointSource === 'manual' ? [{ kind: 'manual_pin' } as const] : []),
  ]);
}
