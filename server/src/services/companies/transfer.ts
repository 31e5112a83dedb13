import { sql, type RawBuilder } from 'kysely';
import type { Work } from '../../shared/work.ts';
import { watchersOf, type Owned } from '../access/ownership.ts';
import { Turn } from '../deals/turns/turn.ts';
import { announce } from '../live/announce.ts';
import { HOLDINGS } from './holdings.ts';
import { dropOwnCurators } from './members.ts';

/** The rows of a holding in which this person is not the other side. */
export function isNotAgainst(table: string, userId: string): RawBuilder<boolean> {
  const otherSide = HOLDINGS[table]?.otherSide;
  return otherSide ? sql`${sql.ref(otherSide)} is distinct from ${userId}` : sql`true`;
}

/** A closed deal in which the new owner once was the seeker keeps its old name, and never leaves its company. */
export async function transferRows({ tx }: Work, table: string, which: RawBuilder<unknown>, to: Owned): Promise<void> {
  const mayPass = isNotAgainst(table, to.ownerId);
  const owner = sql`case when ${mayPass} then ${to.ownerId}::uuid else owner_id end`;
  const company = sql`coalesce(${to.companyId}::uuid, case when not (${mayPass}) then company_id end)`;
  await sql`update ${sql.table(table)} set (owner_id, company_id) = (${owner}, ${company}) where ${which}`.execute(tx);
}

/** Changes who holds listings, with all that follows them. The caller checks who may, and that the owner is a member. */
export async function transferListings(work: Work, ids: readonly string[], to: Owned): Promise<void> {
  const { tx } = work;
  const isListed = sql<boolean>`id = any(${ids}::uuid[])`;
  const isOnListed = sql<boolean>`listing_id = any(${ids}::uuid[])`;
  const before = await tx
    .selectFrom('listings')
    .select('ownerId as userId')
    .where(isListed)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  await transferRows(work, 'listings', isListed, to);
  for (const [table, { moves }] of Object.entries(HOLDINGS)) {
    if (moves === 'follows_listing') await transferRows(work, table, isOnListed, to);
  }
  if (to.companyId) await dropOwnCurators(work, to.companyId);

  const open = await tx.selectFrom('deals').selectAll().where(isOnListed).where('isOpen', '=', true).execute();
  for (const deal of open) await new Turn(work, deal, null).finish();
  const userIds = [...new Set(before.map(({ userId }) => userId))];
  await announce(tx, { ...watchersOf(to), userIds, curators: true }, { topic: 'listing' });
  if (open.length > 0) await announce(tx, { userIds }, { topic: 'deal' });
}

/** As `transferListings`, for a company's drafts that this transaction made, which nothing follows yet. */
export async function shareOutNewDrafts(
  work: Work,
  companyId: string,
  idsByMember: Map<string, string[]>,
): Promise<void> {
  if (idsByMember.size === 0) return;
  for (const [ownerId, ids] of idsByMember)
    await transferRows(work, 'listings', sql`id = any(${ids}::uuid[])`, { ownerId, companyId });
  await announce(work.tx, { userIds: [], company: { id: companyId } }, { topic: 'listing' });
}
