import type { PhotoSize } from '#shared/files/files-api';
import { found } from '#shared/http/refusal';
import type { Actor } from '../../shared/actor.ts';
import type { Download } from '../../shared/download.ts';
import { fewAtOnce } from '../../utils/few-at-once.ts';
import { sha256InTurns } from '../../utils/hash.ts';
import { IS_PUBLIC_PHOTO, photosSeenBy } from '../access/listing-access.ts';
import { photoKey } from '../storage/file-keys.ts';
import { photoSizes } from './photo-sizes.ts';
import { saveFile, type FileNeeds, type StoredFile } from './save-file.ts';

/** Enough to fill this process's lanes. One owner's flood then waits here, and not ahead of everybody else's work. */
const inOwnersTurn = fewAtOnce(2);

/** Stores a photo of any size in bytes: the endpoint sets the upload limit. Call it outside a transaction. */
export async function savePhoto(needs: FileNeeds, owner: Pick<Actor, 'id'>, bytes: Buffer): Promise<StoredFile> {
  const { sizes, lookHash } = await inOwnersTurn(owner.id, () => photoSizes(bytes));
  const photo = { ownerId: owner.id, kind: 'photo', name: 'photo.webp', type: 'image/webp' } as const;
  return saveFile(needs, { ...photo, bytes: bytes.length, sha256: await sha256InTurns(bytes), lookHash }, sizes);
}

export async function readPhoto(
  { db, store }: FileNeeds,
  actor: Actor | null,
  id: string,
  size: PhotoSize,
): Promise<Download> {
  const photo = found(
    await db
      .selectFrom('files')
      .select(IS_PUBLIC_PHOTO.as('isPublic'))
      .where((row) => row.and({ id, kind: 'photo' }))
      .where(photosSeenBy(actor))
      .executeTakeFirst(),
  );

  const key = photoKey(id, size);
  return { body: await store.get(key), type: 'image/webp', publicEtag: photo.isPublic ? `"${key}"` : undefined };
}
