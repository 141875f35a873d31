import { readFile } from 'node:fs/promises';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  SERVER_COLLECTION_NAMES,
  USER_COLLECTION_NAMES,
} from '@keel/functions/database/collections';
import { doc, getDoc, setDoc, setLogLevel } from 'firebase/firestore';
import { afterAll, describe, expect, it } from 'vitest';

setLogLevel('silent');

const environment = await initializeTestEnvironment({
  projectId: 'demo-rules',
  firestore: { rules: await readFile('firestore.rules', 'utf8') },
});
afterAll(() => environment.cleanup());

const DOCUMENT_PATHS = [
  'users/owner',
  ...USER_COLLECTION_NAMES.map((name) => `users/owner/${name}/record`),
  ...SERVER_COLLECTION_NAMES.map((name) => `${name}/record`),
];

describe.each([
  ['the owner', environment.authenticatedContext('owner').firestore()],
  ['another user', environment.authenticatedContext('other').firestore()],
  ['a guest', environment.unauthenticatedContext().firestore()],
])('direct Firestore access by %s', (_caller, firestore) => {
  it.each(DOCUMENT_PATHS)('cannot read %s', async (path) => {
    await expect(getDoc(doc(firestore, path))).rejects.toMatchObject({ code: 'permission-denied' });
  });

  it.each(DOCUMENT_PATHS)('cannot write %s', async (path) => {
    const write = setDoc(doc(firestore, path), { credits: 9_999, plan: 'pro', role: 'admin' });

    await expect(write).rejects.toMatchObject({ code: 'permission-denied' });
  });
});
