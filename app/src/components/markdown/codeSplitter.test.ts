import fc from 'fast-check';
import { createCodeSplitter } from './codeSplitter';

const codeArbitrary = fc
  .array(fc.constantFrom('', 'a = 1', '"""', '/*', '*/', '`'), { maxLength: 150, size: 'max' })
  .map((lines) => lines.join('\n'));

describe('createCodeSplitter', () => {
  it('keeps every line', () => {
    fc.assert(
      fc.property(codeArbitrary, (code) => createCodeSplitter()(code).join('\n') === code),
      { seed: 1 },
    );
  });

  it('gives the same chunks for streamed code as for the whole code', () => {
    fc.assert(
      fc.property(codeArbitrary, (code) => {
        const splitCode = createCodeSplitter();

        for (let length = 0; length < code.length; length += 3) splitCode(code.slice(0, length));

        expect(splitCode(code)).toEqual(createCodeSplitter()(code));
      }),
      { seed: 1 },
    );
  });

  it('keeps a multiline string in one chunk', () => {
    const docstring = `"""\n${'text\n'.repeat(20)}"""`;

    expect(createCodeSplitter()(`${docstring}\npass`)).toEqual([docstring, 'pass']);
  });
});
