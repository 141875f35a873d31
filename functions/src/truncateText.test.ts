import { describe, expect, it } from 'vitest';
import { truncateText } from './truncateText';

describe('truncateText', () => {
  it('returns text within the limit unchanged', () => {
    expect(truncateText('Launch', 6)).toBe('Launch');
  });

  it('counts the ellipsis toward the limit', () => {
    expect(truncateText('Launch the beta', 6)).toBe('Launc…');
  });

  it.each([4, 5, 6, 7, 8, 9, 10])(
    'drops a joined emoji that a limit of %i would split',
    (limit) => {
      expect(truncateText('ab👩‍👩‍👧 and more', limit)).toBe('ab…');
    },
  );
});
