import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { useGoalStatus } from '../../components/goals/useGoalStatus';
import { Text } from '../../components/Text';
import { formatCount } from '../../formatting/counts';
import { formatShortDate } from '../../formatting/dates';
import { useToday } from '../../stores/goals/clock';
import type { GoalSummary } from '../../stores/goals/goalHooks';
import { ProgressRing } from './ProgressRing';

export function GoalCard({ summary }: { summary: GoalSummary }): ReactElement {
  const { goal, progress, nextTask } = summary;
  const navigation = useNavigation();
  const today = useToday();
  const { badge, progressColor } = useGoalStatus(summary);
  const isActive = goal.status === 'active';

  return (
    <Card
      onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}
      style={styles.card}
    >
      <View style={styles.summary}>
        <ProgressRing progress={progress} color={progressColor} />
        <View style={styles.text}>
          <Text weight="medium" numberOfLines={3}>
            {goal.title}
          </Text>
          <View style={styles.status}>
            <Badge {...badge} />
            {isActive && (
              <Text variant="caption" color="textMuted">
                {goal.targetDate ? `Due ${formatShortDate(goal.targetDate, today)}` : 'No date'}
              </Text>
            )}
          </View>
        </View>
      </View>
      {isActive && nextTask ? (
        <Text variant="small" color="textSecondary" numberOfLines={2}>
          <Text variant="small" color="textMuted">
            {'Next  '}
          </Text>
          {nextTask.title}
        </Text>
      ) : (
        <Text variant="small" color="textMuted">
          {describeTasks(summary)}
        </Text>
      )}
    </Card>
  );
}

function describeTasks({ goal, completedTasks, taskCount }: GoalSummary): string {
  if (goal.status === 'active') {
    return taskCount === 0
      ? 'Add a first task to get going'
      : 'Every task is done. Ready to finish?';
  }
  if (taskCount === 0) return 'No tasks';
  return `${completedTasks.length} of ${formatCount(taskCount, 'task')} done`;
}

const styles = StyleSheet.create({
  card: { gap: 12, marginBottom: 12 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 4 },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
});
