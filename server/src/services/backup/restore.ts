import { existsSync } from 'node:fs';
import { sql } from 'kysely';
import { filesFolder } from '../../shared/data-folder.ts';
import { migrate } from '../../shared/database/migrate.ts';
import { readSettings, type Settings } from '../../shared/settings.ts';
import { inTransaction } from '../../shared/work.ts';
import { listCurators, listUnenrolled } from '../accounts/curators.ts';
import { eraseAccount } from '../privacy/erasure.ts';
import { buildMissingShards, restartSearch } from '../search/search.ts';
import { openServices, type Surroundings } from '../services.ts';
import type { FileStore } from '../storage/file-store.ts';
import { openFileStore } from '../storage/open-file-store.ts';
import { markStore } from '../storage/own-store.ts';
import { checkBackup, requireEmpty } from './check-backup.ts';
import { loadBackup } from './load-backup.ts';
import type { Contents } from './manifest.ts';
import {
  changeWaysInAgain,
  deleteAgain,
  endAllSignIns,
  removeMembersAgain,
  resetAgain,
  revokeAgain,
  suspendAgain,
} from './take-away-again.ts';

export interface Restored extends Contents {
  takenAt: string;
  deletedAgain: number;
  suspendedAgain: number;
  revokedAgain: string[];
  waysInChangedAgain: number;
  curators: string[];
  /** Whoever signs in as one of these curators first will enrol the authenticator. */
  unenrolled: string[];
}

export interface RestoreOptions extends Surroundings {
  keepSignIns?: boolean;
  /** A former `DATA_DIR` or `S3_URL`, whose tombstones count too. */
  oldStore?: string;
  onLoaded?: (restored: Restored) => void;
}

function openOldStore({ isDemo }: Settings, place: string): Promise<FileStore> {
  const old = { ...readSettings(/^https?:\/\//.test(place) ? { S3_URL: place } : { DATA_DIR: place }), isDemo };
  if (!old.S3_URL && !existsSync(filesFolder(old)))
    throw new Error(`--old-store: there are no files in ${old.DATA_DIR}`);
  return openFileStore(old);
}

/**
 * Fills an empty installation from a backup, which is read through once before anything is opened. What was taken away
 * since goes in the transaction that loads it, so an interrupted restore revives nothing.
 */
export async function restore(settings: Settings, path: string, options: RestoreOptions = {}): Promise<void> {
  const { keepSignIns, oldStore, onLoaded, ...surroundings } = options;
  const oldStores = oldStore ? [await openOldStore(settings, oldStore)] : [];
  const manifest = await checkBackup(path, settings.isDemo);
  const services = await openServices(settings, { ...surroundings, prepare: (db) => requireEmpty(db, manifest) });
  try {
    const { store } = services;
    const { deleted, ...loaded } = await inTransaction(services, async (work) => {
      const contents = await loadBackup(work.tx, services, path, manifest);
      await migrate(work.tx);
      await restartSearch(work.tx);
      await sql`analyze`.execute(work.tx);
      await markStore({ db: work.tx, store });
      if (!keepSignIns) await endAllSignIns(work);
      const stores = [store, ...oldStores];
      const revokedAgain = await revokeAgain(work, stores);
      await removeMembersAgain(work, stores);
      // Before deleting, so that an account which left while suspended is remembered as such.
      const suspendedAgain = await suspendAgain(work, stores);
      const deleted = await deleteAgain(work, stores);
      await resetAgain(work, stores);
      // After deleting, which frees the numbers that other accounts have taken since.
      const waysInChangedAgain = await changeWaysInAgain(work, stores);
      return { ...contents, revokedAgain, suspendedAgain, waysInChangedAgain, deleted };
    });
    for (const id of deleted) await eraseAccount(services, id);
    const curators = await listCurators(services);
    const unenrolled = await listUnenrolled(services);
    onLoaded?.({ ...loaded, takenAt: manifest.takenAt, deletedAgain: deleted.length, curators, unenrolled });
    await buildMissingShards(services);
  } finally {
    await services.close();
  }
}
