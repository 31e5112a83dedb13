import { transcode } from 'node:buffer';

const scratch = Buffer.allocUnsafeSlow(256 * 1024);

/** As `Buffer.from`, which goes through Cyrillic letter by letter, but with SIMD. The text must be well formed. */
export function utf8Of(text: string): Buffer {
  if (text.length * 2 > scratch.length) return Buffer.from(text);
  return transcode(scratch.subarray(0, scratch.write(text, 'utf16le')), 'utf16le', 'utf8');
}
