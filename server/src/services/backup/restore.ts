import type { Settings } from '../../shared/settings.ts';
import { buildMissingShards } from '../search/search.ts';
import { openServices, type Surroundings } from '../services.ts';
import { checkBackup, requireEmpty } from './check-backup.ts';
import { loadBackup } from './load-backup.ts';
import type { Contents } from './manifest.ts';

/** Fills an empty installation from a backup, which is read through once before anything is opened. */
export async function restore(
  settings: Settings,
  path: string,
  surroundings: Surroundings = {},
  onLoaded?: (contents: Contents) => void,
): Promise<void> {
  const manifest = await checkBackup(path, settings.isDemo);
  const services = await openServices(settings, { ...surroundings, prepare: (db) => requireEmpty(db, manifest) });
  try {
    const contents = await loadBackup(services, path, manifest);
    onLoaded?.(contents);
    await buildMissingShards(services.db);
  } finally {
    await services.close();
  }
}
