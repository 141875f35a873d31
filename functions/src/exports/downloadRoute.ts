import { createHash } from 'node:crypto';
import { idSchema } from '@keel/core';
import { z } from 'zod';
import { getUserCollection, getUserReference, userIdSchema } from '../database/collections';
import type { Route } from '../http/route';
import type { Services } from '../services/services';
import { readDownloadableExport } from './exportJobs';

const FILE_COLLECTION_NAMES = ['mediaAssets', 'attachments'] as const;
export type FileCollectionName = (typeof FILE_COLLECTION_NAMES)[number];

const downloadSchema = z.object({
  userId: userIdSchema,
  exportId: idSchema,
  token: z.string(),
  collectionName: z.enum(FILE_COLLECTION_NAMES).optional(),
  recordId: idSchema.optional(),
});
type Download = z.infer<typeof downloadSchema>;

interface FileRecord {
  storageKey: string | null;
  private: boolean;
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Returns the address of an export's file. `/<collectionName>/<recordId>` after it is a media file. */
export function buildDownloadUrl(
  { environment }: Services,
  { userId, exportId, token }: Download,
): string {
  return `${environment.API_URL}/downloads/${userId}/${exportId}/${token}`;
}

/** Redirects to a short-lived storage address, because a signed one cannot last for 7 days. */
export const downloadRoute: Route = {
  method: 'GET',
  path: '/downloads/:userId/:exportId/:token{/:collectionName/:recordId}',
  async handle({ services, request, response }) {
    const download = downloadSchema.safeParse(request.params).data;
    const storageKey = download && (await findStorageKey(services, download));
    if (storageKey) return response.redirect(await services.mediaStore.getUrl(storageKey));
    // A person reads this in a browser.
    response
      .status(404)
      .type('text')
      .send('This link has expired or is no longer available. You can export again in Keel.');
  },
};

async function findStorageKey(services: Services, download: Download): Promise<string | null> {
  const { firestore } = services;
  const { userId, exportId, token, collectionName, recordId } = download;
  const [exportJob, user] = await Promise.all([
    readDownloadableExport(services, userId, exportId),
    getUserReference(firestore, userId).get(),
  ]);
  if (exportJob?.tokenHash !== hashToken(token) || user.data()?.deletedAt !== null) return null;
  if (!collectionName || !recordId) return exportJob.fileKey;

  const collection = getUserCollection<FileRecord>(firestore, userId, collectionName);
  const file = (await collection.doc(recordId).get()).data();
  return file && !file.private ? file.storageKey : null;
}
