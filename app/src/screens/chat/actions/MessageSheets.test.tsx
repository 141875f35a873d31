import { chatEndpoints, promptEndpoints } from '@keel/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { stubEndpoint } from '../../../../testing/api';
import { deliverEvents, renderStoredChat, waitForStream } from '../../../../testing/chat';
import { buildGoal, setGoalRecords } from '../../../../testing/goals';
import { chatResource } from '../../../stores/chat/chatResource';

const MESSAGES = [
  { role: 'user', text: 'First question' },
  { text: 'First answer' },
  { role: 'user', text: 'Last question' },
  { text: 'Last answer' },
] as const;

const goal = buildGoal({ title: 'Launch the beta' });

beforeEach(async () => {
  setGoalRecords({ goals: [goal] });
  await chatResource.start();
});

afterEach(() => act(async () => chatResource.stop()));

async function openMenu(messageText: string) {
  const chat = await renderStoredChat([...MESSAGES]);
  fireEvent(await screen.findByText(messageText), 'longPress');
  await screen.findByText('Copy');
  return chat;
}

async function pressItem(label: string) {
  fireEvent.press(await screen.findByText(label));
}

it('copies a message', async () => {
  await openMenu('Last answer');

  await pressItem('Copy');

  await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith('Last answer'));
});

it('opens the text of a message for selection', async () => {
  await openMenu('Last answer');

  await pressItem('Select text');

  expect(await screen.findByRole('button', { name: 'Copy all' })).toBeOnTheScreen();
});

it('saves a message as a prompt', async () => {
  const savePrompt = stubEndpoint(promptEndpoints.savePrompt, ({ promptId, body }) => ({
    id: promptId,
    title: body,
    body,
    createdAt: new Date().toISOString(),
  }));
  await openMenu('First question');

  await pressItem('Save as prompt');

  await screen.findByText('Saved to your prompts');
  expect(savePrompt).toHaveBeenCalledWith(expect.objectContaining({ body: 'First question' }));
});

it('extracts tasks without the goal picker when no goal is active', async () => {
  setGoalRecords();
  const { streams } = await openMenu('First answer');

  await pressItem('Turn into tasks');

  const { request } = await waitForStream(streams);
  expect(request.action).toMatchObject({ type: 'extract_tasks', goalId: null });
});

it('extracts tasks for the selected goal', async () => {
  const { streams, messages } = await openMenu('First answer');

  await pressItem('Turn into tasks');
  await pressItem('Launch the beta');

  const { request } = await waitForStream(streams);
  expect(request.action).toEqual({
    type: 'extract_tasks',
    messageId: messages[1].id,
    goalId: goal.id,
  });
});

it('hides a reply while it is regenerated', async () => {
  const { streams, messages } = await openMenu('Last answer');

  await pressItem('Regenerate');
  const stream = await waitForStream(streams);
  await deliverEvents(() => stream.start({ replacesMessageId: messages[3].id }));

  expect(screen.queryByText('Last answer')).toBeNull();
});

it('resends the edited last message', async () => {
  const { streams, messages } = await openMenu('Last question');

  await pressItem('Edit and resend');
  fireEvent.changeText(await screen.findByDisplayValue('Last question'), 'Better question');
  await pressItem('Resend · 1 credit');

  const { request } = await waitForStream(streams);
  expect(request.action).toEqual({
    type: 'edit',
    messageId: messages[2].id,
    text: 'Better question',
  });
});

it('offers no edit for an earlier message', async () => {
  await openMenu('First question');

  expect(screen.queryByText('Edit and resend')).toBeNull();
});

it('reports a reply with the selected reason', async () => {
  const reportReply = stubEndpoint(chatEndpoints.reportReply, () => ({}));
  const { messages } = await openMenu('Last answer');

  await pressItem('Report');
  await pressItem('Not true');

  await screen.findByText('Reported. Thank you.');
  expect(reportReply).toHaveBeenCalledWith({ messageId: messages[3].id, reason: 'inaccurate' });
});
