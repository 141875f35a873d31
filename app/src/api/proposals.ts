import { chatEndpoints, proposalStatusSchema, type Message, type Proposal } from '@keel/core';
import { MutationObserver } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function/noop';
import { omit } from 'es-toolkit/object/omit';
import { z } from 'zod';
import { create } from 'zustand';
import type { AccountResource } from '../session/accountResource';
import { accountStorage } from '../storage/accountStorage';
import { parseStoredJson } from '../storage/parseStoredJson';
import { callApi } from './client';
import { ignoreNotFound } from './ignoreNotFound';
import { updateCachedMessage } from './messages';
import { queryClient } from './queryClient';

const STORAGE_KEY = 'unsentProposalStatuses';

const statusesSchema = z.record(z.string(), proposalStatusSchema);

type ProposalStatus = Proposal['status'];
type StatusesByMessageId = z.output<typeof statusesSchema>;

/** The statuses that the server has not acknowledged. They are sent again at each launch. */
const useUnsentStatusStore = create<StatusesByMessageId>(() => ({}));

function saveUnsentStatuses(statuses: StatusesByMessageId): void {
  useUnsentStatusStore.setState(statuses, true);
  // Without storage, the status is still sent while the app runs.
  accountStorage.setItem(STORAGE_KEY, JSON.stringify(statuses)).catch(noop);
}

/** The changes themselves are in the offline queue, so the request waits for a connection too. */
function sendStatus(messageId: string, status: ProposalStatus): void {
  const mutationKey = ['proposalStatus', messageId];
  new MutationObserver(queryClient, {
    mutationKey,
    mutationFn: () =>
      callApi(chatEndpoints.setProposalStatus, { messageId, status }).catch(ignoreNotFound),
    onSuccess() {
      const isLastRequest = queryClient.isMutating({ mutationKey }) === 1;
      if (isLastRequest) saveUnsentStatuses(omit(useUnsentStatusStore.getState(), [messageId]));
    },
    networkMode: 'online',
    retry: queryClient.getDefaultOptions().queries?.retry,
    // Requests of one scope run in order, so an Undo cannot overtake its acceptance.
    scope: { id: messageId },
  })
    .mutate()
    .catch(noop);
}

export function setProposalStatus(
  { id, conversationId }: Pick<Message, 'id' | 'conversationId'>,
  proposal: Proposal,
  status: ProposalStatus,
): void {
  updateCachedMessage({ id, conversationId, proposal: { ...proposal, status } });
  saveUnsentStatuses({ ...useUnsentStatusStore.getState(), [id]: status });
  sendStatus(id, status);
}

/** An unsent status takes precedence over that of `proposal`, which comes from the server. */
export function useProposalStatus(messageId: string, proposal: Proposal): ProposalStatus {
  return useUnsentStatusStore((statuses) => statuses[messageId]) ?? proposal.status;
}

export const proposalStatusResource: AccountResource = {
  async start() {
    const serializedStatuses = await accountStorage.getItem(STORAGE_KEY);
    const statuses = parseStoredJson(serializedStatuses, statusesSchema) ?? {};
    useUnsentStatusStore.setState(statuses, true);
    for (const [messageId, status] of Object.entries(statuses)) sendStatus(messageId, status);
  },
  stop: () => useUnsentStatusStore.setState({}, true),
};
