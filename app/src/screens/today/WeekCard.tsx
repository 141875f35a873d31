import { getWeekStartDate } from '@keel/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { WeekChart } from '../../components/goals/WeekChart';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useToday } from '../../stores/goals/clock';
import { useGoalSyncState } from '../../stores/goals/goalSync';
import { useTasksCompletedBetween } from '../../stores/goals/taskHooks';

export function WeekCard(): ReactElement | null {
  const navigation = useNavigation();
  const today = useToday();
  const completedTasks = useTasksCompletedBetween(getWeekStartDate(today), today);

  const hasSynced = useGoalSyncState().status === 'ready';
  if (!hasSynced) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text weight="medium" style={styles.title}>
          {`${completedTasks.length} done in the last week`}
        </Text>
        <Touchable
          role="link"
          aria-label="Weekly review"
          onPress={() => navigation.navigate('WeeklyReview')}
          style={styles.link}
        >
          <Text variant="small" color="accentText">
            Review
          </Text>
          <Icon name="chevron-forward" size={16} color="accentText" />
        </Touchable>
      </View>
      {completedTasks.length > 0 && (
        <View style={styles.chart}>
          <WeekChart completedTasks={completedTasks} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, marginTop: 10, paddingVertical: 6 },
  chart: { paddingBottom: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1, paddingVertical: 10 },
  link: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
