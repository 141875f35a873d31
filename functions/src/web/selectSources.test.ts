import { describe, expect, it } from 'vitest';
import { selectSources } from './selectSources';

describe('selectSources', () => {
  it('lists an address that is cited twice once', () => {
    const citation = { title: 'Tides', url: 'https://example.com/tides' };

    expect(selectSources([citation, citation])).toMatchObject([citation]);
  });

  it('uses the host name when a citation has no title', () => {
    expect(selectSources([{ title: ' ', url: 'http://example.com/a' }])[0]?.title).toBe(
      'example.com',
    );
  });

  it.each(['javascript:void(0)', 'file:///notes.txt', 'keel://today', 'example.com', ''])(
    'drops the address "%s"',
    (url) => {
      expect(selectSources([{ title: 'Tides', url }])).toEqual([]);
    },
  );
});
