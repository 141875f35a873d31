import { describe, expect, it } from 'vitest';
import { getClientNetwork } from './clientNetwork';

describe('getClientNetwork', () => {
  it.each([
    ['192.0.2.1', '192.0.2.1'],
    ['::ffff:192.0.2.1', '192.0.2.1'],
    ['2001:db8:0:1::1', '32.1.13.184.0.0.0.1'],
    ['2001:db8:0:1:ffff::2', '32.1.13.184.0.0.0.1'],
    ['not-an-address', 'unknown'],
  ])('maps %s to %s', (ip, expectedNetwork) => {
    expect(getClientNetwork({ ip })).toBe(expectedNetwork);
  });
});
