import { ApiError, idSchema, instantSchema, type Page } from '@keel/core';
import { FieldPath, type Query } from 'firebase-admin/firestore';
import { z } from 'zod';

const cursorSchema = z.tuple([instantSchema, idSchema]);

interface PageOptions<InstantField> {
  /** Field that holds an ISO instant. The page is sorted by it, newest first. */
  orderBy: InstantField;
  cursor: string | undefined;
  pageSize: number;
}

export async function readPage<StoredRecord, InstantField extends keyof StoredRecord & string>(
  query: Query<StoredRecord>,
  { orderBy, cursor, pageSize }: PageOptions<InstantField>,
): Promise<Page<StoredRecord>> {
  const orderedQuery = query.orderBy(orderBy, 'desc').orderBy(FieldPath.documentId(), 'desc');
  const pageQuery = cursor ? orderedQuery.startAfter(...parseCursor(cursor)) : orderedQuery;
  const { docs } = await pageQuery.limit(pageSize + 1).get();
  const lastDocument = docs.length > pageSize ? docs[pageSize - 1] : undefined;
  return {
    items: docs.slice(0, pageSize).map((document) => document.data()),
    nextCursor: lastDocument ? `${String(lastDocument.get(orderBy))}_${lastDocument.id}` : null,
  };
}

function parseCursor(cursor: string): [instant: string, documentId: string] {
  const result = cursorSchema.safeParse(cursor.split('_'));
  if (!result.success) throw new ApiError('invalid_request', 'cursor: not a page cursor');
  return result.data;
}
