import { ApiError, authEndpoints, type ErrorCode } from '@keel/core';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { stubEndpoint } from '../../../testing/api';
import { renderScreen } from '../../../testing/render';
import { signIn } from '../../session/session';
import { CodeEntryScreen } from './CodeEntryScreen';

jest.mock('../../session/session', () => ({ signIn: jest.fn() }));

const email = 'ana@example.com';
const getCodeInput = () => screen.getByLabelText('Code');
const changeText = (text: string) => fireEventAsync.changeText(getCodeInput(), text);

function stubVerification(errorCode?: ErrorCode) {
  return stubEndpoint(authEndpoints.verifySignInCode, () => {
    if (errorCode) throw new ApiError(errorCode, '');
    return { customToken: 'token' };
  });
}

beforeEach(async () => {
  jest.useFakeTimers();
  await renderScreen('CodeEntry', CodeEntryScreen, { email });
});

afterEach(() => jest.useRealTimers());

it('offers one-time-code autofill', () => {
  expect(getCodeInput()).toHaveProp('autoComplete', 'one-time-code');
});

it.each(['123456', ' 123 456 ', '１２３４５６'])('signs in when %j is pasted', async (text) => {
  const verifyCode = stubVerification();

  await changeText(text);

  await waitFor(() => expect(signIn).toHaveBeenCalledTimes(1));
  expect(verifyCode).toHaveBeenCalledWith({ email, code: '123456' });
});

it('replaces typed digits with a pasted code', async () => {
  const verifyCode = stubVerification();
  await changeText('99');

  await changeText('99123456');

  await waitFor(() => expect(verifyCode).toHaveBeenCalledWith({ email, code: '123456' }));
});

it.each([
  ['code_incorrect', 'That code isn’t right. Check the email and try again.'],
  ['code_expired', 'That code has expired. Ask for a new one.'],
  ['network_unreachable', 'Can’t reach Keel. Check your connection and try again.'],
] as const)('shows %s inline without signing in', async (errorCode, expectedMessage) => {
  stubVerification(errorCode);

  await changeText('123456');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  expect(signIn).not.toHaveBeenCalled();
});

it('retries a failed sign-in without verifying the used code again', async () => {
  const verifyCode = stubVerification();
  jest.mocked(signIn).mockRejectedValueOnce(new ApiError('network_unreachable', ''));
  await changeText('123456');
  await screen.findByRole('alert');

  await fireEventAsync.press(screen.getByRole('button', { name: 'Sign in' }));

  await waitFor(() => expect(signIn).toHaveBeenCalledTimes(2));
  expect(verifyCode).toHaveBeenCalledTimes(1);
});

it('counts down before offering a new code', async () => {
  await act(() => jest.advanceTimersByTimeAsync(29_000));

  expect(screen.getByText('You can ask for a new code in 0:01')).toBeVisible();
});

it('sends a new code after 30 seconds and restarts the countdown', async () => {
  const requestCode = stubEndpoint(authEndpoints.requestSignInCode, () => ({}));
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  await fireEventAsync.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText('You can ask for a new code in 0:30')).toBeVisible();
  expect(requestCode).toHaveBeenCalledWith({ email });
});
