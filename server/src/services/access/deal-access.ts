import { sql, type Expression, type RawBuilder } from 'kysely';
import type { User } from '#shared/accounts/user';
import type { Party, Side } from '#shared/deals/deal-workflow';
import type { Actor } from '../../shared/actor.ts';
import type { DealRow } from '../../shared/database/tables/deals.ts';
import { inNameOf, judgedBy, ownedBy, recipientsOf, rolesIn, type Owned } from './ownership.ts';

type Sides = Owned & { seekerId?: string };

/** On their own deal a curator is an ordinary user. A stranger has no part. */
export function partyIn(deal: Sides, actor: Actor): Party | undefined {
  return actor.id === deal.seekerId ? 'seeker' : rolesIn(deal, actor)[0];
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

/** For `users` joined with `deals`. A curator who may no longer see the deal hears no more of it. */
export function mayHearOfDeal(role: Expression<User['role']>): RawBuilder<boolean> {
  return sql`(users.id in (seeker_id, owner_id) or (${role} = 'curator' and ${isNoRival(sql.ref('users.id'))}))`;
}
