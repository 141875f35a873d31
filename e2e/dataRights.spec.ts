import { readFile } from 'node:fs/promises';
import { getStoragePrefix } from '@keel/functions/services/mediaStore';
import { buildGoal, buildTask, seedGoals } from '../dev/testing/goalFixtures';
import { adminAuth, expect, firestore, JOB_TIMEOUT_MS, media, test } from './fixtures';

test(
  'an export goes from queued to ready and holds everything except private chats',
  { tag: '@acceptance-11' },
  async ({ page, account }) => {
    const prefix = getStoragePrefix(account.userId);
    await seedGoals(firestore, account.userId, { goals: [buildGoal()], tasks: [buildTask()] });
    await account.sendMessage({ text: 'Is the price too low?' });
    await account.sendMessage({
      text: 'zebra42',
      newConversation: { private: true, goalId: null },
    });
    await media.addFault({ prefix, operations: ['put'], hold: true });
    await page.goto('/settings');

    await page.getByRole('button', { name: 'Export your data' }).click();
    await page.getByRole('button', { name: 'Export my data' }).click();
    await expect(page.getByText('Preparing your export')).toBeVisible();
    await media.clearFaults(prefix);
    await expect(page.getByText('We emailed you the link.')).toBeVisible({
      timeout: JOB_TIMEOUT_MS,
    });
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Share file' }).click();

    const content = await readFile(await (await download).path(), 'utf8');
    expect(JSON.parse(content)).toMatchObject({
      goals: [{ title: 'Launch the beta' }],
      tasks: [{ title: 'Book five customer calls' }],
      conversations: [{ messages: [{ text: 'Is the price too low?' }, { role: 'assistant' }] }],
    });
    expect(content).not.toContain('zebra42');
  },
);

test('deleting the account signs out and removes the Auth user', async ({ page, account }) => {
  await page.goto('/settings/delete-account');

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete forever' }).click();

  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  await expect
    .poll(async () => (await adminAuth.getUsers([{ uid: account.userId }])).users, {
      timeout: JOB_TIMEOUT_MS,
    })
    .toEqual([]);
});
