import type { Task } from './records';

/** Distance between adjacent positions, which leaves integers for later insertions. */
const POSITION_STEP = 1024;

type Positioned = Pick<Task, 'id' | 'position'>;

/** Compares by code unit. `localeCompare` is slow on Hermes and differs between devices. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Total order of a task list. Two devices can assign one position, so the id breaks ties. */
export function compareByPosition(first: Positioned, second: Positioned): number {
  return first.position - second.position || compareStrings(first.id, second.id);
}

/** Total order of completed tasks, newest first. */
export function compareByCompletion(first: Task, second: Task): number {
  return (
    compareStrings(second.completedAt ?? '', first.completedAt ?? '') ||
    compareByPosition(second, first)
  );
}

/**
 * Returns a position after `lastTask`. It is at least the timestamp of `now`, so it also follows
 * completed tasks and the tasks that another device added earlier.
 */
export function getAppendPosition(lastTask: Positioned | undefined, now: Date): number {
  return Math.max(now.getTime(), (lastTask?.position ?? 0) + POSITION_STEP);
}

/**
 * Returns the new positions that put `taskId` at `toIndex` of the sorted `tasks`. Following tasks
 * move only when no integer is free between the new neighbours.
 */
export function getReorderedPositions(
  tasks: readonly Positioned[],
  taskId: string,
  toIndex: number,
): Positioned[] {
  if (tasks[toIndex]?.id === taskId) return [];
  const otherTasks = tasks.filter((task) => task.id !== taskId);
  const previous = otherTasks.slice(0, toIndex).at(-1);
  const followingTasks = otherTasks.slice(toIndex);
  const [next] = followingTasks;
  if (!previous) return next ? [{ id: taskId, position: next.position - POSITION_STEP }] : [];
  if (next && next.position - previous.position > 1) {
    return [{ id: taskId, position: Math.floor((previous.position + next.position) / 2) }];
  }

  let position = previous.position + POSITION_STEP;
  const positions = [{ id: taskId, position }];
  for (const task of followingTasks) {
    if (task.position > position) break;
    position += POSITION_STEP;
    positions.push({ id: task.id, position });
  }
  return positions;
}
