import type * as HeicTo from 'heic-to/csp';

/** A browser remembers a failed import by its address, so each new attempt needs another. */
let failedLoads = 0;

/**
 * Only Safari reads HEIC by itself. Undefined for a broken file; it fails when the decoder cannot be fetched.
 * The library is an asset and not a chunk, or the service worker would fetch its 3 MB for everybody.
 */
export async function heicToJpeg(blob: Blob): Promise<Blob | undefined> {
  const address = new URL(`heic/heic-to.min.js${failedLoads ? `?${failedLoads}` : ''}`, document.baseURI).href;
  const { heicTo } = (await import(/* @vite-ignore */ address).catch((error: unknown) => {
    failedLoads++;
    throw error;
  })) as typeof HeicTo;
  return heicTo({ blob, type: 'image/jpeg', quality: 0.95 }).catch(() => undefined);
}
