import { randomUUID } from 'node:crypto';
import { chatEndpoints, type Goal, type Message, type ReplyEvent, type Task } from '@keel/core';
import { startReply } from '@keel/functions/chat/startReply';
import { subHours } from 'date-fns';
import type { Behavior, RecordedRequest } from '../../../fakes/model/behavior';
import type { SignedInClient } from '../../../functions/accounts';
import {
  buildReplyRequest,
  type ApiClient,
  type MessageOptions,
} from '../../../functions/apiClient';
import { buildGoal, buildTask, seedGoals } from '../../goalFixtures';
import type { TestServer } from '../../testServer';

export const PRIVATE = { newConversation: { private: true, goalId: null } };

/** Scripts the next text request, and returns the message text that selects the script. */
export async function scriptReply(server: TestServer, behavior: Behavior = {}): Promise<string> {
  const marker = `marker-${randomUUID()}`;
  await server.model.script('text', marker, behavior);
  return marker;
}

export async function sendScripted(
  server: TestServer,
  client: SignedInClient,
  behavior: Behavior,
  options: MessageOptions = {},
) {
  const text = await scriptReply(server, behavior);
  return { text, ...(await client.sendMessage({ text, ...options })) };
}

/** Sends a message and returns the request that the model received for it. */
export async function captureModelRequest(
  server: TestServer,
  client: SignedInClient,
  options: MessageOptions = {},
): Promise<RecordedRequest> {
  const { text } = await sendScripted(server, client, { text: 'Noted.' }, options);
  return server.model.waitForRequest('text', text);
}

export function parseUserData({ text }: RecordedRequest) {
  return JSON.parse(/<user_data>(.*)<\/user_data>/.exec(text)?.[1] ?? 'null');
}

/** Starts a reply that pauses after `replyText` until `release` is called. */
export async function startHeldReply(
  server: TestServer,
  client: ApiClient,
  { replyText = 'First', ...options }: MessageOptions & { replyText?: string } = {},
) {
  const behavior = { text: replyText, hold: true, textAfterHold: ' and last' };
  const text = await scriptReply(server, behavior);
  const connection = new AbortController();
  const events = client.streamReply({ text, ...options }, connection.signal);
  const { message, conversation } = await readUntil(events, 'started');
  if (replyText) await readUntil(events, 'text');
  else await server.model.waitForRequest('text', text);
  return {
    text,
    messageId: message.id,
    conversationId: conversation.id,
    disconnect: () => connection.abort(),
    release: () => server.model.release(text),
    waitUntilFinished: () => readUntil(events, 'finished'),
  };
}

async function readUntil<Type extends ReplyEvent['type']>(
  events: AsyncGenerator<ReplyEvent>,
  type: Type,
): Promise<Extract<ReplyEvent, { type: Type }>> {
  const { value: event, done } = await events.next();
  if (done) throw new Error(`The stream ended without a ${type} event`);
  return event.type === type
    ? (event as Extract<ReplyEvent, { type: Type }>)
    : readUntil(events, type);
}

/** Returns the first page of messages, oldest first. */
export async function listMessages(
  client: SignedInClient,
  conversationId: string,
): Promise<Message[]> {
  return (await client.call(chatEndpoints.listMessages, { conversationId })).items.toReversed();
}

export async function storeGoal(
  { firestore, clock }: TestServer,
  { userId }: SignedInClient,
  { idleDayCount = 0, ...fields }: Partial<Goal> & { idleDayCount?: number } = {},
): Promise<Goal> {
  const now = clock.now();
  const goal = buildGoal({ createdAt: subHours(now, idleDayCount * 24).toISOString(), ...fields });
  await seedGoals(firestore, userId, { goals: [goal], now });
  return goal;
}

export async function storeTask(
  { firestore }: TestServer,
  { userId }: SignedInClient,
  fields: Partial<Task> = {},
): Promise<Task> {
  const task = buildTask({ title: 'Send the deck', ...fields });
  await seedGoals(firestore, userId, { tasks: [task] });
  return task;
}

/** Reserves and stores a reply that no function generates, as if its process was killed. */
export async function storeAbandonedReply(
  server: TestServer,
  { userId }: SignedInClient,
  options: MessageOptions = {},
) {
  const request = buildReplyRequest(options);
  await startReply(server.services, userId, request);
  return request;
}
