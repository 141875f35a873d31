import type { DocumentReference, Query } from 'firebase-admin/firestore';
import { getOwnerId } from '../database/collections';
import { readVersioned, runOptimisticWrite } from '../database/optimisticWrite';
import { processDocuments } from '../database/processDocuments';
import type { MaintenanceTask } from '../jobs/job';
import { enqueueFileDeletion } from '../media/files';
import type { Services } from '../services/services';
import type { StoredAttachment } from './records';

/** Deletes the uploads that no message has referred to in time. */
function deleteUnsentAttachments(services: Services): Promise<void> {
  const query = services.firestore
    .collectionGroup('attachments')
    .where('expiresAt', '<=', services.clock.now().toISOString())
    .select('expiresAt');
  return processDocuments(services, query as Query<StoredAttachment>, ({ ref }) =>
    deleteAttachmentIfUnsent(services, ref),
  );
}

function deleteAttachmentIfUnsent(
  services: Services,
  reference: DocumentReference<StoredAttachment>,
): Promise<void> {
  return runOptimisticWrite(services.firestore, async (batch) => {
    const attachment = await readVersioned(reference);
    if (!attachment?.record.expiresAt) return;
    batch.delete(reference, attachment.precondition);
    enqueueFileDeletion(services, batch, getOwnerId(reference), attachment.record.storageKey);
  });
}

export const attachmentMaintenanceTasks: MaintenanceTask[] = [deleteUnsentAttachments];
