import { chatEndpoints, type Conversation, type Message, type ReportReason } from '@keel/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { z } from 'zod';
import { callApi } from './client';
import {
  getCachedItems,
  getPagedData,
  setPages,
  updateItem,
  usePagedList,
  type PagedList,
  type PagedQuery,
} from './pagedList';
import { queryClient } from './queryClient';

export type MessagePage = z.output<typeof chatEndpoints.listMessages.response>;

function defineMessageList(conversationId: string): PagedList<MessagePage> {
  return {
    queryKey: ['messages', conversationId],
    fetchPage: (cursor, signal) =>
      callApi(chatEndpoints.listMessages, { conversationId, cursor }, { signal }),
    getSortKey: (message) => message.createdAt,
  };
}

/** With `existsOnServer` false, nothing is requested until the cache holds data. */
export function useMessages(
  conversationId: string,
  { existsOnServer }: { existsOnServer: boolean },
): PagedQuery<MessagePage> {
  return usePagedList(defineMessageList(conversationId), {
    enabled: ({ state }) => existsOnServer || state.data !== undefined,
  });
}

/** Requests every page of a conversation, and returns its messages oldest first. */
export async function fetchAllMessages(conversationId: string): Promise<Message[]> {
  const messages: Message[] = [];
  let cursor: string | undefined;
  do {
    const page = await defineMessageList(conversationId).fetchPage(cursor);
    messages.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return messages.reverse();
}

/** Returns the cached messages of a conversation, newest first. */
export function getCachedMessages(conversationId: string): Message[] {
  return getCachedItems(defineMessageList(conversationId));
}

export function updateCachedMessage(
  changes: Pick<Message, 'id' | 'conversationId'> & Partial<Message>,
): void {
  updateItem(defineMessageList(changes.conversationId), changes);
}

interface MessageChanges {
  conversation: Conversation;
  /** Messages to update or add. */
  messages: Message[];
  removedIds: string[];
}

/** Applies `changes` to the cache. Without a cache it creates one that is due for a refetch. */
export function applyMessageChanges({ conversation, messages, removedIds }: MessageChanges): void {
  const list = defineMessageList(conversation.id);
  const cachedPages = getPagedData(list)?.pages;
  const outdatedIds = new Set([...removedIds, ...messages.map(({ id }) => id)]);
  const pages = (cachedPages ?? [{ items: [], nextCursor: null }]).map((page): MessagePage => ({
    conversation,
    items: page.items.filter(({ id }) => !outdatedIds.has(id)),
    nextCursor: page.nextCursor,
  }));
  for (const message of messages) insertMessage(pages, message);
  setPages(list, pages);
  if (!cachedPages) refreshMessages(conversation.id);
}

/** Inserts `message` by `createdAt`: a regenerated reply takes the position of the previous one. */
function insertMessage(pages: MessagePage[], message: Message): void {
  const isOlder = ({ createdAt }: Message): boolean => createdAt <= message.createdAt;
  const items = (pages.find((page) => page.items.some(isOlder)) ?? pages.at(-1))?.items ?? [];
  const index = items.findIndex(isOlder);
  items.splice(index === -1 ? items.length : index, 0, message);
}

export function refreshMessages(conversationId: string): void {
  void queryClient.invalidateQueries({ queryKey: defineMessageList(conversationId).queryKey });
}

export function removeCachedMessages(conversationId: string): void {
  queryClient.removeQueries({ queryKey: defineMessageList(conversationId).queryKey });
}

interface ReplyReport {
  messageId: string;
  reason: ReportReason;
}

export function useReportReply(): UseMutationResult<unknown, Error, ReplyReport> {
  return useMutation({
    mutationFn: (report: ReplyReport) => callApi(chatEndpoints.reportReply, report),
  });
}
