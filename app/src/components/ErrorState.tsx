import type { ReactElement } from 'react';
import { getErrorMessage } from '../api/errorMessages';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  title?: string;
}

export function ErrorState({
  error,
  onRetry,
  title = 'Couldn’t load this',
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
