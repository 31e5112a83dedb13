import * as z from 'zod';
import { DEFAULT_PAGE_SIZE } from '#shared/http/page';
import { distanceKm } from '#shared/search/geometry';
import type { SearchQuery } from '#shared/search/search-api';
import { DEFAULT_SORT, defaultOrder, SORTS, type Sort } from '#shared/search/search-filter';
import type { SearchPage } from '#shared/search/search-results';
import { Id } from '#shared/validation/fields';
import type { Database } from '../../shared/database/database.ts';
import { decodeCursor, encodeCursor } from '../../shared/paging.ts';
import { publishedCards } from '../listings/cards.ts';
import { criteriaOf, positionOf } from './criteria.ts';
import type { NumberField } from './entry.ts';
import { scanPage, type Ordering } from './scans/page-scan.ts';
import { bestRelaxation } from './scans/relaxation.ts';
import type { Shard } from './shards/shard.ts';

const SORT_FIELDS: Record<Exclude<Sort, 'distance'>, NumberField> = {
  popularity: 'popularity',
  area: 'areaM2',
  price: 'price',
  pricePerM2: 'pricePerM2',
  allInPrice: 'allInPrice',
  newest: 'publishedAt',
};

/** A cursor names its order, and is refused in any other. */
const CURSORS = new Map(
  SORTS.flatMap((sort) => [`${sort} asc`, `${sort} desc`]).map((name) => [
    name,
    z.tuple([z.literal(name), z.number(), Id]),
  ]),
);

/** A listing that left between the scan and the reading of the cards is left out, and so is `isWhole`. */
export async function readSearchPage(
  db: Database,
  shards: readonly Shard[],
  query: SearchQuery,
  now: Date,
): Promise<{ page: SearchPage; isWhole: boolean }> {
  const { sort = DEFAULT_SORT, order = defaultOrder(sort), limit = DEFAULT_PAGE_SIZE, cursor } = query;
  const here = positionOf(query);
  const by = sort === 'distance' ? (here ?? SORT_FIELDS.newest) : SORT_FIELDS[sort];
  const ordering: Ordering = { by, sign: order === 'asc' ? 1 : -1 };
  const name = `${sort} ${order}`;
  const given = cursor ? decodeCursor(cursor, CURSORS.get(name) ?? z.never()) : undefined;
  const after = given && { key: given[1], id: given[2] };

  const { total, positions } = scanPage(shards, criteriaOf(query, now), ordering, limit + 1, after);
  if (total === 0)
    return {
      page: { items: [], total, nextCursor: null, relaxation: bestRelaxation(shards, query, now) },
      isWhole: true,
    };

  const last = positions.length > limit ? positions[limit - 1] : undefined;
  const ids = positions.slice(0, limit).map(({ id }) => id);
  const cards = await publishedCards(db, ids);
  const items = ids.flatMap((id) => cards.get(id) ?? []);
  if (here) for (const card of items) card.distanceKm = distanceKm(here, card);
  const nextCursor = last ? encodeCursor([name, last.key, last.id]) : null;
  return { page: { items, total, nextCursor }, isWhole: items.length === ids.length };
}
