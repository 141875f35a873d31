import { accountEndpoints, type AppConfig } from '@keel/core';
import { appConfigQuery } from './account';
import { callApi } from './client';
import { queryClient } from './queryClient';

/** Returns the cached configuration or requests it. Offline it rejects, where a query would pause. */
export async function loadAppConfig(): Promise<AppConfig> {
  const cachedConfig = queryClient.getQueryData(appConfigQuery.queryKey);
  return cachedConfig ?? callApi(accountEndpoints.getAppConfig, {});
}
