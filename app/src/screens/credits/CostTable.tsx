import type { CreditCosts } from '@keel/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';

interface CostRow {
  key: keyof CreditCosts;
  title: string;
  icon: IconName;
  /** The cost is added to that of the message. */
  isSurcharge?: boolean;
}

const COST_ROWS: CostRow[] = [
  { key: 'text', title: 'Message', icon: 'chatbubble-outline' },
  { key: 'webSurcharge', title: 'Web search', icon: 'search-outline', isSurcharge: true },
  {
    key: 'thinkingSurcharge',
    title: 'Intense thinking',
    icon: 'hardware-chip-outline',
    isSurcharge: true,
  },
  { key: 'artifact', title: 'Artifact', icon: 'document-text-outline' },
  { key: 'audioPer30Seconds', title: 'Audio, per 30 seconds', icon: 'volume-medium-outline' },
  { key: 'image', title: 'Image', icon: 'image-outline' },
  { key: 'video', title: 'Video', icon: 'videocam-outline' },
];

export function CostTable({ costs }: { costs: CreditCosts }): ReactElement {
  return (
    <View>
      {COST_ROWS.map(({ key, title, icon, isSurcharge }) => (
        <ListRow
          key={key}
          icon={icon}
          title={title}
          hasDivider
          style={styles.row}
          trailing={<Text weight="semibold">{isSurcharge ? `+${costs[key]}` : costs[key]}</Text>}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 46 } });
