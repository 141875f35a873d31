import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { useGoal } from '../../stores/goals/goalHooks';
import { layout } from '../../theme';

interface AttachedGoalProps {
  goalId: string | null;
  /** Defined until the first message, after which the goal stays attached. */
  onDetach?: () => void;
}

export function AttachedGoal({ goalId, onDetach }: AttachedGoalProps): ReactElement | null {
  const navigation = useNavigation();
  const goal = useGoal(goalId);
  if (!goal) return null;
  return (
    <View style={styles.row}>
      <Chip
        icon="flag-outline"
        label={goal.title}
        aria-label={`Attached goal: ${goal.title}`}
        onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}
        style={styles.chip}
      />
      {onDetach && (
        <IconButton
          icon="close"
          label="Remove goal"
          size={18}
          color="textMuted"
          onPress={onDetach}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', paddingHorizontal: layout.gutter },
  chip: { flexShrink: 1 },
});
