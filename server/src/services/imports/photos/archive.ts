import { buffer } from 'node:stream/consumers';
import { fileTypeFromBuffer } from 'file-type';
import pMap from 'p-map';
import { openPromise, type Entry, type ZipFile } from 'yauzl';
import { Refusal } from '#shared/http/refusal';
import { MAX_ARCHIVE_BYTES } from '#shared/imports/import';
import type { ArchivedPhoto } from '../../../shared/database/tables/imports.ts';
import { sha256 } from '../../../utils/hash.ts';
import { plainText } from '../../../utils/plain-text.ts';
import { boundedEntries, pathOfEntry, ZIP_OPTIONS } from '../files/zip.ts';
import { isBadBytes } from '../our-fault.ts';

export const MAX_SOURCE_PHOTO_BYTES = 25 * 1024 * 1024;

/** Photos hardly compress, so an archive that unpacks to much more than its limit holds something else. */
const MAX_UNPACKED_BYTES = MAX_ARCHIVE_BYTES * 1.5;

const PICTURE_NAME = /\.(jpe?g|png|webp|gif|tiff?|avif|heic|heif|bmp)$/i;
const SYSTEM_FILE = /(^|\/)(__MACOSX\/|\._)/;
const DECODABLE = ['jpg', 'png', 'webp', 'gif', 'tif', 'avif', 'heic'];

/** Stores a picture's bytes until the import runs, and gives the file's id if it had to. */
export type Keep = (bytes: Buffer, sha256: string) => Promise<string | undefined>;

function refuse(cause: unknown): never {
  throw isBadBytes(cause) ? new Refusal('archive_unreadable', { cause }) : cause;
}

async function unpack(zip: ZipFile, entry: Entry, path: string, keep: Keep): Promise<ArchivedPhoto> {
  if (entry.uncompressedSize > MAX_SOURCE_PHOTO_BYTES) return { path, sha256: '', isPhoto: false };
  const bytes = await zip.openReadStreamPromise(entry).then(buffer).catch(refuse);
  const kind = await fileTypeFromBuffer(bytes.subarray(0, 64)).catch(() => undefined);
  const photo = { path, sha256: sha256(bytes), isPhoto: DECODABLE.includes(kind?.ext ?? '') };
  return photo.isPhoto ? { ...photo, fileId: await keep(bytes, photo.sha256) } : photo;
}

/** Goes through a ZIP on disk a few pictures at a time, so its size costs no memory. */
export async function readArchive(file: string, keep: Keep): Promise<ArchivedPhoto[]> {
  const zip = await openPromise(file, ZIP_OPTIONS).catch(refuse);
  try {
    const entries = await boundedEntries(zip, MAX_UNPACKED_BYTES).catch(refuse);
    const pictures = entries
      .map((entry) => ({ entry, path: plainText(pathOfEntry(entry).slice(-300)) }))
      .filter(({ path }) => PICTURE_NAME.test(path) && !SYSTEM_FILE.test(path));
    if (pictures.length === 0) {
      throw new Refusal('archive_unreadable', {
        text: { en: 'The archive has no photos', ru: 'В архиве нет фотографий' },
      });
    }
    return await pMap(pictures, ({ entry, path }) => unpack(zip, entry, path, keep), { concurrency: 3 });
  } finally {
    zip.close();
  }
}
