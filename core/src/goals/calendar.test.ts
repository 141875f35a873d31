import { describe, expect, it } from 'vitest';
import {
  addCalendarDays,
  countDaysBetween,
  getDayOfWeek,
  toCalendarDate,
  toInstant,
} from './calendar';

describe('toCalendarDate', () => {
  it.each([
    ['2027-03-11T07:30:00Z', 'America/Los_Angeles', '2027-03-10'],
    ['2027-03-11T08:00:00Z', 'America/Los_Angeles', '2027-03-11'],
    ['2026-12-31T10:00:00Z', 'Pacific/Kiritimati', '2027-01-01'],
    ['2027-03-10T18:15:00Z', 'Asia/Kathmandu', '2027-03-11'],
  ])('converts %s in %s to %s', (instant, timeZone, expected) => {
    expect(toCalendarDate(new Date(instant), timeZone)).toBe(expected);
  });
});

describe('toInstant', () => {
  it.each([
    ['a winter time', '2027-01-10', '09:00', 'America/New_York', '2027-01-10T14:00:00.000Z'],
    ['a summer time', '2027-07-10', '09:00', 'America/New_York', '2027-07-10T13:00:00.000Z'],
    ['a skipped time', '2027-03-14', '02:30', 'America/New_York', '2027-03-14T07:30:00.000Z'],
    ['a repeated time', '2027-11-07', '01:30', 'America/New_York', '2027-11-07T05:30:00.000Z'],
    ['a skipped midnight', '2027-03-14', '00:00', 'America/Havana', '2027-03-14T05:00:00.000Z'],
    ['a 45-minute offset', '2027-01-10', '00:00', 'Asia/Kathmandu', '2027-01-09T18:15:00.000Z'],
  ])('converts %s', (_description, date, timeOfDay, timeZone, expected) => {
    expect(toInstant(date, timeOfDay, timeZone).toISOString()).toBe(expected);
  });
});

describe('date arithmetic', () => {
  it('adds days across a leap day', () => {
    expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
  });

  it('counts whole days across a daylight saving change', () => {
    expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
  });

  it('numbers Sunday 0', () => {
    expect(getDayOfWeek('2027-01-10')).toBe(0);
  });
});
