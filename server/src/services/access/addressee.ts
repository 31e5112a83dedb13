import { sql, type RawBuilder } from 'kysely';
import type { Actor } from '../../shared/actor.ts';

/** The column holds an address or number that the actor has proved, not one typed into a profile. */
export function isAddressOf(actor: Actor, column: string): RawBuilder<boolean> {
  return sql`${sql.ref(column)} in (select identifier from identities where user_id = ${actor.id})`;
}
