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

async function unusualPrices({ db, search }: FlagNeeds, listing: ListingRow & CompleteFacts): Promise<Flag[]> {
  const published = await search.similar({ ...listing, exceptId: listing.id });
  return priceFlags(listing, published ?? (await peersInQueue(db, listing)));
}

export async function flagsOf({ db, search }: FlagNeeds, listing: ListingRow): Promise<Flag[]> {
  const [atlas, duplicates, prices] = await Promise.all([
    atlasOf(db),
    duplicateFlags(db, listing),
    isComparable(listing) ? unusualPrices({ db, search }, listing) : [],
  ]);
  const pin: Flag[] = listing.pointSource === 'manual' ? [{ kind: 'manual_pin' }] : [];
  return [...duplicates, ...prices, ...contactFlags(listing), ...placeFlags(atlas, listing), ...pin];
}
