import { renderTemplatePrompt } from '@keel/core';
import { describe, expect, it } from 'vitest';
import { parseTemplateFiles, TEMPLATES } from './templates';

const topicField = { key: 'topic', label: 'Topic', type: 'text', required: true };
const template = {
  id: 'poem',
  category: 'Writing',
  title: 'Poem',
  description: 'Four lines',
  icon: 'book-outline',
  persona: 'writer',
  fields: [topicField],
  promptPattern: 'Write about {topic}.',
};

describe('parseTemplateFiles', () => {
  it.each([
    [{ promptPattern: '{topic} {tone}' }, '[0].promptPattern: placeholder {tone} has no field'],
    [{ promptPattern: 'Write.' }, '[0].fields[0].key: promptPattern has no {topic}'],
    [{ fields: [topicField, topicField] }, '[0].fields[1].key: duplicate key "topic"'],
    [{ fields: [{ ...topicField, type: 'choice' }] }, '[0].fields[0].options'],
    [{ persona: 'poet' }, '[0].persona'],
    [{ toolRequest: { tool: 'artifact' } }, '[0].toolRequest.kind'],
  ])('names the file and key for %j', (changes, expectedIssue) => {
    expect(() => parseTemplateFiles({ writing: [{ ...template, ...changes }] })).toThrow(
      `functions/config/templates/writing.json: ${expectedIssue}`,
    );
  });

  it('rejects an id that another file uses', () => {
    expect(() => parseTemplateFiles({ writing: [template], study: [template] })).toThrow(
      'functions/config/templates/study.json: [0].id: duplicate id "poem"',
    );
  });
});

describe('TEMPLATES', () => {
  it('holds at least 36 templates', () => {
    expect(TEMPLATES.length).toBeGreaterThanOrEqual(36);
  });

  it.each([
    'website-creator',
    'resume-builder',
    'logo-generator',
    'quiz-maker',
    'social-media-posts',
    'business-plan',
  ])('includes %s', (id) => {
    expect(TEMPLATES.map((candidate) => candidate.id)).toContain(id);
  });

  it.each(TEMPLATES)('renders $id without a dangling label from required values', (candidate) => {
    const requiredKeys = candidate.fields.filter((field) => field.required).map(({ key }) => key);
    const values = Object.fromEntries(requiredKeys.map((key) => [key, `<${key}>`]));

    const prompt = renderTemplatePrompt(candidate, values);

    expect(prompt).not.toMatch(/: *$(?!\n<)|\{\w+\}/m);
    expect(Object.values(values).filter((value) => !prompt.includes(value))).toEqual([]);
  });
});
