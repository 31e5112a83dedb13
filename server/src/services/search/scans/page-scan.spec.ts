import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { EMPTY_FACTS } from '#shared/listings/listing-facts';
import type { SearchFilter } from '#shared/search/search-filter';
import { anyFilter, anyId, anyListing, NOW } from '../../../../test/search/arbitraries.ts';
import { groupedCards, matching, sortedIds, type Row } from '../../../../test/search/reference.ts';
import { SearchIndex } from '../search-index.ts';
import { criteriaOf } from '../criteria.ts';
import { entryOf } from '../entry.ts';
import { SHARD_NUMBERS, shardsFor } from '../partitions.ts';
import { scanGroupedPage } from './grouped-scan.ts';
import { orderingOf, scanPage } from './page-scan.ts';

const now = new Date(NOW);
const PAGE = 20;

function checkPages({ shards }: SearchIndex, rows: Row[], filter: SearchFilter) {
  const matches = matching(rows, filter, now);
  const [criteria, ordering, rents] = [criteriaOf(filter, now), orderingOf(filter), shardsFor(shards, 'rent')];
  for (const [scan, expected] of [
    [scanPage, sortedIds(matches, filter).map((id) => ({ id }))],
    [scanGroupedPage, groupedCards(matches, filter)],
  ] as const) {
    let after: { key: number; id: string } | undefined;
    for (let start = 0; start < 3 * PAGE && start <= expected.length; start += PAGE) {
      const { top, countMatches, unitsOf } = scan(shards, criteria, ordering, PAGE, after, rents);
      const found = top.map((hit) => ({
        key: hit.key,
        id: hit.shard.ids.at(hit.slot),
        unitCount: undefined,
        ...unitsOf?.(hit),
      }));
      expect(found).toMatchObject(expected.slice(start, start + PAGE));
      expect(countMatches().total).toBe(expected.length);
      after = found.at(-1);
    }
  }
}

/** The short cuts for many matches and for few come into play only in shards of thousands. */
it('equals a naive search in large shards, packed and changed since', async () => {
  const draw = <Value>(value: fc.Arbitrary<Value>, numRuns: number, seed: number) =>
    fc.sample<Value>(value, { seed, numRuns, plugins: [fc.unbiased()] });
  const index = new SearchIndex();
  const rows = new Map<string, Row>();

  for (const [seed, count] of [12_000, 600].entries()) {
    for (const [id, facts] of await draw(fc.tuple(anyId, anyListing), count, seed)) {
      const row = { ...EMPTY_FACTS, ...facts, id, stations: [] } as unknown as Row;
      rows.set(id, row);
      index.put(entryOf(row));
    }
    if (seed === 0) for (const number of SHARD_NUMBERS) await index.compact(number);
    const changes = fc.tuple(fc.constantFrom(...rows.values()), fc.option(fc.nat(60)));
    for (const [row, popularity] of await draw(changes, 1500, seed)) {
      if (popularity === null) rows.delete(row.id);
      if (popularity === null) index.remove(row.id);
      else index.setPopularity(row.id, (row.popularity = popularity));
    }
    const asking = fc.property(anyFilter, (filter) => checkPages(index, [...rows.values()], filter));
    await fc.assert(asking, { seed, numRuns: 150, plugins: [fc.unbiased()] });
  }
});
