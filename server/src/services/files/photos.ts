import { sql } from 'kysely';
import type { PhotoSize } from '#shared/files/files-api';
import { found, Refusal } from '#shared/http/refusal';
import type { Actor } from '../../shared/actor.ts';
import type { Download } from '../../shared/download.ts';
import { sha256 } from '../../utils/hash.ts';
import { photoKey } from './file-keys.ts';
import { photoSizes } from './photo-sizes.ts';
import { saveFile, type FileNeeds, type StoredFile } from './save-file.ts';

/** Stores a photo of any size in bytes: the endpoint sets the upload limit. Call it outside a transaction. */
export async function savePhoto(needs: FileNeeds, owner: Pick<Actor, 'id'>, bytes: Buffer): Promise<StoredFile> {
  const { sizes, lookHash } = await photoSizes(bytes);
  const photo = { ownerId: owner.id, kind: 'photo', name: 'photo.webp', type: 'image/webp' } as const;
  return saveFile(needs, { ...photo, bytes: bytes.length, sha256: sha256(bytes), lookHash }, sizes);
}

export async function readPhoto(
  { db, store }: FileNeeds,
  actor: Actor | null,
  id: string,
  size: PhotoSize,
): Promise<Download> {
  const isPublic = sql<boolean>`exists (
    select from file_uses join listings on listings.id = holder_id
    where file_id = files.id and holder = 'listing' and status = 'published')`;
  // A draft is its owner's alone: curators see a photo once it has been submitted.
  const isShared = sql<boolean>`exists (
    select from file_uses where file_id = files.id
    and (${actor?.id ?? null}::uuid = any(reader_ids) or (${actor?.role === 'curator'} and holder in ('revision', 'deal'))))`;
  const photo = found(
    await db
      .selectFrom('files')
      .select(['ownerId', isPublic.as('isPublic'), sql<boolean>`not ${isPublic} and ${isShared}`.as('isShared')])
      .where((row) => row.and({ id, kind: 'photo' }))
      .executeTakeFirst(),
  );
  if (!photo.isPublic && !photo.isShared && photo.ownerId !== actor?.id) throw new Refusal('not_found');

  const key = photoKey(id, size);
  return { body: await store.get(key), type: 'image/webp', publicEtag: photo.isPublic ? `"${key}"` : undefined };
}
