import type { ProposalRow, Task } from '@keel/core';
import { countBy } from 'es-toolkit/array/countBy';
import { formatCount } from '../../../formatting/counts';
import { formatRelativeDate } from '../../../formatting/dates';
import type { ProposalChanges } from '../../../stores/goals/edits/proposalEdits';
import { joinDetails } from '../tasks/taskText';

/** Returns why `row` no longer applies to the current `task`, or null if it does. */
export function getStaleReason(
  row: ProposalRow,
  task: Task | undefined,
  hasSynced: boolean,
): string | null {
  if (row.type === 'create_task') return task ? 'Already added' : null;
  if (!task) return hasSynced ? 'This task was deleted' : 'Not on this phone yet';
  if (task.done) return 'Already done';
  return row.type === 'reschedule_task' && row.dueDate === task.dueDate
    ? 'Already on that date'
    : null;
}

export function describePendingRow(row: ProposalRow, today: string): string {
  switch (row.type) {
    case 'create_task':
      return joinDetails([row.dueDate && formatRelativeDate(row.dueDate, today), row.contextNote]);
    case 'complete_task':
      return 'Mark as done';
    case 'reschedule_task':
      return `Move to ${formatRelativeDate(row.dueDate, today)}`;
  }
}

/** Describes the current `task` of a row whose proposal is accepted. */
export function describeAcceptedTask(task: Task, today: string): string {
  if (task.done) return 'Done';
  return joinDetails([task.dueDate && formatRelativeDate(task.dueDate, today), task.contextNote]);
}

export function getAcceptLabel({ newGoal, rows }: ProposalChanges): string {
  const { create_task: creationCount = 0, complete_task: completionCount = 0 } = countBy(
    rows,
    (row) => row.type,
  );
  const taskCountText = formatCount(rows.length, 'task');
  if (creationCount === rows.length) {
    if (newGoal) return rows.length > 0 ? `Add goal and ${taskCountText}` : 'Add goal';
    return rows.length > 0 ? `Add ${taskCountText}` : 'Nothing selected';
  }
  if (newGoal) return `Add goal and make ${formatCount(rows.length, 'change')}`;
  if (completionCount === rows.length)
    return rows.length === 1 ? 'Mark as done' : `Mark ${taskCountText} as done`;
  if (creationCount + completionCount === 0) return `Move ${taskCountText}`;
  return `Make ${rows.length} changes`;
}
