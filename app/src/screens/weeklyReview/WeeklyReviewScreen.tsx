import { buildWeeklyReview, getWeekStartDate } from '@keel/core';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { DiscussButton } from '../../components/goals/DiscussButton';
import { SyncedEmptyState } from '../../components/goals/SyncedEmptyState';
import { TaskList } from '../../components/goals/tasks/TaskList';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { formatShortDate } from '../../formatting/dates';
import { useToday } from '../../stores/goals/clock';
import { useGoals } from '../../stores/goals/goalHooks';
import { useOverdueTasks, useTasksCompletedBetween } from '../../stores/goals/taskHooks';
import { OverdueDecisions } from './OverdueDecisions';
import { ReviewSummary } from './ReviewSummary';
import { buildReviewDraft } from './reviewText';

export function WeeklyReviewScreen(): ReactElement {
  const today = useToday();
  const firstDate = getWeekStartDate(today);
  const completedTasks = useTasksCompletedBetween(firstDate, today);
  const overdueTasks = useOverdueTasks();
  const review = buildWeeklyReview({ goals: useGoals('active'), completedTasks, overdueTasks });
  const isEmpty = review.total.percentage === null;

  return (
    <Screen>
      <TaskList
        rowVariant="agenda"
        header={
          <>
            <ScreenTitle
              title="Your week"
              subtitle={`${formatShortDate(firstDate, today)} to ${formatShortDate(today, today)}`}
            />
            {!isEmpty && <ReviewSummary review={review} completedTasks={completedTasks} />}
          </>
        }
        sections={[
          { title: 'Overdue: do it, move it or let it go', tasks: overdueTasks },
          { title: 'Done this week', tasks: completedTasks },
        ]}
        renderTaskActions={(task) => !task.done && <OverdueDecisions task={task} />}
        footer={
          isEmpty && (
            <SyncedEmptyState>
              <EmptyState
                icon="stats-chart-outline"
                title="A quiet week"
                message="Nothing was finished and nothing is overdue. Talk through what next week should hold."
              />
            </SyncedEmptyState>
          )
        }
      />
      <DiscussButton chatParams={{ text: buildReviewDraft(review) }} />
    </Screen>
  );
}
