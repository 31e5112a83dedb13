import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Refusal } from '#shared/http/refusal';
import { DISK_RESERVE } from '../../shared/data-folder.ts';
import { flush, freeBytes } from '../../utils/disk.ts';
import { codeOf } from '../../utils/errors.ts';
import type { FileStore } from './file-store.ts';

export function diskStore(folder: string): FileStore {
  const pathOf = (key: string): string => join(folder, key.slice(0, 2), key);
  return {
    async put(key, bytes) {
      const shelf = dirname(pathOf(key));
      if (await mkdir(shelf, { recursive: true, mode: 0o700 })) await Promise.all([folder, dirname(folder)].map(flush));
      // Twice the reserve, so that uploads stop well before the database must.
      if (freeBytes(shelf) - bytes.length < 2 * DISK_RESERVE) throw new Refusal('storage_full');
      await writeFile(pathOf(key), bytes, { flush: true });
      await flush(shelf);
    },
    get: (key) =>
      readFile(pathOf(key)).catch((error: unknown) => {
        throw codeOf(error) === 'ENOENT' ? new Refusal('not_found') : error;
      }),
    delete: (key) => rm(pathOf(key), { force: true }),
  };
}
