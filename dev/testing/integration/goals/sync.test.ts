import { randomUUID } from 'node:crypto';
import { getUserReference } from '@keel/functions/database/collections';
import { getUsageReference } from '@keel/functions/goals/records';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { buildGoal, buildTask, seedGoals } from '../../goalFixtures';
import { startTestServer } from '../../testServer';
import {
  buildGoalCreation,
  buildGoalUpdate,
  buildTaskCreation,
  buildTaskUpdate,
  syncGoals,
} from './syncClient';

const server = await startTestServer();

const CREATED_AT = '2020-01-10T08:00:00.000Z';

async function createClientWithTask(overrides = {}) {
  const client = await server.createSignedInClient();
  const task = buildTask({ title: 'Original', createdAt: CREATED_AT, ...overrides });
  const { cursors } = await syncGoals(client, [buildTaskCreation(task)]);
  return { client, task, cursors };
}

async function createClientWithUsage(usage) {
  const client = await server.createSignedInClient();
  await getUsageReference(server.firestore, client.userId).set({
    activeGoalCount: 0,
    openTaskCount: 0,
    ...usage,
  });
  return client;
}

describe('change feed', () => {
  it('delivers created records to another device', async () => {
    const client = await server.createSignedInClient();
    const goal = buildGoal({ createdAt: CREATED_AT });
    const task = buildTask({ goalId: goal.id, createdAt: CREATED_AT });
    await syncGoals(client, [buildGoalCreation(goal), buildTaskCreation(task)]);

    expect(await syncGoals(client)).toMatchObject({ goals: [goal], tasks: [task], hasMore: false });
  });

  it('returns nothing when nothing changed after the cursors', async () => {
    const { client, cursors } = await createClientWithTask();

    expect(await syncGoals(client, [], cursors)).toMatchObject({ goals: [], tasks: [], cursors });
  });

  it('delivers an old edit that is committed after the cursor', async () => {
    const { client, task, cursors } = await createClientWithTask();
    await syncGoals(client, [buildTaskUpdate(task.id, { title: 'Renamed' }, CREATED_AT)]);

    expect((await syncGoals(client, [], cursors)).tasks).toMatchObject([{ title: 'Renamed' }]);
  });

  it('delivers a deletion', async () => {
    const { client, task, cursors } = await createClientWithTask();
    await syncGoals(client, [buildTaskUpdate(task.id, { deletedAt: CREATED_AT })]);

    expect((await syncGoals(client, [], cursors)).tasks).toMatchObject([{ deletedAt: CREATED_AT }]);
  });

  it('pages through 520 tasks without a gap', async () => {
    const client = await server.createSignedInClient();
    await seedGoals(server.firestore, client.userId, { tasks: range(520).map(() => buildTask()) });

    const firstPage = await syncGoals(client);
    const secondPage = await syncGoals(client, [], firstPage.cursors);

    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
    expect(new Set([...firstPage.tasks, ...secondPage.tasks].map(({ id }) => id)).size).toBe(520);
  });
});

describe('merging', () => {
  it('answers a losing edit with the winning value', async () => {
    const { client, task } = await createClientWithTask();
    const laterEdit = buildTaskUpdate(task.id, { title: 'Later' }, '2020-01-10T10:00:00.000Z');
    const earlierEdit = buildTaskUpdate(task.id, { title: 'Earlier' }, '2020-01-10T09:00:00.000Z');
    const { cursors } = await syncGoals(client, [laterEdit]);

    expect((await syncGoals(client, [earlierEdit], cursors)).tasks).toMatchObject([
      { title: 'Later' },
    ]);
  });

  it('clamps a future edit time to the server clock', async () => {
    const { client, task } = await createClientWithTask();
    await syncGoals(client, [
      buildTaskUpdate(task.id, { title: 'Future' }, '2099-01-01T00:00:00.000Z'),
    ]);

    const { tasks } = await syncGoals(client, [buildTaskUpdate(task.id, { title: 'Present' })]);

    expect(tasks).toMatchObject([{ title: 'Present' }]);
  });

  it('changes no record on a replay', async () => {
    const client = await server.createSignedInClient();
    const goal = buildGoal();
    const mutations = [buildGoalCreation(goal), buildTaskCreation(buildTask({ goalId: goal.id }))];
    const response = await syncGoals(client, mutations);

    expect(await syncGoals(client, mutations, response.cursors)).toEqual(response);
  });

  it('keeps parallel edits of different fields', async () => {
    const { client, task } = await createClientWithTask();

    await Promise.all([
      syncGoals(client, [buildTaskUpdate(task.id, { title: 'Renamed' })]),
      syncGoals(client, [buildTaskUpdate(task.id, { completedAt: CREATED_AT })]),
    ]);

    expect((await syncGoals(client)).tasks).toMatchObject([{ title: 'Renamed', done: true }]);
  });
});

