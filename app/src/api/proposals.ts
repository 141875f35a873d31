import { chatEndpoints, type Message, type Proposal } from '@keel/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { callApi } from './client';
import { updateCachedMessage } from './messages';
import { queryClient } from './queryClient';

/**
 * Records on the server whether the proposal of `message` is accepted. The changes themselves are
 * already in the offline queue, so the request waits for a connection instead of failing.
 */
export function useSetProposalStatus(
  { id, conversationId }: Pick<Message, 'id' | 'conversationId'>,
  proposal: Proposal,
): UseMutationResult<Message, Error, Proposal['status']> {
  return useMutation({
    mutationFn: (status: Proposal['status']) =>
      callApi(chatEndpoints.setProposalStatus, { messageId: id, status }),
    onMutate: (status) =>
      updateCachedMessage({ id, conversationId, proposal: { ...proposal, status } }),
    networkMode: 'online',
    retry: queryClient.getDefaultOptions().queries?.retry,
    // Requests of one scope run in order, so an Undo cannot overtake its acceptance.
    scope: { id },
  });
}
