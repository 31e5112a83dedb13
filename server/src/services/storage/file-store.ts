import { codeOf } from '../../utils/errors.ts';

export interface OnDisk {
  path: string;
  /** In bytes. */
  length: number;
}

export type Content = Buffer | OnDisk;

/** Bytes by key. A key is a file's id, with a suffix for each size of a photo. */
export interface FileStore {
  /** The bytes are safe on return. */
  put(key: string, content: Content): Promise<void>;
  get(key: string): Promise<Buffer>;
  /** A missing key is no error. */
  delete(key: string): Promise<void>;
}

export interface WithStore {
  store: FileStore;
}

/** Gives nothing for a key that the store lacks. */
export function findFile(store: FileStore, key: string): Promise<Buffer | undefined> {
  return store.get(key).catch((error: unknown) => {
    if (codeOf(error) !== 'not_found') throw error;
    return undefined;
  });
}
