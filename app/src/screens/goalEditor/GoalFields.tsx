import { LIMITS } from '@keel/core';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { FormTextField } from '../../components/FormTextField';
import { DateField } from '../../components/goals/DateField';
import { getTargetDateShortcuts } from '../../components/goals/dateShortcuts';
import type { GoalFormValues } from './goalForm';

interface GoalFieldsProps {
  form: UseFormReturn<GoalFormValues>;
  autoFocus?: boolean;
}

export function GoalFields({
  form: { control, setFocus },
  autoFocus,
}: GoalFieldsProps): ReactElement {
  const targetDate = useController({ control, name: 'targetDate' });
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Goal"
        placeholder="Run a half marathon"
        characterLimit={LIMITS.goalTitleLength}
        autoFocus={autoFocus}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('reason')}
      />
      <FormTextField
        control={control}
        name="reason"
        label="Why it matters"
        placeholder="I want to prove that I can stick with something."
        hint="Optional. Keel reminds you of this when you drift."
        characterLimit={LIMITS.goalReasonLength}
        multiline
      />
      <DateField
        label="Target date"
        value={targetDate.field.value}
        onChange={targetDate.field.onChange}
        getShortcuts={getTargetDateShortcuts}
        error={targetDate.fieldState.error?.message}
      />
    </>
  );
}
