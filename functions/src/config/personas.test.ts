import { expect, it } from 'vitest';
import { parseConfig } from './parseConfig';
import { PERSONAS, personasFileSchema } from './personas';

function parsePersonas(personas: unknown[]) {
  return parseConfig('personas.json', personasFileSchema, { sharedPrompt: 'Be honest.', personas });
}

it('names a persona that is missing', () => {
  expect(() => parsePersonas(PERSONAS.filter(({ key }) => key !== 'writer'))).toThrow(
    'personas.json: personas: expected 1 persona with key writer, found 0',
  );
});

it('names a prompt that is blank', () => {
  const [first, ...others] = PERSONAS;

  expect(() => parsePersonas([{ ...first, systemPrompt: ' ' }, ...others])).toThrow(
    'personas[0].systemPrompt',
  );
});

it.each(PERSONAS)('gives $key a tone for drift, distress and a return', ({ systemPrompt }) => {
  expect(systemPrompt).toMatch(/Raise drift.*(distress|hard time|hurting).*back after a gap/s);
});
