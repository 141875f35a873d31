import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../api/errorMessages';
import { Button } from './Button';
import { Card } from './Card';
import { OFFLINE_MESSAGE, type QueryContentProps } from './QueryContent';
import { SkeletonList } from './Skeleton';
import { Text } from './Text';

/** `QueryContent` for one section of a screen: each state without data is the size of a card. */
export function QuerySection<Data>({
  query,
  children,
}: Omit<QueryContentProps<Data>, 'skeleton'>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.fetchStatus === 'paused') return <Notice message={OFFLINE_MESSAGE} />;
  if (query.error && query.fetchStatus === 'idle') {
    return <Notice message={getErrorMessage(query.error)} onRetry={() => void query.refetch()} />;
  }
  return <SkeletonList variant="card" count={1} />;
}

function Notice({ message, onRetry }: { message: string; onRetry?: () => void }): ReactElement {
  return (
    <Card tone={onRetry ? 'danger' : 'neutral'} style={styles.card}>
      <Text variant="small" style={styles.message}>
        {message}
      </Text>
      {onRetry && <Button label="Retry" variant="outline" size="small" onPress={onRetry} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12 },
  message: { flexGrow: 1, flexBasis: 140 },
});
