import { join } from 'node:path';
import type { Settings } from '../../shared/settings.ts';
import { diskStore } from './disk-store.ts';
import type { FileStore } from './file-store.ts';

export function openFileStore(settings: Settings): FileStore {
  return diskStore(join(settings.DATA_DIR, 'files'));
}
