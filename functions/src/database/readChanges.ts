import { ApiError } from '@keel/core';
import { FieldPath, FieldValue, Timestamp, type Query } from 'firebase-admin/firestore';

/** A record in a change feed. Every write sets `committedAt` through `stampCommitTime`. */
export interface Committed {
  committedAt: Timestamp;
}

export interface Changes<StoredRecord> {
  items: StoredRecord[];
  /** Position after the last returned record; unchanged when there is none. */
  cursor: string | undefined;
  hasMore: boolean;
}

const CURSOR_PATTERN = /^(\d{1,11})\.(\d{1,9})_([0-9a-f-]{36})$/i;

export function stampCommitTime(): { committedAt: FieldValue } {
  return { committedAt: FieldValue.serverTimestamp() };
}

/**
 * Reads the records of `query` that were committed after `cursor`. A server timestamp is the time
 * of the commit request, so the feed has no gaps only where the writes to `query` never overlap.
 */
export async function readChanges<StoredRecord extends Committed>(
  query: Query<StoredRecord>,
  { cursor, pageSize }: { cursor: string | undefined; pageSize: number },
): Promise<Changes<StoredRecord>> {
  const orderedQuery = query.orderBy('committedAt').orderBy(FieldPath.documentId());
  const pageQuery = cursor ? orderedQuery.startAfter(...parseChangeCursor(cursor)) : orderedQuery;
  const { docs } = await pageQuery.limit(pageSize).get();
  const lastDocument = docs.at(-1);
  return {
    items: docs.map((document) => document.data()),
    cursor: lastDocument ? formatCursor(lastDocument.data().committedAt, lastDocument.id) : cursor,
    hasMore: docs.length === pageSize,
  };
}

function formatCursor({ seconds, nanoseconds }: Timestamp, documentId: string): string {
  return `${seconds}.${nanoseconds}_${documentId}`;
}

export function parseChangeCursor(
  cursor: string,
  fieldName = 'cursor',
): [committedAt: Timestamp, documentId: string] {
  const [, seconds, nanoseconds, documentId] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (!documentId) throw new ApiError('invalid_request', `${fieldName}: not a change cursor`);
  return [new Timestamp(Number(seconds), Number(nanoseconds)), documentId];
}
