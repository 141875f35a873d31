import { DAY_MS, toCalendarDate } from './calendar';
import { getLastProgressAt, type TaskCompletion } from './progress';
import type { DriftReason, GoalStatus } from './records';

/** Days without progress after which an active goal drifts. */
export const DRIFT_DAY_COUNT = 7;

/** `postponeCount` from which a task counts as procrastinated. */
export const CHRONIC_POSTPONE_COUNT = 3;

interface DriftInput {
  goal: { status: GoalStatus; targetDate?: string | null; lastProgressAt: string };
  /** The goal's tasks. One open task and the latest completed one give the same result as all. */
  tasks: readonly TaskCompletion[];
  now: Date;
  timeZone: string;
}

export function getDriftReason({ goal, tasks, now, timeZone }: DriftInput): DriftReason | null {
  if (goal.status !== 'active') return null;
  const hasOpenTask = tasks.some((task) => !task.done && !task.deletedAt);
  if (hasOpenTask && goal.targetDate && goal.targetDate < toCalendarDate(now, timeZone)) {
    return 'target_date_passed';
  }
  const idleDayCount = countElapsedDays(getLastProgressAt(goal.lastProgressAt, tasks), now);
  return idleDayCount >= DRIFT_DAY_COUNT ? 'no_recent_progress' : null;
}

/** Returns the number of whole 24-hour periods from the instant `since` to `until`. */
export function countElapsedDays(since: string, until: Date): number {
  return Math.max(0, Math.floor((until.getTime() - Date.parse(since)) / DAY_MS));
}
