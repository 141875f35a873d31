import { generateKeyPairSync } from 'node:crypto';
import { cert, initializeApp } from 'firebase-admin/app';
import { getStorage } from 'firebase-admin/storage';
import { describe, expect, it } from 'vitest';
import { createCloudMediaStore } from './cloudMediaStore';

// With a private key the SDK signs locally, so these tests send no request.
const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const credential = cert({
  projectId: 'demo-keel',
  clientEmail: 'functions@example.com',
  privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
});
const store = createCloudMediaStore(getStorage(initializeApp({ credential })).bucket('keel-files'));

describe('getUrl', () => {
  it('addresses the object of the key', async () => {
    const url = new URL(await store.getUrl('users/a/files/b'));

    expect(url.pathname).toBe('/keel-files/users/a/files/b');
  });

  it('signs the address for one hour', async () => {
    const url = new URL(await store.getUrl('users/a/files/b'));

    expect(Number(url.searchParams.get('X-Goog-Expires'))).toBeCloseTo(3_600, -2);
  });
});
