import type { OAuthClient } from '@keel/functions/services/oauthClient';

export const FAKE_CODE_VERIFIER = 'v'.repeat(43);

export interface FakeOAuthClient extends OAuthClient {
  revokedAppleTokens: string[];
}

/** Derives tokens from the code. Google's exchange accepts only `FAKE_CODE_VERIFIER`. */
export function createFakeOAuthClient(): FakeOAuthClient {
  const revokedAppleTokens: string[] = [];
  return {
    revokedAppleTokens,
    exchangeGoogleCode: async (code, codeVerifier) =>
      codeVerifier === FAKE_CODE_VERIFIER ? `id-token-${code}` : null,
    exchangeAppleCode: async (code) => ({
      appleUserId: code,
      refreshToken: `refresh-token-${code}`,
    }),
    async revokeAppleToken(refreshToken) {
      revokedAppleTokens.push(refreshToken);
    },
  };
}
