import { statfsSync } from 'node:fs';
import { open } from 'node:fs/promises';

export const MEGABYTE = 1024 * 1024;

export function freeBytes(folder: string): number {
  const { bavail, bsize } = statfsSync(folder);
  return bavail * bsize;
}

/** Forces a file's content, or a folder's list of names, onto the disk. Windows can do neither through a reader. */
export async function flush(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  await using handle = await open(path, 'r');
  await handle.sync();
}
