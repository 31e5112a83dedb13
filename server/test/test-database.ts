import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { PgBoss } from 'pg-boss';
import { migrate } from '../src/shared/database/migrate.ts';
import { migrations } from '../src/shared/database/migrations/migrations.ts';
import { pgliteConnection } from '../src/shared/database/pglite-connection.ts';
import { sha256 } from '../src/utils/hash.ts';

const CACHE = join(import.meta.dirname, '../../.cache');

const connectionTo = (pglite: PGlite) => pgliteConnection({ current: async () => pglite, close: () => pglite.close() });

/** Together with the default 128 MB of buffers, they would double the time that each test takes to load its database. */
async function dropTemplates(pglite: PGlite) {
  for (const name of ['template0', 'template1']) {
    await pglite.exec(`alter database ${name} is_template false`);
    await pglite.exec(`drop database ${name}`);
  }
  await pglite.exec('checkpoint');
}

/** Making a database takes seconds and loading one a fraction of that, so the migrated empty one is kept. */
async function emptyDatabase() {
  const lock = await readFile(join(import.meta.dirname, '../../package-lock.json'), 'utf8');
  const versions = ['@electric-sql/pglite', 'pg-boss'].map(
    (name) => JSON.parse(lock).packages[`node_modules/${name}`].version,
  );
  const path = join(CACHE, `database-${sha256(JSON.stringify([migrations, versions])).slice(0, 16)}.tar`);
  if (!existsSync(path)) {
    const pglite = await PGlite.create();
    const connection = connectionTo(pglite);
    await migrate(connection.db);
    await (await new PgBoss(connection.queue).start()).stop();
    await dropTemplates(pglite);
    const dump = await pglite.dumpDataDir('none');
    await connection.close();
    await mkdir(CACHE, { recursive: true });
    const partial = `${path}.${randomUUID()}`;
    await writeFile(partial, await dump.bytes());
    await rename(partial, path);
  }
  return new Blob([await readFile(path)]);
}

let empty: Promise<Blob> | undefined;

export async function memoryDatabase() {
  empty ??= emptyDatabase();
  const startParams = [...PGlite.defaultStartParams, '-c', 'shared_buffers=16MB'];
  return connectionTo(await PGlite.create({ loadDataDir: await empty, startParams }));
}

export async function unmigratedDatabase() {
  return connectionTo(await PGlite.create());
}

/** A new database on the PostgreSQL server that `serverUrl` names. */
export async function postgresDatabase(serverUrl: string) {
  const name = `kvadrat_test_${randomUUID().replaceAll('-', '')}`;
  const run = async (statement: string) => {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  };
  await run(`create database ${name}`);
  return { url: new URL(`/${name}`, serverUrl).href, drop: () => run(`drop database ${name} with (force)`) };
}
