import { describe, expect, it } from 'vitest';
import { getNextOccurrenceDate } from './recurrence';

describe('getNextOccurrenceDate', () => {
  it.each([
    [{ frequency: 'daily' }, '2027-12-31', '2028-01-01'],
    [{ frequency: 'weekdays' }, '2027-01-14', '2027-01-15'],
    [{ frequency: 'weekdays' }, '2027-01-15', '2027-01-18'],
    [{ frequency: 'weekly', daysOfWeek: [4, 0] }, '2027-01-14', '2027-01-17'],
    [{ frequency: 'weekly', daysOfWeek: [4] }, '2027-01-14', '2027-01-21'],
    [{ frequency: 'monthly', dayOfMonth: 15 }, '2027-01-10', '2027-01-15'],
    [{ frequency: 'monthly', dayOfMonth: 15 }, '2027-01-15', '2027-02-15'],
    [{ frequency: 'monthly', dayOfMonth: 31 }, '2027-01-31', '2027-02-28'],
    [{ frequency: 'monthly', dayOfMonth: 31 }, '2027-02-28', '2027-03-31'],
    [{ frequency: 'monthly', dayOfMonth: 31 }, '2028-01-31', '2028-02-29'],
  ])('continues %j after %s on %s', (recurrence, afterDate, expected) => {
    expect(getNextOccurrenceDate(recurrence, afterDate)).toBe(expected);
  });
});
