import { randomUUID } from 'node:crypto';
import { ApiError, type FileLink } from '@keel/core';
import { addMilliseconds, addMinutes } from 'date-fns';
import type { WriteBatch } from 'firebase-admin/firestore';
import { runOptimisticWrite } from '../database/optimisticWrite';
import { enqueueJob, getJobReference, type JobTarget } from '../jobs/job';
import { describeError } from '../services/describeError';
import { getStoragePrefix, MEDIA_URL_LIFETIME_MS } from '../services/mediaStore';
import type { Services } from '../services/services';

/** Longer than the 540 s timeout of any function that stores a file. */
const UNREFERENCED_FILE_LIFETIME_MINUTES = 15;

export interface FileContent {
  bytes: Buffer;
  mimeType: string;
}

export interface NewFile {
  storageKey: string;
  /** Cancels the file's deletion. Call it on the batch that writes the record with `storageKey`. */
  retain(batch: WriteBatch): void;
}

/**
 * Stores a file under a new key and calls `commitRecord`, which returns whether a record now refers
 * to it. The file's deletion is scheduled before the upload and cancelled together with that
 * commit, so a failure or crash at any step leaves no orphan.
 */
export async function storeFile(
  services: Services,
  userId: string,
  { bytes, mimeType }: FileContent,
  commitRecord: (file: NewFile) => Promise<boolean>,
): Promise<boolean> {
  const storageKey = `${getStoragePrefix(userId)}files/${randomUUID()}`;
  const jobReference = getJobReference(services, getDeletionTarget(userId, storageKey));
  const formatRunAt = (delayMinutes: number): string =>
    addMinutes(services.clock.now(), delayMinutes).toISOString();
  // If the response to a commit is lost, `commitRecord` returns false although the file is retained.
  // Only the job's existence proves that no record refers to the file.
  const expediteDeletion = (): Promise<void> =>
    runOptimisticWrite(services.firestore, async (batch) => {
      if ((await jobReference.get()).exists) batch.update(jobReference, { runAt: formatRunAt(0) });
    });

  const batch = services.firestore.batch();
  enqueueFileDeletion(services, batch, userId, storageKey);
  batch.update(jobReference, { runAt: formatRunAt(UNREFERENCED_FILE_LIFETIME_MINUTES) });
  await batch.commit();
  try {
    await callMediaStore(services, () => services.mediaStore.put(storageKey, bytes, mimeType));
  } catch (error) {
    // The upload may have succeeded although its response was lost.
    await expediteDeletion();
    throw error;
  }
  const isRetained = await commitRecord({
    storageKey,
    retain: (recordBatch) => void recordBatch.delete(jobReference),
  });
  if (!isRetained) await expediteDeletion();
  return isRetained;
}

export function enqueueFileDeletion(
  services: Services,
  batch: WriteBatch,
  userId: string,
  storageKey: string,
): void {
  enqueueJob(services, batch, getDeletionTarget(userId, storageKey));
}

export async function createFileLink(services: Services, storageKey: string): Promise<FileLink> {
  const expiresAt = addMilliseconds(services.clock.now(), MEDIA_URL_LIFETIME_MS).toISOString();
  const url = await callMediaStore(services, () => services.mediaStore.getUrl(storageKey));
  return { url, expiresAt };
}

/** Runs a `MediaStore` operation, and throws `storage_unavailable` if it fails. */
export async function callMediaStore<Result>(
  { logger }: Services,
  runOperation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await runOperation();
  } catch (error) {
    logger.error('MediaStore operation failed', describeError(error));
    throw new ApiError('storage_unavailable', 'MediaStore operation failed');
  }
}

function getDeletionTarget(userId: string, storageKey: string): JobTarget {
  return { type: 'delete_file', userId, recordId: storageKey };
}
