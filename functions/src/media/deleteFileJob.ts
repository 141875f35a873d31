import type { JobHandler } from '../jobs/job';

// SCAFFOLD
export const deleteFileJob: JobHandler = { maxAttempts: 1, async run() {} };
