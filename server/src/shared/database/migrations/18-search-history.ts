export const searchHistory = [
  `alter table search_clock add stamp uuid not null default gen_random_uuid()`,
  // A ring, so it needs no pruning. A process that is further behind than it reaches loads its index again.
  `create table search_history (slot int primary key, version bigint not null, stamp uuid not null)`,
  `create function stamp_search_clock() returns trigger language plpgsql as $$
  begin
    insert into search_history values (old.version % 10000, old.version, old.stamp)
    on conflict (slot) do update set version = excluded.version, stamp = excluded.stamp;
    new.stamp := gen_random_uuid();
    return new;
  end $$`,
  `create trigger stamp before update on search_clock
    for each row when (new.version > old.version) execute function stamp_search_clock()`,
  `alter table search_clock enable always trigger stamp`,

  // A saved search counts only published matches, so its count changes with whatever takes one off or brings it back.
  `create index on saved_search_matches (listing_id) where is_new`,
  `create function announce_new_counts() returns trigger language plpgsql as $$
  begin
    perform pg_notify('kvadrat_live',
      json_build_object('userIds', array[user_id], 'event', json_build_object('topic', 'saved_search'))::text)
    from saved_search_matches join saved_searches on id = search_id where listing_id = new.id and is_new;
    return null;
  end $$`,
  `create trigger new_counts after update of status on listings for each row
    when ((old.status = 'published') <> (new.status = 'published')) execute function announce_new_counts()`,
];
