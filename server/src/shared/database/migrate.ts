import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import type { Database } from './database.ts';
import { migrations } from './migrations/migrations.ts';

function migrationOf(statements: readonly string[]): Migration {
  return {
    async up(db) {
      for (const statement of statements) await sql.raw(statement).execute(db);
    },
  };
}

/** Brings the schema up to date in one transaction. Processes that start together take turns. */
export async function migrate(db: Database): Promise<void> {
  const all = Object.entries(migrations).map(([name, statements]) => [name, migrationOf(statements)] as const);
  const provider = { getMigrations: () => Promise.resolve(Object.fromEntries(all)) };
  const { error } = await new Migrator({ db: db.withoutPlugins(), provider }).migrateToLatest();
  if (error) throw new Error(`the database could not be migrated: ${(error as Error).message}`, { cause: error });
}
