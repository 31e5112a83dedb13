import type { Interpretation } from '#shared/phrases/interpretation';
import { anywhere, isPartOfCity, placesIn, withPlaces } from '#shared/search/places';
import { groupsInUse, withoutGroup, type SearchFilter } from '#shared/search/search-filter';

export interface Reading extends Interpretation {
  phrase: string;
}

export const asTyped = (phrase: string): Reading => ({ phrase, filter: phrase ? { q: phrase } : {} });

/** Nothing in it would become a chip, or needs to be said. */
export const isWordsOnly = ({ filter, mended }: Reading): boolean =>
  !mended && Object.keys(filter).every((name) => name === 'q');

/**
 * The search after a reading. Each part replaces the chip of its kind, while features, stations and districts add up.
 * A city or a region starts the places afresh: «склад в Твери» does not mean Tver or the city that was chosen before.
 */
export function withReading(search: SearchFilter, read: SearchFilter): SearchFilter {
  const places = placesIn(read);
  const parts = anywhere(read);
  const kept = groupsInUse(parts).reduce(withoutGroup, withoutGroup(search, 'q'));
  const next = {
    ...(places.every(({ kind }) => isPartOfCity(kind)) ? kept : anywhere(kept)),
    ...parts,
    ...(parts.sort && { order: undefined }),
    ...(parts.features && { features: [...new Set([...(search.features ?? []), ...parts.features])] }),
  };
  return withPlaces(next, places);
}
