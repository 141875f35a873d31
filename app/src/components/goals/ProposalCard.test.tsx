import { randomUUID } from 'node:crypto';
import { chatEndpoints, type Proposal, type ProposalRow, type Task } from '@keel/core';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { stubEndpoint } from '../../../testing/api';
import { buildTask, setGoalRecords } from '../../../testing/goals';
import {
  finishTransitions,
  getOpenTaskTitles,
  getRecords,
  pressControl,
  setUpGoalScreenTests,
} from '../../../testing/goalScreens';
import { buildMessage } from '../../../testing/records';
import { renderElement } from '../../../testing/render';
import { proposalStatusResource } from '../../api/proposals';
import { queryClient } from '../../api/queryClient';
import { setReplica } from '../../stores/goals/goalStore';
import { GoalReplica } from '../../stores/goals/replica/GoalReplica';
import { ProposalCard } from './ProposalCard';

setUpGoalScreenTests();

const newGoal = { id: randomUUID(), title: 'Launch the beta', reason: null, targetDate: null };
const plan: Proposal = {
  status: 'pending',
  newGoal,
  rows: ['List people', 'Book calls'].map((title) => ({
    type: 'create_task',
    taskId: randomUUID(),
    goalId: newGoal.id,
    title,
    dueDate: '2027-01-19',
    contextNote: null,
  })),
};

async function renderCard(proposal: Proposal, tasks: Task[] = []) {
  setGoalRecords({ tasks });
  const message = buildMessage({ proposal });
  const setStatus = stubEndpoint(chatEndpoints.setProposalStatus, () => message);
  await renderElement(<ProposalCard message={message} />);
  return { getSentStatuses: () => setStatus.mock.calls.map(([{ status }]) => status) };
}

function buildCompletionProposal(task: Task): Proposal {
  const row: ProposalRow = { type: 'complete_task', taskId: task.id, title: task.title };
  return { status: 'pending', newGoal: null, rows: [row] };
}

it('changes nothing before it is accepted', async () => {
  await renderCard(plan);

  expect(screen.getByText('List people')).toBeOnTheScreen();
  expect(getRecords().getGoal(newGoal.id)).toBeUndefined();
});

it('creates the goal and its tasks, and stores the status', async () => {
  const { getSentStatuses } = await renderCard(plan);

  await pressControl('button', 'Add goal and 2 tasks');

  expect(getOpenTaskTitles(newGoal.id)).toEqual(['List people', 'Book calls']);
  expect(getSentStatuses()).toEqual(['accepted']);
});

it('cannot be accepted again when the server stores it as accepted', async () => {
  await renderCard({ ...plan, status: 'accepted' });

  expect(screen.queryByRole('button')).toBeNull();
});

it('omits a deselected row', async () => {
  await renderCard(plan);

  await pressControl('checkbox', 'List people');
  await pressControl('button', 'Add goal and 1 task');

  expect(getOpenTaskTitles(newGoal.id)).toEqual(['Book calls']);
});

it('creates an edited row', async () => {
  await renderCard(plan);

  await pressControl('button', 'Edit');
  fireEvent.changeText(screen.getByLabelText('Task 2'), 'Book two calls');
  fireEvent.press(screen.getAllByRole('radio', { name: 'Next week' })[1]);
  await pressControl('button', 'Done');
  await pressControl('button', 'Add goal and 2 tasks');

  expect(getRecords().getTask(plan.rows[1].taskId)).toMatchObject({
    title: 'Book two calls',
    dueDate: '2027-01-25',
  });
});

it('keeps the editor open when a title is empty', async () => {
  await renderCard(plan);

  await pressControl('button', 'Edit');
  fireEvent.changeText(screen.getByLabelText('Task 1'), ' ');
  await pressControl('button', 'Done');

  expect(screen.getByText('Give your task a name.')).toBeOnTheScreen();
});

it('removes the created records on Undo', async () => {
  const { getSentStatuses } = await renderCard(plan);
  await pressControl('button', 'Add goal and 2 tasks');

  await pressControl('button', 'Undo these changes');

  expect(getRecords().getGoal(newGoal.id)).toBeUndefined();
  expect(getRecords().getTask(plan.rows[0].taskId)).toBeUndefined();
  expect(getSentStatuses()).toEqual(['accepted', 'pending']);
});

it('accepts offline and sends the status on reconnect', async () => {
  const { getSentStatuses } = await renderCard(plan);
  onlineManager.setOnline(false);
  await pressControl('button', 'Add goal and 2 tasks');
  expect(screen.getByText('Added to your plan')).toBeOnTheScreen();
  expect(getSentStatuses()).toEqual([]);

  onlineManager.setOnline(true);
  await finishTransitions();

  expect(getSentStatuses()).toEqual(['accepted']);
});

it('sends a status that was set offline after a restart', async () => {
  const { getSentStatuses } = await renderCard(plan);
  onlineManager.setOnline(false);
  await pressControl('button', 'Add goal and 2 tasks');
  queryClient.getMutationCache().clear();
  onlineManager.setOnline(true);

  await act(proposalStatusResource.stop);
  await act(proposalStatusResource.start);
  await finishTransitions();

  expect(getSentStatuses()).toEqual(['accepted']);
});

it('does not call a task deleted before the first sync', async () => {
  await renderCard(buildCompletionProposal(buildTask()));

  await act(() => setReplica(new GoalReplica()));

  expect(screen.getByText('Not on this phone yet')).toBeOnTheScreen();
});

it('completes an existing task', async () => {
  const task = buildTask({ title: 'Send the deck' });
  await renderCard(buildCompletionProposal(task), [task]);

  await pressControl('button', 'Mark as done');

  expect(getRecords().getTask(task.id)?.done).toBe(true);
});

it.each([
  ['Already done', { done: true }],
  ['This task was deleted', { deletedAt: '2027-01-18T10:00:00.000Z' }],
])('disables a stale row with the note "%s"', async (expectedNote, overrides) => {
  const task = buildTask(overrides);
  await renderCard(buildCompletionProposal(task), [task]);

  expect(screen.getByText(expectedNote)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox')).toBeDisabled();
  expect(screen.queryByRole('button')).toBeNull();
});
