import { readFileSync } from 'node:fs';

/** 192 × 128 px, red on the left and blue on the right. It was made with `heif-enc`, since sharp cannot write HEIC. */
export const heicPhoto = (): Buffer => readFileSync(new URL('./fixtures/red-and-blue.heic', import.meta.url));
