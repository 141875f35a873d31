import { deriveId } from '@keel/core';
import type { DocumentReference, Transaction, WriteBatch } from 'firebase-admin/firestore';
import { getServerCollection } from '../database/collections';
import type { Services } from '../services/services';

export type JobType =
  | 'build_export'
  | 'delete_account'
  | 'delete_conversation'
  | 'delete_file'
  | 'extract_memory'
  | 'generate_media'
  | 'generate_title';

/** Background work on one record of one user. A job holds ids only, never content. */
export interface JobTarget {
  type: JobType;
  userId: string;
  recordId: string;
}

export interface Job extends JobTarget {
  attemptCount: number;
  /** Earliest time of the next attempt. During an attempt it is the end of that attempt's lease. */
  runAt: string;
  createdAt: string;
}

/** Returned by a handler whose work continues later. */
export interface JobContinuation {
  runAt: Date;
}

/** A job can run more than once, so `run` must be idempotent. */
export interface JobHandler {
  run(services: Services, job: Job): Promise<JobContinuation | void>;
  /** Number of failed attempts after which the job is discarded. */
  maxAttempts: number;
}

/** Work that `runMaintenance` does on each run. */
export type MaintenanceTask = (services: Services) => Promise<void>;

export function getJobReference(
  { firestore }: Services,
  { type, userId, recordId }: JobTarget,
): DocumentReference<Job> {
  return getServerCollection<Job>(firestore, 'jobs').doc(deriveId(type, userId, recordId));
}

/** Adds a job to `writer`, so that it commits together with the record that it works on. */
export function enqueueJob(
  services: Services,
  writer: Transaction | WriteBatch,
  target: JobTarget,
): void {
  const now = services.clock.now().toISOString();
  const job: Job = { ...target, attemptCount: 0, runAt: now, createdAt: now };
  (writer as WriteBatch).set(getJobReference(services, target), job);
}
