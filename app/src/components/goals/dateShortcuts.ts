import { addCalendarDays, DAYS_PER_WEEK, getDayOfWeek } from '@keel/core';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

export interface DateShortcut {
  label: string;
  date: string;
}

/** "Next week" is the next Monday, or the one after it when that Monday is tomorrow. */
export function getDueDateShortcuts(today: string): DateShortcut[] {
  return [
    { label: 'Today', date: today },
    { label: 'Tomorrow', date: addCalendarDays(today, 1) },
    { label: 'Next week', date: addCalendarDays(today, DAYS_PER_WEEK + 1 - getDayOfWeek(today)) },
  ];
}

export function getTargetDateShortcuts(today: string): DateShortcut[] {
  const getDateAfter = (monthCount: number): string =>
    formatISO(addMonths(parseISO(today), monthCount), { representation: 'date' });
  return [
    { label: 'In a month', date: getDateAfter(1) },
    { label: 'In 3 months', date: getDateAfter(3) },
    { label: 'In a year', date: getDateAfter(12) },
  ];
}
