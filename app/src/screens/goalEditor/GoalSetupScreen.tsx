import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FormScreen } from '../../components/FormScreen';
import { createGoal } from '../../stores/goals/goalActions';
import { completeGoalSetup, useSessionStore } from '../../stores/sessionStore';
import { GoalFields } from './GoalFields';
import { useGoalForm, type GoalFormValues } from './goalForm';

export function GoalSetupScreen(): ReactElement {
  const form = useGoalForm();
  const { isDirty } = useFormState({ control: form.control });
  const [isSkipSheetOpen, setIsSkipSheetOpen] = useState(false);

  function saveGoal(values: GoalFormValues): void {
    // A second tap can arrive during the transition to Chats.
    if (useSessionStore.getState().isGoalSetupPending && createGoal(values)) completeGoalSetup();
  }

  return (
    <FormScreen
      navigationButton="none"
      headerRight={
        <Button
          label="Skip"
          variant="ghost"
          size="small"
          onPress={isDirty ? () => setIsSkipSheetOpen(true) : completeGoalSetup}
        />
      }
      title="What are you working toward?"
      subtitle="Name one goal. Keel helps you plan it, and notices when you drift."
      footer={<Button label="Save goal" onPress={() => void form.handleSubmit(saveGoal)()} />}
    >
      <GoalFields form={form} />
      <ConfirmSheet
        isOpen={isSkipSheetOpen}
        onClose={() => setIsSkipSheetOpen(false)}
        title="Skip without saving?"
        message="You can add a goal any time from Goals."
        confirmLabel="Skip for now"
        cancelLabel="Keep editing"
        onConfirm={completeGoalSetup}
      />
    </FormScreen>
  );
}
