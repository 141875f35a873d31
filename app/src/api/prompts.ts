import { promptEndpoints, type PromptContent, type SavedPrompt } from '@keel/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { callApi } from './client';
import { ignoreNotFound } from './ignoreNotFound';
import { updateInfiniteLists, useInfiniteList, type InfiniteListResult } from './infiniteList';

const LIST_KEY = ['savedPrompts'];

type PromptInput = PromptContent & { promptId?: string };

export function useSavedPrompts(): InfiniteListResult<SavedPrompt> {
  return useInfiniteList({
    queryKey: LIST_KEY,
    fetchPage: (cursor, signal) =>
      callApi(promptEndpoints.listSavedPrompts, { cursor }, { signal }),
  });
}

/** Replaces the prompt `promptId`, or creates a prompt. */
export function useSavePrompt(): UseMutationResult<SavedPrompt, Error, PromptInput> {
  return useMutation({
    mutationFn: ({ promptId = randomUUID(), ...content }: PromptInput) =>
      callApi(promptEndpoints.savePrompt, { promptId, ...content }),
    onSuccess: (savedPrompt) =>
      updateInfiniteLists<SavedPrompt>(LIST_KEY, (prompts) =>
        prompts.map((prompt) => (prompt.id === savedPrompt.id ? savedPrompt : prompt)),
      ),
  });
}

export function useDeletePrompt(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (promptId: string) =>
      callApi(promptEndpoints.deleteSavedPrompt, { promptId }).catch(ignoreNotFound),
    onSuccess: (_result, promptId) =>
      updateInfiniteLists<SavedPrompt>(LIST_KEY, (prompts) =>
        prompts.filter(({ id }) => id !== promptId),
      ),
  });
}
