import { billingEndpoints, type LedgerEntry, type Page } from '@keel/core';
import {
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { Billing } from '../services/billing';
import { getServices } from '../services/services';
import { userQuery } from './account';
import { callApi } from './client';
import { queryClient } from './queryClient';

export function useLedger(): UseInfiniteQueryResult<InfiniteData<Page<LedgerEntry>>> {
  return useInfiniteQuery({
    queryKey: ['ledger'],
    queryFn: ({ pageParam, signal }) =>
      callApi(billingEndpoints.listLedgerEntries, { cursor: pageParam }, { signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    // Every message changes the ledger, so each visit starts from a new first page.
    gcTime: 0,
  });
}

/** Runs a `Billing` method, and then reloads the User, whose plan and balance it may change. */
export function useBillingAction<Result>(
  runAction: (billing: Billing) => Promise<Result>,
): UseMutationResult<Result, Error, void> {
  return useMutation({
    mutationFn: () => runAction(getServices().billing),
    onSettled: () => queryClient.invalidateQueries(userQuery),
  });
}
