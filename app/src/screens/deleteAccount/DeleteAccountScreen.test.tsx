import { accountEndpoints, ApiError, deletionEndpoints } from '@keel/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { stubEndpoint } from '../../../testing/api';
import { buildUser } from '../../../testing/records';
import { renderScreen } from '../../../testing/render';
import { DeleteAccountScreen } from './DeleteAccountScreen';

describe('DeleteAccountScreen', () => {
  it('disables deletion while Pro renews', async () => {
    stubEndpoint(accountEndpoints.getUser, () => buildUser({ plan: 'pro' }));

    await renderScreen('DeleteAccount', DeleteAccountScreen);

    await screen.findByRole('button', { name: 'Manage plan' });
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it('shows the cause when the deletion fails', async () => {
    stubEndpoint(deletionEndpoints.deleteAccount, () => {
      throw new ApiError('network_unreachable', 'No response');
    });
    await renderScreen('DeleteAccount', DeleteAccountScreen);

    fireEvent.press(screen.getByRole('button', { name: 'Delete my account' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Delete forever' }));

    expect(await screen.findByText(/Can’t reach Keel/)).toBeOnTheScreen();
  });
});
