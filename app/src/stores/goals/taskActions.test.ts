import { range } from 'es-toolkit';
import { buildGoal, buildTask, setGoalRecords } from '../../../testing/goals';
import { useToastStore } from '../../components/toastStore';
import { getReplica, getUnsyncedEditCount } from './goalStore';
import {
  addTask,
  completeTask,
  deleteTask,
  reopenTask,
  reorderTask,
  skipOccurrence,
  updateTask,
} from './taskActions';

const DAILY = { frequency: 'daily' };

const getTask = (taskId) => getReplica().records.getTask(taskId);
const getOpenTasks = (goalId = null) => getReplica().records.getOpenTasks(goalId);
const getOpenTitles = (goalId = null) => getOpenTasks(goalId).map((task) => task.title);
const getOpenDates = (goalId = null) => getOpenTasks(goalId).map((task) => task.dueDate);

beforeEach(() => {
  // A Sunday.
  jest.useFakeTimers({ now: new Date('2027-01-31T12:00:00.000Z') });
  setGoalRecords();
});
afterEach(() => jest.useRealTimers());

describe('addTask', () => {
  it('appends tasks in the order of the calls', () => {
    for (const title of ['A', 'B', 'C']) addTask({ title });

    expect(getOpenTitles()).toEqual(['A', 'B', 'C']);
  });

  it('trims the title and stores a blank note as null', () => {
    const taskId = addTask({ title: '  Call Ana ', contextNote: ' ' });

    expect(getTask(taskId)).toMatchObject({ title: 'Call Ana', contextNote: null });
  });

  it('refuses a title of 201 characters and names the limit', () => {
    expect(addTask({ title: 'x'.repeat(201) })).toBeNull();
    expect(useToastStore.getState().toast.message).toBe('Keep the task to 200 characters.');
  });

  it('refuses the 5,001st open task and changes nothing', () => {
    setGoalRecords({ tasks: range(5_000).map(() => buildTask()) });

    expect(addTask({ title: 'One more' })).toBeNull();
    expect(useToastStore.getState().toast.message).toContain('5,000 open tasks');
    expect([getOpenTasks().length, getUnsyncedEditCount()]).toEqual([5_000, 0]);
  });

  it('dates a repeating task on its first occurrence', () => {
    addTask({ title: 'Stand-up', recurrence: { frequency: 'weekdays' } });

    expect(getOpenDates()).toEqual(['2027-02-01']);
  });
});

describe('updateTask', () => {
  it.each([
    ['2027-02-10', '2027-02-11', 1],
    ['2027-02-10', '2027-02-09', 0],
    ['2027-02-10', null, 0],
    [null, '2027-02-11', 0],
  ])('counts a move from %s to %s as %i postponements', (fromDate, toDate, expected) => {
    const taskId = addTask({ title: 'A', dueDate: fromDate });

    updateTask(taskId, { dueDate: toDate });

    expect(getTask(taskId).postponeCount).toBe(expected);
  });

  it('queues only the fields that changed', () => {
    const task = buildTask({ dueDate: '2027-02-10' });
    setGoalRecords({ tasks: [task] });

    updateTask(task.id, { title: 'Renamed', dueDate: '2027-02-10', goalId: null });

    expect(getReplica().getSyncRequest().mutations[0].fields).toEqual({ title: 'Renamed' });
  });

  it('moves a task to the end of another goal', () => {
    const goal = buildGoal();
    const tasks = [buildTask({ title: 'Moved' }), buildTask({ title: 'A', goalId: goal.id })];
    setGoalRecords({ goals: [goal], tasks });

    updateTask(tasks[0].id, { goalId: goal.id });

    expect(getOpenTitles(goal.id)).toEqual(['A', 'Moved']);
  });

  it('removes the time and the recurrence together with the date', () => {
    const taskId = addTask({
      title: 'A',
      dueDate: '2027-02-10',
      dueTime: '09:00',
      recurrence: DAILY,
    });

    updateTask(taskId, { dueDate: null });

    expect(getTask(taskId)).toMatchObject({ dueDate: null, dueTime: null, recurrence: null });
  });
});

describe('reorderTask', () => {
  it('keeps a hidden completed task in order when another moves first', () => {
    const [, taskBId, taskCId] = ['A', 'B', 'C'].map((title) => addTask({ title }));
    completeTask(taskBId);

    reorderTask(taskCId, 0);

    reopenTask(taskBId);
    expect(getOpenTitles()).toEqual(['C', 'A', 'B']);
  });
});

