import { getServices } from '../services/services';
import type { AccountResource } from '../session/accountResource';
import { clearImageCache } from './imageCache';

/** The account's files outside AsyncStorage: cached images and copies made for sharing. */
export const fileCacheResource: AccountResource = {
  async start() {
    getServices().sharing.deleteSharedFiles();
  },
  async stop() {
    getServices().sharing.deleteSharedFiles();
    await clearImageCache();
  },
};
