import type { KnownListing } from '../../cabinet/known-listings.ts';
import { keyOfPhoto, type PhotoSource } from './row-photos.ts';

export interface PhotoChange {
  /** To store for the listing. None means that its photos stay as they are. */
  photos: PhotoSource[];
  /** The listing has photos that the row lacks, so replacing them would remove some. */
  lacksPhotos: boolean;
}

/** A row's pictures join the listing's. They take the place of the others only when the owner asks. */
export function photoChangeOf(
  given: PhotoSource[],
  listing: KnownListing,
  { isExport, replaces }: { isExport: boolean; replaces: boolean },
): PhotoChange {
  if (given.length === 0) return { photos: [], lacksPhotos: false };
  const { photoKeys, photoIds, hasFailedPhotos } = listing.source ?? {};
  const keys = given.map(keyOfPhoto);
  const hasPhotos = listing.photos.length > 0;
  // Photos that the owner uploaded by hand are likely the same shots, at another size.
  if (!photoKeys) return { photos: replaces || isExport || !hasPhotos ? given : [], lacksPhotos: hasPhotos };

  const isUntouched = listing.photos.join() === photoIds?.join();
  const isRetry = hasFailedPhotos === true && listing.status === 'draft' && isUntouched;
  const isAsBefore = keys.join() === photoKeys.join();
  const lacksPhotos = hasPhotos && !isAsBefore && (!isUntouched || photoKeys.some((key) => !keys.includes(key)));
  const isWhole = isRetry || (replaces && !isAsBefore);
  return { photos: isWhole ? given : given.filter((photo) => !photoKeys.includes(keyOfPhoto(photo))), lacksPhotos };
}
