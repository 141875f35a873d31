import fc from 'fast-check';
import { createBlockSplitter } from './blockSplitter';
import * as markdownParser from './markdownParser';

const LINES = [
  '',
  '',
  'Text',
  '# Heading',
  '#hashtag',
  '===',
  '---',
  '- item',
  '* item',
  '1. item',
  '7. item',
  '10 items',
  '  - nested',
  '  indented',
  '    code',
  '> quote',
  '```',
  '```js',
  '  ```',
  '````',
  '~~~',
  '| a | b |',
  '|---|---|',
  '|-x',
  'Text\r',
];

function splitAtOnce(text: string) {
  return createBlockSplitter()(text);
}

describe('createBlockSplitter', () => {
  it('gives the same blocks for streamed text as for the whole text', () => {
    const lines = fc.array(fc.constantFrom(...LINES), { maxLength: 14, size: 'max' });
    fc.assert(
      fc.property(lines, fc.integer({ min: 1, max: 9 }), (sourceLines, step) => {
        const text = sourceLines.join('\n');
        const splitBlocks = createBlockSplitter();

        for (let length = 0; length < text.length; length += step)
          splitBlocks(text.slice(0, length));

        expect(splitBlocks(text)).toEqual(splitAtOnce(text));
      }),
      { numRuns: 2_000, seed: 1 },
    );
  });

  it.each([
    ['prose', 'A sentence of a long reply.\n\n'.repeat(1_400)],
    ['a list', '- An item of a long list\n'.repeat(1_600)],
    ['a numbered list', '1. An item of a long list\n'.repeat(1_600)],
    ['an unclosed code block', '```js\n' + 'const total = price * 2;\n'.repeat(1_600)],
  ])('parses under 100 characters to append a word to 40 KB of %s', (_name, text) => {
    const splitBlocks = createBlockSplitter();
    splitBlocks(text);
    const parse = jest.spyOn(markdownParser, 'parseBlockTokens').mockClear();

    splitBlocks(`${text}word`);

    expect(parse.mock.calls.join('').length).toBeLessThan(100);
  });

  it('parses only the last part to append a word to a paragraph of 40 KB', () => {
    const text = 'A sentence of a long reply. '.repeat(1_450);
    const splitBlocks = createBlockSplitter();
    splitBlocks(text);
    const parse = jest.spyOn(markdownParser, 'parseBlockTokens').mockClear();

    splitBlocks(`${text}word`);

    expect(parse.mock.calls.join('').length).toBeLessThan(2_100);
  });

  it('gives the same parts for a streamed long paragraph as for the whole text', () => {
    const text = `# Title\n${'One **bold. Span** ends. - Two\nlines. '.repeat(200)}\n\nEnd`;
    const splitBlocks = createBlockSplitter();

    for (let length = 0; length < text.length; length += 7) splitBlocks(text.slice(0, length));

    expect(splitBlocks(text)).toEqual(splitAtOnce(text));
  });

  it('keeps the identity of final blocks', () => {
    const splitBlocks = createBlockSplitter();
    const [firstBlock] = splitBlocks('One\n\nTwo\n\nThree');

    expect(splitBlocks('One\n\nTwo\n\nThree four')[0]).toBe(firstBlock);
  });

  it('starts over when the text is replaced', () => {
    const splitBlocks = createBlockSplitter();
    splitBlocks('One\n\nTwo\n\nThree');

    expect(splitBlocks('Other')).toEqual([{ kind: 'text', source: 'Other' }]);
  });
});
