/** A line or an appointment is in one thread: a conversation's, or a deal's. */
const inEitherThread = (table: string): string[] => [
  `alter table ${table} alter deal_id drop not null, add conversation_id uuid references conversations on delete cascade,
    add check (num_nonnulls(deal_id, conversation_id) = 1)`,
  `create index on ${table} (conversation_id, seq) where conversation_id is not null`,
];

export const conversations = [
  `create table conversations (
    id uuid primary key default gen_random_uuid(),
    listing_id uuid not null references listings,
    seeker_id uuid not null references users,
    owner_id uuid not null references users check (owner_id <> seeker_id),
    company_id uuid references companies,
    deal_id uuid unique references deals,
    listing jsonb not null,
    questions jsonb not null default '{}',
    message_count int not null default 0,
    last_writer text,
    created_at timestamptz(3) not null,
    updated_at timestamptz(3) not null,
    unique (listing_id, seeker_id)
  )`,
  `create index on conversations (seeker_id, updated_at, id)`,
  `create index on conversations (owner_id, updated_at, id)`,
  `create index on conversations (company_id, updated_at, id) where company_id is not null`,
  `create table conversation_reads (
    conversation_id uuid not null references conversations on delete cascade,
    user_id uuid not null references users,
    message_count int not null,
    primary key (conversation_id, user_id)
  )`,
  ...inEitherThread('deal_messages'),
  ...inEitherThread('appointments'),
  `create unique index one_live_viewing on appointments (conversation_id) where status in ('proposed', 'accepted')`,
  `create index on appointments (remind_at) where purpose = 'viewing' and remind_at is not null`,
  `update appointments set remind_at = starts_at - interval '2 hours'
    where purpose = 'viewing' and status = 'accepted' and starts_at > now()`,
  `create table viewing_hours (listing_id uuid primary key references listings on delete cascade, hours jsonb not null)`,

  `alter table notifications add conversation_id uuid references conversations on delete cascade`,
  `create index on notifications (conversation_id) where conversation_id is not null`,
  `drop index notifications_user_id_deal_id_idx1`,
  `create unique index one_notice_of_messages on notifications (user_id, (coalesce(deal_id, conversation_id)))
    where read_at is null and kind = 'deal_message'`,

  `alter table reports add conversation_id uuid references conversations on delete cascade`,
  `create index on reports (conversation_id) where conversation_id is not null`,
  `drop index one_open_report`,
  `create unique index one_open_report on reports (reporter_id, subject_user_id, listing_id, deal_id, conversation_id)
    nulls not distinct where status = 'open'`,
];
