import { randomUUID } from 'node:crypto';
import {
  accountEndpoints,
  chatEndpoints,
  LIMITS,
  memoryEndpoints,
  promptEndpoints,
} from '@keel/core';
import { subDays } from 'date-fns';
import { buildGoal, buildTask, seedGoals } from '../../../dev/testing/goalFixtures';
import { getComposer } from '../../chatActions';
import { firestore } from '../../fixtures';
import {
  closeSheet,
  getSheet,
  launchApp,
  openPath,
  pressControl,
  signInWithNewAccount,
  type Scenario,
} from '../scenario';

const FIRST_WORD = 'Prepare';

/** Returns text of `length` characters that includes a word wider than a phone. */
function buildText(length: number): string {
  const sentence = `${FIRST_WORD} the Donaudampfschifffahrtsgesellschaftskapitän for a long international crossing. `;
  return `${''.padEnd(length - 1, sentence)}.`;
}

export const longTextScenarios: Record<string, Scenario> = {
  async 'longest text'(page, inspect) {
    const account = await signInWithNewAccount(page);
    const createdAt = subDays(new Date(), 400).toISOString();
    const goal = buildGoal({
      title: buildText(LIMITS.goalTitleLength),
      reason: buildText(LIMITS.goalReasonLength),
      targetDate: '2099-12-31',
      createdAt,
    });
    const task = buildTask({
      goalId: goal.id,
      title: buildText(LIMITS.taskTitleLength),
      contextNote: buildText(LIMITS.contextNoteLength),
      dueDate: createdAt.slice(0, 10),
      dueTime: '23:30',
      recurrence: { frequency: 'weekly', daysOfWeek: [1, 2, 3, 4, 6] },
      postponeCount: 12,
    });
    await seedGoals(firestore, account.userId, { goals: [goal], tasks: [task] });
    const { conversation } = await account.sendMessage({ text: buildText(LIMITS.messageLength) });
    const title = buildText(LIMITS.conversationTitleLength);
    await account.call(chatEndpoints.renameConversation, {
      conversationId: conversation.id,
      title,
    });
    await account.call(accountEndpoints.updateUser, {
      displayName: buildText(LIMITS.displayNameLength),
    });
    await account.call(memoryEndpoints.createMemoryItem, {
      itemId: randomUUID(),
      kind: 'fact',
      text: buildText(LIMITS.memoryTextLength),
    });
    const promptId = randomUUID();
    await account.call(promptEndpoints.savePrompt, { promptId, title: '', body: buildText(5_000) });

    await launchApp(page);
    for (const [screenName, path] of Object.entries({
      chats: '/',
      goals: '/goals',
      goal: `/goals/${goal.id}`,
      'goal-editor': `/goal-editor/${goal.id}`,
      review: '/review',
      memory: '/memory',
      prompt: `/prompt-editor/${promptId}`,
      settings: '/settings',
      today: '/today',
    })) {
      await openPath(page, path);
      await inspect(`long-text/${screenName}`, FIRST_WORD);
    }

    await pressControl(page, FIRST_WORD);
    await inspect('long-text/task', getSheet(page, 'Edit task'));
    await closeSheet(page);

    await openPath(page, `/chat/${conversation.id}`);
    await inspect('long-text/chat', 'You’re drifting');
    await getComposer(page).fill(buildText(LIMITS.messageLength + 1));
    await inspect('long-text/composer', page.getByRole('alert'));
  },
};
