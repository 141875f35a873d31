import { templateEndpoints, type Template } from '@keel/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from './client';

export function useTemplates(): UseQueryResult<Template[]> {
  return useQuery({
    queryKey: ['templates'],
    queryFn: async ({ signal }) =>
      (await callApi(templateEndpoints.listTemplates, {}, { signal })).items,
    staleTime: 10 * 60_000,
  });
}
