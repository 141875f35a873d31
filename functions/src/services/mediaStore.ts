export interface MediaStore {
  put(key: string, bytes: Buffer, mimeType: string): Promise<void>;
  get(key: string): Promise<Buffer>;
  /** Returns an address that serves the file without credentials for `MEDIA_URL_LIFETIME_MS`. */
  getUrl(key: string): Promise<string>;
  /** Succeeds when `key` does not exist. */
  delete(key: string): Promise<void>;
  deleteByPrefix(prefix: string): Promise<void>;
}

export const MEDIA_URL_LIFETIME_MS = 60 * 60 * 1000;

/** Every key of a user's files starts with this prefix. */
export function getStoragePrefix(userId: string): string {
  return `users/${userId}/`;
}
