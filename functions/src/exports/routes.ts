import { ApiError, exportEndpoints } from '@keel/core';
import { defineRoute, type Route } from '../http/route';
import { createFileLink } from '../media/files';
import { downloadRoute } from './downloadRoute';
import { createExportJob, readDownloadableExport, readLatestExportJob } from './exportJobs';

export const exportRoutes: Route[] = [
  defineRoute(exportEndpoints.createExport, ({ services, userId }) =>
    createExportJob(services, userId),
  ),

  defineRoute(exportEndpoints.getLatestExport, async ({ services, userId }) => ({
    exportJob: await readLatestExportJob(services, userId),
  })),

  defineRoute(exportEndpoints.getExportLink, async ({ services, userId, input: { exportId } }) => {
    const exportJob = await readDownloadableExport(services, userId, exportId);
    if (!exportJob) throw new ApiError('not_found', `exportId: no ready export ${exportId}`);
    return createFileLink(services, exportJob.fileKey);
  }),

  downloadRoute,
];
