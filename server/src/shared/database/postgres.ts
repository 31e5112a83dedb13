import { PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { COLUMN_PARSERS } from './columns.ts';
import { databaseOn, type Connection } from './connection.ts';

export function openPostgres(connectionString: string, log: Logger): Connection {
  const types = new pg.TypeOverrides();
  for (const [typeId, parse] of Object.entries(COLUMN_PARSERS)) types.setTypeParser(Number(typeId), parse);
  const pool = new pg.Pool({ connectionString, types });
  pool.on('error', (err) => log.error({ err }, 'database connection lost'));
  const db = databaseOn(new PostgresDialect({ pool }));
  return { db, queue: { connectionString, max: 4 }, close: () => db.destroy() };
}
