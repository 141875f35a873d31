import { getServerCollection } from '../database/collections';
import type { MaintenanceTask } from '../jobs/job';
import type { Services } from '../services/services';
import { deleteAbandonedAppleTokens } from './appleTokens';

const MAX_DELETIONS_PER_RUN = 5_000;

async function deleteExpiredDocuments(
  { firestore, clock }: Services,
  collectionName: 'rateCounters' | 'signInCodes',
): Promise<void> {
  const { docs } = await getServerCollection(firestore, collectionName)
    .where('expiresAt', '<=', clock.now().toISOString())
    .limit(MAX_DELETIONS_PER_RUN)
    .get();
  const writer = firestore.bulkWriter();
  // The precondition fails for a document that a request has renewed since the query; it stays.
  const deletions = Promise.allSettled(
    docs.map(({ ref, updateTime }) => writer.delete(ref, { lastUpdateTime: updateTime })),
  );
  await writer.close();
  await deletions;
}

function deleteExpiredSignInCodes(services: Services): Promise<void> {
  return deleteExpiredDocuments(services, 'signInCodes');
}

function deleteExpiredRateCounters(services: Services): Promise<void> {
  return deleteExpiredDocuments(services, 'rateCounters');
}

export const authMaintenanceTasks: MaintenanceTask[] = [
  deleteExpiredSignInCodes,
  deleteExpiredRateCounters,
  deleteAbandonedAppleTokens,
];
