import type { Proposal } from '@keel/core';
import type { Editor } from '../replica/GoalReplica';
import { createGoal } from './goalEdits';
import { completeTask, createTask, updateTask } from './taskEdits';

export type ProposalChanges = Pick<Proposal, 'newGoal' | 'rows'>;

/** Skips each row that is already applied or whose task no longer exists. */
export function applyProposal(editor: Editor, { newGoal, rows }: ProposalChanges): void {
  if (newGoal) createGoal(editor, newGoal.id, newGoal);
  for (const row of rows) {
    switch (row.type) {
      case 'create_task':
        createTask(editor, row.taskId, { ...row, goalId: editor.records.getGoal(row.goalId)?.id });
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
