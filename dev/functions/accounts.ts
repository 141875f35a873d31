import { randomUUID } from 'node:crypto';
import { accountEndpoints } from '@keel/core';
import axios from 'axios';
import type { Auth } from 'firebase-admin/auth';
import { ApiClient } from './apiClient';

export type SignedInClient = ApiClient & { userId: string; email: string; idToken: string };

export interface AccountOptions {
  email?: string;
  timeZone?: string;
}

/** Signs in to the Auth emulator with a custom token and returns the ID token. */
export async function exchangeCustomToken(customToken: string): Promise<string> {
  const emulatorUrl = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`;
  const { data } = await axios.post<{ idToken: string }>(
    `${emulatorUrl}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=demo`,
    { token: customToken, returnSecureToken: true },
  );
  return data.idToken;
}

/** Creates a verified Auth user that has no User record yet. */
export async function createAuthUser(
  auth: Auth,
  apiUrl: string,
  email = `${randomUUID()}@example.com`,
): Promise<SignedInClient> {
  const { uid } = await auth.createUser({ email, emailVerified: true });
  const idToken = await exchangeCustomToken(await auth.createCustomToken(uid));
  return Object.assign(new ApiClient(apiUrl, idToken), { userId: uid, email, idToken });
}

/** Creates an account with its signup grant. */
export async function createAccount(
  auth: Auth,
  apiUrl: string,
  { email, timeZone = 'UTC' }: AccountOptions = {},
): Promise<SignedInClient> {
  const client = await createAuthUser(auth, apiUrl, email);
  await client.call(accountEndpoints.createUser, { timeZone });
  return client;
}
