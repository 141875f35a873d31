import { QueryClient } from '@tanstack/react-query';
import { isTransientError } from './client';

const MAX_RETRY_COUNT = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      // Garbage collection would also remove a query from the phone's persisted cache.
      gcTime: Infinity,
      retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isTransientError(error),
    },
    // A paused mutation would look like a hang; offline, it fails at once with its cause.
    mutations: { networkMode: 'always' },
  },
});
