import { Refusal } from '#shared/http/refusal';
import { claimDataFolder, filesFolder } from '../../shared/data-folder.ts';
import { outageOf } from '../../shared/outage.ts';
import type { Settings } from '../../shared/settings.ts';
import { diskStore } from './disk-store.ts';
import type { FileStore } from './file-store.ts';

function refuse(cause: unknown): never {
  if (cause instanceof Refusal) throw cause;
  throw new Refusal(outageOf(cause) === 'storage_full' ? 'storage_full' : 'files_unavailable', { cause });
}

async function chosenStore(settings: Settings): Promise<FileStore> {
  // The SDK is slow to load, and most installations start without it.
  if (settings.S3_URL) return (await import('./s3-store.ts')).s3Store(settings.S3_URL);
  claimDataFolder(settings);
  return diskStore(filesFolder(settings));
}

/** The bucket or the data folder. Whatever goes wrong in it comes out as a refusal that says so. */
export async function openFileStore(settings: Settings): Promise<FileStore> {
  const store = await chosenStore(settings);
  return {
    put: (key, content) => store.put(key, content).catch(refuse),
    get: (key) => store.get(key).catch(refuse),
    delete: (key) => store.delete(key).catch(refuse),
  };
}
