import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { workersOf, type WorkerNeeds } from '../src/services/workers.ts';
import { migrate } from '../src/shared/database/migrate.ts';
import { migrations } from '../src/shared/database/migrations/migrations.ts';
import { pgliteConnection } from '../src/shared/database/pglite-connection.ts';
import { Jobs } from '../src/shared/jobs.ts';
import { openLog } from '../src/shared/log.ts';
import { sha256 } from '../src/utils/hash.ts';

const ROOT = join(import.meta.dirname, '../..');

/** A database in memory outlives no crash, and the less it holds the sooner it is copied. */
const SETTINGS = ['shared_buffers=16MB', 'wal_recycle=off', 'full_page_writes=off'];
const startParams = [...PGlite.defaultStartParams, ...SETTINGS.flatMap((setting) => ['-c', setting])];
const initDbStartParams = ['--wal-segsize=1', '--no-data-checksums'];

const connectionTo = (pglite: PGlite) => pgliteConnection({ current: async () => pglite, close: () => pglite.close() });

/** The files of what `make` gives. They are kept in `.cache` until the recipe, this file or a dependency changes. */
async function keptFiles(recipe: unknown, make: () => Promise<PGlite>) {
  const sources = [import.meta.filename, join(ROOT, 'package-lock.json')].map((path) => readFile(path, 'utf8'));
  const key = sha256(JSON.stringify([recipe, await Promise.all(sources)])).slice(0, 16);
  const path = join(ROOT, '.cache', `database-${key}.tar`);
  if (!existsSync(path)) {
    await using made = await make();
    await mkdir(join(ROOT, '.cache'), { recursive: true });
    const partial = `${path}.${randomUUID()}`;
    await writeFile(partial, await (await made.dumpDataDir('none')).bytes());
    await rename(partial, path);
  }
  await using loaded = await PGlite.create({ loadDataDir: new Blob([await readFile(path)]), startParams });
  return loaded.Module.FS;
}

/** Making a database takes seconds and copying one a fraction of that, so each test gets a copy of its own. */
function copiesOf(recipe: unknown, make: () => Promise<PGlite>) {
  let files: ReturnType<typeof keptFiles> | undefined;
  return async () => {
    const fs = await (files ??= keptFiles(recipe, make));
    return PGlite.create({ pgDataProxyFs: { fs, pgDataPath: PGlite.paths.PGDATA, readOnly: true }, startParams });
  };
}

const copyOfBlank = copiesOf('blank', async () => {
  const pglite = await PGlite.create({ initDbStartParams, startParams });
  for (const name of ['template0', 'template1']) {
    await pglite.exec(`alter database ${name} is_template false`);
    await pglite.exec(`drop database ${name}`);
  }
  return pglite;
});

/** Never run: they only name their queues. */
const workers = workersOf({} as WorkerNeeds);

const copyOfMigrated = copiesOf([migrations, workers], async () => {
  const pglite = await copyOfBlank();
  const { db, queue } = connectionTo(pglite);
  await migrate(db);
  const jobs = new Jobs(queue, openLog('error'));
  await jobs.open(workers);
  await jobs.close();
  return pglite;
});

/** An empty database with today's schema and queues. */
export async function memoryDatabase() {
  return connectionTo(await copyOfMigrated());
}

export async function unmigratedDatabase() {
  return connectionTo(await copyOfBlank());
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
