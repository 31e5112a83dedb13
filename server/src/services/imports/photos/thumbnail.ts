import { sql } from 'kysely';
import { found } from '#shared/http/refusal';
import type { Actor } from '../../../shared/actor.ts';
import type { ArchivedPhoto } from '../../../shared/database/tables/imports.ts';
import type { Download } from '../../../shared/download.ts';
import { inNameOf } from '../../access/ownership.ts';
import { photoThumbnail } from '../../files/photo-sizes.ts';
import { readPhoto } from '../../files/photos.ts';
import type { FileNeeds } from '../../files/save-file.ts';
import { uploadedBy } from '../import-records.ts';

/** A small copy of a picture in the import's archive, which is no listing's photo until the import runs. */
export async function readThumbnail(needs: FileNeeds, actor: Actor, id: string, key: string): Promise<Download> {
  const { db, store } = needs;
  const entry = sql<ArchivedPhoto | null>`jsonb_path_query_first(
    archive, '$[*] ? (@.sha256 == $key && @.isPhoto == true)', jsonb_build_object('key', ${key}::text))`;
  const { photo } = found(
    await db
      .selectFrom('imports')
      .select(entry.as('photo'))
      .where('id', '=', id)
      .where(uploadedBy(actor))
      .executeTakeFirst(),
  );
  const { fileId } = found(photo ?? undefined);
  const stored = await db
    .selectFrom('files')
    .select('id')
    .where(inNameOf(actor.id))
    .where((row) => row.and({ sha256: key, kind: 'photo' }))
    .executeTakeFirst();
  if (stored) return readPhoto(needs, actor, stored.id, 'small');
  return { body: await photoThumbnail(await store.get(found(fileId))), type: 'image/webp' };
}
