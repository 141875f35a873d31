import type {
  IdentityProviderName,
  IdentityProviders,
} from '@keel/app/src/services/identityProviders';
import { OAuthProvider } from 'firebase/auth';
import { create } from 'zustand';

export type PromptResult =
  { outcome: 'success'; email: string } | { outcome: 'cancel' | 'failure' };

interface PromptRequest {
  provider: IdentityProviderName;
  resolve(result: PromptResult): void;
}

/** Holds the request that `IdentityPrompt` shows. */
export const usePromptStore = create<{ request: PromptRequest | null }>(() => ({ request: null }));

/** Replaces Apple and Google: the Auth emulator accepts JSON claims as a provider's ID token. */
export const emulatorIdentityProviders: IdentityProviders = {
  async requestCredential(provider) {
    const result = await new Promise<PromptResult>((resolve) =>
      usePromptStore.setState({ request: { provider, resolve } }),
    );
    usePromptStore.setState({ request: null });
    if (result.outcome === 'cancel') return null;
    const idToken =
      result.outcome === 'success'
        ? JSON.stringify({ sub: result.email, email: result.email, email_verified: true })
        : 'invalid-token';
    return new OAuthProvider(`${provider}.com`).credential({ idToken });
  },
};
