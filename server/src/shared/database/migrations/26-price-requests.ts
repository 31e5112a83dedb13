export const priceRequests = [
  `create table price_requests (
    listing_id uuid primary key references listings,
    id uuid not null unique default gen_random_uuid(),
    revision int not null,
    status text not null check (status in ('waiting', 'approved', 'refused', 'withdrawn')),
    terms jsonb not null,
    earlier_terms jsonb not null,
    reason text,
    created_at timestamptz(3) not null,
    decided_by uuid references users,
    decided_at timestamptz(3)
  )`,
  `create index on price_requests (created_at, id) where status = 'waiting'`,
];
