import { authEndpoints } from '@keel/core';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../testServer';
import {
  createEmail,
  readLatestCode,
  requestCode,
  signInWithCode,
  verifyCode,
} from './codeFixtures';

const server = await startTestServer();

describe('requesting a code', () => {
  it('responds identically whether or not an account exists', async () => {
    const { email } = await server.createSignedInClient();
    const guest = server.createGuestClient();

    const existing = await guest.send(authEndpoints.requestSignInCode, { email });
    const unknown = await guest.send(authEndpoints.requestSignInCode, { email: createEmail() });

    expect([existing.status, await existing.text()]).toEqual([200, '{}']);
    expect([unknown.status, await unknown.text()]).toEqual([200, '{}']);
  });

  it('sends different codes', async () => {
    const requests = await Promise.all(range(3).map(() => requestCode(server)));

    expect(new Set(requests.map(({ code }) => code)).size).toBeGreaterThan(1);
  });

  it('stores neither the code nor the address', async () => {
    const { email, code } = await requestCode(server);

    const { docs } = await server.firestore.collection('signInCodes').get();

    const storedValues = docs.flatMap((document) => [
      document.id,
      ...Object.values(document.data()),
    ]);
    expect(storedValues).not.toContain(code);
    expect(storedValues).not.toContain(email);
  });

  it.each(['', 'ana', 'ana@example', 'a@example.com,b@example.com', 'a@example.com\nBcc: b@x.co'])(
    'rejects the address %j and names the field',
    async (email) => {
      await expect(requestCode(server, email)).rejects.toMatchObject({
        code: 'invalid_request',
        message: expect.stringContaining('email'),
      });
    },
  );

  it('refuses a second code within 30 seconds', async () => {
    const { email } = await requestCode(server);
    server.clock.advance({ seconds: 29 });

    await expect(requestCode(server, email)).rejects.toMatchObject({
      code: 'code_resend_too_soon',
    });
  });

  it('sends a working second code after 30 seconds', async () => {
    const { email } = await requestCode(server);
    server.clock.advance({ seconds: 30 });

    const { code } = await requestCode(server, email);

    await expect(verifyCode(server, email, code)).resolves.toHaveProperty('customToken');
  });

  it('reports a mail failure without logging the address', async () => {
    const email = createEmail();
    await server.inbox.setRejecting(email, true);

    await expect(requestCode(server, email)).rejects.toMatchObject({ code: 'mail_unavailable' });
    expect(JSON.stringify(server.logEntries)).not.toContain(email);
  });

  it('allows an immediate retry after a mail failure', async () => {
    const email = createEmail();
    await server.inbox.setRejecting(email, true);
    await server.createGuestClient().send(authEndpoints.requestSignInCode, { email });
    await server.inbox.setRejecting(email, false);

    await requestCode(server, email);

    expect(await server.inbox.listMails(email)).toHaveLength(1);
  });
});

describe('verifying a code', () => {
  it('treats addresses that differ in case and surrounding spaces as one', async () => {
    const email = `ana-${createEmail()}`;
    const typedEmail = `${email.replace('ana', 'Ana').replace('example', 'Example')} `;
    await server.createGuestClient().call(authEndpoints.requestSignInCode, { email: typedEmail });

    const { user } = await signInWithCode(server, email, await readLatestCode(server, email));

    expect(user).toMatchObject({ email, credits: 500 });
  });

  it('reaches the existing account without a second grant', async () => {
    const client = await server.createSignedInClient();
    const { code } = await requestCode(server, client.email);

    const result = await signInWithCode(server, client.email, code);

    expect(result).toMatchObject({ isNew: false, user: { authId: client.userId, credits: 500 } });
  });

  it('accepts a code with spaces', async () => {
    const { email, code } = await requestCode(server);

    const result = verifyCode(server, email, ` ${code.slice(0, 3)} ${code.slice(3)}\n`);

    await expect(result).resolves.toHaveProperty('customToken');
  });

  it('accepts a code just under 10 minutes old', async () => {
    const { email, code } = await requestCode(server);
    server.clock.advance({ minutes: 9, seconds: 59 });

    await expect(verifyCode(server, email, code)).resolves.toHaveProperty('customToken');
  });

  it('rejects a code 10 minutes old', async () => {
    const { email, code } = await requestCode(server);
    server.clock.advance({ minutes: 10 });

    await expect(verifyCode(server, email, code)).rejects.toMatchObject({ code: 'code_expired' });
  });

  it('accepts a code once when two requests race', async () => {
    const { email, code } = await requestCode(server);

    const results = await Promise.allSettled(range(2).map(() => verifyCode(server, email, code)));

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('accepts the code after 4 wrong attempts', async () => {
    const { email, code, wrongCode } = await requestCode(server);
    for (let attempt = 0; attempt < 4; attempt++) {
      await expect(verifyCode(server, email, wrongCode)).rejects.toMatchObject({
        code: 'code_incorrect',
      });
    }

    await expect(verifyCode(server, email, code)).resolves.toHaveProperty('customToken');
  });

  it('invalidates the code after 5 parallel wrong attempts', async () => {
    const { email, code, wrongCode } = await requestCode(server);

    await Promise.allSettled(range(5).map(() => verifyCode(server, email, wrongCode)));

    await expect(verifyCode(server, email, code)).rejects.toMatchObject({
      code: 'code_attempt_limit',
    });
  });

  it('replaces an unverified Auth user instead of adopting its credentials', async () => {
    const { email, code } = await requestCode(server);
    const { uid } = await server.services.auth.createUser({ email, password: 'earlier-password' });

    const { user } = await signInWithCode(server, email, code);

    expect(user.authId).not.toBe(uid);
    expect((await server.services.auth.getUserByEmail(email)).providerData).toEqual([]);
  });
});
