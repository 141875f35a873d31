import { jwtVerify, UnsecuredJWT } from 'jose';
import { generateKeyPairSync } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import type { Environment } from '../config/environment';
import { createHttpOAuthClient } from './httpOAuthClient';

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

const environment = {
  API_URL: 'https://api.example.com',
  GOOGLE_CLIENT_ID: 'google-client',
  GOOGLE_CLIENT_SECRET: 'google-secret',
  APPLE_CLIENT_ID: 'apple-client',
  APPLE_TEAM_ID: 'team',
  APPLE_KEY_ID: 'key',
  APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
} as Environment;

function createClient(responseBody: object, status = 200) {
  const sendRequest = vi.fn<typeof fetch>(async () => Response.json(responseBody, { status }));
  const getSentFields = () =>
    Object.fromEntries(sendRequest.mock.lastCall?.[1]?.body as URLSearchParams);
  return { client: createHttpOAuthClient(environment, sendRequest), getSentFields };
}

describe('createHttpOAuthClient', () => {
  it('names the variable that a configured provider lacks', () => {
    expect(() =>
      createHttpOAuthClient({ ...environment, APPLE_KEY_ID: undefined }, vi.fn()),
    ).toThrow('APPLE_CLIENT_ID requires APPLE_KEY_ID');
  });

  it("sends the PKCE verifier and the callback address with Google's code", async () => {
    const { client, getSentFields } = createClient({ id_token: 'token' });

    await client.exchangeGoogleCode('code', 'verifier');

    expect(getSentFields()).toEqual({
      client_id: 'google-client',
      client_secret: 'google-secret',
      grant_type: 'authorization_code',
      redirect_uri: 'https://api.example.com/auth/callback',
      code: 'code',
      code_verifier: 'verifier',
    });
  });

  it('returns null when Google rejects the code', async () => {
    const { client } = createClient({ error: 'invalid_grant' }, 400);

    expect(await client.exchangeGoogleCode('code', 'verifier')).toBeNull();
  });

  it('throws when Google rejects the client', async () => {
    const { client } = createClient({ error: 'invalid_client' }, 401);

    await expect(client.exchangeGoogleCode('code', 'verifier')).rejects.toThrow('invalid_client');
  });

  it("returns Apple's user id and refresh token", async () => {
    const idToken = new UnsecuredJWT({ sub: 'apple-user' }).encode();
    const { client } = createClient({ id_token: idToken, refresh_token: 'refresh' });

    expect(await client.exchangeAppleCode('code')).toEqual({
      appleUserId: 'apple-user',
      refreshToken: 'refresh',
    });
  });

  it("signs Apple's client secret with the operator's key", async () => {
    const { client, getSentFields } = createClient({});

    await client.revokeAppleToken('refresh');

    expect(await jwtVerify(getSentFields().client_secret ?? '', publicKey)).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'key' },
      payload: { iss: 'team', sub: 'apple-client', aud: 'https://appleid.apple.com' },
    });
  });

  it('throws when Apple refuses a revocation', async () => {
    const { client } = createClient({ error: 'invalid_client' }, 400);

    await expect(client.revokeAppleToken('refresh')).rejects.toThrow('returned 400');
  });
});
