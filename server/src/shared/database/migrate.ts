import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import { messageOf } from '../../utils/errors.ts';
import type { Database } from './database.ts';
import { migrations } from './migrations/migrations.ts';

function migrationOf(statements: readonly string[]): Migration {
  return {
    async up(db) {
      for (const statement of statements) await sql.raw(statement).execute(db);
    },
  };
}

/** Brings the schema up to date, or up to `last`, in one transaction. Processes that start together take turns. */
export async function migrate(db: Database, last?: string): Promise<void> {
  if ((await schemaAge(db)).isNewer)
    throw new Error('a newer Kvadrat has migrated this database. Run that version, or restore a backup');
  const all = Object.entries(migrations).map(([name, statements]) => [name, migrationOf(statements)] as const);
  const provider = { getMigrations: () => Promise.resolve(Object.fromEntries(all)) };
  const migrator = new Migrator({ db: db.withoutPlugins(), provider });
  const { error } = await (last ? migrator.migrateTo(last) : migrator.migrateToLatest());
  if (error) throw new Error(`the database could not be migrated: ${messageOf(error)}`, { cause: error });
}

export async function appliedMigrations(db: Database): Promise<string[]> {
  const table = await sql`select from pg_class where oid = to_regclass('kysely_migration')`.execute(db);
  if (table.rows.length === 0) return [];
  const { rows } = await sql<{ name: string }>`select name from kysely_migration order by name`.execute(db);
  return rows.map(({ name }) => name);
}

/** How the database's schema stands to this program's. */
export async function schemaAge(db: Database): Promise<{ isEmpty: boolean; isNewer: boolean; pending: number }> {
  const applied = await appliedMigrations(db);
  return {
    isEmpty: applied.length === 0,
    isNewer: applied.some((name) => !(name in migrations)),
    pending: Object.keys(migrations).length - applied.length,
  };
}
