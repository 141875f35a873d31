import type { Storage } from 'firebase-admin/storage';
import { MEDIA_URL_LIFETIME_MS, type MediaStore } from './mediaStore';

type Bucket = ReturnType<Storage['bucket']>;

export function createCloudMediaStore(bucket: Bucket): MediaStore {
  return {
    async put(key, bytes, mimeType) {
      // A resumable upload costs an extra round trip and only helps files far above these sizes.
      await bucket.file(key).save(bytes, {
        resumable: false,
        metadata: { contentType: mimeType, cacheControl: 'private, no-store' },
      });
    },

    async get(key) {
      const [bytes] = await bucket.file(key).download();
      return bytes;
    },

    async getUrl(key) {
      const expires = Date.now() + MEDIA_URL_LIFETIME_MS;
      const [url] = await bucket.file(key).getSignedUrl({ version: 'v4', action: 'read', expires });
      return url;
    },

    async delete(key) {
      await bucket.file(key).delete({ ignoreNotFound: true });
    },

    async deleteByPrefix(prefix) {
      await bucket.deleteFiles({ prefix });
    },
  };
}
