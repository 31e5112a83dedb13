import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Semaphore } from 'async-mutex';
import { Refusal } from '#shared/http/refusal';
import { UPLOAD_RESERVE } from '../../shared/data-folder.ts';
import { copyDurably, flush, freeBytes } from '../../utils/disk.ts';
import { codeOf } from '../../utils/errors.ts';
import type { FileStore } from './file-store.ts';

/** A write holds one of libuv's few threads until the disk has it, and reads need one too. */
const writers = new Semaphore(2);

export function diskStore(folder: string): FileStore {
  const pathOf = (key: string): string => join(folder, key.slice(0, 2), key);
  return {
    put: (key, content) =>
      writers.runExclusive(async () => {
        const shelf = dirname(pathOf(key));
        if (await mkdir(shelf, { recursive: true, mode: 0o700 }))
          await Promise.all([folder, dirname(folder)].map(flush));
        if (freeBytes(shelf) - content.length < UPLOAD_RESERVE) throw new Refusal('storage_full');
        if (Buffer.isBuffer(content)) await writeFile(pathOf(key), content, { flush: true });
        else await copyDurably(content.path, pathOf(key));
        await flush(shelf);
      }),
    get: (key) =>
      readFile(pathOf(key)).catch((error: unknown) => {
        throw codeOf(error) === 'ENOENT' ? new Refusal('not_found') : error;
      }),
    delete: (key) => rm(pathOf(key), { force: true }),
  };
}
