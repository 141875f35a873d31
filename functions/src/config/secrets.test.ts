import { afterEach, describe, expect, it, vi } from 'vitest';
import { readVariables } from './secrets';

afterEach(() => vi.unstubAllEnvs());

describe('readVariables', () => {
  it('adds the secrets to the environment variables', () => {
    vi.stubEnv('SMTP_USER', 'keel');
    vi.stubEnv('KEEL_SECRETS', '{"SMTP_PASSWORD":"zebra42"}');

    expect(readVariables()).toMatchObject({ SMTP_USER: 'keel', SMTP_PASSWORD: 'zebra42' });
  });

  it('names a malformed secret without quoting it', () => {
    vi.stubEnv('KEEL_SECRETS', '{"SMTP_PASSWORD":zebra42}');

    expect(readVariables).toThrow(
      new Error('Invalid configuration: secret KEEL_SECRETS is missing or is not JSON'),
    );
  });
});
