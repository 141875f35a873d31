import { accountEndpoints } from '@keel/core';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { FirebaseError } from 'firebase/app';
import { stubEndpoint } from '../../../testing/api';
import { buildAppConfig } from '../../../testing/records';
import { renderScreen } from '../../../testing/render';
import { overrideServices } from '../../../testing/services';
import { signIn } from '../../session/session';
import { WelcomeScreen } from './WelcomeScreen';

jest.mock('../../session/session', () => ({ signIn: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => {}) }));

async function continueWithGoogle(credential: object | null) {
  const requestCredential = jest.fn().mockResolvedValue(credential);
  overrideServices({ identityProviders: { requestCredential } });
  await renderScreen('Welcome', WelcomeScreen);
  await userEvent.press(screen.getByRole('button', { name: 'Continue with Google' }));
  await waitFor(() => expect(requestCredential).toHaveBeenCalledWith('google', 'google-client'));
}

it('says that messages, goals and memory go to an AI service', async () => {
  await renderScreen('Welcome', WelcomeScreen);

  expect(screen.getByText(/AI service processing your messages, goals and memory/)).toBeVisible();
});

it.each([
  ['Terms', 'https://example.com/terms'],
  ['Privacy Policy', 'https://example.com/privacy'],
])('opens the configured %s', async (name, expectedUrl) => {
  await renderScreen('Welcome', WelcomeScreen);

  await userEvent.press(screen.getByRole('link', { name }));

  await waitFor(() => expect(openBrowserAsync).toHaveBeenCalledWith(expectedUrl));
});

it('hides a provider that is not configured', async () => {
  stubEndpoint(accountEndpoints.getAppConfig, () => buildAppConfig({ appleClientId: null }));

  await renderScreen('Welcome', WelcomeScreen);

  await waitFor(() => expect(screen.queryByText('Continue with Apple')).not.toBeOnTheScreen());
  expect(screen.getByText('Continue with Google')).toBeVisible();
});

it('shows no error when the user cancels', async () => {
  await continueWithGoogle(null);

  await waitFor(() => expect(screen.getByLabelText('Continue with email')).toBeEnabled());
  expect(screen.queryByRole('alert')).toBeNull();
  expect(signIn).not.toHaveBeenCalled();
});

it.each([
  ['auth/invalid-credential', 'We couldn’t sign you in. Try again.'],
  ['auth/network-request-failed', 'Can’t reach Keel. Check your connection and try again.'],
  [
    'auth/account-exists-with-different-credential',
    'That address already has a Keel account. Continue with email to open it.',
  ],
])('shows %s inline', async (code, expectedMessage) => {
  jest.mocked(signIn).mockRejectedValueOnce(new FirebaseError(code, ''));

  await continueWithGoogle({});

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});
