import { randomUUID } from 'node:crypto';
import { chatEndpoints } from '@keel/core';
import { getTaskCollection } from '@keel/functions/goals/records';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../testServer';
import { captureModelRequest, sendScripted, storeGoal, storeTask } from './chatFixtures';

const server = await startTestServer();

function buildProposalReply(changes: unknown, text = 'Here you go.') {
  return { text, functionCalls: [{ name: 'propose_changes', arguments: changes }] };
}

describe('a proposal', () => {
  it('puts new tasks under the new goal', async () => {
    const client = await server.createSignedInClient();
    const changes = {
      newGoal: { title: 'Run a 10K', reason: 'Health', targetDate: '2030-06-01' },
      newTasks: [{ title: 'Buy shoes', dueDate: '2030-01-05' }],
    };

    const { proposal } = (await sendScripted(server, client, buildProposalReply(changes))).message;

    expect(proposal).toMatchObject({
      status: 'pending',
      newGoal: changes.newGoal,
      rows: [{ type: 'create_task', ...changes.newTasks[0], goalId: proposal?.newGoal?.id }],
    });
  });

  it('offers to complete a task without changing it', async () => {
    const client = await server.createSignedInClient();
    const task = await storeTask(server, client);

    const { message } = await sendScripted(
      server,
      client,
      buildProposalReply({ completedTaskIds: [task.id] }),
    );

    expect(message.proposal?.rows).toEqual([
      { type: 'complete_task', taskId: task.id, title: 'Send the deck' },
    ]);
    const tasks = getTaskCollection(server.firestore, client.userId);
    expect((await tasks.doc(task.id).get()).get('done')).toBe(false);
  });

  it('drops only the rows with an unknown id', async () => {
    const client = await server.createSignedInClient();
    const task = await storeTask(server, client);
    const otherTask = await storeTask(server, await server.createSignedInClient());
    const changes = {
      newTasks: [{ title: 'Orphan', goalId: randomUUID() }],
      completedTaskIds: [otherTask.id, 'task-1'],
      rescheduledTasks: [{ taskId: task.id, dueDate: '2030-01-05' }],
    };

    const { message } = await sendScripted(server, client, buildProposalReply(changes));

    expect(message.proposal?.rows).toEqual([
      { type: 'reschedule_task', taskId: task.id, title: 'Send the deck', dueDate: '2030-01-05' },
    ]);
  });

  it.each([
    ['invalid JSON', '{"newTasks": ['],
    ['a wrong type', { newTasks: 'Buy shoes' }],
    ['an impossible date', { newTasks: [{ title: 'Buy shoes', dueDate: '2030-02-30' }] }],
    ['no changes', {}],
  ])('with %s is dropped and the reply stays', async (_name, changes) => {
    const client = await server.createSignedInClient();

    const { message } = await sendScripted(server, client, buildProposalReply(changes));

    expect(message).toMatchObject({ status: 'done', text: 'Here you go.', proposal: null });
  });

  it('gets an introduction when the model writes no text', async () => {
    const client = await server.createSignedInClient();

    const { message } = await sendScripted(
      server,
      client,
      buildProposalReply({ newGoal: { title: 'Run' } }, ''),
    );

    expect(message.text).toBe(
      'Here’s a plan. Change anything that doesn’t fit before you accept it.',
    );
  });

  it('appears in later history with its status', async () => {
    const client = await server.createSignedInClient();
    const changes = { newTasks: [{ title: 'Buy shoes' }] };
    const { message, conversation } = await sendScripted(
      server,
      client,
      buildProposalReply(changes),
    );
    await client.call(chatEndpoints.setProposalStatus, {
      messageId: message.id,
      status: 'accepted',
    });

    const request = await captureModelRequest(server, client, { conversationId: conversation.id });

    expect(request.text).toMatch(/<app_note>.*"status":"accepted".*Buy shoes.*<\/app_note>/);
  });
});

describe('extract_tasks', () => {
  async function extractTasks(changes: unknown) {
    const client = await server.createSignedInClient();
    const goal = await storeGoal(server, client);
    const marker = randomUUID();
    const source = await sendScripted(server, client, { text: `${'Intro. '.repeat(50)}${marker}` });
    await server.model.script('text', marker, buildProposalReply(changes, ''));
    const state = await client.sendMessage({
      conversationId: source.conversation.id,
      action: { type: 'extract_tasks', messageId: source.message.id, goalId: goal.id },
    });
    return { goal, marker, ...state };
  }

  it('proposes tasks under the chosen goal for 1 credit', async () => {
    const { goal, message, credits } = await extractTasks({ newTasks: [{ title: 'Call Sam' }] });

    expect(message.proposal?.rows).toMatchObject([{ title: 'Call Sam', goalId: goal.id }]);
    expect(credits).toBe(498);
  });

  it('sends the whole source message and requires the function', async () => {
    const { marker } = await extractTasks({ newTasks: [{ title: 'Call Sam' }] });

    const { body } = await server.model.waitForRequest('text', marker);

    expect(body.messages?.at(-1)?.content).toContain(marker);
    expect(body.tool_choice).toMatchObject({ function: { name: 'propose_changes' } });
  });

  it('is refunded when the message holds no tasks', async () => {
    const { message, credits } = await extractTasks({ newTasks: [] });

    expect(message.failure).toBe('no_tasks_found');
    expect(credits).toBe(499);
  });
});

describe('split_task', () => {
  it('starts a conversation that proposes smaller steps under the goal', async () => {
    const client = await server.createSignedInClient();
    const goal = await storeGoal(server, client);
    const task = await storeTask(server, client, { goalId: goal.id, title: randomUUID() });
    await server.model.script(
      'text',
      task.title,
      buildProposalReply({ newTasks: [{ title: 'Open it' }] }),
    );

    const { message, credits } = await client.sendMessage({
      action: { type: 'split_task', goalId: goal.id, taskId: task.id },
    });

    expect(message.proposal?.rows).toMatchObject([
      { title: 'Open it', goalId: goal.id, splitTaskId: task.id },
    ]);
    expect(credits).toBe(499);
  });

  it('refuses the goal of another user', async () => {
    const client = await server.createSignedInClient();
    const goal = await storeGoal(server, await server.createSignedInClient());

    await expect(
      client.sendMessage({ action: { type: 'split_task', goalId: goal.id, taskId: null } }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});
