import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useAllCompletedTasks,
  useAllOpenTasks,
  useCompletedTaskCount,
} from '../../stores/goals/taskHooks';
import { EmptyState } from '../EmptyState';
import { FloatingButton } from '../FloatingButton';
import { SyncedEmptyState } from './SyncedEmptyState';
import { AddTaskSheet } from './tasks/AddTaskSheet';
import { TaskList } from './tasks/TaskList';

/** Every task, for the Library. */
export function TodoList(): ReactElement {
  const openTasks = useAllOpenTasks();
  const completedCount = useCompletedTaskCount();
  const [isDoneExpanded, setIsDoneExpanded] = useState(false);
  const completedTasks = useAllCompletedTasks(isDoneExpanded);
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);

  return (
    <View style={styles.container}>
      <TaskList
        rowVariant="library"
        sections={[
          { title: 'To do', tasks: openTasks },
          {
            title: 'Done',
            tasks: completedTasks,
            collapse: {
              taskCount: completedCount,
              isExpanded: isDoneExpanded,
              onToggle: () => setIsDoneExpanded(!isDoneExpanded),
            },
          },
        ]}
        footer={
          openTasks.length === 0 && (
            <SyncedEmptyState>
              <EmptyState
                icon="checkbox-outline"
                title={completedCount > 0 ? 'Nothing left to do' : 'No to-dos yet'}
                message="Add one here, or press and hold a message in a chat to turn it into tasks."
              />
            </SyncedEmptyState>
          )
        }
      />
      <FloatingButton label="Add task" icon="add" onPress={() => setIsAddSheetOpen(true)} />
      <AddTaskSheet isOpen={isAddSheetOpen} onClose={() => setIsAddSheetOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
