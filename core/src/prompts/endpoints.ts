import { z } from 'zod';
import { defineEndpoint } from '../endpoint';
import { createPageSchema, emptySchema, idSchema, pageCursorSchema } from '../primitives';
import { promptContentSchema, savedPromptSchema } from './records';

const promptRequestSchema = z.strictObject({ promptId: idSchema });

export const promptEndpoints = {
  /** Lists prompts by `createdAt`, newest first. */
  listSavedPrompts: defineEndpoint({
    method: 'GET',
    path: '/prompts',
    request: z.strictObject({ cursor: pageCursorSchema }),
    response: createPageSchema(savedPromptSchema),
  }),
  /** Creates or replaces a prompt. The app generates `promptId`, so a repeat creates one prompt. */
  savePrompt: defineEndpoint({
    method: 'PUT',
    path: '/prompts/:promptId',
    request: promptRequestSchema.extend(promptContentSchema.shape),
    response: savedPromptSchema,
  }),
  deleteSavedPrompt: defineEndpoint({
    method: 'DELETE',
    path: '/prompts/:promptId',
    request: promptRequestSchema,
    response: emptySchema,
  }),
};
