import { z } from 'zod';
import type { TemplateField } from './template';

/** The text of each field, by key. */
export type TemplateValues = Record<string, string>;

const MAX_LENGTH_BY_FIELD_TYPE = { text: 500, longtext: 40_000, choice: 500 };

/** Returns the schema of a template's form. It does not trim, so values stay as typed. */
export function createTemplateValuesSchema(
  fields: readonly TemplateField[],
): z.ZodType<TemplateValues, TemplateValues> {
  return z.object(Object.fromEntries(fields.map((field) => [field.key, createValueSchema(field)])));
}

function createValueSchema({ type, required }: TemplateField): z.ZodString {
  const maxLength = MAX_LENGTH_BY_FIELD_TYPE[type];
  const schema = z
    .string()
    .max(maxLength, `Keep this to ${maxLength.toLocaleString('en-US')} characters.`);
  if (!required) return schema;
  return schema.regex(
    /\S/,
    type === 'choice' ? 'Choose one to continue.' : 'Fill this in to continue.',
  );
}
