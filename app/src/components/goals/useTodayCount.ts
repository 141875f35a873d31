import { useToday } from '../../stores/goals/clock';
import { useOverdueTasks, useTasksDueOn } from '../../stores/goals/taskHooks';

/** Returns the number of open tasks that are due today or overdue. */
export function useTodayCount(): number {
  const overdueTasks = useOverdueTasks();
  const dueTasks = useTasksDueOn(useToday());
  return overdueTasks.length + dueTasks.length;
}
