import { screen } from '@testing-library/react-native';
import { buildGoal, buildTask, setGoalRecords } from '../../../testing/goals';
import { pressControl, setUpGoalScreenTests } from '../../../testing/goalScreens';
import { renderElement } from '../../../testing/render';
import { GoalsScreen } from './GoalsScreen';

setUpGoalScreenTests();

it('shows the progress, status, target date and next task of a goal', async () => {
  const goal = buildGoal({ targetDate: '2027-02-28', createdAt: '2027-01-01T09:00:00.000Z' });
  const tasks = [
    buildTask({ goalId: goal.id, completedAt: '2027-01-05T09:00:00.000Z' }),
    buildTask({ goalId: goal.id, title: 'Book calls' }),
    buildTask({ goalId: goal.id, title: 'Choose a price' }),
  ];
  setGoalRecords({ goals: [goal], tasks });

  await renderElement(<GoalsScreen />);

  expect(screen.getByRole('button', { name: 'Launch the beta' })).toHaveTextContent(
    /33%.*Drifting.*Due Feb 28.*Next Book calls/,
  );
});

it('shows 0% for a goal without tasks', async () => {
  setGoalRecords({ goals: [buildGoal()] });

  await renderElement(<GoalsScreen />);

  expect(screen.getByText('0%')).toBeOnTheScreen();
});

it('filters by status', async () => {
  setGoalRecords({
    goals: [buildGoal(), buildGoal({ title: 'Learn the banjo', status: 'dropped' })],
  });
  await renderElement(<GoalsScreen />);

  await pressControl('radio', 'Dropped');

  expect(screen.getByText('Learn the banjo')).toBeOnTheScreen();
  expect(screen.queryByText('Launch the beta')).toBeNull();
});

it('invites the user to add a first goal', async () => {
  setGoalRecords();

  await renderElement(<GoalsScreen />);

  expect(screen.getByText('What are you working toward?')).toBeOnTheScreen();
});
