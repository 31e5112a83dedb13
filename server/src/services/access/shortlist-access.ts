import { sql, type RawBuilder } from 'kysely';
import { Refusal } from '#shared/http/refusal';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import { isAddressOf } from './addressee.ts';

export interface ShortlistTeam {
  /** The author first. */
  members: { userId: string; name: string }[];
  isAuthor: boolean;
}

/** A shortlist is its members' alone. To anybody else, curators included, it does not exist. */
export async function requireInShortlist(db: Database, actor: Actor, id: string): Promise<ShortlistTeam> {
  const members = await db
    .selectFrom('shortlistMembers')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'name'])
    .where('shortlistId', '=', id)
    .orderBy('seq')
    .execute();
  if (!members.some(({ userId }) => userId === actor.id)) throw new Refusal('not_found');
  return { members, isAuthor: members[0]?.userId === actor.id };
}

export function requireAuthor({ isAuthor }: ShortlistTeam): void {
  if (!isAuthor) throw new Refusal('author_only');
}

export function mayDeleteNote(note: { userId: string }, actor: Actor, { isAuthor }: ShortlistTeam): boolean {
  return isAuthor || note.userId === actor.id;
}

/** A subquery of ids. */
export function shortlistsOf(userId: string): RawBuilder<string> {
  return sql`(select shortlist_id from shortlist_members where user_id = ${userId})`;
}

/** For a query on `shortlist_invitations`. */
export function isInvitee(actor: Actor): RawBuilder<boolean> {
  return isAddressOf(actor, 'shortlistInvitations.identifier');
}
