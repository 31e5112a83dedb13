import { sql, type RawBuilder } from 'kysely';
import { Refusal } from '#shared/http/refusal';
import type { Actor } from '../../shared/actor.ts';

export const OWNER_COLUMNS = ['ownerId'] as const;

/** A listing, or a deal on one. Pass whole rows, or select `OWNER_COLUMNS`. */
export type Owned = Record<(typeof OWNER_COLUMNS)[number], string>;

type Role = 'owner' | 'curator';

/** The columns that make a new record belong where this one does. */
export function ownershipOf({ ownerId }: Owned): Owned {
  return { ownerId };
}

export function haveSameOwner(one: Owned, other: Owned): boolean {
  return one.ownerId === other.ownerId;
}

/** On their own record a curator is an ordinary user. The public has no role. */
export function rolesIn(record: Owned, actor: Actor | null): Role[] {
  if (actor?.id === record.ownerId) return ['owner'];
  return actor?.role === 'curator' ? ['curator'] : [];
}

export function requireRole(record: Owned, actor: Actor, role: Role): void {
  if (!rolesIn(record, actor).includes(role)) throw new Refusal('forbidden');
}

/** Who gets a notification about the record. */
export function recipientsOf(record: Owned): string[] {
  return [record.ownerId];
}

/** Whose open screens hear that the record changed, for `announce`. */
export function watchersOf(record: Owned): { userIds: string[] } {
  return { userIds: [record.ownerId] };
}

/** The listings or deals in which `rolesIn` makes this actor the owner. */
export function ownedBy(actor: Actor): RawBuilder<boolean> {
  return sql`owner_id = ${actor.id}`;
}

/** The listings or deals in which `rolesIn` leaves a curator their role. */
export function judgedBy(curator: Actor): RawBuilder<boolean> {
  return sql`owner_id <> ${curator.id}`;
}

/** A curator neither sees reports about themselves nor judges their own. */
export function reportsJudgedBy(curator: Actor): RawBuilder<boolean> {
  return sql`${curator.id} not in (subject_user_id, reporter_id)`;
}

/** The user in this column stands on the record's owning side. */
export function isOwnerOf(record: Owned, column: string): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = ${record.ownerId}`;
}

export function isNotOwnerOf(record: Owned, column: string): RawBuilder<boolean> {
  return sql`not (${isOwnerOf(record, column)})`;
}

/** The rows in one person's own name, whoever else may act on them: for uploads, quotas, suspension and erasure. */
export function inNameOf(userId: string | RawBuilder<unknown>): RawBuilder<boolean> {
  return sql`owner_id = ${userId}`;
}
