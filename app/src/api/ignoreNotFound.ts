import { hasErrorCode } from '@keel/core';

/** Rejection handler for a deletion: a record that is already gone counts as deleted. */
export function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) throw error;
}
