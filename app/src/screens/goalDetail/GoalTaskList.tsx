import type { Task } from '@keel/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, {
  type ReorderableListRenderItemInfo,
  type ReorderableListReorderEvent,
} from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import { CollapseToggle } from '../../components/goals/tasks/CollapseToggle';
import { TaskRow } from '../../components/goals/tasks/TaskRow';
import { useTaskSheet } from '../../components/goals/tasks/useTaskSheet';
import { Icon } from '../../components/Icon';
import { PullToRefresh } from '../../components/PullToRefresh';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { GoalSummary } from '../../stores/goals/goalHooks';
import { syncGoals } from '../../stores/goals/goalSync';
import { reorderTask } from '../../stores/goals/taskActions';
import { layout } from '../../theme';
import { DRAG_HANDLE_WIDTH, ReorderableTaskRow } from './ReorderableTaskRow';

/** The row between the open and the completed tasks. */
const CONTROLS_ITEM = 'controls';
type ListItem = Task | typeof CONTROLS_ITEM;

interface GoalTaskListProps {
  summary: GoalSummary;
  header: ReactElement;
  onAddTask: () => void;
}

export function GoalTaskList({ summary, header, onAddTask }: GoalTaskListProps): ReactElement {
  const { openTasks, completedTasks } = summary;
  const { openTask, taskSheet } = useTaskSheet();
  const [isCompletedExpanded, setIsCompletedExpanded] = useState(false);
  const [isDragging, setIsDragging] = useState(false);
  // Limited to the handles, the gesture leaves swipe back and pull to refresh working elsewhere.
  const [panGesture] = useState(() =>
    Gesture.Pan().hitSlop({ right: 0, width: DRAG_HANDLE_WIDTH }),
  );
  const items: ListItem[] = [
    ...openTasks,
    CONTROLS_ITEM,
    ...(isCompletedExpanded ? completedTasks : []),
  ];

  function handleReorder({ from, to }: ReorderableListReorderEvent): void {
    const task = openTasks[from];
    if (task) reorderTask(task.id, Math.min(to, openTasks.length - 1));
  }

  const handleDragStart = (): void => {
    'worklet';
    scheduleOnRN(setIsDragging, true);
  };

  const handleDragEnd = (): void => {
    'worklet';
    scheduleOnRN(setIsDragging, false);
  };

  function renderItem({ item, index }: ReorderableListRenderItemInfo<ListItem>): ReactElement {
    if (item === CONTROLS_ITEM) {
      return (
        <View style={[styles.inset, styles.controls]}>
          <Touchable onPress={onAddTask} style={styles.addButton}>
            <Icon name="add" size={24} color="accentText" />
            <Text color="accentText">Add a task</Text>
          </Touchable>
          {completedTasks.length > 0 && (
            <CollapseToggle
              label={`${completedTasks.length.toLocaleString('en-US')} done`}
              isExpanded={isCompletedExpanded}
              onPress={() => setIsCompletedExpanded(!isCompletedExpanded)}
            />
          )}
        </View>
      );
    }
    if (!item.done) {
      return (
        <ReorderableTaskRow
          task={item}
          index={index}
          openTaskCount={openTasks.length}
          onOpen={openTask}
        />
      );
    }
    return (
      <View style={styles.inset}>
        <TaskRow task={item} variant="goal" onOpen={openTask} />
      </View>
    );
  }

  return (
    <>
      <ReorderableList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => (item === CONTROLS_ITEM ? item : item.id)}
        panGesture={panGesture}
        onReorder={handleReorder}
        onDragStart={handleDragStart}
        onDragEnd={handleDragEnd}
        windowSize={5}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.inset}
        // On Android, dragging a row down would also pull the refresh indicator.
        refreshControl={<PullToRefresh onRefresh={syncGoals} enabled={!isDragging} />}
        contentContainerStyle={styles.content}
      />
      {taskSheet}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 16 },
  inset: { paddingHorizontal: layout.gutter },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  addButton: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
});
