import type { JobHandler } from '../jobs/job';

// SCAFFOLD
export const buildExportJob: JobHandler = { maxAttempts: 1, async run() {} };
