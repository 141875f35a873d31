import type { ListedMemoryItem } from '@keel/core';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { formatRelativeDate } from '../../formatting/dates';
import { useToday } from '../../stores/goals/clock';
import { MEMORY_KIND_LABELS } from './memoryKinds';

interface MemoryCardProps {
  item: ListedMemoryItem;
  onPress: () => void;
}

export function MemoryCard({ item, onPress }: MemoryCardProps): ReactElement {
  const today = useToday();
  const date = formatRelativeDate(format(item.updatedAt, 'yyyy-MM-dd'), today);
  return (
    <Card onPress={onPress} accessibilityHint="Shows options" style={styles.card}>
      <View style={styles.header}>
        <View style={styles.badges}>
          <Badge label={MEMORY_KIND_LABELS[item.kind]} />
          {item.pinned && <Badge label="Pinned" icon="pin" tone="accent" />}
        </View>
        <Icon name="ellipsis-horizontal" size={18} color="textSecondary" />
      </View>
      <Text>{item.text}</Text>
      <Text variant="caption" color="textMuted" numberOfLines={2}>
        {`${describeOrigin(item)} · ${date}`}
      </Text>
    </Card>
  );
}

function describeOrigin({ origin, sourceConversationTitle }: ListedMemoryItem): string {
  if (origin === 'added') return 'Added by you';
  if (origin === 'edited') return 'Edited by you';
  return sourceConversationTitle ? `From “${sourceConversationTitle}”` : 'From a deleted chat';
}

const styles = StyleSheet.create({
  card: { gap: 8, marginBottom: 12 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  badges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
