// The triggers that migration 04 made, written again for the columns that are searched and shown now.
import { sql } from 'kysely';
import { CARD_COLUMNS } from '#shared/search/search-results';
import type { Database } from '../../shared/database/database.ts';
import { columnOf, jsonFields } from '../../shared/database/prepared.ts';
import { sha256 } from '../../utils/hash.ts';
import { ENTRY_COLUMNS } from './entry.ts';

function hasChanged(fields: readonly string[]): string {
  const of = (row: string): string => `(${['status', ...fields].map((name) => `${row}.${columnOf(name)}`).join()})`;
  return `${of('old')} is distinct from ${of('new')}`;
}

const STATEMENTS = [
  `create or replace function log_search_change() returns trigger language plpgsql as $$
  declare
    tick bigint := nullif(current_setting('kvadrat.search_version', true), '');
    is_of_facts boolean := tg_op <> 'UPDATE' or ${hasChanged(ENTRY_COLUMNS.filter((name) => name !== 'popularity'))};
  begin
    if not is_of_facts and old.popularity = new.popularity then return null; end if;
    if tick is null then
      update search_clock set version = version + 1 returning version into tick;
      perform set_config('kvadrat.search_version', tick::text, true), pg_notify('kvadrat_search', tick::text);
    end if;
    insert into search_changes as logged values (coalesce(new.id, old.id), tick, case when is_of_facts then tick else 0 end)
    on conflict (listing_id) do update
      set version = tick, facts_version = greatest(logged.facts_version, excluded.facts_version);
    return null;
  end $$`,
  `drop view if exists search_cards_source`,
  // The list finds a card's id at the start of its text.
  `create view search_cards_source as select id, to_json(card)::text as card
    from (select ${jsonFields([...new Set(['id', ...CARD_COLUMNS])])} from listings where status = 'published') card`,
  `create or replace trigger card_update after update on listings for each row
    when ('published' in (old.status, new.status) and ${hasChanged(CARD_COLUMNS)}) execute function write_search_card()`,
];

/** Kept as the view's comment, so it is lost together with the view, and is no part of a backup. */
const FINGERPRINT = sha256(STATEMENTS.join());

/** Writes the triggers and cards again, and has every process rebuild its index. For a restore, which goes past the triggers. */
export async function restartSearch(tx: Database): Promise<void> {
  const marking = `comment on view search_cards_source is '${FINGERPRINT}'`;
  for (const statement of [...STATEMENTS, marking, 'call restart_search()']) await sql.raw(statement).execute(tx);
}

async function isUpToDate(db: Database): Promise<boolean> {
  const marked = sql`select where obj_description(to_regclass('search_cards_source'), 'pg_class') = ${FINGERPRINT}`;
  return (await marked.execute(db)).rows.length > 0;
}

/** Follows the migrations. It does nothing unless a column has joined or left the entry or the card. */
export async function upgradeSearch(db: Database): Promise<void> {
  if (await isUpToDate(db)) return;
  await db.transaction().execute(async (tx) => {
    // Writers wait, and processes that start together take turns.
    await sql`lock table listings in share row exclusive mode`.execute(tx);
    if (!(await isUpToDate(tx))) await restartSearch(tx);
  });
}
