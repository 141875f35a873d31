import { addCalendarDays, DAYS_PER_WEEK } from '@keel/core';
import { partition } from 'es-toolkit/array/partition';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { SyncedEmptyState } from '../../components/goals/SyncedEmptyState';
import { TaskList } from '../../components/goals/tasks/TaskList';
import { useToday } from '../../stores/goals/clock';
import { useUndatedTasks, useUpcomingTasks } from '../../stores/goals/taskHooks';

export function UpcomingList({ header }: { header: ReactElement }): ReactElement {
  const today = useToday();
  const weekEndDate = addCalendarDays(today, DAYS_PER_WEEK);
  const tasks = useUpcomingTasks();
  const [weekTasks, laterTasks] = partition(
    tasks,
    ({ dueDate }) => dueDate !== null && dueDate <= weekEndDate,
  );

  return (
    <TaskList
      rowVariant="agenda"
      header={header}
      sections={[
        { title: 'Next 7 days', tasks: weekTasks },
        { title: 'Later', tasks: laterTasks },
      ]}
      footer={
        tasks.length === 0 && (
          <SyncedEmptyState>
            <EmptyState
              icon="calendar-outline"
              title="Nothing coming up"
              message="Give a task a date, and it waits here until its day."
            />
          </SyncedEmptyState>
        )
      }
    />
  );
}

export function AnytimeList({ header }: { header: ReactElement }): ReactElement {
  const tasks = useUndatedTasks();
  const [standaloneTasks, goalTasks] = partition(tasks, ({ goalId }) => goalId === null);

  return (
    <TaskList
      rowVariant="agenda"
      header={header}
      sections={[
        { title: 'To-dos', tasks: standaloneTasks },
        { title: 'From your goals', tasks: goalTasks },
      ]}
      footer={
        tasks.length === 0 && (
          <SyncedEmptyState>
            <EmptyState
              icon="file-tray-outline"
              title="No tasks without a date"
              message="Add anything that you don’t want to forget, and schedule it later."
            />
          </SyncedEmptyState>
        )
      }
    />
  );
}
