import { accountEndpoints, type AppConfig, type User } from '@keel/core';
import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { pickBy } from 'es-toolkit/object/pickBy';
import type { z } from 'zod';
import { callApi } from './client';
import { queryClient } from './queryClient';

export type UserChanges = z.input<typeof accountEndpoints.updateUser.request>;

export const userQuery = queryOptions({
  queryKey: ['user'],
  queryFn: ({ signal }) => callApi(accountEndpoints.getUser, {}, { signal }),
});

export const appConfigQuery = queryOptions({
  queryKey: ['appConfig'],
  queryFn: ({ signal }) => callApi(accountEndpoints.getAppConfig, {}, { signal }),
  staleTime: 10 * 60_000,
});

export function useUser(): UseQueryResult<User> {
  return useQuery(userQuery);
}

export function useAppConfig(): UseQueryResult<AppConfig> {
  return useQuery(appConfigQuery);
}

export function updateCachedUser(changes: Partial<User>): void {
  queryClient.setQueryData(userQuery.queryKey, (user) => user && { ...user, ...changes });
}

/** Applies the changes at once, and reverts them if the request fails. */
export function useUpdateUser(): UseMutationResult<User, Error, UserChanges> {
  return useMutation({
    mutationFn: (changes: UserChanges) => callApi(accountEndpoints.updateUser, changes),
    async onMutate(changes) {
      await queryClient.cancelQueries(userQuery);
      const previousUser = queryClient.getQueryData(userQuery.queryKey);
      updateCachedUser(changes);
      return previousUser;
    },
    onSuccess: (user) => updateCachedUser(user),
    // The other fields, such as the balance, may have changed during the request.
    onError: (_error, changes, previousUser) =>
      updateCachedUser(pickBy({ ...previousUser }, (_value, name) => name in changes)),
  });
}
