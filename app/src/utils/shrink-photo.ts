import { fileFormat } from './file-format';
import { heicToJpeg } from './heic';

/** More than any screen of ours shows, and small enough to upload from a basement. */
export const LONGEST_SIDE = 2048;

const QUALITIES = [0.85, 0.7, 0.5, 0.3];

/** Waits for `load`, since `decode()` would unpack all 48 megapixels at once, and refuses to on small phones. */
function load(url: string): Promise<HTMLImageElement | undefined> {
  return new Promise((resolve) => {
    const image = new Image();
    image.onload = (): void => resolve(image);
    image.onerror = (): void => resolve(undefined);
    image.src = url;
  });
}

async function redraw(original: Blob, maxBytes: number): Promise<Blob | undefined> {
  const url = URL.createObjectURL(original);
  const canvas = document.createElement('canvas');
  try {
    const image = await load(url);
    const context = canvas.getContext('2d');
    if (!image?.naturalWidth || !context) return undefined;

    const scale = Math.min(1, LONGEST_SIDE / Math.max(image.naturalWidth, image.naturalHeight));
    canvas.width = Math.max(1, Math.round(image.naturalWidth * scale));
    canvas.height = Math.max(1, Math.round(image.naturalHeight * scale));
    // A transparent floor plan would turn black in a JPEG.
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, canvas.width, canvas.height);

    for (const quality of QUALITIES) {
      const jpeg = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg', quality));
      if (jpeg && jpeg.size <= maxBytes) return jpeg;
    }
    return undefined;
  } finally {
    URL.revokeObjectURL(url);
    // Safari frees a canvas's memory only when it is emptied.
    canvas.width = 0;
  }
}

/**
 * An upright JPEG of at most `maxBytes`, without the original's metadata. Undefined when it cannot be decoded.
 * It fails for a HEIC whose decoder cannot be fetched.
 */
export async function shrinkPhoto(original: File, maxBytes: number): Promise<Blob | undefined> {
  const redrawn = await redraw(original, maxBytes);
  if (redrawn || (await fileFormat(original)) !== 'HEIC') return redrawn;
  const converted = await heicToJpeg(original);
  return converted && redraw(converted, maxBytes);
}
