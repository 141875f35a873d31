import { ApiError, OAUTH_CALLBACK_PATH } from '@keel/core';
import { decodeJwt, SignJWT } from 'jose';
import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import type { Environment } from '../config/environment';
import type { OAuthClient } from './oauthClient';

const REQUEST_TIMEOUT_MS = 8_000;
const APPLE_ORIGIN = 'https://appleid.apple.com';
const GOOGLE_TOKEN_URL = 'https://oauth2.googleapis.com/token';

const googleResponseSchema = z.union([
  z.object({ id_token: z.string() }),
  z.object({ error: z.string() }),
]);
const appleResponseSchema = z.object({ id_token: z.string(), refresh_token: z.string() });

const REQUIRED_VARIABLES_BY_CLIENT_ID = [
  ['GOOGLE_CLIENT_ID', ['GOOGLE_CLIENT_SECRET']],
  ['APPLE_CLIENT_ID', ['APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY']],
] as const;

/** Throws if `environment` has a provider's client id without that provider's other variables. */
export function createHttpOAuthClient(
  environment: Environment,
  sendRequest: typeof fetch = fetch,
): OAuthClient {
  for (const [clientIdName, requiredNames] of REQUIRED_VARIABLES_BY_CLIENT_ID) {
    const missingNames = requiredNames.filter((name) => !environment[name]);
    if (environment[clientIdName] && missingNames.length > 0) {
      throw new Error(`Invalid configuration: ${clientIdName} requires ${missingNames.join(', ')}`);
    }
  }

  const codeGrantFields = {
    grant_type: 'authorization_code',
    redirect_uri: environment.API_URL + OAUTH_CALLBACK_PATH,
  };

  function postForm(url: string, fields: Record<string, string>): Promise<Response> {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    return sendRequest(url, { method: 'POST', body: new URLSearchParams(fields), signal });
  }

  async function postAppleForm(path: string, fields: Record<string, string>): Promise<Response> {
    const clientFields = await createAppleClientFields(environment);
    const response = await postForm(APPLE_ORIGIN + path, { ...clientFields, ...fields });
    if (response.ok) return response;
    throw new ApiError('service_unavailable', `Apple's ${path} returned ${response.status}`);
  }

  return {
    async exchangeGoogleCode(code, codeVerifier) {
      const response = await postForm(GOOGLE_TOKEN_URL, {
        ...getGoogleClientFields(environment),
        ...codeGrantFields,
        code,
        code_verifier: codeVerifier,
      });
      const body = googleResponseSchema.parse(await response.json());
      if ('id_token' in body) return body.id_token;
      if (body.error === 'invalid_grant') return null;
      throw new ApiError('service_unavailable', `Google's token endpoint returned ${body.error}`);
    },

    async exchangeAppleCode(code) {
      const response = await postAppleForm('/auth/token', { ...codeGrantFields, code });
      const body = appleResponseSchema.parse(await response.json());
      // The ID token comes straight from Apple over TLS, so its signature needs no check.
      const appleUserId = z.string().parse(decodeJwt(body.id_token).sub);
      return { appleUserId, refreshToken: body.refresh_token };
    },

    async revokeAppleToken(refreshToken) {
      const fields = { token: refreshToken, token_type_hint: 'refresh_token' };
      await postAppleForm('/auth/revoke', fields);
    },
  };
}

function getGoogleClientFields(environment: Environment): Record<string, string> {
  const { GOOGLE_CLIENT_ID, GOOGLE_CLIENT_SECRET } = environment;
  if (!GOOGLE_CLIENT_ID || !GOOGLE_CLIENT_SECRET) {
    throw new ApiError('not_found', 'Google sign-in is not configured');
  }
  return { client_id: GOOGLE_CLIENT_ID, client_secret: GOOGLE_CLIENT_SECRET };
}

/** Apple's client secret is a short-lived JWT that the operator's private key signs. */
async function createAppleClientFields(environment: Environment): Promise<Record<string, string>> {
  const { APPLE_CLIENT_ID, APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY } = environment;
  if (!APPLE_CLIENT_ID || !APPLE_TEAM_ID || !APPLE_KEY_ID || !APPLE_PRIVATE_KEY) {
    throw new ApiError('not_found', 'Apple sign-in is not configured');
  }
  const clientSecret = await new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: APPLE_KEY_ID })
    .setIssuer(APPLE_TEAM_ID)
    .setSubject(APPLE_CLIENT_ID)
    .setAudience(APPLE_ORIGIN)
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(createPrivateKey(APPLE_PRIVATE_KEY));
  return { client_id: APPLE_CLIENT_ID, client_secret: clientSecret };
}
