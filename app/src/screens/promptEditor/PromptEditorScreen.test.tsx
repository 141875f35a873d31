import { promptEndpoints, type SavedPrompt } from '@keel/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { stubEndpoint } from '../../../testing/api';
import { renderScreen } from '../../../testing/render';
import { queryClient } from '../../api/queryClient';
import { getServices } from '../../services/services';
import { PromptEditorScreen } from './PromptEditorScreen';

const prompt: SavedPrompt = {
  id: randomUUID(),
  title: 'Recap',
  body: 'Summarise my week',
  createdAt: '2027-01-01T00:00:00.000Z',
};

function stubList(items: SavedPrompt[]) {
  stubEndpoint(promptEndpoints.listSavedPrompts, () => ({ items, nextCursor: null }));
}

function renderEditor(promptId?: string) {
  stubList([prompt]);
  return renderScreen('PromptEditor', PromptEditorScreen, { promptId });
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function typeBody(body: string) {
  fireEvent.changeText(await screen.findByLabelText('Prompt'), body);
}

it('requires a body', async () => {
  await renderEditor();

  await pressButton('Save');

  expect(await screen.findByText('Write the prompt you want to keep.')).toBeOnTheScreen();
});

it('saves an edit under the same id and closes', async () => {
  const savePrompt = stubEndpoint(promptEndpoints.savePrompt, () => prompt);
  const { navigation } = await renderEditor(prompt.id);
  await typeBody('Summarise my month');

  await pressButton('Save');

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Home'));
  expect(savePrompt).toHaveBeenCalledWith({
    promptId: prompt.id,
    title: 'Recap',
    body: 'Summarise my month',
  });
});

it('keeps the typed text and shows the cause when saving fails', async () => {
  await renderEditor();
  await typeBody('Plan my day');

  await pressButton('Save');

  expect(await screen.findByText(/Can’t reach Keel/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Plan my day')).toBeOnTheScreen();
});

it('keeps the typed text when a refetch no longer lists the prompt', async () => {
  await renderEditor(prompt.id);
  await typeBody('Summarise my month');
  stubList([]);

  await act(() => queryClient.invalidateQueries());

  expect(screen.getByDisplayValue('Summarise my month')).toBeOnTheScreen();
});

it('opens Chat with the body', async () => {
  const { navigation } = await renderEditor(prompt.id);

  await pressButton('Use in a new chat');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Chat',
    params: { text: 'Summarise my week' },
  });
});

it('shares the body', async () => {
  await renderEditor(prompt.id);
  await pressButton('More options');

  await pressButton('Share');

  await waitFor(() =>
    expect(getServices().sharing.shareText).toHaveBeenCalledWith('Summarise my week'),
  );
});

it('deletes the prompt after confirmation and closes', async () => {
  const deletePrompt = stubEndpoint(promptEndpoints.deleteSavedPrompt, () => ({}));
  const { navigation } = await renderEditor(prompt.id);
  await pressButton('More options');
  await pressButton('Delete');
  await screen.findByText('Delete this prompt?');

  await pressButton('Delete');

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Home'));
  expect(deletePrompt).toHaveBeenCalledWith({ promptId: prompt.id });
});
