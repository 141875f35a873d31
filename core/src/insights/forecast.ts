import { takeWhile } from 'es-toolkit/array/takeWhile';
import {
  addCalendarDays,
  countDaysBetween,
  toCalendarDate,
  toInstant,
  type Goal,
  type Task,
} from '../goals';

const RATE_WINDOW_DAY_COUNT = 28;
const MIN_HISTORY_DAY_COUNT = 7;
const MIN_COMPLETION_COUNT = 3;

export interface Forecast {
  finishDate: string;
  /** Days from the target date to `finishDate`: negative when early, null without a target date. */
  lateDayCount: number | null;
}

interface ForecastInput {
  goal: Pick<Goal, 'status' | 'activatedAt' | 'targetDate'>;
  openTasks: readonly Pick<Task, 'recurrence'>[];
  /** Sorted by completion time, newest first. */
  completedTasks: readonly Pick<Task, 'completedAt'>[];
  today: string;
  timeZone: string;
}

/**
 * Extrapolates the completion rate of the last 28 days to the open tasks. Returns null unless the
 * goal has been active for 7 days and has 3 recent completions on more than one date. A repeating
 * task makes the number of remaining tasks unknown, so it also gives null.
 */
export function getForecast(input: ForecastInput): Forecast | null {
  const { goal, openTasks, completedTasks, today, timeZone } = input;
  if (goal.status !== 'active' || openTasks.length === 0) return null;
  if (openTasks.some((task) => task.recurrence !== null)) return null;

  const activationDate = toCalendarDate(new Date(goal.activatedAt), timeZone);
  const historyDayCount = countDaysBetween(activationDate, today) + 1;
  if (historyDayCount < MIN_HISTORY_DAY_COUNT) return null;

  const windowDayCount = Math.min(historyDayCount, RATE_WINDOW_DAY_COUNT);
  const firstDate = addCalendarDays(today, 1 - windowDayCount);
  const windowStart = toInstant(firstDate, '00:00', timeZone).toISOString();
  const recentTasks = takeWhile(completedTasks, (task) => (task.completedAt ?? '') >= windowStart);
  if (recentTasks.length < MIN_COMPLETION_COUNT) return null;

  const [newestDate, oldestDate] = [recentTasks[0], recentTasks.at(-1)].map((task) =>
    toCalendarDate(new Date(task?.completedAt ?? windowStart), timeZone),
  );
  if (newestDate === oldestDate) return null;

  const remainingDayCount = Math.ceil((openTasks.length * windowDayCount) / recentTasks.length);
  const finishDate = addCalendarDays(today, remainingDayCount);
  return {
    finishDate,
    lateDayCount: goal.targetDate === null ? null : countDaysBetween(goal.targetDate, finishDate),
  };
}
