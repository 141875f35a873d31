import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, proposalSchema, type ProposalRow } from '@keel/core';
import type { ReactElement } from 'react';
import { Controller, useForm, type Control } from 'react-hook-form';
import { View } from 'react-native';
import type { ProposalChanges } from '../../../stores/goals/edits/proposalEdits';
import { createThemedStyles } from '../../../theme';
import { Button } from '../../Button';
import { FormTextField } from '../../FormTextField';
import { Sheet } from '../../Sheet';
import { Text } from '../../Text';
import { showToast } from '../../toastStore';
import { DateField } from '../DateField';
import { getDueDateShortcuts, getTargetDateShortcuts } from '../dateShortcuts';

const changesSchema = proposalSchema.pick({ newGoal: true, rows: true });

interface ProposalEditorSheetProps {
  isOpen: boolean;
  changes: ProposalChanges;
  /** Every way of closing the sheet keeps the edits. */
  onSave: (changes: ProposalChanges) => void;
}

export function ProposalEditorSheet({
  isOpen,
  changes,
  onSave,
}: ProposalEditorSheetProps): ReactElement {
  const styles = useStyles();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(changesSchema),
    defaultValues: changes,
  });

  function submitForm(): void {
    void handleSubmit(onSave, () => showToast('Check the highlighted field.'))();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={submitForm}
      title="Edit the plan"
      footer={<Button label="Done" onPress={submitForm} />}
    >
      {changes.newGoal && (
        <View style={styles.group}>
          <FormTextField
            control={control}
            name="newGoal.title"
            label="Goal"
            characterLimit={LIMITS.goalTitleLength}
          />
          <Controller
            control={control}
            name="newGoal.targetDate"
            render={({ field }) => (
              <DateField
                label="Target date"
                value={field.value}
                onChange={field.onChange}
                getShortcuts={getTargetDateShortcuts}
              />
            )}
          />
        </View>
      )}
      {changes.rows.map(
        (row, index) =>
          row.type !== 'complete_task' && (
            <View key={row.taskId} style={styles.group}>
              <RowFields control={control} row={row} index={index} />
            </View>
          ),
      )}
    </Sheet>
  );
}

interface RowFieldsProps {
  control: Control<ProposalChanges>;
  row: ProposalRow;
  index: number;
}

function RowFields({ control, row, index }: RowFieldsProps): ReactElement {
  const isNewTask = row.type === 'create_task';
  return (
    <>
      {isNewTask ? (
        <FormTextField
          control={control}
          name={`rows.${index}.title`}
          label={`Task ${index + 1}`}
          characterLimit={LIMITS.taskTitleLength}
        />
      ) : (
        <Text weight="medium">{row.title}</Text>
      )}
      <Controller
        control={control}
        name={`rows.${index}.dueDate`}
        render={({ field }) => (
          <DateField
            label="Due"
            value={field.value}
            onChange={field.onChange}
            getShortcuts={getDueDateShortcuts}
            isRequired={!isNewTask}
          />
        )}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: {
    gap: 12,
    marginBottom: 16,
    paddingBottom: 12,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
