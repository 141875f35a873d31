import type { ReactNode } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { syncGoals, useGoalSyncState } from '../../stores/goals/goalSync';
import { EmptyState } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { SkeletonList } from '../Skeleton';

interface SyncedEmptyStateProps {
  skeletonVariant?: 'row' | 'card';
  children: ReactNode;
}

/** Shows `children` once the first sync has confirmed that a list is empty, and its state before. */
export function SyncedEmptyState({ skeletonVariant, children }: SyncedEmptyStateProps): ReactNode {
  const { status, error } = useGoalSyncState();
  const isOnline = useIsOnline();

  if (status === 'ready') return children;
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title="Not on this phone yet"
        message="Your goals and tasks will appear when you’re back online. Anything you add now is kept."
      />
    );
  }
  if (status === 'error') return <ErrorState error={error} onRetry={() => void syncGoals()} />;
  return <SkeletonList variant={skeletonVariant} count={3} />;
}
