import { randomUUID } from 'node:crypto';
import { accountEndpoints, authEndpoints } from '@keel/core';
import { exchangeCustomToken } from '../../../functions/accounts';
import { ApiClient } from '../../../functions/apiClient';
import type { TestServer } from '../../testServer';

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export async function readLatestCode(server: TestServer, email: string) {
  const mails = await server.inbox.listMails(email);
  const code = mails.at(-1)?.text.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`No code was delivered to ${email}`);
  return code;
}

export async function requestCode(server: TestServer, email = createEmail()) {
  await server.createGuestClient().call(authEndpoints.requestSignInCode, { email });
  const code = await readLatestCode(server, email);
  return { email, code, wrongCode: code === '000000' ? '111111' : '000000' };
}

export function verifyCode(server: TestServer, email: string, code: string) {
  return server.createGuestClient().call(authEndpoints.verifySignInCode, { email, code });
}

export async function signInWithCode(server: TestServer, email: string, code: string) {
  const { customToken } = await verifyCode(server, email, code);
  const client = new ApiClient(server.url, await exchangeCustomToken(customToken));
  return client.call(accountEndpoints.createUser, { timeZone: 'UTC' });
}
