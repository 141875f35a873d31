import { accountEndpoints } from '@keel/core';
import { focusManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { stubEndpoint } from '../../testing/api';
import { buildUser } from '../../testing/records';
import { userQuery } from '../api/account';
import { queryClient } from '../api/queryClient';
import { timeZoneResource } from './timeZone';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Asia/Tokyo' }] }));

afterEach(() => timeZoneResource.stop());

it("sends the phone's time zone when the fetched User has another", async () => {
  const updateUser = stubEndpoint(accountEndpoints.updateUser, buildUser);

  await timeZoneResource.start();

  await waitFor(() => expect(updateUser).toHaveBeenCalledWith({ timeZone: 'Asia/Tokyo' }));
});

it('updates the time zone when the app returns to the foreground', async () => {
  queryClient.setQueryData(userQuery.queryKey, buildUser({ timeZone: 'Europe/Lisbon' }));
  stubEndpoint(accountEndpoints.updateUser, buildUser);
  await timeZoneResource.start();

  focusManager.setFocused(true);

  await waitFor(() =>
    expect(queryClient.getQueryData(userQuery.queryKey)?.timeZone).toBe('Asia/Tokyo'),
  );
});
