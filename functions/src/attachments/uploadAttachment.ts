import { ApiError, type Attachment } from '@keel/core';
import { addHours } from 'date-fns';
import { getUserReference } from '../database/collections';
import { readVersioned, runOptimisticWrite } from '../database/optimisticWrite';
import { storeFile } from '../media/files';
import type { Services } from '../services/services';
import { inspectAttachment } from './inspectAttachment';
import { getAttachmentCollection } from './records';

const UNSENT_LIFETIME_HOURS = 24;
/** Uploads are free, so this bounds the storage that a user can take without sending a message. */
const MAX_UNSENT_COUNT = 100;

interface Upload {
  attachmentId: string;
  fileName: string;
  base64Content: string;
}

/** Validates and stores one file. A repeated `attachmentId` returns the first upload. */
export async function uploadAttachment(
  services: Services,
  userId: string,
  { attachmentId, fileName, base64Content }: Upload,
): Promise<Attachment> {
  const { firestore, clock } = services;
  const collection = getAttachmentCollection(firestore, userId);
  const reference = collection.doc(attachmentId);
  const unsent = await collection.where('conversationId', '==', null).count().get();
  if (unsent.data().count >= MAX_UNSENT_COUNT) {
    throw new ApiError('rate_limited', `${MAX_UNSENT_COUNT} uploads are not part of a message`);
  }

  const bytes = Buffer.from(base64Content, 'base64');
  const content = await inspectAttachment(bytes);

  await storeFile(services, userId, { bytes, mimeType: content.mimeType }, (file) =>
    runOptimisticWrite(firestore, async (batch) => {
      const [user, earlierUpload] = await Promise.all([
        readVersioned(getUserReference(firestore, userId)),
        reference.get(),
      ]);
      if (!user || user.record.deletedAt || earlierUpload.exists) return false;
      // This write changes nothing. Its precondition fails the batch if deletion has just begun.
      batch.update(user.reference, { deletedAt: null }, user.precondition);
      batch.create(reference, {
        ...content,
        id: attachmentId,
        fileName,
        byteCount: bytes.length,
        storageKey: file.storageKey,
        conversationId: null,
        private: true,
        expiresAt: addHours(clock.now(), UNSENT_LIFETIME_HOURS).toISOString(),
        createdAt: clock.now().toISOString(),
      });
      file.retain(batch);
      return true;
    }),
  );
  const attachment = (await reference.get()).data();
  if (!attachment) throw new ApiError('account_deleted', `User ${userId} is being deleted`);
  return attachment;
}
