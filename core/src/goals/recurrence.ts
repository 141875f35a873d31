import { deriveId } from '../primitives';
import { addCalendarDays, getDayOfMonth, getDayOfWeek } from './calendar';
import type { Recurrence } from './records';

const WEEKDAYS = [1, 2, 3, 4, 5];

function isOccurrenceDate(recurrence: Recurrence, date: string): boolean {
  switch (recurrence.frequency) {
    case 'daily':
      return true;
    case 'weekdays':
      return WEEKDAYS.includes(getDayOfWeek(date));
    case 'weekly':
      return recurrence.daysOfWeek.includes(getDayOfWeek(date));
    case 'monthly': {
      const day = getDayOfMonth(date);
      const isLastDayOfMonth = getDayOfMonth(addCalendarDays(date, 1)) === 1;
      return day === recurrence.dayOfMonth || (isLastDayOfMonth && day < recurrence.dayOfMonth);
    }
  }
}

/** Returns the first date of `recurrence` that is later than `afterDate`. */
export function getNextOccurrenceDate(recurrence: Recurrence, afterDate: string): string {
  let date = addCalendarDays(afterDate, 1);
  while (!isOccurrenceDate(recurrence, date)) date = addCalendarDays(date, 1);
  return date;
}

/** Returns the id of a series' task on `date`. It is equal on every device. */
export function getOccurrenceId(seriesId: string, date: string): string {
  return deriveId('occurrence', seriesId, date);
}
