import { randomUUID } from 'node:crypto';
import { JOB_HANDLERS } from '@keel/functions/jobs/handlers';
import { enqueueJob, getJobReference } from '@keel/functions/jobs/job';
import { runJob } from '@keel/functions/jobs/runJob';
import { range } from 'es-toolkit';
import { afterEach, expect, it, vi } from 'vitest';
import { startTestServer } from '../../testServer';

const server = await startTestServer();

afterEach(() => vi.restoreAllMocks());

/** Enqueues a job that allows 3 attempts, and replaces its handler. */
async function arrangeJob() {
  const target = { type: 'generate_title', userId: 'user', recordId: randomUUID() } as const;
  const batch = server.firestore.batch();
  enqueueJob(server.services, batch, target);
  await batch.commit();
  const reference = getJobReference(server.services, target);
  return {
    reference,
    handler: vi.spyOn(JOB_HANDLERS.generate_title, 'run').mockResolvedValue(),
    triggerJob: () => runJob(server.services, reference.id),
  };
}

it('ignores a trigger that arrives during an attempt', async () => {
  const { handler, triggerJob } = await arrangeJob();
  handler.mockImplementationOnce(triggerJob);

  await triggerJob();

  expect(handler).toHaveBeenCalledOnce();
});

it('repeats a failed attempt after a minute', async () => {
  const { handler, triggerJob } = await arrangeJob();
  handler.mockRejectedValueOnce(new Error('Attempt failed'));
  await triggerJob();

  server.clock.advance({ minutes: 1 });
  await triggerJob();

  expect(handler).toHaveBeenCalledTimes(2);
});

it('discards a job whose every attempt killed its process', async () => {
  const { reference, handler, triggerJob } = await arrangeJob();
  await reference.update({ attemptCount: 3 });

  await triggerJob();

  expect(handler).not.toHaveBeenCalled();
  expect((await reference.get()).exists).toBe(false);
});

it('runs more than one page of due jobs in one maintenance run', async () => {
  const handler = vi.spyOn(JOB_HANDLERS.delete_file, 'run').mockResolvedValue();
  const batch = server.firestore.batch();
  for (const index of range(101)) {
    enqueueJob(server.services, batch, {
      type: 'delete_file',
      userId: 'user',
      recordId: `${index}`,
    });
  }
  await batch.commit();

  await server.runJobs();

  expect(handler).toHaveBeenCalledTimes(101);
});
