export const measures = [
  // Single views are dropped after a month, so the funnel keeps their sums.
  `create table weekly_views (week date primary key, views int not null)`,
  `insert into weekly_views select date_trunc('week', day::timestamp)::date, count(*) from listing_views group by 1`,
  `create table empty_searches (
    day date not null,
    search text collate "C" not null,
    count int not null,
    primary key (day, search)
  )`,
  `create index on conversations (created_at)`,
  `create index on deal_offers (created_at)`,
  `create index signings_by_time on status_events (at) where "to" = 'signed'`,
];
