import { ApiError } from '@keel/core';
import { FieldPath, FieldValue, Timestamp, type Query } from 'firebase-admin/firestore';

/** A record in a change feed. Every write sets `committedAt` through `stampCommitTime`. */
export interface Committed {
  committedAt: Timestamp;
}

export interface Changes<StoredRecord> {
  items: StoredRecord[];
  /** Start of the next read; unchanged when no record is returned. */
  cursor: string | undefined;
  hasMore: boolean;
}

interface ChangeOptions {
  cursor: string | undefined;
  pageSize: number;
  /**
   * A server timestamp is taken when a commit starts, so of two parallel writes the earlier one can
   * become visible later. The next read repeats this much time; 0 suits writes that never overlap.
   */
  overlapMs: number;
}

const CURSOR_PATTERN = /^(\d{1,11})\.(\d{1,9})_([0-9a-f-]{36})$/i;

export function stampCommitTime(): { committedAt: FieldValue } {
  return { committedAt: FieldValue.serverTimestamp() };
}

/** Reads the records of `query` that were committed after `cursor`, in commit order. */
export async function readChanges<StoredRecord extends Committed>(
  query: Query<StoredRecord>,
  { cursor, pageSize, overlapMs }: ChangeOptions,
): Promise<Changes<StoredRecord>> {
  const orderedQuery = query.orderBy('committedAt').orderBy(FieldPath.documentId());
  const pageQuery = cursor ? orderedQuery.startAfter(...parseChangeCursor(cursor)) : orderedQuery;
  const { docs, readTime } = await pageQuery.limit(pageSize).get();
  const items = docs.map((document) => document.data());
  const hasMore = docs.length === pageSize;
  const lastDocument = docs.at(-1);
  if (!lastDocument) return { items, cursor, hasMore };

  const { committedAt } = lastDocument.data();
  const overlapStart = Timestamp.fromMillis(readTime.toMillis() - overlapMs);
  const isInOverlap = !hasMore && overlapMs > 0 && committedAt > overlapStart;
  const nextCursor = formatCursor(isInOverlap ? overlapStart : committedAt, lastDocument.id);
  return { items, cursor: nextCursor, hasMore };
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
