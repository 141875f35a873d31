import { chatEndpoints } from '@keel/core';
import { subDays } from 'date-fns';
import { buildGoal, buildTask, seedGoals } from '../dev/testing/goalFixtures';
import {
  getComposer,
  getThread,
  getUserMessage,
  goBack,
  openNewChat,
  selectTool,
  sendMessage,
  waitForReplyCount,
} from './chatActions';
import {
  createMarker,
  expect,
  firestore,
  JOB_TIMEOUT_MS,
  model,
  readStorage,
  setOffline,
  test,
} from './fixtures';

test(
  'labels a reply with the selected persona and stores it on the conversation',
  { tag: '@acceptance-4' },
  async ({ page, account }) => {
    await openNewChat(page);
    await page.getByRole('button', { name: 'Persona: Companion' }).click();
    await page.getByRole('radio', { name: 'Brutally Honest' }).click();
    await expect(page.getByRole('button', { name: 'Persona: Brutally Honest' })).toBeVisible();

    await sendMessage(page, 'Should I redo the logo?');
    await waitForReplyCount(page, 1);

    await expect(getThread(page).getByText('Brutally Honest', { exact: true })).toBeVisible();
    const { items } = await account.call(chatEndpoints.listConversations, {});
    expect(items).toMatchObject([{ persona: 'brutally_honest' }]);
  },
);

test(
  'shows one accountability card for a goal without progress for 8 days',
  { tag: '@acceptance-6' },
  async ({ page, account }) => {
    const createdAt = subDays(new Date(), 8).toISOString();
    const goal = buildGoal({ title: 'Launch the beta', createdAt });
    const tasks = [buildTask({ goalId: goal.id, title: 'Book five customer calls' })];
    await seedGoals(firestore, account.userId, { goals: [goal], tasks });
    await openNewChat(page);

    await sendMessage(page, 'Hello');
    await waitForReplyCount(page, 1);
    await sendMessage(page, 'Hello again');
    await waitForReplyCount(page, 2);

    const card = page.getByRole('group', { name: 'Goal check-in' });
    await expect(card).toHaveCount(1);
    await expect(card).toContainText('Launch the beta');
  },
);

test(
  'blocks an image request at a balance of 8 and keeps the draft',
  { tag: '@acceptance-2' },
  async ({ page, account }) => {
    await firestore.doc(`users/${account.userId}`).update({ credits: 8 });
    await openNewChat(page);
    await selectTool(page, 'Image');

    await sendMessage(page, 'A lighthouse');

    await expect(page.getByText('Not enough credits')).toBeVisible();
    await expect(getComposer(page)).toHaveValue('A lighthouse');
    expect(await account.getBalance()).toBe(8);
  },
);

test('shows the generated title in the list', async ({ page, account: _account }) => {
  const marker = createMarker();
  await model.script('json', marker, {
    schemaName: 'conversation_title',
    json: { title: 'Pricing review' },
  });
  await openNewChat(page);

  await sendMessage(page, `Is it too cheap? ${marker}`);
  await waitForReplyCount(page, 1);
  await goBack(page);

  await expect(page.getByRole('button', { name: 'Pricing review' })).toBeVisible({
    timeout: JOB_TIMEOUT_MS,
  });
});

test('keeps the draft of a conversation across a restart', async ({ page, account }) => {
  const { conversation } = await account.sendMessage();
  await page.goto(`/chat/${conversation.id}`);
  await waitForReplyCount(page, 1);
  await getComposer(page).fill('Half a thought');
  await expect.poll(() => readStorage(page)).toContain('Half a');

  await page.reload();

  await expect(getComposer(page)).toHaveValue('Half a thought');
});

test('opens a recent chat offline after a restart, with sending disabled', async ({
  page,
  account,
}) => {
  const { conversation } = await account.sendMessage({ text: 'Plan my week' });
  await page.goto(`/chat/${conversation.id}`);
  await expect.poll(() => readStorage(page)).toContain('assistant\\",\\"text');
  await setOffline(page, true);

  await page.reload();
  await getComposer(page).fill('Are you there?');

  await expect(getUserMessage(page, 'Plan my week')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeDisabled();
});
