import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { formatCount } from '../../formatting/counts';

interface DeleteGoalSheetProps {
  isOpen: boolean;
  onClose: () => void;
  taskCount: number;
  onDelete: (options: { keepTasks: boolean }) => void;
}

export function DeleteGoalSheet({
  taskCount,
  onDelete,
  ...props
}: DeleteGoalSheetProps): ReactElement {
  const hasTasks = taskCount > 0;
  return (
    <Sheet
      {...props}
      title="Delete this goal?"
      footer={
        <>
          {hasTasks && (
            <Button
              label="Delete goal, keep tasks"
              variant="inverse"
              onPress={() => onDelete({ keepTasks: true })}
            />
          )}
          <Button
            label={hasTasks ? 'Delete goal and tasks' : 'Delete goal'}
            variant="danger"
            onPress={() => onDelete({ keepTasks: false })}
          />
          <Button label="Cancel" variant="outline" onPress={props.onClose} />
        </>
      }
    >
      <Text color="textSecondary">
        {hasTasks
          ? `It has ${formatCount(taskCount, 'task')}. Tasks that you keep become to-dos without a goal.`
          : 'Keel will stop tracking it.'}
      </Text>
    </Sheet>
  );
}
