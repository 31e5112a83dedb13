import { sql } from 'kysely';
import type { MemberRole } from '#shared/companies/membership';
import { found, Refusal } from '#shared/http/refusal';
import type { Actor } from '../../shared/actor.ts';
import type { CompanyRow } from '../../shared/database/tables/companies.ts';
import type { Work } from '../../shared/work.ts';
import { inNameOf } from '../access/ownership.ts';
import { releaseFiles } from '../files/file-uses.ts';
import { recheckStreams } from '../live/announce.ts';
import { notify } from '../notifications/notify.ts';
import { departureKey, queueTombstone } from '../storage/tombstones.ts';
import { announceTeam, lockCompany, lockOwnCompany, reviseCompany } from './company-rows.ts';
import { handOverBatch, handoverJob } from './handover.ts';
import { adminIdsOf, selectMembers, setRole } from './members.ts';

async function dropInvitationsBy({ tx }: Work, invitedBy: string, companyId?: string): Promise<void> {
  await tx
    .deleteFrom('companyInvitations')
    .where((row) => row.and({ invitedBy, companyId }))
    .execute();
}

/** A sole trader's name and INN are personal data, so nothing of a closed company is kept. */
async function emptyCompany(work: Work, id: string): Promise<void> {
  for (const table of ['companyInvitations', 'companyDocuments'] as const) {
    await work.tx.deleteFrom(table).where('companyId', '=', id).execute();
  }
  await releaseFiles(work, { holder: 'company', holderId: id });
  const blank = { name: '', inn: '', registry: null, curatorRemark: null, verifiedAt: null };
  await reviseCompany(work, id, { ...blank, status: 'unverified', closedAt: work.now });
}

/** A deletion cannot be refused, so a company that loses its last admin gets its longest-serving member as one. */
async function keepGoverned(work: Work, { id, name }: CompanyRow): Promise<void> {
  if ((await adminIdsOf(work.tx, id)).length > 0) return;
  const next = await selectMembers(work.tx, id)
    .select(['userId', 'role'])
    .orderBy(sql`suspended_reason is not null, role, joined_at, user_id`)
    .limit(1)
    .executeTakeFirst();
  if (!next) return emptyCompany(work, id);
  if (next.role === 'admin') return;
  await setRole(work, id, next.userId, 'admin');
  await notify(work, { kind: 'company_made_admin', to: [next.userId], by: null, note: name });
}

/** A person's notifications, some not yet mailed, and their upload's preview quote the company's records. */
async function dropCopies({ tx }: Work, companyId: string, userId: string, joinedAt: string): Promise<void> {
  await sql`delete from notifications where user_id = ${userId} and created_at >= ${joinedAt}
    and (listing_id in (select id from listings where company_id = ${companyId})
      or details ->> 'buildingId' in (select id::text from buildings where company_id = ${companyId})
      or details ->> 'feedId' in (select id::text from feeds where company_id = ${companyId}))`.execute(tx);
  await sql`delete from imports
    where ${inNameOf(userId)} and feed_id is null and options ->> 'companyId' = ${companyId}`.execute(tx);
}

/** Ends a membership whatever the rules say. Access ends with this transaction, and a job finishes a long handover. */
export async function depart(work: Work, companyId: string, userId: string, heirId?: string): Promise<void> {
  const { tx, jobs } = work;
  const company = await lockCompany(work, companyId);
  const member = await tx
    .deleteFrom('companyMembers')
    .where((row) => row.and({ companyId, userId }))
    .returning(['role', 'joinedAt'])
    .executeTakeFirst();
  if (!member) return;

  await dropInvitationsBy(work, userId, companyId);
  await sql`delete from company_invitations where company_id = ${companyId}
    and identifier in (select identifier from identities where user_id = ${userId})`.execute(tx);
  await dropCopies(work, companyId, userId, member.joinedAt);
  if (member.role === 'admin') await keepGoverned(work, company);

  await handOverBatch(work, { userId, heirId });
  await jobs.send(tx, handoverJob, { userId, heirId });
  await queueTombstone(work, departureKey(companyId, userId));
  await recheckStreams(tx, userId);
  await announceTeam(work, companyId);
}

async function roleOf({ tx }: Work, companyId: string, userId: string): Promise<MemberRole> {
  return found(await selectMembers(tx, companyId).select('role').where('userId', '=', userId).executeTakeFirst()).role;
}

async function requireOtherAdmin({ tx }: Work, companyId: string, userId: string): Promise<void> {
  if ((await adminIdsOf(tx, companyId)).every((id) => id === userId)) throw new Refusal('last_admin');
}

export async function removeMember(work: Work, actor: Actor, id: string, userId: string): Promise<void> {
  const isLeaving = userId === actor.id;
  const { name } = await lockOwnCompany(work, actor, id, isLeaving ? undefined : 'admin');
  if ((await roleOf(work, id, userId)) === 'admin') await requireOtherAdmin(work, id, userId);
  await depart(work, id, userId, actor.id);
  const told = isLeaving
    ? ({ kind: 'company_member_left', to: await adminIdsOf(work.tx, id) } as const)
    : ({ kind: 'company_removed', to: [userId] } as const);
  await notify(work, { ...told, by: actor.id, note: name });
}

export async function changeRole(
  work: Work,
  actor: Actor,
  id: string,
  userId: string,
  role: MemberRole,
): Promise<void> {
  const { name } = await lockOwnCompany(work, actor, id, 'admin');
  if ((await roleOf(work, id, userId)) === role) return;
  if (role === 'admin') await notify(work, { kind: 'company_made_admin', to: [userId], by: actor.id, note: name });
  else {
    await requireOtherAdmin(work, id, userId);
    await dropInvitationsBy(work, userId, id);
  }
  await setRole(work, id, userId, role);
}

export async function closeCompany(work: Work, actor: Actor, id: string): Promise<void> {
  await lockOwnCompany(work, actor, id, 'admin');
  const other = selectMembers(work.tx, id).select('userId').where('userId', '<>', actor.id);
  if (await other.limit(1).executeTakeFirst()) throw new Refusal('company_has_members');
  await depart(work, id, actor.id);
}

function companiesOf({ tx }: Work, userId: string): Promise<{ id: string; name: string }[]> {
  return tx
    .selectFrom('companyMembers')
    .innerJoin('companies', 'companies.id', 'companyId')
    .select(['id', 'name'])
    .where('userId', '=', userId)
    .orderBy('id')
    .execute();
}

/** For an account that is being deleted. */
export async function leaveAllCompanies(work: Work, userId: string): Promise<void> {
  for (const { id, name } of await companiesOf(work, userId)) {
    await depart(work, id, userId);
    await notify(work, { kind: 'company_member_left', to: await adminIdsOf(work.tx, id), by: userId, note: name });
  }
}

/** A suspended member stays in the team, where an admin can give their archived listings to somebody else. */
export async function suspendInCompanies(work: Work, userId: string): Promise<void> {
  await dropInvitationsBy(work, userId);
  for (const { id, name } of await companiesOf(work, userId)) {
    await notify(work, { kind: 'company_member_suspended', to: await adminIdsOf(work.tx, id), by: userId, note: name });
    await announceTeam(work, id);
  }
}
