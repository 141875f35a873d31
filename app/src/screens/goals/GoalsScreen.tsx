import type { GoalStatus } from '@keel/core';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { SyncedEmptyState } from '../../components/goals/SyncedEmptyState';
import { PullToRefresh } from '../../components/PullToRefresh';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { useGoalSummaries } from '../../stores/goals/goalHooks';
import { syncGoals } from '../../stores/goals/goalSync';
import { layout } from '../../theme';
import { GoalCard } from './GoalCard';

const STATUS_FILTERS = [
  { value: 'active', label: 'Active' },
  { value: 'done', label: 'Done' },
  { value: 'dropped', label: 'Dropped' },
] as const;

const EMPTY_STATES: Record<GoalStatus, ComponentProps<typeof EmptyState>> = {
  active: {
    icon: 'flag-outline',
    title: 'What are you working toward?',
    message: 'Add a goal. Keel helps you plan it, and notices when you drift.',
  },
  done: {
    icon: 'trophy-outline',
    tone: 'success',
    title: 'No finished goals yet',
    message: 'When you finish a goal, it’s kept here.',
  },
  dropped: {
    icon: 'pause-outline',
    tone: 'neutral',
    title: 'No dropped goals',
    message: 'A goal that you drop waits here, in case you want it back.',
  },
};

export function GoalsScreen(): ReactElement {
  const navigation = useNavigation();
  const [status, setStatus] = useState<GoalStatus>('active');
  const summaries = useGoalSummaries(status);

  return (
    <Screen navigationButton="menu">
      <FlashList
        data={summaries}
        renderItem={({ item }) => <GoalCard summary={item} />}
        keyExtractor={({ goal }) => goal.id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenTitle title="Goals" />
            <ChipRow
              label="Goal status"
              options={STATUS_FILTERS}
              value={status}
              onChange={setStatus}
            />
          </View>
        }
        ListEmptyComponent={
          <SyncedEmptyState skeletonVariant="card">
            <EmptyState {...EMPTY_STATES[status]} />
          </SyncedEmptyState>
        }
        refreshControl={<PullToRefresh onRefresh={syncGoals} />}
        contentContainerStyle={styles.content}
      />
      <FloatingButton
        label="New goal"
        icon="add"
        onPress={() => navigation.navigate('GoalEditor')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 10 },
  content: {
    flexGrow: 1,
    paddingHorizontal: layout.gutter,
    paddingBottom: layout.floatingButtonClearance,
  },
});
