import type { Database } from '../../shared/database/database.ts';
import { prepared } from '../../shared/database/prepared.ts';
import type { ClockReading } from './change-log.ts';

const cardsAndClock = prepared(`
  select epoch, version, stamp, (
    select string_agg(card, E'\\n') from search_cards where id = any(string_to_array($1, ',')::uuid[])
  ) as cards from search_clock`);

const ID_AT = '{"id":"'.length;
const ID_LENGTH = 36;

/**
 * The published listings' cards as JSON text, by id, and the clock as it stood when they were read.
 * Parsing twenty rows and writing them out again would cost more than the search that found them.
 */
export async function readStoredCards(
  db: Database,
  ids: readonly string[],
): Promise<ClockReading & { cards: Map<string, string> }> {
  type Row = ClockReading & { cards: string | null };
  const { rows } = await db.executeQuery<Row>(cardsAndClock(ids.join()));
  const { cards, ...clock } = rows[0] as Row;
  const byId = cards?.split('\n').map((card) => [card.slice(ID_AT, ID_AT + ID_LENGTH), card] as const);
  return { ...clock, cards: new Map(byId) };
}
