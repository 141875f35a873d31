import { billingEndpoints, type LedgerEntry, type Page } from '@keel/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Billing } from '../services/billing';
import { getServices } from '../services/services';
import { userQuery } from './account';
import { callApi } from './client';
import { usePagedList, type PagedList, type PagedQuery } from './pagedList';
import { queryClient } from './queryClient';

const ledgerList: PagedList<Page<LedgerEntry>> = {
  queryKey: ['ledger'],
  fetchPage: (cursor, signal) =>
    callApi(billingEndpoints.listLedgerEntries, { cursor }, { signal }),
  getSortKey: (entry) => entry.createdAt,
};

export function useLedger(): PagedQuery<Page<LedgerEntry>> {
  // Every message changes the ledger, so each visit starts from a new first page.
  return usePagedList(ledgerList, { gcTime: 0 });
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
