import type { PhotoSize } from '#shared/files/files-api';

/** Where the photos on screen come from. */
export abstract class PhotoSource {
  abstract readonly crossOrigin: 'anonymous' | null;
  abstract url(id: string, size: PhotoSize): string;
  /** Keeps a public photo that has just been shown, for offline use. */
  abstract keep(id: string, shownUrl: string): void;
  abstract stored(id: string): Promise<Blob | undefined>;
  /** An `<img>` sends no token, so a photo that is not public is fetched. */
  abstract fetchPrivate(id: string, size: PhotoSize): Promise<Blob | undefined>;
}
