export const filterChanges = [`alter table saved_searches add column filter_changed_at timestamptz(3)`];
