import type { GoalCompletionRate, Task, WeeklyReview } from '@keel/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { WeekChart } from '../../components/goals/WeekChart';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ColorName } from '../../theme';
import { describeCompletionRate } from './reviewText';

/** A completion rate below this percentage is drawn in the accent colour. */
const LOW_RATE_PERCENTAGE = 50;

interface ReviewSummaryProps {
  review: WeeklyReview;
  completedTasks: readonly Task[];
}

export function ReviewSummary({
  review: { total, goals },
  completedTasks,
}: ReviewSummaryProps): ReactElement {
  return (
    <>
      <Card style={styles.card}>
        <View style={styles.figures}>
          <Figure value={String(total.completedCount)} label="Done" />
          <Figure
            value={String(total.overdueCount)}
            label="Overdue"
            color={total.overdueCount > 0 ? 'danger' : 'text'}
          />
          {total.percentage !== null && (
            <Figure value={`${total.percentage}%`} label="Completion rate" />
          )}
        </View>
        <WeekChart completedTasks={completedTasks} />
      </Card>
      {goals.length > 0 && <SectionLabel>Goals this week</SectionLabel>}
      {goals.map((rate) => (
        <GoalRateRow key={rate.goal.id} rate={rate} />
      ))}
    </>
  );
}

function Figure({
  value,
  label,
  color,
}: {
  value: string;
  label: string;
  color?: ColorName;
}): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <Text variant="title" color={color} maxFontSizeMultiplier={1.3}>
        {value}
      </Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

function GoalRateRow({ rate }: { rate: GoalCompletionRate }): ReactElement {
  const navigation = useNavigation();
  const { goal, percentage } = rate;
  return (
    <Touchable
      onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}
      style={styles.goal}
    >
      <View style={styles.goalHeader}>
        <View style={styles.goalText}>
          <Text numberOfLines={2}>{goal.title}</Text>
          <Text variant="caption" color="textSecondary">
            {describeCompletionRate(rate)}
          </Text>
        </View>
        {percentage !== null && <Text weight="semibold">{`${percentage}%`}</Text>}
      </View>
      {percentage !== null && (
        <ProgressBar
          label="Completion rate"
          progress={percentage / 100}
          color={percentage < LOW_RATE_PERCENTAGE ? 'accent' : 'success'}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  figure: { flexGrow: 1 },
  goal: { gap: 8, paddingVertical: 8 },
  goalHeader: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  goalText: { flex: 1 },
});
