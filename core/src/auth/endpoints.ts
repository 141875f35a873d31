import { z } from 'zod';
import { defineEndpoint } from '../endpoint';
import { emptySchema } from '../primitives';
import { emailSchema, signInCodeSchema } from './signIn';

export const authEndpoints = {
  requestSignInCode: defineEndpoint({
    method: 'POST',
    path: '/auth/codes',
    request: z.strictObject({ email: emailSchema }),
    response: emptySchema,
  }),
  verifySignInCode: defineEndpoint({
    method: 'POST',
    path: '/auth/codes/verify',
    request: z.strictObject({ email: emailSchema, code: signInCodeSchema }),
    response: z.object({ customToken: z.string() }),
  }),
  /** Exchanges Google's authorization code, which needs the client secret, for an ID token. */
  exchangeGoogleCode: defineEndpoint({
    method: 'POST',
    path: '/auth/google/token',
    request: z.strictObject({
      code: z.string().regex(/^[ -~]{1,2048}$/, 'Expected an RFC 6749 authorization code'),
      codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/, 'Expected an RFC 7636 code verifier'),
    }),
    response: z.object({ idToken: z.string() }),
  }),
};
