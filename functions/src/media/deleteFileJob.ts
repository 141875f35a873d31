import type { JobHandler } from '../jobs/job';

/** Deletes the file whose storage key is the job's `recordId`. */
export const deleteFileJob: JobHandler = {
  maxAttempts: Infinity,
  run: ({ mediaStore }, { recordId }) => mediaStore.delete(recordId),
};
