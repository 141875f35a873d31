import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../formatting/counts';
import { useToday } from '../../stores/goals/clock';
import { useGoalSummaries } from '../../stores/goals/goalHooks';
import {
  useOverdueTasks,
  useTasksCompletedBetween,
  useTasksDueOn,
} from '../../stores/goals/taskHooks';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** Summarises the day and opens Today. Renders nothing when there is nothing to report. */
export function TodaySummaryCard(): ReactElement | null {
  const navigation = useNavigation();
  const today = useToday();
  const openTasks = [...useOverdueTasks(), ...useTasksDueOn(today)];
  const completedCount = useTasksCompletedBetween(today, today).length;
  const driftingGoals = useGoalSummaries('active').filter((summary) => summary.driftReason);
  const [nextTask] = openTasks;
  const [driftingGoal] = driftingGoals;
  const isDayComplete = !nextTask && !driftingGoal;
  if (isDayComplete && completedCount === 0) return null;

  function getTitle(): string {
    if (nextTask) return `${formatCount(openTasks.length, 'task')} today`;
    return completedCount > 0 ? 'All done for today' : 'Nothing due today';
  }

  function getSubtitle(): string {
    if (driftingGoals.length > 1) return `${driftingGoals.length} goals need attention`;
    if (driftingGoal) return `${driftingGoal.goal.title} needs attention`;
    if (nextTask) return `Next: ${nextTask.title}`;
    return `${formatCount(completedCount, 'task')} finished`;
  }

  return (
    <Card
      tone={isDayComplete ? 'success' : 'accent'}
      onPress={() =>
        navigation.navigate('Home', { screen: !nextTask && driftingGoal ? 'Goals' : 'Today' })
      }
      style={styles.card}
    >
      <Icon
        name={isDayComplete ? 'checkmark-circle-outline' : 'sunny-outline'}
        size={24}
        color={isDayComplete ? 'success' : 'accentText'}
      />
      <View style={styles.text}>
        <Text weight="medium">{getTitle()}</Text>
        <Text variant="small" color="textSecondary" numberOfLines={2}>
          {getSubtitle()}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 14 },
  text: { flex: 1 },
});
