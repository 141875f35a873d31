import { buildFileName } from './fileName';

it.each([
  ['Résumé für Zoë', 'Résumé für Zoë.md'],
  ['../Q1/Q2: plan?\nDraft', 'Q1 Q2 plan Draft.md'],
  ['///', 'Keel.md'],
  ['🚀'.repeat(60), `${'🚀'.repeat(50)}.md`],
])('builds a file name from %j', (title, expected) => {
  expect(buildFileName(title, 'md')).toBe(expected);
});
