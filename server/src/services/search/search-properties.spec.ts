import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { isDivisible, sumForPart } from '#shared/listings/parts';
import { EMPTY_FACTS, PROPERTY_TYPES } from '#shared/listings/listing-facts';
import { FILTER_GROUP_NAMES, withoutGroup, type FilterGroup, type SearchFilter } from '#shared/search/search-filter';
import { MAX_MAP_MARKS, SearchPage } from '#shared/search/search-results';
import { marketplace } from '../../../test/marketplace.ts';
import { anyBox, anyFilter, anyId, anyListing, BUILDING_IDS, eachPart, NOW } from '../../../test/search/arbitraries.ts';
import { groupedCards, matching, sortedIds, type Row } from '../../../test/search/reference.ts';
import { matcherOf, Search } from './search.ts';

const ROUNDS = 6;
const now = new Date(NOW);

async function checkList(search: Search, rows: Row[], filter: SearchFilter, limit: number) {
  const matches = matching(rows, filter, now);
  for (const group of [undefined, 'building'] as const) {
    const expected = group
      ? groupedCards(matches, filter)
      : sortedIds(matches, filter).map((id) => ({ id, unitCount: undefined }));
    const cards: object[] = [];
    let cursor: string | undefined;
    for (let pages = 0; pages < 3 && (pages === 0 || cursor); pages++) {
      const page = SearchPage.parse(JSON.parse(await search.list({ ...filter, group, limit, cursor })));
      expect([page.total, page.listingCount]).toEqual([expected.length, group && matches.length]);
      cards.push(...page.items.map((card) => ({ unitCount: undefined, ...card })));
      cursor = page.nextCursor ?? undefined;
    }
    expect(cards).toMatchObject(expected.slice(0, 3 * limit));
    expect(cursor !== undefined).toBe(expected.length > cards.length);
  }
  const units = matches.filter(({ buildingId }) => buildingId === BUILDING_IDS[0]).map(({ id }) => id);
  expect(await search.matchingUnits(BUILDING_IDS[0]!, filter)).toEqual(new Set(units));
}

async function checkFacets(search: Search, rows: Row[], filter: SearchFilter) {
  const facets = await search.facets(filter);
  const under = (change: SearchFilter) => matching(rows, { ...filter, ...change }, now);
  expect(facets.total).toBe(under({}).length);
  if (facets.total === 0) {
    const without = (group: FilterGroup) => matching(rows, withoutGroup(filter, group), now).length;
    const most = Math.max(...FILTER_GROUP_NAMES.map(without));
    const { relaxation } = facets;
    expect(relaxation && [relaxation.total, without(relaxation.drop)]).toEqual(most > 0 ? [most, most] : undefined);
  }
  expect(facets.types).toEqual(
    Object.fromEntries(PROPERTY_TYPES.map((type) => [type, under({ types: [type] }).length])),
  );
  for (const [name, field] of [
    ['price', 'price'],
    ['area', 'areaM2'],
  ] as const) {
    const values = under({ [`${name}From`]: undefined, [`${name}To`]: undefined }).map((row) => row[field]);
    const counts = facets[name].map(({ from, to }) => values.filter((value) => value >= from && value < to).length);
    expect(facets[name].map(({ count }) => count)).toEqual(counts);
    expect(counts.reduce((sum, count) => sum + count, 0)).toBe(values.length);
  }
}

async function checkMap(search: Search, rows: Row[], filter: SearchFilter, zoom: number) {
  const { total, pins, clusters } = await search.map({ ...filter, zoom });
  const expected = matching(rows, filter, now);
  const shown = pins.map(({ priceFrom, ...pin }) => {
    const row = expected.find(({ id }) => id === pin.id)!;
    expect(row).toMatchObject(pin);
    expect(priceFrom).toBe(isDivisible(row) ? sumForPart(pin.price, row.minAreaM2, row.areaM2) : undefined);
    return pin.id;
  });
  for (const { bbox, count, isOnePoint } of clusters) {
    const members = matching(expected, { bbox }, now);
    expect([count, isOnePoint]).toEqual([
      members.length,
      new Set(members.map((row) => `${row.lat} ${row.lon}`)).size === 1,
    ]);
    const [lons, lats] = [members.map(({ lon }) => lon), members.map(({ lat }) => lat)];
    expect(bbox).toEqual([Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats)]);
    shown.push(...members.map(({ id }) => id));
  }
  expect(shown.sort()).toEqual(expected.map(({ id }) => id).sort());
  expect(total).toBe(expected.length);
  expect(pins.length + clusters.length).toBeLessThanOrEqual(MAX_MAP_MARKS);
}

