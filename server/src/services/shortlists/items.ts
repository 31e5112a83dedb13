import { sql } from 'kysely';
import type { Premises } from '#shared/conversations/conversation';
import { found, Refusal } from '#shared/http/refusal';
import type { ItemStatus, ShortlistItem, Vote } from '#shared/shortlists/shortlist';
import { SHORTLIST_LIMITS } from '#shared/shortlists/shortlist-limits';
import type { ItemChange, ItemKey, NewNote } from '#shared/shortlists/shortlists-api';
import type { Actor } from '../../shared/actor.ts';
import type { Work } from '../../shared/work.ts';
import { inNameOf } from '../access/ownership.ts';
import { mayDeleteNote } from '../access/shortlist-access.ts';
import { holdFiles } from '../files/file-uses.ts';
import { publishedCards } from '../listings/cards.ts';
import { NOT_OWN_PHOTO } from '../listings/listing-photos.ts';
import { readItem } from './reading.ts';
import { lockAsMember, releaseLoosePhotos } from './shortlist-rows.ts';

const columnsOf = ({ id, listingId }: ItemKey): { shortlistId: string; listingId: string } => ({
  shortlistId: id,
  listingId,
});

/** The listing as it stood in this seeker's conversation or deal about it. */
async function asLastSeen({ tx }: Work, seekerId: string, listingId: string): Promise<Premises | undefined> {
  const theirs = sql`listing_id = ${listingId} and seeker_id = ${seekerId}`;
  const { rows } = await sql<{ listing: Premises }>`
    select listing, updated_at from conversations where ${theirs}
    union all select listing, updated_at from deals where ${theirs}
    order by updated_at desc limit 1`.execute(tx);
  return rows[0]?.listing;
}

/**
 * Only a published listing can be added, unless `visitor` has asked about it: a viewing's notes may come after it has left
 * the market. One that the list already has is worked on whatever became of it.
 */
export async function fileListing(work: Work, key: ItemKey, status?: ItemStatus, visitor?: Actor): Promise<void> {
  const { tx, now } = work;
  const item = columnsOf(key);
  const filed = await tx.selectFrom('shortlistItems').select('listingId').where('shortlistId', '=', key.id).execute();
  if (filed.some(({ listingId }) => listingId === key.listingId)) {
    const change = tx.updateTable('shortlistItems').where((row) => row.and(item));
    if (status) await change.set({ status }).execute();
    return;
  }
  const published = (await publishedCards(tx, [key.listingId])).get(key.listingId);
  const { price, dealKind } = found(published ?? (visitor && (await asLastSeen(work, visitor.id, key.listingId))));
  if (filed.length >= SHORTLIST_LIMITS.items) throw new Refusal('shortlist_full');
  await tx
    .insertInto('shortlistItems')
    .values({ ...item, status: status ?? 'considering', addedPrice: price, addedDealKind: dealKind, addedAt: now })
    .execute();
}

async function setMainNote({ tx, now }: Work, actor: Actor, key: ItemKey, text: string | null): Promise<void> {
  const note = { ...columnsOf(key), userId: actor.id, isMain: true };
  const change = text
    ? tx
        .insertInto('shortlistNotes')
        .values({ ...note, text, createdAt: now })
        .onConflict((conflict) =>
          conflict
            .columns(['shortlistId', 'listingId', 'userId'])
            .where(sql<boolean>`is_main`)
            .doUpdateSet({ text }),
        )
    : tx.deleteFrom('shortlistNotes').where((row) => row.and(note));
  await change.execute();
}

export async function putItem(work: Work, actor: Actor, key: ItemKey, change: ItemChange): Promise<ShortlistItem> {
  const team = await lockAsMember(work, actor, key.id);
  await fileListing(work, key, change.status);
  if (change.note !== undefined) await setMainNote(work, actor, key, change.note);
  return readItem(work.tx, actor, team, key);
}

export async function removeItem(work: Work, actor: Actor, key: ItemKey): Promise<void> {
  await lockAsMember(work, actor, key.id);
  await work.tx
    .deleteFrom('shortlistItems')
    .where((row) => row.and(columnsOf(key)))
    .execute();
  await releaseLoosePhotos(work, key.id);
}

export async function castVote(work: Work, actor: Actor, key: ItemKey, vote: Vote | null): Promise<ShortlistItem> {
  const { tx } = work;
  const team = await lockAsMember(work, actor, key.id);
  const item = tx.selectFrom('shortlistItems').where((row) => row.and(columnsOf(key)));
  found(await item.select('seq').executeTakeFirst());
  const own = { ...columnsOf(key), userId: actor.id };
  await tx
    .deleteFrom('shortlistVotes')
    .where((row) => row.and(own))
    .execute();
  if (vote) {
    await tx
      .insertInto('shortlistVotes')
      .values({ ...own, vote })
      .execute();
  }
  return readItem(tx, actor, team, key);
}

async function holdOwnPhotos(work: Work, actor: Actor, shortlistId: string, photoIds: string[]): Promise<void> {
  if (photoIds.length === 0) return;
  const own = await work.tx
    .selectFrom('files')
    .select('id')
    .where(inNameOf(actor.id))
    .where('kind', '=', 'photo')
    .where('id', 'in', photoIds)
    .forKeyShare()
    .execute();
  if (own.length < photoIds.length) throw new Refusal('invalid', { fields: { photoIds: NOT_OWN_PHOTO } });
  await holdFiles(work, { holder: 'shortlist', holderId: shortlistId }, photoIds);
}

export async function addNote(work: Work, actor: Actor, key: ItemKey, note: NewNote): Promise<ShortlistItem> {
  const { tx, now } = work;
  const team = await lockAsMember(work, actor, key.id);
  await fileListing(work, key, note.status, actor);
  const photoIds = [...new Set(note.photoIds)];
  await holdOwnPhotos(work, actor, key.id, photoIds);
  await tx
    .insertInto('shortlistNotes')
    .values({ ...columnsOf(key), userId: actor.id, isMain: false, text: note.text, photoIds, createdAt: now })
    .execute();
  const item = await readItem(tx, actor, team, key);
  if (item.notes.length > SHORTLIST_LIMITS.notesOfItem) throw new Refusal('too_many_notes');
  return item;
}

export async function deleteNote(work: Work, actor: Actor, key: ItemKey, noteId: string): Promise<ShortlistItem> {
  const team = await lockAsMember(work, actor, key.id);
  const note = await work.tx
    .deleteFrom('shortlistNotes')
    .where((row) => row.and({ ...columnsOf(key), id: noteId }))
    .returning('userId')
    .executeTakeFirst();
  if (note && !mayDeleteNote(note, actor, team)) throw new Refusal('author_only');
  await releaseLoosePhotos(work, key.id);
  return readItem(work.tx, actor, team, key);
}
