import { requestReminderPermission } from '../../reminders/reminderPermission';
import * as proposalEdits from './edits/proposalEdits';
import {
  commitEdits,
  commitUndoEdits,
  getReplica,
  publishReplica,
  useGoalStore,
} from './goalStore';

/** Applies all of `changes` or, returning false, none. A second call changes nothing. */
export function applyProposal(messageId: string, changes: proposalEdits.ProposalChanges): boolean {
  const replica = getReplica();
  if (replica.getReceipt(messageId)) return true;
  const undoEdits = commitEdits((editor) => proposalEdits.applyProposal(editor, changes));
  if (!undoEdits) return false;
  replica.addReceipt({ id: messageId, acceptedAt: new Date().toISOString(), undoEdits });
  publishReplica();
  const hasDate = changes.rows.some((row) => row.type !== 'complete_task' && row.dueDate);
  if (hasDate || changes.newGoal?.targetDate) void requestReminderPermission();
  return true;
}

/** Returns whether the proposal was undone. */
export function undoProposal(messageId: string): boolean {
  const replica = getReplica();
  const receipt = replica.getReceipt(messageId);
  if (!receipt || !commitUndoEdits(receipt.undoEdits)) return false;
  replica.removeReceipt(messageId);
  publishReplica();
  return true;
}

/** Only the phone that accepted a proposal has the previous values that undo it. */
export function useCanUndoProposal(messageId: string): boolean {
  return useGoalStore(({ replica }) => replica.getReceipt(messageId) !== undefined);
}
