import { sql } from 'kysely';
import type { Database } from '../../shared/database/database.ts';

/** Each table's columns and their types. Names are quoted as SQL needs them. */
export type Catalogue = Map<string, Map<string, string>>;

/** Read from the database itself, so that no new table or column can be left out of a backup. */
export async function catalogueOf(db: Database): Promise<Catalogue> {
  const { rows } = await sql<{ table: string; column: string; type: string }>`
    select quote_ident(relname) as table, quote_ident(attname) as column, format_type(atttypid, atttypmod) as type
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = current_schema()::regnamespace and relkind = 'r' and relname not like 'kysely_migration%'
      and attnum > 0 and not attisdropped and attgenerated = ''
    order by relname, attnum`.execute(db);
  const byTable = Map.groupBy(rows, ({ table }) => table);
  return new Map(
    byTable.entries().map(([table, all]) => [table, new Map(all.map(({ column, type }) => [column, type]))]),
  );
}

/** The last value of each sequence that has been used. */
export async function sequencesOf(db: Database): Promise<Record<string, string>> {
  const { rows } = await sql<{ name: string; value: string }>`
    select quote_ident(sequencename) as name, last_value::text as value from pg_sequences
    where schemaname = current_schema() and last_value is not null`.execute(db);
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

/** Statements that lift the foreign keys, triggers and plain indexes, so that tables load fast and in any order, and that put them back. */
export async function guardsOf(db: Database): Promise<{ lift: string; reinstate: string }[]> {
  const { rows } = await sql<{ lift: string; reinstate: string }>`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as lift,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as reinstate
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace
    union all
    select format('alter table %s disable trigger %I', tgrelid::regclass, tgname),
      format('alter table %s enable trigger %I', tgrelid::regclass, tgname)
    from pg_trigger join pg_class on pg_class.oid = tgrelid
    where not tgisinternal and relnamespace = current_schema()::regnamespace
    union all
    select format('drop index %s', indexrelid::regclass), pg_get_indexdef(indexrelid)
    from pg_index join pg_class on pg_class.oid = indexrelid
    where not indisunique and not indisexclusion and relnamespace = current_schema()::regnamespace`.execute(db);
  return rows;
}
