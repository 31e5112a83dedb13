import { PHOTO_SIZES, type PhotoSize } from '#shared/files/files-api';

export const PHOTO_SIZE_NAMES = Object.keys(PHOTO_SIZES) as PhotoSize[];

export function photoKey(id: string, size: PhotoSize): string {
  return `${id}-${size}.webp`;
}

/** Every key under which the store keeps a file. */
export function keysOf({ id, kind }: { id: string; kind: 'photo' | 'document' }): string[] {
  return kind === 'photo' ? PHOTO_SIZE_NAMES.map((size) => photoKey(id, size)) : [id];
}
