import { ApiError, type Conversation } from '@keel/core';
import { uniq } from 'es-toolkit';
import type { WriteBatch } from 'firebase-admin/firestore';
import { readVersioned, type Versioned } from '../database/optimisticWrite';
import type { Services } from '../services/services';
import { getAttachmentCollection, type StoredAttachment } from './records';

/** Reads the uploads of a new message, or throws `not_found`. */
export function readAttachments(
  { firestore }: Services,
  userId: string,
  attachmentIds: readonly string[],
): Promise<Versioned<StoredAttachment>[]> {
  const collection = getAttachmentCollection(firestore, userId);
  return Promise.all(
    uniq(attachmentIds).map(async (id) => {
      const attachment = await readVersioned(collection.doc(id));
      if (!attachment) throw new ApiError('not_found', `attachmentIds: no attachment ${id}`);
      return attachment;
    }),
  );
}

/** Makes `attachments` part of `conversation`. */
export function bindAttachments(
  batch: WriteBatch,
  attachments: readonly Versioned<StoredAttachment>[],
  conversation: Pick<Conversation, 'id' | 'private'>,
): void {
  for (const { record, reference, precondition } of attachments) {
    if (record.conversationId !== null && record.conversationId !== conversation.id) {
      throw new ApiError('not_found', `attachmentIds: ${record.id} is in another conversation`);
    }
    const changes = { conversationId: conversation.id, private: conversation.private };
    batch.update(reference, { ...changes, expiresAt: null }, precondition);
  }
}
