export const dealRevisions = [
  `alter table deals add column revision int not null default 0, add column answered_at timestamptz(3)`,
  `alter table deal_messages add column revision int not null default 0`,
  `alter table deal_documents add column part int not null default 1,
    drop constraint deal_documents_deal_id_item_version_key, add unique (deal_id, item, version, part)`,
  `create index on deals (updated_at, id) where not is_open`,
  `update deals set answered_at =
    (select min(created_at) from deal_messages where deal_id = deals.id and author_party = 'owner')`,
  // These have other moves under the new rules, which waking works out.
  `update deals set wake_at = updated_at where stage = 'signed' or (stage = 'documents_check' and exists (
    select from deals holder where holder.listing_id = deals.listing_id and holder.is_reserved and holder.id <> deals.id))`,
];
