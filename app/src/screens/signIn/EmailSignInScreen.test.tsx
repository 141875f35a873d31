import { ApiError, authEndpoints } from '@keel/core';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { stubEndpoint } from '../../../testing/api';
import { renderScreen } from '../../../testing/render';
import { EmailSignInScreen } from './EmailSignInScreen';

async function submitEmail(email: string) {
  const { navigation } = await renderScreen('EmailSignIn', EmailSignInScreen);
  await userEvent.paste(screen.getByLabelText('Email'), email);
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
  return navigation;
}

it('opens code entry with the normalised address', async () => {
  stubEndpoint(authEndpoints.requestSignInCode, () => ({}));

  const navigation = await submitEmail('Ana@Example.com ');

  await waitFor(() =>
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'CodeEntry',
      params: { email: 'ana@example.com' },
    }),
  );
});

it('opens code entry when a code was sent seconds ago', async () => {
  stubEndpoint(authEndpoints.requestSignInCode, () =>
    Promise.reject(new ApiError('code_resend_too_soon', '')),
  );

  const navigation = await submitEmail('ana@example.com');

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('CodeEntry'));
});

it('rejects a malformed address', async () => {
  await submitEmail('ana@example');

  expect(await screen.findByText('Enter an address like name@example.com.')).toBeVisible();
});

it('keeps the address when the server is unreachable', async () => {
  await submitEmail('ana@example.com');

  expect(await screen.findByText(/Can’t reach Keel/)).toBeVisible();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ana@example.com');
});
