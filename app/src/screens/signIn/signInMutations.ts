import { authEndpoints, hasErrorCode } from '@keel/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { signInWithCredential, signInWithCustomToken } from 'firebase/auth';
import { useRef } from 'react';
import { callApi } from '../../api/client';
import { loadAppConfig } from '../../api/loadAppConfig';
import type { IdentityProviderName } from '../../services/identityProviders';
import { getServices } from '../../services/services';
import { signIn } from '../../session/session';

export function useProviderSignIn(): UseMutationResult<void, Error, IdentityProviderName> {
  return useMutation({ mutationFn: signInWithProvider });
}

export function useRequestCode(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: requestCode });
}

export function useCodeSignIn(email: string): UseMutationResult<void, Error, string> {
  // A code works once, so a retry after a later step has failed reuses the token that it gave.
  const verificationRef = useRef<{ code: string; customToken: string }>(null);
  return useMutation({
    async mutationFn(code: string) {
      if (verificationRef.current?.code !== code) {
        const response = await callApi(authEndpoints.verifySignInCode, { email, code });
        verificationRef.current = { code, ...response };
      }
      const { customToken } = verificationRef.current;
      await signIn((auth) => signInWithCustomToken(auth, customToken));
    },
  });
}

async function signInWithProvider(provider: IdentityProviderName): Promise<void> {
  const clientId = (await loadAppConfig())[`${provider}ClientId`];
  if (!clientId) throw new Error(`Identity provider ${provider} is not configured`);
  const credential = await getServices().identityProviders.requestCredential(provider, clientId);
  if (credential) await signIn((auth) => signInWithCredential(auth, credential));
}

async function requestCode(email: string): Promise<void> {
  try {
    await callApi(authEndpoints.requestSignInCode, { email });
  } catch (error) {
    // The code that was sent seconds ago is still valid, so the user continues with it.
    if (!hasErrorCode(error, 'code_resend_too_soon')) throw error;
  }
}
