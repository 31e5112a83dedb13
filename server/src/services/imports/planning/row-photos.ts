import type { Text } from '#shared/language/language';
import { MAX_PHOTOS } from '#shared/listings/listing-facts';
import type { ArchivedPhoto } from '../../../shared/database/tables/imports.ts';
import type { FileRow } from '../rows/file-row.ts';
import { ownerFinder } from './photo-owners.ts';
import { planTexts } from './plan-texts.ts';

/** An address to fetch, or a picture from the archive. */
export type PhotoSource = string | ArchivedPhoto;

export interface RowPhotos {
  photos: PhotoSource[];
  floorPlan?: PhotoSource;
  /** The archive's files that are meant for the row, whether or not it can take them. */
  claimed: ArchivedPhoto[];
  problems: Text[];
  notes: Text[];
}

export const isAddress = (name: string): boolean => /^https?:\/\//i.test(name);
export const keyOfPhoto = (source: PhotoSource): string => (typeof source === 'string' ? source : source.sha256);

const plain = (name: string): string => name.normalize().toLowerCase().replaceAll('\\', '/');
const stemOf = (name: string): string => name.replace(/\.[a-z]{3,4}$/, '');
const inOrder = new Intl.Collator('ru', { numeric: true });

/** Finds pictures by the names that rows give, or by a row's id: `A-12/…`, `A-12.jpg`, `A-12_2.jpg`, `A-12 (2).jpg`. */
export function photoFinder(archive: ArchivedPhoto[], rows: FileRow[], mayFetch: boolean): (row: FileRow) => RowPhotos {
  const ids = rows.flatMap(({ externalId }) => (externalId ? plain(externalId) : []));
  const places = archive
    .toSorted((one, other) => inOrder.compare(stemOf(plain(one.path)), stemOf(plain(other.path))))
    .map((photo) => {
      const parts = plain(photo.path).split('/');
      return { photo, parts, folders: parts.slice(0, -1), stem: stemOf(parts.at(-1) ?? '') };
    });
  const ownerOf = ownerFinder(archive.length > 0 ? ids : [], places);
  const entries = places.map((place) => ({ ...place, ...ownerOf(place) }));
  const byId = Map.groupBy(entries, ({ id }) => id);
  const byStem = Map.groupBy(entries, ({ stem }) => stem);
  const byFolder = Map.groupBy(entries, ({ parts }) => parts.at(-2));
  const byPath = Map.groupBy(entries, ({ parts, stem }) => `${parts.at(-2) ?? ''}/${stem}`);

  /** The one file of that name, looked for first in the named folder or the row's own; or else a folder of that name. */
  function named(name: string, id: string): ArchivedPhoto[] {
    const parts = plain(name).split('/').filter(Boolean);
    const last = parts.at(-1) ?? '';
    const alike =
      byPath.get(`${parts.at(-2) ?? id}/${stemOf(last)}`)?.slice(0, MAX_PHOTOS) ??
      byStem
        .get(stemOf(last))
        ?.slice(0, MAX_PHOTOS)
        .filter((entry) => !id || !entry.isInUnitFolder || entry.id === id);
    if (!alike) return (byFolder.get(last) ?? []).slice(0, MAX_PHOTOS + 1).map(({ photo }) => photo);
    const exact = alike.length === 1 ? alike : alike.filter((entry) => entry.parts.at(-1) === last);
    return exact.length === 1 ? exact.map(({ photo }) => photo) : [];
  }

  return (row) => {
    const id = plain(row.externalId ?? '');
    const sourcesOf = (name: string): PhotoSource[] => (isAddress(name) ? (mayFetch ? [name] : []) : named(name, id));
    const given = row.photos.map((name) => ({ name, sources: sourcesOf(name) }));
    const listed = given.flatMap(({ sources }) => sources);
    const all = listed.length > 0 ? listed : (byId.get(id) ?? []).map(({ photo }) => photo);
    const photos = all.filter((source) => typeof source === 'string' || source.isPhoto);

    const absent = given
      .filter(({ name, sources }) => sources.length === 0 && !isAddress(name))
      .map(({ name }) => name);
    const unusable = all.flatMap((source) => (typeof source === 'string' || source.isPhoto ? [] : source.path));
    const problems = [
      absent.length > 0 && archive.length > 0 && planTexts.notInArchive(absent),
      unusable.length > 0 && planTexts.notPhotos(unusable),
    ].filter((problem) => problem !== false);
    const notes = photos.length > MAX_PHOTOS ? [planTexts.tooManyPhotos] : [];
    const floorPlan = row.floorPlan ? sourcesOf(row.floorPlan)[0] : undefined;
    return {
      photos: photos.slice(0, MAX_PHOTOS),
      floorPlan,
      claimed: [...all, floorPlan].filter((source) => typeof source === 'object'),
      problems,
      notes,
    };
  };
}
