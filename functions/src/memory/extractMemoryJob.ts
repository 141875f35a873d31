import type { JobHandler } from '../jobs/job';

// SCAFFOLD
export const extractMemoryJob: JobHandler = { maxAttempts: 1, async run() {} };
