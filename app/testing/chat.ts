import { chatEndpoints, type Conversation, type Message } from '@keel/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { NewChatParams } from '../src/navigation/routes';
import { ChatScreen } from '../src/screens/chat/ChatScreen';
import { stubEndpoint } from './api';
import { buildConversation, buildMessage } from './records';
import { renderScreen } from './render';
import { stubReplyStreams, type ReplyStream } from './replyStreams';

export async function renderNewChat(params?: NewChatParams) {
  const streams = stubReplyStreams();
  const { navigation } = await renderScreen('Chat', ChatScreen, params);
  await screen.findByRole('button', { name: '500 credits' });
  return { streams, navigation };
}

/** Renders a stored conversation. `messageFields` are oldest first. */
export async function renderStoredChat(
  messageFields: Partial<Message>[],
  conversationFields: Partial<Conversation> = {},
) {
  const streams = stubReplyStreams();
  const conversation = buildConversation(conversationFields);
  const messages = messageFields.map((fields, index) =>
    buildMessage({
      conversationId: conversation.id,
      createdAt: new Date(index).toISOString(),
      ...fields,
    }),
  );
  stubEndpoint(chatEndpoints.listMessages, () => ({
    conversation,
    items: [...messages].reverse(),
    nextCursor: null,
  }));
  const { navigation } = await renderScreen('Chat', ChatScreen, {
    conversationId: conversation.id,
  });
  return { streams, navigation, messages };
}

export function typeMessage(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

export async function waitForStream(streams: ReplyStream[]): Promise<ReplyStream> {
  await waitFor(() => expect(streams).toHaveLength(1));
  return streams[0];
}

export function sendMessage(streams: ReplyStream[], text: string): Promise<ReplyStream> {
  typeMessage(text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  return waitForStream(streams);
}

/** Runs `write`, which writes to a reply stream, and lets the app read it. */
export function deliverEvents(write: () => void): Promise<void> {
  return act(async () => write());
}
