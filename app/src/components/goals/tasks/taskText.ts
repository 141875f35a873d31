import type { Recurrence, Task } from '@keel/core';
import { formatTimeOfDay } from '../../../formatting/dates';

/** Indexed by day of the week, with 0 for Sunday. */
export const DAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
export const DAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

const ORDINAL_SUFFIXES: Record<number, string> = {
  1: 'st',
  2: 'nd',
  3: 'rd',
  21: 'st',
  22: 'nd',
  23: 'rd',
  31: 'st',
};

export function formatRecurrence(recurrence: Recurrence): string {
  switch (recurrence.frequency) {
    case 'daily':
      return 'Every day';
    case 'weekdays':
      return 'Every weekday';
    case 'weekly': {
      const days = DAYS_FROM_MONDAY.filter((day) => recurrence.daysOfWeek.includes(day));
      const names = days.map((day) =>
        days.length > 1 ? DAY_NAMES[day]?.slice(0, 3) : DAY_NAMES[day],
      );
      return `Every ${names.join(', ')}`;
    }
    case 'monthly':
      return `Monthly on the ${recurrence.dayOfMonth}${ORDINAL_SUFFIXES[recurrence.dayOfMonth] ?? 'th'}`;
  }
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns the time, context note and recurrence of `task`, as far as it has them. */
export function formatTaskSchedule(
  task: Pick<Task, 'dueTime' | 'contextNote' | 'recurrence'>,
): string {
  return joinDetails([
    task.dueTime && formatTimeOfDay(task.dueTime),
    task.contextNote,
    task.recurrence && formatRecurrence(task.recurrence),
  ]);
}
