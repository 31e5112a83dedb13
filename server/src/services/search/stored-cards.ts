import type { Database } from '../../shared/database/database.ts';
import { prepared } from '../../shared/database/prepared.ts';
import { gathered } from '../../utils/gathered.ts';
import type { ClockReading } from './change-log.ts';

/** A row for each page. The subquery hides their number from the planner, which would otherwise plan anew each time. */
const cardsAndClock = prepared(`
  select epoch, version, stamp, (
    select string_agg(card, E'\\n') from search_cards where id = any(string_to_array(ids, ',')::uuid[])
  ) as cards
  from unnest((select $1::text[])) with ordinality page (ids, place), search_clock order by place`);

const PAGES_AT_ONCE = 16;
const ID_AT = '{"id":"'.length;
const ID_LENGTH = 36;

/** A card to a line. `indexOf` finds the breaks several times as fast as `split`. */
function byId(lines: string): Map<string, string> {
  const cards = new Map<string, string>();
  for (let start = 0, end; start < lines.length; start = end + 1) {
    end = lines.indexOf('\n', start);
    if (end < 0) end = lines.length;
    cards.set(lines.slice(start + ID_AT, start + ID_AT + ID_LENGTH), lines.slice(start, end));
  }
  return cards;
}

/** The published listings' cards as JSON text, by id, and the clock as it stood when they were read. */
export type CardReader = (ids: readonly string[]) => Promise<{ cards: Map<string, string>; clock: ClockReading }>;

/**
 * Parsing twenty rows and writing them out again would cost more than the search that found them, and so would a round
 * trip for each search. Searches that arrive together share one.
 */
export function cardReader(db: Database): CardReader {
  return gathered(async (pages) => {
    const query = cardsAndClock(pages.map((ids) => ids.join()));
    const { rows } = await db.executeQuery<ClockReading & { cards: string | null }>(query);
    return rows.map((row) => ({
      clock: { epoch: row.epoch, version: row.version, stamp: row.stamp },
      cards: byId(row.cards ?? ''),
    }));
  }, PAGES_AT_ONCE);
}
