import {
  addCalendarDays,
  calculateProgress,
  compareStrings,
  countDaysBetween,
  getDriftReason,
  getLastProgressAt,
  toInstant,
  type DriftReason,
  type Goal,
  type GoalStatus,
  type Task,
} from '@keel/core';
import { compact } from 'es-toolkit/array/compact';
import { range } from 'es-toolkit/math/range';
import { NO_DATE_KEY, type GoalRecords } from './replica/GoalRecords';

export interface GoalWithTasks {
  /** Its `lastProgressAt` includes the edits that are not synced yet. */
  goal: Goal;
  /** By position. */
  openTasks: readonly Task[];
  /** Newest first. */
  completedTasks: readonly Task[];
}

export interface GoalSummary extends GoalWithTasks {
  taskCount: number;
  progress: number;
  nextTask: Task | undefined;
  driftReason: DriftReason | null;
}

const goalWithTasksCache = new WeakMap<Goal, GoalWithTasks>();

/** Returns the goals with `status`, oldest first. */
export function selectGoals(records: GoalRecords, status: GoalStatus): Goal[] {
  return [...records.goals.values()]
    .filter((goal) => goal.status === status && !goal.deletedAt)
    .sort((first, second) =>
      compareStrings(first.createdAt + first.id, second.createdAt + second.id),
    );
}

/** The result keeps its identity until the goal or one of its tasks changes. */
export function selectGoalWithTasks(records: GoalRecords, goal: Goal): GoalWithTasks {
  const openTasks = records.getOpenTasks(goal.id);
  const completedTasks = records.getCompletedTasks(goal.id);
  const cached = goalWithTasksCache.get(goal);
  if (cached?.openTasks === openTasks && cached.completedTasks === completedTasks) return cached;
  const lastProgressAt = getLastProgressAt(goal.activatedAt, completedTasks.slice(0, 1));
  const goalWithTasks = { goal: { ...goal, lastProgressAt }, openTasks, completedTasks };
  goalWithTasksCache.set(goal, goalWithTasks);
  return goalWithTasks;
}

export function summarizeGoal(
  goalWithTasks: GoalWithTasks,
  now: Date,
  timeZone: string,
): GoalSummary {
  const { goal, openTasks, completedTasks } = goalWithTasks;
  const [nextTask] = openTasks;
  const taskCount = openTasks.length + completedTasks.length;
  return {
    ...goalWithTasks,
    taskCount,
    progress: calculateProgress(completedTasks.length, taskCount),
    nextTask,
    driftReason: getDriftReason({ goal, tasks: compact([nextTask]), now, timeZone }),
  };
}

/**
 * Returns the open tasks due on `date`, except those of finished and dropped goals. A task whose
 * goal another device deleted is included, as a to-do.
 */
export function selectTasksDueOn(records: GoalRecords, date: string): Task[] {
  return records.openByDueDate
    .getTasks(date)
    .filter((task) => (records.getGoal(task.goalId)?.status ?? 'active') === 'active');
}

/** Returns the tasks due before `today`, oldest first. */
export function selectOverdueTasks(records: GoalRecords, today: string): Task[] {
  return records.openByDueDate
    .getKeys()
    .filter((date) => date < today)
    .sort()
    .flatMap((date) => selectTasksDueOn(records, date));
}

/** Returns the tasks due after `today`, soonest first. */
export function selectUpcomingTasks(records: GoalRecords, today: string): Task[] {
  return records.openByDueDate
    .getKeys()
    .filter((date) => date > today && date !== NO_DATE_KEY)
    .sort()
    .flatMap((date) => selectTasksDueOn(records, date));
}

export function selectUndatedTasks(records: GoalRecords): Task[] {
  return selectTasksDueOn(records, NO_DATE_KEY);
}

/** Returns the tasks of `selectTasksDueOn` for every date, oldest first, then the undated ones. */
export function selectAllOpenTasks(records: GoalRecords): Task[] {
  const dates = records.openByDueDate.getKeys().sort();
  return dates.flatMap((date) => selectTasksDueOn(records, date));
}

/** Returns the completed tasks, newest first. */
export function selectAllCompletedTasks({ completedByUtcDate }: GoalRecords): Task[] {
  const dates = completedByUtcDate.getKeys().sort().reverse();
  return dates.flatMap((date) => completedByUtcDate.getTasks(date));
}

interface InstantRange {
  start: string;
  /** Exclusive. */
  end: string;
}

/** Returns the instants from the start of `firstDate` to the end of `lastDate` in `timeZone`. */
export function getInstantRange(
  firstDate: string,
  lastDate: string,
  timeZone: string,
): InstantRange {
  return {
    start: toInstant(firstDate, '00:00', timeZone).toISOString(),
    end: toInstant(addCalendarDays(lastDate, 1), '00:00', timeZone).toISOString(),
  };
}

/** Returns the tasks completed in the range, newest first. */
export function selectTasksCompletedIn(records: GoalRecords, { start, end }: InstantRange): Task[] {
  const lastUtcDate = end.slice(0, 10);
  return range(countDaysBetween(start.slice(0, 10), lastUtcDate) + 1)
    .flatMap((dayCount) =>
      records.completedByUtcDate.getTasks(addCalendarDays(lastUtcDate, -dayCount)),
    )
    .filter(({ completedAt }) => completedAt !== null && completedAt >= start && completedAt < end);
}
