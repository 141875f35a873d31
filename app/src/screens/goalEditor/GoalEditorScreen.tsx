import type { Goal } from '@keel/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { pickBy } from 'es-toolkit/object/pickBy';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { GoalNotFound } from '../../components/goals/GoalNotFound';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routes';
import { createGoal, updateGoal } from '../../stores/goals/goalActions';
import { useGoal } from '../../stores/goals/goalHooks';
import { GoalFields } from './GoalFields';
import { useGoalForm, type GoalFormValues } from './goalForm';

export function GoalEditorScreen({ route }: ScreenProps<'GoalEditor'>): ReactElement {
  const goalId = route.params?.goalId ?? null;
  const goal = useGoal(goalId);
  return goalId !== null && !goal ? <GoalNotFound /> : <GoalEditor goal={goal} />;
}

function GoalEditor({ goal }: { goal: Goal | undefined }): ReactElement {
  const navigation = useNavigation();
  const form = useGoalForm(goal);
  const { isDirty, dirtyFields } = useFormState({ control: form.control });
  const { discardSheet, allowLeaving } = useDiscardGuard(isDirty);

  function saveGoal(values: GoalFormValues): void {
    // A second tap can arrive during the transition to the next screen.
    if (!navigation.isFocused()) return;
    if (goal) {
      // Writing only the changed fields preserves an edit from another device.
      const changes = pickBy(values, (_value, name) => dirtyFields[name] === true);
      if (!updateGoal(goal.id, changes)) return;
      allowLeaving();
      navigation.goBack();
    } else {
      const goalId = createGoal(values);
      if (!goalId) return;
      allowLeaving();
      navigation.dispatch(StackActions.replace('GoalDetail', { goalId }));
    }
  }

  return (
    <FormScreen
      title={goal ? 'Edit goal' : 'New goal'}
      footer={<Button label="Save goal" onPress={() => void form.handleSubmit(saveGoal)()} />}
    >
      <GoalFields form={form} autoFocus={!goal} />
      {discardSheet}
    </FormScreen>
  );
}
