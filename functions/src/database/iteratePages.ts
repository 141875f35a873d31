import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

/** Yields every document of `query`, in pages. The caller may change or delete them meanwhile. */
export async function* iteratePages<StoredRecord>(
  query: Query<StoredRecord>,
  pageSize: number,
): AsyncGenerator<QueryDocumentSnapshot<StoredRecord>[]> {
  let pageQuery = query;
  while (true) {
    const { docs } = await pageQuery.limit(pageSize).get();
    yield docs;
    if (docs.length < pageSize) return;
    pageQuery = query.startAfter(docs.at(-1));
  }
}
