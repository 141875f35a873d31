import { range } from 'es-toolkit/math/range';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { durations, useTheme } from '../../theme';

const PARTICLE_COUNT = 24;
const BURST_DURATION_MS = 1_100;
const BURST_RADII = [124, 84, 104];
const VERTICAL_SCALE = 0.55;

/** Bursts once from the centre of its parent. Under Reduce Motion it appears in its final state. */
export function Confetti(): ReactElement {
  const progress = useSharedValue(0);

  useEffect(() => {
    const burst = withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.exp) });
    progress.set(withDelay(durations.normal, burst));
  }, [progress]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.origin]}>
      {range(PARTICLE_COUNT).map((index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

function Particle({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactElement {
  const { colors } = useTheme();
  const angle = (index / PARTICLE_COUNT) * 2 * Math.PI;
  const radius = BURST_RADII[index % BURST_RADII.length] ?? 0;
  const motion = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.2, 1], [0, 1, 1]),
    transform: [
      { translateX: Math.cos(angle) * radius * progress.get() },
      { translateY: Math.sin(angle) * radius * VERTICAL_SCALE * progress.get() },
      { rotate: `${index * 47 * progress.get()}deg` },
    ],
  }));
  const backgroundColor = index % 2 === 0 ? colors.accent : colors.success;
  return <Animated.View style={[styles.particle, { backgroundColor }, motion]} />;
}

const styles = StyleSheet.create({
  origin: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  particle: { position: 'absolute', width: 5, height: 10, borderRadius: 2 },
});
