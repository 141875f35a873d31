import { promptEndpoints, type PromptContent, type SavedPrompt } from '@keel/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { callApi } from './client';
import { queryClient } from './queryClient';

type PromptInput = PromptContent & { promptId?: string };

export function useSavePrompt(): UseMutationResult<SavedPrompt, Error, PromptInput> {
  return useMutation({
    mutationFn: ({ promptId = randomUUID(), ...content }: PromptInput) =>
      callApi(promptEndpoints.savePrompt, { promptId, ...content }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: ['savedPrompts'] }),
  });
}
