import { z } from 'zod';
import { personaKeySchema } from '../chat/persona';
import { toolRequestSchema } from '../tools/toolRequest';
import { findPlaceholderKeys } from './placeholders';

const labelSchema = z.string().trim().min(1);

const commonFieldShape = {
  key: z.string().regex(/^[a-zA-Z]\w*$/, 'Expected a letter followed by letters, digits or _'),
  label: labelSchema,
  required: z.boolean(),
};

const templateFieldSchema = z.discriminatedUnion('type', [
  z.strictObject({
    ...commonFieldShape,
    type: z.enum(['text', 'longtext']),
    /** Shown in the empty input. */
    example: labelSchema.optional(),
  }),
  z.strictObject({
    ...commonFieldShape,
    type: z.literal('choice'),
    options: z.array(labelSchema).min(2),
  }),
]);
export type TemplateField = z.infer<typeof templateFieldSchema>;

export const templateSchema = z
  .strictObject({
    id: z.string().regex(/^[a-z0-9-]+$/, 'Expected lower-case letters, digits and hyphens'),
    category: labelSchema,
    title: labelSchema,
    description: labelSchema,
    /** Ionicons glyph name. */
    icon: labelSchema,
    persona: personaKeySchema,
    /** The tool that the composer preselects. */
    toolRequest: toolRequestSchema.optional(),
    fields: z.array(templateFieldSchema).min(1),
    promptPattern: labelSchema,
  })
  .superRefine(({ fields, promptPattern }, context) => {
    const addIssue = (path: (string | number)[], message: string): void =>
      context.addIssue({ code: 'custom', path, message });
    const fieldKeys = fields.map(({ key }) => key);
    const placeholderKeys = findPlaceholderKeys(promptPattern);
    for (const key of placeholderKeys) {
      if (!fieldKeys.includes(key))
        addIssue(['promptPattern'], `placeholder {${key}} has no field`);
    }
    for (const [index, key] of fieldKeys.entries()) {
      const path = ['fields', index, 'key'];
      if (fieldKeys.indexOf(key) < index) addIssue(path, `duplicate key "${key}"`);
      if (!placeholderKeys.includes(key)) addIssue(path, `promptPattern has no {${key}}`);
    }
  });
export type Template = z.infer<typeof templateSchema>;
