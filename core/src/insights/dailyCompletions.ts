import { range } from 'es-toolkit/math/range';
import { addCalendarDays, toInstant, type Task } from '../goals';

export const DAYS_PER_WEEK = 7;

interface DailyCompletionCount {
  date: string;
  completedCount: number;
}

/** Returns the first date of the seven-day period that ends on `lastDate`. */
export function getWeekStartDate(lastDate: string): string {
  return addCalendarDays(lastDate, 1 - DAYS_PER_WEEK);
}

/** Counts the completions of each of the seven dates that end on `today`, oldest date first. */
export function countDailyCompletions(
  tasks: readonly Pick<Task, 'completedAt'>[],
  today: string,
  timeZone: string,
): DailyCompletionCount[] {
  const getMidnight = (date: string): string => toInstant(date, '00:00', timeZone).toISOString();
  return range(DAYS_PER_WEEK).map((dayIndex) => {
    const date = addCalendarDays(getWeekStartDate(today), dayIndex);
    const start = getMidnight(date);
    const end = getMidnight(addCalendarDays(date, 1));
    const completedTasks = tasks.filter(
      ({ completedAt }) => completedAt !== null && completedAt >= start && completedAt < end,
    );
    return { date, completedCount: completedTasks.length };
  });
}
