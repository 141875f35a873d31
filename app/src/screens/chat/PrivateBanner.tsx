import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { formatTimeLeft } from '../../stores/chat/privateExpiry';
import { useNow } from '../../stores/goals/clock';
import { createThemedStyles, layout } from '../../theme';

export function PrivateBanner({ expiresAt }: { expiresAt?: string | null }): ReactElement {
  const styles = useStyles();
  const now = useNow();
  return (
    <View style={styles.banner}>
      <Icon name="lock-closed" size={13} color="inverseText" />
      <Text variant="label" color="inverseText" maxFontSizeMultiplier={1.4} style={styles.text}>
        {expiresAt ? `Private chat · ${formatTimeLeft(expiresAt, now)}` : 'Private chat'}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: layout.gutter,
    paddingVertical: 6,
    backgroundColor: colors.inverseBackground,
  },
  text: { flexShrink: 1 },
}));
