import type { Shortlist } from '#shared/shortlists/shortlist';
import type { Actor } from '../../shared/actor.ts';
import type { Work } from '../../shared/work.ts';
import { requireAuthor } from '../access/shortlist-access.ts';
import { fileListing } from './items.ts';
import { readShortlist } from './reading.ts';
import { addMember, dropShortlist, lockAsMember } from './shortlist-rows.ts';

export async function createShortlist(
  work: Work,
  actor: Actor,
  { name, listingId }: { name: string; listingId?: string },
): Promise<Shortlist> {
  const { id } = await work.tx
    .insertInto('shortlists')
    .values({ name, createdAt: work.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await addMember(work, id, actor.id);
  if (listingId) await fileListing(work, { id, listingId });
  return readShortlist(work.tx, actor, id);
}

export async function renameShortlist(work: Work, actor: Actor, id: string, name: string): Promise<Shortlist> {
  requireAuthor(await lockAsMember(work, actor, id));
  await work.tx.updateTable('shortlists').set({ name }).where('id', '=', id).execute();
  return readShortlist(work.tx, actor, id);
}

export async function deleteShortlist(work: Work, actor: Actor, id: string): Promise<void> {
  requireAuthor(await lockAsMember(work, actor, id));
  await dropShortlist(work, id);
}
