import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars } from 'expo-localization';

// `date` and `today` are calendar dates (`YYYY-MM-DD`). `parseISO` reads them as local midnight,
// so formatting never shifts the day. `instant` is an ISO instant, shown in the device's time zone.

const DAYS_PER_WEEK = 7;
const ADJACENT_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Jan 29", or "Jan 29, 2028" outside the year of `today`. */
export function formatShortDate(date: string, today: string): string {
  const day = parseISO(date);
  return format(day, isSameYear(day, parseISO(today)) ? 'MMM d' : 'MMM d, yyyy');
}

/** "Monday, January 18". */
export function formatLongDate(date: string): string {
  return format(parseISO(date), 'EEEE, MMMM d');
}

/** "Monday". */
export function formatWeekday(date: string): string {
  return format(parseISO(date), 'EEEE');
}

/** "Today", "Tomorrow" or "Yesterday"; "Friday" within six days of `today`; else "Jan 29". */
export function formatRelativeDate(date: string, today: string): string {
  const dayOffset = getDayOffset(date, today);
  if (Math.abs(dayOffset) >= DAYS_PER_WEEK) return formatShortDate(date, today);
  return ADJACENT_DAY_NAMES[dayOffset] ?? formatWeekday(date);
}

/** Like `formatRelativeDate`, but a date before `today` reads "Overdue since Friday". */
export function formatDueDate(date: string, today: string): string {
  const dayOffset = getDayOffset(date, today);
  if (dayOffset === -1) return 'Overdue since yesterday';
  const relativeDate = formatRelativeDate(date, today);
  return dayOffset < 0 ? `Overdue since ${relativeDate}` : relativeDate;
}

/** Formats `HH:mm` as "8:40 PM" or "20:40", following the device's clock setting. */
export function formatTimeOfDay(timeOfDay: string): string {
  return formatClockTime(parseTimeOfDay(timeOfDay));
}

/** "8:40 AM" on the day of `now`, "Thu" in the six days before it, else "Jan 29". */
export function formatTimestamp(instant: string, now: Date): string {
  const time = parseISO(instant);
  const ageInDays = differenceInCalendarDays(now, time);
  if (ageInDays === 0) return formatClockTime(time);
  if (ageInDays > 0 && ageInDays < DAYS_PER_WEEK) return format(time, 'EEE');
  return format(time, isSameYear(time, now) ? 'MMM d' : 'MMM d, yyyy');
}

/** "Jan 29, 2027". */
export function formatInstantDate(instant: string): string {
  return format(parseISO(instant), 'MMM d, yyyy');
}

/** Returns a local `Date` at `HH:mm`, on a fixed day without a daylight saving transition. */
export function parseTimeOfDay(timeOfDay: string): Date {
  return parseISO(`2025-01-15T${timeOfDay}`);
}

function formatClockTime(time: Date): string {
  return format(time, getCalendars()[0].uses24hourClock ? 'H:mm' : 'h:mm a');
}

function getDayOffset(date: string, today: string): number {
  return differenceInCalendarDays(parseISO(date), parseISO(today));
}
