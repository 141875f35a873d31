import { expect, it } from 'vitest';
import { createKeyedHash } from './keyedHash';

it('hashes one code differently under two keys', () => {
  const [firstHash, secondHash] = ['first', 'second'].map((HASH_KEY) =>
    createKeyedHash({ environment: { HASH_KEY } }, '123456'),
  );

  expect(firstHash).not.toBe(secondHash);
});
