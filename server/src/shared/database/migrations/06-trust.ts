export const trust = [
  `create table evidence (
    id uuid primary key references files,
    listing_id uuid not null references listings on delete cascade,
    kind text not null,
    created_at timestamptz(3) not null
  )`,
  `create index on evidence (listing_id)`,
  `create table recheck_requests (
    listing_id uuid primary key references listings,
    revision int not null,
    requested_at timestamptz(3) not null
  )`,
  `create index on recheck_requests (requested_at, listing_id)`,
  `create table reports (
    id uuid primary key default gen_random_uuid(),
    reporter_id uuid not null references users,
    subject_user_id uuid not null references users,
    listing_id uuid references listings,
    deal_id uuid references deals,
    reason text not null,
    text text not null,
    status text not null default 'open' check (status in ('open', 'resolved', 'dismissed')),
    resolution text,
    resolved_by uuid references users,
    resolved_at timestamptz(3),
    created_at timestamptz(3) not null
  )`,
  `create unique index one_open_report on reports (reporter_id, subject_user_id, listing_id, deal_id)
    nulls not distinct where status = 'open'`,
  `create index on reports (status, created_at, id)`,
  `create index on reports (reporter_id)`,
  `create index on reports (subject_user_id)`,
  `create index on reports (listing_id)`,
  `create table confirmation_reminders (
    listing_id uuid primary key references listings,
    sent int not null,
    last_sent_at timestamptz(3) not null
  )`,
  `create index listings_by_confirmation on listings (confirmed_at, id) where status = 'published' and not is_sample`,
];
