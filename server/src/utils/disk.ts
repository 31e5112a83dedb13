import { statfsSync } from 'node:fs';
import { copyFile, open } from 'node:fs/promises';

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

/** The system copies the bytes, so none passes through the event loop. They are on the disk on return. */
export async function copyDurably(from: string, to: string): Promise<void> {
  await copyFile(from, to);
  await using handle = await open(to, 'r+');
  await handle.sync();
}
