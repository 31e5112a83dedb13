import { sql } from 'kysely';
import type { Database } from '../../shared/database/database.ts';
import { appliedMigrations } from '../../shared/database/migrate.ts';
import { migrations } from '../../shared/database/migrations/migrations.ts';
import { QUEUE_APPLICATION_NAME } from '../../shared/database/postgres.ts';
import { readArchive } from '../../utils/archive.ts';
import { MANIFEST, Manifest } from './manifest.ts';

/** A file's key becomes a path, so it may not lead anywhere. */
const ENTRY_NAME = /^((tables|jobs)\/[^/]+\/\d+\.json|files\/[\w-]+(\.\w+)?)$/;

/** Reads a whole backup without writing anything, and gives its manifest if this version can restore it. */
export async function checkBackup(path: string, isDemo: boolean): Promise<Manifest> {
  let manifestJson = '{}';
  for await (const { name, content } of readArchive(path)) {
    if (name === MANIFEST) manifestJson = content.toString();
    else if (!ENTRY_NAME.test(name)) throw new Error(`${path} is damaged, or not a backup of Kvadrat`);
  }
  const { data: manifest } = Manifest.safeParse(JSON.parse(manifestJson));
  if (!manifest?.migrations.every((name) => name in migrations)) {
    throw new Error(`${path} was made by a newer Kvadrat. Upgrade, then restore it`);
  }
  if (manifest.isDemo && !isDemo) throw new Error(`${path} holds the demo, and is restored only with --demo`);
  if (!manifest.isDemo && isDemo) throw new Error(`${path} holds real data, which never goes into the demo`);
  return manifest;
}

/** A database that Kvadrat has started on, and nobody has signed in to, counts as empty. */
export async function requireEmpty(db: Database, manifest: Manifest): Promise<void> {
  const applied = await appliedMigrations(db);
  if (applied.length === 0) return;
  if (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
    throw new Error('this installation has data. Restore into an empty DATA_DIR or database');
  }
  if (applied.length > manifest.migrations.length) {
    throw new Error('the backup is older than this database. Restore into one that Kvadrat has never started on');
  }
  const others = await sql`
    select from pg_stat_activity
    where datname = current_database() and application_name = ${QUEUE_APPLICATION_NAME}`.execute(db);
  if (others.rows.length > 0) throw new Error('another Kvadrat process is using this database. Stop it first');
}
