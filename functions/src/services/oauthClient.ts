export interface AppleGrant {
  /** Apple's id of the user, which Firebase Auth stores as the provider's uid. */
  appleUserId: string;
  refreshToken: string;
}

/** The requests to Google and Apple that need the operator's client secrets. */
export interface OAuthClient {
  /** Returns Google's ID token, or null when Google rejects `code` or `codeVerifier`. */
  exchangeGoogleCode(code: string, codeVerifier: string): Promise<string | null>;
  exchangeAppleCode(code: string): Promise<AppleGrant>;
  revokeAppleToken(refreshToken: string): Promise<void>;
}
