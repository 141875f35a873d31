import { postJson } from '../sendRequest';
import type { StoreFault } from './faults';

/** Controls the fake from any process. Tests share it, so each call is scoped by a key prefix. */
export interface FakeMediaStoreClient {
  addFault(fault: StoreFault): Promise<void>;
  /** Resolves once an operation has reached the newest fault of `prefix`. */
  waitForFault(prefix: string): Promise<void>;
  /** Removes the faults of `prefix` and releases the operations that they hold. */
  clearFaults(prefix: string): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
  /** Expires the links issued so far. */
  expireLinks(prefix: string): Promise<void>;
}

export function createFakeMediaStoreClient(fakesUrl: string): FakeMediaStoreClient {
  const controlUrl = `${fakesUrl}/media/control`;
  return {
    addFault: (fault) => postJson(`${controlUrl}/add-fault`, fault),
    waitForFault: (prefix) => postJson(`${controlUrl}/wait-for-fault`, { prefix }),
    clearFaults: (prefix) => postJson(`${controlUrl}/clear-faults`, { prefix }),
    listKeys: (prefix) => postJson(`${controlUrl}/list-keys`, { prefix }),
    expireLinks: (prefix) => postJson(`${controlUrl}/expire-links`, { prefix }),
  };
}
