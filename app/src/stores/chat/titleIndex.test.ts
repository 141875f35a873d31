import { chatEndpoints, type TitleIndexEntry } from '@keel/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook, waitFor } from '@testing-library/react-native';
import { stubEndpoint } from '../../../testing/api';
import { QueryProvider } from '../../../testing/QueryProvider';
import { buildConversation, buildMessage } from '../../../testing/records';
import { applyMessageChanges, getCachedMessages } from '../../api/messages';
import { queryClient } from '../../api/queryClient';
import { chatResource } from './chatResource';
import { useTitleSearch } from './titleIndex';

beforeEach(() => chatResource.start());
afterEach(() => chatResource.stop());

/** Syncs `items` as the only changes, and returns the titles that match "plan". */
async function syncAndSearch(items: TitleIndexEntry[]) {
  const listChanges = stubEndpoint(chatEndpoints.listTitleChanges, () => ({
    items,
    cursor: 'cursor-1',
    hasMore: false,
  }));
  queryClient.removeQueries({ queryKey: ['titleIndex'] });
  const { result, unmount } = renderHook(() => useTitleSearch('plan'), { wrapper: QueryProvider });
  await waitFor(() =>
    expect([queryClient.isFetching(), result.current.sync.status]).toEqual([0, 'success']),
  );
  await waitFor(() => expect(result.current.entries).toBeDefined());
  unmount();
  return { titles: result.current.entries.map(({ title }) => title), listChanges };
}

it('searches the titles when the storage is full', async () => {
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('Database or disk is full'));

  const { titles } = await syncAndSearch([buildConversation({ title: 'Launch plan' })]);

  expect(titles).toEqual(['Launch plan']);
});

it('syncs from the start when a stored title is in an earlier format', async () => {
  await syncAndSearch([buildConversation()]);
  await AsyncStorage.setItem('account/titleIndex/0', '{"id":"1","name":"Launch plan"}');
  await chatResource.start();

  const { listChanges } = await syncAndSearch([]);

  expect(listChanges).toHaveBeenCalledWith({ cursor: undefined });
});

it("forgets the previous account's titles when the next one signs in", async () => {
  await syncAndSearch([buildConversation({ title: 'Launch plan' })]);
  await AsyncStorage.clear();

  await chatResource.start();

  expect((await syncAndSearch([])).titles).toEqual([]);
});

it('removes the cached messages of a conversation that another device deleted', async () => {
  const conversation = buildConversation();
  applyMessageChanges({ conversation, messages: [buildMessage()], removedIds: [] });

  await syncAndSearch([{ ...conversation, deletedAt: conversation.createdAt }]);

  expect(getCachedMessages(conversation.id)).toEqual([]);
});
