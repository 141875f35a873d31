import { subHours } from 'date-fns';
import { getThread, openNewChat, sendMessage, waitForReplyCount } from './chatActions';
import { createMarker, expect, firestore, model, test } from './fixtures';

function scriptProposal(match: string, changes: object): Promise<unknown> {
  return model.script('text', match, {
    text: 'Here is the order.',
    functionCalls: [{ name: 'propose_changes', arguments: changes }],
  });
}

test('creates a goal from a proposal, raises its drift, and clears it on a completion', async ({
  page,
  account,
}) => {
  const marker = createMarker();
  const firstTaskTitle = `Book five calls ${marker}`;
  const countStoredTasks = async () =>
    (await firestore.collection(`users/${account.userId}/tasks`).get()).size;
  const proposalCard = getThread(page).getByRole('group', { name: 'Suggested changes' });
  const accountabilityCard = getThread(page).getByRole('group', { name: 'Goal check-in' });

  await test.step('accept a plan eight days ago', async () => {
    await page.clock.setSystemTime(subHours(new Date(), 8 * 24 + 1));
    await scriptProposal(marker, {
      newGoal: { title: 'Launch the beta', reason: 'I want ten paying users.', targetDate: null },
      newTasks: [firstTaskTitle, 'Choose a price', 'Redo the logo'].map((title) => ({ title })),
    });
    await openNewChat(page);
    await sendMessage(page, `need pricing, a logo, talk to people?? beta soon ${marker}`);

    await proposalCard.getByRole('checkbox', { name: 'Redo the logo' }).click();
    expect(await countStoredTasks()).toBe(0);
    await proposalCard.getByRole('button', { name: 'Add goal and 2 tasks' }).click();

    await expect(proposalCard.getByText('Added to your plan')).toBeVisible();
    await expect.poll(countStoredTasks).toBe(2);
  });

  await test.step('see the drift in a new chat', async () => {
    await page.clock.setSystemTime(new Date());
    await openNewChat(page);
    await sendMessage(page, 'Hello');
    await waitForReplyCount(page, 1);

    await expect(accountabilityCard).toContainText('You’re drifting');
    await expect(accountabilityCard).toContainText(
      'Nothing finished in 8 days. You said: “I want ten paying users.”',
    );
  });

  await test.step('accept smaller steps', async () => {
    await scriptProposal(`Make it smaller: ${firstTaskTitle}`, {
      newTasks: [{ title: 'List three people' }, { title: 'Send one message' }],
    });
    await accountabilityCard.getByRole('button', { name: 'Make it smaller' }).click();
    await proposalCard.getByRole('button', { name: 'Add 2 tasks' }).click();

    await expect(proposalCard.getByText('Added to your plan')).toBeVisible();
  });

  await test.step('complete a step', async () => {
    await proposalCard.getByRole('checkbox', { name: 'List three people' }).click();

    await expect(accountabilityCard).toContainText('Back on track');
    await expect(accountabilityCard).toContainText('You finished “List three people”.');
    await accountabilityCard.getByRole('link', { name: 'Launch the beta' }).click();
    await expect(page.getByText('On track', { exact: true })).toBeVisible();
    await expect(page.getByText('1 of 4 tasks')).toBeVisible();
  });
});
