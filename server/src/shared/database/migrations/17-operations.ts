export const operations = [
  `alter table notifications add gathered_in uuid, add gathering text`,
  `create index on notifications (gathered_in, seq) where gathered_in is not null`,
  `create unique index on notifications (user_id, gathering) where gathering is not null`,
  `create index on notifications (user_id, kind, created_at) where read_at is null`,
  `create table store_marks (id uuid primary key)`,
];
