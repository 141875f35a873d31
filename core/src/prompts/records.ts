import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, instantSchema, textSchema } from '../primitives';

const MAX_TITLE_LENGTH = 120;

/** The fields of a SavedPrompt that the user can edit. The server derives an empty `title`. */
export const promptContentSchema = z.strictObject({
  title: textSchema
    .max(MAX_TITLE_LENGTH, `Keep the title to ${MAX_TITLE_LENGTH} characters.`)
    .optional(),
  body: textSchema
    .min(1, 'Write the prompt you want to keep.')
    .max(LIMITS.messageLength, 'A prompt can hold up to 100,000 characters.'),
});
export type PromptContent = z.infer<typeof promptContentSchema>;

export const savedPromptSchema = z.object({
  id: idSchema,
  title: z.string(),
  body: z.string(),
  createdAt: instantSchema,
});
export type SavedPrompt = z.infer<typeof savedPromptSchema>;
