import { z } from 'zod';

export const personaKeySchema = z.enum([
  'companion',
  'brutally_honest',
  'coding',
  'writer',
  'learning',
  'executive_assistant',
  'legal_advisor',
]);
export type PersonaKey = z.infer<typeof personaKeySchema>;

export const personaSchema = z.object({
  key: personaKeySchema,
  name: z.string().min(1),
  description: z.string().min(1),
  /** Ionicons glyph name. */
  icon: z.string().min(1),
});
export type Persona = z.infer<typeof personaSchema>;
