import { accountEndpoints, ApiError, memoryEndpoints, type ListedMemoryItem } from '@keel/core';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { stubEndpoint } from '../../../testing/api';
import { buildMemoryItem, buildUser } from '../../../testing/records';
import { renderElement } from '../../../testing/render';
import { MemoryScreen } from './MemoryScreen';

function stubList(items: ListedMemoryItem[]) {
  stubEndpoint(memoryEndpoints.listMemoryItems, () => ({ items, nextCursor: null }));
}

function renderMemory(items: ListedMemoryItem[]) {
  stubList(items);
  return renderElement(<MemoryScreen />);
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function typeMemory(text: string) {
  fireEvent.changeText(await screen.findByLabelText('What should Keel remember?'), text);
}

it.each([
  [{}, 'From “Pets” · Jan 4, 2020'],
  [{ sourceConversationTitle: null }, 'From a deleted chat · Jan 4, 2020'],
  [{ origin: 'edited' }, 'Edited by you · Jan 4, 2020'],
] as const)('describes the origin of an item with %j', async (overrides, expected) => {
  await renderMemory([buildMemoryItem(overrides)]);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('offers no "delete all" without items', async () => {
  await renderMemory([]);

  expect(await screen.findByText('Nothing remembered yet')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Delete all memories')).toBeNull();
});

it('opens the source conversation', async () => {
  const item = buildMemoryItem();
  const { navigation } = await renderMemory([item]);
  await pressButton(/Has a dog/);

  await pressButton(/Open the chat/);

  await waitFor(() =>
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Chat',
      params: { conversationId: item.sourceConversationId },
    }),
  );
});

it('shows search results that are not in the loaded list', async () => {
  const items = [buildMemoryItem({ text: 'Lives in Lima.' })];
  stubEndpoint(memoryEndpoints.searchMemoryItems, () => ({ items, nextCursor: null }));
  await renderMemory([buildMemoryItem()]);

  fireEvent.changeText(screen.getByLabelText('Search memory'), 'lima');

  expect(await screen.findByText('Lives in Lima.')).toBeOnTheScreen();
  expect(screen.queryByText('Has a dog.')).toBeNull();
});

it('searches the cached items offline', async () => {
  await renderMemory([buildMemoryItem(), buildMemoryItem({ text: 'Lives in Lima.' })]);
  await screen.findByText('Has a dog.');
  act(() => onlineManager.setOnline(false));

  fireEvent.changeText(screen.getByLabelText('Search memory'), 'lima');

  expect(screen.getByText('Lives in Lima.')).toBeOnTheScreen();
  expect(screen.queryByText('Has a dog.')).toBeNull();
});

it('adds an item of the selected kind', async () => {
  const createItem = stubEndpoint(memoryEndpoints.createMemoryItem, () => buildMemoryItem());
  await renderMemory([]);
  await pressButton('Add memory');
  await typeMemory('Prefers tea');
  fireEvent.press(screen.getByRole('radio', { name: 'Preference' }));

  await pressButton('Save');

  await waitFor(() => expect(screen.queryByText('Add a memory')).not.toBeOnTheScreen());
  expect(createItem).toHaveBeenCalledWith(
    expect.objectContaining({ kind: 'preference', text: 'Prefers tea' }),
  );
});

it('keeps the typed text and shows the cause when saving fails', async () => {
  await renderMemory([]);
  await pressButton('Add memory');
  await typeMemory('Prefers tea');

  await pressButton('Save');

  expect(await screen.findByText(/Can’t reach Keel/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Prefers tea')).toBeOnTheScreen();
});

it('names the length limit', async () => {
  await renderMemory([]);
  await pressButton('Add memory');
  await typeMemory('a'.repeat(501));

  await pressButton('Save');

  expect(await screen.findByText('Keep it to 500 characters.')).toBeOnTheScreen();
});

it('asks before discarding typed text', async () => {
  await renderMemory([]);
  await pressButton('Add memory');
  await typeMemory('Prefers tea');

  fireEvent.press(screen.getByLabelText('Close'));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('names the pin limit', async () => {
  stubEndpoint(memoryEndpoints.setMemoryItemPinned, () => {
    throw new ApiError('pinned_memory_limit', 'pinned: 10 items are already pinned');
  });
  await renderMemory([buildMemoryItem()]);
  await pressButton(/Has a dog/);

  await pressButton(/^Pin/);

  expect(await screen.findByText('You can pin 10 memories. Unpin one first.')).toBeOnTheScreen();
});

it('removes an item that another device already deleted', async () => {
  stubEndpoint(memoryEndpoints.deleteMemoryItem, () => {
    stubList([]);
    throw new ApiError('not_found', 'itemId: no memory item');
  });
  await renderMemory([buildMemoryItem()]);
  await pressButton(/Has a dog/);
  await pressButton('Delete');
  await screen.findByText('Delete this memory?');

  await pressButton('Delete');

  expect(await screen.findByText('Nothing remembered yet')).toBeOnTheScreen();
});

it('pauses memory', async () => {
  const updateUser = stubEndpoint(accountEndpoints.updateUser, (changes) => buildUser(changes));
  await renderMemory([]);

  fireEvent.press(await screen.findByRole('switch', { name: 'Pause memory', disabled: false }));

  await waitFor(() => expect(updateUser).toHaveBeenCalledWith({ memoryPaused: true }));
});
