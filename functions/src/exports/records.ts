import type { ExportJob } from '@keel/core';
import { addMinutes } from 'date-fns';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { getUserCollection } from '../database/collections';
import { getStoragePrefix } from '../services/mediaStore';

const EXPORT_DEADLINE_MINUTES = 15;

export interface StoredExportJob extends ExportJob {
  /** Set once the job is `ready`. */
  fileKey: string | null;
  /** Hash of the token in the emailed link and the file's media links. */
  tokenHash: string | null;
}

export function getExportJobCollection(
  firestore: Firestore,
  userId: string,
): CollectionReference<StoredExportJob> {
  return getUserCollection(firestore, userId, 'exportJobs');
}

export function getExportFileKey(userId: string, exportId: string): string {
  return `${getStoragePrefix(userId)}exports/${exportId}/keel-export.json`;
}

/** Returns the job's status at `now`: one that is still `queued` past its deadline has failed. */
export function getExportStatus({ status, createdAt }: ExportJob, now: Date): ExportJob['status'] {
  const isOverdue = now >= addMinutes(createdAt, EXPORT_DEADLINE_MINUTES);
  return status === 'queued' && isOverdue ? 'failed' : status;
}

export function isExportExpired({ expiresAt }: ExportJob, now: Date): boolean {
  return expiresAt <= now.toISOString();
}
