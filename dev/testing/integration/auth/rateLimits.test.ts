import { accountEndpoints, authEndpoints } from '@keel/core';
import { describe, expect, it } from 'vitest';
import { FAKE_CODE_VERIFIER } from '../../../fakes/oauth/fakeOAuthClient';
import { startTestServer } from '../../testServer';
import { createEmail, requestCode, verifyCode } from './codeFixtures';

const server = await startTestServer();

async function requestCodes(email: string, count: number) {
  for (let index = 0; index < count; index++) {
    await requestCode(server, email);
    server.clock.advance({ seconds: 30 });
  }
}

async function createUserFrom(ipAddress: string) {
  const client = await server.createAuthUser();
  client.ipAddress = ipAddress;
  return client.call(accountEndpoints.createUser, { timeZone: 'UTC' });
}

describe('rate limits', () => {
  it('refuses the 11th code for one address in an hour', async () => {
    const email = createEmail();
    await requestCodes(email, 10);

    await expect(requestCode(server, email)).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('sends a code again once the hour has passed', async () => {
    const email = createEmail();
    await requestCodes(email, 10);
    server.clock.advance({ minutes: 55 });

    await requestCode(server, email);

    expect(await server.inbox.listMails(email)).toHaveLength(11);
  });

  it('refuses the 31st code from one IP in an hour', async () => {
    const guest = server.createGuestClient();
    const sendRequest = () => guest.call(authEndpoints.requestSignInCode, { email: createEmail() });
    for (let index = 0; index < 30; index++) await sendRequest();

    await expect(sendRequest()).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('refuses the 101st code attempt from one IP in an hour', async () => {
    const guest = server.createGuestClient();
    const input = { email: createEmail(), code: '123456' };
    for (let index = 0; index < 100; index++)
      await guest.send(authEndpoints.verifySignInCode, input);

    await expect(guest.call(authEndpoints.verifySignInCode, input)).rejects.toMatchObject({
      code: 'rate_limited',
    });
  });

  it('refuses the 61st OAuth exchange from one IP in an hour', async () => {
    const guest = server.createGuestClient();
    const input = { code: 'code', codeVerifier: FAKE_CODE_VERIFIER };
    for (let index = 0; index < 60; index++)
      await guest.call(authEndpoints.exchangeGoogleCode, input);

    await expect(guest.call(authEndpoints.exchangeGoogleCode, input)).rejects.toMatchObject({
      code: 'rate_limited',
    });
  });

  it('refuses the 21st new account from one IP in a day, whatever it claims to forward', async () => {
    for (let index = 0; index < 20; index++) await createUserFrom(`198.51.100.${index}, 192.0.2.1`);

    await expect(createUserFrom('192.0.2.1')).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('does not count sign-ins to an existing account as new accounts', async () => {
    const client = await server.createSignedInClient();
    const signIn = () => client.call(accountEndpoints.createUser, { timeZone: 'UTC' });
    for (let index = 0; index < 20; index++) await signIn();

    await expect(signIn()).resolves.toMatchObject({ isNew: false });
  });
});

describe('maintenance', () => {
  it.each(['signInCodes', 'rateCounters'])('deletes expired %s', async (collectionName) => {
    await requestCode(server);
    server.clock.advance({ days: 2 });

    await server.runMaintenance();

    expect((await server.firestore.collection(collectionName).get()).size).toBe(0);
  });

  it('keeps an unexpired code', async () => {
    const { email, code } = await requestCode(server);

    await server.runMaintenance();

    await expect(verifyCode(server, email, code)).resolves.toHaveProperty('customToken');
  });
});
