import { create } from 'zustand';
import type { ProposalChanges } from '../../../stores/goals/edits/proposalEdits';

interface ProposalDraft {
  editedChanges?: ProposalChanges;
  deselectedTaskIds?: string[];
}

/**
 * The user's edits by message id. They live outside the card, which the message list recycles
 * while it scrolls, and only in memory, because a message can be private.
 */
export const useProposalDraftStore = create<Partial<Record<string, ProposalDraft>>>(() => ({}));

export function updateProposalDraft(messageId: string, changes: ProposalDraft): void {
  useProposalDraftStore.setState((drafts) => ({
    [messageId]: { ...drafts[messageId], ...changes },
  }));
}
