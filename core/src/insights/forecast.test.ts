import { describe, expect, it } from 'vitest';
import { getForecast } from './forecast';

type ForecastInput = Parameters<typeof getForecast>[0];

function buildCompletions(...dates: string[]) {
  return dates.map((date) => ({ completedAt: `${date}T12:00:00.000Z` }));
}

// 3 completions in 12 days of history: one task every 4 days, so 2 open tasks take 8 days.
const input: ForecastInput = {
  goal: { status: 'active', activatedAt: '2027-01-07T09:00:00.000Z', targetDate: '2027-01-20' },
  openTasks: [{ recurrence: null }, { recurrence: null }],
  completedTasks: buildCompletions('2027-01-15', '2027-01-12', '2027-01-08'),
  today: '2027-01-18',
  timeZone: 'UTC',
};

describe('getForecast', () => {
  it('extrapolates the completion rate to the open tasks', () => {
    expect(getForecast(input)).toEqual({ finishDate: '2027-01-26', lateDayCount: 6 });
  });

  it('has a negative lateDayCount when the finish date precedes the target date', () => {
    const goal = { ...input.goal, targetDate: '2027-01-31' };

    expect(getForecast({ ...input, goal })?.lateDayCount).toBe(-5);
  });

  it('has no lateDayCount without a target date', () => {
    const goal = { ...input.goal, targetDate: null };

    expect(getForecast({ ...input, goal })).toEqual({
      finishDate: '2027-01-26',
      lateDayCount: null,
    });
  });

  it('ignores completions older than 28 days', () => {
    const goal = { ...input.goal, activatedAt: '2026-06-01T09:00:00.000Z' };
    const completedTasks = [...input.completedTasks, ...buildCompletions('2026-12-21')];

    expect(getForecast({ ...input, goal, completedTasks })?.finishDate).toBe('2027-02-06');
  });

  it.each<[string, Partial<ForecastInput>]>([
    [
      'the goal has been active for 6 days',
      {
        goal: { ...input.goal, activatedAt: '2027-01-13T09:00:00.000Z' },
        completedTasks: buildCompletions('2027-01-16', '2027-01-15', '2027-01-14'),
      },
    ],
    ['there are 2 completions', { completedTasks: buildCompletions('2027-01-15', '2027-01-12') }],
    [
      'every completion has the same date',
      { completedTasks: buildCompletions('2027-01-15', '2027-01-15', '2027-01-15') },
    ],
    ['no task is open', { openTasks: [] }],
    ['an open task repeats', { openTasks: [{ recurrence: { frequency: 'daily' } }] }],
    ['the goal is dropped', { goal: { ...input.goal, status: 'dropped' } }],
  ])('returns null when %s', (_condition, overrides) => {
    expect(getForecast({ ...input, ...overrides })).toBeNull();
  });
});
