import type { Task } from '@keel/core';
import { formatRelativeDate } from '../../../formatting/dates';
import { readClock } from '../../../stores/goals/clock';
import { getReplica } from '../../../stores/goals/goalStore';
import {
  completeTask,
  deleteTask,
  reopenTask,
  rescheduleTasks,
  skipOccurrence,
} from '../../../stores/goals/taskActions';
import { playImpactHaptic, playSuccessHaptic } from '../../haptics';
import { showToast } from '../../toastStore';
import type { DateShortcut } from '../dateShortcuts';

/** Completes or reopens `task`. Completing removes it from most lists, so it offers Undo. */
export function toggleTask(task: Task): void {
  if (task.done) {
    if (reopenTask(task.id)) playImpactHaptic();
    return;
  }
  completeTask(task.id);
  playSuccessHaptic();
  showToast(task.recurrence ? `Done. ${describeNextOccurrence(task)}` : 'Task done', {
    label: 'Undo',
    onPress: () => reopenTask(task.id),
  });
}

export function skipOccurrenceWithUndo(task: Task): void {
  const undo = skipOccurrence(task.id);
  playImpactHaptic();
  showToast(`Skipped. ${describeNextOccurrence(task)}`, { label: 'Undo', onPress: undo });
}

export function rescheduleTasksWithUndo(tasks: readonly Task[], shortcut: DateShortcut): void {
  const taskIds = tasks.map(({ id }) => id);
  const undo = rescheduleTasks(taskIds, shortcut.date);
  playImpactHaptic();
  showToast(`Moved to ${shortcut.label.toLowerCase()}`, { label: 'Undo', onPress: undo });
}

export function deleteTaskWithUndo(task: Task): void {
  const message = task.recurrence && !task.done ? 'Deleted. It won’t repeat.' : 'Task deleted';
  showToast(message, { label: 'Undo', onPress: deleteTask(task.id) });
}

function describeNextOccurrence(task: Task): string {
  // A series takes the id of its first task, and `task` may be a copy from before it repeated.
  const latestTask = getReplica()
    .records.bySeries.getTasks(task.seriesId ?? task.id)
    .at(-1);
  if (!latestTask?.dueDate || latestTask.done) return 'That was the last one.';
  return `Next: ${formatRelativeDate(latestTask.dueDate, readClock().today)}`;
}
