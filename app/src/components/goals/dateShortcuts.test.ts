import { getDueDateShortcuts, getTargetDateShortcuts } from './dateShortcuts';

it.each([
  ['Monday', '2027-01-18', '2027-01-25'],
  ['Saturday', '2027-01-23', '2027-01-25'],
  ['Sunday', '2027-01-24', '2027-02-01'],
])('sets "Next week" to a Monday after tomorrow on a %s', (_weekday, today, expectedDate) => {
  expect(getDueDateShortcuts(today)).toContainEqual({ label: 'Next week', date: expectedDate });
});

it('clamps "In a month" to the end of a shorter month', () => {
  expect(getTargetDateShortcuts('2027-01-31')[0]).toEqual({
    label: 'In a month',
    date: '2027-02-28',
  });
});
