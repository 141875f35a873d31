import { randomUUID } from 'expo-crypto';
import { range } from 'es-toolkit';
import { buildTask, setGoalRecords } from '../../../testing/goals';
import { getReplica, getUnsyncedEditCount, setReplica } from './goalStore';
import { applyProposal, undoProposal } from './proposalActions';
import { GoalReplica } from './replica/GoalReplica';

const messageId = randomUUID();
const newGoal = { id: randomUUID(), title: 'Launch', reason: null, targetDate: null };
const tasks = [buildTask({ title: 'Send the deck' }), buildTask({ dueDate: '2027-01-10' })];
const proposal = {
  newGoal,
  rows: [
    {
      type: 'create_task',
      taskId: randomUUID(),
      goalId: newGoal.id,
      title: 'Choose a price',
      dueDate: null,
      contextNote: null,
    },
    { type: 'complete_task', taskId: tasks[0].id, title: tasks[0].title },
    { type: 'reschedule_task', taskId: tasks[1].id, title: tasks[1].title, dueDate: '2027-01-12' },
  ],
};
const acceptedRecords = [
  { title: 'Launch' },
  { goalId: newGoal.id },
  { done: true },
  { dueDate: '2027-01-12', postponeCount: 1 },
];

function getProposalRecords() {
  const { records } = getReplica();
  return [records.getGoal(newGoal.id), ...proposal.rows.map((row) => records.getTask(row.taskId))];
}

beforeEach(() => setGoalRecords({ tasks }));

describe('applyProposal', () => {
  it('applies the goal and every row', () => {
    applyProposal(messageId, proposal);

    expect(getProposalRecords()).toMatchObject(acceptedRecords);
  });

  it('orders smaller steps before the task that they split', () => {
    const rows = ['Open the deck', 'Fix one slide'].map((title) => ({
      ...proposal.rows[0],
      taskId: randomUUID(),
      goalId: null,
      title,
      splitTaskId: tasks[0].id,
    }));

    applyProposal(messageId, { newGoal: null, rows });

    const openTasks = getReplica().records.getOpenTasks(null);
    expect(openTasks.map((task) => task.title)).toEqual([
      'Open the deck',
      'Fix one slide',
      'Send the deck',
      tasks[1].title,
    ]);
  });

  it('changes nothing more when it is accepted twice', () => {
    applyProposal(messageId, proposal);

    applyProposal(messageId, proposal);

    expect(getUnsyncedEditCount()).toBe(4);
  });

  it('changes nothing when another device has accepted it', () => {
    applyProposal(messageId, proposal);
    const [goal, ...acceptedTasks] = getProposalRecords();
    setGoalRecords({ goals: [goal], tasks: acceptedTasks });

    applyProposal(messageId, proposal);

    expect(getUnsyncedEditCount()).toBe(0);
  });

  it('skips the rows of tasks that no longer exist', () => {
    setGoalRecords();

    applyProposal(messageId, proposal);

    expect(getUnsyncedEditCount()).toBe(2);
  });

  it('applies nothing when it would exceed a limit', () => {
    setGoalRecords({ tasks: range(5_000).map(() => buildTask()) });

    expect(applyProposal(messageId, proposal)).toBe(false);
    expect(getReplica().records.getGoal(newGoal.id)).toBeUndefined();
  });
});

describe('undoProposal', () => {
  it('restores the previous state after a restart', async () => {
    applyProposal(messageId, proposal);
    const replica = new GoalReplica();
    await replica.load();
    setReplica(replica);

    undoProposal(messageId);

    expect(getProposalRecords()).toEqual([undefined, undefined, ...tasks]);
  });

  it('lets the proposal be accepted again', () => {
    applyProposal(messageId, proposal);
    undoProposal(messageId);

    applyProposal(messageId, proposal);

    expect(getProposalRecords()).toMatchObject(acceptedRecords);
  });
});
