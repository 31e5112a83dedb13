import type { RowProblem } from '#shared/imports/import';
import { sha256, sha256InTurns } from '../../../utils/hash.ts';
import { inNameOf } from '../../access/ownership.ts';
import { savePhoto } from '../../files/photos.ts';
import { saveFile, type FileNeeds } from '../../files/save-file.ts';
import { FetchFailure, type FetchSettings } from '../fetch-public.ts';
import { keptUpload } from '../import-records.ts';
import { isUsersFault } from '../our-fault.ts';
import { keyOfPhoto, type PhotoSource } from '../planning/row-photos.ts';
import { misread } from '../values/misread.ts';
import type { Keep } from './archive.ts';
import { fetchPhoto } from './fetch-photo.ts';

export type StoredPhoto =
  { id: string; problem?: undefined; mayPass?: undefined } | { id?: undefined; problem: RowProblem; mayPass: boolean };

type StorerNeeds = FileNeeds & { settings: FetchSettings };

export type PhotoStorer = (source: PhotoSource) => Promise<StoredPhoto>;

const NOT_A_PHOTO = { en: 'not a photo that can be read', ru: 'не удалось прочитать как фотографию' };
const NOT_KEPT = {
  en: 'we no longer have it; add the archive again',
  ru: 'у нас его больше нет, добавьте архив заново',
};

/** Marks the photo as wanted again, so that it is not cleaned up before a listing holds it. */
async function ownPhoto({ db, clock }: FileNeeds, ownerId: string, hash: string): Promise<string | undefined> {
  const photos = await db
    .updateTable('files')
    .set({ lastUsedAt: clock.now() })
    .where(inNameOf(ownerId))
    .where((row) => row.and({ sha256: hash, kind: 'photo' }))
    .returning('id')
    .execute();
  return photos.map(({ id }) => id).toSorted()[0];
}

/** Keeps an upload as it came, where any process can read it. */
export async function keepUpload(
  needs: FileNeeds,
  ownerId: string,
  bytes: Buffer,
  knownHash?: string,
): Promise<string> {
  const hash = knownHash ?? (await sha256InTurns(bytes));
  const upload = { ownerId, kind: 'document', name: 'import', type: 'application/octet-stream' } as const;
  return (await saveFile(needs, { ...upload, bytes: bytes.length, sha256: hash }, [bytes])).id;
}

export function keeperFor(needs: FileNeeds, ownerId: string): Keep {
  return async (bytes, hash) =>
    (await ownPhoto(needs, ownerId, hash)) ? undefined : keepUpload(needs, ownerId, bytes, hash);
}

async function idOf(needs: StorerNeeds, ownerId: string, source: PhotoSource): Promise<string> {
  const owner = { id: ownerId };
  if (typeof source === 'string') {
    const bytes = await fetchPhoto(needs.settings, source);
    return (await ownPhoto(needs, ownerId, sha256(bytes))) ?? (await savePhoto(needs, owner, bytes)).id;
  }
  const known = await ownPhoto(needs, ownerId, source.sha256);
  if (known) return known;
  if (!source.fileId) throw new FetchFailure(NOT_KEPT, { mayPass: true });
  return (await savePhoto(needs, owner, await keptUpload(needs.store, source.fileId))).id;
}

/** Turns sources into the owner's photos, shrunk to fit. One that several rows share is stored once. */
export function photoStorer(needs: StorerNeeds, ownerId: string): PhotoStorer {
  const started = new Map<string, Promise<StoredPhoto>>();
  const store = async (source: PhotoSource): Promise<StoredPhoto> => {
    try {
      return { id: await idOf(needs, ownerId, source) };
    } catch (error) {
      if (!(error instanceof FetchFailure || isUsersFault(error))) throw error;
      const { text: reason, mayPass } = error instanceof FetchFailure ? error : new FetchFailure(NOT_A_PHOTO);
      return {
        mayPass,
        problem: { field: 'photos', text: misread(typeof source === 'string' ? source : source.path, reason).text },
      };
    }
  };
  return (source) => {
    const stored = started.get(keyOfPhoto(source)) ?? store(source);
    started.set(keyOfPhoto(source), stored);
    return stored;
  };
}
