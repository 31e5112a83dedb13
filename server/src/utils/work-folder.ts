import { mkdtemp, open, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';

const LOCK = 'kvadrat-work.lock';

const remove = (path: string): Promise<void> => rm(path, { recursive: true, force: true });

/** A private folder that goes when disposed of. The system drops its lock if the process is killed, which shows it as left. */
export async function workFolder(parent: string, prefix: string): Promise<{ path: string } & AsyncDisposable> {
  const path = await mkdtemp(join(parent, prefix));
  const lock = await open(join(path, 'unlocked'), 'w');
  tryLock(lock.fd);
  await rename(join(path, 'unlocked'), join(path, LOCK));
  return { path, [Symbol.asyncDispose]: () => lock.close().finally(() => remove(path)) };
}

/** Removes the work folders of processes that were killed. */
export async function removeLeftFolders(parent: string, prefix: string): Promise<void> {
  for (const name of await readdir(parent)) {
    if (!name.startsWith(prefix)) continue;
    // Without a lock that we may open, it is not ours to remove.
    const lock = await open(join(parent, name, LOCK), 'r+').catch(() => undefined);
    const isLeft = lock && tryLock(lock.fd);
    await lock?.close();
    if (isLeft) await remove(join(parent, name));
  }
}
