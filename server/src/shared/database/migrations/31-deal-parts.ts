const NO_NEW_TERMS = `'{"areaM2": null, "indexationPct": null, "noticeMonths": null, "runningCostsPaidBy": null}'::jsonb`;

/** Nobody could offer other than what the listing advertised, so that is what earlier leases and offers meant. */
const INDEXATION = `(case when deals.kind = 'rent' then (deals.listing ->> 'indexationPct')::float8 end)`;
const PAYER = `(case when deals.kind <> 'rent' then null
  when (deals.listing ->> 'runningCosts')::float8 > 0 then 'tenant'
  when (deals.listing ->> 'runningCosts')::float8 = 0 then 'owner' end)`;
const AS_ADVERTISED = `(${NO_NEW_TERMS} || jsonb_build_object('indexationPct', ${INDEXATION}, 'runningCostsPaidBy', ${PAYER}))`;

export const dealParts = [
  `alter table deals add column has_lost_part boolean not null default false`,
  `alter table deal_offers
    add column area_m2 float8,
    add column indexation_pct float8,
    add column notice_months int,
    add column running_costs_paid_by text check (running_costs_paid_by in ('tenant', 'owner'))`,
  `drop index one_reservation_per_listing`,
  `create unique index one_reservation_of_the_whole on deals (listing_id) where is_reserved and terms ->> 'areaM2' is null`,
  `create index on deals (listing_id) where is_reserved`,

  `update deals set terms = ${AS_ADVERTISED} || terms`,
  `update deal_offers set indexation_pct = ${INDEXATION}, running_costs_paid_by = ${PAYER} from deals where deals.id = deal_id`,
  // The thread keeps its lines as they read at the time.
  `update deal_messages set event = jsonb_set(event, '{terms}', ${NO_NEW_TERMS} || (event -> 'terms'))
    where event -> 'terms' is not null`,
  `update idempotency_keys set reply = ${NO_NEW_TERMS} || reply where reply -> 'termMonths' is not null`,
  ...['terms', 'offer'].map(
    (key) => `update idempotency_keys set reply = jsonb_set(reply, '{${key}}', ${NO_NEW_TERMS} || (reply -> '${key}'))
      where reply -> '${key}' -> 'termMonths' is not null`,
  ),
];
