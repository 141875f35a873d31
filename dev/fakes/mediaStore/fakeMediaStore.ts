import type { MediaStore } from '@keel/functions/services/mediaStore';
import { sendRequest } from '../sendRequest';

/** `publicFakesUrl` is the address at which the app reaches the server of `fakesUrl`. */
export function createFakeMediaStore(fakesUrl: string, publicFakesUrl = fakesUrl): MediaStore {
  const send = (path: string, key: string, options?: RequestInit) =>
    sendRequest(`${fakesUrl}/media/${path}?key=${encodeURIComponent(key)}`, options);

  return {
    async put(key, bytes, mimeType) {
      const headers = { 'Content-Type': mimeType };
      await send('object', key, { method: 'PUT', headers, body: new Uint8Array(bytes) });
    },
    async get(key) {
      const response = await send('object', key);
      return Buffer.from(await response.arrayBuffer());
    },
    async getUrl(key) {
      const response = await send('link', key, { method: 'POST' });
      return `${publicFakesUrl}/media/files/${await response.text()}`;
    },
    async delete(key) {
      await send('object', key, { method: 'DELETE' });
    },
    async deleteByPrefix(prefix) {
      await send('prefix', prefix, { method: 'DELETE' });
    },
  };
}
