import { idSchema, personaKeySchema, toolRequestSchema } from '@keel/core';
import { z } from 'zod';

/** A deep link can carry any query parameter, so an invalid value is dropped. */
export const chatParamsSchema = z.object({
  conversationId: idSchema.optional().catch(undefined),
  goalId: idSchema.optional().catch(undefined),
  persona: personaKeySchema.optional().catch(undefined),
  text: z.string().optional().catch(undefined),
  toolRequest: toolRequestSchema.optional().catch(undefined),
});

export type ChatParams = z.output<typeof chatParamsSchema>;
