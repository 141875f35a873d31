import { z } from 'zod';
import { driftReasonSchema } from '../goals/records';
import { idSchema, instantSchema } from '../primitives';
import {
  artifactSummarySchema,
  attachmentSchema,
  mediaAssetSchema,
  sourceSchema,
} from '../tools/records';
import { toolSchema } from '../tools/toolRequest';
import { personaKeySchema } from './persona';
import { proposalSchema } from './proposal';

export const conversationSchema = z.object({
  id: idSchema,
  title: z.string(),
  /** Plain-text start of the latest message. Empty in a private conversation. */
  preview: z.string(),
  persona: personaKeySchema,
  private: z.boolean(),
  goalId: idSchema.nullable(),
  createdAt: instantSchema,
  lastMessageAt: instantSchema,
  /** Time from which a private conversation is unreadable. */
  expiresAt: instantSchema.nullable(),
  deletedAt: instantSchema.nullable(),
});
export type Conversation = z.infer<typeof conversationSchema>;

const replyFailureSchema = z.enum([
  'interrupted',
  'timeout',
  'overloaded',
  'refused',
  'no_sources',
  'artifact_incomplete',
  'no_tasks_found',
  'storage_failed',
  'stopped',
]);
export type ReplyFailure = z.infer<typeof replyFailureSchema>;

export const messageSchema = z.object({
  /** For a reply, the id of the request that created it. */
  id: idSchema,
  conversationId: idSchema,
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  tool: toolSchema,
  persona: personaKeySchema,
  /** `streaming` while a function generates the reply; `pending` while a media job runs. */
  status: z.enum(['pending', 'streaming', 'done', 'failed']),
  failure: replyFailureSchema.nullable(),
  /** Why the text of a `done` reply is incomplete. */
  truncation: z.enum(['stopped', 'length']).nullable(),
  /** Price of the request, which Retry and regenerate also cost. */
  price: z.int(),
  creditsCharged: z.int(),
  /** The reply that this one replaces if it completes. */
  replacesMessageId: idSchema.nullable(),
  reasoning: z.object({ text: z.string(), durationSec: z.int() }).nullable(),
  sources: z.array(sourceSchema),
  media: mediaAssetSchema.nullable(),
  artifact: artifactSummarySchema.nullable(),
  attachments: z.array(attachmentSchema),
  proposal: proposalSchema.nullable(),
  driftingGoals: z.array(z.object({ goalId: idSchema, reason: driftReasonSchema })),
  createdAt: instantSchema,
});
export type Message = z.infer<typeof messageSchema>;

/** The fields of a message that has no charge, failure or content besides its text. */
export const DEFAULT_MESSAGE_FIELDS = {
  failure: null,
  truncation: null,
  price: 0,
  creditsCharged: 0,
  replacesMessageId: null,
  reasoning: null,
  sources: [],
  media: null,
  artifact: null,
  attachments: [],
  proposal: null,
  driftingGoals: [],
} satisfies Partial<Message>;
