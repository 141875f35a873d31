import { range } from 'es-toolkit/math/range';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radii, useTheme } from '../theme';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function Skeleton({ width = '100%', height = 14, radius = 7 }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.surfaceRaised },
        pulseStyle,
      ]}
    />
  );
}

interface SkeletonListProps {
  variant?: 'row' | 'card';
  count?: number;
}

export function SkeletonList({ variant = 'row', count = 5 }: SkeletonListProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {range(count).map((index) =>
        variant === 'card' ? (
          <Skeleton key={index} height={108} radius={radii.card} />
        ) : (
          <SkeletonRow key={index} />
        ),
      )}
    </View>
  );
}

function SkeletonRow(): ReactElement {
  return (
    <View style={styles.row}>
      <Skeleton width={40} height={40} radius={radii.tile} />
      <View style={styles.lines}>
        <Skeleton width="55%" />
        <Skeleton width="80%" height={12} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12, paddingVertical: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 4 },
  lines: { flex: 1, gap: 8 },
});
