import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { wayInOf } from '#shared/accounts/way-in';
import type { NewInvitation } from '#shared/companies/companies-api';
import { INVITATION_DAYS, MAX_TEAM, type Invitation } from '#shared/companies/company';
import { found, Refusal } from '#shared/http/refusal';
import { DAY, MINUTE, shifted } from '#shared/time/durations';
import type { Actor } from '../../shared/actor.ts';
import type { Database, Tables } from '../../shared/database/database.ts';
import type { Job } from '../../shared/jobs.ts';
import type { Work } from '../../shared/work.ts';
import { isAddressOf } from '../access/addressee.ts';
import { membershipIn } from '../access/membership.ts';
import { holderOf } from '../accounts/profile.ts';
import { requireUsable } from '../accounts/ways-in.ts';
import { notify } from '../notifications/notify.ts';
import { announceTeam, lockCompany, lockOwnCompany } from './company-rows.ts';
import { addMember, adminIdsOf, selectMembers } from './members.ts';

export const invitationMailJob: Job<{ id: string }> = { name: 'mail-invitation' };

const MOST_LISTED = 50;
const LIFE = INVITATION_DAYS * DAY;
/** The same invitation again this soon is a second tap or a retry, and sends no second mail. */
const REPEAT_WITHIN = 5 * MINUTE;

export function selectInvitations(
  db: Database,
  now: Date,
): SelectQueryBuilder<Tables, 'companyInvitations' | 'companies' | 'users', Invitation> {
  return db
    .selectFrom('companyInvitations')
    .innerJoin('companies', 'companies.id', 'companyId')
    .innerJoin('users', 'users.id', 'invitedBy')
    .select(['companyInvitations.id', 'companyId', 'companyInvitations.identifier', 'role', 'expiresAt', 'isAccepted'])
    .select(['companies.name as companyName', 'users.name as inviterName'])
    .select(sql<boolean>`expires_at <= ${now}`.as('isExpired'))
    .orderBy('expiresAt', 'desc');
}

const isFor = (actor: Actor): RawBuilder<boolean> => isAddressOf(actor, 'companyInvitations.identifier');

export function myInvitations(db: Database, actor: Actor, now: Date): Promise<Invitation[]> {
  return selectInvitations(db, now)
    .where(isFor(actor))
    .where(sql<boolean>`not is_accepted and expires_at > ${now}`)
    .limit(MOST_LISTED)
    .execute();
}

export async function readInvitation(db: Database, actor: Actor, id: string, now: Date): Promise<Invitation> {
  const mine = selectInvitations(db, now).where('companyInvitations.id', '=', id).where(isFor(actor));
  const invitation = await mine.executeTakeFirst();
  if (!invitation) throw new Refusal('invitation_not_found');
  return invitation;
}

async function requireRoomFor({ tx }: Work, companyId: string, identifier: string): Promise<void> {
  const { rows } = await sql<{ size: number }>`select
    (select count(*) from company_members where company_id = ${companyId}) +
    (select count(*) from company_invitations where company_id = ${companyId} and not is_accepted and identifier <> ${identifier})
    as size`.execute(tx);
  if (found(rows[0]).size >= MAX_TEAM) throw new Refusal('team_full');
}

/** The reply is the same whether or not the invitee has an account. No SMS goes out, since the operator would pay for it. */
export async function invite(
  work: Work,
  actor: Actor,
  companyId: string,
  { role, ...invitee }: NewInvitation,
): Promise<Invitation> {
  const { tx, now } = work;
  const { name } = await lockOwnCompany(work, actor, companyId, 'admin');
  const { method, identifier } = wayInOf(invitee);
  requireUsable(work.settings, identifier);
  const known = await holderOf(tx, identifier);
  const member = known ? selectMembers(tx, companyId).select('userId').where('userId', '=', known) : undefined;
  if (await member?.executeTakeFirst()) throw new Refusal('already_member');
  await requireRoomFor(work, companyId, identifier);

  const earlier = selectInvitations(tx, now).where((row) =>
    row.and({ companyId, 'companyInvitations.identifier': identifier, role, isAccepted: false }),
  );
  const repeated = await earlier.where('expiresAt', '>', shifted(now, LIFE - REPEAT_WITHIN)).executeTakeFirst();
  if (repeated) return repeated;

  const terms = { role, invitedBy: actor.id, isAccepted: false, expiresAt: shifted(now, LIFE) };
  const { id } = await tx
    .insertInto('companyInvitations')
    .values({ companyId, identifier, ...terms })
    .onConflict((conflict) => conflict.columns(['identifier', 'companyId']).doUpdateSet(terms))
    .returning('id')
    .executeTakeFirstOrThrow();
  if (known) await notify(work, { kind: 'company_invitation', to: [known], by: actor.id, note: name });
  else if (method === 'email') await work.jobs.send(tx, invitationMailJob, { id });
  await announceTeam(work, companyId);
  return selectInvitations(tx, now).where('companyInvitations.id', '=', id).executeTakeFirstOrThrow();
}

/** Gives the company's id. Accepting again changes nothing. */
export async function acceptInvitation(work: Work, actor: Actor, id: string): Promise<string> {
  const { tx, now } = work;
  await lockCompany(work, (await readInvitation(tx, actor, id, now)).companyId);
  const { companyId, companyName, role, isAccepted, isExpired } = await readInvitation(tx, actor, id, now);
  if (isAccepted) return companyId;
  if (isExpired) throw new Refusal('invitation_expired');
  const deal = tx.selectFrom('deals').where((row) => row.and({ companyId, seekerId: actor.id, isOpen: true }));
  if (await deal.select('id').limit(1).executeTakeFirst()) throw new Refusal('deal_with_company');

  await tx.updateTable('companyInvitations').set({ isAccepted: true }).where('id', '=', id).execute();
  await addMember(work, companyId, actor.id, role);
  await notify(work, {
    kind: 'company_member_joined',
    to: await adminIdsOf(tx, companyId),
    by: actor.id,
    note: companyName,
  });
  return companyId;
}

export async function dropInvitation(work: Work, actor: Actor, id: string): Promise<void> {
  const invitation = await work.tx
    .selectFrom('companyInvitations')
    .select(['companyId', isFor(actor).as('isMine')])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!invitation || !(invitation.isMine || membershipIn(actor, invitation.companyId)?.role === 'admin')) {
    throw new Refusal('invitation_not_found');
  }
  const waiting = work.tx.deleteFrom('companyInvitations').where((row) => row.and({ id, isAccepted: false }));
  if (!(await waiting.returning('id').executeTakeFirst())) throw new Refusal('already_member');
  await announceTeam(work, invitation.companyId);
}
