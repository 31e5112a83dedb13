const NO_RATE = `'{"vatPct": null}'`;

/** Stored copies of a listing are sent through its schema, so they gain the new fact too. */
export const vatRate = [
  `alter table listings add column vat_pct float8`,
  `update listing_revisions set facts = ${NO_RATE} || facts`,
  `update deals set listing = ${NO_RATE} || listing`,
  `update idempotency_keys set reply = ${NO_RATE} || reply where reply -> 'vat' is not null`,
  `update idempotency_keys set reply = jsonb_set(reply, '{listing,vatPct}', 'null')
    where reply -> 'listing' -> 'vat' is not null`,
];
