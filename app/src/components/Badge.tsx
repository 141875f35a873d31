import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, toneColors, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon, style }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <Text
        variant="caption"
        weight="medium"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
