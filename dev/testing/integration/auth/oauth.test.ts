import { randomUUID } from 'node:crypto';
import { authEndpoints, deletionEndpoints } from '@keel/core';
import { revokeAppleToken } from '@keel/functions/auth/appleTokens';
import { describe, expect, it, vi } from 'vitest';
import { createFakeOAuthClient, FAKE_CODE_VERIFIER } from '../../../fakes/oauth/fakeOAuthClient';
import { startTestServer } from '../../testServer';

const oauthClient = createFakeOAuthClient();
const server = await startTestServer({ getServiceOverrides: () => ({ oauthClient }) });

function getCallback(query: string) {
  return fetch(`${server.url}/auth/callback?${query}`, { redirect: 'manual' });
}

function postCallback(fields: Record<string, string>) {
  const body = new URLSearchParams(fields);
  return fetch(`${server.url}/auth/callback`, { method: 'POST', body, redirect: 'manual' });
}

async function createAppleUser() {
  const appleUserId = randomUUID();
  await postCallback({ state: 's', code: appleUserId, id_token: 't' });
  const client = await server.createSignedInClient();
  const { userId } = client;
  await server.services.auth.updateUser(userId, {
    providerToLink: { providerId: 'apple.com', uid: appleUserId },
  });
  return { client, userId, refreshToken: `refresh-token-${appleUserId}` };
}

describe('OAuth callback', () => {
  it("forwards only Google's code and state, to the fixed app URL", async () => {
    const response = await getCallback('state=s&code=4%2Fc&id_token=t&redirect_uri=other');

    expect(response.headers.get('location')).toBe('keel://oauth?state=s&code=4%2Fc');
  });

  it("forwards Apple's ID token without its code", async () => {
    const response = await postCallback({ state: 's', code: 'c', id_token: 't', user: '{}' });

    expect(response.headers.get('location')).toBe('keel://oauth?state=s&id_token=t');
  });

  it('forwards a cancellation', async () => {
    const response = await postCallback({ state: 's', error: 'user_cancelled_authorize' });

    expect(response.headers.get('location')).toBe(
      'keel://oauth?state=s&error=user_cancelled_authorize',
    );
  });

  it("returns an error to the app when Apple's code exchange fails", async () => {
    vi.spyOn(oauthClient, 'exchangeAppleCode').mockRejectedValueOnce(new Error('timeout'));

    const response = await postCallback({ state: 's', code: 'c', id_token: 't' });

    expect(response.headers.get('location')).toBe('keel://oauth?state=s&error=server_error');
  });
});

describe('Google code exchange', () => {
  const exchangeCode = (codeVerifier: string) =>
    server.createGuestClient().call(authEndpoints.exchangeGoogleCode, { code: 'c', codeVerifier });

  it('returns the ID token', async () => {
    expect(await exchangeCode(FAKE_CODE_VERIFIER)).toEqual({ idToken: 'id-token-c' });
  });

  it('rejects a wrong verifier', async () => {
    await expect(exchangeCode('x'.repeat(43))).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});

describe('Apple token maintenance', () => {
  async function runMaintenanceAfter(duration) {
    server.clock.advance(duration);
    await server.runMaintenance();
  }

  it.each([
    [{ minutes: 59 }, 1],
    [{ minutes: 60 }, 0],
  ])('after %o leaves %i tokens of an abandoned sign-in', async (duration, expectedCount) => {
    const appleUserId = randomUUID();
    await postCallback({ state: 's', code: appleUserId, id_token: 't' });

    await runMaintenanceAfter(duration);

    const tokens = server.firestore.collection('appleTokens');
    expect((await tokens.where('appleUserId', '==', appleUserId).get()).size).toBe(expectedCount);
  });

  it('keeps the token of a completed sign-in until its account is deleted', async () => {
    const { client, refreshToken } = await createAppleUser();
    await runMaintenanceAfter({ hours: 1 });

    await client.call(deletionEndpoints.deleteAccount, {});
    await server.runJobs();

    expect(oauthClient.revokedAppleTokens).toContain(refreshToken);
  });
});

describe('revokeAppleToken', () => {
  it('revokes the stored token once, however often it runs', async () => {
    const { userId, refreshToken } = await createAppleUser();

    await revokeAppleToken(server.services, userId);
    await revokeAppleToken(server.services, userId);

    expect(oauthClient.revokedAppleTokens.filter((token) => token === refreshToken)).toHaveLength(
      1,
    );
  });

  it('keeps the token for a retry when Apple fails', async () => {
    const { userId, refreshToken } = await createAppleUser();
    vi.spyOn(oauthClient, 'revokeAppleToken').mockRejectedValueOnce(new Error('timeout'));
    await expect(revokeAppleToken(server.services, userId)).rejects.toThrow('timeout');

    await revokeAppleToken(server.services, userId);

    expect(oauthClient.revokedAppleTokens).toContain(refreshToken);
  });

  it('succeeds when the Auth user is already deleted', async () => {
    await expect(revokeAppleToken(server.services, 'deleted-user')).resolves.toBeUndefined();
  });
});
