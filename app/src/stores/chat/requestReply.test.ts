import { chatEndpoints, goalEndpoints, type Message, type ReplyAction } from '@keel/core';
import { onlineManager } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { stubEndpoint } from '../../../testing/api';
import { buildConversation, buildMessage, buildUser } from '../../../testing/records';
import { stubReplyStreams, type ReplyStream } from '../../../testing/replyStreams';
import { userQuery } from '../../api/account';
import { abortAccountRequests } from '../../api/cancellation';
import { applyMessageChanges, getCachedMessages, removeCachedMessages } from '../../api/messages';
import { queryClient } from '../../api/queryClient';
import { goalResource } from '../goals/goalResource';
import { addTask } from '../goals/taskActions';
import { chatResource } from './chatResource';
import { resumeReply } from './pollReply';
import { getActiveReply, useActiveReply } from './replyStore';
import { requestReply } from './requestReply';
import { stopReply } from './stopReply';

const SEND: ReplyAction = {
  type: 'send',
  text: 'Hi',
  toolRequest: { tool: 'none' },
  attachmentIds: [],
};

const conversationId = randomUUID();
let streams: ReplyStream[];

beforeEach(() => {
  jest.useFakeTimers();
  streams = stubReplyStreams();
});

afterEach(async () => {
  abortAccountRequests();
  await chatResource.stop();
  await goalResource.stop();
  jest.useRealTimers();
});

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const getCachedTexts = () => getCachedMessages(conversationId).map(({ text }) => text);

async function sendRequest(action = SEND) {
  const outcome = requestReply({ conversationId, persona: 'companion', action }).catch(
    (error) => error,
  );
  await advanceTime();
  return { stream: streams.at(-1), outcome };
}

async function startReply(action = SEND, replyFields: Partial<Message> = {}) {
  const { stream, outcome } = await sendRequest(action);
  stream.start(replyFields);
  await advanceTime();
  return { stream, outcome };
}

async function completeReply(replyFields: Partial<Message>): Promise<Message> {
  const { stream, outcome } = await startReply();
  stream.finish(replyFields);
  return outcome;
}

function cacheStoredReply(fields: Partial<Message>) {
  const conversation = buildConversation({ id: conversationId });
  const message = buildMessage({ conversationId, ...fields });
  applyMessageChanges({ conversation, messages: [message], removedIds: [] });
  return { conversation, message, credits: 460 };
}

describe('streaming', () => {
  it('caches the user message and the finished reply', async () => {
    await completeReply({ text: 'Hello' });

    expect(getCachedTexts()).toEqual(['Hello', 'Hi']);
  });

  it('applies deltas in one batch after 100 ms', async () => {
    const { stream } = await startReply();

    stream.writeText('One ');
    stream.writeText('two');
    await advanceTime(99);
    const textBeforeFlush = getActiveReply(conversationId).text;
    await advanceTime(1);

    expect([textBeforeFlush, getActiveReply(conversationId).text]).toEqual(['', 'One two']);
  });

  it('shows the streamed text in no other conversation', async () => {
    const { stream } = await startReply();
    stream.writeText('Hello');
    await advanceTime(100);

    const { result, unmount } = renderHook(() => [
      useActiveReply(conversationId, ({ text }) => text),
      useActiveReply('other-conversation', ({ text }) => text),
    ]);
    unmount();

    expect(result.current).toEqual(['Hello', undefined]);
  });

  it('updates the balance from the finished event', async () => {
    queryClient.setQueryData(userQuery.queryKey, buildUser({ credits: 8 }));
    const { stream, outcome } = await startReply();

    stream.finish({}, 7);
    await outcome;

    expect(queryClient.getQueryData(userQuery.queryKey).credits).toBe(7);
  });

  it('invalidates the memory items when a reply is done', async () => {
    queryClient.setQueryData(['memoryItems'], []);

    await completeReply({ text: 'Noted' });

    expect(queryClient.getQueryState(['memoryItems']).isInvalidated).toBe(true);
  });

  it('rejects a second request while a reply is active', async () => {
    await startReply();

    const { outcome } = await sendRequest();

    expect(await outcome).toMatchObject({ code: 'reply_in_progress' });
  });

  it('syncs unsynced task edits before the request', async () => {
    const requestCountsAtSync: number[] = [];
    await goalResource.start();
    await advanceTime();
    stubEndpoint(goalEndpoints.syncGoals, () => {
      requestCountsAtSync.push(streams.length);
      return { goals: [], tasks: [], rejections: [], cursors: {}, hasMore: false };
    });
    addTask({ title: 'Send the deck' });

    await sendRequest();

    expect([requestCountsAtSync, streams.length]).toEqual([[0], 1]);
  });

  it('does not restore a conversation that was deleted during its reply', async () => {
    const { stream, outcome } = await startReply();

    removeCachedMessages(conversationId);
    stream.finish({ text: 'Hello' });
    await outcome;

    expect(getCachedTexts()).toEqual([]);
  });

  it('caches nothing after sign-out', async () => {
    const { stream, outcome } = await sendRequest();

    abortAccountRequests();
    stream.start();
    await outcome;

    expect(getCachedTexts()).toEqual([]);
  });
});

