import { chatEndpoints, type Conversation, type Page } from '@keel/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { callApi } from './client';
import { ignoreNotFound } from './ignoreNotFound';
import { removeCachedMediaAssets } from './media';
import { removeCachedMessages } from './messages';
import {
  getCachedItems,
  removeItems,
  updateItem,
  updateItems,
  usePagedList,
  type PagedList,
  type PagedQuery,
} from './pagedList';
import { queryClient } from './queryClient';

const conversationList: PagedList<Page<Conversation>> = {
  queryKey: ['conversations'],
  fetchPage: (cursor, signal) => callApi(chatEndpoints.listConversations, { cursor }, { signal }),
  getSortKey: (conversation) => conversation.lastMessageAt,
};

export const TITLE_INDEX_QUERY_KEY = ['titleIndex'];

export function useConversations(): PagedQuery<Page<Conversation>> {
  return usePagedList(conversationList);
}

export function getCachedConversation(conversationId: string): Conversation | undefined {
  return getCachedItems(conversationList).find(({ id }) => id === conversationId);
}

/** Updates `conversation` in the list, and moves it to the top if it has a newer message. */
export function storeCachedConversation(conversation: Conversation): void {
  if (getCachedConversation(conversation.id)?.lastMessageAt === conversation.lastMessageAt) {
    updateCachedConversation(conversation);
    return;
  }
  updateItems(conversationList, (conversations, pageIndex) => {
    const otherConversations = conversations.filter(({ id }) => id !== conversation.id);
    return pageIndex === 0 ? [conversation, ...otherConversations] : otherConversations;
  });
}

export function updateCachedConversation(
  changes: Pick<Conversation, 'id'> & Partial<Conversation>,
): void {
  updateItem(conversationList, changes);
}

export function removeCachedConversation(conversationId: string): void {
  removeItems(conversationList, ({ id }) => id === conversationId);
  removeCachedMessages(conversationId);
  removeCachedMediaAssets(conversationId);
}

/** Syncs the title index, which also updates the titles in the list. */
export function refreshTitles(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: TITLE_INDEX_QUERY_KEY });
}

export async function refreshConversations(): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: conversationList.queryKey }),
    refreshTitles(),
  ]);
}

interface Rename {
  conversationId: string;
  title: string;
}

export function useRenameConversation(): UseMutationResult<Conversation, Error, Rename> {
  return useMutation({
    mutationFn: (rename: Rename) => callApi(chatEndpoints.renameConversation, rename),
    onSuccess(conversation) {
      updateCachedConversation(conversation);
      void refreshTitles();
    },
  });
}

export function useDeleteConversation(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (conversationId: string) =>
      callApi(chatEndpoints.deleteConversation, { conversationId }).catch(ignoreNotFound),
    onSuccess(_result, conversationId) {
      removeCachedConversation(conversationId);
      void refreshTitles();
    },
  });
}
