import { chatEndpoints, promptEndpoints } from '@keel/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { stubEndpoint } from '../../../testing/api';
import { buildTask, setGoalRecords } from '../../../testing/goals';
import { buildConversation } from '../../../testing/records';
import { renderElement } from '../../../testing/render';
import { LibraryScreen } from './LibraryScreen';

async function renderTab(name: string) {
  const result = await renderElement(<LibraryScreen />);
  fireEvent.press(screen.getByRole('tab', { name }));
  return result;
}

it('omits private conversations', async () => {
  const expiresAt = '2999-01-01T00:00:00.000Z';
  const items = [
    buildConversation({ title: 'Private chat', private: true, expiresAt }),
    buildConversation({ title: 'Pricing' }),
  ];
  stubEndpoint(chatEndpoints.listConversations, () => ({ items, nextCursor: null }));

  await renderTab('Chats');

  expect(await screen.findByText('Pricing')).toBeOnTheScreen();
  expect(screen.queryByText('Private chat')).toBeNull();
});

it('opens a prompt in the editor', async () => {
  const prompt = {
    id: randomUUID(),
    title: 'Recap',
    body: 'Summarise',
    createdAt: '2027-01-01T00:00:00.000Z',
  };
  stubEndpoint(promptEndpoints.listSavedPrompts, () => ({ items: [prompt], nextCursor: null }));
  const { navigation } = await renderTab('Prompts');

  fireEvent.press(await screen.findByText('Recap'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'PromptEditor',
    params: { promptId: prompt.id },
  });
});

it('loads the prompts on Retry after a failure', async () => {
  await renderTab('Prompts');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  stubEndpoint(promptEndpoints.listSavedPrompts, () => ({ items: [], nextCursor: null }));

  fireEvent.press(retryButton);

  expect(await screen.findByText('No prompts yet')).toBeOnTheScreen();
});

it('lists tasks under To-dos', async () => {
  setGoalRecords({ tasks: [buildTask({ title: 'Call the bank' })] });

  await renderTab('To-dos');

  expect(await screen.findByText('Call the bank')).toBeOnTheScreen();
});
