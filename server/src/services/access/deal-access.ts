import { sql, type Expression, type RawBuilder } from 'kysely';
import type { User } from '#shared/accounts/user';
import type { Party, Side } from '#shared/deals/deal-workflow';
import type { Actor } from '../../shared/actor.ts';
import type { DealRow } from '../../shared/database/tables/deals.ts';
import { membersOf } from './membership.ts';
import {
  inNameOf,
  judgedBy,
  ownedBy,
  ownerKeysOf,
  recipientsOf,
  reportsJudgedBy,
  rolesIn,
  type Owned,
} from './ownership.ts';

type Sides = Owned & { seekerId?: string };

/** On their own deal a curator is an ordinary user. A stranger has no part, and neither has the owner's colleague. */
export function partyIn(deal: Sides, actor: Actor): Party | undefined {
  if (actor.id === deal.seekerId) return 'seeker';
  return rolesIn(deal, actor).find((role) => role === 'owner' || role === 'curator');
}

/** The side for which somebody acted, in the history of a deal or a listing. */
export function sideOf(record: Sides, userId: string): Side | undefined {
  if (userId === record.seekerId) return 'seeker';
  return userId === record.ownerId ? 'owner' : undefined;
}

/** Who is notified for a party. Narrow them by `mayHearOfDeal`. */
export function recipientsIn(deal: DealRow, party: Party): string[] {
  return party === 'owner' ? recipientsOf(deal) : [deal[`${party}Id`] ?? []].flat();
}

/** The deals in which this actor is one of these sides. */
export function takesSide(actor: Actor, sides: readonly Side[]): RawBuilder<boolean> {
  const conditions = sides.map((side) => (side === 'owner' ? ownedBy(actor) : sql`seeker_id = ${actor.id}`));
  return sql`(${sql.join(conditions, sql` or `)})`;
}

/** As `ownerKeysOf`, for the rows of `takesSide`. */
export function sideKeysOf(actor: Actor): RawBuilder<boolean>[] {
  return [sql`seeker_id = ${actor.id}`, ...ownerKeysOf(actor)];
}

/** The deals or conversations whose meetings this actor goes to. A company's admin sees others' too, and does not go. */
export function attendedBy(actor: Actor): RawBuilder<boolean> {
  return sql`(seeker_id = ${actor.id} or (${inNameOf(actor.id)} and ${ownedBy(actor)}))`;
}

/** For an admin, on another member's listing: those of that member's deals or conversations that the admin may see. */
export function hostedByColleague(listing: Owned, actor: Actor): RawBuilder<boolean> | undefined {
  if (listing.ownerId === actor.id || !rolesIn(listing, actor).includes('admin')) return undefined;
  return sql`(${inNameOf(listing.ownerId)} and ${ownedBy(actor)})`;
}

/** For a query on `conversations`. A curator reads one only while a report on it waits for them. */
export function isReportedTo(actor: Actor): RawBuilder<boolean> {
  if (actor.role !== 'curator') return sql`false`;
  return sql`(${judgedBy(actor)} and exists (
    select from reports where conversation_id = conversations.id and status = 'open' and ${reportsJudgedBy(actor)}))`;
}

/** The deals in which a side is in this person's own name. */
export function dealsInNameOf(userId: string): RawBuilder<boolean> {
  return sql`(seeker_id = ${userId} or ${inNameOf(userId)})`;
}

/** The deals in which a curator is on neither side. */
export function isImpartial(curator: Actor): RawBuilder<boolean> {
  return sql`(seeker_id <> ${curator.id} and ${judgedBy(curator)})`;
}

/** A curator who seeks the same premises is a rival, and sees the other deals on them no more than any seeker does. */
export function isNoRival(userId: Expression<unknown> | string): RawBuilder<boolean> {
  return sql`(deals.seeker_id = ${userId} or not exists (
    select from deals own where own.listing_id = deals.listing_id and own.seeker_id = ${userId} and own.is_open))`;
}

/** For `users` joined with these. What is still in the name of a company's former member is no longer their news. */
export function mayHearAsSide(table: 'deals' | 'conversations'): RawBuilder<boolean> {
  const companyId = sql`${sql.table(table)}.company_id`;
  return sql`(users.id = seeker_id
    or (users.id = owner_id and (${companyId} is null or users.id in ${membersOf(companyId)})))`;
}

/** For `users` joined with `deals`. A curator who may no longer see the deal hears no more of it. */
export function mayHearOfDeal(role: Expression<User['role']>): RawBuilder<boolean> {
  return sql`(${mayHearAsSide('deals')}
    or (users.id = curator_id and ${role} = 'curator' and ${isNoRival(sql.ref('users.id'))}))`;
}
