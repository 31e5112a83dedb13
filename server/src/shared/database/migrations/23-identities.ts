export const identities = [
  `create table identities (
    identifier text primary key,
    method text not null,
    user_id uuid not null references users,
    unique (user_id, method)
  )`,
  `insert into identities select email, 'email', id from users where deleted_at is null`,
  `alter table users drop constraint users_email_key, alter email set default ''`,
  `update users set email = '' where deleted_at is not null`,
  `create index on users (email)`,
  `alter table sign_in_codes rename email to identifier`,

  `alter table notifications add delivered_by text[] not null default '{}'`,
  `update notifications set delivered_by = '{mail}' where not is_mail_due`,
  `alter table notifications drop is_mail_due`,
  `create table mutes (
    user_id uuid not null references users,
    channel text not null,
    kind text not null,
    primary key (user_id, channel, kind)
  )`,
  `insert into mutes select user_id, 'mail', kind from muted_mail`,
  `drop table muted_mail`,
];
