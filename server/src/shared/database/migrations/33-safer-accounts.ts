export const saferAccounts = [
  `alter table users alter email drop not null, alter email drop default, add ways_in_changed_at timestamptz(3)`,
  `update users set email = null where email = ''`,
  `create index on users (phone)`,
  `alter table curator_grants rename email to identifier`,
  `alter table company_invitations rename email to identifier`,
  `alter table shortlist_invitations rename email to identifier`,
  `alter table sign_ins add confirmed_at timestamptz(3), add has_second_factor boolean not null default false,
    add offered_secret text, add device_hash text`,
  `create table authenticators (
    user_id uuid primary key references users,
    secret text not null,
    last_step int not null,
    enrolled_at timestamptz(3) not null
  )`,
  `create table account_warnings (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users,
    recipient text not null,
    event text not null
  )`,
];