describe('rejections', () => {
  it('keeps a task whose title ends in half an emoji', async () => {
    const { client } = await createClientWithTask({ title: 'Run \ud83c' });

    expect((await syncGoals(client)).tasks).toMatchObject([{ title: 'Run \ufffd' }]);
  });

  it('reports an invalid mutation by field and applies the next one', async () => {
    const { client, task } = await createClientWithTask();
    const invalidEdit = buildTaskUpdate(task.id, { title: 'x'.repeat(201) });

    const { rejections, tasks } = await syncGoals(client, [
      invalidEdit,
      buildTaskUpdate(task.id, { dueDate: '2027-03-10' }),
    ]);

    expect(rejections).toEqual([
      {
        mutationId: invalidEdit.id,
        code: 'invalid_request',
        message: expect.stringContaining('fields.title'),
      },
    ]);
    expect(tasks).toMatchObject([{ title: 'Original', dueDate: '2027-03-10' }]);
  });

  it('returns the stored record of an invalid mutation, so that the phone can revert', async () => {
    const { client, task, cursors } = await createClientWithTask();

    const { tasks } = await syncGoals(client, [buildTaskUpdate(task.id, { title: ' ' })], cursors);

    expect(tasks).toEqual([task]);
  });

  it('rejects a write to a derived field', async () => {
    const client = await server.createSignedInClient();

    const { rejections } = await syncGoals(client, [
      buildGoalUpdate(randomUUID(), { lastProgressAt: CREATED_AT }),
    ]);

    expect(rejections).toMatchObject([{ code: 'invalid_request' }]);
  });

  it('rejects the 101st active goal and keeps its task as a to-do', async () => {
    const client = await createClientWithUsage({ activeGoalCount: 99 });
    const goals = [buildGoal(), buildGoal()];
    const task = buildTask({ goalId: goals[1].id });

    const response = await syncGoals(client, [
      ...goals.map(buildGoalCreation),
      buildTaskCreation(task),
    ]);

    expect(response).toMatchObject({
      goals: [{ id: goals[0].id }],
      tasks: [{ goalId: null }],
      rejections: [{ code: 'active_goal_limit' }],
    });
  });

  it('rejects a reactivation past 100 active goals', async () => {
    const client = await createClientWithUsage({ activeGoalCount: 100 });
    const goal = buildGoal({ status: 'dropped' });

    const response = await syncGoals(client, [
      buildGoalCreation(goal),
      buildGoalUpdate(goal.id, { status: 'active' }),
    ]);

    expect(response).toMatchObject({
      goals: [{ status: 'dropped' }],
      rejections: [{ code: 'active_goal_limit' }],
    });
  });

  it('rejects the 5,001st open task', async () => {
    const client = await createClientWithUsage({ openTaskCount: 4_999 });
    await syncGoals(client, [buildTaskCreation(buildTask())]);

    const { rejections } = await syncGoals(client, [buildTaskCreation(buildTask())]);

    expect(rejections).toMatchObject([{ code: 'open_task_limit' }]);
  });

  it('accepts a task at the limit after another is completed', async () => {
    const client = await createClientWithUsage({ openTaskCount: 4_999 });
    const task = buildTask();

    const { rejections } = await syncGoals(client, [
      buildTaskCreation(task),
      buildTaskUpdate(task.id, { completedAt: CREATED_AT }),
      buildTaskCreation(buildTask()),
    ]);

    expect(rejections).toEqual([]);
  });

  it('refuses a malformed cursor before applying a mutation', async () => {
    const client = await server.createSignedInClient();

    const request = syncGoals(client, [buildTaskCreation(buildTask())], { tasks: 'yesterday' });

    await expect(request).rejects.toMatchObject({ code: 'invalid_request' });
    expect((await syncGoals(client)).tasks).toEqual([]);
  });
});

describe('ownership', () => {
  it("does not let another user read or write the owner's records", async () => {
    const owner = await server.createSignedInClient();
    const [goal, task] = [
      buildGoal({ createdAt: CREATED_AT }),
      buildTask({ createdAt: CREATED_AT }),
    ];
    await syncGoals(owner, [buildGoalCreation(goal), buildTaskCreation(task)]);
    const otherUser = await server.createSignedInClient();

    const response = await syncGoals(otherUser, [
      buildGoalUpdate(goal.id, { title: 'Changed' }),
      buildTaskUpdate(task.id, { title: 'Changed' }),
    ]);

    expect(response).toMatchObject({
      goals: [],
      tasks: [],
      rejections: [{ code: 'not_found' }, { code: 'not_found' }],
    });
    expect(await syncGoals(owner)).toMatchObject({ goals: [goal], tasks: [task] });
  });

  it('writes nothing for an account that is deleted after authentication', async () => {
    const { userId } = await server.createSignedInClient();
    await getUserReference(server.firestore, userId).update({ deletedAt: CREATED_AT });

    const write = seedGoals(server.firestore, userId, { tasks: [buildTask()] });

    await expect(write).rejects.toMatchObject({ code: 'account_deleted' });
  });
});
