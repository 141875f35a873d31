import { personaKeySchema, personaSchema, type PersonaKey } from '@keel/core';
import { keyBy } from 'es-toolkit';
import { z } from 'zod';
import personasFile from '../../config/personas.json';
import { parseConfig } from './parseConfig';

const promptSchema = z.string().trim().min(1);

export const personasFileSchema = z.strictObject({
  /** Rules that precede the `systemPrompt` of every persona. */
  sharedPrompt: promptSchema,
  personas: z
    .array(z.strictObject({ ...personaSchema.shape, systemPrompt: promptSchema }))
    .superRefine((personas, context) => {
      for (const key of personaKeySchema.options) {
        const count = personas.filter((persona) => persona.key === key).length;
        if (count !== 1) context.addIssue(`expected 1 persona with key ${key}, found ${count}`);
      }
    }),
});

const { sharedPrompt, personas } = parseConfig(
  'functions/config/personas.json',
  personasFileSchema,
  personasFile,
);

export const PERSONAS = personas;

const PERSONA_BY_KEY = keyBy(PERSONAS, ({ key }) => key);

export function buildPersonaPrompt(key: PersonaKey): string {
  const { name, systemPrompt } = PERSONA_BY_KEY[key];
  return [sharedPrompt, `Persona: ${name}`, systemPrompt].join('\n\n');
}
