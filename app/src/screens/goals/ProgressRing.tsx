import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../components/Text';
import { durations, useTheme, type ColorName } from '../../theme';

const SIZE = 52;
const STROKE_WIDTH = 5;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 100. */
  progress: number;
  color: ColorName;
}

export function ProgressRing({ progress, color }: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const dashOffset = useDerivedValue(() =>
    withTiming(CIRCUMFERENCE * (1 - progress / 100), { duration: durations.normal }),
  );
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));

  return (
    <View style={styles.ring}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.surfaceRaised} />
          {progress > 0 && (
            <AnimatedCircle
              {...RING}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1.15}>
        {`${progress}%`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
