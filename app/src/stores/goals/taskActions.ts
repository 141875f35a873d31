import { randomUUID } from 'expo-crypto';
import { requestReminderPermission } from '../../reminders/reminderPermission';
import * as taskEdits from './edits/taskEdits';
import { commitEdits, commitWithUndo, type Undo } from './goalStore';

export type TaskInput = taskEdits.TaskInput;

/** Returns the new task's id, or null when it is refused. */
export function addTask(input: TaskInput): string | null {
  const taskId = randomUUID();
  if (!commitEdits((editor) => taskEdits.createTask(editor, taskId, input))) return null;
  if (input.dueDate || input.recurrence) void requestReminderPermission();
  return taskId;
}

/** `recurrence: null` ends a series. Returns false when the change is refused. */
export function updateTask(taskId: string, input: Partial<TaskInput>): boolean {
  if (!commitEdits((editor) => taskEdits.updateTask(editor, taskId, input))) return false;
  if (input.dueDate || input.recurrence) void requestReminderPermission();
  return true;
}

export function completeTask(taskId: string): void {
  commitEdits((editor) => taskEdits.completeTask(editor, taskId));
}

/** Returns false when the limit of open tasks refuses it. */
export function reopenTask(taskId: string): boolean {
  return commitEdits((editor) => taskEdits.reopenTask(editor, taskId)) !== null;
}

export function skipOccurrence(taskId: string): Undo {
  return commitWithUndo((editor) => taskEdits.skipOccurrence(editor, taskId));
}

export function rescheduleTasks(taskIds: readonly string[], dueDate: string): Undo {
  return commitWithUndo((editor) => {
    for (const taskId of taskIds) taskEdits.updateTask(editor, taskId, { dueDate });
  });
}

/** `toIndex` counts the open tasks of the task's list. */
export function reorderTask(taskId: string, toIndex: number): void {
  commitEdits((editor) => taskEdits.reorderTask(editor, taskId, toIndex));
}

export function deleteTask(taskId: string): Undo {
  return commitWithUndo((editor) => taskEdits.deleteTask(editor, taskId));
}
