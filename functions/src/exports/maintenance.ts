import { getOwnerId } from '../database/collections';
import type { MaintenanceTask } from '../jobs/job';
import type { Services } from '../services/services';
import { getExportFileKey } from './records';

const MAX_EXPORTS_PER_RUN = 200;

async function deleteExpiredExports({ firestore, clock, mediaStore }: Services): Promise<void> {
  const { docs } = await firestore
    .collectionGroup('exportJobs')
    .where('expiresAt', '<=', clock.now().toISOString())
    .limit(MAX_EXPORTS_PER_RUN)
    .get();
  await Promise.all(
    docs.map(async ({ id, ref }) => {
      // Not `fileKey`: a job that failed after its upload has a file and no `fileKey`.
      await mediaStore.delete(getExportFileKey(getOwnerId(ref), id));
      await ref.delete();
    }),
  );
}

export const exportMaintenanceTasks: MaintenanceTask[] = [deleteExpiredExports];
