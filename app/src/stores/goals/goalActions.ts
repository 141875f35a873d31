import type { GoalStatus } from '@keel/core';
import { randomUUID } from 'expo-crypto';
import { requestReminderPermission } from '../../reminders/reminderPermission';
import * as goalEdits from './edits/goalEdits';
import { commitEdits, commitWithUndo, type Undo } from './goalStore';

export type GoalInput = goalEdits.GoalInput;

/** Returns the new goal's id, or null when it is refused. */
export function createGoal(input: GoalInput): string | null {
  const goalId = randomUUID();
  if (!commitEdits((editor) => goalEdits.createGoal(editor, goalId, input))) return null;
  if (input.targetDate) void requestReminderPermission();
  return goalId;
}

/** Returns false when the change is refused. */
export function updateGoal(goalId: string, input: Partial<GoalInput>): boolean {
  if (!commitEdits((editor) => goalEdits.updateGoal(editor, goalId, input))) return false;
  if (input.targetDate) void requestReminderPermission();
  return true;
}

/** Finishes, drops or reactivates the goal. Returns false when the change is refused. */
export function setGoalStatus(goalId: string, status: GoalStatus): boolean {
  return commitEdits((editor) => goalEdits.setGoalStatus(editor, goalId, status)) !== null;
}

export function deleteGoal(goalId: string, options: { keepTasks: boolean }): Undo {
  return commitWithUndo((editor) => goalEdits.deleteGoal(editor, goalId, options));
}
