const PORTALS = `('yandex', 'cian', 'avito')`;

export const importSources = [
  `create table import_sources (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid not null references users,
    kind text not null,
    name text not null,
    tables jsonb not null default '[]',
    defaults jsonb not null default '{}',
    used_at timestamptz(3) not null,
    feed text
  )`,
  `create index on import_sources (owner_id, used_at, id)`,
  `create table import_runs (
    id uuid primary key,
    source_id uuid not null references import_sources on delete cascade,
    file_name text not null,
    started_at timestamptz(3) not null,
    finished_at timestamptz(3),
    counts jsonb not null,
    attention_count int not null,
    problem jsonb
  )`,
  `create index on import_runs (source_id, started_at, id)`,
  `alter table listing_sources add source_id uuid`,
  `alter table imports add source_id uuid, add delay jsonb`,
  `alter table import_rows add attention text`,

  // Until now a listing named its feed: a portal's format, or an id that a spreadsheet's versions shared.
  `insert into import_sources (owner_id, feed, kind, name, used_at)
    select owner_id, feed, case when feed in ${PORTALS} then feed else 'table' end, '', max(created_at)
    from (select listing_id, source ->> 'feed' as feed from listing_sources) as traces
    join listings on listings.id = listing_id
    where feed is not null group by owner_id, feed`,
  `update listing_sources set source_id = import_sources.id, source = source - 'feed'
    from listings, import_sources
    where listings.id = listing_id and import_sources.owner_id = listings.owner_id and feed = source ->> 'feed'`,
  `alter table import_sources drop feed`,

  // Each owner's latest import still has the choices that it was read with.
  `update imports set source_id = (
    select mode() within group (order by listing_sources.source_id)
    from import_rows join listing_sources on listing_id = substring(plan from '"listingId":"([0-9a-f-]{36})"')::uuid
    where import_id = imports.id and not exists (
      select from jsonb_path_query(summary, '$.layouts[*].columns[*] ? (@.field == "listingId")')))`,
  `update import_sources set
    name = file_name,
    used_at = imports.created_at,
    defaults = options - 'columns' - 'fetchPhotos',
    tables = (
      select coalesce(jsonb_agg((
        select coalesce(jsonb_agg(
          jsonb_build_object('header', col -> 'header') || case
            when options -> 'columns' -> (col ->> 'key') is null then '{}'
            else jsonb_build_object('field', options -> 'columns' -> (col ->> 'key')) end
          order by place), '[]')
        from jsonb_array_elements(layout -> 'columns') with ordinality as columns (col, place))), '[]')
      from jsonb_array_elements(summary -> 'layouts') as layout)
    from imports where imports.source_id = import_sources.id and state in ('running', 'done', 'stopped')`,
  `update imports set summary = summary || '{"source": null, "remembered": null, "secondLook": null,
    "unmatchedPhotos": {"count": 0, "names": []}, "photoRemovalCount": 0}'`,
  `update import_rows set plan = '{"needsAttention":false,"question":null,"thumbnails":[],' || substr(plan, 2)`,

  `alter table listing_sources add foreign key (source_id) references import_sources on delete set null`,
  `alter table imports add foreign key (source_id) references import_sources on delete set null`,
  `create index on listing_sources (source_id)`,
  `create index on imports (source_id)`,
];
