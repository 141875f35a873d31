import { createHmac } from 'node:crypto';
import type { Services } from '../services/services';

/** Returns the hexadecimal HMAC of `parts`, which a copy of the database alone cannot reverse. */
export function createKeyedHash({ environment }: Services, ...parts: string[]): string {
  return createHmac('sha256', environment.HASH_KEY).update(JSON.stringify(parts)).digest('hex');
}
