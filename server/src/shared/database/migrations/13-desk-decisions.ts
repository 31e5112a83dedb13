export const deskDecisions = [
  `alter table listing_revisions
    add column recheck_count int not null default 0,
    add column rechecked_by uuid references users`,
  `alter table evidence add column is_reviewed boolean not null default false`,
  // A document was reviewed if a decision came after it, or if its listing is published and no recheck waits for it.
  `update evidence set is_reviewed = true
    where exists (
      select from listing_revisions
      where listing_id = evidence.listing_id and decision in ('approved', 'returned')
        and decided_at > evidence.created_at)
    or exists (
      select from listings
      where id = evidence.listing_id and status = 'published' and not exists (
        select from recheck_requests
        where listing_id = listings.id and revision = listings.revision and requested_at <= evidence.created_at))`,
];
