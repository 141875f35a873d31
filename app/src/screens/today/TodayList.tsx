import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { SyncedEmptyState } from '../../components/goals/SyncedEmptyState';
import { TaskList } from '../../components/goals/tasks/TaskList';
import { useToday } from '../../stores/goals/clock';
import {
  useOverdueTasks,
  useTasksCompletedBetween,
  useTasksDueOn,
} from '../../stores/goals/taskHooks';
import { RescheduleButton } from './RescheduleButton';
import { WeekCard } from './WeekCard';

export function TodayList({ header }: { header: ReactElement }): ReactElement {
  const today = useToday();
  const overdueTasks = useOverdueTasks();
  const dueTasks = useTasksDueOn(today);
  const completedTasks = useTasksCompletedBetween(today, today);

  return (
    <TaskList
      rowVariant="agenda"
      header={
        <>
          {header}
          <WeekCard />
        </>
      }
      sections={[
        {
          title: 'Overdue',
          tasks: overdueTasks,
          action: <RescheduleButton tasks={overdueTasks} />,
        },
        { title: 'Due today', tasks: dueTasks },
        { title: 'Done', tasks: completedTasks },
      ]}
      footer={
        overdueTasks.length + dueTasks.length === 0 && (
          <SyncedEmptyState>
            {completedTasks.length > 0 ? (
              <EmptyState
                icon="checkmark-done-outline"
                tone="success"
                title="All done for today"
                message="Enjoy it, or get ahead on something in Upcoming."
              />
            ) : (
              <EmptyState
                icon="sunny-outline"
                title="Nothing due today"
                message="Add one small thing that moves a goal forward."
              />
            )}
          </SyncedEmptyState>
        )
      }
    />
  );
}
