import { clamp } from 'es-toolkit/math/clamp';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles, durations, radii, useTheme, type ColorName } from '../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
}

export function ProgressBar({
  label,
  progress,
  color = 'success',
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const percentage = Math.round(clamp(progress, 0, 1) * 100);
  const fillWidth = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%` as const, { duration: durations.normal }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, fillWidth]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 6,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
  fill: { height: '100%', borderRadius: radii.pill },
}));
