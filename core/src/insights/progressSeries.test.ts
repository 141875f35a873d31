import { describe, expect, it } from 'vitest';
import { getProgressSeries } from './progressSeries';

function getSeries(completionTimes: string[], taskCount: number, timeZone = 'UTC') {
  return getProgressSeries({
    createdAt: '2027-01-01T12:00:00.000Z',
    completedTasks: completionTimes.map((completedAt) => ({ completedAt })),
    taskCount,
    today: '2027-01-18',
    timeZone,
  });
}

describe('getProgressSeries', () => {
  it('holds only the starting point when no task is complete', () => {
    expect(getSeries([], 0)).toEqual([{ date: '2027-01-01', progress: 0 }]);
  });

  it('has one cumulative point per date with completions', () => {
    const series = getSeries(
      ['2027-01-09T15:00:00.000Z', '2027-01-09T08:00:00.000Z', '2027-01-04T08:00:00.000Z'],
      4,
    );

    expect(series).toEqual([
      { date: '2027-01-01', progress: 0 },
      { date: '2027-01-04', progress: 25 },
      { date: '2027-01-09', progress: 75 },
    ]);
  });

  it('dates a completion in the time zone of the user', () => {
    const series = getSeries(['2027-01-05T07:30:00.000Z'], 2, 'America/Los_Angeles');

    expect(series.at(-1)).toEqual({ date: '2027-01-04', progress: 50 });
  });

  it('counts a completion older than the goal on the creation date', () => {
    const series = getSeries(['2026-12-01T08:00:00.000Z'], 2);

    expect(series.at(-1)).toEqual({ date: '2027-01-01', progress: 50 });
  });

  it('counts a completion with a future time today', () => {
    const series = getSeries(['2027-01-20T08:00:00.000Z'], 2);

    expect(series.at(-1)).toEqual({ date: '2027-01-18', progress: 50 });
  });

  it('samples a long history and still ends at the current progress', () => {
    const series = getProgressSeries({
      createdAt: '2020-01-01T00:00:00.000Z',
      completedTasks: Array.from({ length: 2_000 }, (_, index) => ({
        completedAt: new Date(Date.UTC(2027, 0, 18 - index)).toISOString(),
      })),
      taskCount: 4_000,
      today: '2027-01-18',
      timeZone: 'UTC',
    });

    expect(series).toHaveLength(49);
    expect(series.at(-1)).toEqual({ date: '2027-01-18', progress: 50 });
  });
});
