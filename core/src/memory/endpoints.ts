import { z } from 'zod';
import { defineEndpoint } from '../endpoint';
import { LIMITS } from '../limits';
import { createPageSchema, emptySchema, idSchema, pageCursorSchema } from '../primitives';
import { listedMemoryItemSchema, memoryContentSchema, memoryItemSchema } from './records';

const itemRequestSchema = z.strictObject({ itemId: idSchema });
const contentRequestSchema = itemRequestSchema.extend(memoryContentSchema.shape);

export const memoryEndpoints = {
  /** Lists the pinned items, then the others by `updatedAt`, newest first. */
  listMemoryItems: defineEndpoint({
    method: 'GET',
    path: '/memory',
    request: z.strictObject({ cursor: pageCursorSchema }),
    response: createPageSchema(listedMemoryItemSchema),
  }),
  /**
   * Lists the items in which each word of `query` starts a word. It is a POST because request logs
   * hold URLs, and `query` is user content.
   */
  searchMemoryItems: defineEndpoint({
    method: 'POST',
    path: '/memory/search',
    request: z.strictObject({
      query: z.string().max(LIMITS.memoryTextLength),
      cursor: idSchema.optional(),
    }),
    response: createPageSchema(listedMemoryItemSchema),
  }),
  /** The app generates `itemId`, so a repeated request creates one item. */
  createMemoryItem: defineEndpoint({
    method: 'PUT',
    path: '/memory/:itemId',
    request: contentRequestSchema,
    response: memoryItemSchema,
  }),
  updateMemoryItem: defineEndpoint({
    method: 'PATCH',
    path: '/memory/:itemId',
    request: contentRequestSchema,
    response: memoryItemSchema,
  }),
  setMemoryItemPinned: defineEndpoint({
    method: 'PUT',
    path: '/memory/:itemId/pinned',
    request: itemRequestSchema.extend({ pinned: z.boolean() }),
    response: memoryItemSchema,
  }),
  deleteMemoryItem: defineEndpoint({
    method: 'DELETE',
    path: '/memory/:itemId',
    request: itemRequestSchema,
    response: emptySchema,
  }),
  deleteAllMemoryItems: defineEndpoint({
    method: 'DELETE',
    path: '/memory',
    request: emptySchema,
    response: emptySchema,
  }),
};
