import { forEachAsync } from 'es-toolkit';
import { getOwnerId } from '../database/collections';
import type { MaintenanceTask } from '../jobs/job';
import { describeError } from '../services/describeError';
import type { Services } from '../services/services';
import { advanceMediaJob } from './advanceMediaJob';

const BATCH_SIZE = 200;
/** Each video is held in memory between its download and its upload. */
const CONCURRENCY = 8;

/** Advances the pending assets, earliest deadline first, so that they end while the app is closed. */
async function advancePendingMedia(services: Services): Promise<void> {
  const { docs } = await services.firestore
    .collectionGroup('mediaAssets')
    .where('deadlineAt', '>', '')
    .select()
    .limit(BATCH_SIZE)
    .get();
  await forEachAsync(
    docs,
    ({ id: assetId, ref }) =>
      advanceMediaJob(services, getOwnerId(ref), assetId).catch((error: unknown) => {
        services.logger.error('Advancing media failed', { assetId, ...describeError(error) });
      }),
    { concurrency: CONCURRENCY },
  );
}

export const mediaMaintenanceTasks: MaintenanceTask[] = [advancePendingMedia];
