import type { Task } from '@keel/core';
import { pickBy } from 'es-toolkit/object/pickBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { formatLongDate } from '../../../formatting/dates';
import { getServices } from '../../../services/services';
import { updateTask } from '../../../stores/goals/taskActions';
import { Button } from '../../Button';
import { IconButton } from '../../IconButton';
import { ListRow } from '../../ListRow';
import { Sheet } from '../../Sheet';
import { showErrorToast } from '../../toastStore';
import { deleteTaskWithUndo, skipOccurrenceWithUndo, toggleTask } from './taskCommands';
import { TaskFields } from './TaskFields';
import { getTaskFormValues, useTaskForm, type TaskFormValues } from './taskForm';
import { formatTaskSchedule, joinDetails } from './taskText';

interface TaskSheetProps {
  /** The sheet is open while this is defined. */
  task: Task | undefined;
  onClose: () => void;
}

/**
 * Edits a task. Every way of closing it saves, once, so trying several dates counts as one
 * postponement. Only changed fields are written, which preserves an edit from another device.
 */
export function TaskSheet({ task, onClose }: TaskSheetProps): ReactElement {
  const [initialValues] = useState(() => getTaskFormValues(task ?? {}));
  const { control, handleSubmit } = useTaskForm(initialValues);
  const [shareText, setShareText] = useState<string | null>(null);
  const recurrence = useWatch({ control, name: 'recurrence' });
  const canSkip = recurrence !== null && !task?.done;

  function saveAndClose(onSaved?: (savedTask: Task) => void): void {
    void handleSubmit((values) => {
      const changes = pickBy(values, (value, name) => !isEqual(value, initialValues[name]));
      if (!task || !updateTask(task.id, changes)) return;
      onClose();
      onSaved?.({ ...task, ...values });
    })();
  }

  function deleteAndClose(): void {
    onClose();
    if (task) deleteTaskWithUndo(task);
  }

  function openShareSheet(): void {
    if (shareText) getServices().sharing.shareText(shareText).catch(showErrorToast);
  }

  return (
    <Sheet
      isOpen={task !== undefined}
      onClose={() => saveAndClose()}
      onClosed={openShareSheet}
      title="Edit task"
      footer={
        <View style={styles.buttons}>
          <IconButton
            icon="trash-outline"
            label="Delete task"
            color="danger"
            size={22}
            onPress={deleteAndClose}
          />
          <IconButton
            icon="share-outline"
            label="Share task"
            size={22}
            onPress={() => saveAndClose((savedTask) => setShareText(formatShareText(savedTask)))}
          />
          <IconButton
            icon={task?.done ? 'arrow-undo-outline' : 'checkmark-circle-outline'}
            label={task?.done ? 'Reopen task' : 'Mark as done'}
            onPress={() => saveAndClose(toggleTask)}
          />
          <Button label="Save" onPress={() => saveAndClose()} style={styles.saveButton} />
        </View>
      }
    >
      <TaskFields control={control} />
      {canSkip && (
        <ListRow
          icon="play-skip-forward-outline"
          title="Skip this time"
          onPress={() => saveAndClose(skipOccurrenceWithUndo)}
        />
      )}
    </Sheet>
  );
}

function formatShareText(task: TaskFormValues): string {
  const details = joinDetails([
    task.dueDate && formatLongDate(task.dueDate),
    formatTaskSchedule(task),
  ]);
  return details ? `${task.title}\n${details}` : task.title;
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: 4, marginLeft: -12 },
  saveButton: { flex: 1, marginLeft: 8 },
});
