import type { Goal, Task } from '@keel/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { buildGoal, buildTask, setGoalRecords } from '../../../testing/goals';
import {
  getOpenTaskTitles,
  getRecords,
  pressControl,
  setUpGoalScreenTests,
} from '../../../testing/goalScreens';
import { renderScreen } from '../../../testing/render';
import { GoalDetailScreen } from './GoalDetailScreen';

setUpGoalScreenTests();

const goal = buildGoal({ createdAt: '2027-01-07T09:00:00.000Z', targetDate: '2027-01-20' });
const openTasks = ['Book calls', 'Choose a price'].map((title) =>
  buildTask({ goalId: goal.id, title }),
);
const completedTasks = ['08', '12', '15'].map((day) =>
  buildTask({ goalId: goal.id, title: `Step ${day}`, completedAt: `2027-01-${day}T09:00:00.000Z` }),
);

function renderGoal(tasks: Task[], overrides: Partial<Goal> = {}) {
  setGoalRecords({ goals: [{ ...goal, ...overrides }], tasks });
  return renderScreen('GoalDetail', GoalDetailScreen, { goalId: goal.id });
}

async function selectMenuItem(name: RegExp) {
  await pressControl('button', 'Goal options');
  await pressControl('button', name);
}

it('updates the progress and plays a haptic when a task is completed', async () => {
  await renderGoal(openTasks);

  await pressControl('checkbox', 'Book calls');

  expect(screen.getByText('50%')).toBeOnTheScreen();
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

it('reopens a completed task on Undo', async () => {
  await renderGoal(openTasks);
  await pressControl('checkbox', 'Book calls');

  await pressControl('button', 'Undo');

  expect(getOpenTaskTitles(goal.id)).toEqual(['Book calls', 'Choose a price']);
});

it('hides completed tasks until they are expanded', async () => {
  await renderGoal([...openTasks, ...completedTasks]);
  expect(screen.queryByText('Step 15')).toBeNull();

  await pressControl('button', '3 done');

  expect(screen.getByRole('checkbox', { name: 'Step 15' })).toBeChecked();
});

it('shows a late forecast with the status Behind', async () => {
  await renderGoal([...openTasks, ...completedTasks]);

  expect(screen.getByText('At this pace you finish about 6 days late.')).toBeOnTheScreen();
  expect(screen.getByText('Behind')).toBeOnTheScreen();
});

it('shows the remaining days instead of a forecast without enough history', async () => {
  await renderGoal([...openTasks, completedTasks[2]]);

  expect(screen.getByText('2 days until your target date.')).toBeOnTheScreen();
});

it('does not promise an early finish for a drifting goal', async () => {
  const earlyTasks = ['07', '08', '09'].map((day) =>
    buildTask({ goalId: goal.id, completedAt: `2027-01-${day}T09:00:00.000Z` }),
  );

  await renderGoal([...openTasks, ...earlyTasks], { targetDate: '2027-06-01' });

  expect(screen.getByText(/^Nothing finished lately/)).toBeOnTheScreen();
});

it('reorders a task with an accessibility action', async () => {
  await renderGoal(openTasks);

  fireEvent(screen.getByRole('button', { name: 'Choose a price' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });

  expect(getOpenTaskTitles(goal.id)).toEqual(['Choose a price', 'Book calls']);
});

it('opens a new chat with the goal attached', async () => {
  const { navigation } = await renderGoal([]);

  await pressControl('button', 'Discuss with assistant');

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Chat', params: { goalId: goal.id } });
});

it('celebrates a finished goal', async () => {
  await renderGoal([...openTasks, ...completedTasks]);

  await selectMenuItem(/Finish goal/);

  expect(getRecords().getGoal(goal.id)?.status).toBe('done');
  expect(screen.getByText('3 tasks done in 12 days.')).toBeOnTheScreen();
});

it('reactivates a dropped goal', async () => {
  await renderGoal(openTasks, { status: 'dropped' });

  await selectMenuItem(/Make active again/);

  expect(screen.getByText('On track')).toBeOnTheScreen();
});

it.each([
  ['Delete goal, keep tasks', ['Book calls', 'Choose a price']],
  ['Delete goal and tasks', []],
])('deletes the goal with "%s"', async (buttonLabel, expectedTitles) => {
  const { navigation } = await renderGoal(openTasks);

  await selectMenuItem(/Delete goal/);
  await pressControl('button', buttonLabel);

  expect(getRecords().getGoal(goal.id)).toBeUndefined();
  expect(getOpenTaskTitles(null)).toEqual(expectedTitles);
  expect(navigation.getCurrentRoute()?.name).toBe('Home');
});

it('explains a goal that no longer exists', async () => {
  await renderGoal([], { deletedAt: '2027-01-18T09:00:00.000Z' });

  expect(screen.getByText('This goal is gone')).toBeOnTheScreen();
});
