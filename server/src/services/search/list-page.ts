import * as z from 'zod';
import { DEFAULT_PAGE_SIZE } from '#shared/http/page';
import { distanceKm } from '#shared/search/geometry';
import type { SearchQuery } from '#shared/search/search-api';
import { DEFAULT_SORT, defaultOrder, positionOf, SORTS } from '#shared/search/search-filter';
import type { SearchPage, UnitRange } from '#shared/search/search-results';
import { Id } from '#shared/validation/fields';
import { decodeCursor, encodeCursor } from '../../shared/paging.ts';
import { whileAsking } from '../../utils/while-asking.ts';
import type { SearchIndex } from './search-index.ts';
import { isSameReading } from './change-log.ts';
import { criteriaOf } from './criteria.ts';
import type { LiveIndex } from './live-index.ts';
import { scanGroupedPage } from './scans/grouped-scan.ts';
import { orderingOf, scanPage } from './scans/page-scan.ts';
import { bestRelaxation } from './scans/relaxation.ts';
import { shardsFor } from './partitions.ts';
import type { CardReader } from './stored-cards.ts';

/** A cursor names its order, and is refused in any other. */
const CURSORS = new Map(
  SORTS.flatMap((sort) => [`${sort} asc`, `${sort} desc`]).map((name) => [
    name,
    z.tuple([z.literal(name), z.number(), Id]),
  ]),
);

const ATTEMPTS = 4;

type Summary = Omit<SearchPage, 'items'>;

interface FoundPage {
  hits: { id: string; distanceKm?: number; units?: UnitRange }[];
  /** Most of a broad search's work is in the total, so it is left until the cards are on their way. */
  summarise: () => Summary;
  /** Whether the index has had no change since that bears on this page. */
  holdsIn: (current: SearchIndex) => boolean;
}

function findPage(index: SearchIndex, query: SearchQuery, now: Date): FoundPage {
  const { shards, changes } = index;
  const changesSeen = changes.count;
  const criteria = criteriaOf(query, now);
  const { sort = DEFAULT_SORT, order = defaultOrder(sort), limit = DEFAULT_PAGE_SIZE, cursor } = query;
  const here = positionOf(query);
  const name = `${sort} ${order}`;
  const given = cursor ? decodeCursor(cursor, CURSORS.get(name) ?? z.never()) : undefined;
  const after = given && { key: given[1], id: given[2] };

  const own = shardsFor(shards, query.dealKind);
  const { top, countMatches, unitsOf } = query.group
    ? scanGroupedPage(own, criteria, orderingOf(query), limit + 1, after, shardsFor(shards, 'rent'))
    : scanPage(own, criteria, orderingOf(query), limit + 1, after);
  const hits = top.slice(0, limit).map((hit) => ({
    id: hit.shard.ids.at(hit.slot),
    distanceKm: here && distanceKm(here, hit.shard.positions.at(hit.slot)),
    units: unitsOf?.(hit),
  }));
  const nextCursor = top.length > limit ? encodeCursor([name, top[limit - 1]?.key, hits.at(-1)?.id]) : null;
  const summaryOf = ({ total, listingCount }: ReturnType<typeof countMatches>): Summary => ({
    total,
    listingCount,
    nextCursor,
    relaxation: total === 0 ? bestRelaxation(shards, query, now) : undefined,
  });
  let summary: Summary | undefined;
  return {
    hits,
    summarise: () => (summary ??= summaryOf(countMatches())),
    // An empty page names a filter to drop, which rests on listings that do not match.
    holdsIn: (current) => current === index && hits.length > 0 && !changes.mayTouch(criteria, changesSeen),
  };
}

/** In one join, since each further copy of the text is 20 kB of garbage. */
function written({ hits, summarise }: FoundPage, cards: Map<string, string>): string {
  const parts = ['{"items":['];
  for (const { id, distanceKm, units } of hits) {
    const card = cards.get(id);
    if (card === undefined) continue;
    if (parts.length > 1) parts.push(',');
    if (units) parts.push(card.slice(0, -1), ',', JSON.stringify({ ...units, distanceKm }).slice(1));
    else if (distanceKm === undefined) parts.push(card);
    else parts.push(card.slice(0, -1), `,"distanceKm":${distanceKm}}`);
  }
  parts.push('],', JSON.stringify(summarise()).slice(1));
  return parts.join('');
}

/** Whether a page written here had no match at all. It reads only the page's start. */
export function foundNothing(page: string): boolean {
  return page.startsWith('{"items":[],"total":0,');
}

/**
 * A `SearchPage` as JSON text. It scans first, and learns with the cards whether the index was behind, which saves
 * a round trip. If it was, it catches up, and scans again if a change bears on the search. The cards are read again
 * only if the page then has others.
 */
export async function writeSearchPage(
  readCards: CardReader,
  live: LiveIndex,
  query: SearchQuery,
  now: Date,
): Promise<string> {
  const first = live.lastKnown() ?? (await live.current());
  let scanned = first.clock;
  let page = findPage(first.index, query, now);
  for (let attempt = 1; ; attempt++) {
    const ids = page.hits.map(({ id }) => id);
    const [{ cards, clock }] = await whileAsking(readCards(ids), page.summarise);
    if (isSameReading(clock, scanned)) return written(page, cards);
    // A rescan is fresh enough. What has left search since then is left out, and not chased for ever.
    if (attempt > 1 && (cards.size === ids.length || attempt === ATTEMPTS)) return written(page, cards);

    const { index, clock: reached } = await live.reach(clock);
    scanned = reached;
    if (!page.holdsIn(index)) page = findPage(index, query, now);
    if (isSameReading(clock, scanned) && page.hits.every(({ id }) => cards.has(id))) return written(page, cards);
  }
}
