import { sql, type SelectQueryBuilder } from 'kysely';
import type { DealMessage } from '#shared/deals/deal-message';
import type { Database, Tables } from '../../shared/database/database.ts';

const CURATORS_NAME = sql<string | null>`
  (select nullif(name, '') from users where users.id = author_id and author_party = 'curator')`;

export function selectLines(
  db: Database,
  dealId: string,
): SelectQueryBuilder<Tables, 'dealMessages', DealMessage & { seq: number }> {
  return db.selectFrom('dealMessages').selectAll().select(CURATORS_NAME.as('authorName')).where('dealId', '=', dealId);
}
