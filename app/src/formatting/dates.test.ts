import { getCalendars } from 'expo-localization';
import { formatDueDate, formatRelativeDate, formatTimeOfDay, formatTimestamp } from './dates';

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ uses24hourClock: true }]),
}));

const MONDAY = '2027-01-18';

it.each([
  ['2027-01-18', 'Today'],
  ['2027-01-19', 'Tomorrow'],
  ['2027-01-17', 'Yesterday'],
  ['2027-01-24', 'Sunday'],
  ['2027-01-25', 'Jan 25'],
  ['2027-01-11', 'Jan 11'],
  ['2028-01-29', 'Jan 29, 2028'],
])('formats the relative date %s as "%s"', (date, expectedText) => {
  expect(formatRelativeDate(date, MONDAY)).toBe(expectedText);
});

it.each([
  ['2027-01-18', 'Today'],
  ['2027-01-17', 'Overdue since yesterday'],
  ['2027-01-15', 'Overdue since Friday'],
  ['2026-12-30', 'Overdue since Dec 30, 2026'],
])('formats the due date %s as "%s"', (date, expectedText) => {
  expect(formatDueDate(date, MONDAY)).toBe(expectedText);
});

it.each([
  ['2027-01-18T08:40:00.000Z', '8:40'],
  ['2027-01-14T08:40:00.000Z', 'Thu'],
  ['2027-01-11T08:40:00.000Z', 'Jan 11'],
])('formats the timestamp %s as "%s"', (instant, expectedText) => {
  expect(formatTimestamp(instant, new Date('2027-01-18T12:00:00.000Z'))).toBe(expectedText);
});

it('follows the 12-hour clock setting of the device', () => {
  jest.mocked(getCalendars).mockReturnValueOnce([{ uses24hourClock: false }]);

  expect(formatTimeOfDay('20:05')).toBe('8:05 PM');
});
