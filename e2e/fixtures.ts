import { randomUUID } from 'node:crypto';
import { memoryEndpoints } from '@keel/core';
import { test as base, expect, type Locator, type Page } from '@playwright/test';
import { initializeApp as initializeAdminApp } from 'firebase-admin/app';
import { getAuth as getAdminAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import { FIREBASE_OPTIONS, PROJECT_ID } from '../dev/addresses';
import { createInboxClient, type InboxClient } from '../dev/fakes/inbox';
import { createFakeMediaStoreClient } from '../dev/fakes/mediaStore/fakeMediaStoreClient';
import { createFakeModelClient } from '../dev/fakes/model/fakeModelClient';
import { createAccount, type SignedInClient } from '../dev/functions/accounts';
import { createIpAddress } from '../dev/functions/apiClient';
import { TEST_ADDRESSES } from '../dev/stack/testStack';

export { expect };

/** A background job can wait for the Functions emulator to start a process. */
export const JOB_TIMEOUT_MS = 60_000;

const adminApp = initializeAdminApp({ projectId: PROJECT_ID }, 'e2e');
export const adminAuth = getAdminAuth(adminApp);
export const firestore = getFirestore(adminApp);

const clientAuth = getAuth(initializeApp(FIREBASE_OPTIONS));
connectAuthEmulator(clientAuth, TEST_ADDRESSES.authUrl, { disableWarnings: true });

export const model = createFakeModelClient(TEST_ADDRESSES.fakesUrl);
export const media = createFakeMediaStoreClient(TEST_ADDRESSES.fakesUrl);
export const inbox: InboxClient = createInboxClient(TEST_ADDRESSES.fakesUrl);

/** Returns a string that selects one test's requests at the shared fake model. */
export function createMarker(): string {
  return randomUUID().slice(0, 8);
}

/** Stores the session of `userId` in the browser, as a completed sign-in does. */
export async function storeSession(page: Page, userId: string): Promise<void> {
  const customToken = await adminAuth.createCustomToken(userId);
  const { user } = await signInWithCustomToken(clientAuth, customToken);
  const entries = {
    [`firebase:authUser:${FIREBASE_OPTIONS.apiKey}:[DEFAULT]`]: JSON.stringify(user),
    session: JSON.stringify({ userId, isSignedIn: true }),
    sessionFixture: userId,
  };
  await page.context().addInitScript((entries) => {
    if (window !== window.top || localStorage.getItem('sessionFixture')) return;
    for (const [key, value] of Object.entries(entries)) localStorage.setItem(key, value);
  }, entries);
}

/**
 * Cuts or restores the app's connection. The preview itself stays loadable, as an installed app
 * does, so a reload while offline is a cold start.
 */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  const { apiUrl, authUrl, fakesUrl } = TEST_ADDRESSES;
  for (const url of [apiUrl, authUrl, fakesUrl]) {
    if (isOffline) await page.route(`${url}/**`, (route) => route.abort('internetdisconnected'));
    else await page.unroute(`${url}/**`);
  }
  await page.evaluate((isOffline) => {
    sessionStorage.setItem('isOffline', String(isOffline));
    window.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
    Reflect.get(navigator, 'connection')?.dispatchEvent(new Event('change'));
  }, isOffline);
}

export function readStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
}

export async function listMemoryTexts(account: SignedInClient): Promise<string[]> {
  const { items } = await account.call(memoryEndpoints.listMemoryItems, {});
  return items.map(({ text }) => text);
}

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function openDrawerItem(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name: 'Open menu' }).click();
  await page.getByRole('navigation').getByRole('button', { name }).click();
}

export const test = base.extend<{ account: SignedInClient }>({
  extraHTTPHeaders: ({ extraHTTPHeaders }, use) =>
    use({ ...extraHTTPHeaders, 'X-Forwarded-For': createIpAddress() }),

  async page({ page }, use) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await page.addInitScript(() => {
      if (window !== window.top) return;
      Object.defineProperty(navigator, 'onLine', {
        get: () => sessionStorage.getItem('isOffline') !== 'true',
      });
    });
    await use(page);
    expect(uncaughtErrors).toEqual([]);
  },

  /** A new account with 500 credits that is signed in when the test opens the app. */
  async account({ page }, use) {
    const client = await createAccount(adminAuth, TEST_ADDRESSES.apiUrl);
    await storeSession(page, client.userId);
    await use(client);
  },
});
