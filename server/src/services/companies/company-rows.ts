import { sql, type SelectQueryBuilder, type Updateable } from 'kysely';
import { found } from '#shared/http/refusal';
import type { Actor } from '../../shared/actor.ts';
import type { Database, Tables } from '../../shared/database/database.ts';
import type { CompanyRow } from '../../shared/database/tables/companies.ts';
import type { Work } from '../../shared/work.ts';
import { holdMembership, requireMember } from '../access/membership.ts';
import { announce } from '../live/announce.ts';

export function openCompanies(db: Database): SelectQueryBuilder<Tables, 'companies', object> {
  return db.selectFrom('companies').where('closedAt', 'is', null);
}

export async function findCompany(db: Database, id: string): Promise<CompanyRow> {
  return found(await openCompanies(db).selectAll().where('id', '=', id).executeTakeFirst());
}

/** Every change to a team takes this lock first, so two admins cannot remove each other. */
export async function lockCompany({ tx }: Work, id: string): Promise<CompanyRow> {
  return found(await tx.selectFrom('companies').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst());
}

export async function lockOwnCompany(work: Work, actor: Actor, id: string, role?: 'admin'): Promise<CompanyRow> {
  requireMember(actor, id, role);
  const company = await lockCompany(work, id);
  await holdMembership(work.tx, actor, id, role);
  return company;
}

export function announceTeam({ tx }: Work, id: string, { curators = false } = {}): Promise<void> {
  return announce(tx, { userIds: [], company: { id }, curators }, { topic: 'company' });
}

/** Changes what a curator decides on, so that a decision on the earlier state is refused. */
export async function reviseCompany(
  work: Work,
  id: string,
  update: Updateable<Tables['companies']> = {},
): Promise<CompanyRow> {
  await announceTeam(work, id, { curators: true });
  return work.tx
    .updateTable('companies')
    .set({ ...update, revision: sql`revision + 1` })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
