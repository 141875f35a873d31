import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { describeError } from '../services/describeError';
import type { Services } from '../services/services';
import { iteratePages } from './iteratePages';

const PAGE_SIZE = 100;

/**
 * Calls `processDocument` for every document of `query`. A failure is logged and skipped, so
 * documents that always fail cannot keep the later ones from being processed.
 */
export async function processDocuments<StoredRecord>(
  { logger }: Services,
  query: Query<StoredRecord>,
  processDocument: (document: QueryDocumentSnapshot<StoredRecord>) => Promise<unknown>,
): Promise<void> {
  for await (const documents of iteratePages(query, PAGE_SIZE)) {
    await Promise.all(
      documents.map((document) =>
        processDocument(document).catch((error: unknown) => {
          const { path } = document.ref;
          logger.error('Processing a document failed', { path, ...describeError(error) });
        }),
      ),
    );
  }
}
