import { sql, type SelectQueryBuilder } from 'kysely';
import { MAX_COMPANIES, type Member } from '#shared/companies/company';
import type { MemberRole } from '#shared/companies/membership';
import { Refusal } from '#shared/http/refusal';
import type { Database, Tables } from '../../shared/database/database.ts';
import type { Work } from '../../shared/work.ts';
import { membersOf } from '../access/membership.ts';
import { recheckStreams } from '../live/announce.ts';
import { announceTeam } from './company-rows.ts';

type Members = SelectQueryBuilder<Tables, 'companyMembers' | 'users', object>;

export function selectMembers(db: Database, companyId: string): Members {
  return db.selectFrom('companyMembers').innerJoin('users', 'users.id', 'userId').where('companyId', '=', companyId);
}

export function activeMembers(db: Database, companyId: string): Members {
  return selectMembers(db, companyId).where('suspendedReason', 'is', null);
}

export async function adminIdsOf(db: Database, companyId: string): Promise<string[]> {
  const admins = await activeMembers(db, companyId).select('userId').where('role', '=', 'admin').execute();
  return admins.map(({ userId }) => userId);
}

/** Admins first, then by name. */
export async function listMembers(db: Database, companyId: string): Promise<Member[]> {
  const held = await db
    .selectFrom('listings')
    .select(['ownerId as userId', sql<number>`count(*)`.as('count')])
    .where('companyId', '=', companyId)
    .groupBy('ownerId')
    .execute();
  const counts = new Map(held.map(({ userId, count }) => [userId, count]));
  const members = await selectMembers(db, companyId)
    .select([
      'userId',
      'name',
      'email',
      sql<string>`case when email is null then phone else '' end`.as('phone'),
      'role',
      'joinedAt',
      sql<boolean>`suspended_reason is not null`.as('isSuspended'),
    ])
    .orderBy('role')
    .orderBy('name')
    .orderBy('userId')
    .execute();
  return members.map((member) => ({ ...member, listingCount: counts.get(member.userId) ?? 0 }));
}

/** A curator who now stands on the owning side gives up the company's open deals, for another to take over. */
export async function dropOwnCurators({ tx }: Work, companyId: string): Promise<void> {
  await tx
    .updateTable('deals')
    .set({ curatorId: null })
    .where((row) => row.and({ companyId, isOpen: true }))
    .where('curatorId', 'in', membersOf(companyId))
    .execute();
}

export async function addMember(work: Work, companyId: string, userId: string, role: MemberRole): Promise<void> {
  const { tx, now } = work;
  // The lock keeps the count true, and makes a deletion of the account wait or win.
  const user = tx.selectFrom('users').select('deletedAt').where('id', '=', userId).forNoKeyUpdate();
  if ((await user.executeTakeFirstOrThrow()).deletedAt !== null) throw new Refusal('signed_out');
  const others = await tx.selectFrom('companyMembers').select('companyId').where('userId', '=', userId).execute();
  if (others.length >= MAX_COMPANIES) throw new Refusal('too_many_companies');
  await tx.insertInto('companyMembers').values({ companyId, userId, role, joinedAt: now }).execute();
  await dropOwnCurators(work, companyId);
  await recheckStreams(tx, userId);
  await announceTeam(work, companyId);
}

export async function setRole(work: Work, companyId: string, userId: string, role: MemberRole): Promise<void> {
  await work.tx
    .updateTable('companyMembers')
    .set({ role })
    .where((row) => row.and({ companyId, userId }))
    .execute();
  await recheckStreams(work.tx, userId);
  await announceTeam(work, companyId);
}

/** The active members by each address and phone (E.164) that they have proved. Anyone can type any phone into a profile. */
export async function membersByProvedContact(db: Database, companyId: string): Promise<Map<string, string>> {
  const proved = await db
    .selectFrom('identities')
    .select(['identifier', 'userId'])
    .where('userId', 'in', activeMembers(db, companyId).select('userId'))
    .orderBy('identifier')
    .execute();
  return new Map(proved.map(({ identifier, userId }) => [identifier, userId]));
}
