import { authEndpoints, OAUTH_CALLBACK_PATH, OAUTH_RETURN_URL } from '@keel/core';
import { AuthRequest, Prompt, type AuthRequestConfig } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { GoogleAuthProvider, OAuthProvider, type AuthCredential } from 'firebase/auth';
import { callApi } from '../api/client';
import type { IdentityProviders } from './identityProviders';
import { getServices } from './services';

const APPLE_AUTHORIZATION_URL = 'https://appleid.apple.com/auth/authorize';
const GOOGLE_AUTHORIZATION_URL = 'https://accounts.google.com/o/oauth2/v2/auth';
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

export const phoneIdentityProviders: IdentityProviders = {
  requestCredential: (provider, clientId) =>
    provider === 'apple' ? requestAppleCredential(clientId) : requestGoogleCredential(clientId),
};

async function requestAppleCredential(clientId: string): Promise<AuthCredential | null> {
  const rawNonce = randomUUID();
  const request = createAuthRequest({
    clientId,
    scopes: ['email'],
    responseType: 'code id_token',
    usePKCE: false,
    extraParams: {
      response_mode: 'form_post',
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
    },
  });
  const idToken = await promptForParameter(request, APPLE_AUTHORIZATION_URL, 'id_token');
  if (idToken === null) return null;
  return new OAuthProvider('apple.com').credential({ idToken, rawNonce });
}

async function requestGoogleCredential(clientId: string): Promise<AuthCredential | null> {
  const request = createAuthRequest({
    clientId,
    scopes: ['openid', 'email', 'profile'],
    prompt: Prompt.SelectAccount,
  });
  const code = await promptForParameter(request, GOOGLE_AUTHORIZATION_URL, 'code');
  if (code === null) return null;
  const codeVerifier = request.codeVerifier ?? '';
  const { idToken } = await callApi(authEndpoints.exchangeGoogleCode, { code, codeVerifier });
  return GoogleAuthProvider.credential(idToken);
}

function createAuthRequest(config: Omit<AuthRequestConfig, 'redirectUri'>): AuthRequest {
  return new AuthRequest({ ...config, redirectUri: getServices().apiUrl + OAUTH_CALLBACK_PATH });
}

/** Opens the provider's page and returns one parameter of its response, or null on cancellation. */
async function promptForParameter(
  request: AuthRequest,
  authorizationEndpoint: string,
  parameterName: string,
): Promise<string | null> {
  // Apple documents a space as %20, where the library writes a plus sign.
  const url = (await request.makeAuthUrlAsync({ authorizationEndpoint })).replaceAll('+', '%20');
  // promptAsync would wait for redirectUri, but the callback route redirects on to the app's URL.
  const browserResult = await openAuthSessionAsync(url, OAUTH_RETURN_URL);
  if (browserResult.type !== 'success') return null;

  const result = request.parseReturnUrl(browserResult.url);
  if (result.type === 'error' && CANCELLATION_ERRORS.includes(result.params.error ?? '')) {
    return null;
  }
  const value = result.type === 'success' ? result.params[parameterName] : undefined;
  if (!value) throw new Error(`Authorization response is invalid or has no ${parameterName}`);
  return value;
}
