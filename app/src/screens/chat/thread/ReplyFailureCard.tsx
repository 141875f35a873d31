import type { Message, ReplyFailure } from '@keel/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { formatCredits } from '../../../components/formatCredits';
import { Text } from '../../../components/Text';

const FAILURE_MESSAGES: Record<ReplyFailure, string> = {
  interrupted: 'Keel couldn’t finish this.',
  timeout: 'This took too long.',
  overloaded: 'Keel is too busy right now.',
  refused: 'Keel can’t help with this request.',
  no_sources: 'The search found no sources.',
  artifact_incomplete: 'The result was cut off. Try asking for something shorter.',
  no_tasks_found: 'Keel found nothing to turn into tasks.',
  storage_failed: 'The file couldn’t be saved.',
  stopped: 'You stopped this reply.',
};

interface ReplyFailureCardProps {
  message: Message;
  canRetry: boolean;
  onRetry: () => void;
}

export function ReplyFailureCard({
  message,
  canRetry,
  onRetry,
}: ReplyFailureCardProps): ReactElement {
  const failure = message.failure ?? 'interrupted';
  const price = formatCredits(message.price);
  const isFault = failure !== 'stopped' && failure !== 'refused';
  return (
    <Card tone={isFault ? 'danger' : 'neutral'} style={styles.card}>
      <View style={styles.text}>
        <Text variant="small" weight="medium">
          {FAILURE_MESSAGES[failure]}
        </Text>
        <Text variant="small" color="textSecondary">{`${price} refunded`}</Text>
      </View>
      <Button
        label={`Retry · ${price}`}
        icon="refresh"
        variant="outline"
        size="small"
        disabled={!canRetry}
        onPress={onRetry}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', gap: 12 },
  text: { gap: 2 },
});
