import { copyFileSync, mkdirSync, readdirSync, rmSync, statSync } from 'node:fs';
import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';
import { codeOf } from './errors.ts';

/** File times are coarse: two seconds on the worst file systems. */
const TIME_SLACK_MS = 2000;

const namesIn = (folder: string): string[] => readdirSync(folder, { recursive: true, encoding: 'utf8' });

/** Makes the copy's folders, and lists the files that it lacks or that have changed since a time. */
function outdated(from: string, to: string, since: number): string[] {
  const copied = new Set(namesIn(to));
  return namesIn(from).filter((name) => {
    const stats = statSync(join(from, name));
    if (stats.isDirectory()) mkdirSync(join(to, name), { recursive: true });
    return stats.isFile() && (!copied.has(name) || stats.ctimeMs >= since - TIME_SLACK_MS);
  });
}

/**
 * Copies a folder that only this thread writes to, as it is at one instant, while the thread goes on working.
 * Two passes run in the background, and a last one copies what changed meanwhile without yielding.
 */
export async function copyLiveFolder(from: string, to: string): Promise<void> {
  mkdirSync(to, { recursive: true, mode: 0o700 });
  let since = 0;
  for (let pass = 0; pass < 2; pass++) {
    const started = Date.now();
    for (const name of outdated(from, to, since)) {
      await copyFile(join(from, name), join(to, name)).catch((error: unknown) => {
        if (codeOf(error) !== 'ENOENT') throw error;
      });
    }
    since = started;
  }

  for (const name of outdated(from, to, since)) copyFileSync(join(from, name), join(to, name));
  const present = new Set(namesIn(from));
  for (const name of namesIn(to)) if (!present.has(name)) rmSync(join(to, name), { recursive: true, force: true });
}
