import { memoryEndpoints } from '@keel/core';
import type { Page } from '@playwright/test';
import { getComposer, goBack, openNewChat, sendMessage, waitForReplyCount } from './chatActions';
import { expect, openDrawerItem, test } from './fixtures';

function readStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
}

test(
  'creates no memory from a private chat and leaves it out of the Library',
  { tag: '@acceptance-5' },
  async ({ page, account }) => {
    await openNewChat(page);
    await page.getByRole('switch', { name: 'Private chat' }).click();

    await sendMessage(page, 'I prefer mornings');
    await waitForReplyCount(page, 1);

    // The later fact shows that extraction has had its turn.
    await account.sendMessage({ text: 'I live in Oslo' });
    const listMemoryTexts = async () =>
      (await account.call(memoryEndpoints.listMemoryItems, {})).items.map(({ text }) => text);
    await expect.poll(listMemoryTexts, { timeout: 60_000 }).toEqual(['Lives in Oslo.']);
    await page.goto('/');
    await expect(page.getByRole('button', { name: 'Private chat' })).toBeVisible();
    await openDrawerItem(page, 'Library');
    await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Oslo' })).toHaveCount(1);
    await expect(page.getByRole('button', { name: 'Private chat' })).toHaveCount(0);
  },
);

test('stores no text of a private chat, even text typed before the toggle', async ({
  page,
  account: _account,
}) => {
  await openNewChat(page);
  await getComposer(page).fill('zebra42');
  await expect.poll(() => readStorage(page)).toContain('zebra42');

  await page.getByRole('switch', { name: 'Private chat' }).click();
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await waitForReplyCount(page, 1);
  await getComposer(page).fill('zebra42 again');
  await goBack(page);

  await expect.poll(() => readStorage(page)).toContain('Private chat');
  expect(await readStorage(page)).not.toContain('zebra42');
});
