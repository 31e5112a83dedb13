import { closeSync, existsSync, mkdirSync, openSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { MEGABYTE } from '../utils/disk.ts';
import type { Settings } from './settings.ts';

export type DataFolder = Pick<Settings, 'DATA_DIR' | 'isDemo'>;

/** With less than this free, writes are refused, which leaves the database the room it needs to go on reading. */
export const DISK_RESERVE = 64 * MEGABYTE;

/** Twice that, so that uploads stop well before the database must. */
export const UPLOAD_RESERVE = 2 * DISK_RESERVE;

export const databaseFolder = ({ DATA_DIR }: DataFolder): string => join(DATA_DIR, 'database');
export const filesFolder = ({ DATA_DIR }: DataFolder): string => join(DATA_DIR, 'files');

/** Makes the folder if need be. Samples and real data never mix, so a folder remembers which of them it holds. */
export function claimDataFolder({ DATA_DIR, isDemo }: DataFolder): void {
  const marker = join(DATA_DIR, 'kind');
  const wanted = isDemo ? 'demo' : 'real';
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  const kind = existsSync(marker) && readFileSync(marker, 'utf8');
  if (!kind) writeFileSync(marker, wanted, { flush: true });
  else if (kind !== wanted) {
    const problem = isDemo ? 'real data, which the demo never touches' : 'the demo, which runs only with --demo';
    throw new Error(`${DATA_DIR} holds ${problem}. Set another DATA_DIR`);
  }
}

/** Two processes on one folder lose writes. The system drops this lock when its process ends, however it ends. */
export function lockDataFolder(folder: DataFolder): () => void {
  claimDataFolder(folder);
  const lock = openSync(join(folder.DATA_DIR, 'lock'), 'a');
  if (tryLock(lock)) return () => closeSync(lock);
  closeSync(lock);
  throw new Error(`another Kvadrat process is using ${folder.DATA_DIR}`);
}

export function eraseDemo(folder: DataFolder): void {
  if (!folder.isDemo) throw new Error('--reset rebuilds the samples, and works only with --demo');
  const unlock = lockDataFolder(folder);
  for (const path of [databaseFolder(folder), filesFolder(folder)]) rmSync(path, { recursive: true, force: true });
  unlock();
}
