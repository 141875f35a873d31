import type { Message } from '@keel/core';
import type { Firestore } from 'firebase-admin/firestore';
import { vi } from 'vitest';

const REPEATED_COMMIT_INTERVAL = 20;

/**
 * Sends every 20th commit twice, as the Firestore client does after a lost response. Returns the ids
 * of the replies that were stored as `done`, which an edit or a deletion can remove later.
 */
export function interceptCommits(firestore: Firestore): Set<string> {
  const deliveredReplyIds = new Set<string>();
  const createBatch = firestore.batch.bind(firestore);
  let commitCount = 0;

  vi.spyOn(firestore, 'batch').mockImplementation(() => {
    const batch = createBatch();
    const updateSpy = vi.spyOn(batch, 'update');
    const commitBatch = batch.commit.bind(batch);
    batch.commit = async () => {
      const results = await commitBatch();
      for (const [{ id }, fields] of updateSpy.mock.calls) {
        if ((fields as Partial<Message>).status === 'done') deliveredReplyIds.add(id);
      }
      commitCount += 1;
      return commitCount % REPEATED_COMMIT_INTERVAL === 0 ? commitBatch() : results;
    };
    return batch;
  });
  return deliveredReplyIds;
}
