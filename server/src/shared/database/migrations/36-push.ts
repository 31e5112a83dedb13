export const push = [
  `create table push_devices (
    sign_in_id uuid primary key references sign_ins on delete cascade,
    gateway text not null,
    token text not null,
    keys jsonb,
    registered_at timestamptz(3) not null,
    unique (gateway, token)
  )`,
  `create table web_push_keys (
    is_only boolean primary key default true check (is_only),
    public_key text not null,
    private_key text not null
  )`,
  `create table notification_preferences (
    user_id uuid primary key references users,
    shows_details boolean not null default false,
    quiet_hours jsonb,
    time_zone text not null default 'Europe/Moscow'
  )`,
  `create table held_pushes (notification_id uuid primary key references notifications on delete cascade)`,
];
