import { addCalendarDays, getNextOccurrenceDate, LIMITS, type Recurrence } from '@keel/core';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { useToday } from '../../../stores/goals/clock';
import { useGoal } from '../../../stores/goals/goalHooks';
import { FormTextField } from '../../FormTextField';
import { ListRow } from '../../ListRow';
import { DateField } from '../DateField';
import { getDueDateShortcuts } from '../dateShortcuts';
import { GoalPickerSheet } from '../GoalPickerSheet';
import { RecurrenceField } from './RecurrenceField';
import type { TaskFormValues } from './taskForm';
import { TimeField } from './TimeField';

interface TaskFieldsProps {
  control: Control<TaskFormValues>;
  titleInputProps?: Omit<TextInputProps, 'value' | 'onChangeText' | 'onBlur'>;
  /** False hides everything but the title and the due date. */
  hasDetails?: boolean;
}

/** The fields of a task. A time and a recurrence need a due date, and are kept consistent with it. */
export function TaskFields({
  control,
  titleInputProps,
  hasDetails = true,
}: TaskFieldsProps): ReactElement {
  const today = useToday();
  const dueDate = useController({ control, name: 'dueDate' }).field;
  const dueTime = useController({ control, name: 'dueTime' }).field;
  const recurrence = useController({ control, name: 'recurrence' }).field;
  const goalId = useController({ control, name: 'goalId' }).field;
  const goal = useGoal(goalId.value);
  const [isGoalPickerOpen, setIsGoalPickerOpen] = useState(false);

  function changeDueDate(date: string | null): void {
    dueDate.onChange(date);
    if (date !== null) return;
    dueTime.onChange(null);
    recurrence.onChange(null);
  }

  function changeDueTime(timeOfDay: string | null): void {
    dueTime.onChange(timeOfDay);
    if (timeOfDay && !dueDate.value) dueDate.onChange(today);
  }

  function changeRecurrence(value: Recurrence | null): void {
    recurrence.onChange(value);
    if (value && !dueDate.value)
      dueDate.onChange(getNextOccurrenceDate(value, addCalendarDays(today, -1)));
  }

  return (
    <View style={styles.fields}>
      <FormTextField
        control={control}
        name="title"
        label="Task"
        placeholder="What needs doing?"
        characterLimit={LIMITS.taskTitleLength}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        style={styles.titleInput}
        {...titleInputProps}
      />
      <DateField
        label="Due"
        value={dueDate.value}
        onChange={changeDueDate}
        getShortcuts={getDueDateShortcuts}
      />
      {hasDetails && (
        <>
          <FormTextField
            control={control}
            name="contextNote"
            label="When or where"
            placeholder="After breakfast, at the library…"
            characterLimit={LIMITS.contextNoteLength}
            returnKeyType="done"
          />
          <View>
            <TimeField value={dueTime.value} onChange={changeDueTime} />
            <RecurrenceField
              value={recurrence.value}
              startDate={dueDate.value ?? today}
              onChange={changeRecurrence}
            />
            <ListRow
              icon="flag-outline"
              title="Goal"
              value={goal?.title ?? 'No goal'}
              hasChevron
              onPress={() => setIsGoalPickerOpen(true)}
            />
          </View>
          <GoalPickerSheet
            isOpen={isGoalPickerOpen}
            onClose={() => setIsGoalPickerOpen(false)}
            title="Choose a goal"
            selectedGoalId={goalId.value}
            onSelect={goalId.onChange}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: 12 }, titleInput: { minHeight: 48 } });
