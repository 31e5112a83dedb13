import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { EMPTY_FACTS } from '#shared/listings/listing-facts';
import { anyFilter, anyId, anyListing, NOW } from '../../../test/search/arbitraries.ts';
import { matching, sortedIds, type Row } from '../../../test/search/reference.ts';
import { criteriaOf } from './criteria.ts';
import { ENTRY_COLUMNS, entryOf, type EntryRow } from './entry.ts';
import { shardNumberOf } from './partitions.ts';
import { ShardBuilder } from './rebuild/shard-builder.ts';
import { orderingOf, scanPage } from './scans/page-scan.ts';
import { SearchIndex } from './search-index.ts';
import type { ShardBytes } from './shards/shard-bytes.ts';

const now = new Date(NOW);

const draw = <Value>(value: fc.Arbitrary<Value>, numRuns: number, seed: number) =>
  fc.sample<Value>(value, { seed, numRuns, plugins: [fc.unbiased()] });

/** All of one shard. */
async function drawRows(count: number, seed: number): Promise<Row[]> {
  const drawn = await draw(fc.tuple(anyId, anyListing), count, seed);
  const rows = drawn.map(([id, facts]) => ({
    ...EMPTY_FACTS,
    ...facts,
    id,
    stations: [],
    dealKind: 'rent',
    lon: 37.65,
  }));
  return [...new Map(rows.map((row) => [row.id, row])).values()] as unknown as Row[];
}

async function expectToHold({ shards, gazetteer }: SearchIndex, rows: Row[]) {
  for (const filter of [{}, ...(await draw(anyFilter, 60, 3))]) {
    const { top } = scanPage(shards, criteriaOf(filter, now), orderingOf(filter), rows.length + 1, undefined);
    expect(top.map(({ shard, slot }) => shard.ids.at(slot))).toEqual(sortedIds(matching(rows, filter, now), filter));
  }
  const places = gazetteer.suggest({ q: 'улица' });
  expect(places).not.toEqual([]);
  for (const { filter, count } of places) expect(count).toBe(matching(rows, filter, now).length);
}

it(
  'keeps the edits that come while a shard is compacted, and stores the shard as it was',
  { timeout: 60_000 },
  async () => {
    const [first, later] = [await drawRows(300, 1), await drawRows(400, 2)];
    const number = shardNumberOf(entryOf(first[0]!))!;
    const builder = new ShardBuilder();
    builder.take(first.map((row: EntryRow) => JSON.stringify(ENTRY_COLUMNS.map((column) => row[column]))));
    const index = new SearchIndex();
    index.import(number, builder.take([])!);
    await expectToHold(index, first);

    const rows = new Map(first.map((row) => [row.id, row]));
    /** Adds more listings than the shard has room for, and replaces, removes and promotes others. */
    function edit(added: Row[]) {
      const ids = [...rows.keys()].filter((_, at) => at % 5 === 0);
      for (const [at, row] of added.entries()) {
        const id = at % 3 === 0 ? (ids[at] ?? row.id) : row.id;
        rows.set(id, { ...row, id });
        index.put(entryOf({ ...row, id }));
      }
      for (const [at, id] of ids.entries()) {
        if (at % 3 === 1) {
          rows.delete(id);
          index.remove(id);
        } else {
          rows.set(id, { ...rows.get(id)!, popularity: at * 1000 });
          index.setPopularity(id, at * 1000);
        }
      }
    }

    edit(later.slice(0, 50));
    const before = [...rows.values()];
    let stored: ShardBytes | undefined;
    const compacting = index.compact(number, async (bytes) => {
      stored = structuredClone(bytes);
      edit(later.slice(200));
      await expectToHold(index, [...rows.values()]);
    });
    edit(later.slice(50, 200));
    await compacting;
    await expectToHold(index, [...rows.values()]);

    const restarted = new SearchIndex();
    restarted.import(number, stored!);
    await expectToHold(restarted, before);
  },
);
