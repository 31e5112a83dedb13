import { sql, type RawBuilder } from 'kysely';
import type { QueueFilter } from '#shared/desk/supplier';
import type { Actor } from '../../shared/actor.ts';
import { hasWords } from '../../shared/has-words.ts';
import { judgedBy } from '../access/ownership.ts';
import { SUPPLIER_ID, SUPPLIER_NAME } from '../access/suppliers.ts';

const SEARCHED_TEXT = sql`concat_ws(' ', title, city, address, cadastral_number, ${SUPPLIER_NAME})`;

/** The listings that this curator may judge and has asked for. */
export function askedFor(curator: Actor, { q = '', supplierId }: QueueFilter = {}): RawBuilder<boolean> {
  const isSupplied = supplierId ? sql`${SUPPLIER_ID} = ${supplierId}` : sql`true`;
  return sql`(${judgedBy(curator)} and ${isSupplied} and ${hasWords(SEARCHED_TEXT, q)})`;
}