describe('an unacknowledged request', () => {
  it('is resent with the same id', async () => {
    const { stream } = await sendRequest();

    stream.disconnect();
    await advanceTime(1_500);

    expect(streams[1].request.requestId).toBe(stream.request.requestId);
  });

  it('is not resent when the user signs out during the delay', async () => {
    const { stream } = await sendRequest();
    stream.disconnect();
    await advanceTime(100);

    abortAccountRequests();
    await advanceTime(10_000);

    expect(streams).toHaveLength(1);
  });

  it('keeps its id when the user sends it again after every attempt timed out', async () => {
    const { stream, outcome } = await sendRequest();
    await advanceTime(130_000);
    expect(await outcome).toMatchObject({ code: 'network_unreachable' });

    const { stream: repeatedStream } = await sendRequest();

    expect(repeatedStream.request.requestId).toBe(stream.request.requestId);
  });

  it('is not resent when the server blocks it', async () => {
    const { stream } = await sendRequest();

    stream.reject('insufficient_credits');
    await advanceTime(10_000);

    expect(streams).toHaveLength(1);
  });

  it('is stopped only after its acknowledgement', async () => {
    const stopHandler = stubEndpoint(chatEndpoints.stopReply, () => ({}));
    const { stream } = await sendRequest();

    await stopReply(conversationId);
    const callCountBeforeStart = stopHandler.mock.calls.length;
    stream.start();
    await advanceTime();

    expect([callCountBeforeStart, stopHandler.mock.calls.length]).toEqual([0, 1]);
  });
});

describe('recovery', () => {
  it('polls for the whole reply after the connection breaks', async () => {
    const { stream } = await startReply();
    stream.writeText('Half');
    stream.disconnect();
    await advanceTime();

    stubEndpoint(chatEndpoints.getReply, () =>
      stream.buildState({ status: 'done', text: 'Whole' }),
    );
    await advanceTime(1_500);

    expect(getCachedTexts()).toEqual(['Whole', 'Hi']);
  });

  it('reconnects when the app goes to the background', async () => {
    await startReply();

    const [, handleAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
    handleAppState('background');
    await advanceTime();

    expect(getActiveReply(conversationId).isReconnecting).toBe(true);
  });

  it('makes no request while offline', async () => {
    const { stream } = await startReply();
    const getReply = stubEndpoint(chatEndpoints.getReply, () => stream.buildState());

    onlineManager.setOnline(false);
    await advanceTime(60_000);

    expect(getReply).not.toHaveBeenCalled();
  });

  it('polls a stored streaming reply until it has failed', async () => {
    const state = cacheStoredReply({ status: 'streaming' });
    const message: Message = { ...state.message, status: 'failed', failure: 'interrupted' };
    stubEndpoint(chatEndpoints.getReply, () => ({ ...state, message }));

    resumeReply(state.message);
    await advanceTime();

    expect(getCachedMessages(conversationId)[0].status).toBe('failed');
  });

  it('polls a pending media reply once every 5 seconds', async () => {
    const state = cacheStoredReply({ status: 'pending', tool: 'video' });
    const getReply = stubEndpoint(chatEndpoints.getReply, () => state);

    resumeReply(state.message);
    resumeReply(state.message);
    await advanceTime(15_000);

    expect(getReply).toHaveBeenCalledTimes(3);
  });

  it('stops polling a media reply that is done', async () => {
    const { stream } = await startReply();
    const getReply = stubEndpoint(chatEndpoints.getReply, () =>
      stream.buildState({ status: 'done' }),
    );

    stream.finish({ status: 'pending' });
    await advanceTime(20_000);

    expect(getReply).toHaveBeenCalledTimes(1);
  });
});

describe('replacing a reply', () => {
  it('retries a failed reply with a new request id', async () => {
    const failedReply = await completeReply({ status: 'failed', failure: 'interrupted' });

    const { stream } = await startReply({ type: 'regenerate', messageId: failedReply.id });

    expect(stream.request.requestId).not.toBe(failedReply.id);
  });

  it('removes the previous reply when its regeneration is done', async () => {
    const { id } = await completeReply({ text: 'First' });
    const { stream, outcome } = await startReply({ type: 'regenerate', messageId: id });

    stream.finish({ text: 'Second' });
    await outcome;

    expect(getCachedTexts()).toEqual(['Second', 'Hi']);
  });

  it('keeps the previous reply when its regeneration fails', async () => {
    const { id } = await completeReply({ text: 'First' });
    const { stream, outcome } = await startReply({ type: 'regenerate', messageId: id });

    stream.finish({ status: 'failed', failure: 'timeout' });
    await outcome;

    expect(getCachedTexts()).toEqual(['', 'First', 'Hi']);
  });

  it('puts the regeneration of an older reply at its position', async () => {
    const { id, createdAt } = await completeReply({ text: 'First' });
    await completeReply({ text: 'Later' });
    const action: ReplyAction = { type: 'regenerate', messageId: id };
    const { stream, outcome } = await startReply(action, { createdAt });

    stream.finish({ text: 'Second' });
    await outcome;

    expect(getCachedTexts()).toEqual(['Later', 'Hi', 'Second', 'Hi']);
  });

  it('replaces an edited message and its reply', async () => {
    await completeReply({ text: 'First' });
    const messageId = getCachedMessages(conversationId)[1].id;

    await startReply({ type: 'edit', messageId, text: 'Hi again' });

    expect(getCachedTexts()).toEqual(['', 'Hi again']);
  });
});
