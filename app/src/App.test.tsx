import { accountEndpoints, chatEndpoints } from '@keel/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { BackHandler, Keyboard, Linking } from 'react-native';
import { stubEndpoint } from '../testing/api';
import { buildConversation, buildUser } from '../testing/records';
import { createApp } from './createApp';
import { getServices } from './services/services';
import { signIn, signOut } from './session/session';
import { writeStoredSession } from './session/storedSession';
import { useSessionStore } from './stores/sessionStore';
import { setThemePreference } from './theme';

jest.mock('firebase/auth', () => ({ onAuthStateChanged: () => () => {}, signOut: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

const backHandlers: (() => boolean)[] = [];

beforeEach(async () => {
  jest.useFakeTimers();
  useSessionStore.setState(useSessionStore.getInitialState());
  setThemePreference('system');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    backHandlers.unshift(handler);
    return { remove: () => backHandlers.splice(backHandlers.indexOf(handler), 1) };
  });
  stubEndpoint(chatEndpoints.listConversations, () => ({
    items: [buildConversation({ title: 'Launch plan' })],
    nextCursor: null,
  }));
  await writeStoredSession({ userId: 'test-user', isSignedIn: true });
});

afterEach(() => act(signOut));

const finishTransitions = () => act(() => jest.advanceTimersByTimeAsync(1_000));
const queryHeading = (name: string) => screen.queryByRole('heading', { name });

async function launchApp(url: string | null = null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  const App = createApp(getServices());
  await renderAsync(<App />);
  await finishTransitions();
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await finishTransitions();
}

/** Returns false when no handler takes the press, and Android would leave the app. */
async function pressBackButton() {
  const isHandled = await act(async () => backHandlers.some((handler) => handler()));
  await finishTransitions();
  return isHandled;
}

describe('a launch', () => {
  it('replaces the splash screen with the chats of the stored session', async () => {
    await launchApp();

    expect(screen.getByText('Launch plan')).toBeOnTheScreen();
    expect(hideSplashScreen).toHaveBeenCalled();
  });

  it('opens a deep link', async () => {
    await launchApp('keel://settings');

    expect(queryHeading('Settings')).toBeOnTheScreen();
  });

  it('opens Welcome instead of a deep link for a guest', async () => {
    await AsyncStorage.clear();

    await launchApp('keel://settings');

    expect(screen.getByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
  });

  it('opens Chats when every cache is corrupt', async () => {
    const keys = [
      'queries',
      'reminderSettings',
      'goals/metadata',
      'drafts/0',
      'titleIndex/0',
      'unsentProposalStatuses',
    ];
    await AsyncStorage.multiSet(keys.map((key) => [`account/${key}`, '{"trunc']));

    await launchApp();

    expect(screen.getByText('Launch plan')).toBeOnTheScreen();
  });

  it('recovers through "Try again" when the session cannot be read', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('Database is locked'));
    await launchApp();

    await pressButton('Try again');

    expect(await screen.findByText('Launch plan')).toBeOnTheScreen();
  });
});

describe('the back button', () => {
  it('returns from a deep link to Chats', async () => {
    await launchApp('keel://settings');

    await pressBackButton();

    expect(queryHeading('Chats')).toBeOnTheScreen();
  });

  it('closes the drawer before it leaves the app', async () => {
    await launchApp();
    await pressButton('Open menu');

    expect([await pressBackButton(), await pressBackButton()]).toEqual([true, false]);
  });
});

it('opens a deep link that arrives while the app runs', async () => {
  await launchApp('keel://settings');

  act(() => jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url: 'keel://today' }));
  await finishTransitions();

  expect(queryHeading('Today')).toBeOnTheScreen();
});

it('dismisses the keyboard when the menu button opens the drawer', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await launchApp();

  await pressButton('Open menu');

  expect(dismissKeyboard).toHaveBeenCalled();
});

it("applies the theme preference to the system's views", async () => {
  await launchApp();

  await act(async () => setThemePreference('dark'));

  expect(getServices().setColorScheme).toHaveBeenLastCalledWith('dark');
});

it('cancels the reminders on sign-out', async () => {
  await launchApp();

  await act(signOut);

  expect(getServices().notifications.clear).toHaveBeenCalledTimes(1);
});

it("shows none of one account's chats to the next", async () => {
  await launchApp();
  await act(signOut);
  await finishTransitions();
  stubEndpoint(chatEndpoints.listConversations, () => new Promise(() => {}));
  stubEndpoint(accountEndpoints.createUser, () => ({
    user: buildUser({ authId: 'ben' }),
    isNew: false,
  }));

  await act(() => signIn(async () => {}));
  await finishTransitions();

  expect(queryHeading('Chats')).toBeOnTheScreen();
  expect(screen.queryByText('Launch plan')).toBeNull();
});
