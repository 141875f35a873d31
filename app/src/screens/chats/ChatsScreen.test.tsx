import { ApiError, chatEndpoints, type Conversation } from '@keel/core';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { stubEndpoint } from '../../../testing/api';
import { setGoalRecords } from '../../../testing/goals';
import { buildConversation, buildMessage } from '../../../testing/records';
import { renderElement } from '../../../testing/render';
import { refreshTitles } from '../../api/conversations';
import { queryClient } from '../../api/queryClient';
import { getServices } from '../../services/services';
import { chatResource } from '../../stores/chat/chatResource';
import { ChatsScreen } from './ChatsScreen';

beforeEach(async () => {
  setGoalRecords();
  await chatResource.start();
});

afterEach(() => act(async () => chatResource.stop()));

function stubTitleChanges(items: Conversation[], cursor = 'first') {
  return stubEndpoint(chatEndpoints.listTitleChanges, (request) => ({
    items: request.cursor === cursor ? [] : items,
    cursor,
    hasMore: false,
  }));
}

function renderChats(items: Conversation[], indexedItems: Conversation[] = []) {
  stubEndpoint(chatEndpoints.listConversations, () => ({ items, nextCursor: null }));
  stubTitleChanges(indexedItems);
  return renderElement(<ChatsScreen />);
}

function buildPrivateConversation(remainingHours: number) {
  const expiresAt = addHours(new Date(), remainingHours).toISOString();
  return buildConversation({ title: 'Private chat', private: true, expiresAt });
}

function search(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search chats'), text);
}

async function selectMenuItem(title: string, label: string) {
  fireEvent(await screen.findByText(title), 'longPress');
  fireEvent.press(await screen.findByText(label));
}

describe('the list', () => {
  it('shows the empty state', async () => {
    await renderChats([]);

    expect(await screen.findByText('Start your first conversation.')).toBeOnTheScreen();
  });

  it('opens a conversation', async () => {
    const conversation = buildConversation({ title: 'Pricing' });
    const { navigation } = await renderChats([conversation]);

    fireEvent.press(await screen.findByText('Pricing'));

    expect(navigation.getCurrentRoute().params).toEqual({ conversationId: conversation.id });
  });

  it('shows the badge and remaining time of a private conversation', async () => {
    await renderChats([buildPrivateConversation(21)]);

    expect(await screen.findByText('Deletes in 21 hours')).toBeOnTheScreen();
    expect(screen.getByText('Private')).toBeOnTheScreen();
  });

  it('omits an expired private conversation', async () => {
    await renderChats([buildPrivateConversation(-1)]);

    expect(await screen.findByText('Start your first conversation.')).toBeOnTheScreen();
  });

  it('shows a title that the index sync delivers', async () => {
    const conversation = buildConversation({ title: 'is it too ch' });
    await renderChats([conversation]);
    await screen.findByText('is it too ch');

    stubTitleChanges([{ ...conversation, title: 'Pricing review' }], 'second');
    await act(refreshTitles);

    expect(await screen.findByText('Pricing review')).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('finds an unloaded conversation regardless of case and accents', async () => {
    await renderChats([], [buildConversation({ title: 'My Résumé' })]);

    search('RESUME');

    expect(await screen.findByText('My Résumé')).toBeOnTheScreen();
  });

  it('excludes private conversations', async () => {
    await renderChats([buildPrivateConversation(21)]);

    search('private');

    expect(await screen.findByText('No chats found')).toBeOnTheScreen();
  });

  it('uses the stored index after an offline restart', async () => {
    await renderChats([], [buildConversation({ title: 'Webhook retries' })]);
    await act(refreshTitles);
    await screen.unmountAsync();
    await chatResource.stop();
    queryClient.clear();
    onlineManager.setOnline(false);
    await renderElement(<ChatsScreen />);

    search('webhook');

    expect(await screen.findByText('Webhook retries')).toBeOnTheScreen();
  });

  it('drops a conversation that was deleted on another device', async () => {
    const conversation = buildConversation({ title: 'Webhook retries' });
    await renderChats([], [conversation]);
    search('webhook');
    await screen.findByText('Webhook retries');

    stubTitleChanges([{ ...conversation, deletedAt: conversation.createdAt }], 'second');
    await act(refreshTitles);

    expect(await screen.findByText('No chats found')).toBeOnTheScreen();
  });
});

describe('the menu', () => {
  it('renames a conversation', async () => {
    const conversation = buildConversation({ title: 'Pricing' });
    stubEndpoint(chatEndpoints.renameConversation, ({ title }) => ({ ...conversation, title }));
    await renderChats([conversation]);
    await selectMenuItem('Pricing', 'Rename');

    fireEvent.changeText(await screen.findByLabelText('Name'), ' Seat pricing ');
    fireEvent.press(screen.getByText('Save'));

    expect(await screen.findByText('Seat pricing')).toBeOnTheScreen();
  });

  it('rejects an empty name', async () => {
    await renderChats([buildConversation({ title: 'Pricing' })]);
    await selectMenuItem('Pricing', 'Rename');

    fireEvent.changeText(await screen.findByLabelText('Name'), '  ');
    fireEvent.press(screen.getByText('Save'));

    expect(await screen.findByText('Give the chat a name.')).toBeOnTheScreen();
  });

  it('deletes a conversation after confirmation', async () => {
    stubEndpoint(chatEndpoints.deleteConversation, () => ({}));
    await renderChats([buildConversation({ title: 'Pricing' })]);
    await selectMenuItem('Pricing', 'Delete');

    fireEvent.press(await screen.findByText('Delete chat'));

    expect(await screen.findByText('Start your first conversation.')).toBeOnTheScreen();
  });

  it('shows the cause of a failed deletion', async () => {
    stubEndpoint(chatEndpoints.deleteConversation, () => {
      throw new ApiError('network_unreachable', 'Offline');
    });
    await renderChats([buildConversation({ title: 'Pricing' })]);
    await selectMenuItem('Pricing', 'Delete');

    fireEvent.press(await screen.findByText('Delete chat'));

    expect(await screen.findByText(/Can’t reach Keel/)).toBeOnTheScreen();
  });

  it('shares a transcript of every page, oldest first', async () => {
    const conversation = buildConversation({ title: 'Pricing' });
    stubEndpoint(chatEndpoints.listMessages, ({ cursor }) =>
      cursor
        ? { conversation, items: [buildMessage({ role: 'user', text: '$9?' })], nextCursor: null }
        : { conversation, items: [buildMessage({ text: 'Too low.' })], nextCursor: 'older' },
    );
    await renderChats([conversation]);

    await selectMenuItem('Pricing', 'Share');

    await waitFor(() =>
      expect(getServices().sharing.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({ source: { text: 'Pricing\n\nYou:\n$9?\n\nKeel:\nToo low.' } }),
      ),
    );
  });
});
