import { promisify } from 'node:util';
import { CompiledQuery } from 'kysely';
import type pg from 'pg';

const statementNames = new Map<string, string>();

/** For a fixed statement on every search's path, whose planning would cost as much as running it. */
export function prepared(text: string): (...values: unknown[]) => CompiledQuery {
  statementNames.set(text, `kvadrat_${statementNames.size}`);
  return (...values) => CompiledQuery.raw(text, values);
}

/** A field's column, for a statement that is written out whole. */
export function columnOf(field: string): string {
  return field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
}

/** Kysely cannot name a statement, which is how `pg` is told to keep its plan, so the connection does. */
export function keepPreparedPlans(client: pg.PoolClient): void {
  const query = client.query.bind(client) as (statement: unknown, ...rest: unknown[]) => unknown;
  // V8 makes the callback of `pg`'s own promise in the old heap, where it keeps each result until a full collection.
  const queryByCallback = promisify(query) as typeof query;
  Object.assign(client, {
    query(statement: unknown, ...rest: unknown[]): unknown {
      const name = statementNames.get(statement as string);
      return name ? queryByCallback({ name, text: statement }, ...rest) : query(statement, ...rest);
    },
  });
}
