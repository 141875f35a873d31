import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './Skeleton';

export const OFFLINE_MESSAGE = 'This will load as soon as you’re back online.';

export interface QueryContentProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'fetchStatus'> & { refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the query's data, even when stale; without data, its offline, error or loading state. */
export function QueryContent<Data>({
  query,
  skeleton,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title="Not on this phone yet"
        message={OFFLINE_MESSAGE}
      />
    );
  }
  if (query.error && query.fetchStatus === 'idle') {
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  }
  return skeleton ?? <SkeletonList />;
}
