import { accountEndpoints } from '@keel/core';
import { focusManager, QueryObserver } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function/noop';
import { getCalendars } from 'expo-localization';
import { updateCachedUser, userQuery } from '../api/account';
import { callApi } from '../api/client';
import { queryClient } from '../api/queryClient';
import type { AccountResource } from './accountResource';

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/** A failure is ignored, because the next fetch of the User or return to the app tries again. */
function syncTimeZone(): void {
  const user = queryClient.getQueryData(userQuery.queryKey);
  const timeZone = getDeviceTimeZone();
  if (!user || user.timeZone === timeZone) return;
  callApi(accountEndpoints.updateUser, { timeZone }).then(
    () => updateCachedUser({ timeZone }),
    noop,
  );
}

let unsubscribeCallbacks: (() => void)[] = [];

export const timeZoneResource: AccountResource = {
  async start() {
    const userObserver = new QueryObserver(queryClient, {
      ...userQuery,
      notifyOnChangeProps: ['dataUpdatedAt'],
    });
    unsubscribeCallbacks = [
      userObserver.subscribe(syncTimeZone),
      focusManager.subscribe((isFocused) => isFocused && syncTimeZone()),
    ];
  },
  stop() {
    for (const unsubscribe of unsubscribeCallbacks) unsubscribe();
  },
};
