import { z } from 'zod';
import { LIMITS } from '../limits';
import { deriveId, idSchema, textSchema } from '../primitives';
import { toolRequestSchema } from '../tools/toolRequest';
import { personaKeySchema } from './persona';
import { conversationSchema, messageSchema } from './records';

export const messageTextSchema = textSchema.max(
  LIMITS.messageLength,
  'A message can hold up to 100,000 characters.',
);

const replyActionSchema = z.discriminatedUnion('type', [
  z
    .strictObject({
      type: z.literal('send'),
      text: messageTextSchema,
      toolRequest: toolRequestSchema,
      attachmentIds: z.array(idSchema).max(LIMITS.attachmentsPerMessage),
    })
    .refine(({ text, attachmentIds }) => text !== '' || attachmentIds.length > 0, {
      path: ['text'],
      message: 'Expected text or an attachment',
    }),
  /** Repeats the request of the reply `messageId`: Retry if it failed, regenerate if it is done. */
  z.strictObject({ type: z.literal('regenerate'), messageId: idSchema }),
  /** Replaces the text of the last user message, `messageId`, and its reply. */
  z.strictObject({ type: z.literal('edit'), messageId: idSchema, text: messageTextSchema.min(1) }),
  /** "Turn into tasks": proposes tasks from the text of `messageId`. */
  z.strictObject({
    type: z.literal('extract_tasks'),
    messageId: idSchema,
    goalId: idSchema.nullable(),
  }),
  /** "Make it smaller": proposes smaller steps for `taskId`, or first steps for the goal if null. */
  z.strictObject({ type: z.literal('split_task'), goalId: idSchema, taskId: idSchema.nullable() }),
  z.strictObject({
    type: z.literal('revise_artifact'),
    artifactId: idSchema,
    instruction: messageTextSchema.min(1),
  }),
]);
export type ReplyAction = z.infer<typeof replyActionSchema>;

export const replyRequestSchema = z.strictObject({
  requestId: idSchema,
  conversationId: idSchema,
  persona: personaKeySchema,
  /** Required for the first message of a conversation, and ignored afterwards. */
  newConversation: z.strictObject({ private: z.boolean(), goalId: idSchema.nullable() }).optional(),
  action: replyActionSchema,
});
export type ReplyRequest = z.infer<typeof replyRequestSchema>;

/** Returns the id of the user message that the request `requestId` creates. */
export function deriveUserMessageId(requestId: string): string {
  return deriveId('user_message', requestId);
}

/** A reply with the records that change together with it. */
export const replyStateSchema = z.object({
  conversation: conversationSchema,
  message: messageSchema,
  credits: z.int(),
});
export type ReplyState = z.infer<typeof replyStateSchema>;

/**
 * Server-sent events of one reply: `started`, any number of deltas, then `finished`. If the
 * `finished` message is still `pending` (a media job) or `streaming` (a repeated request id whose
 * first request is running), the client polls `getReply`.
 */
export const replyEventSchema = z.discriminatedUnion('type', [
  replyStateSchema.extend({ type: z.literal('started'), userMessage: messageSchema.nullable() }),
  z.object({ type: z.literal('text'), delta: z.string() }),
  z.object({ type: z.literal('reasoning'), delta: z.string() }),
  replyStateSchema.extend({ type: z.literal('finished') }),
]);
export type ReplyEvent = z.infer<typeof replyEventSchema>;

/** Interval between SSE comment lines while no event is sent. */
export const REPLY_HEARTBEAT_INTERVAL_MS = 5_000;
