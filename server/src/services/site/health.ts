import { sql } from 'kysely';
import type { Database } from '../../shared/database/database.ts';

export async function checkHealth(db: Database): Promise<{ status: 'ok' }> {
  await sql`select 1`.execute(db);
  return { status: 'ok' };
}
