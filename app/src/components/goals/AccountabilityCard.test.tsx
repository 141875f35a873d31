import type { Goal, Task } from '@keel/core';
import { screen } from '@testing-library/react-native';
import { buildGoal, buildTask, setGoalRecords } from '../../../testing/goals';
import { getRecords, pressControl, setUpGoalScreenTests } from '../../../testing/goalScreens';
import { buildMessage } from '../../../testing/records';
import { renderElement } from '../../../testing/render';
import { AccountabilityCard } from './AccountabilityCard';

setUpGoalScreenTests();

const goal = buildGoal({
  reason: 'I want ten paying users.',
  createdAt: '2027-01-10T09:00:00.000Z',
});
const task = buildTask({ goalId: goal.id, title: 'Book calls', postponeCount: 3 });
const onMakeSmaller = jest.fn();

function renderCard(goals: Goal[], tasks: Task[], isReplyDisabled = false) {
  setGoalRecords({ goals, tasks });
  const message = buildMessage({
    driftingGoals: goals.map(({ id }) => ({ goalId: id, reason: 'no_recent_progress' })),
  });
  return renderElement(<AccountabilityCard {...{ message, onMakeSmaller, isReplyDisabled }} />);
}

it('states the idle days, the reason and the postpone count', async () => {
  await renderCard([goal], [task]);

  expect(
    screen.getByText('Nothing finished in 8 days. You said: “I want ten paying users.”'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Moved 3 times')).toBeOnTheScreen();
});

it('states a target date that has passed', async () => {
  await renderCard([{ ...goal, reason: null, targetDate: '2027-01-15' }], [task]);

  expect(screen.getByText('Your Jan 15 target has passed, with 1 task to go.')).toBeOnTheScreen();
});

it('links to the goal', async () => {
  const { navigation } = await renderCard([goal], [task]);

  await pressControl('link', 'Launch the beta');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'GoalDetail',
    params: { goalId: goal.id },
  });
});

it('acknowledges the completion of the next task', async () => {
  await renderCard([goal], [task]);

  await pressControl('checkbox', 'Book calls');

  expect(screen.getByText('Back on track')).toBeOnTheScreen();
  expect(screen.getByText('You finished “Book calls”. Good to have you back.')).toBeOnTheScreen();
});

it('requests smaller steps for the next task', async () => {
  await renderCard([goal], [task]);

  await pressControl('button', 'Make it smaller');

  expect(onMakeSmaller.mock.calls).toEqual([[goal.id, task.id]]);
});

it('disables the request while no reply is possible', async () => {
  await renderCard([goal], [task], true);

  expect(screen.getByRole('button', { name: 'Make it smaller' })).toBeDisabled();
});

it('offers a plan for a goal without tasks', async () => {
  await renderCard([goal], []);

  await pressControl('button', 'Make a plan');

  expect(onMakeSmaller.mock.calls).toEqual([[goal.id, null]]);
});

it('offers to finish a goal whose tasks are all complete', async () => {
  await renderCard(
    [goal],
    [buildTask({ goalId: goal.id, completedAt: '2027-01-10T10:00:00.000Z' })],
  );

  await pressControl('button', 'Finish goal');

  expect(getRecords().getGoal(goal.id)?.status).toBe('done');
  expect(screen.getByText('You did it')).toBeOnTheScreen();
});

it('ends the drift of a passed target date when a new date is set', async () => {
  await renderCard([buildGoal({ id: goal.id, targetDate: '2027-01-15' })], [task]);

  await pressControl('button', 'Change the plan');
  await pressControl('button', 'Pick a new date');
  await pressControl('radio', 'In a month');

  expect(getRecords().getGoal(goal.id)?.targetDate).toBe('2027-02-18');
  expect(screen.getByText('Your plan is up to date again.')).toBeOnTheScreen();
});

it('drops the goal', async () => {
  await renderCard([goal], [task]);

  await pressControl('button', 'Change the plan');
  await pressControl('button', /Drop goal/);

  expect(screen.getByText(/You dropped this goal/)).toBeOnTheScreen();
});

it('shows several goals under one heading, three at first', async () => {
  const goals = ['A', 'B', 'C', 'D'].map((title) =>
    buildGoal({ title, createdAt: goal.createdAt }),
  );
  await renderCard(goals, []);
  expect(screen.getAllByRole('link')).toHaveLength(3);

  await pressControl('button', 'Show 1 more goal');

  expect(screen.getAllByRole('link')).toHaveLength(4);
  expect(screen.getAllByText('You’re drifting')).toHaveLength(1);
});

it('renders nothing for a deleted goal', async () => {
  await renderCard([{ ...goal, deletedAt: '2027-01-18T10:00:00.000Z' }], []);

  expect(screen.queryByLabelText('Goal check-in')).toBeNull();
});
