import type { Attachment } from '@keel/core';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { getUserCollection } from '../database/collections';

export interface StoredAttachment extends Attachment {
  storageKey: string;
  /** What the model reads. Null for an image or a scanned PDF, which it receives as a file. */
  text: string | null;
  isTextTruncated: boolean;
  /** Null until a message refers to the attachment. */
  conversationId: string | null;
  /** True until the attachment belongs to a conversation that is not private. */
  private: boolean;
  /** Time from which the attachment is deleted; null once a message refers to it. */
  expiresAt: string | null;
  createdAt: string;
}

export function getAttachmentCollection(
  firestore: Firestore,
  userId: string,
): CollectionReference<StoredAttachment> {
  return getUserCollection(firestore, userId, 'attachments');
}
