import { getOwnerId } from '../database/collections';
import { processDocuments } from '../database/processDocuments';
import type { MaintenanceTask } from '../jobs/job';
import { enqueueFileDeletion } from '../media/files';
import type { Services } from '../services/services';

/** Deletes the uploads that no message has referred to in time. */
function deleteUnsentAttachments(services: Services): Promise<void> {
  const { firestore, clock } = services;
  const query = firestore
    .collectionGroup('attachments')
    .where('expiresAt', '<=', clock.now().toISOString())
    .select('expiresAt', 'storageKey');
  return processDocuments(services, query, (document) => {
    const { ref, updateTime } = document;
    // The precondition keeps an upload that a message has referred to since the query.
    const batch = firestore.batch().delete(ref, { lastUpdateTime: updateTime });
    enqueueFileDeletion(services, batch, getOwnerId(ref), document.get('storageKey') as string);
    return batch.commit();
  });
}

export const attachmentMaintenanceTasks: MaintenanceTask[] = [deleteUnsentAttachments];
