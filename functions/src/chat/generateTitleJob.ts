import type { JobHandler } from '../jobs/job';

// SCAFFOLD
export const generateTitleJob: JobHandler = { maxAttempts: 1, async run() {} };
