import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { buildConversation, buildMessage } from '../../testing/records';
import { accountStorage } from '../storage/accountStorage';
import { queryCacheResource } from './queryCache';
import { queryClient } from './queryClient';

beforeEach(async () => {
  jest.useFakeTimers();
  await queryCacheResource.start();
});

afterEach(() => {
  queryCacheResource.stop();
  focusManager.setFocused(undefined);
  jest.useRealTimers();
});

function cacheMessages({ text, isPrivate = false, updatedAt = 1 }) {
  const conversation = buildConversation({ private: isPrivate });
  const page = { conversation, items: [buildMessage({ text })], nextCursor: null };
  const data = { pages: [page], pageParams: [undefined] };
  queryClient.setQueryData(['messages', conversation.id], data, { updatedAt });
}

async function readSavedCache() {
  await jest.advanceTimersByTimeAsync(1_000);
  return accountStorage.getItem('queries');
}

async function restartApp() {
  queryCacheResource.stop();
  await queryCacheResource.start();
}

describe('saving', () => {
  it('includes the messages of an opened conversation', async () => {
    cacheMessages({ text: 'Ship on Friday' });

    expect(await readSavedCache()).toContain('Ship on Friday');
  });

  it('excludes the messages of a private conversation', async () => {
    cacheMessages({ text: 'zebra42', isPrivate: true });

    expect(await readSavedCache()).not.toContain('zebra42');
  });

  it('excludes a query whose name is not listed as persisted', async () => {
    queryClient.setQueryData(['artifact', 'id'], { content: 'zebra42' });

    expect(await readSavedCache()).not.toContain('zebra42');
  });

  it('drops the least recently updated conversation past the size limit', async () => {
    cacheMessages({ text: `older${'x'.repeat(400_000)}`, updatedAt: 1 });
    cacheMessages({ text: `newer${'x'.repeat(400_000)}`, updatedAt: 2 });

    expect((await readSavedCache()).match(/older|newer/g)).toEqual(['newer']);
  });

  it('writes a pending change when the app leaves the foreground', async () => {
    cacheMessages({ text: 'First' });
    cacheMessages({ text: 'Second' });

    focusManager.setFocused(false);

    expect(await accountStorage.getItem('queries')).toContain('Second');
  });
});

describe('a restart', () => {
  beforeEach(() => queryClient.setQueryData(['templates'], ['Resume']));

  it('restores the saved queries', async () => {
    await restartApp();

    expect(queryClient.getQueryData(['templates'])).toEqual(['Resume']);
  });

  it('discards the queries of another app version', async () => {
    const savedCache = JSON.parse(await readSavedCache());
    await accountStorage.setItem('queries', JSON.stringify({ ...savedCache, appVersion: '0.9.0' }));

    await restartApp();

    expect(queryClient.getQueryData(['templates'])).toBeUndefined();
  });

  it('discards a truncated cache', async () => {
    await accountStorage.setItem('queries', (await readSavedCache()).slice(0, 50));

    await restartApp();

    expect(queryClient.getQueryData(['templates'])).toBeUndefined();
  });

  it('discards a cache that cannot be read', async () => {
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));

    await restartApp();

    expect(queryClient.getQueryData(['templates'])).toBeUndefined();
  });
});
