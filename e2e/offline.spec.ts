import { goalEndpoints } from '@keel/core';
import type { Page } from '@playwright/test';
import type { SignedInClient } from '../dev/functions/accounts';
import { buildGoal, buildTask, seedGoals } from '../dev/testing/goalFixtures';
import { getComposer } from './chatActions';
import { expect, firestore, openDrawerItem, setOffline, test } from './fixtures';

async function readServerTasks(account: SignedInClient) {
  const { tasks } = await account.call(goalEndpoints.syncGoals, { mutations: [], cursors: {} });
  return tasks;
}

async function addTask(page: Page, buttonName: string, title: string): Promise<void> {
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByRole('textbox', { name: 'Task', exact: true }).fill(title);
  await page.keyboard.press('Enter');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('checkbox', { name: title })).toBeVisible();
}

test(
  'syncs a task added offline on reconnect, and disables sending until then',
  { tag: '@acceptance-9' },
  async ({ page, account }) => {
    await page.goto('/today');
    await expect(page.getByText('Nothing due today')).toBeVisible();
    await setOffline(page, true);

    await addTask(page, 'Add task', 'Buy stamps');
    await openDrawerItem(page, 'Chats');
    await page.getByRole('button', { name: 'New chat' }).click();
    await getComposer(page).fill('Hello');

    const sendButton = page.getByRole('button', { name: 'Send', exact: true });
    await expect(page.getByText("You're offline.").last()).toBeVisible();
    await expect(sendButton).toBeDisabled();
    expect(await readServerTasks(account)).toEqual([]);

    await setOffline(page, false);

    await expect.poll(() => readServerTasks(account)).toMatchObject([{ title: 'Buy stamps' }]);
    await expect(sendButton).toBeEnabled();
  },
);

test(
  'keeps offline edits across a restart and syncs them on reconnect',
  { tag: '@acceptance-9' },
  async ({ page, account }) => {
    const goal = buildGoal();
    const tasks = [buildTask({ goalId: goal.id, title: 'Choose a price' })];
    await seedGoals(firestore, account.userId, { goals: [goal], tasks });
    await page.goto(`/goals/${goal.id}`);
    await expect(page.getByText('0 of 1 task')).toBeVisible();
    await setOffline(page, true);
    await addTask(page, 'Add a task', 'Publish the page');
    await page.getByRole('checkbox', { name: 'Choose a price' }).click();
    await expect(page.getByText('1 of 2 tasks')).toBeVisible();

    await page.reload();

    await expect(page.getByText('1 of 2 tasks')).toBeVisible();
    expect(await readServerTasks(account)).toMatchObject([{ done: false }]);

    await setOffline(page, false);

    await expect
      .poll(() => readServerTasks(account))
      .toEqual(
        expect.arrayContaining([
          expect.objectContaining({ title: 'Choose a price', done: true }),
          expect.objectContaining({ title: 'Publish the page', done: false }),
        ]),
      );
  },
);
