import type { GoalFields, GoalStatus } from '@keel/core';
import type { Editor } from '../replica/GoalReplica';
import { getChangedFields, normalizeOptionalText } from './fields';
import { deleteTask } from './taskEdits';

export interface GoalInput {
  title: string;
  reason?: string | null;
  targetDate?: string | null;
}

export function createGoal(editor: Editor, goalId: string, input: GoalInput): void {
  if (editor.records.getGoal(goalId)) return;
  const createdAt = editor.now.toISOString();
  editor.apply({
    type: 'create_goal',
    recordId: goalId,
    fields: {
      title: input.title,
      reason: normalizeOptionalText(input.reason) ?? null,
      targetDate: input.targetDate ?? null,
      status: 'active',
      activatedAt: createdAt,
      createdAt,
      deletedAt: null,
    },
  });
}

export function updateGoal(editor: Editor, goalId: string, input: Partial<GoalInput>): void {
  const { title, reason, targetDate } = input;
  writeGoalFields(editor, goalId, { title, reason: normalizeOptionalText(reason), targetDate });
}

export function setGoalStatus(editor: Editor, goalId: string, status: GoalStatus): void {
  if (editor.records.getGoal(goalId)?.status === status) return;
  const activatedAt = status === 'active' ? editor.now.toISOString() : undefined;
  writeGoalFields(editor, goalId, { status, activatedAt });
}

export function deleteGoal(
  editor: Editor,
  goalId: string,
  { keepTasks }: { keepTasks: boolean },
): void {
  const { records } = editor;
  for (const task of [...records.getOpenTasks(goalId), ...records.getCompletedTasks(goalId)]) {
    if (keepTasks)
      editor.apply({ type: 'update_task', recordId: task.id, fields: { goalId: null } });
    else deleteTask(editor, task.id);
  }
  writeGoalFields(editor, goalId, { deletedAt: editor.now.toISOString() });
}

function writeGoalFields(editor: Editor, goalId: string, changes: Partial<GoalFields>): void {
  const goal = editor.records.getGoal(goalId);
  if (!goal) return;
  const fields = getChangedFields<GoalFields>(goal, changes);
  if (Object.keys(fields).length > 0)
    editor.apply({ type: 'update_goal', recordId: goalId, fields });
}
