import sharp, { type ResizeOptions, type Sharp } from 'sharp';
import { PHOTO_SIZES } from '#shared/files/files-api';
import { Refusal } from '#shared/http/refusal';
import { codeOf, isExhaustion } from '../../utils/errors.ts';
import { PHOTO_SIZE_NAMES } from '../storage/file-keys.ts';
import { decodeHeic } from './heic.ts';
import { lookHashOf } from './photo-look.ts';

const MAX_PIXELS = 64_000_000;

// Nothing else is decoded: an SVG, say, could name other files or take unbounded time to draw.
const PHOTO_FORMATS = new Set(['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif']);

const fit = (side: number): ResizeOptions => ({ width: side, height: side, fit: 'inside', withoutEnlargement: true });

/** A decoder's complaint about the bytes has no code. One that has is Node's: a thread that failed or ran out of time. */
function refuse(cause?: unknown): never {
  throw codeOf(cause) !== undefined || isExhaustion(cause) ? cause : new Refusal('not_a_photo', { cause });
}

/**
 * Decodes once, upright and at the largest size kept. Raw pixels carry no metadata.
 * It gives a maker of pipelines, since `clone()` would copy the pixels on the main thread.
 */
async function decode(bytes: Buffer, side: number = PHOTO_SIZES.large): Promise<() => Sharp> {
  if (bytes.length === 0) refuse();
  const photo = sharp(bytes, { limitInputPixels: false, autoOrient: true, failOn: 'truncated' });
  const { format, compression, width, height } = await photo.metadata().catch(refuse);
  if (!PHOTO_FORMATS.has(format)) refuse();
  if (width * height > MAX_PIXELS) throw new Refusal('too_many_pixels');

  const readable = compression === 'hevc' ? await decodeHeic(bytes).catch(refuse) : photo;
  const pixels = readable.resize(fit(side)).flatten({ background: 'white' }).raw();
  const { data, info } = await pixels.toBuffer({ resolveWithObject: true }).catch(refuse);
  return () => sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}

export async function photoThumbnail(bytes: Buffer): Promise<Buffer> {
  return (await decode(bytes, PHOTO_SIZES.small))().webp({ effort: 0 }).toBuffer();
}

export async function photoSizes(bytes: Buffer): Promise<{ sizes: Buffer[]; lookHash: string | null }> {
  const photo = await decode(bytes);
  const encoding = PHOTO_SIZE_NAMES.map((size) =>
    photo().resize(fit(PHOTO_SIZES[size])).webp({ quality: 78, effort: 2 }).toBuffer(),
  );
  const [lookHash, ...sizes] = await Promise.all([lookHashOf(photo()), ...encoding]);
  return { sizes, lookHash };
}
