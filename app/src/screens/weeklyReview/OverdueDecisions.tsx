import type { Task } from '@keel/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { getDueDateShortcuts } from '../../components/goals/dateShortcuts';
import {
  deleteTaskWithUndo,
  rescheduleTasksWithUndo,
  skipOccurrenceWithUndo,
} from '../../components/goals/tasks/taskCommands';
import { IconButton } from '../../components/IconButton';
import { useToday } from '../../stores/goals/clock';

/** Reschedules, skips or deletes an overdue task in one tap. Its checkbox completes it. */
export function OverdueDecisions({ task }: { task: Task }): ReactElement {
  const today = useToday();

  return (
    <View role="group" aria-label={`Decide on ${task.title}`} style={styles.decisions}>
      <View style={styles.chips}>
        {getDueDateShortcuts(today).map((shortcut) => (
          <Chip
            key={shortcut.label}
            label={shortcut.label}
            aria-label={`Move to ${shortcut.label.toLowerCase()}`}
            onPress={() => rescheduleTasksWithUndo([task], shortcut)}
          />
        ))}
      </View>
      {task.recurrence ? (
        <IconButton
          icon="play-skip-forward-outline"
          label="Skip this time"
          size={20}
          color="textMuted"
          onPress={() => skipOccurrenceWithUndo(task)}
        />
      ) : (
        <IconButton
          icon="trash-outline"
          label="Delete task"
          size={20}
          color="textMuted"
          onPress={() => deleteTaskWithUndo(task)}
        />
      )}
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
