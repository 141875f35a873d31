import { promptEndpoints, type Page, type PromptContent, type SavedPrompt } from '@keel/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { callApi } from './client';
import { ignoreNotFound } from './ignoreNotFound';
import {
  removeItems,
  updateItem,
  usePagedList,
  type PagedList,
  type PagedQuery,
} from './pagedList';
import { queryClient } from './queryClient';

const promptList: PagedList<Page<SavedPrompt>> = {
  queryKey: ['savedPrompts'],
  fetchPage: (cursor, signal) => callApi(promptEndpoints.listSavedPrompts, { cursor }, { signal }),
  getSortKey: (prompt) => prompt.createdAt,
};

type PromptInput = PromptContent & { promptId?: string };

export function useSavedPrompts(): PagedQuery<Page<SavedPrompt>> {
  return usePagedList(promptList);
}

/** Replaces the prompt `promptId`, or creates a prompt. */
export function useSavePrompt(): UseMutationResult<SavedPrompt, Error, PromptInput> {
  return useMutation({
    mutationFn: ({ promptId = randomUUID(), ...content }: PromptInput) =>
      callApi(promptEndpoints.savePrompt, { promptId, ...content }),
    onSuccess(savedPrompt) {
      updateItem(promptList, savedPrompt);
      void queryClient.invalidateQueries({ queryKey: promptList.queryKey });
    },
  });
}

export function useDeletePrompt(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (promptId: string) =>
      callApi(promptEndpoints.deleteSavedPrompt, { promptId }).catch(ignoreNotFound),
    onSuccess: (_result, promptId) => removeItems(promptList, ({ id }) => id === promptId),
  });
}
