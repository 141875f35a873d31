import type { Task } from '@keel/core';
import type { ReactElement } from 'react';
import { AccessibilityInfo, Pressable, View, type AccessibilityActionEvent } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { TaskRow } from '../../components/goals/tasks/TaskRow';
import { playImpactHaptic } from '../../components/haptics';
import { Icon } from '../../components/Icon';
import { reorderTask } from '../../stores/goals/taskActions';
import { createThemedStyles, layout } from '../../theme';

/** Width of the column at the list's right edge in which a drag can start. */
export const DRAG_HANDLE_WIDTH = layout.touchTarget + 8;

interface ReorderableTaskRowProps {
  task: Task;
  index: number;
  openTaskCount: number;
  onOpen: (taskId: string) => void;
}

export function ReorderableTaskRow({
  task,
  index,
  openTaskCount,
  onOpen,
}: ReorderableTaskRowProps): ReactElement {
  const styles = useStyles();
  const startDrag = useReorderableDrag();
  const moves = [
    { name: 'moveUp', label: 'Move up', toIndex: index - 1 },
    { name: 'moveDown', label: 'Move down', toIndex: index + 1 },
    { name: 'moveToTop', label: 'Move to top', toIndex: 0 },
  ].filter(({ toIndex }) => toIndex >= 0 && toIndex < openTaskCount && toIndex !== index);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const move = moves.find(({ name }) => name === nativeEvent.actionName);
    if (!move) return;
    reorderTask(task.id, move.toIndex);
    AccessibilityInfo.announceForAccessibility(
      `Moved to position ${move.toIndex + 1} of ${openTaskCount}`,
    );
  }

  function handlePressIn(): void {
    playImpactHaptic();
    startDrag();
  }

  return (
    <View style={styles.row}>
      <View style={styles.task}>
        <TaskRow
          task={task}
          variant="goal"
          onOpen={onOpen}
          accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={handleAccessibilityAction}
        />
      </View>
      {openTaskCount > 1 && (
        // A screen reader uses the row's actions instead of the handle.
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID={`drag-handle-${task.id}`}
          onPressIn={handlePressIn}
          style={styles.handle}
        >
          <Icon name="reorder-two-outline" color="textMuted" />
        </Pressable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    paddingHorizontal: layout.gutter,
    backgroundColor: colors.background,
  },
  task: { flex: 1 },
  handle: {
    width: DRAG_HANDLE_WIDTH,
    marginRight: -layout.gutter,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
