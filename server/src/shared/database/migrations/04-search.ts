/** With popularity, the columns that `services/search/entry.ts` reads. */
const SEARCHED = `status type deal_kind title description address city metro_station metro_minutes lat lon area_m2 price
  price_per_m2 all_in_price power_kw ceiling_m yield_pct tenant_rent tenant_lease_end tenant_indexation_pct published_at
  separate_entrance shop_windows water_and_drain extraction loading_gate parking`.split(/\s+/);

/** The columns of `ListingCard`. Search finds a card's id at the start of its text. */
const ON_CARD = `id title address city metro_station metro_minutes floor photos vat running_costs yield_pct popularity
  is_sample type deal_kind lat lon area_m2 price price_per_m2 all_in_price published_at`.split(/\s+/);

function hasChanged(columns: string[]): string {
  const of = (row: string): string => `(${columns.map((column) => `${row}.${column}`).join(', ')})`;
  return `${of('old')} is distinct from ${of('new')}`;
}

function cardField(column: string): string {
  const instant = `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
  const name = column.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());
  return `${column === 'published_at' ? instant : column} as "${name}"`;
}

function logChanges(name: string, event: string, condition: string): string {
  return `create constraint trigger ${name} after ${event} on listings deferrable initially deferred
    for each row when (${condition}) execute function log_search_change()`;
}

function writeCards(name: string, event: string, condition: string): string {
  return `create trigger ${name} after ${event} on listings for each row when (${condition}) execute function write_search_card()`;
}

export const search = [
  `create table search_clock (
    is_only boolean primary key default true check (is_only),
    epoch uuid not null default gen_random_uuid(),
    version bigint not null default 0
  )`,
  `insert into search_clock default values`,
  `create table search_changes (listing_id uuid primary key, version bigint not null, facts_version bigint not null)`,
  `create index on search_changes (version, listing_id)`,
  `create table search_shards (
    number int primary key,
    format text not null,
    epoch uuid not null,
    version bigint not null,
    head_length int not null,
    data_length int not null
  )`,
  `create table search_shard_slices (
    number int not null references search_shards on delete cascade,
    part text not null,
    start int not null,
    bytes bytea not null,
    primary key (number, part, start)
  )`,
  `alter table search_shard_slices alter bytes set storage external`,
  // Deferred to the commit, so the clock is the last lock that a transaction takes, and versions follow commits.
  `create function log_search_change() returns trigger language plpgsql as $$
  declare
    tick bigint := nullif(current_setting('kvadrat.search_version', true), '');
    is_of_facts boolean := tg_op <> 'UPDATE' or ${hasChanged(SEARCHED)};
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
  logChanges('search_insert', 'insert', `new.status = 'published'`),
  logChanges('search_update', 'update', `'published' in (old.status, new.status)`),
  logChanges('search_delete', 'delete', `old.status = 'published'`),
  // Writing twenty cards out for each search took as long as finding them. A table of their own keeps them in few pages.
  `create table search_cards (id uuid primary key, card text not null)`,
  `create view search_cards_source as select id, to_json(card)::text as card
    from (select ${ON_CARD.map(cardField).join()} from listings where status = 'published') card`,
  `create function write_search_card() returns trigger language plpgsql as $$
  begin
    insert into search_cards select * from search_cards_source where id = new.id
    on conflict (id) do update set card = excluded.card;
    if not found then delete from search_cards where id = old.id; end if;
    return null;
  end $$`,
  writeCards('card_insert', 'insert', `new.status = 'published'`),
  writeCards(
    'card_update',
    'update',
    `'published' in (old.status, new.status) and ${hasChanged(['status', ...ON_CARD])}`,
  ),
  writeCards('card_delete', 'delete', `old.status = 'published'`),
  `create procedure restart_search() language plpgsql as $$
  begin
    -- Writers wait, so that none has its card replaced by an older one.
    lock table listings in share mode;
    delete from search_cards;
    insert into search_cards select * from search_cards_source;
    delete from search_shards;
    insert into search_clock default values on conflict (is_only) do update set epoch = excluded.epoch;
  end $$`,
];
