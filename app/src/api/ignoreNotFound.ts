import { hasErrorCode } from '@keel/core';

/** Rejection handler for a request that has nothing left to do once its record is gone. */
export function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) throw error;
}
