import { accountEndpoints } from '@keel/core';
import type { Page } from '@playwright/test';
import { TEST_ADDRESSES } from '../dev/stack/testStack';
import { readLedger } from '../dev/testing/ledger';
import {
  adminAuth,
  createMarker,
  expect,
  firestore,
  inbox,
  openDrawerItem,
  readStorage,
  setOffline,
  test,
} from './fixtures';

function createEmail() {
  return `${createMarker()}@example.com`;
}

function getChatsHeading(page: Page) {
  return page.getByRole('heading', { name: 'Chats', exact: true });
}

function getEmailButton(page: Page) {
  return page.getByRole('button', { name: 'Continue with email' });
}

/** Requests a code for `typedEmail` and returns the delivered code. */
async function requestCode(page: Page, typedEmail: string) {
  await page.goto('/');
  await getEmailButton(page).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(typedEmail);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  const mails = await inbox.listMails(typedEmail.trim().toLowerCase());
  return mails.at(-1)?.subject.match(/\d{6}/)?.[0] ?? '';
}

async function signUpWithEmail(page: Page, typedEmail: string) {
  const code = await requestCode(page, typedEmail);
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByRole('button', { name: 'Skip' }).click();
  await expect(getChatsHeading(page)).toBeVisible();
}

async function openProviderPrompt(page: Page, provider: string) {
  await page.getByRole('button', { name: `Continue with ${provider}` }).click();
  await expect(page.getByText(`Fake ${provider} sign-in`)).toBeVisible();
}

async function signOut(page: Page) {
  await openDrawerItem(page, 'Settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(getEmailButton(page)).toBeVisible();
}

test(
  'a new user gets 500 credits and one signup entry',
  { tag: '@acceptance-1' },
  async ({ page }) => {
    const email = createEmail();

    await signUpWithEmail(page, `${email.toUpperCase()} `);

    await expect(page.getByRole('button', { name: '500 credits', exact: true })).toBeVisible();
    const { uid } = await adminAuth.getUserByEmail(email);
    expect(await readLedger(firestore, uid)).toMatchObject([{ delta: 500, reason: 'signup' }]);
  },
);

test('the session survives a reload', async ({ page }) => {
  await signUpWithEmail(page, createEmail());

  const userResponse = page.waitForResponse((response) => response.url().endsWith('/user'));
  await page.reload();

  expect((await userResponse).ok()).toBe(true);
  await expect(getChatsHeading(page)).toBeVisible();
});

test('a cold start shows Chats while no request is answered', async ({ page }) => {
  await signUpWithEmail(page, createEmail());
  await page.route(`${TEST_ADDRESSES.apiUrl}/**`, () => {});
  await page.route(`${TEST_ADDRESSES.authUrl}/**`, () => {});

  await page.reload();

  await expect(getChatsHeading(page)).toBeVisible();
});

test('an offline cold start keeps the session', async ({ page, account }) => {
  await page.goto('/');
  await setOffline(page, true);
  await page.reload();
  await expect(page.getByText("You're offline.").first()).toBeVisible();

  await setOffline(page, false);

  await openDrawerItem(page, 'Settings');
  await expect(page.getByText(account.email)).toBeVisible();
});

for (const provider of ['Apple', 'Google']) {
  test(`${provider} reaches the account that email created`, async ({ page }) => {
    const email = createEmail();
    await signUpWithEmail(page, email);
    const { uid } = await adminAuth.getUserByEmail(email);
    await signOut(page);

    await openProviderPrompt(page, provider);
    await page.getByLabel('Verified email').fill(email);
    await page.getByRole('button', { name: 'Approve' }).click();

    await expect(getChatsHeading(page)).toBeVisible();
    expect(await adminAuth.getUserByEmail(email)).toMatchObject({ uid, providerData: [{ email }] });
    expect(await readLedger(firestore, uid)).toHaveLength(1);
  });
}

test('an invalid provider token shows an inline error', async ({ page }) => {
  await page.goto('/');
  await openProviderPrompt(page, 'Apple');

  await page.getByRole('button', { name: 'Return an invalid token' }).click();

  await expect(page.getByRole('alert')).toHaveText('We couldn’t sign you in. Try again.');
});

test('signing out leaves nothing of the account in storage', async ({ page, account }) => {
  await page.goto('/');
  await expect.poll(() => readStorage(page)).toContain('account/queries');

  await signOut(page);

  await expect.poll(() => readStorage(page)).not.toContain(account.email);
  expect(await readStorage(page)).not.toContain('account/');
});

test('a disabled Auth user is signed out', async ({ page, account }) => {
  await adminAuth.updateUser(account.userId, { disabled: true });

  await page.goto('/');

  await expect(getEmailButton(page)).toBeVisible();
});

test('Settings stores the default persona', async ({ page, account }) => {
  await page.goto('/settings');

  await page.getByRole('button', { name: /Default persona/ }).click();
  await page.getByRole('radio', { name: /Brutally Honest/ }).click();

  await expect
    .poll(() => account.call(accountEndpoints.getUser, {}))
    .toMatchObject({ defaultPersona: 'brutally_honest' });
});
