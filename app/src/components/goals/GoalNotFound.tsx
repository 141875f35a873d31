import type { ReactElement } from 'react';
import { NotFoundState } from '../NotFoundState';
import { PlaceholderScreen } from '../PlaceholderScreen';
import { SyncedEmptyState } from './SyncedEmptyState';

/** The screen of a goal that is deleted, or not yet synced to this phone. */
export function GoalNotFound(): ReactElement {
  return (
    <PlaceholderScreen>
      <SyncedEmptyState skeletonVariant="card">
        <NotFoundState icon="flag-outline" title="This goal is gone" />
      </SyncedEmptyState>
    </PlaceholderScreen>
  );
}
