import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { filesMatching } from './step.ts';

/** Above this size, Brotli's best quality takes seconds for a gain of a few per cent. */
const LARGE_FILE_BYTES = 600_000;

async function compress(path: string): Promise<void> {
  const content = await readFile(path);
  const params = { [constants.BROTLI_PARAM_QUALITY]: content.length > LARGE_FILE_BYTES ? 9 : 11 };
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content, { params }));
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
}

export async function precompress(folder: string): Promise<void> {
  const files = filesMatching([`${folder}/**/*.{html,js,mjs,css,json,geojson,svg,webmanifest}`]);
  await Promise.all(files.map(compress));
}
