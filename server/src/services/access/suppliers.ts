import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Supplier } from '#shared/desk/supplier';

/** For a query on `listings`: the company or else the person who offers each, as the desk groups them. */
export const SUPPLIER_ID = sql<string>`coalesce(listings.company_id, listings.owner_id)`;

export function nameOfSupplier(id: Expression<unknown>): RawBuilder<string> {
  return sql`coalesce((select name from companies where companies.id = ${id}), (select name from users where users.id = ${id}))`;
}

export const SUPPLIER_NAME = nameOfSupplier(SUPPLIER_ID);

export const SUPPLIER = sql<Supplier>`jsonb_build_object('id', ${SUPPLIER_ID}, 'name', ${SUPPLIER_NAME})`;
