import type { Task } from '@keel/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildGoal, buildTask, setGoalRecords } from '../../../testing/goals';
import {
  finishTransitions,
  getOpenTaskTitles,
  getRecords,
  PICKED_DATE,
  PICKED_TIME,
  pressControl,
  setUpGoalScreenTests,
} from '../../../testing/goalScreens';
import { renderElement } from '../../../testing/render';
import { refreshReminderPermission } from '../../reminders/reminderPermission';
import { getServices } from '../../services/services';
import { deleteTask, updateTask } from '../../stores/goals/taskActions';
import { TodoList } from './TodoList';

setUpGoalScreenTests();

const goal = buildGoal();

async function openTaskSheet(overrides: Partial<Task> = {}) {
  const task = buildTask({ title: 'Book calls', dueDate: '2027-01-18', ...overrides });
  setGoalRecords({ goals: [goal], tasks: [task] });
  await renderElement(<TodoList />);
  await pressControl('button', /Book calls/);
  return { taskId: task.id, getTask: () => getRecords().getTask(task.id) };
}

async function openAddSheet() {
  setGoalRecords();
  await renderElement(<TodoList />);
  await pressControl('button', 'Add task');
}

async function submitTitle(title: string) {
  fireEvent.changeText(screen.getByLabelText('Task'), title);
  fireEvent(screen.getByLabelText('Task'), 'submitEditing');
  await finishTransitions();
}

describe('completed tasks', () => {
  beforeEach(async () => {
    const completedAt = '2027-01-04T09:00:00.000Z';
    setGoalRecords({
      tasks: [buildTask({ title: 'Buy milk', completedAt }), buildTask({ completedAt })],
    });
    await renderElement(<TodoList />);
  });

  it('are counted but not listed while collapsed', () => {
    expect(screen.getByText('2 tasks')).toBeOnTheScreen();
    expect(screen.queryByText('Buy milk')).toBeNull();
  });

  it('are listed when expanded', async () => {
    await pressControl('button', /2 tasks/);

    expect(screen.getByText('Buy milk')).toBeOnTheScreen();
  });
});

describe('add sheet', () => {
  it('adds several tasks in a row', async () => {
    await openAddSheet();

    await submitTitle('Buy milk');
    await submitTitle('Call Ana');

    expect(getOpenTaskTitles(null)).toEqual(['Buy milk', 'Call Ana']);
    expect(screen.getByLabelText('Task')).toHaveDisplayValue('');
  });

  it('joins the lines of a pasted title', async () => {
    await openAddSheet();

    await submitTitle('Buy milk \r\n and eggs\n');

    expect(getOpenTaskTitles(null)).toEqual(['Buy milk and eggs']);
  });

  it('keeps a title over the limit and names the limit', async () => {
    await openAddSheet();

    await submitTitle('a'.repeat(201));

    expect(screen.getByText('Keep the task to 200 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Task')).toHaveDisplayValue('a'.repeat(201));
  });

  it('adds one task on a double tap', async () => {
    await openAddSheet();
    fireEvent.changeText(screen.getByLabelText('Task'), 'Buy milk');

    await pressControl('button', /^Add$/);
    await pressControl('button', /^Add$/);

    expect(getOpenTaskTitles(null)).toEqual(['Buy milk']);
  });

  it('asks before discarding a typed title', async () => {
    await openAddSheet();
    fireEvent.changeText(screen.getByLabelText('Task'), 'Buy milk');

    await pressControl('button', 'Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('requests the notification permission for a dated task', async () => {
    await openAddSheet();
    const { notifications } = getServices();
    await refreshReminderPermission();

    await pressControl('radio', 'Tomorrow');
    await submitTitle('Buy milk');

    expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('task sheet', () => {
  it('saves the title and context note when it is dismissed', async () => {
    const { getTask } = await openTaskSheet();

    fireEvent.changeText(screen.getByLabelText('Task'), 'Book two calls');
    fireEvent.changeText(screen.getByLabelText('When or where'), 'After breakfast');
    await pressControl('button', 'Close');

    expect(getTask()).toMatchObject({ title: 'Book two calls', contextNote: 'After breakfast' });
  });

  it('counts several date choices as one postponement', async () => {
    const { getTask } = await openTaskSheet();

    await pressControl('radio', 'Tomorrow');
    await pressControl('radio', 'Next week');
    await pressControl('button', 'Save');

    expect(getTask()).toMatchObject({ dueDate: '2027-01-25', postponeCount: 1 });
  });

  it('saves a date from the picker', async () => {
    const { getTask } = await openTaskSheet();

    await pressControl('radio', 'Pick a date');
    await pressControl('button', 'Confirm picker');
    await pressControl('button', 'Save');

    expect(getTask()?.dueDate).toBe(PICKED_DATE);
  });

  it('dates an undated task today when it gets a time', async () => {
    const { getTask } = await openTaskSheet({ dueDate: null });

    await pressControl('button', /^Time/);
    await pressControl('button', 'Confirm picker');
    await pressControl('button', 'Save');

    expect(getTask()).toMatchObject({ dueDate: '2027-01-18', dueTime: PICKED_TIME });
  });

  it('repeats on chosen days of the week', async () => {
    const { getTask } = await openTaskSheet();

    await pressControl('button', /^Repeat/);
    await pressControl('radio', 'Chosen days of the week');
    await pressControl('checkbox', 'Thursday');
    await pressControl('button', 'Save');

    expect(getTask()?.recurrence).toEqual({ frequency: 'weekly', daysOfWeek: [1, 4] });
  });

  it('ends a series', async () => {
    const { getTask } = await openTaskSheet({ recurrence: { frequency: 'daily' } });

    await pressControl('button', /^Repeat/);
    await pressControl('radio', /End the series/);
    await pressControl('button', 'Save');

    expect(getTask()).toMatchObject({ recurrence: null, dueDate: '2027-01-18' });
  });

  it('moves the task to a goal', async () => {
    await openTaskSheet();

    await pressControl('button', /^Goal/);
    await pressControl('radio', 'Launch the beta');
    await pressControl('button', 'Save');

    expect(getOpenTaskTitles(goal.id)).toEqual(['Book calls']);
  });

  it('preserves a field that changed elsewhere while it was open', async () => {
    const { taskId, getTask } = await openTaskSheet();
    act(() => void updateTask(taskId, { title: 'Renamed elsewhere' }));

    await pressControl('radio', 'Tomorrow');
    await pressControl('button', 'Save');

    expect(getTask()).toMatchObject({ title: 'Renamed elsewhere', dueDate: '2027-01-19' });
  });

  it('closes when the task is deleted elsewhere', async () => {
    const { taskId } = await openTaskSheet();

    act(() => void deleteTask(taskId));
    await finishTransitions();

    expect(screen.queryByText('Edit task')).toBeNull();
  });

  it('restores a deleted task on Undo', async () => {
    const { getTask } = await openTaskSheet();
    await pressControl('button', 'Delete task');
    expect(getTask()).toBeUndefined();

    await pressControl('button', 'Undo');

    expect(getTask()?.title).toBe('Book calls');
  });

  it('shares the task as text', async () => {
    await openTaskSheet({ contextNote: 'After breakfast' });

    await pressControl('button', 'Share task');

    expect(jest.mocked(getServices().sharing.shareText).mock.calls).toEqual([
      ['Book calls\nMonday, January 18 · After breakfast'],
    ]);
  });
});
