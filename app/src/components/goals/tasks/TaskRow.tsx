import { CHRONIC_POSTPONE_COUNT, type Task } from '@keel/core';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { formatDueDate, formatRelativeDate, formatTimestamp } from '../../../formatting/dates';
import { useToday } from '../../../stores/goals/clock';
import { useGoal } from '../../../stores/goals/goalHooks';
import { Badge } from '../../Badge';
import { Checkbox } from '../../Checkbox';
import { Icon } from '../../Icon';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { toggleTask } from './taskCommands';
import { formatTaskSchedule, joinDetails } from './taskText';

/**
 * A row omits what its list already says: an `agenda` is grouped by due date, and a `goal` list
 * belongs to one goal.
 */
export type TaskRowVariant = 'agenda' | 'goal' | 'library';

interface TaskRowProps extends Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  task: Task;
  variant: TaskRowVariant;
  onOpen: (taskId: string) => void;
}

export function TaskRow({ task, variant, onOpen, ...props }: TaskRowProps): ReactElement {
  const today = useToday();
  const goal = useGoal(variant === 'goal' ? null : task.goalId);
  const dateText = getDateText(task, variant, today);
  const postponeText =
    !task.done && task.postponeCount >= CHRONIC_POSTPONE_COUNT && `Moved ${task.postponeCount}×`;
  // The drag handle of a goal's list leaves no width for a badge.
  const hasBadge = variant !== 'goal';
  const detailText = joinDetails([
    !task.done && formatTaskSchedule(task),
    !hasBadge && postponeText,
    goal?.title,
  ]);
  const isOverdue = !task.done && task.dueDate !== null && task.dueDate < today;

  return (
    <View style={styles.row}>
      <Checkbox label={task.title} isChecked={task.done} onChange={() => toggleTask(task)} />
      <Touchable
        {...props}
        accessibilityHint="Opens the task"
        onPress={() => onOpen(task.id)}
        style={styles.content}
      >
        <View style={styles.text}>
          <Text color={task.done ? 'textMuted' : 'text'} numberOfLines={3}>
            {task.title}
          </Text>
          {!!(dateText || detailText) && (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              <Text variant="caption" color={isOverdue ? 'danger' : 'textSecondary'}>
                {dateText}
              </Text>
              {dateText && detailText ? ` · ${detailText}` : detailText}
            </Text>
          )}
        </View>
        {hasBadge && postponeText && <Badge label={postponeText} tone="accent" />}
        {!task.done && task.recurrence && (
          <Icon name="repeat-outline" size={18} color="textMuted" />
        )}
      </Touchable>
    </View>
  );
}

function getDateText(task: Task, variant: TaskRowVariant, today: string): string {
  if (task.completedAt) return formatTimestamp(task.completedAt, parseISO(today));
  if (!task.dueDate) return '';
  if (variant !== 'agenda') return formatDueDate(task.dueDate, today);
  return task.dueDate === today ? '' : formatRelativeDate(task.dueDate, today);
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 52,
    paddingVertical: 7,
  },
  text: { flex: 1 },
});
