export const investment = [
  `create table scenarios (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users,
    listing_id uuid not null references listings,
    name text not null,
    listing_title text not null,
    area_m2 float8 not null,
    inputs jsonb not null,
    created_at timestamptz(3) not null
  )`,
  `create index on scenarios (user_id, created_at, id)`,
  `create index on scenarios (listing_id)`,
];
