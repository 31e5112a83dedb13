import { CamelCasePlugin, Kysely, type Dialect } from 'kysely';
import type { ConstructorOptions } from 'pg-boss';
import type { Database } from './database.ts';

export interface Listener {
  channel: string;
  onNotify: (payload: string) => void;
  onConnect: () => void;
}

export interface Connection {
  db: Database;
  /** How the job queue reaches the same database. */
  queue: ConstructorOptions;
  /** From now on, queries fail when a remote database goes silent. Until then they wait, as a restore or a migration should. */
  failFast?(): void;
  close(): Promise<void>;
}

export function databaseOn(dialect: Dialect): Database {
  return new Kysely({ dialect, plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })] });
}
