export const imports = [
  `create table imports (
    id uuid primary key,
    owner_id uuid not null unique references users,
    plan_id uuid not null,
    state text not null check (state in ('planning', 'preview', 'running', 'done', 'stopped')),
    step text not null default 'write',
    step_total int not null default 0,
    file_id uuid not null,
    file_name text not null,
    options jsonb not null,
    archive jsonb not null,
    summary jsonb,
    missing_ids uuid[] not null default '{}',
    created_at timestamptz(3) not null,
    updated_at timestamptz(3) not null
  )`,
  `create table import_rows (
    import_id uuid not null references imports on delete cascade,
    index int not null,
    outcome text not null,
    is_pending boolean not null,
    review text,
    plan text not null,
    primary key (import_id, index)
  )`,
  `create index on import_rows (import_id, index) where is_pending`,
  `create table listing_sources (
    listing_id uuid primary key references listings on delete cascade,
    external_id text,
    source jsonb not null
  )`,
];
