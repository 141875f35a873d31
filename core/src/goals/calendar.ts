import { memoize } from 'es-toolkit/function/memoize';

export const DAY_MS = 24 * 60 * 60 * 1000;

const getWallClockFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    }),
);

/**
 * Returns the wall clock of `timeZone` at `instant`, as `YYYY-MM-DDTHH:mm`. It parses `format`
 * because the `longOffset` option, which `@date-fns/tz` depends on, is unreliable on Hermes.
 */
function toWallClock(instant: Date, timeZone: string): string {
  const text = getWallClockFormat(timeZone).format(instant);
  const [month, day, year, hour, minute] = text.match(/\d+/g) ?? [];
  // With `hour12: false`, some engines format the first hour of a day as 24.
  return `${year}-${month}-${day}T${hour === '24' ? '00' : hour}:${minute}`;
}

function getUtcOffsetMs(timestamp: number, timeZone: string): number {
  return Date.parse(`${toWallClock(new Date(timestamp), timeZone)}:00Z`) - timestamp;
}

/** Returns the `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function toCalendarDate(instant: Date, timeZone: string): string {
  return toWallClock(instant, timeZone).slice(0, 10);
}

/**
 * Returns the instant at which the clocks of `timeZone` show `date` and `timeOfDay`. A time that
 * daylight saving skips moves forward by the gap; a repeated time is its first occurrence.
 */
export function toInstant(date: string, timeOfDay: string, timeZone: string): Date {
  const wallClockMs = Date.parse(`${date}T${timeOfDay}:00Z`);
  const earlierOffset = getUtcOffsetMs(wallClockMs - DAY_MS, timeZone);
  const laterOffset = getUtcOffsetMs(wallClockMs + DAY_MS, timeZone);
  const validOffset = [earlierOffset, laterOffset].find(
    (offset) => getUtcOffsetMs(wallClockMs - offset, timeZone) === offset,
  );
  return new Date(wallClockMs - (validOffset ?? earlierOffset));
}

// The functions below calculate in UTC, where every day has 24 hours. No time zone affects them.

export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns a negative count when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getDayOfWeek(date: string): number {
  return new Date(date).getUTCDay();
}

export function getDayOfMonth(date: string): number {
  return new Date(date).getUTCDate();
}
