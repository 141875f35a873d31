import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { buildGoal, buildTask, setGoalRecords } from '../../../testing/goals';
import { startClock, useToday } from './clock';
import { useGoalSummary } from './goalHooks';
import { completeTask, reopenTask } from './taskActions';
import {
  useAllOpenTasks,
  useOverdueTasks,
  useTasksCompletedBetween,
  useTasksDueOn,
} from './taskHooks';

jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'America/Los_Angeles' }],
}));

let stopClock;

beforeEach(() => {
  // 23:30 on 10 March in Los Angeles.
  jest.useFakeTimers({ now: new Date('2027-03-11T07:30:00.000Z') });
  stopClock = startClock();
});
afterEach(() => {
  stopClock();
  jest.useRealTimers();
});

describe('useToday', () => {
  it("changes at the user's midnight", () => {
    const { result } = renderHook(useToday);
    expect(result.current).toBe('2027-03-10');

    act(() => jest.advanceTimersByTime(30 * 60_000));

    expect(result.current).toBe('2027-03-11');
  });

  it('changes when the app returns to the foreground', () => {
    const { result } = renderHook(useToday);
    focusManager.setFocused(false);
    jest.setSystemTime(new Date('2027-03-15T18:00:00.000Z'));

    act(() => focusManager.setFocused(true));

    expect(result.current).toBe('2027-03-15');
  });
});

describe('task hooks', () => {
  it('treat a task of 10 March as due, not overdue, at 23:30 in Los Angeles', () => {
    const tasks = [buildTask({ dueDate: '2027-03-10' }), buildTask({ dueDate: '2027-03-09' })];
    setGoalRecords({ tasks });

    const { result } = renderHook(() => ({
      due: useTasksDueOn(useToday()),
      overdue: useOverdueTasks(),
    }));

    expect(result.current).toEqual({ due: [tasks[0]], overdue: [tasks[1]] });
  });

  it('hide the overdue tasks of a dropped goal', () => {
    const goal = buildGoal({ status: 'dropped' });
    setGoalRecords({
      goals: [goal],
      tasks: [buildTask({ goalId: goal.id, dueDate: '2027-03-09' })],
    });

    expect(renderHook(useOverdueTasks).result.current).toEqual([]);
  });

  it('sort open tasks by date and time, with undated ones last', () => {
    const tasks = [
      buildTask(),
      buildTask({ dueDate: '2027-03-12' }),
      buildTask({ dueDate: '2027-03-12', dueTime: '09:00' }),
      buildTask({ dueDate: '2027-03-09' }),
    ];
    setGoalRecords({ tasks });

    expect(renderHook(useAllOpenTasks).result.current).toEqual(tasks.toReversed());
  });

  it("select completions by the user's date", () => {
    const tasks = ['10T07:59', '10T08:00', '11T07:59', '11T08:00'].map((time) =>
      buildTask({ completedAt: `2027-03-${time}:00.000Z` }),
    );
    setGoalRecords({ tasks });

    const { result } = renderHook(() => useTasksCompletedBetween('2027-03-10', '2027-03-10'));

    expect(result.current).toEqual([tasks[2], tasks[1]]);
  });

  it('list the task of a deleted goal as a to-do', () => {
    const tasks = [buildTask({ goalId: randomUUID() }), buildTask()];
    setGoalRecords({ tasks });

    expect(renderHook(useAllOpenTasks).result.current).toEqual(tasks);
  });
});

describe('useGoalSummary', () => {
  const goal = buildGoal({ createdAt: '2027-03-01T00:00:00.000Z' });
  const goalId = goal.id;
  const tasks = [
    buildTask({ goalId, completedAt: '2027-03-02T00:00:00.000Z' }),
    buildTask({ goalId }),
    buildTask({ goalId }),
    buildTask({ goalId }),
    buildTask(),
  ];

  beforeEach(() => setGoalRecords({ goals: [goal], tasks }));

  it('reflects a completion at once', () => {
    const { result } = renderHook(() => useGoalSummary(goalId));

    act(() => completeTask(tasks[1].id));

    expect(result.current).toMatchObject({ progress: 50, nextTask: tasks[2], driftReason: null });
  });

  it('does not count completing and reopening as progress', () => {
    const { result } = renderHook(() => useGoalSummary(goalId));

    act(() => {
      completeTask(tasks[1].id);
      reopenTask(tasks[1].id);
    });

    expect(result.current.driftReason).toBe('no_recent_progress');
  });

  it('does not render when a task outside the goal changes', () => {
    const useCountedSummary = jest.fn(() => useGoalSummary(goalId));
    renderHook(useCountedSummary);

    act(() => completeTask(tasks[4].id));

    expect(useCountedSummary).toHaveBeenCalledTimes(1);
  });
});
