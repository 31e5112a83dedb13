import { NO_RATE } from './16-vat-rate.ts';
import { NOT_STATED } from './27-companies.ts';
import { NO_UNIT } from './29-buildings.ts';

const NO_TENANT = `'{"tenantName": null, "tenantBusiness": null, "tenantInn": null, "tenantMayLeave": null, "tenantNoticeMonths": null}'`;
/** All the facts since release 0.1.0. Every listing has revisions, so its upgrade rewrites them once. */
const NO_NEW_FACTS = `${NO_RATE}::jsonb || ${NOT_STATED}::jsonb || ${NO_UNIT}::jsonb || ${NO_TENANT}::jsonb`;

export const contracts = [
  `create table deal_details (
    deal_id uuid not null references deals on delete cascade,
    side text not null check (side in ('seeker', 'owner')),
    entered_by uuid not null references users,
    details jsonb not null,
    updated_at timestamptz(3) not null,
    primary key (deal_id, side)
  )`,
  `create index on deal_details (entered_by, updated_at)`,
  `alter table listings
    add column tenant_name text,
    add column tenant_business text,
    add column tenant_inn text,
    add column tenant_may_leave boolean,
    add column tenant_notice_months int`,

  // Stored copies of a listing are sent through its schema, so they gain the new facts too.
  `update listing_revisions set facts = ${NO_NEW_FACTS} || facts`,
  `update deals set listing = ${NO_NEW_FACTS} || listing`,
  `update idempotency_keys set reply = ${NO_TENANT} || reply where reply -> 'vat' is not null`,
  `update idempotency_keys set reply = jsonb_set(reply, '{listing}', ${NO_TENANT} || (reply -> 'listing'))
    where reply -> 'listing' -> 'vat' is not null`,
  `update idempotency_keys set reply = '{"leaseMonthsLeft": 0, "emptyMonths": 0}' || reply
    where reply -> 'monthlyRent' is not null`,
];
