import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { EMPTY_FACTS } from '#shared/listings/listing-facts';
import { anyId, anyListing } from '../../../test/search/arbitraries.ts';
import type { Row } from '../../../test/search/reference.ts';
import { SearchIndex } from './search-index.ts';
import { entryOf } from './entry.ts';

it('suggests the ten fullest streets, those of the seeker’s city first', async () => {
  const index = new SearchIndex();
  const drawn = await fc.sample(fc.tuple(anyId, anyListing), { seed: 1, numRuns: 136, plugins: [fc.unbiased()] });
  for (const count of [9, 2, 16, 5, 12, 1, 8, 15, 4, 11, 7, 14, 3, 10, 6, 13]) {
    const place = { city: count <= 3 ? 'Тверь' : 'Омск', address: `улица Полка ${count}-го, 1` };
    for (const [id, facts] of drawn.splice(0, count))
      index.put(entryOf({ ...EMPTY_FACTS, ...facts, ...place, id, stations: [] } as unknown as Row));
  }
  const counts = (city?: string) => index.gazetteer.suggest({ q: 'ул', city }).map(({ count }) => count);
  expect(counts()).toEqual([16, 15, 14, 13, 12, 11, 10, 9, 8, 7]);
  expect(counts('Тверь')).toEqual([3, 2, 1, 16, 15, 14, 13, 12, 11, 10]);
});
