import { randomBytes } from 'node:crypto';
import { found } from '#shared/http/refusal';
import { isPublished, type SharedShortlist, type ShortlistLink } from '#shared/shortlists/shortlist';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import type { Work } from '../../shared/work.ts';
import { requireAuthor } from '../access/shortlist-access.ts';
import { filedItems } from './reading.ts';
import { lockAsMember } from './shortlist-rows.ts';

const KEY_BYTES = 18;

export async function shareShortlist(
  work: Work,
  actor: Actor,
  shortlistId: string,
  includeNotes: boolean,
): Promise<ShortlistLink> {
  requireAuthor(await lockAsMember(work, actor, shortlistId));
  return work.tx
    .insertInto('shortlistLinks')
    .values({ shortlistId, userId: actor.id, key: randomBytes(KEY_BYTES).toString('base64url'), includeNotes })
    .onConflict((conflict) => conflict.column('shortlistId').doUpdateSet({ includeNotes }))
    .returning(['key', 'includeNotes'])
    .executeTakeFirstOrThrow();
}

export async function endLink(work: Work, actor: Actor, shortlistId: string): Promise<void> {
  requireAuthor(await lockAsMember(work, actor, shortlistId));
  await work.tx.deleteFrom('shortlistLinks').where('shortlistId', '=', shortlistId).execute();
}

/** Nothing that a suspended account wrote is shown to the public. */
export async function readSharedShortlist(db: Database, key: string): Promise<SharedShortlist> {
  const { id, name, includeNotes } = found(
    await db
      .selectFrom('shortlistLinks')
      .innerJoin('shortlists', 'shortlists.id', 'shortlistId')
      .innerJoin('users', 'users.id', 'userId')
      .select(['shortlists.id', 'shortlists.name', 'includeNotes'])
      .where('key', '=', key)
      .where('suspendedReason', 'is', null)
      .executeTakeFirst(),
  );
  const items = (await filedItems(db, id)).filter(isPublished);
  if (!includeNotes) {
    // With no status to say so, what was ruled out would pass for a recommendation.
    const standing = items.filter(({ status }) => status !== 'rejected');
    return { name, items: standing.map((item) => ({ ...item, status: undefined })) };
  }

  const notes = await db
    .selectFrom('shortlistNotes')
    .innerJoin('users', 'users.id', 'userId')
    .select(['listingId', 'name', 'text'])
    .where('shortlistId', '=', id)
    .where('suspendedReason', 'is', null)
    .orderBy('seq')
    .execute();
  const notesOf = (id: string): typeof notes => notes.filter(({ listingId }) => listingId === id);
  return { name, items: items.map((item) => ({ ...item, notes: notesOf(item.listingId) })) };
}
