import { getOwnerId } from '../database/collections';
import { processDocuments } from '../database/processDocuments';
import type { MaintenanceTask } from '../jobs/job';
import { enqueueFileDeletion } from '../media/files';
import type { Services } from '../services/services';
import { getExportFileKey } from './records';

/** Leaves each file to a job, which retries with a growing delay while storage is down. */
function deleteExpiredExports(services: Services): Promise<void> {
  const { firestore, clock } = services;
  const expiredExports = firestore
    .collectionGroup('exportJobs')
    .where('expiresAt', '<=', clock.now().toISOString());
  return processDocuments(services, expiredExports, ({ id, ref }) => {
    const userId = getOwnerId(ref);
    const batch = firestore.batch().delete(ref);
    // Not `fileKey`: a job that failed after its upload has a file and no `fileKey`.
    enqueueFileDeletion(services, batch, userId, getExportFileKey(userId, id));
    return batch.commit();
  });
}

export const exportMaintenanceTasks: MaintenanceTask[] = [deleteExpiredExports];
