import {
  addCalendarDays,
  getAppendPosition,
  getNextOccurrenceDate,
  getOccurrenceId,
  getReorderedPositions,
  type Recurrence,
  type Task,
  type TaskFields,
} from '@keel/core';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { Editor } from '../replica/GoalReplica';
import { getChangedFields, normalizeOptionalText } from './fields';

type Schedule = Pick<Task, 'dueDate' | 'dueTime' | 'recurrence'>;

export type TaskInput = Pick<Task, 'title'> &
  Partial<Pick<Task, 'goalId' | 'contextNote'> & Schedule>;

const NO_SCHEDULE: Schedule = { dueDate: null, dueTime: null, recurrence: null };

export function createTask(editor: Editor, taskId: string, input: TaskInput): void {
  if (editor.records.getTask(taskId)) return;
  const goalId = input.goalId ?? null;
  const schedule = resolveSchedule(NO_SCHEDULE, input, editor.today);
  editor.apply({
    type: 'create_task',
    recordId: taskId,
    fields: {
      ...schedule,
      goalId,
      title: input.title,
      contextNote: normalizeOptionalText(input.contextNote) ?? null,
      completedAt: null,
      position: getEndPosition(editor, goalId),
      postponeCount: 0,
      seriesId: schedule.recurrence ? taskId : null,
      createdAt: editor.now.toISOString(),
      deletedAt: null,
    },
  });
}

export function updateTask(editor: Editor, taskId: string, input: Partial<TaskInput>): void {
  const task = editor.records.getTask(taskId);
  if (!task) return;
  const { goalId = task.goalId } = input;
  const schedule = resolveSchedule(task, input, editor.today);
  const isPostponed =
    !task.done && !!task.dueDate && !!schedule.dueDate && schedule.dueDate > task.dueDate;
  writeTaskFields(editor, taskId, {
    ...schedule,
    goalId,
    title: input.title,
    contextNote: normalizeOptionalText(input.contextNote),
    position: goalId === task.goalId ? task.position : getEndPosition(editor, goalId),
    postponeCount: task.postponeCount + Number(isPostponed),
    seriesId: task.seriesId ?? (schedule.recurrence ? taskId : null),
  });
}

/** Completes the task and, if it is the latest of a series, creates the next occurrence. */
export function completeTask(editor: Editor, taskId: string): void {
  const task = editor.records.getTask(taskId);
  if (!task || task.done) return;
  writeTaskFields(editor, taskId, { completedAt: editor.now.toISOString() });
  const { recurrence, seriesId } = task;
  if (recurrence && seriesId && !findNextOccurrence(editor, task)) {
    createNextOccurrence(editor, task, { recurrence, seriesId });
  }
}

/** Reopens the task and deletes the open occurrence that its completion created. */
export function reopenTask(editor: Editor, taskId: string): void {
  const task = editor.records.getTask(taskId);
  if (!task?.done) return;
  const nextTask = findNextOccurrence(editor, task);
  if (nextTask?.recurrence && !nextTask.done) deleteTask(editor, nextTask.id);
  writeTaskFields(editor, taskId, { completedAt: null });
}

/**
 * Moves a repeating task to its next date that is not in the past, without counting a postponement.
 * Deletes it when that date is after its goal's target date.
 */
export function skipOccurrence(editor: Editor, taskId: string): void {
  const task = editor.records.getTask(taskId);
  if (!task?.recurrence || !task.dueDate) return;
  const skippedDate =
    task.dueDate < editor.today ? addCalendarDays(editor.today, -1) : task.dueDate;
  const dueDate = getNextOccurrenceDate(task.recurrence, skippedDate);
  if (isAfterTargetDate(editor, task, dueDate)) deleteTask(editor, taskId);
  else writeTaskFields(editor, taskId, { dueDate });
}

/** `toIndex` counts the open tasks of the task's list. */
export function reorderTask(editor: Editor, taskId: string, toIndex: number): void {
  const { records } = editor;
  const task = records.getTask(taskId);
  if (!task) return;
  const openTasks = records.getOpenTasks(task.goalId);
  for (const { id, position } of getReorderedPositions(openTasks, taskId, toIndex)) {
    writeTaskFields(editor, id, { position });
  }
}

export function deleteTask(editor: Editor, taskId: string): void {
  writeTaskFields(editor, taskId, { deletedAt: editor.now.toISOString() });
}

function writeTaskFields(editor: Editor, taskId: string, changes: Partial<TaskFields>): void {
  const task = editor.records.getTask(taskId);
  if (!task) return;
  const fields = getChangedFields<TaskFields>(task, changes);
  if (Object.keys(fields).length > 0)
    editor.apply({ type: 'update_task', recordId: taskId, fields });
}

function getEndPosition({ records, now }: Editor, goalId: string | null): number {
  return getAppendPosition(records.getOpenTasks(goalId).at(-1), now);
}

/** A time and a recurrence need a date: a new recurrence supplies one; removing it removes both. */
function resolveSchedule(current: Schedule, input: Partial<Schedule>, today: string): Schedule {
  const {
    dueDate = current.dueDate,
    dueTime = current.dueTime,
    recurrence = current.recurrence,
  } = input;
  if (dueDate) return { dueDate, dueTime, recurrence };
  if (!recurrence || isEqual(recurrence, current.recurrence)) return NO_SCHEDULE;
  return {
    dueDate: getNextOccurrenceDate(recurrence, addCalendarDays(today, -1)),
    dueTime,
    recurrence,
  };
}

function isAfterTargetDate({ records }: Editor, task: Task, date: string): boolean {
  const targetDate = records.getGoal(task.goalId)?.targetDate;
  return !!targetDate && date > targetDate;
}

function findNextOccurrence({ records }: Editor, task: Task): Task | undefined {
  if (!task.seriesId) return undefined;
  const occurrences = records.bySeries.getTasks(task.seriesId);
  return occurrences[occurrences.findLastIndex(({ id }) => id === task.id) + 1];
}

function createNextOccurrence(
  editor: Editor,
  task: Task,
  { recurrence, seriesId }: { recurrence: Recurrence; seriesId: string },
): void {
  const { records, today } = editor;
  // Starting from today skips the missed dates.
  let dueDate = task.dueDate && task.dueDate > today ? task.dueDate : today;
  // A date's id is taken when its occurrence was moved to an earlier date.
  do dueDate = getNextOccurrenceDate(recurrence, dueDate);
  while (records.getTask(getOccurrenceId(seriesId, dueDate)));

  if (isAfterTargetDate(editor, task, dueDate)) return;
  const { goalId, title, dueTime, contextNote, position } = task;
  // `createdAt` orders a series, so it must increase even when the phone's clock is behind.
  const createdAtMs = Math.max(editor.now.getTime(), Date.parse(task.createdAt) + 1);
  editor.apply({
    type: 'create_task',
    recordId: getOccurrenceId(seriesId, dueDate),
    fields: {
      goalId,
      title,
      dueDate,
      dueTime,
      contextNote,
      completedAt: null,
      position,
      postponeCount: 0,
      recurrence,
      seriesId,
      createdAt: new Date(createdAtMs).toISOString(),
      deletedAt: null,
    },
  });
}
