import { accountEndpoints, ApiError } from '@keel/core';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { stubEndpoint } from '../../../testing/api';
import { buildUser } from '../../../testing/records';
import { renderScreen } from '../../../testing/render';
import { signOut } from '../../session/session';
import { getUnsyncedEditCount } from '../../stores/goals/goalStore';
import { useThemeStore } from '../../theme';
import { SettingsScreen } from './SettingsScreen';

jest.mock('../../session/session', () => ({ signOut: jest.fn(async () => {}) }));
jest.mock('../../stores/goals/goalStore', () => ({ getUnsyncedEditCount: jest.fn() }));

const renderSettings = () => renderScreen('Settings', SettingsScreen);

async function pressText(text: string) {
  await userEvent.press(await screen.findByText(text));
}

async function saveName(name: string) {
  await pressText('Add your name');
  await userEvent.paste(await screen.findByLabelText('Name'), name);
  await pressText('Save');
}

describe('profile', () => {
  it('saves the trimmed name', async () => {
    const updateUser = stubEndpoint(accountEndpoints.updateUser, buildUser);
    await renderSettings();

    await saveName(' Ana ');

    await waitFor(() => expect(updateUser).toHaveBeenCalledWith({ displayName: 'Ana' }));
    expect(await screen.findByText('Ana')).toBeOnTheScreen();
  });

  it('names the length limit', async () => {
    await renderSettings();

    await saveName('a'.repeat(61));

    expect(await screen.findByText('Keep your name to 60 characters.')).toBeOnTheScreen();
  });

  it('keeps the typed name when saving fails', async () => {
    await renderSettings();

    await saveName('Ana');

    expect(await screen.findByText(/Can’t reach Keel/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana');
  });
});

describe('preferences', () => {
  it('reverts the default persona when saving fails', async () => {
    await renderSettings();
    await pressText('Companion');

    await pressText('Brutally Honest');

    expect(await screen.findByText(/Can’t reach Keel/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /Default persona/ })).toHaveTextContent(
      /Companion/,
    );
  });

  it('stores the theme', async () => {
    await renderSettings();
    await pressText('Theme');

    await pressText('Dark');

    await waitFor(() => expect(useThemeStore.getState().preference).toBe('dark'));
  });
});

it.each([
  ['Reminders', 'ReminderSettings'],
  ['Credits & plan', 'Credits'],
  ['Export your data', 'DataExport'],
  ['Delete account', 'DeleteAccount'],
])('navigates from %s to %s', async (title, expectedRouteName) => {
  const { navigation } = await renderSettings();

  await pressText(title);

  expect(navigation.getCurrentRoute()?.name).toBe(expectedRouteName);
});

describe('signing out', () => {
  it('needs no confirmation when every edit is synced', async () => {
    jest.mocked(getUnsyncedEditCount).mockReturnValue(0);
    await renderSettings();

    await pressText('Sign out');

    expect(signOut).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['Stay signed in', 0],
    ['Sign out anyway', 1],
  ])('asks first when edits are unsynced and follows "%s"', async (choice, expectedCallCount) => {
    jest.mocked(getUnsyncedEditCount).mockReturnValue(2);
    await renderSettings();
    await pressText('Sign out');

    await pressText(choice);

    expect(signOut).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('is available when the User cannot be loaded', async () => {
    stubEndpoint(accountEndpoints.getUser, () => Promise.reject(new ApiError('internal', '')));

    await renderSettings();

    expect(await screen.findByText('Retry')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign out' })).toBeEnabled();
  });
});
