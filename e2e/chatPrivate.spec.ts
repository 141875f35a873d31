import { getComposer, goBack, openNewChat, sendMessage, waitForReplyCount } from './chatActions';
import {
  expect,
  JOB_TIMEOUT_MS,
  listMemoryTexts,
  openDrawerItem,
  readStorage,
  test,
} from './fixtures';

test(
  'creates no memory from a private chat and leaves it out of the Library',
  { tag: '@acceptance-5' },
  async ({ page, account }) => {
    await openNewChat(page);
    await page.getByRole('switch', { name: 'Private chat' }).click();

    await sendMessage(page, 'I prefer mornings');
    await waitForReplyCount(page, 1);

    // The item of this later message shows that the extraction jobs have run.
    await account.sendMessage({ text: 'I live in Oslo' });
    await expect
      .poll(() => listMemoryTexts(account), { timeout: JOB_TIMEOUT_MS })
      .toEqual(['Lives in Oslo.']);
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
