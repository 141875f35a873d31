import { limitAsync } from 'es-toolkit';
import { getOwnerId } from '../database/collections';
import { processDocuments } from '../database/processDocuments';
import type { MaintenanceTask } from '../jobs/job';
import type { Services } from '../services/services';
import { advanceMediaJob } from './advanceMediaJob';

/** Each video is held in memory between its download and its upload. */
const CONCURRENCY = 8;

/** Advances the pending assets, earliest deadline first, so that they end while the app is closed. */
function advancePendingMedia(services: Services): Promise<void> {
  const query = services.firestore.collectionGroup('mediaAssets').where('deadlineAt', '>', '');
  const advanceAsset = limitAsync(advanceMediaJob, CONCURRENCY);
  return processDocuments(services, query, ({ id, ref }) =>
    advanceAsset(services, getOwnerId(ref), id),
  );
}

export const mediaMaintenanceTasks: MaintenanceTask[] = [advancePendingMedia];
