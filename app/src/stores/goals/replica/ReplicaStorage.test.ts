import AsyncStorage from '@react-native-async-storage/async-storage';
import { range, sum } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { buildGoal, buildTask } from '../../../../testing/goals';
import { accountStorage } from '../../../storage/accountStorage';
import { createTask, reorderTask, updateTask } from '../edits/taskEdits';
import { GoalReplica } from './GoalReplica';

const CURSORS = { goals: 'goal-cursor', tasks: 'task-cursor' };
const context = {
  now: new Date('2027-01-10T12:00:00.000Z'),
  today: '2027-01-10',
  createId: randomUUID,
};

async function createSavedReplica({ goals = [], tasks = [] }) {
  const replica = new GoalReplica();
  const response = { goals, tasks, rejections: [], cursors: CURSORS, hasMore: false };
  replica.applySyncResponse(replica.getSyncRequest(), response);
  await replica.save();
  return replica;
}

async function loadReplica() {
  const replica = new GoalReplica();
  await replica.load();
  return replica;
}

async function readRowSizes() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => Buffer.byteLength(value));
}

describe('a restart', () => {
  it('restores every field and the cursors', async () => {
    const goal = buildGoal();
    const task = buildTask({
      goalId: goal.id,
      dueDate: '2027-01-31',
      dueTime: '07:00',
      contextNote: 'After breakfast',
      done: true,
      postponeCount: 2,
      recurrence: { frequency: 'monthly', dayOfMonth: 31 },
    });
    await createSavedReplica({ goals: [goal], tasks: [task] });

    const replica = await loadReplica();

    expect([replica.records.getGoal(goal.id), replica.records.getTask(task.id)]).toEqual([
      goal,
      task,
    ]);
    expect(replica.getSyncRequest().cursors).toEqual(CURSORS);
  });

  it.each(['goals/metadata', 'goals/tasks/0'])(
    'keeps the queue and resets the cursors when %s is corrupt',
    async (key) => {
      const replica = await createSavedReplica({});
      replica.edit(context, (editor) =>
        createTask(editor, randomUUID(), { title: 'Send the deck' }),
      );
      await replica.save();
      await accountStorage.setItem(key, '["trunc');

      const request = (await loadReplica()).getSyncRequest();

      expect([request.mutations.length, request.cursors]).toEqual([1, {}]);
    },
  );

  it('restores the order C, A, B after C was moved first', async () => {
    const tasks = ['A', 'B', 'C'].map((title) => buildTask({ title, done: title === 'B' }));
    const replica = await createSavedReplica({ tasks });
    replica.edit(context, (editor) => reorderTask(editor, tasks[2].id, 0));
    await replica.save();

    const loadedTasks = [...(await loadReplica()).records.tasks.values()];

    loadedTasks.sort((first, second) => first.position - second.position);
    expect(loadedTasks.map((task) => task.title)).toEqual(['C', 'A', 'B']);
  });

  it('restores the queue in order', async () => {
    const task = buildTask();
    const replica = await createSavedReplica({ tasks: [task] });
    for (const index of range(20)) {
      replica.edit(context, (editor) => updateTask(editor, task.id, { title: `${index}` }));
    }
    await replica.save();

    expect((await loadReplica()).getSyncRequest()).toEqual(replica.getSyncRequest());
  });

  it('discards records of another format version and keeps the queue', async () => {
    const replica = await createSavedReplica({ tasks: [buildTask({ title: 'Synced' })] });
    replica.edit(context, (editor) => createTask(editor, randomUUID(), { title: 'Queued' }));
    await replica.save();
    await accountStorage.setItem('goals/metadata', JSON.stringify({ formatVersion: 0 }));

    const loadedReplica = await loadReplica();

    expect(loadedReplica.records.getOpenTasks(null)).toMatchObject([{ title: 'Queued' }]);
    expect(loadedReplica.getSyncRequest()).toEqual({
      mutations: replica.getSyncRequest().mutations,
      cursors: {},
    });
  });
});

describe('5,000 open tasks of maximum length with 20,000 completed ones', () => {
  const goalId = randomUUID();
  const openFields = {
    goalId,
    title: 'x'.repeat(200),
    contextNote: 'x'.repeat(80),
    dueDate: '2027-01-31',
  };
  const openTasks = range(5_000).map(() => buildTask(openFields));
  const completedTasks = range(20_000).map((minuteCount) =>
    buildTask({ goalId, completedAt: new Date(minuteCount * 60_000).toISOString() }),
  );

  beforeEach(() => createSavedReplica({ tasks: [...openTasks, ...completedTasks] }));

  it("fit in Android's limits", async () => {
    const rowSizes = await readRowSizes();

    expect(Math.max(...rowSizes)).toBeLessThan(100_000);
    expect(sum(rowSizes)).toBeLessThan(3_600_000);
  });

  it('lose only the oldest completed tasks, which the next sync downloads again', async () => {
    const replica = await loadReplica();

    expect(replica.records.usage.openTaskCount).toBe(5_000);
    expect(replica.records.getTask(completedTasks.at(-1).id)).toBeDefined();
    expect(replica.getSyncRequest().cursors).toEqual({ goals: 'goal-cursor' });
  });
});
