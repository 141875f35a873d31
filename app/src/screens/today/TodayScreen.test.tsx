import { ApiError } from '@keel/core';
import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildGoal, buildTask, setGoalRecords } from '../../../testing/goals';
import { getRecords, pressControl, setUpGoalScreenTests } from '../../../testing/goalScreens';
import { renderElement } from '../../../testing/render';
import { TodaySummaryCard } from '../../components/goals/TodaySummaryCard';
import { setReplica, useGoalStore } from '../../stores/goals/goalStore';
import { GoalReplica } from '../../stores/goals/replica/GoalReplica';
import { TodayScreen } from './TodayScreen';

setUpGoalScreenTests();

const goal = buildGoal({ createdAt: '2027-01-01T09:00:00.000Z' });
const tasks = [
  buildTask({ title: 'Book calls', goalId: goal.id, dueDate: '2027-01-15', postponeCount: 3 }),
  buildTask({ title: 'Run 5 km', dueDate: '2027-01-18' }),
  buildTask({ title: 'Send the invoice', completedAt: '2027-01-18T08:40:00.000Z' }),
  buildTask({ title: 'Pay rent', completedAt: '2027-01-13T08:40:00.000Z' }),
  buildTask({ title: 'Choose a price', dueDate: '2027-01-29' }),
  buildTask({ title: 'Read a book' }),
];

function getVisibleTitles() {
  return screen.getAllByRole('checkbox').map((checkbox) => checkbox.props.accessibilityLabel);
}

describe('with tasks', () => {
  beforeEach(async () => {
    setGoalRecords({ goals: [goal], tasks });
    await renderElement(<TodayScreen />);
  });

  it('lists overdue, due and completed tasks in that order', () => {
    expect(getVisibleTitles()).toEqual(['Book calls', 'Run 5 km', 'Send the invoice']);
  });

  it('shows the due date, goal and postpone count of an overdue task', () => {
    expect(screen.getByText('Friday · Launch the beta')).toBeOnTheScreen();
    expect(screen.getByText('Moved 3×')).toBeOnTheScreen();
  });

  it('describes the last seven days to a screen reader', () => {
    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Tasks done each day: Tuesday 0, Wednesday 1, Thursday 0, Friday 0, Saturday 0, Sunday 0, Monday 1',
    );
  });

  it('counts a completed task in the week', async () => {
    await pressControl('checkbox', 'Run 5 km');

    expect(screen.getByText('3 done in the last week')).toBeOnTheScreen();
  });

  it.each([
    ['Upcoming', 'Choose a price'],
    ['Anytime', 'Read a book'],
  ])('filters the %s view', async (viewName, expectedTitle) => {
    await pressControl('radio', viewName);

    expect(getVisibleTitles()).toEqual([expectedTitle]);
  });

  it('dates a new task today', async () => {
    await pressControl('button', 'Add task');
    fireEvent.changeText(screen.getByLabelText('Task'), 'Buy milk');

    await pressControl('button', /^Add$/);

    expect(getRecords().getOpenTasks(null).at(-1)).toMatchObject({
      title: 'Buy milk',
      dueDate: '2027-01-18',
    });
  });
});

it('reschedules every overdue task at once', async () => {
  const dueDates = ['2027-01-04', '2027-01-15', '2027-01-18'];
  setGoalRecords({ tasks: dueDates.map((dueDate) => buildTask({ dueDate })) });
  await renderElement(<TodayScreen />);

  await pressControl('button', 'Reschedule');
  await pressControl('button', /^Tomorrow/);

  const openTasks = getRecords().getOpenTasks(null);
  expect(openTasks.map((task) => task.dueDate)).toEqual(['2027-01-19', '2027-01-19', '2027-01-18']);
});

describe('without tasks', () => {
  it('shows the empty state after the first sync', async () => {
    setGoalRecords();
    await renderElement(<TodayScreen />);

    expect(screen.getByText('Nothing due today')).toBeOnTheScreen();
  });

  it('shows a skeleton before the first sync', async () => {
    setReplica(new GoalReplica());
    await renderElement(<TodayScreen />);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('offers Retry when the first sync fails', async () => {
    setReplica(new GoalReplica());
    useGoalStore.setState({ syncError: new ApiError('internal', 'Test failure') });
    await renderElement(<TodayScreen />);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('explains the missing data offline before the first sync', async () => {
    setReplica(new GoalReplica());
    onlineManager.setOnline(false);
    await renderElement(<TodayScreen />);

    expect(screen.getByText('Not on this phone yet')).toBeOnTheScreen();
  });
});

describe('summary card', () => {
  it('counts overdue and due tasks, and names the drifting goal', async () => {
    setGoalRecords({ goals: [goal], tasks });
    await renderElement(<TodaySummaryCard />);

    expect(screen.getByText('2 tasks today')).toBeOnTheScreen();
    expect(screen.getByText('Launch the beta needs attention')).toBeOnTheScreen();
  });

  it('renders nothing on an empty day', async () => {
    setGoalRecords();
    await renderElement(<TodaySummaryCard />);

    expect(screen.queryByRole('button')).toBeNull();
  });
});
