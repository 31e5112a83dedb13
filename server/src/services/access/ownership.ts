import { sql, type RawBuilder } from 'kysely';
import { Refusal } from '#shared/http/refusal';
import type { Actor } from '../../shared/actor.ts';
import { companyIdsOf, isColleagueOf, membershipIn, membersOf } from './membership.ts';

export const OWNER_COLUMNS = ['ownerId', 'companyId'] as const;

/** A listing, or a deal on one. Pass whole rows, or select `OWNER_COLUMNS`. */
export interface Owned {
  /** In a company, the responsible member. It gives them nothing once they have left. */
  ownerId: string;
  companyId: string | null;
}

/** An `admin` of the record's company is its `owner` too. A `colleague` sees a listing, and does nothing to it. */
type Role = 'owner' | 'admin' | 'colleague' | 'curator';

/** The columns that make a new record belong where this one does. */
export function ownershipOf({ ownerId, companyId }: Owned): Owned {
  return { ownerId, companyId };
}

export function haveSameOwner(one: Owned, other: Owned): boolean {
  return (one.companyId ?? one.ownerId) === (other.companyId ?? other.ownerId);
}

/** On their own record or their company's, a curator is an ordinary user. The public has no role. */
export function rolesIn(record: Owned, actor: Actor | null): Role[] {
  const membership = membershipIn(actor, record.companyId);
  const isNamed = actor?.id === record.ownerId;
  if (membership?.role === 'admin') return ['owner', 'admin'];
  if (membership) return [isNamed ? 'owner' : 'colleague'];
  if (isNamed) return record.companyId ? [] : ['owner'];
  return actor?.role === 'curator' ? ['curator'] : [];
}

export function requireRole(record: Owned, actor: Actor, role: Role): void {
  if (!rolesIn(record, actor).includes(role)) throw new Refusal('forbidden');
}

/** The owner, or anybody in the owning company. */
export function isOnOwningSide(record: Owned, actor: Actor | null): boolean {
  return rolesIn(record, actor).some((role) => role !== 'curator');
}

/** Who gets a notification about the record. */
export function recipientsOf(record: Owned): string[] {
  return [record.ownerId];
}

/** Whose open screens hear that the record changed, for `announce`. With `admin`, colleagues do not. */
export function watchersOf(
  { ownerId, companyId }: Owned,
  role?: 'admin',
): { userIds: string[]; company?: { id: string; role?: 'admin' } } {
  return { userIds: [ownerId], ...(companyId && { company: { id: companyId, role } }) };
}

function inCompanies(ids: string[]): RawBuilder<boolean> {
  return ids.length === 0 ? sql`false` : sql`(company_id is not null and company_id in (${sql.join(ids)}))`;
}

/** The listings or deals in which `rolesIn` makes this actor the owner. */
export function ownedBy(actor: Actor): RawBuilder<boolean> {
  return sql`((owner_id = ${actor.id} and (company_id is null or ${inCompanies(companyIdsOf(actor))}))
    or ${inCompanies(companyIdsOf(actor, 'admin'))})`;
}

/** The listings in which `rolesIn` makes this actor the owner or a colleague. */
export function seenBy(actor: Actor): RawBuilder<boolean> {
  return sql`(${privatelyOwnedBy(actor)} or ${inCompanies(companyIdsOf(actor))})`;
}

/**
 * Each row of `seenBy` or `ownedBy` meets one of these, and they grant nothing themselves. Those two span several
 * indexes, so the database sorts all their rows to give a page. Narrowed by one of these, it reads one index in order.
 */
export function ownerKeysOf(actor: Actor): RawBuilder<boolean>[] {
  return [inNameOf(actor.id), ...companyIdsOf(actor).map((id) => inCompanies([id]))];
}

/** A person's own rows, and those of the companies in which they are an admin. */
export function administeredBy(actor: Actor): RawBuilder<boolean> {
  return sql`(${privatelyOwnedBy(actor)} or ${inCompanies(companyIdsOf(actor, 'admin'))})`;
}

export function privatelyOwnedBy(actor: Pick<Actor, 'id'>): RawBuilder<boolean> {
  return sql`(owner_id = ${actor.id} and company_id is null)`;
}

/** The listings or deals in which `rolesIn` leaves a curator their role. */
export function judgedBy(curator: Actor): RawBuilder<boolean> {
  return sql`(owner_id <> ${curator.id} and not ${inCompanies(companyIdsOf(curator))})`;
}

/** A curator sees no report by or about themselves, a colleague or their company. */
export function reportsJudgedBy(curator: Actor): RawBuilder<boolean> {
  const isNotOwn = sql<boolean>`${curator.id} not in (subject_user_id, reporter_id)`;
  if (curator.memberships.length === 0) return isNotOwn;
  const ours = inCompanies(companyIdsOf(curator));
  return sql`(${isNotOwn} and not (${isColleagueOf(curator, 'subjectUserId')} or ${isColleagueOf(curator, 'reporterId')}
    or exists (select from listings about where about.id = reports.listing_id and ${ours})
    or exists (select from conversations about where about.id = reports.conversation_id and ${ours})
    or exists (select from deals about where about.id = reports.deal_id and ${ours})))`;
}

/** The user in this column stands on the record's owning side. With `admin`, they may also act on it. */
export function isOwnerOf({ ownerId, companyId }: Owned, column: string, role?: 'admin'): RawBuilder<boolean> {
  const user = sql.ref(column);
  return companyId
    ? sql`(${user} = ${ownerId} or ${user} in ${membersOf(companyId, role)})`
    : sql`${user} = ${ownerId}`;
}

export function isNotOwnerOf(record: Owned, column: string): RawBuilder<boolean> {
  return sql`not (${isOwnerOf(record, column)})`;
}

/** As `isNotOwnerOf`, for a record that the query itself reads, under this name. */
export function isOutsiderTo(table: string, column: string): RawBuilder<boolean> {
  const [user, record] = [sql.ref(column), sql.table(table)];
  return sql`(${user} <> ${record}.owner_id and ${user} not in ${membersOf(sql`${record}.company_id`)})`;
}

/** The rows for which `haveSameOwner` holds. */
export function hasSameOwnerAs({ ownerId, companyId }: Owned): RawBuilder<boolean> {
  return companyId ? inCompanies([companyId]) : privatelyOwnedBy({ id: ownerId });
}

/** The rows in one person's own name, whoever else may act on them: for uploads, quotas, suspension and erasure. */
export function inNameOf(userId: string | RawBuilder<unknown>): RawBuilder<boolean> {
  return sql`owner_id = ${userId}`;
}

/** The rows of a company that this person has left, and that are still in their name. */
export function leftBehindBy(userId: string): RawBuilder<boolean> {
  return sql`(owner_id = ${userId} and ${isCompanyWithout(userId)})`;
}

/** The row's company does not have this member. */
export function isCompanyWithout(userId: string): RawBuilder<boolean> {
  return sql`(company_id is not null
    and company_id not in (select team.company_id from company_members team where team.user_id = ${userId}))`;
}
