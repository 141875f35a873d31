import type { Task } from '@keel/core';

/** Order of the values in a stored task. Omitting the names saves a third of the size. */
const FIELD_NAMES = [
  'id',
  'goalId',
  'title',
  'dueDate',
  'dueTime',
  'contextNote',
  'completedAt',
  'position',
  'postponeCount',
  'recurrence',
  'seriesId',
  'createdAt',
] as const satisfies (keyof Task)[];

/** `task` must not be deleted. */
export function serializeTask(task: Task): string {
  return JSON.stringify(FIELD_NAMES.map((name) => task[name]));
}

export function deserializeTask(line: string): Task {
  const values = JSON.parse(line) as unknown[];
  const task: Partial<Record<keyof Task, unknown>> = { deletedAt: null };
  FIELD_NAMES.forEach((name, index) => (task[name] = values[index]));
  task.done = task.completedAt !== null;
  return task as Task;
}
