import { addMinutes } from 'date-fns';
import { limitAsync } from 'es-toolkit';
import type { DocumentReference } from 'firebase-admin/firestore';
import { getServerCollection } from '../database/collections';
import { processDocuments } from '../database/processDocuments';
import { describeError } from '../services/describeError';
import type { Services } from '../services/services';
import { JOB_HANDLERS } from './handlers';
import type { Job } from './job';

/** Longer than the 540 s timeout of the functions that run jobs. */
const LEASE_MINUTES = 10;
const MAX_RETRY_DELAY_MINUTES = 60;
const DUE_JOB_CONCURRENCY = 50;

/** Runs the job `jobId` if it is due and no other invocation holds its lease. */
export async function runJob(services: Services, jobId: string): Promise<void> {
  const reference = getServerCollection<Job>(services.firestore, 'jobs').doc(jobId);
  const job = await claimJob(services, reference);
  if (!job) return;
  const nextAttempt = await runAttempt(services, job);
  await services.firestore.runTransaction(async (transaction) => {
    const currentJob = (await transaction.get(reference)).data();
    // The job was deleted with its account, or enqueued again, during the attempt.
    if (currentJob?.runAt !== job.runAt) return;
    if (nextAttempt) transaction.update(reference, nextAttempt);
    else transaction.delete(reference);
  });
}

/** Runs the jobs whose trigger was lost, whose attempt failed, or which asked to continue. */
export function runDueJobs(services: Services): Promise<void> {
  const jobs = getServerCollection<Job>(services.firestore, 'jobs');
  const query = jobs.where('runAt', '<=', services.clock.now().toISOString());
  const runLimitedJob = limitAsync(runJob, DUE_JOB_CONCURRENCY);
  return processDocuments(services, query, ({ id }) => runLimitedJob(services, id));
}

function claimJob(
  { firestore, clock }: Services,
  reference: DocumentReference<Job>,
): Promise<Job | null> {
  return firestore.runTransaction(async (transaction) => {
    const job = (await transaction.get(reference)).data();
    const now = clock.now();
    if (!job || job.runAt > now.toISOString()) return null;
    const lease = {
      attemptCount: job.attemptCount + 1,
      runAt: addMinutes(now, LEASE_MINUTES).toISOString(),
    };
    transaction.update(reference, lease);
    return { ...job, ...lease };
  });
}

/** Returns the fields that schedule the next attempt, or null when the job has ended. */
async function runAttempt(
  services: Services,
  job: Job,
): Promise<Pick<Job, 'runAt' | 'attemptCount'> | null> {
  const { type, userId, recordId, attemptCount } = job;
  const handler = JOB_HANDLERS[type];
  // An attempt that killed its process did not reach the check below.
  if (attemptCount > handler.maxAttempts) return null;
  try {
    const continuation = await handler.run(services, job);
    return continuation ? { runAt: continuation.runAt.toISOString(), attemptCount: 0 } : null;
  } catch (error) {
    const fields = { type, userId, recordId, attemptCount, ...describeError(error) };
    services.logger.error('Job attempt failed', fields);
    if (attemptCount >= handler.maxAttempts) return null;
    const delayMinutes = Math.min(2 ** (attemptCount - 1), MAX_RETRY_DELAY_MINUTES);
    return { runAt: addMinutes(services.clock.now(), delayMinutes).toISOString(), attemptCount };
  }
}
