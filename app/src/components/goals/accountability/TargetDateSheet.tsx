import type { Goal } from '@keel/core';
import type { ReactElement } from 'react';
import { formatShortDate } from '../../../formatting/dates';
import { useToday } from '../../../stores/goals/clock';
import { updateGoal } from '../../../stores/goals/goalActions';
import { Sheet } from '../../Sheet';
import { showToast } from '../../toastStore';
import { DateField } from '../DateField';
import { getTargetDateShortcuts } from '../dateShortcuts';

interface TargetDateSheetProps {
  goal: Goal;
  isOpen: boolean;
  onClose: () => void;
}

export function TargetDateSheet({ goal, isOpen, onClose }: TargetDateSheetProps): ReactElement {
  const today = useToday();

  function changeTargetDate(targetDate: string | null): void {
    if (!updateGoal(goal.id, { targetDate })) return;
    onClose();
    showToast(
      targetDate ? `Target set to ${formatShortDate(targetDate, today)}` : 'Target date removed',
      {
        label: 'Undo',
        onPress: () => updateGoal(goal.id, { targetDate: goal.targetDate }),
      },
    );
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Pick a new date">
      <DateField
        label="Target date"
        value={goal.targetDate}
        onChange={changeTargetDate}
        getShortcuts={getTargetDateShortcuts}
      />
    </Sheet>
  );
}
