import type { Source } from '@keel/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { openLink } from '../openLink';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function SourceList({ sources }: { sources: Source[] }): ReactElement {
  const styles = useStyles();
  return (
    <Card role="group" aria-label="Sources" style={styles.card}>
      {sources.map(({ id, title, url }, index) => (
        <Touchable
          key={id}
          role="link"
          onPress={() => openLink(url)}
          style={[styles.row, index > 0 && styles.divider]}
        >
          <Badge label={String(index + 1)} />
          <View style={styles.text}>
            <Text variant="small" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="small" color="textSecondary" numberOfLines={1} ellipsizeMode="head">
              {getHostname(url)}
            </Text>
          </View>
          <Icon name="open-outline" size={18} color="textMuted" />
        </Touchable>
      ))}
    </Card>
  );
}

function getHostname(url: string): string {
  return URL.canParse(url) ? new URL(url).hostname.replace(/^www\./, '') : url;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingVertical: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  divider: { borderTopWidth: 1, borderColor: colors.border },
  text: { flex: 1 },
}));
