import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { buildGoal, buildTask } from '../../testing/goalRecords';
import { addCalendarDays } from '../goals/calendar';
import { buildReminderSchedule } from './schedule';

/** The current time is 07:00 on Friday 12 March in New York. Daylight saving starts on the 14th. */
function buildSchedule(input) {
  return buildReminderSchedule({
    goals: [],
    tasks: [],
    disabledKinds: [],
    now: new Date('2027-03-12T12:00:00.000Z'),
    timeZone: 'America/New_York',
    ...input,
  });
}

function getReminders(kind, input) {
  return buildSchedule(input).filter((reminder) => reminder.kind === kind);
}

function getFireTimes(kind, input) {
  return getReminders(kind, input).map((reminder) => reminder.fireAt);
}

function buildActiveGoal(overrides) {
  return {
    ...buildGoal({ createdAt: '2027-03-10T12:00:00.000Z' }),
    hasOpenTask: true,
    ...overrides,
  };
}

describe('task reminders', () => {
  it('keep their local time across the start of daylight saving', () => {
    const tasks = ['2027-03-13', '2027-03-14'].map((dueDate) =>
      buildTask({ dueDate, dueTime: '09:00' }),
    );

    expect(getFireTimes('task', { tasks })).toEqual([
      '2027-03-13T14:00:00.000Z',
      '2027-03-14T13:00:00.000Z',
    ]);
  });

  it('fire an hour later for a time that daylight saving skips', () => {
    const tasks = [buildTask({ dueDate: '2027-03-14', dueTime: '02:30' })];

    expect(getFireTimes('task', { tasks })).toEqual(['2027-03-14T07:30:00.000Z']);
  });

  it('fire once for a time that daylight saving repeats', () => {
    const tasks = [buildTask({ dueDate: '2027-11-07', dueTime: '01:30' })];

    expect(getFireTimes('task', { tasks })).toEqual(['2027-11-07T05:30:00.000Z']);
  });

  it('omit past times and tasks without a time', () => {
    const tasks = [
      buildTask({ dueDate: '2027-03-12', dueTime: '06:59' }),
      buildTask({ dueDate: '2027-03-13' }),
    ];

    expect(getFireTimes('task', { tasks })).toEqual([]);
  });
});

describe('morning summaries', () => {
  it('fire at 08:00 local time across the start of daylight saving', () => {
    const tasks = [buildTask({ dueDate: '2027-03-13' })];

    expect(getFireTimes('morning_summary', { tasks }).slice(0, 2)).toEqual([
      '2027-03-13T13:00:00.000Z',
      '2027-03-14T12:00:00.000Z',
    ]);
  });

  it('hold the tasks that are due and the overdue count', () => {
    const tasks = [buildTask({ dueDate: '2027-03-11' }), buildTask({ dueDate: '2027-03-12' })];

    expect(getReminders('morning_summary', { tasks })[0]).toMatchObject({
      dueTasks: [tasks[1]],
      overdueCount: 1,
    });
  });

  it('are omitted when nothing is due', () => {
    expect(getReminders('morning_summary', { tasks: [buildTask()] })).toEqual([]);
  });
});

describe('drift reminders', () => {
  it('fire at 10:00 on the day that the goal starts to drift', () => {
    expect(getReminders('drift', { goals: [buildActiveGoal()] })).toMatchObject([
      { fireAt: '2027-03-17T14:00:00.000Z', reason: 'no_recent_progress' },
    ]);
  });

  it('never fire before the goal is drifting', () => {
    const goals = [buildActiveGoal({ lastProgressAt: '2027-03-10T22:00:00.000Z' })];

    expect(getFireTimes('drift', { goals })).toEqual(['2027-03-18T14:00:00.000Z']);
  });

  it('fire on the day after the target date when that is earlier', () => {
    const goals = [buildActiveGoal({ targetDate: '2027-03-12' })];

    expect(getReminders('drift', { goals })).toMatchObject([
      { fireAt: '2027-03-13T15:00:00.000Z', reason: 'target_date_passed' },
    ]);
  });

  it('ignore the target date when no task is open', () => {
    const goals = [buildActiveGoal({ targetDate: '2027-03-12', hasOpenTask: false })];

    expect(getReminders('drift', { goals })).toMatchObject([{ reason: 'no_recent_progress' }]);
  });

  it('are not repeated for a goal that is already drifting', () => {
    const goals = [buildActiveGoal({ lastProgressAt: '2027-03-01T12:00:00.000Z' })];

    expect(getReminders('drift', { goals })).toEqual([]);
  });
});

describe('weekly reviews', () => {
  it('fire on Sundays at 18:00 local time', () => {
    expect(getFireTimes('weekly_review', { goals: [buildActiveGoal()] })).toEqual([
      '2027-03-14T22:00:00.000Z',
      '2027-03-21T22:00:00.000Z',
    ]);
  });
});

describe('buildReminderSchedule', () => {
  it('is empty without goals and tasks', () => {
    expect(buildSchedule({})).toEqual([]);
  });

  it('omits the disabled kinds', () => {
    const schedule = buildSchedule({
      goals: [buildActiveGoal()],
      disabledKinds: ['weekly_review'],
    });

    expect(schedule.map(({ kind }) => kind)).toEqual(['drift']);
  });

  it('keeps the 64 soonest reminders', () => {
    const tasks = range(100).map((dayCount) =>
      buildTask({ dueDate: addCalendarDays('2027-03-12', dayCount), dueTime: '12:00' }),
    );

    const schedule = buildSchedule({ tasks, disabledKinds: ['morning_summary'] });

    expect(schedule).toHaveLength(64);
    expect(schedule.at(-1).fireAt).toBe('2027-05-12T16:00:00.000Z');
  });
});
