export const deskIndexes = [
  // The queue is grouped by supplier, and its prices are compared, without reading its listings.
  `drop index listings_queue`,
  `create index listings_queue on listings (submitted_at, id) include (owner_id, company_id) where status = 'in_review'`,
  `create index queued_offers on listings (deal_kind, type, lat) include (id, lon, area_m2, price) where status = 'in_review'`,
  `create index live_appointments on appointments (starts_at) where status in ('proposed', 'accepted')`,
];
