import { PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { ConstructorOptions } from 'pg-boss';
import type { Logger } from 'pino';
import { MINUTE, SECOND } from '#shared/time/durations';
import { messageOf } from '../../utils/errors.ts';
import { COLUMN_PARSERS } from './columns.ts';
import { databaseOn, type Connection } from './connection.ts';
import type { Database } from './database.ts';
import { PostgresWatch } from './postgres-watch.ts';
import { withPreparedStatements } from './prepared.ts';

/** The name under which every open Kvadrat process shows in `pg_stat_activity`. */
export const QUEUE_APPLICATION_NAME = 'kvadrat jobs';

const QUEUE_POOL_SIZE = 4;
/** What a process may open beside its own pool: the job queue's, and the watch. */
export const QUEUE_CONNECTIONS = QUEUE_POOL_SIZE + 1;

/** How many more connections this role could open to this database, if this one closed. */
export async function freeConnections(db: Database): Promise<number> {
  const { rows } = await sql<{ free: number }>`
    with others as (select * from pg_stat_activity where datid is not null and pid <> pg_backend_pid())
    select least(
      current_setting('max_connections')::int - current_setting('superuser_reserved_connections')::int - (select count(*) from others),
      nullif(rolconnlimit, -1) - (select count(*) from others where usename = rolname),
      nullif(datconnlimit, -1) - (select count(*) from others where others.datname = current_database()))::int as free
    from pg_roles, pg_database where rolname = current_user and pg_database.datname = current_database()`.execute(db);
  return rows[0]?.free ?? 0;
}

async function requireSuitable(db: Database): Promise<void> {
  const { rows } = await sql<{ version: number; readsRussian: boolean; locale: string }>`
    select current_setting('server_version_num')::int / 10000 as version, datctype as locale,
      lower('Я') = 'я' and to_tsvector('russian', 'ОФИСЫ') @@ to_tsquery('russian', 'офис')
        and current_setting('server_encoding') = 'UTF8' as reads_russian
    from pg_database where datname = current_database()`.execute(db);
  for (const { version, readsRussian, locale } of rows) {
    if (version < 15) throw new Error(`PostgreSQL ${version} is too old: 15 or newer is needed`);
    if (readsRussian) continue;
    const advice = 'createdb --template=template0 --encoding=UTF8 --locale=C.UTF-8';
    throw new Error(`the database's locale ${locale} breaks searching in Russian. Make one with: ${advice}`);
  }
}

function openPool(config: pg.PoolConfig, log: Logger): pg.Pool {
  const pool = new pg.Pool(config);
  pool.on('error', (err) => log.warn({ err }, 'database connection lost'));
  // A connection lost inside a transaction fails its next query. With no listener it would also end the process.
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

export async function openPostgres(connectionString: string, max: number, log: Logger): Promise<Connection> {
  const types = new pg.TypeOverrides();
  for (const [typeId, parse] of Object.entries(COLUMN_PARSERS)) types.setTypeParser(Number(typeId), parse);
  const watch = new PostgresWatch({ connectionString, application_name: QUEUE_APPLICATION_NAME }, log);
  const reach = {
    connectionString,
    connectionTimeoutMillis: 10 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
    stream: watch.openSocket,
  };
  // A new connection must plan its statements and map the shared buffers again, which slows its first thousands of searches.
  const pool = openPool({ ...reach, max, idleTimeoutMillis: 10 * MINUTE, types, application_name: 'kvadrat' }, log);

  const db = databaseOn(new PostgresDialect({ pool: withPreparedStatements(pool) }));
  await requireSuitable(db).catch(async (cause: unknown) => {
    await db.destroy();
    throw new Error(`DATABASE_URL: ${messageOf(cause)}`, { cause });
  });

  const queuePool = openPool({ ...reach, max: QUEUE_POOL_SIZE, application_name: QUEUE_APPLICATION_NAME }, log);
  const queueDb: ConstructorOptions['db'] = {
    executeSql: (text, values) => queuePool.query(text, values),
    listen: (channel, onNotify, onConnect) => watch.listen({ channel, onNotify, onConnect }),
  };
  async function close(): Promise<void> {
    // The watch goes last, since it is what ends connections to a silent server.
    await Promise.all([db.destroy(), queuePool.end()]);
    await watch.close();
  }
  return { db, queue: { db: queueDb }, failFast: () => watch.failFast(), close };
}
