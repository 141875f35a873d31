import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow, useToday } from '../../../stores/goals/clock';
import type { GoalSummary } from '../../../stores/goals/goalHooks';
import { Button } from '../../Button';
import { Icon } from '../../Icon';
import { MenuSheet } from '../../MenuSheet';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { useGoalClosing } from '../useGoalClosing';
import { describeGoalState } from './accountabilityText';
import { NextTaskTile } from './NextTaskTile';
import { TargetDateSheet } from './TargetDateSheet';

export interface SplitTaskProps {
  /** Requests smaller steps for `taskId`, or first steps for the goal when it is null. */
  onMakeSmaller: (goalId: string, taskId: string | null) => void;
  /** True while no reply can be requested: offline, or while another reply runs. */
  isReplyDisabled: boolean;
}

interface AccountabilityEntryProps extends SplitTaskProps {
  summary: GoalSummary;
  raisedAt: string;
}

/** One goal of an accountability card. */
export function AccountabilityEntry({
  summary,
  raisedAt,
  onMakeSmaller,
  isReplyDisabled,
}: AccountabilityEntryProps): ReactElement {
  const { goal, nextTask, driftReason, taskCount } = summary;
  const navigation = useNavigation();
  const stateText = describeGoalState({ summary, raisedAt, now: useNow(), today: useToday() });
  const { finishGoal, closingMenuItems, celebrationSheet } = useGoalClosing(summary);
  const [openSheet, setOpenSheet] = useState<'menu' | 'targetDate' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const canFinish = goal.status === 'active' && taskCount > 0 && !nextTask;

  return (
    <View style={styles.entry}>
      <View>
        <Touchable
          role="link"
          accessibilityHint="Opens the goal"
          onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}
          style={styles.title}
        >
          <Text variant="heading" numberOfLines={3} style={styles.titleText}>
            {goal.title}
          </Text>
          <Icon name="chevron-forward" size={18} />
        </Touchable>
        <Text variant="small" color="textSecondary" numberOfLines={8}>
          {driftReason && goal.reason ? `${stateText} You said: “${goal.reason}”` : stateText}
        </Text>
      </View>
      {driftReason && nextTask && <NextTaskTile task={nextTask} />}
      {(driftReason !== null || canFinish) && (
        <View style={styles.buttons}>
          {canFinish ? (
            <Button label="Finish goal" size="small" onPress={finishGoal} style={styles.button} />
          ) : (
            <Button
              label={nextTask ? 'Make it smaller' : 'Make a plan'}
              size="small"
              disabled={isReplyDisabled}
              onPress={() => onMakeSmaller(goal.id, nextTask?.id ?? null)}
              style={styles.button}
            />
          )}
          {driftReason && (
            <Button
              label="Change the plan"
              variant="outline"
              size="small"
              onPress={() => setOpenSheet('menu')}
              style={styles.button}
            />
          )}
        </View>
      )}
      <MenuSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title="Change the plan"
        items={[
          {
            label: 'Pick a new date',
            icon: 'calendar-outline',
            onPress: () => setOpenSheet('targetDate'),
          },
          ...closingMenuItems,
        ]}
      />
      <TargetDateSheet goal={goal} isOpen={openSheet === 'targetDate'} onClose={closeSheet} />
      {celebrationSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: 12 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  titleText: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
