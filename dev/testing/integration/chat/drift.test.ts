import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { startTestServer } from '../../testServer';
import {
  captureModelRequest,
  parseUserData,
  PRIVATE,
  sendScripted,
  storeGoal,
} from './chatFixtures';

const server = await startTestServer();

async function arrangeDrift() {
  const client = await server.createSignedInClient();
  const goal = await storeGoal(server, client, { idleDayCount: 8 });
  const card = [{ goalId: goal.id, reason: 'no_recent_progress' }];
  return { client, goal, card, conversationId: randomUUID() };
}

it('attaches the drifting goals, and no others, to one reply', async () => {
  const { client, goal } = await arrangeDrift();
  const secondGoal = await storeGoal(server, client, { idleDayCount: 7 });
  await storeGoal(server, client, { idleDayCount: 6 });

  const { message } = await client.sendMessage();

  expect(message.driftingGoals.map(({ goalId }) => goalId)).toEqual([goal.id, secondGoal.id]);
});

it('gives the model the facts of the drift', async () => {
  const { client, goal } = await arrangeDrift();

  const { driftToRaise } = parseUserData(await captureModelRequest(server, client));

  expect(driftToRaise).toEqual([
    { goalId: goal.id, title: goal.title, reason: 'no_recent_progress', daysSinceProgress: 8 },
  ]);
});

it('raises a goal once in a conversation', async () => {
  const { client, conversationId } = await arrangeDrift();
  await client.sendMessage({ conversationId });

  const { message, text } = await sendScripted(server, client, {}, { conversationId });

  expect(message.driftingGoals).toEqual([]);
  expect(parseUserData(await server.model.waitForRequest('text', text)).driftToRaise).toEqual([]);
});

it('raises a goal again in another conversation', async () => {
  const { client, card } = await arrangeDrift();
  await client.sendMessage();

  expect((await client.sendMessage()).message.driftingGoals).toEqual(card);
});

it('does not count a failed reply', async () => {
  const { client, card, conversationId } = await arrangeDrift();
  await sendScripted(server, client, { status: 500 }, { conversationId });

  expect((await client.sendMessage({ conversationId })).message.driftingGoals).toEqual(card);
});

it('moves the card to a regenerated reply', async () => {
  const { client, card, conversationId } = await arrangeDrift();
  const messageId = (await client.sendMessage({ conversationId })).message.id;

  const { message } = await client.sendMessage({
    conversationId,
    action: { type: 'regenerate', messageId },
  });

  expect(message.driftingGoals).toEqual(card);
});

it('raises nothing in a private conversation', async () => {
  const { client } = await arrangeDrift();

  expect((await client.sendMessage(PRIVATE)).message.driftingGoals).toEqual([]);
});

it('raises the goal attached to a private conversation', async () => {
  const { client, goal, card } = await arrangeDrift();

  const { message } = await client.sendMessage({
    newConversation: { private: true, goalId: goal.id },
  });

  expect(message.driftingGoals).toEqual(card);
});
