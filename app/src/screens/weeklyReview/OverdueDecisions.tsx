import type { Task } from '@keel/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { getDueDateShortcuts } from '../../components/goals/dateShortcuts';
import { deleteTaskWithUndo } from '../../components/goals/tasks/taskCommands';
import { playImpactHaptic } from '../../components/haptics';
import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/toastStore';
import { useToday } from '../../stores/goals/clock';
import { updateTask } from '../../stores/goals/edits/taskEdits';
import { commitWithUndo } from '../../stores/goals/goalStore';

/** Reschedules or deletes an overdue task in one tap. Its checkbox completes it. */
export function OverdueDecisions({ task }: { task: Task }): ReactElement {
  const today = useToday();

  function moveTask(label: string, dueDate: string): void {
    const undo = commitWithUndo((editor) => updateTask(editor, task.id, { dueDate }));
    playImpactHaptic();
    showToast(`Moved to ${label.toLowerCase()}`, { label: 'Undo', onPress: undo });
  }

  return (
    <View role="group" aria-label={`Decide on ${task.title}`} style={styles.decisions}>
      <View style={styles.chips}>
        {getDueDateShortcuts(today).map(({ label, date }) => (
          <Chip
            key={label}
            label={label}
            aria-label={`Move to ${label.toLowerCase()}`}
            onPress={() => moveTask(label, date)}
          />
        ))}
      </View>
      <IconButton
        icon="trash-outline"
        label="Delete task"
        size={20}
        color="textMuted"
        onPress={() => deleteTaskWithUndo(task.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  decisions: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginTop: -4,
    marginLeft: 36,
    marginRight: -12,
    paddingBottom: 6,
  },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
