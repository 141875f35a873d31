import type { Page } from '@keel/core';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { QueryProvider } from '../../testing/QueryProvider';
import { updateItems, usePagedList, type PagedList } from './pagedList';
import { queryClient } from './queryClient';

const PAGE_SIZE = 2;

type LetterPage = Page<{ id: string }>;

/** Renders a list over `server.ids`, which are newest first. */
async function renderList(ids: string[]) {
  const server = { ids };
  const fetchPage = jest.fn(async (cursor?: string): Promise<LetterPage> => {
    const startIndex = cursor ? server.ids.indexOf(cursor) + 1 : 0;
    const pageIds = server.ids.slice(startIndex, startIndex + PAGE_SIZE);
    const hasMore = startIndex + PAGE_SIZE < server.ids.length;
    return { items: pageIds.map((id) => ({ id })), nextCursor: hasMore ? pageIds.at(-1) : null };
  });
  const list: PagedList<LetterPage> = {
    queryKey: ['letters'],
    fetchPage,
    getSortKey: ({ id }) => id,
  };
  const { result } = renderHook(() => usePagedList(list), { wrapper: QueryProvider });
  const getIds = () => result.current.items.map(({ id }) => id);
  await waitFor(() => expect(getIds()).toHaveLength(PAGE_SIZE));

  async function loadNextPage() {
    const previousIds = getIds();
    act(() => result.current.fetchNextPage());
    await waitFor(() => {
      expect(getIds()).not.toEqual(previousIds);
      expect(result.current.isFetchingNextPage).toBe(false);
    });
  }
  return { server, list, fetchPage, result, getIds, loadNextPage };
}

it('appends the next page', async () => {
  const { getIds, loadNextPage } = await renderList(['e', 'd', 'c', 'b', 'a']);

  await loadNextPage();

  expect(getIds()).toEqual(['e', 'd', 'c', 'b']);
});

it('makes one request for a refetch of three pages', async () => {
  const { fetchPage, result, loadNextPage } = await renderList(['e', 'd', 'c', 'b', 'a']);
  await loadNextPage();
  await loadNextPage();
  fetchPage.mockClear();

  await act(() => result.current.refetch());

  expect(fetchPage).toHaveBeenCalledTimes(1);
});

it('keeps the older items when a refetch finds a new one', async () => {
  const { server, result, getIds, loadNextPage } = await renderList(['e', 'd', 'c', 'b', 'a']);
  await loadNextPage();
  server.ids.unshift('f');

  await act(() => result.current.refetch());

  await waitFor(() => expect(getIds()).toEqual(['f', 'e', 'd', 'c', 'b']));
});

it('drops the older items when more than a page is new, leaving no gap', async () => {
  const { server, result, getIds } = await renderList(['b', 'a']);
  server.ids.unshift('e', 'd', 'c');

  await act(() => result.current.refetch());

  await waitFor(() => expect(getIds()).toEqual(['e', 'd']));
});

it('drops the older items that were restored from storage', async () => {
  const { list, result, getIds, loadNextPage } = await renderList(['e', 'd', 'c', 'b', 'a']);
  await loadNextPage();
  queryClient.getQueryCache().find(list).setState({ dataUpdateCount: 0 });

  await act(() => result.current.refetch());

  await waitFor(() => expect(getIds()).toEqual(['e', 'd']));
});

it('keeps an item that was added while a fetch was in flight', async () => {
  const { server, list, fetchPage, result, getIds } = await renderList(['b', 'a']);
  let sendStaleResponse = () => {};
  const stalePage = { items: [{ id: 'b' }, { id: 'a' }], nextCursor: null };
  fetchPage.mockReturnValueOnce(
    new Promise((resolve) => (sendStaleResponse = () => resolve(stalePage))),
  );
  void result.current.refetch();

  server.ids.unshift('c');
  await act(async () => updateItems(list, (items) => [{ id: 'c' }, ...items]));
  await act(async () => sendStaleResponse());

  await waitFor(() => expect(result.current.fetchStatus).toBe('idle'));
  expect(getIds()).toEqual(['c', 'b', 'a']);
});
