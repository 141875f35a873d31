import { describe, expect, it } from 'vitest';
import { countDailyCompletions } from './dailyCompletions';

function getCounts(completionTimes: (string | null)[], today: string, timeZone: string) {
  const tasks = completionTimes.map((completedAt) => ({ completedAt }));
  return countDailyCompletions(tasks, today, timeZone).map((day) => day.completedCount);
}

describe('countDailyCompletions', () => {
  it('lists the seven dates that end today, oldest first', () => {
    const dates = countDailyCompletions([], '2027-01-03', 'UTC').map((day) => day.date);

    expect(dates).toEqual([
      '2026-12-28',
      '2026-12-29',
      '2026-12-30',
      '2026-12-31',
      '2027-01-01',
      '2027-01-02',
      '2027-01-03',
    ]);
  });

  it('ignores open tasks and completions before the period', () => {
    const completionTimes = [null, '2027-01-11T23:59:59.999Z', '2027-01-12T00:00:00.000Z'];

    expect(getCounts(completionTimes, '2027-01-18', 'UTC')).toEqual([1, 0, 0, 0, 0, 0, 0]);
  });

  it('splits days at local midnight across a daylight saving transition', () => {
    // 23:30 on 13 March (UTC-8), then 00:30 on 15 March (UTC-7).
    const completionTimes = ['2027-03-14T07:30:00.000Z', '2027-03-15T07:30:00.000Z'];

    expect(getCounts(completionTimes, '2027-03-15', 'America/Los_Angeles')).toEqual([
      0, 0, 0, 0, 1, 0, 1,
    ]);
  });
});
