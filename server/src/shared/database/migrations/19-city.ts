export const city = [
  `create table cities (
    id uuid primary key default gen_random_uuid(),
    name text not null,
    is_ready boolean not null default false,
    summary jsonb not null,
    loaded_at timestamptz(3) not null
  )`,
  `create unique index on cities (name) where is_ready`,
  `create table city_pieces (
    city_id uuid not null references cities on delete cascade,
    key text not null,
    bytes bytea not null,
    primary key (city_id, key)
  )`,
  `alter table city_pieces alter bytes set storage external`,
  `alter table listings add region text, add district text, add stations jsonb not null default '[]'`,
  `create index on listings (id) where region is null and lat is not null and lon is not null`,
];
