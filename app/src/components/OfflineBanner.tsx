import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../hooks/useIsOnline';
import { createThemedStyles, layout } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner(): ReactElement | null {
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <View role="alert" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} />
      <Text variant="small">{"You're offline."}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: layout.gutter,
    paddingVertical: 10,
    marginBottom: 4,
    backgroundColor: colors.surfaceRaised,
  },
}));
