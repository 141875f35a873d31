import { range } from 'es-toolkit';
import { buildGoal, buildTask, setGoalRecords } from '../../../testing/goals';
import { useToastStore } from '../../components/toastStore';
import { createGoal, deleteGoal, setGoalStatus, updateGoal } from './goalActions';
import { getReplica } from './goalStore';

const goal = buildGoal({ reason: 'Freedom', createdAt: '2020-01-01T00:00:00.000Z' });
const tasks = [buildTask({ goalId: goal.id }), buildTask({ goalId: goal.id, done: true })];

const getGoal = (goalId) => getReplica().records.getGoal(goalId);
const getTasks = () => tasks.map(({ id }) => getReplica().records.getTask(id));

beforeEach(() => setGoalRecords({ goals: [goal], tasks }));

describe('createGoal', () => {
  it('creates an active goal', () => {
    const goalId = createGoal({ title: 'Run a marathon', reason: '' });

    expect(getGoal(goalId)).toMatchObject({
      title: 'Run a marathon',
      reason: null,
      status: 'active',
    });
  });

  it('refuses the 101st active goal and names the limit', () => {
    setGoalRecords({ goals: range(100).map(() => buildGoal()) });

    expect(createGoal({ title: 'One more' })).toBeNull();
    expect(useToastStore.getState().toast.message).toContain('100 active goals');
  });
});

describe('updateGoal', () => {
  it('keeps the fields that the input omits', () => {
    updateGoal(goal.id, { targetDate: '2027-02-28' });

    expect(getGoal(goal.id)).toEqual({ ...goal, targetDate: '2027-02-28' });
  });
});

describe('setGoalStatus', () => {
  it('restarts the drift period on reactivation', () => {
    setGoalStatus(goal.id, 'dropped');

    setGoalStatus(goal.id, 'active');

    expect(Date.parse(getGoal(goal.id).activatedAt)).toBeGreaterThan(Date.parse(goal.activatedAt));
  });

  it('does not restart the drift period of a goal that is active', () => {
    setGoalStatus(goal.id, 'active');

    expect(getGoal(goal.id)).toEqual(goal);
  });
});

describe('deleteGoal', () => {
  it('keeps the tasks as to-dos', () => {
    deleteGoal(goal.id, { keepTasks: true });

    expect([getGoal(goal.id), ...getTasks()]).toMatchObject([
      undefined,
      { goalId: null },
      { goalId: null },
    ]);
  });

  it('deletes the tasks with the goal', () => {
    deleteGoal(goal.id, { keepTasks: false });

    expect(getTasks()).toEqual([undefined, undefined]);
  });

  it.each([true, false])(
    'restores the goal and its tasks on undo with keepTasks %s',
    (keepTasks) => {
      const undo = deleteGoal(goal.id, { keepTasks });

      undo();

      expect([getGoal(goal.id), ...getTasks()]).toEqual([goal, ...tasks]);
    },
  );
});
