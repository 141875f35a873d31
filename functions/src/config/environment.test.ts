import { describe, expect, it } from 'vitest';
import { parseEnvironment } from './environment';

const REQUIRED_VARIABLES = {
  API_URL: 'https://api.example.com/',
  TERMS_URL: 'https://example.com/terms',
  PRIVACY_URL: 'https://example.com/privacy',
  HASH_KEY: 'k'.repeat(32),
  SMTP_HOST: 'smtp.example.com',
  SMTP_USER: 'keel',
  SMTP_PASSWORD: 'password',
  MAIL_FROM: 'hello@example.com',
  BILLING_WEBHOOK_SECRET: btoa('s'.repeat(24)),
};

describe('parseEnvironment', () => {
  it('needs only the required variables', () => {
    expect(parseEnvironment(REQUIRED_VARIABLES)).toMatchObject({
      API_URL: 'https://api.example.com',
      SMTP_PORT: 465,
    });
  });

  it.each(Object.keys(REQUIRED_VARIABLES))('names an empty %s as missing', (name) => {
    expect(() => parseEnvironment({ ...REQUIRED_VARIABLES, [name]: '' })).toThrow(
      `${name}: missing`,
    );
  });

  it.each([
    [{ SMTP_PORT: '70000' }, 'SMTP_PORT: '],
    [{ SMTP_PASSWORD: 1234 }, 'SMTP_PASSWORD: expected a string'],
    [{ APPLE_PRIVATE_KEY: 'AuthKey.p8' }, 'APPLE_PRIVATE_KEY: expected the text of a .p8 file'],
    [{ CHECKOUT_URL_IOS: 'https://example.com/checkout' }, 'BILLING_PORTAL_URL: missing'],
  ])('names the cause in %j', (variables, expectedMessage) => {
    expect(() => parseEnvironment({ ...REQUIRED_VARIABLES, ...variables })).toThrow(
      expectedMessage,
    );
  });
});
