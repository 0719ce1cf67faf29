/** Keeps encrypted chunks. A key is a file's storage key, a slash, and the chunk's index. */
export interface MediaStore {
  /** Replaces whatever the key held. */
  put(encryptedBytes: Uint8Array, key: string): Promise<void>;
  /** Null if the key holds nothing. */
  get(key: string): Promise<Uint8Array | null>;
  /** Does nothing if the key holds nothing. */
  delete(key: string): Promise<void>;
}
