import type { AuthCredential } from 'firebase/auth';

export type IdentityProviderName = 'apple' | 'google';

export interface IdentityProviders {
  /** Shows the provider's sign-in page. Resolves to null when the user cancels. */
  requestCredential(
    provider: IdentityProviderName,
    clientId: string,
  ): Promise<AuthCredential | null>;
}
