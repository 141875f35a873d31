import { z } from 'zod';
import { defineEndpoint } from '../endpoint';
import { emptySchema, idSchema, instantSchema } from '../primitives';
import { fileLinkSchema } from '../tools/records';

export const EXPORT_LIFETIME_DAYS = 7;

const exportJobSchema = z.object({
  id: idSchema,
  status: z.enum(['queued', 'ready', 'failed']),
  emailStatus: z.enum(['pending', 'sent', 'failed']),
  createdAt: instantSchema,
  expiresAt: instantSchema,
});
export type ExportJob = z.infer<typeof exportJobSchema>;

export const exportEndpoints = {
  createExport: defineEndpoint({
    method: 'POST',
    path: '/exports',
    request: emptySchema,
    response: exportJobSchema,
  }),
  /** Returns the newest export that has not expired. */
  getLatestExport: defineEndpoint({
    method: 'GET',
    path: '/exports/latest',
    request: emptySchema,
    response: z.object({ exportJob: exportJobSchema.nullable() }),
  }),
  getExportLink: defineEndpoint({
    method: 'GET',
    path: '/exports/:exportId/link',
    request: z.strictObject({ exportId: idSchema }),
    response: fileLinkSchema,
  }),
};
