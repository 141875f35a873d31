import { screen } from '@testing-library/react-native';
import { buildGoal, buildTask, setGoalRecords } from '../../../testing/goals';
import { getRecords, pressControl, setUpGoalScreenTests } from '../../../testing/goalScreens';
import { renderScreen } from '../../../testing/render';
import { WeeklyReviewScreen } from './WeeklyReviewScreen';

setUpGoalScreenTests();

const goal = buildGoal();
const overdueTask = buildTask({ goalId: goal.id, dueDate: '2027-01-15' });
const completedTasks = ['11', '12', '17'].map((day) =>
  buildTask({ goalId: goal.id, title: `Step ${day}`, completedAt: `2027-01-${day}T09:00:00.000Z` }),
);

function renderReview(tasks = [overdueTask, ...completedTasks]) {
  setGoalRecords({ goals: [goal], tasks });
  return renderScreen('WeeklyReview', WeeklyReviewScreen);
}

it('shows the completion rate of a goal over the last seven days', async () => {
  await renderReview();

  expect(screen.getByRole('button', { name: '2 done, 1 overdue' })).toHaveTextContent(/67%/);
});

it('reschedules an overdue task', async () => {
  await renderReview();

  await pressControl('button', 'Move to tomorrow');

  expect(getRecords().getTask(overdueTask.id)).toMatchObject({
    dueDate: '2027-01-19',
    postponeCount: 1,
  });
});

it('reverts the postpone count when rescheduling is undone', async () => {
  await renderReview();
  await pressControl('button', 'Move to next week');

  await pressControl('button', 'Undo');

  expect(getRecords().getTask(overdueTask.id)).toMatchObject({
    dueDate: '2027-01-15',
    postponeCount: 0,
  });
});

it('deletes an overdue task', async () => {
  await renderReview();

  await pressControl('button', 'Delete task');

  expect(getRecords().getTask(overdueTask.id)).toBeUndefined();
});

describe('with an overdue repeating task', () => {
  const repeatingTask = {
    ...overdueTask,
    recurrence: { frequency: 'daily' },
    seriesId: overdueTask.id,
  };

  it('names the next date after a skip', async () => {
    await renderReview([repeatingTask]);

    await pressControl('button', 'Skip this time');

    expect(screen.getByText('Skipped. Next: Today')).toBeOnTheScreen();
  });

  it('names the next date after a completion', async () => {
    await renderReview([repeatingTask]);

    await pressControl('checkbox', repeatingTask.title);

    expect(screen.getByText('Done. Next: Tomorrow')).toBeOnTheScreen();
  });
});

it('opens a chat whose draft holds the figures', async () => {
  const { navigation } = await renderReview();

  await pressControl('button', 'Discuss with assistant');

  expect(navigation.getCurrentRoute()?.params).toEqual({
    text: 'Let’s review my week. 2 done, 1 overdue.\n- Launch the beta: 2 done, 1 overdue\nWhat should I change next week?',
  });
});

it('shows the empty state for a week without activity', async () => {
  await renderReview([]);

  expect(screen.getByText('A quiet week')).toBeOnTheScreen();
});
