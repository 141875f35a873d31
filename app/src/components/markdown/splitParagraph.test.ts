import { splitParagraph } from './splitParagraph';

const OPENING = 'word '.repeat(400);

describe('splitParagraph', () => {
  it('keeps a paragraph of up to 2,000 characters whole', () => {
    expect(splitParagraph('Short one. '.repeat(180))).toHaveLength(1);
  });

  it.each([
    ['a sentence', 'ends. ', 'Next one'],
    ['a Chinese sentence', '完。', '下一句'],
    ['bold text', '**One. Two** end. ', 'Next'],
    ['inline code', '`one. two` end. ', 'Next'],
    ['a link', '[One. Two](https://example.com) end. ', 'Next'],
    ['text that resembles a list', 'end. 1. - end. ', 'Next'],
  ])('splits a long paragraph after %s', (_name, ending, lastPart) => {
    expect(splitParagraph(OPENING + ending + lastPart)).toEqual([OPENING + ending, lastPart]);
  });

  it('splits between words when no sentence ends within 4,000 characters', () => {
    const parts = splitParagraph('word '.repeat(1_000));

    expect(parts).toEqual(['word '.repeat(801), 'word '.repeat(199)]);
  });
});
