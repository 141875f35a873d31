import { focusManager } from '@tanstack/react-query';
import { buildGoal, setGoalRecords } from '../../testing/goals';
import { createMockNotifications } from '../../testing/notifications';
import { overrideServices } from '../../testing/services';
import { addTask, completeTask, updateTask } from '../stores/goals/taskActions';
import { reminderResource } from './reminderResource';
import { setReminderKindEnabled } from './reminderStore';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'UTC' }] }));

const TIMED_TASK = { title: 'Call Ana', dueDate: '2027-01-11', dueTime: '09:30' };

let notifications;

async function startReminders(permission) {
  notifications = createMockNotifications(permission);
  overrideServices({ notifications });
  await reminderResource.start();
  await jest.advanceTimersByTimeAsync(0);
}

async function getScheduled(kind) {
  await jest.advanceTimersByTimeAsync(1_000);
  const [schedule] = notifications.setSchedule.mock.lastCall;
  return schedule.filter(({ id }) => id.startsWith(`${kind}/`));
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-10T09:00:00.000Z') });
  setGoalRecords();
});
afterEach(async () => {
  await reminderResource.stop();
  jest.useRealTimers();
});

describe('the permission prompt', () => {
  beforeEach(() => startReminders('undetermined'));

  it('is not shown for a task without a date', () => {
    addTask({ title: 'Call Ana' });

    expect(notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('is shown for the first date only, also across a restart', async () => {
    const { requestPermission } = notifications;
    requestPermission.mockResolvedValue('undetermined');
    addTask(TIMED_TASK);
    await reminderResource.stop();
    await reminderResource.start();
    await jest.advanceTimersByTimeAsync(0);

    addTask(TIMED_TASK);

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('leads to a schedule when the user allows it', async () => {
    addTask(TIMED_TASK);

    expect(await getScheduled('task')).toHaveLength(1);
  });
});

describe('with a refused permission', () => {
  beforeEach(() => startReminders('denied'));

  it('schedules nothing', async () => {
    addTask(TIMED_TASK);

    await jest.advanceTimersByTimeAsync(1_000);

    expect(notifications.setSchedule).not.toHaveBeenCalled();
  });

  it('schedules after the user allows it in the system settings', async () => {
    addTask(TIMED_TASK);
    focusManager.setFocused(false);
    notifications.getPermission.mockResolvedValue('granted');

    focusManager.setFocused(true);

    expect(await getScheduled('task')).toHaveLength(1);
  });
});

describe('with permission', () => {
  beforeEach(() => startReminders('granted'));

  it('describes a task reminder', async () => {
    addTask({ ...TIMED_TASK, contextNote: 'After breakfast' });

    expect(await getScheduled('task')).toMatchObject([
      {
        title: 'Call Ana',
        body: expect.stringMatching(/^Due at 0?9:30.* · After breakfast$/),
        url: 'keel://today',
      },
    ]);
  });

  it('describes a morning summary', async () => {
    addTask(TIMED_TASK);
    addTask({ title: 'Send the deck', dueDate: '2027-01-09' });

    const [summary] = await getScheduled('morning_summary');

    expect(summary).toMatchObject({ title: '1 task today, 1 overdue', body: 'First up: Call Ana' });
  });

  it('links a drift reminder to its goal and a review to the weekly review', async () => {
    const goal = buildGoal();

    setGoalRecords({ goals: [goal] });

    expect(await getScheduled('drift')).toMatchObject([{ url: `keel://goals/${goal.id}` }]);
    expect((await getScheduled('weekly_review'))[0].url).toBe('keel://review');
  });

  it('moves the reminder of a rescheduled task', async () => {
    const taskId = addTask(TIMED_TASK);
    await getScheduled('task');

    updateTask(taskId, { dueDate: '2027-01-12' });

    expect(await getScheduled('task')).toMatchObject([{ fireAt: '2027-01-12T09:30:00.000Z' }]);
  });

  it('removes the reminder of a completed task', async () => {
    const taskId = addTask(TIMED_TASK);
    await getScheduled('task');

    completeTask(taskId);

    expect(await getScheduled('task')).toEqual([]);
  });

  it('removes the reminders of a disabled kind', async () => {
    addTask(TIMED_TASK);
    await getScheduled('task');

    setReminderKindEnabled('task', false);

    expect(await getScheduled('task')).toEqual([]);
  });

  it('schedules without a delay when the app goes to the background', async () => {
    focusManager.setFocused(true);
    addTask(TIMED_TASK);

    focusManager.setFocused(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(notifications.setSchedule).toHaveBeenCalledTimes(1);
  });

  it('clears the reminders on sign-out, and schedules no more', async () => {
    addTask(TIMED_TASK);

    await reminderResource.stop();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(notifications.clear).toHaveBeenCalledTimes(1);
    expect(notifications.setSchedule).not.toHaveBeenCalled();
  });
});
