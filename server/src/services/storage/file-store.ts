/** Bytes by key. A key is a file's id, with a suffix for each size of a photo. */
export interface FileStore {
  /** The bytes are safe on return. */
  put(key: string, bytes: Buffer): Promise<void>;
  get(key: string): Promise<Buffer>;
  /** A missing key is no error. */
  delete(key: string): Promise<void>;
}

export interface WithStore {
  store: FileStore;
}
