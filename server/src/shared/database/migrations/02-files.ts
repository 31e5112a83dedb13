export const files = [
  `create table files (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid not null references users,
    kind text not null check (kind in ('photo', 'document')),
    name text not null,
    type text not null,
    bytes int not null,
    sha256 text not null,
    look_hash text,
    last_used_at timestamptz(3) not null,
    created_at timestamptz(3) not null
  )`,
  `create index on files (owner_id, sha256)`,
  `create table file_uses (
    file_id uuid not null references files,
    holder text not null,
    holder_id uuid not null,
    reader_ids uuid[] not null default '{}',
    primary key (file_id, holder, holder_id)
  )`,
  `create index on file_uses (holder_id)`,
];
