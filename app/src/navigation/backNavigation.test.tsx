import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { PanGestureHandler } from 'react-native-gesture-handler';
import { AppProviders } from '../AppProviders';
import { useSessionStore } from '../stores/sessionStore';
import { RootNavigator } from './RootNavigator';

beforeEach(() => jest.useFakeTimers());

async function openEmailScreen() {
  useSessionStore.setState({ status: 'signedOut' });
  render(<RootNavigator onReady={jest.fn()} />, { wrapper: AppProviders });
  fireEvent.press(await screen.findByRole('button', { name: 'Continue with email' }));
  await screen.findByRole('button', { name: 'Back' });
}

it('closes the top screen on the system’s back event', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openEmailScreen();

  act(() => void addEventListener.mock.calls.findLast(([, handleBack]) => handleBack()));
  await act(() => jest.advanceTimersByTimeAsync(2_000));

  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

it('enables the swipe-back gesture only on iOS, as Android’s system owns the edge', async () => {
  await openEmailScreen();

  const topScreenGesture = screen.UNSAFE_getAllByType(PanGestureHandler).at(-1);

  expect(topScreenGesture.props.enabled).toBe(Platform.OS === 'ios');
});
