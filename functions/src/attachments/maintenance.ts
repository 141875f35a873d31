import { getOwnerId } from '../database/collections';
import { runOptimisticWrite } from '../database/optimisticWrite';
import type { MaintenanceTask } from '../jobs/job';
import { enqueueFileDeletion } from '../media/files';
import type { Services } from '../services/services';

const BATCH_SIZE = 200;

/** Deletes the uploads that no message has referred to in time. */
function deleteUnsentAttachments(services: Services): Promise<void> {
  const { firestore, clock } = services;
  return runOptimisticWrite(firestore, async (batch) => {
    const { docs } = await firestore
      .collectionGroup('attachments')
      .where('expiresAt', '<=', clock.now().toISOString())
      .select('storageKey')
      .limit(BATCH_SIZE)
      .get();
    for (const document of docs) {
      const { ref, updateTime } = document;
      batch.delete(ref, { lastUpdateTime: updateTime });
      enqueueFileDeletion(services, batch, getOwnerId(ref), document.get('storageKey') as string);
    }
  });
}

export const attachmentMaintenanceTasks: MaintenanceTask[] = [deleteUnsentAttachments];
