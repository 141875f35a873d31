import { z } from 'zod';
import type { TemplateField } from './template';

/** The text of each field, by key. */
export type TemplateValues = Record<string, string>;

const MAX_LENGTH_BY_FIELD_TYPE = { text: 500, longtext: 40_000, choice: 500 };

/** A required choice starts on its first option. Every other field starts empty. */
export function createInitialTemplateValues(fields: readonly TemplateField[]): TemplateValues {
  return Object.fromEntries(
    fields.map((field) => {
      const firstOption = field.type === 'choice' && field.required ? field.options[0] : undefined;
      return [field.key, firstOption ?? ''];
    }),
  );
}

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
  return required ? schema.regex(/\S/, 'Fill this in to continue.') : schema;
}
