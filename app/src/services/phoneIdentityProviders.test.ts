import { authEndpoints } from '@keel/core';
import { openAuthSessionAsync, type WebBrowserAuthSessionResult } from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { stubEndpoint } from '../../testing/api';
import { phoneIdentityProviders } from './phoneIdentityProviders';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const openAuthSession = jest.mocked(openAuthSessionAsync);

function respondWith(parameters: Record<string, string>) {
  openAuthSession.mockImplementation(async (url) => {
    const state = new URL(url).searchParams.get('state') ?? '';
    return {
      type: 'success',
      url: `keel://oauth?${new URLSearchParams({ state, ...parameters })}`,
    };
  });
}

function getRequestParameter(name: string) {
  return new URL(openAuthSession.mock.lastCall?.[0] ?? '').searchParams.get(name);
}

it('redirects through the callback route and waits for the app URL', async () => {
  respondWith({ id_token: 'apple-token' });

  await phoneIdentityProviders.requestCredential('apple', 'client');

  expect(getRequestParameter('redirect_uri')).toBe('https://api.example.com/auth/callback');
  expect(openAuthSession.mock.lastCall?.[1]).toBe('keel://oauth');
});

it("binds Apple's token to the hash of the credential's nonce", async () => {
  respondWith({ id_token: 'apple-token' });

  const credential = await phoneIdentityProviders.requestCredential('apple', 'client');

  const { idToken, nonce } = credential?.toJSON() as { idToken: string; nonce: string };
  expect(idToken).toBe('apple-token');
  expect(getRequestParameter('nonce')).toBe(createHash('sha256').update(nonce).digest('hex'));
});

it("exchanges Google's code with the verifier of the PKCE challenge", async () => {
  respondWith({ code: 'google-code' });
  const exchangeCode = stubEndpoint(authEndpoints.exchangeGoogleCode, () => ({ idToken: 'token' }));

  const credential = await phoneIdentityProviders.requestCredential('google', 'client');

  const codeVerifier = exchangeCode.mock.lastCall?.[0].codeVerifier ?? '';
  expect(getRequestParameter('code_challenge')).toBe(
    createHash('sha256').update(codeVerifier).digest('base64url'),
  );
  expect(credential?.toJSON()).toMatchObject({ providerId: 'google.com', idToken: 'token' });
});

it('returns null when the browser is closed', async () => {
  openAuthSession.mockResolvedValue({ type: 'cancel' } as WebBrowserAuthSessionResult);

  expect(await phoneIdentityProviders.requestCredential('google', 'client')).toBeNull();
});

it.each([
  ['apple', 'user_cancelled_authorize'],
  ['google', 'access_denied'],
] as const)('returns null when %s reports %s', async (provider, error) => {
  respondWith({ error });

  expect(await phoneIdentityProviders.requestCredential(provider, 'client')).toBeNull();
});

it('rejects a response with another state', async () => {
  respondWith({ state: 'other', id_token: 'apple-token' });

  await expect(phoneIdentityProviders.requestCredential('apple', 'client')).rejects.toThrow(
    'Authorization response is invalid',
  );
});
