import { accountEndpoints } from '@keel/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { stubEndpoint } from '../../../testing/api';
import { buildAppConfig, buildUser } from '../../../testing/records';
import { renderScreen } from '../../../testing/render';
import { overrideServices } from '../../../testing/services';
import { CreditsScreen } from './CreditsScreen';

describe('CreditsScreen', () => {
  it('shows the costs from the server’s configuration', async () => {
    const creditCosts = { ...buildAppConfig().creditCosts, video: 77 };
    stubEndpoint(accountEndpoints.getAppConfig, () => buildAppConfig({ creditCosts }));

    await renderScreen('Credits', CreditsScreen);

    expect(await screen.findByText('77')).toBeOnTheScreen();
  });

  it.each(['refused', 'timeout'])('says that the plan is unchanged after %s', async (outcome) => {
    overrideServices({ billing: { purchase: async () => outcome } });
    await renderScreen('Credits', CreditsScreen);

    fireEvent.press(await screen.findByRole('button', { name: 'Upgrade to Pro' }));

    expect(await screen.findByText(/plan hasn’t changed/)).toBeOnTheScreen();
  });

  it('offers no upgrade on a platform without checkout', async () => {
    stubEndpoint(accountEndpoints.getAppConfig, () => buildAppConfig({ checkoutPlatforms: [] }));

    await renderScreen('Credits', CreditsScreen);

    expect(await screen.findByText('Pro can’t be bought on this device yet.')).toBeOnTheScreen();
  });

  it('shows the end date of a cancelled plan', async () => {
    const plan = { plan: 'pro', planCancelled: true, planRenewsAt: '2027-02-09T12:00:00.000Z' };
    stubEndpoint(accountEndpoints.getUser, () => buildUser(plan));

    await renderScreen('Credits', CreditsScreen);

    expect(await screen.findByText(/Pro ends on Feb 9, 2027/)).toBeOnTheScreen();
  });
});
