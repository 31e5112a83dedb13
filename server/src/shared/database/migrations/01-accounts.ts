export const accounts = [
  `create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    name text not null default '',
    phone text not null default '',
    language text not null,
    consent_version text,
    consent_at timestamptz(3),
    suspended_reason text,
    deleted_at timestamptz(3),
    created_at timestamptz(3) not null
  )`,
  `create table curator_grants (email text primary key, granted_at timestamptz(3) not null)`,
  `create table kept_suspensions (key text primary key, digest text not null, expires_at timestamptz(3) not null)`,
  `create table sign_in_codes (
    email text not null,
    device_hash text not null,
    code_hash text not null,
    wrong_tries int not null default 0,
    expires_at timestamptz(3) not null,
    primary key (email, device_hash)
  )`,
  `create table known_devices (
    user_id uuid not null references users,
    device_hash text not null,
    primary key (user_id, device_hash)
  )`,
  `create table sign_ins (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users,
    token_hash text not null unique,
    device text not null,
    created_at timestamptz(3) not null,
    last_seen_at timestamptz(3) not null
  )`,
  `create index on sign_ins (user_id, created_at, id)`,
  `create table rate_limits (key text primary key, spent int not null, resets_at timestamptz(3) not null)`,
  `create table idempotency_keys (
    user_id uuid not null references users,
    key text not null,
    request_hash text not null,
    reply jsonb,
    created_at timestamptz(3) not null,
    primary key (user_id, key)
  )`,
];
