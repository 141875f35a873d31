import { countElapsedDays } from '@keel/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../formatting/counts';
import { useNow } from '../../stores/goals/clock';
import { setGoalStatus } from '../../stores/goals/goalActions';
import type { GoalSummary } from '../../stores/goals/goalHooks';
import { Button } from '../Button';
import { playSuccessHaptic } from '../haptics';
import { IconTile } from '../IconTile';
import type { MenuItem } from '../MenuSheet';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { showToast } from '../toastStore';
import { Confetti } from './Confetti';

interface GoalClosing {
  finishGoal: () => void;
  /** "Finish goal" and "Drop goal". */
  closingMenuItems: MenuItem[];
  /** Render this in a component that stays mounted when the goal's status changes. */
  celebrationSheet: ReactElement;
}

/** The two ways in which an active goal ends. */
export function useGoalClosing(summary: GoalSummary): GoalClosing {
  const goalId = summary.goal.id;
  const [isCelebrationOpen, setIsCelebrationOpen] = useState(false);
  const closeCelebration = (): void => setIsCelebrationOpen(false);

  function finishGoal(): void {
    if (!setGoalStatus(goalId, 'done')) return;
    playSuccessHaptic();
    setIsCelebrationOpen(true);
  }

  function dropGoal(): void {
    if (!setGoalStatus(goalId, 'dropped')) return;
    showToast('Goal dropped', { label: 'Undo', onPress: () => setGoalStatus(goalId, 'active') });
  }

  const openTaskCount = summary.openTasks.length;
  return {
    finishGoal,
    closingMenuItems: [
      {
        label: 'Finish goal',
        description:
          openTaskCount > 0 ? `${formatCount(openTaskCount, 'task')} still open` : undefined,
        icon: 'trophy-outline',
        onPress: finishGoal,
      },
      {
        label: 'Drop goal',
        description: 'You can pick it up again any time',
        icon: 'pause-outline',
        onPress: dropGoal,
      },
    ],
    celebrationSheet: (
      <Sheet
        isOpen={isCelebrationOpen}
        onClose={closeCelebration}
        title="You did it"
        footer={<Button label="Continue" onPress={closeCelebration} />}
      >
        <Celebration summary={summary} />
      </Sheet>
    ),
  };
}

function Celebration({
  summary: { goal, completedTasks },
}: {
  summary: GoalSummary;
}): ReactElement {
  const duration = formatCount(countElapsedDays(goal.createdAt, useNow()) + 1, 'day');
  return (
    <View style={styles.celebration}>
      <View style={styles.trophy}>
        <Confetti />
        <IconTile icon="trophy-outline" tone="accent" size={80} />
      </View>
      <Text variant="heading" align="center">
        {goal.title}
      </Text>
      <Text variant="small" color="textSecondary" align="center">
        {completedTasks.length > 0
          ? `${formatCount(completedTasks.length, 'task')} done in ${duration}.`
          : `Finished in ${duration}.`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  celebration: { gap: 4, paddingBottom: 12 },
  trophy: { height: 168, alignItems: 'center', justifyContent: 'center' },
});
