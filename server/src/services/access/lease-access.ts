import { sql, type RawBuilder } from 'kysely';
import type { LeaseSide } from '#shared/leases/lease';
import type { Actor } from '../../shared/actor.ts';
import type { LeaseRow } from '../../shared/database/tables/leases.ts';
import { ownedBy, rolesIn, watchersOf, type Owned } from './ownership.ts';

type Sides = Pick<LeaseRow, 'ownerId' | 'companyId' | 'tenantId'>;

/** For a query on `leases`. A tenant deals with the company, and not with its member. */
export const LANDLORD_NAME = sql<string | null>`coalesce(
  (select nullif(name, '') from companies where companies.id = leases.company_id),
  (select name from users where users.id = leases.owner_id))`;

function landlordOf({ ownerId, companyId }: Sides): Owned | undefined {
  return ownerId === null ? undefined : { ownerId, companyId };
}

/** A lease is its sides' alone. Curators and the owner's colleagues are strangers to it, though a company's admin is not. */
export function sideIn(lease: Sides, actor: Actor): LeaseSide | undefined {
  if (actor.id === lease.tenantId) return 'tenant';
  const landlord = landlordOf(lease);
  return landlord && rolesIn(landlord, actor).find((role) => role === 'owner');
}

/** The leases in which `sideIn` gives this actor a side. */
export function leasesOf(actor: Actor): RawBuilder<boolean> {
  return sql`(tenant_id = ${actor.id} or ${ownedBy(actor)})`;
}

export function recipientsInLease({ ownerId, tenantId }: Sides): string[] {
  return [ownerId, tenantId].filter((id) => id !== null);
}

export function isSharedLease(lease: Sides): boolean {
  return recipientsInLease(lease).length === 2;
}

export function watchersOfLease(lease: Sides): ReturnType<typeof watchersOf> {
  const landlord = landlordOf(lease);
  return { ...(landlord && watchersOf(landlord, 'admin')), userIds: recipientsInLease(lease) };
}
