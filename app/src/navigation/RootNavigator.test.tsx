import { act, render, screen } from '@testing-library/react-native';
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
});
