import { ApiError, chatEndpoints } from '@keel/core';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { stubEndpoint } from '../../../testing/api';
import {
  deliverEvents,
  renderNewChat,
  renderStoredChat,
  sendMessage,
  typeMessage,
  waitForStream,
} from '../../../testing/chat';
import { buildGoal, setGoalRecords } from '../../../testing/goals';
import { renderScreen } from '../../../testing/render';
import { chatResource } from '../../stores/chat/chatResource';
import { ChatScreen } from './ChatScreen';

const QUESTION = { role: 'user', text: 'Is it too cheap?' } as const;

beforeEach(async () => {
  setGoalRecords();
  await chatResource.start();
});

afterEach(() => act(async () => chatResource.stop()));

const getSendButton = () => screen.getByRole('button', { name: 'Send' });

describe('a new chat', () => {
  it('shows the message before the server acknowledges it', async () => {
    const { streams } = await renderNewChat();

    await sendMessage(streams, 'Hello');

    expect(screen.getByText('Hello')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('sends the prefilled text with its persona and tool', async () => {
    const toolRequest = { tool: 'web' } as const;
    const { streams } = await renderNewChat({ text: 'News', persona: 'writer', toolRequest });

    fireEvent.press(getSendButton());

    expect((await waitForStream(streams)).request).toMatchObject({
      persona: 'writer',
      action: { text: 'News', toolRequest },
    });
  });

  it('ignores an invalid tool from a deep link', async () => {
    await renderNewChat({ toolRequest: 'video' as never });

    expect(await screen.findByText('1 credit')).toBeOnTheScreen();
  });

  it('creates the conversation with its attached goal', async () => {
    const goal = buildGoal();
    setGoalRecords({ goals: [goal] });
    const { streams } = await renderNewChat({ goalId: goal.id });

    const { request } = await sendMessage(streams, 'What next?');

    expect(request.newConversation).toEqual({ private: false, goalId: goal.id });
  });

  it('creates a private conversation from text typed before the toggle', async () => {
    const { streams } = await renderNewChat();
    typeMessage('zebra42');

    fireEvent.press(screen.getByRole('switch', { name: 'Private chat' }));
    fireEvent.press(getSendButton());

    expect((await waitForStream(streams)).request).toMatchObject({
      newConversation: { private: true },
      action: { text: 'zebra42' },
    });
  });

  it('removes the private toggle after the first message', async () => {
    const { streams } = await renderNewChat();

    await sendMessage(streams, 'Hello');

    expect(screen.queryByRole('switch', { name: 'Private chat' })).toBeNull();
  });

  it('keeps typed text when a suggestion is selected', async () => {
    await renderNewChat();
    typeMessage('A cafe for cats');

    fireEvent.press(screen.getByText('Poke holes in an idea'));

    expect(screen.getByLabelText('Message').props.value).toBe(
      'Poke holes in this idea:\n\nA cafe for cats',
    );
  });
});

describe('the composer', () => {
  it('shows the price of the selected tool', async () => {
    await renderNewChat({ toolRequest: { tool: 'video' } });

    expect(await screen.findByText('40 credits')).toBeOnTheScreen();
  });

  it('disables sending while offline', async () => {
    await renderNewChat({ text: 'Hello' });

    act(() => onlineManager.setOnline(false));

    expect(getSendButton()).toBeDisabled();
  });

  it('names the length limit and disables sending above it', async () => {
    await renderNewChat();

    typeMessage('a'.repeat(100_001));

    expect(screen.getByText('A message can hold up to 100,000 characters.')).toBeOnTheScreen();
    expect(getSendButton()).toBeDisabled();
  });

  it('restores the draft of a blocked request', async () => {
    const { streams } = await renderNewChat();
    const stream = await sendMessage(streams, 'Hello');

    await deliverEvents(() => stream.reject('insufficient_credits'));

    expect(await screen.findByText('Not enough credits')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
  });

  it('links insufficient credits to the Credits screen', async () => {
    const { streams, navigation } = await renderNewChat();
    const stream = await sendMessage(streams, 'Hello');
    await deliverEvents(() => stream.reject('insufficient_credits'));

    fireEvent.press(await screen.findByRole('button', { name: 'Upgrade' }));

    expect(navigation.getCurrentRoute().name).toBe('Credits');
  });

  it('stops the streaming reply', async () => {
    const stopReply = stubEndpoint(chatEndpoints.stopReply, () => ({}));
    const { streams } = await renderNewChat();
    const stream = await sendMessage(streams, 'Hello');
    await deliverEvents(() => stream.start());

    fireEvent.press(screen.getByRole('button', { name: 'Stop' }));

    await waitFor(() => expect(stopReply).toHaveBeenCalledWith({ messageId: stream.reply.id }));
  });

  it('offers no Stop for a media request', async () => {
    const { streams } = await renderNewChat({ toolRequest: { tool: 'video' } });

    await sendMessage(streams, 'A lighthouse');

    expect(screen.queryByRole('button', { name: 'Stop' })).toBeNull();
  });
});

describe('messages', () => {
  it('keeps the streamed text on screen while reconnecting', async () => {
    const { streams } = await renderNewChat();
    const stream = await sendMessage(streams, 'Hello');

    await deliverEvents(() => {
      stream.start();
      stream.writeText('So far');
      stream.disconnect();
    });

    expect(await screen.findByText('Reconnecting')).toBeOnTheScreen();
    expect(screen.getByText('So far')).toBeOnTheScreen();
  });

  it('labels a reply with its own persona, not the current one', async () => {
    await renderStoredChat([QUESTION, { text: 'No.', persona: 'brutally_honest' }]);

    expect(await screen.findByText('Brutally Honest')).toBeOnTheScreen();
  });

  it('adds the lawyer note to a Legal Advisor reply', async () => {
    await renderStoredChat([QUESTION, { text: 'It depends.', persona: 'legal_advisor' }]);

    expect(await screen.findByText(/not a substitute for a licensed lawyer/)).toBeOnTheScreen();
  });

  it('shows the text of a refusal with its refund', async () => {
    await renderStoredChat([QUESTION, { status: 'failed', failure: 'refused', text: 'I won’t.' }]);

    expect(await screen.findByText('I won’t.')).toBeOnTheScreen();
    expect(screen.getByText('1 credit refunded')).toBeOnTheScreen();
  });

  it('retries a failed reply at its price', async () => {
    const { streams, messages } = await renderStoredChat([
      QUESTION,
      { status: 'failed', failure: 'no_sources', tool: 'web', price: 3 },
    ]);

    fireEvent.press(await screen.findByRole('button', { name: 'Retry · 3 credits' }));

    const { request } = await waitForStream(streams);
    expect(request.action).toEqual({ type: 'regenerate', messageId: messages[1].id });
  });

  it('notes a reply that reached the length limit', async () => {
    await renderStoredChat([QUESTION, { text: 'First,', truncation: 'length' }]);

    expect(await screen.findByText(/cut off at its length limit/)).toBeOnTheScreen();
  });

  it('lays out only the start of a 100,000-character message', async () => {
    await renderStoredChat([{ role: 'user', text: 'a'.repeat(100_000) }]);

    expect(await screen.findByText('Show all')).toBeOnTheScreen();
    expect(screen.getByText('a'.repeat(1_000))).toBeOnTheScreen();
  });

  it('hides an expired private conversation', async () => {
    await renderStoredChat([QUESTION], { private: true, expiresAt: '2020-01-01T00:00:00.000Z' });

    expect(await screen.findByText('This chat is gone')).toBeOnTheScreen();
  });

  it('shows the cause when the messages cannot be loaded', async () => {
    stubEndpoint(chatEndpoints.listMessages, () => {
      throw new ApiError('internal', 'Unavailable');
    });

    await renderScreen('Chat', ChatScreen, { conversationId: randomUUID() });

    expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
  });
});
