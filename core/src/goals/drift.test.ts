import { describe, expect, it } from 'vitest';
import { getDriftReason } from './drift';

const RECENT = '2027-03-10T12:00:00.000Z';
const OLD = '2027-02-01T12:00:00.000Z';

/** The current time is 23:30 on 10 March in Los Angeles. */
function getReason(goal, tasks = [{ done: false }]) {
  return getDriftReason({
    goal: { status: 'active', targetDate: null, lastProgressAt: RECENT, ...goal },
    tasks,
    now: new Date('2027-03-11T07:30:00.000Z'),
    timeZone: 'America/Los_Angeles',
  });
}

describe('getDriftReason', () => {
  it('returns null until 7 × 24 hours have passed', () => {
    expect(getReason({ lastProgressAt: '2027-03-04T07:30:00.001Z' })).toBeNull();
  });

  it('returns no_recent_progress at exactly 7 × 24 hours', () => {
    expect(getReason({ lastProgressAt: '2027-03-04T07:30:00Z' })).toBe('no_recent_progress');
  });

  it('applies to a goal without tasks', () => {
    expect(getReason({ lastProgressAt: OLD }, [])).toBe('no_recent_progress');
  });

  it('counts a completion that is newer than lastProgressAt', () => {
    expect(getReason({ lastProgressAt: OLD }, [{ done: true, completedAt: RECENT }])).toBeNull();
  });

  it('does not count a reopened task', () => {
    const tasks = [{ done: false, completedAt: RECENT }];

    expect(getReason({ lastProgressAt: OLD }, tasks)).toBe('no_recent_progress');
  });

  it('does not count a deleted task', () => {
    const tasks = [{ done: true, completedAt: RECENT, deletedAt: RECENT }];

    expect(getReason({ lastProgressAt: OLD }, tasks)).toBe('no_recent_progress');
  });

  it('compares the target date with the date in the time zone', () => {
    expect(getReason({ targetDate: '2027-03-10' })).toBeNull();
  });

  it('prefers target_date_passed to no_recent_progress', () => {
    expect(getReason({ targetDate: '2027-03-09', lastProgressAt: OLD })).toBe('target_date_passed');
  });

  it('ignores a past target date when no task is open', () => {
    const tasks = [
      { done: true, completedAt: RECENT },
      { done: false, deletedAt: RECENT },
    ];

    expect(getReason({ targetDate: '2027-03-09' }, tasks)).toBeNull();
  });

  it.each(['done', 'dropped'])('returns null for a %s goal', (status) => {
    expect(getReason({ status, targetDate: '2027-03-09', lastProgressAt: OLD })).toBeNull();
  });
});
