import type { Proposal, ProposalRow } from '@keel/core';
import type { Editor } from '../replica/GoalReplica';
import { createGoal } from './goalEdits';
import { completeTask, createTask, reorderTask, updateTask } from './taskEdits';

export type ProposalChanges = Pick<Proposal, 'newGoal' | 'rows'>;

/** Skips each row that is already applied or whose task no longer exists. */
export function applyProposal(editor: Editor, { newGoal, rows }: ProposalChanges): void {
  if (newGoal) createGoal(editor, newGoal.id, newGoal);
  for (const row of rows) {
    switch (row.type) {
      case 'create_task':
        createProposedTask(editor, row);
        break;
      case 'complete_task':
        completeTask(editor, row.taskId);
        break;
      case 'reschedule_task':
        updateTask(editor, row.taskId, { dueDate: row.dueDate });
        break;
    }
  }
}

function createProposedTask(
  editor: Editor,
  row: Extract<ProposalRow, { type: 'create_task' }>,
): void {
  const { records } = editor;
  if (records.getTask(row.taskId)) return;
  const goalId = records.getGoal(row.goalId)?.id ?? null;
  createTask(editor, row.taskId, { ...row, goalId });
  const splitTaskIndex = records.getOpenTasks(goalId).findIndex(({ id }) => id === row.splitTaskId);
  if (splitTaskIndex !== -1) reorderTask(editor, row.taskId, splitTaskIndex);
}
