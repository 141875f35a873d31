import type { JobHandler } from '../jobs/job';

// SCAFFOLD
export const generateMediaJob: JobHandler = { maxAttempts: 1, async run() {} };
