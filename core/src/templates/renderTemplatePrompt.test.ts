import { describe, expect, it } from 'vitest';
import { renderTemplatePrompt } from './renderTemplatePrompt';

const fields = [
  { key: 'name', label: 'Name', type: 'text', required: true },
  { key: 'notes', label: 'Notes', type: 'longtext', required: false },
];

describe('renderTemplatePrompt', () => {
  it('replaces every occurrence of a placeholder', () => {
    const template = { fields, promptPattern: 'Greet {name}. Thank {name} for {notes}.' };

    expect(renderTemplatePrompt(template, { name: 'Ada', notes: 'tea' })).toBe(
      'Greet Ada. Thank Ada for tea.',
    );
  });

  it.each(['{name}', '{notes}', '$&', "$1 $$ $'", '  indented\n\n\n\nLabel:\n'])(
    'inserts %j as typed',
    (notes) => {
      const template = { fields, promptPattern: 'Notes: {notes}\nName: {name}' };

      expect(renderTemplatePrompt(template, { name: 'Ada', notes })).toBe(
        `Notes: ${notes}\nName: Ada`,
      );
    },
  );

  it.each([
    ['Name: {name}\nNotes: {notes}\nBe brief.', 'Name: Ada\nBe brief.'],
    ['Name: {name}\n\nNotes:\n{notes}\n\nBe brief.', 'Name: Ada\n\nBe brief.'],
    ['Details:\n- Notes: {notes}\n- Name: {name}', 'Details:\n- Name: Ada'],
    ['Greet {name}. Notes: {notes}. Be brief.', 'Greet Ada. Be brief.'],
    ['Write a poem. Notes (e.g. a mood): {notes}', 'Write a poem.'],
    ['Greet {name}, notes: {notes}.', 'Greet Ada.'],
    ['Greet {name} (notes: {notes}) warmly.', 'Greet Ada warmly.'],
    ['Notes: {notes} | Name: {name}', 'Name: Ada'],
  ])('removes the label of the empty field from %j', (promptPattern, expected) => {
    expect(renderTemplatePrompt({ fields, promptPattern }, { name: 'Ada' })).toBe(expected);
  });

  it('treats a whitespace-only value as empty', () => {
    const template = { fields, promptPattern: 'Name: {name}\nNotes: {notes}' };

    expect(renderTemplatePrompt(template, { name: 'Ada', notes: ' \n' })).toBe('Name: Ada');
  });
});
