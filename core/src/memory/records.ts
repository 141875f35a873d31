import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, instantSchema, textSchema } from '../primitives';

export const memoryKindSchema = z.enum(['goal', 'project', 'preference', 'fact']);
export type MemoryKind = z.infer<typeof memoryKindSchema>;

/** The fields of a MemoryItem that the user can edit. */
export const memoryContentSchema = z.strictObject({
  kind: memoryKindSchema,
  text: textSchema
    .min(1, 'Write what Keel should remember.')
    .max(LIMITS.memoryTextLength, `Keep it to ${LIMITS.memoryTextLength} characters.`),
});
export type MemoryContent = z.infer<typeof memoryContentSchema>;

export const memoryItemSchema = z.object({
  id: idSchema,
  kind: memoryKindSchema,
  text: z.string(),
  pinned: z.boolean(),
  /** Author of `text`. Extraction overwrites only `extracted` items. */
  origin: z.enum(['extracted', 'added', 'edited']),
  sourceMessageId: idSchema.nullable(),
  sourceConversationId: idSchema.nullable(),
  updatedAt: instantSchema,
});
export type MemoryItem = z.infer<typeof memoryItemSchema>;

export const listedMemoryItemSchema = memoryItemSchema.extend({
  /** Null when the item has no source conversation, or that conversation was deleted. */
  sourceConversationTitle: z.string().nullable(),
});
export type ListedMemoryItem = z.infer<typeof listedMemoryItemSchema>;
