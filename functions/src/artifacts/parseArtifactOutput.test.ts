import { describe, expect, it } from 'vitest';
import { parseArtifactOutput } from './parseArtifactOutput';

const PAGE = '<!DOCTYPE html>\n<html><body>Hi</body></html>';

describe('parseArtifactOutput', () => {
  it('separates the header from the content', () => {
    const output = 'Title: Totals\r\nLanguage: Python\r\nNote: Run it.\r\n---\r\nprint(1)';

    expect(parseArtifactOutput('code', output)).toEqual({
      title: 'Totals',
      language: 'python',
      note: 'Run it.',
      content: 'print(1)',
    });
  });

  it('reads bold labels without a separator', () => {
    expect(parseArtifactOutput('document', '**Title:** Plan\n\n# Plan')).toMatchObject({
      title: 'Plan',
      content: '# Plan',
    });
  });

  it('keeps lines after the separator that look like a header', () => {
    const content = '---\ntitle: Post\nlanguage: en';

    expect(parseArtifactOutput('code', `Title: Config\n---\n${content}`).content).toBe(content);
  });

  it('keeps the first lines of content without a header that look like one', () => {
    const content = 'title: Post\nlanguage: en\nbody: Text';

    expect(parseArtifactOutput('code', content).content).toBe(content);
  });

  it.each([
    ['code', '```python\nprint(1)\n```', 'print(1)'],
    ['document', '```markdown\n# Plan\n```', '# Plan'],
    ['document', '````md\n# Plan\n```sh\nls\n```\n````', '# Plan\n```sh\nls\n```'],
    ['website', `Here it is:\n\`\`\`html\n${PAGE}\n\`\`\`\nEnjoy!`, PAGE],
  ] as const)('removes the wrapper around a %s', (kind, output, content) => {
    expect(parseArtifactOutput(kind, output).content).toBe(content);
  });

  it.each(['```sh\nls\n```', '```md\n# One\n```\n\nThen:\n\n```md\n# Two\n```'])(
    'keeps the code blocks of the document %j',
    (content) => {
      expect(parseArtifactOutput('document', content).content).toBe(content);
    },
  );
});
