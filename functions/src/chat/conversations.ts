import { ApiError, type Conversation, type Message, type Page } from '@keel/core';
import { runOptimisticWrite } from '../database/optimisticWrite';
import { readChanges, stampCommitTime, type Changes } from '../database/readChanges';
import { readPage } from '../database/readPage';
import type { Services } from '../services/services';
import {
  getConversationCollection,
  getMessageCollection,
  isConversationReadable,
  requireConversation,
  requireMessage,
} from './records';
import { failReplyIfLeaseExpired } from './replyLease';

const CONVERSATION_PAGE_SIZE = 30;
const MESSAGE_PAGE_SIZE = 30;
const TITLE_CHANGE_PAGE_SIZE = 500;
const TITLE_CHANGE_OVERLAP_MS = 5_000;

export async function listConversations(
  { firestore, clock }: Services,
  userId: string,
  cursor: string | undefined,
): Promise<Page<Conversation>> {
  const { items, nextCursor } = await readPage(
    getConversationCollection(firestore, userId).where('deletedAt', '==', null),
    { orderBy: 'lastMessageAt', cursor, pageSize: CONVERSATION_PAGE_SIZE },
  );
  const now = clock.now();
  return { items: items.filter((item) => isConversationReadable(item, now)), nextCursor };
}

export function listTitleChanges(
  { firestore }: Services,
  userId: string,
  cursor: string | undefined,
): Promise<Changes<Conversation>> {
  return readChanges(getConversationCollection(firestore, userId).where('private', '==', false), {
    cursor,
    pageSize: TITLE_CHANGE_PAGE_SIZE,
    overlapMs: TITLE_CHANGE_OVERLAP_MS,
  });
}

export function renameConversation(
  services: Services,
  userId: string,
  { conversationId, title }: { conversationId: string; title: string },
): Promise<Conversation> {
  return runOptimisticWrite(services.firestore, async (batch) => {
    const conversation = await requireConversation(services, userId, conversationId);
    if (conversation.record.private) {
      throw new ApiError('conflict', `Private conversation ${conversationId} cannot be renamed`);
    }
    batch.update(
      conversation.reference,
      { title, titleSource: 'user', ...stampCommitTime() },
      conversation.precondition,
    );
    return { ...conversation.record, title };
  });
}

/** Reads one page of messages, after failing any reply on it whose lease has expired. */
export async function listMessages(
  services: Services,
  userId: string,
  input: { conversationId: string; cursor?: string },
): Promise<Page<Message> & { conversation: Conversation }> {
  const { conversationId, cursor } = input;
  const messages = getMessageCollection(services.firestore, userId);
  const [conversation, page] = await Promise.all([
    requireConversation(services, userId, conversationId),
    readPage(messages.where('conversationId', '==', conversationId), {
      orderBy: 'createdAt',
      cursor,
      pageSize: MESSAGE_PAGE_SIZE,
    }),
  ]);
  const items = await Promise.all(
    page.items.map(async (message) => {
      const hasExpired =
        message.role === 'assistant' && (await failReplyIfLeaseExpired(services, userId, message));
      return hasExpired
        ? requireMessage(services, { userId, conversationId }, message.id)
        : message;
    }),
  );
  return { conversation: conversation.record, items, nextCursor: page.nextCursor };
}
