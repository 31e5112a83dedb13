import type { Actor } from '../../shared/actor.ts';
import type { Work } from '../../shared/work.ts';
import { requireAuthor, shortlistsOf } from '../access/shortlist-access.ts';
import { dropShortlist, lockAsMember, lockShortlist } from './shortlist-rows.ts';

/** Their votes, link and invitations go with them, and a list goes with its last member. */
async function dropMember(work: Work, shortlistId: string, userId: string): Promise<void> {
  const { tx } = work;
  await tx
    .deleteFrom('shortlistMembers')
    .where((row) => row.and({ shortlistId, userId }))
    .execute();
  const left = tx.selectFrom('shortlistMembers').select('userId').where('shortlistId', '=', shortlistId);
  if (!(await left.executeTakeFirst())) await dropShortlist(work, shortlistId);
}

export async function removeMember(work: Work, actor: Actor, id: string, userId: string): Promise<void> {
  const team = await lockAsMember(work, actor, id);
  if (userId !== actor.id) requireAuthor(team);
  if (!team.members.some((member) => member.userId === userId)) return;
  // Every member knows the link, and could go on reading the notes through it.
  await work.tx.updateTable('shortlistLinks').set({ includeNotes: false }).where('shortlistId', '=', id).execute();
  await dropMember(work, id, userId);
}

/** For an account that is being deleted. */
export async function leaveShortlists(work: Work, userId: string): Promise<void> {
  const lists = work.tx.selectFrom('shortlists').select('id').where('id', 'in', shortlistsOf(userId)).orderBy('id');
  for (const { id } of await lists.execute()) {
    await lockShortlist(work, id);
    await dropMember(work, id, userId);
  }
}
