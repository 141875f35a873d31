import { useNavigation } from '@react-navigation/native';
import { uniq } from 'es-toolkit/array/uniq';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatShortDate } from '../../../formatting/dates';
import { useToday } from '../../../stores/goals/clock';
import type { ProposalChanges } from '../../../stores/goals/edits/proposalEdits';
import { useGoal } from '../../../stores/goals/goalHooks';
import { Badge } from '../../Badge';
import { Icon } from '../../Icon';
import { IconTile } from '../../IconTile';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';

interface ProposalHeaderProps {
  changes: ProposalChanges;
  isAccepted: boolean;
}

/** Names the goal that the proposal is for, and links to it once that goal exists. */
export function ProposalHeader({ changes, isAccepted }: ProposalHeaderProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const savedGoal = useGoal(findGoalId(changes));
  const goal = savedGoal ?? changes.newGoal;
  const pendingLabel = changes.newGoal ? 'Suggested plan' : 'Suggested changes';

  const content = (
    <>
      <IconTile icon={isAccepted ? 'checkmark' : 'flag-outline'} tone="success" />
      <View style={styles.text}>
        <Text variant="caption" color="textSecondary" aria-live="polite">
          {isAccepted ? 'Added to your plan' : pendingLabel}
        </Text>
        <Text weight="medium">{goal?.title ?? 'Your tasks'}</Text>
      </View>
      {!savedGoal && !!goal?.targetDate && (
        <Badge label={formatShortDate(goal.targetDate, today)} />
      )}
    </>
  );
  if (!savedGoal) return <View style={styles.header}>{content}</View>;
  return (
    <Touchable
      role="link"
      accessibilityHint="Opens the goal"
      onPress={() => navigation.navigate('GoalDetail', { goalId: savedGoal.id })}
      style={styles.header}
    >
      {content}
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

/** Returns the new goal's id, else the goal that every new task shares. */
function findGoalId({ newGoal, rows }: ProposalChanges): string | null {
  if (newGoal) return newGoal.id;
  const goalIds = uniq(rows.filter((row) => row.type === 'create_task').map((row) => row.goalId));
  return goalIds.length === 1 ? (goalIds[0] ?? null) : null;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 44 },
  text: { flex: 1 },
});
