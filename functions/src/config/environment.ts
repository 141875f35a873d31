import { createPrivateKey } from 'node:crypto';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { parseConfig } from './parseConfig';

const requiredString = z.string({
  error: ({ input }) => (input === undefined ? 'missing' : 'expected a string'),
});
const requiredUrl = requiredString.pipe(z.url({ protocol: /^https?$/ }));
const optionalUrl = requiredUrl.optional();

const environmentSchema = z
  .object({
    /** Public address of the `api` function, used in emailed links and OAuth redirects. */
    API_URL: requiredUrl.transform((url) => url.replace(/\/$/, '')),
    TERMS_URL: requiredUrl,
    PRIVACY_URL: requiredUrl,
    /** Key of the HMAC that protects sign-in codes and rate-limit identifiers. */
    HASH_KEY: requiredString.min(32),

    SMTP_HOST: requiredString,
    SMTP_PORT: z.coerce.number().int().min(1).max(65_535).default(465),
    SMTP_USER: requiredString,
    SMTP_PASSWORD: requiredString,
    MAIL_FROM: requiredString,

    GOOGLE_CLIENT_ID: z.string().optional(),
    GOOGLE_CLIENT_SECRET: z.string().optional(),
    APPLE_CLIENT_ID: z.string().optional(),
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_PRIVATE_KEY: z
      .string()
      .refine(isPrivateKey, 'expected the text of a .p8 file')
      .optional(),

    CHECKOUT_URL_IOS: optionalUrl,
    CHECKOUT_URL_ANDROID: optionalUrl,
    BILLING_PORTAL_URL: optionalUrl,
    BILLING_WEBHOOK_SECRET: requiredString.regex(
      /^(whsec_)?[A-Za-z0-9+/]{32,}={0,2}$/,
      'expected at least 24 bytes in base64, optionally after whsec_',
    ),
  })
  .refine(
    (variables) =>
      variables.BILLING_PORTAL_URL ||
      !(variables.CHECKOUT_URL_IOS || variables.CHECKOUT_URL_ANDROID),
    { path: ['BILLING_PORTAL_URL'], message: 'missing; required with a checkout address' },
  );

export type Environment = z.infer<typeof environmentSchema>;

/** Parses the deployment's variables. An empty value counts as missing. */
export function parseEnvironment(variables: Record<string, string | undefined>): Environment {
  const definedVariables = Object.entries(variables).filter(([, value]) => value);
  return parseConfig('the environment', environmentSchema, Object.fromEntries(definedVariables));
}

function isPrivateKey(pem: string): boolean {
  const [error] = attempt(() => createPrivateKey(pem));
  return error === null;
}