async function checkSuggestions(search: Search, rows: Row[]) {
  for (const q of ['', 'улица', 'сок']) {
    const suggestions = await search.suggestions({ q });
    expect(suggestions).not.toEqual([]);
    for (const { filter, count } of suggestions) expect(count).toBe(matching(rows, filter, now).length);
  }
}

it('equals a naive search through random publishing, editing and archiving', async () => {
  const { services, clock, owner } = await marketplace();
  const { db } = services;
  clock.set(NOW);
  const ids: string[] = [];
  const building = { ownerId: owner.id, status: 'published', facts: '{}', createdAt: NOW, editedAt: NOW } as const;
  await db
    .insertInto('buildings')
    .values(BUILDING_IDS.map((id) => ({ id, ...building })))
    .execute();

  for (let seed = 1; seed <= ROUNDS; seed++) {
    const draw = <Value>(value: fc.Arbitrary<Value>, numRuns: number) =>
      fc.sample<Value>(value, { seed, numRuns, plugins: [fc.unbiased()] });
    const added = (await draw(fc.tuple(anyId, anyListing), seed === 1 ? 600 : 90)).map(([id, facts]) => ({
      id,
      ...facts,
    }));
    ids.push(...added.map(({ id }) => id));
    const common = { ...EMPTY_FACTS, ownerId: owner.id, status: 'published', createdAt: NOW, updatedAt: NOW } as const;
    await db
      .insertInto('listings')
      .values(added.map((listing) => ({ ...common, ...listing })))
      .execute();

    const change = fc.oneof(
      anyListing,
      fc.record({ status: fc.constantFrom('archived', 'in_review', 'published') }),
      fc.record({ popularity: fc.nat(50) }),
    );
    let rows = (await db.selectFrom('listings').selectAll().where('status', '=', 'published').execute()) as Row[];
    const edits = await draw(fc.tuple(fc.constantFrom(...ids), change, anyFilter), 80);
    for (const [index, [id, update, filter]] of edits.entries()) {
      const row = await db.updateTable('listings').set(update).where('id', '=', id).returningAll().execute();
      rows = [...rows.filter((each) => each.id !== id), ...(row as Row[])].filter(
        ({ status }) => status === 'published',
      );
      // These lists are one change behind when they are asked for.
      if (index >= 55) await checkList(services.search, rows, filter, 40);
    }

    // One has followed every change. The other starts now, from the stored shards and the log.
    for (const search of [services.search, new Search(services)]) {
      const asking = fc.asyncProperty(
        anyFilter,
        fc.constantFrom(1, 7, 40),
        anyBox,
        fc.nat(20),
        async (filter, limit, bbox, zoom) => {
          await checkList(search, rows, filter, limit);
          await checkFacets(search, rows, filter);
          await checkMap(search, rows, { ...filter, bbox }, zoom);
        },
      );
      await fc.assert(asking, {
        seed: seed * 2 + Number(search === services.search),
        numRuns: 15,
        plugins: [fc.unbiased()],
      });
      await checkSuggestions(search, rows);
    }
    const matchers = rows.slice(0, 60).map((row) => ({ row, matches: matcherOf(row, now) }));
    for (const part of eachPart) {
      for (const filter of await draw(part, 3)) {
        await checkFacets(services.search, rows, filter);
        const alerted = matchers.filter(({ matches }) => matches(filter)).map(({ row }) => row);
        expect(alerted).toEqual(matching(rows.slice(0, 60), filter, now));
      }
    }
    if (seed % 2 === 0) await services.search.tidy();
  }
  expect(await db.selectFrom('searchShards').select('number').execute()).not.toEqual([]);
});
