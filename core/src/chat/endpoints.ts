import { z } from 'zod';
import { defineEndpoint } from '../endpoint';
import { LIMITS } from '../limits';
import {
  createPageSchema,
  emptySchema,
  idSchema,
  pageCursorSchema,
  textSchema,
} from '../primitives';
import { proposalStatusSchema } from './proposal';
import { conversationSchema, messageSchema } from './records';
import { replyEventSchema, replyRequestSchema, replyStateSchema } from './reply';

export const conversationTitleSchema = textSchema
  .min(1, 'Give the chat a name.')
  .max(
    LIMITS.conversationTitleLength,
    `Keep the name to ${LIMITS.conversationTitleLength} characters.`,
  );

export const titleIndexEntrySchema = conversationSchema.pick({
  id: true,
  title: true,
  persona: true,
  lastMessageAt: true,
  deletedAt: true,
});
export type TitleIndexEntry = z.infer<typeof titleIndexEntrySchema>;

export const reportReasonSchema = z.enum(['harmful', 'offensive', 'inaccurate', 'other']);
export type ReportReason = z.infer<typeof reportReasonSchema>;

const conversationRequestSchema = z.strictObject({ conversationId: idSchema });
const messageRequestSchema = z.strictObject({ messageId: idSchema });

export const chatEndpoints = {
  /** Lists conversations by `lastMessageAt`, newest first. */
  listConversations: defineEndpoint({
    method: 'GET',
    path: '/conversations',
    request: z.strictObject({ cursor: pageCursorSchema }),
    response: createPageSchema(conversationSchema),
  }),
  /** Lists the non-private conversations that changed after `cursor`, deleted ones included. */
  listTitleChanges: defineEndpoint({
    method: 'GET',
    path: '/conversation-titles',
    request: z.strictObject({ cursor: pageCursorSchema }),
    response: z.object({
      items: z.array(titleIndexEntrySchema),
      cursor: z.string().optional(),
      hasMore: z.boolean(),
    }),
  }),
  renameConversation: defineEndpoint({
    method: 'PATCH',
    path: '/conversations/:conversationId',
    request: conversationRequestSchema.extend({ title: conversationTitleSchema }),
    response: conversationSchema,
  }),
  deleteConversation: defineEndpoint({
    method: 'DELETE',
    path: '/conversations/:conversationId',
    request: conversationRequestSchema,
    response: emptySchema,
  }),
  /** Lists messages newest first. */
  listMessages: defineEndpoint({
    method: 'GET',
    path: '/conversations/:conversationId/messages',
    request: conversationRequestSchema.extend({ cursor: pageCursorSchema }),
    response: z.object({
      conversation: conversationSchema,
      items: z.array(messageSchema),
      nextCursor: z.string().nullable(),
    }),
  }),
  /** Responds with server-sent events; `response` is the schema of one event. */
  createReply: defineEndpoint({
    method: 'POST',
    path: '/replies',
    request: replyRequestSchema,
    response: replyEventSchema,
  }),
  /** Returns the stored reply, after advancing its media job or expiring its lease. */
  getReply: defineEndpoint({
    method: 'GET',
    path: '/replies/:messageId',
    request: messageRequestSchema,
    response: replyStateSchema,
  }),
  stopReply: defineEndpoint({
    method: 'POST',
    path: '/replies/:messageId/stop',
    request: messageRequestSchema,
    response: emptySchema,
  }),
  setProposalStatus: defineEndpoint({
    method: 'PUT',
    path: '/replies/:messageId/proposal-status',
    request: messageRequestSchema.extend({ status: proposalStatusSchema }),
    response: messageSchema,
  }),
  reportReply: defineEndpoint({
    method: 'PUT',
    path: '/replies/:messageId/report',
    request: messageRequestSchema.extend({ reason: reportReasonSchema }),
    response: emptySchema,
  }),
};
