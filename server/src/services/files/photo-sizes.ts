import sharp, { type ResizeOptions, type Sharp } from 'sharp';
import { PHOTO_SIZES } from '#shared/files/files-api';
import { Refusal } from '#shared/http/refusal';
import { codeOf, isExhaustion } from '../../utils/errors.ts';
import { inLane } from '../../utils/lanes.ts';
import { PHOTO_SIZE_NAMES } from '../storage/file-keys.ts';
import { decodeHeic } from './heic.ts';
import { lookHashOf } from './photo-look.ts';

const MAX_PIXELS = 64_000_000;

// A lane is one core.
sharp.concurrency(1);

// Nothing else is decoded: an SVG, say, could name other files or take unbounded time to draw.
const PHOTO_FORMATS = new Set(['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif']);

const fit = (side: number): ResizeOptions => ({ width: side, height: side, fit: 'inside', withoutEnlargement: true });

/** A decoder's complaint about the bytes has no code. One that has is Node's: a thread that failed or ran out of time. */
function refuse(cause?: unknown): never {
  throw codeOf(cause) !== undefined || isExhaustion(cause) ? cause : new Refusal('not_a_photo', { cause });
}

async function open(bytes: Buffer): Promise<Sharp> {
  if (bytes.length === 0) refuse();
  const photo = sharp(bytes, { limitInputPixels: false, autoOrient: true, failOn: 'truncated' });
  const { format, compression, width, height } = await photo.metadata().catch(refuse);
  if (!PHOTO_FORMATS.has(format)) refuse();
  if (width * height > MAX_PIXELS) throw new Refusal('too_many_pixels');
  return compression === 'hevc' ? decodeHeic(bytes).catch(refuse) : photo;
}

/**
 * Decodes once, upright and at most `side` long. Raw pixels carry no metadata.
 * `use` runs in the same lane, and gets a maker of pipelines, since `clone()` would copy the pixels on the main thread.
 */
async function withPixels<Result>(
  bytes: Buffer,
  side: number,
  use: (photo: () => Sharp) => Promise<Result>,
): Promise<Result> {
  const pixels = (await open(bytes)).resize(fit(side)).flatten({ background: 'white' }).raw();
  return inLane(async () => {
    const { data, info } = await pixels.toBuffer({ resolveWithObject: true }).catch(refuse);
    return use(() => sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } }));
  });
}

export function photoThumbnail(bytes: Buffer): Promise<Buffer> {
  return withPixels(bytes, PHOTO_SIZES.small, (photo) => photo().webp({ effort: 0 }).toBuffer());
}

export function photoSizes(bytes: Buffer): Promise<{ sizes: Buffer[]; lookHash: string | null }> {
  return withPixels(bytes, PHOTO_SIZES.large, async (photo) => {
    const sizes: Buffer[] = [];
    for (const size of PHOTO_SIZE_NAMES)
      sizes.push(await photo().resize(fit(PHOTO_SIZES[size])).webp({ quality: 78, effort: 2 }).toBuffer());
    return { sizes, lookHash: await lookHashOf(photo()) };
  });
}
