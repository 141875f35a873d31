import type { Task } from '@keel/core';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { formatRelativeDate } from '../../../formatting/dates';
import { useToday } from '../../../stores/goals/clock';
import { addTask } from '../../../stores/goals/taskActions';
import { useTask } from '../../../stores/goals/taskHooks';
import { Button } from '../../Button';
import { DiscardSheet } from '../../DiscardSheet';
import { playImpactHaptic } from '../../haptics';
import { Icon } from '../../Icon';
import { Sheet } from '../../Sheet';
import { Text } from '../../Text';
import { useOpeningCount } from '../useOpeningCount';
import { TaskFields } from './TaskFields';
import { getTaskFormValues, useTaskForm, type TaskFormValues } from './taskForm';
import { joinDetails } from './taskText';

interface AddTaskSheetProps {
  isOpen: boolean;
  onClose: () => void;
  defaults?: Partial<Pick<Task, 'goalId' | 'dueDate'>>;
}

/** Stays open and keeps the keyboard after each task, so that several can be added in a row. */
export function AddTaskSheet(props: AddTaskSheetProps): ReactElement {
  const openingCount = useOpeningCount(props.isOpen);
  return <AddTaskForm key={openingCount} {...props} />;
}

function AddTaskForm({ isOpen, onClose, defaults = {} }: AddTaskSheetProps): ReactElement {
  const { control, handleSubmit, getValues, reset, setFocus } = useTaskForm(
    getTaskFormValues(defaults),
  );
  const [hasDetails, setHasDetails] = useState(false);
  const [addedTaskId, setAddedTaskId] = useState<string | null>(null);
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);

  function saveTask(values: TaskFormValues): void {
    const taskId = addTask(values);
    if (!taskId) return;
    playImpactHaptic();
    AccessibilityInfo.announceForAccessibility('Task added');
    setAddedTaskId(taskId);
    setFocus('title');
    reset(getTaskFormValues({ goalId: values.goalId, dueDate: values.dueDate }), {
      keepFieldsRef: true,
    });
  }

  function submitForm(): void {
    void handleSubmit(saveTask)();
  }

  function hasTypedTitle(): boolean {
    return getValues('title').trim() !== '';
  }

  function discardDraft(): void {
    setIsDiscardOpen(false);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => (hasTypedTitle() ? setIsDiscardOpen(true) : onClose())}
      title="New task"
      footer={
        <>
          {addedTaskId && <AddedTaskNote taskId={addedTaskId} />}
          <View style={styles.buttons}>
            <Button
              label={hasDetails ? 'Less' : 'More'}
              aria-label={hasDetails ? 'Fewer options' : 'More options'}
              icon="options-outline"
              variant="outline"
              onPress={() => setHasDetails(!hasDetails)}
            />
            <Button label="Add" onPress={submitForm} style={styles.addButton} />
          </View>
        </>
      }
    >
      <TaskFields
        control={control}
        hasDetails={hasDetails}
        titleInputProps={{
          autoFocus: true,
          multiline: false,
          blurOnSubmit: false,
          submitBehavior: 'submit',
          returnKeyType: 'next',
          onSubmitEditing: () => (hasTypedTitle() ? submitForm() : onClose()),
        }}
      />
      <DiscardSheet
        isOpen={isDiscardOpen}
        onClose={() => setIsDiscardOpen(false)}
        onDiscard={discardDraft}
      />
    </Sheet>
  );
}

function AddedTaskNote({ taskId }: { taskId: string }): ReactElement | null {
  const task = useTask(taskId);
  const today = useToday();
  if (!task) return null;
  return (
    <View style={styles.note}>
      <Icon name="checkmark-circle" size={16} color="success" />
      <Text variant="small" color="success" numberOfLines={1} style={styles.noteText}>
        {joinDetails([
          `Added “${task.title}”`,
          task.dueDate && formatRelativeDate(task.dueDate, today),
        ])}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
  addButton: { flex: 1 },
  note: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  noteText: { flex: 1 },
});
