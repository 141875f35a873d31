import { randomUUID } from 'node:crypto';
import { ApiError, type FileLink } from '@keel/core';
import { addMilliseconds, addMinutes } from 'date-fns';
import type { WriteBatch } from 'firebase-admin/firestore';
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
  const scheduleDeletion = (delayMinutes: number) => {
    const batch = services.firestore.batch();
    enqueueFileDeletion(services, batch, userId, storageKey);
    const runAt = addMinutes(services.clock.now(), delayMinutes).toISOString();
    return batch.update(jobReference, { runAt }).commit();
  };

  await scheduleDeletion(UNREFERENCED_FILE_LIFETIME_MINUTES);
  try {
    await callMediaStore(services, () => services.mediaStore.put(storageKey, bytes, mimeType));
  } catch (error) {
    // The upload may have succeeded although its response was lost.
    await scheduleDeletion(0);
    throw error;
  }
  const isRetained = await commitRecord({
    storageKey,
    retain: (batch) => void batch.delete(jobReference),
  });
  if (!isRetained) await scheduleDeletion(0);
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
