import { fireEvent, screen } from '@testing-library/react-native';
import { buildGoal, setGoalRecords } from '../../../testing/goals';
import { getRecords, pressControl, setUpGoalScreenTests } from '../../../testing/goalScreens';
import { renderScreen } from '../../../testing/render';
import { useSessionStore } from '../../stores/sessionStore';
import { GoalEditorScreen } from './GoalEditorScreen';
import { GoalSetupScreen } from './GoalSetupScreen';

setUpGoalScreenTests();
beforeEach(() => setGoalRecords());

const getGoals = () => [...getRecords().goals.values()];

describe('GoalEditorScreen', () => {
  it('creates a goal and opens it', async () => {
    const { navigation } = await renderScreen('GoalEditor', GoalEditorScreen);
    fireEvent.changeText(screen.getByLabelText('Goal'), ' Run a marathon ');
    fireEvent.changeText(screen.getByLabelText('Why it matters'), 'Health');
    await pressControl('radio', 'In 3 months');

    await pressControl('button', 'Save goal');

    expect(getGoals()).toMatchObject([
      { title: 'Run a marathon', reason: 'Health', targetDate: '2027-04-18' },
    ]);
    expect(navigation.getCurrentRoute()?.name).toBe('GoalDetail');
  });

  it('requires a title', async () => {
    await renderScreen('GoalEditor', GoalEditorScreen);

    await pressControl('button', 'Save goal');

    expect(screen.getByText('Give your goal a name.')).toBeOnTheScreen();
    expect(getGoals()).toEqual([]);
  });

  it('refuses a new target date in the past', async () => {
    jest.setSystemTime(new Date('2027-03-01T12:00:00.000Z'));
    setGoalRecords();
    await renderScreen('GoalEditor', GoalEditorScreen);
    fireEvent.changeText(screen.getByLabelText('Goal'), 'Run a marathon');
    await pressControl('radio', 'Pick a date');
    await pressControl('button', 'Confirm picker');

    await pressControl('button', 'Save goal');

    expect(screen.getByText('Pick today or a later date.')).toBeOnTheScreen();
  });

  it('renames a goal whose target date has passed', async () => {
    const goal = buildGoal({ targetDate: '2027-01-01' });
    setGoalRecords({ goals: [goal] });
    await renderScreen('GoalEditor', GoalEditorScreen, { goalId: goal.id });
    fireEvent.changeText(screen.getByLabelText('Goal'), 'Launch version 2');

    await pressControl('button', 'Save goal');

    expect(getGoals()).toMatchObject([{ title: 'Launch version 2', targetDate: '2027-01-01' }]);
  });

  it('keeps the input at the limit of active goals', async () => {
    setGoalRecords({ goals: Array.from({ length: 100 }, () => buildGoal()) });
    await renderScreen('GoalEditor', GoalEditorScreen);
    fireEvent.changeText(screen.getByLabelText('Goal'), 'One more');

    await pressControl('button', 'Save goal');

    expect(screen.getByText(/You can have 100 active goals/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Goal')).toHaveDisplayValue('One more');
  });

  it('asks before discarding input', async () => {
    await renderScreen('GoalEditor', GoalEditorScreen);
    fireEvent.changeText(screen.getByLabelText('Goal'), 'Run a marathon');

    await pressControl('button', 'Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('GoalSetupScreen', () => {
  beforeEach(async () => {
    useSessionStore.setState({ isGoalSetupPending: true });
    await renderScreen('GoalSetup', GoalSetupScreen);
  });

  it('saves one goal and ends the setup, also on a double tap', async () => {
    fireEvent.changeText(screen.getByLabelText('Goal'), 'Run a marathon');

    await pressControl('button', 'Save goal');
    await pressControl('button', 'Save goal');

    expect(getGoals()).toMatchObject([{ title: 'Run a marathon', reason: null, targetDate: null }]);
    expect(useSessionStore.getState().isGoalSetupPending).toBe(false);
  });

  it('ends the setup without a goal on Skip', async () => {
    await pressControl('button', 'Skip');

    expect(getGoals()).toEqual([]);
    expect(useSessionStore.getState().isGoalSetupPending).toBe(false);
  });
});
