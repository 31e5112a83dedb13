import type { DealKind } from '#shared/listings/listing-facts';
import type { Interpretation } from '#shared/phrases/interpretation';
import { anywhere, isPartOfCity, placesIn, withPlaces } from '#shared/search/places';
import { groupsInUse, withoutGroup, type FilterGroup, type SearchFilter } from '#shared/search/search-filter';

export interface Reading extends Interpretation {
  phrase: string;
  /** The server could not be asked, so it is only the words. */
  isUnread?: boolean;
}

export const asTyped = (phrase: string): Reading => ({ phrase, filter: phrase ? { q: phrase } : {} });

/** Nothing in it would become a chip, or needs to be said. */
export const isWordsOnly = ({ filter, mended }: Reading): boolean =>
  !mended && Object.keys(filter).every((name) => name === 'q');

const ONLY_FOR: Record<DealKind, FilterGroup[]> = { sale: ['tenanted', 'yield'], rent: ['yearlyRate'] };
/** A month's rent says nothing of a purchase. */
const SUMS: FilterGroup[] = ['price', 'pricePerM2', 'allInPrice'];

/** «Снять офис» after «ГАБ» would find nothing with the tenant's chip still on. */
function withoutOtherDeal(search: SearchFilter, read: SearchFilter): SearchFilter {
  const meant = read.dealKind ?? (read.minYieldPct === undefined ? undefined : 'sale');
  if (!meant) return search;
  const other = meant === 'sale' ? 'rent' : 'sale';
  const dropped: FilterGroup[] = search.dealKind === other ? ['dealKind', ...SUMS] : [];
  return [...dropped, ...ONLY_FOR[other]].reduce(withoutGroup, search);
}

/**
 * The search after a reading. Each part replaces the chip of its kind, while features, stations and districts add up.
 * A city or a region starts the places afresh: «склад в Твери» does not mean Tver or the city that was chosen before.
 */
export function withReading(search: SearchFilter, read: SearchFilter): SearchFilter {
  const places = placesIn(read);
  const parts = anywhere(read);
  const kept = groupsInUse(parts).reduce(withoutGroup, withoutGroup(withoutOtherDeal(search, read), 'q'));
  const next = {
    ...(places.every(({ kind }) => isPartOfCity(kind)) ? kept : anywhere(kept)),
    ...parts,
    ...(parts.sort && { order: undefined }),
    ...(parts.features && { features: [...new Set([...(search.features ?? []), ...parts.features])] }),
  };
  return withPlaces(next, places);
}
