import { memoryEndpoints, type ListedMemoryItem } from '@keel/core';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { stubEndpoint } from '../../testing/api';
import { QueryProvider } from '../../testing/QueryProvider';
import { buildMemoryItem } from '../../testing/records';
import { useMemoryItems, usePinMemoryItem } from './memory';

it('lists an unpinned item on the older page to which it has moved', async () => {
  const pinnedItem = buildMemoryItem({ text: 'Oldest', pinned: true });
  const [newestItem, olderItem] = ['Newest', 'Older'].map((text) => buildMemoryItem({ text }));
  let pages: ListedMemoryItem[][] = [[pinnedItem, newestItem], [olderItem]];
  stubEndpoint(memoryEndpoints.listMemoryItems, ({ cursor }) =>
    cursor ? { items: pages[1], nextCursor: null } : { items: pages[0], nextCursor: 'page-2' },
  );
  stubEndpoint(memoryEndpoints.setMemoryItemPinned, () => {
    const unpinnedItem = { ...pinnedItem, pinned: false };
    pages = [[newestItem], [olderItem, unpinnedItem]];
    return unpinnedItem;
  });
  const { result } = renderHook(() => ({ list: useMemoryItems(), pin: usePinMemoryItem() }), {
    wrapper: QueryProvider,
  });
  const waitForTexts = (texts: string[]) =>
    waitFor(() => expect(result.current.list.items.map(({ text }) => text)).toEqual(texts));
  await waitForTexts(['Oldest', 'Newest']);
  act(() => result.current.list.fetchNextPage());
  await waitForTexts(['Oldest', 'Newest', 'Older']);

  await act(() => result.current.pin.mutateAsync({ itemId: pinnedItem.id, pinned: false }));
  await waitForTexts(['Newest']);
  act(() => result.current.list.fetchNextPage());

  await waitForTexts(['Newest', 'Older', 'Oldest']);
});
