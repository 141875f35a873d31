import { describe, expect, it } from 'vitest';
import { describeError } from './describeError';

describe('describeError', () => {
  it('holds the class, code and stack frames', () => {
    expect(describeError(Object.assign(new TypeError('Failed'), { code: 'ETLS' }))).toMatchObject({
      errorName: 'TypeError',
      errorCode: 'ETLS',
      stackFrames: expect.stringContaining('describeError.test.ts'),
    });
  });

  it.each(['zebra42', 'First line\nzebra42', 'Pasted trace\n    at zebra42 (main.js:1:1)'])(
    'omits the message %j',
    (message) => {
      expect(JSON.stringify(describeError(new Error(message)))).not.toContain('zebra42');
    },
  );

  it('omits a message that was replaced after the stack was captured', () => {
    const error = new Error('Rejected\nzebra42');
    error.message = `${error.stack?.length} characters`;

    expect(JSON.stringify(describeError(error))).not.toContain('zebra42');
  });
});
