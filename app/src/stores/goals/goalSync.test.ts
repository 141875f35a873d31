import { ApiError, goalEndpoints } from '@keel/core';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { buildTaskCreation } from '../../../../core/testing/goalRecords';
import { stubEndpoint } from '../../../testing/api';
import { FakeSyncServer } from '../../../testing/FakeSyncServer';
import { buildTask } from '../../../testing/goals';
import { useToastStore } from '../../components/toastStore';
import { accountStorage } from '../../storage/accountStorage';
import { goalResource } from './goalResource';
import { getReplica, getUnsyncedEditCount } from './goalStore';
import { syncGoals, useGoalSyncState } from './goalSync';
import { addTask, completeTask } from './taskActions';

let server;
let syncHandler;

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getServerTitles = () => [...server.tasks.values()].map((task) => task.title);
const getOpenTitles = () =>
  getReplica()
    .records.getOpenTasks(null)
    .map((task) => task.title);

function addTaskOnServer(title) {
  const task = buildTask({ title });
  server.sync({ mutations: [buildTaskCreation(task)], cursors: {} });
  return task;
}

async function startStore() {
  await goalResource.start();
  await advanceTime(0);
}

/** Holds the next response, which the server has already read, until the returned function runs. */
function holdNextResponse() {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  syncHandler.mockImplementationOnce((request) => {
    const response = server.sync(request);
    return released.then(() => response);
  });
  return release;
}

function throwUnavailable() {
  throw new ApiError('service_unavailable', 'Unavailable');
}

beforeEach(() => {
  jest.useFakeTimers();
  server = new FakeSyncServer(2);
  syncHandler = stubEndpoint(goalEndpoints.syncGoals, (request) => server.sync(request));
});
afterEach(() => {
  act(() => goalResource.stop());
  jest.useRealTimers();
});

describe('the first sync', () => {
  it('downloads every page', async () => {
    for (const title of ['A', 'B', 'C']) addTaskOnServer(title);

    await startStore();

    expect(getOpenTitles()).toEqual(['A', 'B', 'C']);
  });

  it('has the status loading until it finishes', async () => {
    const release = holdNextResponse();
    await startStore();
    const { result } = renderHook(useGoalSyncState);
    expect(result.current.status).toBe('loading');

    release();
    await advanceTime(0);

    expect(result.current.status).toBe('ready');
  });

  it('has the status error while offline', async () => {
    onlineManager.setOnline(false);

    await startStore();

    expect(renderHook(useGoalSyncState).result.current).toMatchObject({
      status: 'error',
      error: { code: 'network_unreachable' },
    });
  });
});

describe('after the first sync', () => {
  beforeEach(startStore);

  it('sends an edit', async () => {
    addTask({ title: 'A' });

    await advanceTime(300);

    expect([getServerTitles(), getUnsyncedEditCount()]).toEqual([['A'], 0]);
  });

  it('sends a queue that is longer than one request', async () => {
    for (const index of range(150)) addTask({ title: `${index}` });

    await syncGoals();

    expect(server.tasks.size).toBe(150);
  });

  it('sends an offline edit after a restart and a reconnect', async () => {
    onlineManager.setOnline(false);
    addTask({ title: 'A' });
    goalResource.stop();
    await startStore();
    expect(getServerTitles()).toEqual([]);

    onlineManager.setOnline(true);
    await advanceTime(0);

    expect(getServerTitles()).toEqual(['A']);
  });

  it('has the status ready on a cold start offline', async () => {
    goalResource.stop();
    onlineManager.setOnline(false);

    await startStore();

    expect(renderHook(useGoalSyncState).result.current.status).toBe('ready');
  });

  it('fetches when the app returns to the foreground', async () => {
    focusManager.setFocused(false);
    addTaskOnServer('A');

    focusManager.setFocused(true);
    await advanceTime(0);

    expect(getOpenTitles()).toEqual(['A']);
  });

  it('keeps a completion made while a fetch is pending', async () => {
    const task = addTaskOnServer('A');
    await syncGoals();
    server.sync({ mutations: [buildTaskCreation(task)], cursors: {} });
    const release = holdNextResponse();
    syncHandler.mockImplementationOnce(throwUnavailable);
    const sync = syncGoals();
    await advanceTime(0);

    completeTask(task.id);
    release();
    await sync;

    expect(getReplica().records.getTask(task.id).done).toBe(true);
  });

  it('retries with an increasing delay', async () => {
    syncHandler.mockClear().mockImplementation(throwUnavailable);
    await syncGoals();

    await advanceTime(14_000);

    // The delays are 1–2, 2–4 and 4–8 seconds, and the next one is at least 8.
    expect(syncHandler).toHaveBeenCalledTimes(4);
  });

  it('keeps the queue when the token is rejected', async () => {
    syncHandler.mockImplementation(() => {
      throw new ApiError('unauthenticated', 'Expired');
    });
    addTask({ title: 'A' });

    await syncGoals();

    expect(getUnsyncedEditCount()).toBe(1);
  });

  it('reverts and reports a rejected edit, and applies the next', async () => {
    syncHandler.mockImplementationOnce(({ mutations: [first, ...mutations], cursors }) => ({
      ...server.sync({ mutations, cursors }),
      rejections: [{ mutationId: first.id, code: 'open_task_limit', message: 'Limit' }],
    }));
    addTask({ title: 'Rejected' });
    addTask({ title: 'Accepted' });

    await syncGoals();

    expect(getOpenTitles()).toEqual(['Accepted']);
    expect(useToastStore.getState().toast.message).toBe(
      '1 change couldn’t be saved. You can have 5,000 open tasks. Finish or delete some first.',
    );
  });

  it('stores nothing from a response that arrives after sign-out', async () => {
    addTaskOnServer('A');
    const release = holdNextResponse();
    const sync = syncGoals();
    await advanceTime(0);
    goalResource.stop();
    await accountStorage.clear();

    release();
    await sync;

    expect([getOpenTitles(), await accountStorage.getItem('goals/metadata')]).toEqual([[], null]);
  });
});
