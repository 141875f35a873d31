import { createHash } from 'node:crypto';

/** Returns 32 bytes that depend only on `text`, so the same prompt gives the same file. */
export function hashText(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}
