import { deleteConversationJob } from '../chat/deleteConversationJob';
import { generateTitleJob } from '../chat/generateTitleJob';
import { deleteAccountJob } from '../deletion/deleteAccountJob';
import { buildExportJob } from '../exports/buildExportJob';
import { deleteFileJob } from '../media/deleteFileJob';
import { generateMediaJob } from '../media/generateMediaJob';
import { extractMemoryJob } from '../memory/extractMemoryJob';
import type { JobHandler, JobType } from './job';

export const JOB_HANDLERS: Record<JobType, JobHandler> = {
  build_export: buildExportJob,
  delete_account: deleteAccountJob,
  delete_conversation: deleteConversationJob,
  delete_file: deleteFileJob,
  extract_memory: extractMemoryJob,
  generate_media: generateMediaJob,
  generate_title: generateTitleJob,
};
