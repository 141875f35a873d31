import { randomUUID } from 'node:crypto';
import { ApiError, EXPORT_LIFETIME_DAYS, LIMITS, type ExportJob } from '@keel/core';
import { addHours, subHours } from 'date-fns';
import { enqueueJob } from '../jobs/job';
import type { Services } from '../services/services';
import {
  getExportJobCollection,
  getExportStatus,
  isExportExpired,
  type StoredExportJob,
} from './records';

export function calculateExportExpiry(now: Date): string {
  return addHours(now, EXPORT_LIFETIME_DAYS * 24).toISOString();
}

export function createExportJob(services: Services, userId: string): Promise<ExportJob> {
  const collection = getExportJobCollection(services.firestore, userId);
  return services.firestore.runTransaction(async (transaction) => {
    const now = services.clock.now();
    const recentJobs = collection.where('createdAt', '>', subHours(now, 24).toISOString());
    const { docs } = await transaction.get(recentJobs);
    if (docs.some((document) => getExportStatus(document.data(), now) === 'queued')) {
      throw new ApiError('export_in_progress', `User ${userId} has a queued export`);
    }
    if (docs.length >= LIMITS.exportsPerDay) {
      throw new ApiError('export_limit', `User ${userId} made ${docs.length} exports in 24 h`);
    }
    const exportJob: StoredExportJob = {
      id: randomUUID(),
      status: 'queued',
      emailStatus: 'pending',
      fileKey: null,
      tokenHash: null,
      createdAt: now.toISOString(),
      expiresAt: calculateExportExpiry(now),
    };
    transaction.create(collection.doc(exportJob.id), exportJob);
    enqueueJob(services, transaction, { type: 'build_export', userId, recordId: exportJob.id });
    return exportJob;
  });
}

export async function readLatestExportJob(
  { firestore, clock }: Services,
  userId: string,
): Promise<ExportJob | null> {
  const collection = getExportJobCollection(firestore, userId);
  const { docs } = await collection.orderBy('createdAt', 'desc').limit(1).get();
  const exportJob = docs[0]?.data();
  if (!exportJob || isExportExpired(exportJob, clock.now())) return null;
  return { ...exportJob, status: getExportStatus(exportJob, clock.now()) };
}

/** Returns the export `exportId` if its file can be downloaded. */
export async function readDownloadableExport(
  { firestore, clock }: Services,
  userId: string,
  exportId: string,
): Promise<(StoredExportJob & { fileKey: string }) | null> {
  const exportJob = (await getExportJobCollection(firestore, userId).doc(exportId).get()).data();
  if (!exportJob?.fileKey || isExportExpired(exportJob, clock.now())) return null;
  return { ...exportJob, fileKey: exportJob.fileKey };
}
