import { sql } from 'kysely';
import type { ListingCard } from '#shared/listings/listing';
import { CARD_COLUMNS } from '#shared/search/search-results';
import type { Database } from '../../shared/database/database.ts';

/** The cards of those listings that are published, by id. */
export async function publishedCards(db: Database, ids: readonly string[]): Promise<Map<string, ListingCard>> {
  const cards = await db
    .selectFrom('listings')
    .select(CARD_COLUMNS)
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .where('status', '=', 'published')
    .$castTo<ListingCard>()
    .execute();
  return new Map(cards.map((card) => [card.id, card]));
}
