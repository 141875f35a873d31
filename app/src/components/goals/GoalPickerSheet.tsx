import type { ReactElement } from 'react';
import { useGoals } from '../../stores/goals/goalHooks';
import { MenuSheet, type MenuItem } from '../MenuSheet';

interface GoalPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** null marks "No goal"; undefined marks nothing. */
  selectedGoalId?: string | null;
  /** Runs after the sheet has closed. */
  onSelect: (goalId: string | null) => void;
}

/** Chooses one of the active goals, or none. */
export function GoalPickerSheet({
  selectedGoalId,
  onSelect,
  ...props
}: GoalPickerSheetProps): ReactElement {
  const goals = useGoals('active');

  function getSelection(goalId: string | null): Pick<MenuItem, 'isSelected' | 'onPress'> {
    return {
      isSelected: selectedGoalId === undefined ? undefined : selectedGoalId === goalId,
      onPress: () => onSelect(goalId),
    };
  }

  const items: MenuItem[] = [
    {
      label: 'No goal',
      description: 'A to-do on its own',
      icon: 'list-outline',
      ...getSelection(null),
    },
    ...goals.map((goal): MenuItem => ({
      label: goal.title,
      icon: 'flag-outline',
      ...getSelection(goal.id),
    })),
  ];
  return <MenuSheet {...props} items={items} />;
}
