export const NO_RATE = `'{"vatPct": null}'`;

/** Stored copies of a listing are sent through its schema, so they gain the new fact too: revisions and deals in migration 34. */
export const vatRate = [
  `alter table listings add column vat_pct float8`,
  `update idempotency_keys set reply = ${NO_RATE} || reply where reply -> 'vat' is not null`,
  `update idempotency_keys set reply = jsonb_set(reply, '{listing,vatPct}', 'null')
    where reply -> 'listing' -> 'vat' is not null`,
];
