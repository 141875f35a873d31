import { exportEndpoints, type ExportJob } from '@keel/core';
import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getServices } from '../services/services';
import { callApi } from './client';
import { queryClient } from './queryClient';

const POLL_INTERVAL_MS = 3_000;

function isInProgress(exportJob: ExportJob | null | undefined): boolean {
  if (exportJob?.status === 'ready') return exportJob.emailStatus === 'pending';
  return exportJob?.status === 'queued';
}

const latestExportQuery = queryOptions({
  queryKey: ['latestExport'],
  queryFn: async ({ signal }) =>
    (await callApi(exportEndpoints.getLatestExport, {}, { signal })).exportJob,
  staleTime: 0,
  refetchInterval: ({ state }) => isInProgress(state.data) && POLL_INTERVAL_MS,
});

export function useLatestExport(): UseQueryResult<ExportJob | null> {
  return useQuery(latestExportQuery);
}

export function useCreateExport(): UseMutationResult<ExportJob, Error, void> {
  return useMutation({
    mutationFn: () => callApi(exportEndpoints.createExport, {}),
    onSuccess: (exportJob) => queryClient.setQueryData(latestExportQuery.queryKey, exportJob),
    onError: () => queryClient.invalidateQueries(latestExportQuery),
  });
}

export function useShareExport(): UseMutationResult<void, Error, string> {
  return useMutation({
    async mutationFn(exportId: string) {
      const { url } = await callApi(exportEndpoints.getExportLink, { exportId });
      await getServices().sharing.shareFile({
        fileName: 'keel-export.json',
        mimeType: 'application/json',
        source: { url },
      });
    },
  });
}
