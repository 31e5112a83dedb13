import { sql } from 'kysely';
import { MAX_TRANSFERRED, type Assignment, type MoveIn } from '#shared/companies/companies-api';
import { UNSIGNED_STAGES } from '#shared/deals/deal-workflow';
import { Refusal } from '#shared/http/refusal';
import type { Actor } from '../../shared/actor.ts';
import type { Work } from '../../shared/work.ts';
import { membersOf } from '../access/membership.ts';
import { inNameOf, privatelyOwnedBy } from '../access/ownership.ts';
import { notify } from '../notifications/notify.ts';
import { lockOwnCompany } from './company-rows.ts';
import { activeMembers } from './members.ts';
import { transferListings } from './transfer.ts';

export async function assignListings(
  work: Work,
  actor: Actor,
  companyId: string,
  { listingIds, userId }: Assignment,
): Promise<{ count: number }> {
  await lockOwnCompany(work, actor, companyId, 'admin');
  const member = activeMembers(work.tx, companyId).select('userId').where('userId', '=', userId);
  if (!(await member.executeTakeFirst())) throw new Refusal('not_a_member');
  const listings = await work.tx
    .selectFrom('listings')
    .select(['id', 'title', sql<boolean>`(${inNameOf(userId)})`.as('isTheirs')])
    .where('companyId', '=', companyId)
    .where('id', 'in', listingIds)
    .execute();
  if (listings.length < new Set(listingIds).size) throw new Refusal('not_found');

  const changing = listings.filter(({ isTheirs }) => !isTheirs);
  const ids = changing.map(({ id }) => id);
  await transferListings(work, ids, { ownerId: userId, companyId });
  const notice = { kind: 'listing_assigned', to: [userId], by: actor.id } as const;
  await notify(work, ...changing.map(({ id, title }) => ({ ...notice, listingId: id, title })));
  return { count: listings.length };
}

/** Owning up to being an agent claims less than before, so it needs no review. The way back is an edit. */
async function markAsAgents({ tx }: Work, ids: string[]): Promise<void> {
  const fact = JSON.stringify({ offeredBy: 'agent' });
  const statements = [
    sql`update listings set offered_by = 'agent' where id = any(${ids}::uuid[])`,
    sql`update listing_revisions set facts = facts || ${fact}::text::jsonb where listing_id = any(${ids}::uuid[])`,
    sql`update deals set listing = listing || ${fact}::text::jsonb
      where listing_id = any(${ids}::uuid[]) and stage = any(${UNSIGNED_STAGES}::text[])`,
  ];
  for (const statement of statements) await statement.execute(tx);
}

/** A building follows the last of its owner's units. */
async function moveBuildingsIn({ tx }: Work, actor: Actor, companyId: string, ids: string[]): Promise<void> {
  await sql`update buildings set company_id = ${companyId}
    where ${privatelyOwnedBy(actor)} and id in (select building_id from listings where id = any(${ids}::uuid[]))
      and not exists (select from listings where building_id = buildings.id and ${privatelyOwnedBy(actor)})`.execute(
    tx,
  );
}

/** Moving all passes over a listing that a colleague seeks. Naming one is refused. */
export async function moveListingsIn(
  work: Work,
  actor: Actor,
  companyId: string,
  { listingIds, offeredBy = 'agent' }: MoveIn,
): Promise<{ count: number }> {
  await lockOwnCompany(work, actor, companyId);
  const isSought = sql<boolean>`exists (
    select from deals where listing_id = listings.id and is_open and seeker_id in ${membersOf(companyId)})`;
  const isMovedAlready = sql<boolean>`company_id = ${companyId}`;
  const listings = await work.tx
    .selectFrom('listings')
    .select(['id', 'companyId', isSought.as('isSought')])
    .where((row) =>
      listingIds
        ? row.and([row('id', 'in', listingIds), row.or([privatelyOwnedBy(actor), isMovedAlready])])
        : row.and([privatelyOwnedBy(actor), row.not(isSought)]),
    )
    .orderBy('id')
    .limit(MAX_TRANSFERRED)
    .forNoKeyUpdate()
    .execute();
  if (listings.length < new Set(listingIds).size) throw new Refusal('not_found');
  if (listings.some((listing) => listing.isSought)) throw new Refusal('deal_with_colleague');

  const ids = listings.filter((listing) => listing.companyId === null).map(({ id }) => id);
  if (offeredBy === 'agent') await markAsAgents(work, ids);
  await transferListings(work, ids, { ownerId: actor.id, companyId });
  await moveBuildingsIn(work, actor, companyId, ids);
  return { count: listings.length };
}
