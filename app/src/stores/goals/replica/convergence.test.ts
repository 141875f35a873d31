import { addCalendarDays, compareByPosition, deriveId, isOpenTask, taskSchema } from '@keel/core';
import { omit, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { FakeSyncServer } from '../../../../testing/FakeSyncServer';
import * as goalEdits from '../edits/goalEdits';
import * as taskEdits from '../edits/taskEdits';
import { GoalReplica } from './GoalReplica';

const TODAY = '2027-01-10';
const HOUR_MS = 3_600_000;

/** Two devices on one fake server, with a network that delays, loses and duplicates messages. */
class Simulation {
  server = new FakeSyncServer(3);
  time = Date.parse(`${TODAY}T12:00:00Z`);
  idCount = 0;
  sentRequests = [];

  constructor(clockSkewsMs) {
    this.devices = clockSkewsMs.map((skewMs) => ({ replica: new GoalReplica(), skewMs }));
  }

  createId = () => deriveId(`${this.idCount++}`);

  edit({ replica, skewMs }, operation) {
    replica.edit(
      { now: new Date(this.time + skewMs), today: TODAY, createId: this.createId },
      operation,
    );
  }

  /** Sends a request or, when one is in flight, receives its response. */
  advanceSync(device) {
    if (device.exchange) {
      device.replica.applySyncResponse(device.exchange.request, device.exchange.response);
      device.exchange = undefined;
      return;
    }
    const request = device.replica.getSyncRequest();
    this.sentRequests.push(request);
    device.exchange = { request, response: this.server.sync(request, new Date(this.time)) };
  }

  syncFully(device) {
    if (device.exchange) this.advanceSync(device);
    let hasMore = true;
    while (hasMore || device.replica.queuedEditCount > 0) {
      this.advanceSync(device);
      hasMore = device.exchange.response.hasMore;
      this.advanceSync(device);
    }
  }

  settle() {
    for (const device of [...this.devices, ...this.devices]) this.syncFully(device);
  }
}

const pickId = (records, seed) => [...records.keys()][seed % records.size] ?? deriveId('unknown');
const pickTaskId = ({ records }, seed) => pickId(records.tasks, seed);
const pickGoalId = ({ records }, seed) => pickId(records.goals, seed);

const EDITS = {
  createGoal: (editor, seed) =>
    goalEdits.createGoal(editor, editor.createId(), { title: `${seed}` }),
  renameGoal: (editor, seed) =>
    goalEdits.updateGoal(editor, pickGoalId(editor, seed), { title: `${seed}` }),
  setGoalStatus: (editor, seed) =>
    goalEdits.setGoalStatus(editor, pickGoalId(editor, seed), seed % 3 ? 'active' : 'done'),
  deleteGoal: (editor, seed) =>
    goalEdits.deleteGoal(editor, pickGoalId(editor, seed), { keepTasks: seed % 3 > 0 }),
  createTask: (editor, seed) =>
    taskEdits.createTask(editor, editor.createId(), {
      title: `${seed}`,
      recurrence: seed % 2 ? { frequency: 'daily' } : null,
    }),
  renameTask: (editor, seed) =>
    taskEdits.updateTask(editor, pickTaskId(editor, seed), { title: `${seed}` }),
  moveTask: (editor, seed) =>
    taskEdits.updateTask(editor, pickTaskId(editor, seed), { goalId: pickGoalId(editor, seed) }),
  rescheduleTask: (editor, seed) =>
    taskEdits.updateTask(editor, pickTaskId(editor, seed), {
      dueDate: addCalendarDays(TODAY, seed % 5),
    }),
  completeTask: (editor, seed) => taskEdits.completeTask(editor, pickTaskId(editor, seed)),
  reopenTask: (editor, seed) => taskEdits.reopenTask(editor, pickTaskId(editor, seed)),
  reorderTask: (editor, seed) => taskEdits.reorderTask(editor, pickTaskId(editor, seed), seed % 3),
  deleteTask: (editor, seed) => taskEdits.deleteTask(editor, pickTaskId(editor, seed)),
};

const NETWORK_EVENTS = {
  advanceSync: (simulation, device) => simulation.advanceSync(device),
  loseResponse: (_simulation, device) => (device.exchange = undefined),
  duplicateRequest({ server, sentRequests, time }, _device, seed) {
    const request = sentRequests[seed % sentRequests.length];
    if (request) server.sync(request, new Date(time));
  },
};

const stepArbitrary = fc.record({
  name: fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(...Object.keys(EDITS)) },
    { weight: 2, arbitrary: fc.constant('advanceSync') },
    { weight: 1, arbitrary: fc.constantFrom('loseResponse', 'duplicateRequest') },
  ),
  deviceIndex: fc.nat(1),
  delayMs: fc.constantFrom(0, 1, 60_000),
  seed: fc.nat(1_000),
});

const clockSkewArbitrary = fc.constantFrom(0, HOUR_MS, -HOUR_MS);

function runSimulation(clockSkewsMs, steps) {
  const simulation = new Simulation(clockSkewsMs);
  for (const { name, deviceIndex, delayMs, seed } of steps) {
    const device = simulation.devices[deviceIndex];
    simulation.time += delayMs;
    if (name in EDITS) simulation.edit(device, (editor) => EDITS[name](editor, seed));
    else NETWORK_EVENTS[name](simulation, device, seed);
  }
  simulation.settle();
  return simulation;
}

function listRecords({ goals, tasks }) {
  const records = sortBy([...goals.values(), ...tasks.values()], ['id']);
  return records.map((record) => omit(record, ['editTimes', 'mutationIds']));
}

describe('two devices', () => {
  it('converge under random edits, delays, lost responses and duplicate requests', () => {
    const skewsArbitrary = fc.tuple(clockSkewArbitrary, clockSkewArbitrary);
    const stepsArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 150, size: 'max' });

    fc.assert(
      fc.property(skewsArbitrary, stepsArbitrary, (clockSkewsMs, steps) => {
        const { server, devices } = runSimulation(clockSkewsMs, steps);

        const expectedTodos = [...server.tasks.values()]
          .filter((task) => isOpenTask(task) && task.goalId === null)
          .map((task) => taskSchema.parse(task))
          .sort(compareByPosition);
        for (const { replica } of devices) {
          expect(listRecords(replica.records)).toEqual(listRecords(server));
          expect(replica.records.getOpenTasks(null)).toEqual(expectedTodos);
        }
      }),
      { seed: 20270110, numRuns: 150 },
    );
  });

  it('create one next occurrence when both complete a repeating task', () => {
    const simulation = new Simulation([0, 0]);
    const taskId = simulation.createId();
    const input = { title: 'Run', recurrence: { frequency: 'daily' } };
    simulation.edit(simulation.devices[0], (editor) => taskEdits.createTask(editor, taskId, input));
    simulation.settle();

    for (const device of simulation.devices) {
      simulation.edit(device, (editor) => taskEdits.completeTask(editor, taskId));
    }
    simulation.settle();

    expect(simulation.devices[0].replica.records.getOpenTasks(null)).toMatchObject([
      { dueDate: '2027-01-11' },
    ]);
  });
});