describe('deleteTask', () => {
  it('restores the task at its position on undo', () => {
    const [taskId] = ['A', 'B'].map((title) => addTask({ title }));
    const undo = deleteTask(taskId);
    expect(getOpenTitles()).toEqual(['B']);

    undo();

    expect(getOpenTitles()).toEqual(['A', 'B']);
  });

  it('ignores an undo from a previous session', () => {
    const undo = deleteTask(addTask({ title: 'A' }));
    setGoalRecords();

    undo();

    expect(getUnsyncedEditCount()).toBe(0);
  });
});

describe('skipOccurrence', () => {
  it.each([
    ['2027-01-20', '2027-01-31'],
    ['2027-01-31', '2027-02-01'],
  ])('moves a daily task due on %s to %s without a postponement', (dueDate, expectedDate) => {
    const taskId = addTask({ title: 'Run', dueDate, recurrence: DAILY });

    skipOccurrence(taskId);

    expect(getTask(taskId)).toMatchObject({ dueDate: expectedDate, postponeCount: 0 });
  });

  it('ends the series at the target date of its goal', () => {
    const goal = buildGoal({ targetDate: '2027-01-31' });
    setGoalRecords({ goals: [goal] });

    skipOccurrence(addTask({ title: 'Run', goalId: goal.id, recurrence: DAILY }));

    expect(getOpenTasks(goal.id)).toEqual([]);
  });
});

describe('a repeating task', () => {
  const addDailyTask = (input = {}) =>
    addTask({ title: 'Run', dueDate: '2027-01-31', recurrence: DAILY, ...input });

  it('creates the next occurrence on completion', () => {
    completeTask(addDailyTask({ dueTime: '07:00' }));

    expect(getOpenTasks()).toMatchObject([
      { title: 'Run', dueDate: '2027-02-01', dueTime: '07:00', recurrence: DAILY },
    ]);
  });

  it('skips the missed days', () => {
    completeTask(addDailyTask({ dueDate: '2027-01-20' }));

    expect(getOpenDates()).toEqual(['2027-02-01']);
  });

  it('deletes the next occurrence on reopening', () => {
    const taskId = addDailyTask();
    completeTask(taskId);

    reopenTask(taskId);

    expect(getOpenDates()).toEqual(['2027-01-31']);
  });

  it('has one next occurrence after completing, reopening and completing', () => {
    const taskId = addDailyTask();

    completeTask(taskId);
    reopenTask(taskId);
    completeTask(taskId);

    expect(getOpenDates()).toEqual(['2027-02-01']);
  });

  it('keeps the current occurrence when an older one is reopened and completed', () => {
    const taskId = addDailyTask();
    completeTask(taskId);
    completeTask(getOpenTasks()[0].id);

    reopenTask(taskId);
    completeTask(taskId);

    expect(getOpenDates()).toEqual(['2027-02-02']);
  });

  it('continues after an occurrence that was moved to an earlier date', () => {
    completeTask(addDailyTask());
    const [{ id: taskId }] = getOpenTasks();
    updateTask(taskId, { dueDate: '2027-01-31' });

    completeTask(taskId);

    expect(getOpenDates()).toEqual(['2027-02-02']);
  });

  it('falls on 28 February and then on 31 March when monthly on the 31st', () => {
    completeTask(addDailyTask({ recurrence: { frequency: 'monthly', dayOfMonth: 31 } }));
    expect(getOpenDates()).toEqual(['2027-02-28']);

    completeTask(getOpenTasks()[0].id);

    expect(getOpenDates()).toEqual(['2027-03-31']);
  });

  it.each([
    ['2027-02-01', ['2027-02-01']],
    ['2027-01-31', []],
  ])('with the target date %s continues on %j', (targetDate, expected) => {
    const goal = buildGoal({ targetDate });
    setGoalRecords({ goals: [goal] });

    completeTask(addDailyTask({ goalId: goal.id }));

    expect(getOpenDates(goal.id)).toEqual(expected);
  });

  it('has no next occurrence after the series is ended', () => {
    const taskId = addDailyTask();
    updateTask(taskId, { recurrence: null });

    completeTask(taskId);

    expect(getOpenTasks()).toEqual([]);
  });
});
