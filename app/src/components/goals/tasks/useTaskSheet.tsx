import { useState, type ReactElement } from 'react';
import { useGoalRecords } from '../../../stores/goals/goalStore';
import { useOpeningCount } from '../useOpeningCount';
import { TaskSheet } from './TaskSheet';

interface TaskSheetController {
  openTask: (taskId: string) => void;
  /** Render this once, outside the list's rows. */
  taskSheet: ReactElement;
}

export function useTaskSheet(): TaskSheetController {
  const [taskId, setTaskId] = useState<string | null>(null);
  const task = useGoalRecords((records) => (taskId === null ? undefined : records.getTask(taskId)));
  const openingCount = useOpeningCount(task !== undefined);
  // Another device deleted the task.
  if (taskId !== null && !task) setTaskId(null);

  return {
    openTask: setTaskId,
    taskSheet: <TaskSheet key={openingCount} task={task} onClose={() => setTaskId(null)} />,
  };
}
