import { random, retry } from 'es-toolkit';
import {
  GrpcStatus,
  type DocumentReference,
  type Firestore,
  type Precondition,
  type WriteBatch,
} from 'firebase-admin/firestore';

/** A record with the precondition that makes a write fail if the record changed since the read. */
export interface Versioned<StoredRecord> {
  record: StoredRecord;
  reference: DocumentReference<StoredRecord>;
  precondition: Precondition;
}

const MAX_RETRY_COUNT = 40;
const BASE_RETRY_DELAY_MS = 20;
const MAX_RETRY_DELAY_MS = 500;

const CONFLICT_STATUSES: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

export async function readVersioned<StoredRecord>(
  reference: DocumentReference<StoredRecord>,
): Promise<Versioned<StoredRecord> | undefined> {
  const snapshot = await reference.get();
  const record = snapshot.data();
  return record && { record, reference, precondition: { lastUpdateTime: snapshot.updateTime } };
}

/**
 * Calls `addWrites` and commits its batch, and repeats both while a precondition fails. Unlike a
 * transaction it holds no locks, so parallel requests of one user cannot deadlock on the User.
 */
export function runOptimisticWrite<Result>(
  firestore: Firestore,
  addWrites: (batch: WriteBatch) => Promise<Result>,
): Promise<Result> {
  async function runAttempt(): Promise<Result> {
    const batch = firestore.batch();
    const result = await addWrites(batch);
    await batch.commit();
    return result;
  }
  return retry(runAttempt, {
    retries: MAX_RETRY_COUNT,
    delay: (attempt) => random(Math.min(BASE_RETRY_DELAY_MS * 2 ** attempt, MAX_RETRY_DELAY_MS)),
    shouldRetry: (error) => CONFLICT_STATUSES.includes((error as { code?: unknown }).code),
  });
}
