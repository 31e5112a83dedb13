import { sql, type RawBuilder } from 'kysely';
import type { MemberRole, Membership } from '#shared/companies/membership';
import type { VerificationStatus } from '#shared/companies/verification-workflow';
import { found, Refusal } from '#shared/http/refusal';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';

/** For a query on `company_members` and `users`. A suspended admin is a broker until the suspension is lifted. */
const ROLE_NOW = sql<MemberRole>`case when users.suspended_reason is null then company_members.role else 'broker' end`;

/** For a query on `users`. They are read with each request, so a removal holds from the next one. */
export const MEMBERSHIPS = sql<Membership[]>`coalesce((
  select json_agg(json_build_object('companyId', companies.id, 'name', companies.name, 'role', ${ROLE_NOW})
    order by joined_at, companies.id)
  from company_members join companies on companies.id = company_id where company_members.user_id = users.id), '[]')`;

export function membershipIn(actor: Actor | null, companyId: string | null): Membership | undefined {
  return actor?.memberships.find((membership) => membership.companyId === companyId);
}

export function companyIdsOf({ memberships }: Actor, role?: MemberRole): string[] {
  return memberships.filter((each) => !role || each.role === role).map(({ companyId }) => companyId);
}

function requireRank(held: MemberRole, needed?: 'admin'): MemberRole {
  if (needed && held !== needed) throw new Refusal('forbidden');
  return held;
}

/** To an outsider the inside of a company does not exist. */
export function requireMember(actor: Actor, companyId: string, role?: 'admin'): MemberRole {
  return requireRank(found(membershipIn(actor, companyId)).role, role);
}

/** As `requireMember`, for a write: it asks the database again, and a removal waits until the transaction ends. */
export async function holdMembership(
  tx: Database,
  { id: userId }: Actor,
  companyId: string,
  role?: 'admin',
): Promise<MemberRole> {
  const member = tx
    .selectFrom('companyMembers')
    .innerJoin('users', 'users.id', 'userId')
    .select(ROLE_NOW.as('role'))
    .where((row) => row.and({ companyId, userId }));
  return requireRank(found(await member.forShare('companyMembers').executeTakeFirst()).role, role);
}

export async function worksAt(db: Database, companyId: string, userId: string): Promise<boolean> {
  const member = db.selectFrom('companyMembers').where((row) => row.and({ companyId, userId }));
  return (await member.select('userId').executeTakeFirst()) !== undefined;
}

/** A subquery of the ids of a company's members. */
export function membersOf(companyId: string | RawBuilder<unknown>, role?: MemberRole): RawBuilder<string> {
  return sql`(select team.user_id from company_members team
    where team.company_id = ${companyId} ${role ? sql`and team.role = ${role}` : sql``})`;
}

/** The user in this column shares a company with the actor. */
export function isColleagueOf(actor: Actor, column: string): RawBuilder<boolean> {
  return sql`(${sql.ref(column)} in (
    select team.user_id from company_members team where team.company_id = any(${companyIdsOf(actor)}::uuid[])))`;
}

/** A curator reads a company's documents once it has asked for that, and never judges their own. */
export function mayJudgeCompany(actor: Actor, { id, status }: { id: string; status: VerificationStatus }): boolean {
  return actor.role === 'curator' && !membershipIn(actor, id) && status !== 'unverified';
}
