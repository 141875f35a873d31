import { ApiError, attachmentEndpoints } from '@keel/core';
import { requireConversation } from '../chat/records';
import { defineRoute, type Route } from '../http/route';
import { createFileLink } from '../media/files';
import { getAttachmentCollection } from './records';
import { uploadAttachment } from './uploadAttachment';

export const attachmentRoutes: Route[] = [
  defineRoute(attachmentEndpoints.uploadAttachment, ({ services, userId, input }) =>
    uploadAttachment(services, userId, input),
  ),

  defineRoute(attachmentEndpoints.getAttachmentLink, async ({ services, userId, input }) => {
    const { attachmentId } = input;
    const collection = getAttachmentCollection(services.firestore, userId);
    const attachment = (await collection.doc(attachmentId).get()).data();
    if (!attachment) throw new ApiError('not_found', `attachmentId: no attachment ${attachmentId}`);
    const { conversationId, storageKey } = attachment;
    if (conversationId) await requireConversation(services, userId, conversationId);
    return createFileLink(services, storageKey);
  }),
];
