import { countDailyCompletions, type Task } from '@keel/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { formatWeekday } from '../../formatting/dates';
import { useTimeZone, useToday } from '../../stores/goals/clock';
import { createThemedStyles, durations } from '../../theme';
import { Text } from '../Text';

const MAX_BAR_HEIGHT = 44;
const MIN_BAR_HEIGHT = 4;
/** Smallest count that fills a bar, so that a single completion does not look like a peak. */
const MIN_SCALE_COUNT = 3;

/** Completions on each of the last seven days, as bars. */
export function WeekChart({ completedTasks }: { completedTasks: readonly Task[] }): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const days = countDailyCompletions(completedTasks, today, useTimeZone());
  const scaleCount = Math.max(MIN_SCALE_COUNT, ...days.map((day) => day.completedCount));
  const description = days
    .map(({ date, completedCount }) => `${formatWeekday(date)} ${completedCount}`)
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={`Tasks done each day: ${description}`}
      style={styles.chart}
    >
      {days.map(({ date, completedCount }) => (
        <View key={date} style={styles.column}>
          <View style={styles.track}>
            <Bar fraction={completedCount / scaleCount} />
          </View>
          <Text
            variant="caption"
            color={date === today ? 'text' : 'textMuted'}
            weight={date === today ? 'semibold' : 'regular'}
            align="center"
            maxFontSizeMultiplier={1.5}
          >
            {formatWeekday(date).charAt(0)}
          </Text>
        </View>
      ))}
    </View>
  );
}

function Bar({ fraction }: { fraction: number }): ReactElement {
  const styles = useStyles();
  const height = Math.max(MIN_BAR_HEIGHT, fraction * MAX_BAR_HEIGHT);
  const animatedHeight = useAnimatedStyle(() => ({
    height: withTiming(height, { duration: durations.normal }),
  }));
  return <Animated.View style={[styles.bar, fraction > 0 && styles.filledBar, animatedHeight]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexDirection: 'row', gap: 10 },
  column: { flex: 1, gap: 6 },
  track: { height: MAX_BAR_HEIGHT, justifyContent: 'flex-end' },
  bar: { borderRadius: 6, backgroundColor: colors.surfaceRaised },
  filledBar: { backgroundColor: colors.success },
}));
