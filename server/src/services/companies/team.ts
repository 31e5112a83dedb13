import { sql } from 'kysely';
import type { NewCompany, RegistryEntry, Team } from '#shared/companies/company';
import { verificationWorkflow } from '#shared/companies/verification-workflow';
import { found, Refusal } from '#shared/http/refusal';
import { takeStep } from '#shared/workflow/take-step';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import type { Work } from '../../shared/work.ts';
import { privatelyOwnedBy } from '../access/ownership.ts';
import { documentsOf } from './company-documents.ts';
import { findCompany, lockOwnCompany, reviseCompany } from './company-rows.ts';
import { selectInvitations } from './invitations.ts';
import { addMember, listMembers } from './members.ts';

/** It goes by the team as it stands, so it also serves the request that made the actor a member. */
export async function readTeam(db: Database, actor: Actor, id: string, now: Date): Promise<Team> {
  const members = await listMembers(db, id);
  const me = found(members.find(({ userId }) => userId === actor.id));
  const myRole = me.isSuspended ? 'broker' : me.role;
  const isAdmin = myRole === 'admin';
  const invitations = selectInvitations(db, now).where((row) => row.and({ companyId: id, isAccepted: false }));
  const own = db
    .selectFrom('listings')
    .select(sql<number>`count(*)`.as('count'))
    .where(privatelyOwnedBy(actor));
  return {
    ...(await findCompany(db, id)),
    myRole,
    members,
    invitations: isAdmin ? await invitations.execute() : [],
    documents: isAdmin ? await documentsOf(db, id).execute() : [],
    privateListingCount: (await own.executeTakeFirstOrThrow()).count,
  };
}

export async function createCompany(
  work: Work,
  actor: Actor,
  details: NewCompany,
  entry: RegistryEntry | null,
): Promise<Team> {
  const { id } = await work.tx
    .insertInto('companies')
    .values({ ...details, registry: entry && JSON.stringify(entry), createdAt: work.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await addMember(work, id, actor.id, 'admin');
  return readTeam(work.tx, actor, id, work.now);
}

/** A curator vouched for one name and INN, so a change of either undoes the verification. */
export async function changeCompany(
  work: Work,
  actor: Actor,
  id: string,
  { name, inn }: NewCompany,
  entry: RegistryEntry | null,
): Promise<Team> {
  const company = await lockOwnCompany(work, actor, id, 'admin');
  if (name !== company.name || inn !== company.inn) {
    const { to: status } = takeStep(verificationWorkflow, 'rename', company.status, ['admin']);
    const known = entry ?? (inn === company.inn ? company.registry : null);
    const registry = known && JSON.stringify(known);
    await reviseCompany(work, id, { name, inn, registry, status, verifiedAt: null, curatorRemark: null });
  }
  return readTeam(work.tx, actor, id, work.now);
}

/** `looked` is what the register said a moment ago, so that the curator reads nothing stale. */
export async function requestVerification(
  work: Work,
  actor: Actor,
  id: string,
  looked: { inn: string; entry: RegistryEntry | null },
): Promise<Team> {
  const company = await lockOwnCompany(work, actor, id, 'admin');
  if (company.status !== 'in_review') {
    const { to: status } = takeStep(verificationWorkflow, 'request', company.status, ['admin']);
    if (!(await documentsOf(work.tx, id).executeTakeFirst())) throw new Refusal('company_documents_needed');
    const registry = looked.entry && looked.inn === company.inn ? JSON.stringify(looked.entry) : undefined;
    await reviseCompany(work, id, { status, registry, requestedAt: work.now });
  }
  return readTeam(work.tx, actor, id, work.now);
}
