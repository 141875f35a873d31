import type { JobHandler } from '../jobs/job';

// SCAFFOLD
export const deleteAccountJob: JobHandler = { maxAttempts: 1, async run() {} };
