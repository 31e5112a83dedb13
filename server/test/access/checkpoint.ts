import { sql } from 'kysely';
import type { Database } from '../../src/shared/database/database.ts';

/** Copies the data aside, and gives a function that puts it back. That is much quicker than making it again. */
export async function checkpoint(db: Database, schema = 'saved') {
  const { rows: tables } = await sql<{ name: string; columns: string }>`
    select table_name as name, string_agg(quote_ident(column_name), ', ') as columns from information_schema.columns
    where table_schema = 'public' and is_generated = 'NEVER' and is_updatable = 'YES'
      and table_name not in ('search_clock', 'search_history', 'search_changes', 'search_shards', 'search_shard_slices')
    group by table_name`.execute(db);
  const forEach = (statement: (table: (typeof tables)[number]) => string) => tables.map(statement).join('\n');
  // Foreign keys are off while the rows go back, but search and other checkpoints must still hear of it.
  await sql
    .raw(
      `do $$ begin
        create schema ${schema};
        create table ${schema}.written_tables (name text);
        create function ${schema}.note_write() returns trigger language plpgsql as $note$ begin
          insert into ${schema}.written_tables values (tg_table_name);
          return null;
        end $note$;
        ${forEach(
          ({ name }) => `
          create table ${schema}.${name} as table ${name};
          create trigger ${schema} after insert or update or delete or truncate on ${name}
            execute function ${schema}.note_write();
          alter table ${name} enable always trigger ${schema};`,
        )}
        alter table listings enable always trigger search_insert, enable always trigger search_delete;
      end $$`,
    )
    .execute(db);
  await sql
    .raw(
      `create procedure ${schema}.put_back() language plpgsql as $$
      declare written text[] := array(select name from ${schema}.written_tables);
      begin
        set local session_replication_role = replica;
        ${forEach(
          ({ name, columns }) => `
          if '${name}' = any(written) then
            delete from ${name} live where live::text not in (select old::text from ${schema}.${name} old);
            insert into ${name} (${columns}) select ${columns} from ${schema}.${name} old
              where old::text not in (select live::text from ${name} live);
          end if;`,
        )}
        delete from ${schema}.written_tables;
      end $$`,
    )
    .execute(db);
  return async () => void (await sql.raw(`call ${schema}.put_back()`).execute(db));
}
