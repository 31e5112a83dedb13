export const NOT_STATED = `'{"offeredBy": null}'`;
const NO_COMPANY = `'{"companyId": null}'`;

export const companies = [
  `create table companies (
    id uuid primary key default gen_random_uuid(),
    name text not null,
    inn text not null,
    registry jsonb,
    status text not null default 'unverified',
    revision int not null default 1,
    curator_remark text,
    decided_by uuid references users,
    requested_at timestamptz(3),
    verified_at timestamptz(3),
    closed_at timestamptz(3),
    created_at timestamptz(3) not null
  )`,
  `create index on companies (inn)`,
  `create index on companies (status, requested_at, id)`,
  `create table company_members (
    company_id uuid not null references companies,
    user_id uuid not null references users,
    role text not null check (role in ('admin', 'broker')),
    joined_at timestamptz(3) not null,
    primary key (company_id, user_id)
  )`,
  `create index on company_members (user_id)`,
  `create table company_invitations (
    id uuid primary key default gen_random_uuid(),
    company_id uuid not null references companies,
    email text not null,
    role text not null check (role in ('admin', 'broker')),
    invited_by uuid not null references users,
    is_accepted boolean not null default false,
    expires_at timestamptz(3) not null,
    unique (email, company_id)
  )`,
  `create index on company_invitations (company_id)`,
  `create table company_documents (
    id uuid primary key references files,
    company_id uuid not null references companies,
    created_at timestamptz(3) not null
  )`,
  `create index on company_documents (company_id)`,

  `alter table listings add company_id uuid references companies, add offered_by text`,
  `create index on listings (company_id, updated_at, id) where company_id is not null`,
  `create index on listings (company_id, published_at, id) where company_id is not null and status = 'published'`,
  `alter table deals add company_id uuid references companies`,
  `create index on deals (company_id, updated_at, id) where company_id is not null`,

  // Owners can change from now on, so the history notes the side, and a deal's photos name only the seeker.
  `alter table status_events add is_by_owner boolean not null default false`,
  ...['listings', 'deals'].map(
    (table) =>
      `update status_events set is_by_owner = true from ${table} where ${table}.id = entity_id and owner_id = by_user_id`,
  ),
  `update file_uses set reader_ids = array[seeker_id] from deals
    where holder = 'deal' and deals.id = holder_id and reader_ids <> '{}'`,

  // Stored copies are sent through their schemas, so they gain the new fields too: revisions and deals in migration 34.
  `update idempotency_keys set reply = ${NOT_STATED} || (${NO_COMPANY} || reply) where reply -> 'vat' is not null`,
  `update idempotency_keys set reply = ${NO_COMPANY} || jsonb_set(reply, '{listing,offeredBy}', 'null')
    where reply -> 'listing' -> 'vat' is not null`,
];
