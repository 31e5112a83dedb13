import { sql } from 'kysely';
import { Refusal } from '#shared/http/refusal';
import { SHORTLIST_LIMITS } from '#shared/shortlists/shortlist-limits';
import type { Actor } from '../../shared/actor.ts';
import type { Work } from '../../shared/work.ts';
import { requireInShortlist, shortlistsOf, type ShortlistTeam } from '../access/shortlist-access.ts';
import { releaseFiles } from '../files/file-uses.ts';
import { announce } from '../live/announce.ts';

/** Every change to a list takes this lock first, and its members hear of the change once it commits. */
export async function lockShortlist({ tx }: Work, id: string): Promise<void> {
  await tx.selectFrom('shortlists').select('id').where('id', '=', id).forNoKeyUpdate().execute();
  const members = await tx.selectFrom('shortlistMembers').select('userId').where('shortlistId', '=', id).execute();
  await announce(tx, { userIds: members.map(({ userId }) => userId) }, { topic: 'shortlist' });
}

export async function lockAsMember(work: Work, actor: Actor, id: string): Promise<ShortlistTeam> {
  await lockShortlist(work, id);
  return requireInShortlist(work.tx, actor, id);
}

export async function addMember({ tx }: Work, shortlistId: string, userId: string): Promise<void> {
  const { rows } = await sql`select from ${shortlistsOf(userId)} lists`.execute(tx);
  if (rows.length >= SHORTLIST_LIMITS.lists) throw new Refusal('too_many_shortlists');
  await tx.insertInto('shortlistMembers').values({ shortlistId, userId }).execute();
  await announce(tx, { userIds: [userId] }, { topic: 'shortlist' });
}

/** Lets go of the photos that no note of the list has any more. */
export async function releaseLoosePhotos(work: Work, id: string): Promise<void> {
  const holding = { holder: 'shortlist', holderId: id } as const;
  const loose = await work.tx
    .selectFrom('fileUses')
    .select('fileId')
    .where((row) => row.and(holding))
    .where(sql<boolean>`file_id not in (select unnest(photo_ids) from shortlist_notes where shortlist_id = ${id})`)
    .execute();
  const fileIds = loose.map(({ fileId }) => fileId);
  await releaseFiles(work, holding, fileIds);
}

export async function dropShortlist(work: Work, id: string): Promise<void> {
  await work.tx.deleteFrom('shortlists').where('id', '=', id).execute();
  await releaseLoosePhotos(work, id);
}
