import { act, render, screen } from '@testing-library/react-native';
import { buildGoal, setGoalRecords } from '../../testing/goals';
import { AppProviders } from '../AppProviders';
import { getServices } from '../services/services';
import { useSessionStore } from '../stores/sessionStore';
import { RootNavigator } from './RootNavigator';

function renderNavigator(session: Partial<ReturnType<typeof useSessionStore.getState>>) {
  useSessionStore.setState({ isGoalSetupPending: false, ...session });
  render(<RootNavigator onReady={jest.fn()} />, { wrapper: AppProviders });
}

beforeEach(() => jest.useFakeTimers());

describe('RootNavigator', () => {
  it('opens Welcome for a guest', async () => {
    renderNavigator({ status: 'signedOut' });

    expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
  });

  it('opens Goal setup while it is pending', async () => {
    renderNavigator({ status: 'signedIn', isGoalSetupPending: true });

    expect(await screen.findByRole('button', { name: 'Skip' })).toBeOnTheScreen();
  });

  it('opens Chats for a signed-in user', async () => {
    renderNavigator({ status: 'signedIn' });

    expect(await screen.findByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
  });

  it('opens the link of a tapped notification', async () => {
    renderNavigator({ status: 'signedIn' });
    await screen.findByRole('heading', { name: 'Chats' });
    const subscribeToTaps = jest.mocked(getServices().notifications.subscribeToTaps);

    act(() => subscribeToTaps.mock.lastCall?.[0]('keel://today'));

    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('opens the goal of the notification that launched the app', async () => {
    const goal = buildGoal({ title: 'Pass Spanish B1' });
    setGoalRecords({ goals: [goal] });
    jest.mocked(getServices().notifications.subscribeToTaps).mockImplementationOnce((onTap) => {
      onTap(`keel://goals/${goal.id}`);
      return jest.fn();
    });

    renderNavigator({ status: 'signedIn' });

    expect(await screen.findByRole('heading', { name: 'Pass Spanish B1' })).toBeOnTheScreen();
  });
});
