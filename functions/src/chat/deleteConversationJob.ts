import type { JobHandler } from '../jobs/job';

// SCAFFOLD
export const deleteConversationJob: JobHandler = { maxAttempts: 1, async run() {} };
