import { CompiledQuery, type PostgresPool, type PostgresPoolClient } from 'kysely';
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

/** A select list whose JSON is as the API's: a field named `…At` is an instant in UTC. */
export function jsonFields(fields: readonly string[]): string {
  const instant = (column: string): string => `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
  return fields.map((name) => `${name.endsWith('At') ? instant(columnOf(name)) : columnOf(name)} as "${name}"`).join();
}

/** The pool as Kysely uses it. `pg` keeps the plan of a statement that has a name, which Kysely has no way to give. */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      // By callback: under load, `pg`'s own promises keep results until a full collection, some 40 MB of them.
      const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
        new Promise((resolve, reject) => {
          client.query({ name: statementNames.get(text), text, values }, (error: Error | null, result) =>
            error ? reject(error) : resolve(result),
          );
        });
      return { query: query as unknown as PostgresPoolClient['query'], release: (destroy) => client.release(destroy) };
    },
  };
}
