import { describe, expect, it } from 'vitest';
import { createTemplateValuesSchema } from './templateValues';

const schema = createTemplateValuesSchema([
  { key: 'name', label: 'Name', type: 'text', required: true },
  { key: 'notes', label: 'Notes', type: 'longtext', required: false },
]);

describe('createTemplateValuesSchema', () => {
  it('rejects a whitespace-only required value', () => {
    expect(schema.safeParse({ name: '  ', notes: '' }).error?.issues).toMatchObject([
      { path: ['name'], message: 'Fill this in to continue.' },
    ]);
  });

  it('accepts an empty optional value and trims nothing', () => {
    expect(schema.parse({ name: ' Ada ', notes: '' })).toEqual({ name: ' Ada ', notes: '' });
  });

  it('names the length limit', () => {
    expect(
      schema.safeParse({ name: 'Ada', notes: 'a'.repeat(40_001) }).error?.issues,
    ).toMatchObject([{ path: ['notes'], message: 'Keep this to 40,000 characters.' }]);
  });
});
