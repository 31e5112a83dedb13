export const NO_UNIT = `'{"buildingId": null, "unit": null, "minAreaM2": null, "availableFrom": null}'`;

export const buildings = [
  `create table buildings (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid not null references users,
    company_id uuid references companies,
    status text not null check (status in ('draft', 'published', 'in_review', 'returned')),
    revision int not null default 1,
    facts jsonb not null,
    approved_facts jsonb,
    curator_remark text,
    created_at timestamptz(3) not null,
    edited_at timestamptz(3) not null
  )`,
  `create index on buildings (owner_id, created_at, id)`,
  `create index on buildings (edited_at, id) where status = 'in_review'`,
  `alter table listings
    add column building_id uuid references buildings on delete set null,
    add column building_name text,
    add column unit text,
    add column min_area_m2 float8,
    add column available_from date`,
  `create index on listings (building_id, status) where building_id is not null`,

  // Stored copies of a listing are sent through its schema, so they gain the new facts too: revisions and deals in migration 34.
  `update idempotency_keys set reply = ${NO_UNIT} || reply where reply -> 'vat' is not null`,
  `update idempotency_keys set reply = jsonb_set(reply, '{listing}', ${NO_UNIT} || (reply -> 'listing'))
    where reply -> 'listing' -> 'vat' is not null`,
];
