import { DAY_MS } from '@keel/core';
import { readAttachedGoalContext, readGoalContext } from '@keel/functions/goals/goalContext';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { buildGoal, buildTask, seedGoals } from '../../goalFixtures';
import { startTestServer } from '../../testServer';
import { buildGoalUpdate, buildTaskUpdate, syncGoals } from './syncClient';

const server = await startTestServer();

/** 23:30 on 10 March in Los Angeles. */
const now = new Date('2021-03-11T07:30:00.000Z');
const timeZone = 'America/Los_Angeles';

const getInstantBefore = (dayCount) => new Date(now.getTime() - dayCount * DAY_MS).toISOString();
const getTitles = (tasks) => tasks.map((task) => task.title);

async function createClient(records) {
  const client = await server.createSignedInClient();
  await seedGoals(server.firestore, client.userId, { ...records, now });
  return client;
}

function readContext({ userId }) {
  return readGoalContext(server.firestore, { userId, now, timeZone });
}

describe('derived goal fields', () => {
  const goal = buildGoal({ createdAt: getInstantBefore(20) });
  const goalId = goal.id;
  const tasks = [
    buildTask({ goalId, title: 'Old', completedAt: getInstantBefore(8) }),
    buildTask({ goalId, title: 'Recent', completedAt: getInstantBefore(1) }),
    buildTask({ goalId, title: 'First' }),
    buildTask({ goalId, title: 'Second' }),
  ];

  async function readGoalAfter(...mutations) {
    const client = await createClient({ goals: [goal], tasks });
    await syncGoals(client, mutations);
    return (await readContext(client)).goals[0];
  }

  it('summarise the tasks', async () => {
    expect(await readGoalAfter()).toMatchObject({
      taskCount: 4,
      openTaskCount: 2,
      progress: 50,
      idleDayCount: 1,
      nextTask: { title: 'First' },
      driftReason: null,
    });
  });

  it('advance to the next task on a completion', async () => {
    const facts = await readGoalAfter(
      buildTaskUpdate(tasks[2].id, { completedAt: now.toISOString() }),
    );

    expect(facts).toMatchObject({ progress: 75, idleDayCount: 0, nextTask: { title: 'Second' } });
  });

  it.each([
    ['reopened', { completedAt: null }],
    ['deleted', { deletedAt: now.toISOString() }],
    ['moved out', { goalId: null }],
  ])('return to the previous completion when the latest task is %s', async (_change, fields) => {
    const facts = await readGoalAfter(buildTaskUpdate(tasks[1].id, fields));

    expect(facts).toMatchObject({ idleDayCount: 8, driftReason: 'no_recent_progress' });
  });

  it('do not count a deleted task', async () => {
    const facts = await readGoalAfter(
      buildTaskUpdate(tasks[3].id, { deletedAt: now.toISOString() }),
    );

    expect(facts).toMatchObject({ taskCount: 3, openTaskCount: 1 });
  });

  it('count a reactivation as progress', async () => {
    const facts = await readGoalAfter(buildGoalUpdate(goalId, { activatedAt: now.toISOString() }));

    expect(facts.lastProgressAt).toBe(now.toISOString());
  });

  it('report a passed target date', async () => {
    const facts = await readGoalAfter(buildGoalUpdate(goalId, { targetDate: '2021-03-09' }));

    expect(facts.driftReason).toBe('target_date_passed');
  });
});

describe('readGoalContext', () => {
  it("separates overdue from open tasks by the user's date", async () => {
    const tasks = [
      buildTask({ title: 'Undated' }),
      buildTask({ title: 'Today', dueDate: '2021-03-10' }),
      buildTask({ title: 'Yesterday', dueDate: '2021-03-09' }),
    ];

    const context = await readContext(await createClient({ tasks }));

    expect(getTitles(context.overdueTasks)).toEqual(['Yesterday']);
    expect(getTitles(context.openTasks)).toEqual(['Today', 'Undated']);
  });

  it('lists the tasks that were postponed 3 times or more', async () => {
    const tasks = [2, 3].map((postponeCount) =>
      buildTask({ title: `${postponeCount}`, postponeCount }),
    );

    const context = await readContext(await createClient({ tasks }));

    expect(getTitles(context.postponedTasks)).toEqual(['3']);
  });

  it('omits inactive goals and their open tasks', async () => {
    const goals = [buildGoal({ status: 'dropped' }), buildGoal({ deletedAt: now.toISOString() })];
    const tasks = [buildTask({ goalId: goals[0].id })];

    expect(await readContext(await createClient({ goals, tasks }))).toMatchObject({
      goals: [],
      openTasks: [],
    });
  });

  it.each([
    ['dropped', { status: 'dropped' }],
    ['deleted', { deletedAt: now.toISOString() }],
  ])('finds an overdue task behind 10 of a goal that is then %s', async (_change, fields) => {
    const goal = buildGoal();
    const tasks = [
      buildTask({ title: 'Current', dueDate: '2021-03-01' }),
      ...range(10).map(() => buildTask({ goalId: goal.id, dueDate: '2021-03-09' })),
    ];
    const client = await createClient({ goals: [goal], tasks });

    await syncGoals(client, [buildGoalUpdate(goal.id, fields)]);

    expect(getTitles((await readContext(client)).overdueTasks)).toEqual(['Current']);
  });

  it('lists the open tasks of a reactivated goal', async () => {
    const goal = buildGoal({ status: 'dropped' });
    const tasks = ['Open', 'Done'].map((title) => buildTask({ goalId: goal.id, title }));
    const client = await createClient({ goals: [goal], tasks });

    await syncGoals(client, [
      buildGoalUpdate(goal.id, { status: 'active' }),
      buildTaskUpdate(tasks[1].id, { completedAt: now.toISOString() }),
    ]);

    expect(getTitles((await readContext(client)).openTasks)).toEqual(['Open']);
  });

  it('reads a bounded number of tasks', async () => {
    const tasks = range(30).flatMap(() => [buildTask(), buildTask({ done: true })]);

    const context = await readContext(await createClient({ tasks }));

    expect([context.openTasks.length, context.recentCompletions.length]).toEqual([15, 10]);
  });

  it.each([
    [[0, 12], 12],
    [[0, 1, 12], 11],
    [[0, 6], null],
    [[3, 12], null],
    [[0], null],
  ])('finds in completions %j days ago a lapse of %s days', async (dayCounts, expected) => {
    const tasks = dayCounts.map((dayCount) =>
      buildTask({ completedAt: getInstantBefore(dayCount) }),
    );

    expect((await readContext(await createClient({ tasks }))).lapseDayCount).toBe(expected);
  });
});

describe('readAttachedGoalContext', () => {
  const goals = [buildGoal({ title: 'Attached' }), buildGoal({ title: 'Other' })];
  const tasks = [
    ...goals.map(({ id, title }) => buildTask({ goalId: id, title })),
    buildTask({ done: true }),
  ];

  function readAttachedContext({ userId }) {
    return readAttachedGoalContext(server.firestore, {
      userId,
      goalId: goals[0].id,
      now,
      timeZone,
    });
  }

  it('holds only the attached goal and its tasks', async () => {
    expect(await readAttachedContext(await createClient({ goals, tasks }))).toMatchObject({
      goals: [{ title: 'Attached' }],
      openTasks: [{ title: 'Attached' }],
      recentCompletions: [],
    });
  });

  it("is empty for another user's goal", async () => {
    await createClient({ goals, tasks });

    const context = await readAttachedContext(await server.createSignedInClient());

    expect(context).toMatchObject({ goals: [], openTasks: [] });
  });
});
