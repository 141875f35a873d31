import { countElapsedDays, type Task } from '@keel/core';
import { formatCount } from '../../../formatting/counts';
import { formatShortDate } from '../../../formatting/dates';
import type { GoalSummary } from '../../../stores/goals/goalHooks';

interface GoalStateInput {
  summary: GoalSummary;
  /** Time of the reply that raised the drift. */
  raisedAt: string;
  now: Date;
  today: string;
}

/** Describes the goal as it is now, which can differ from when its drift was raised. */
export function describeGoalState({ summary, raisedAt, now, today }: GoalStateInput): string {
  const { goal, driftReason, openTasks, completedTasks, taskCount } = summary;
  if (goal.status === 'done') return 'You finished this goal.';
  if (goal.status === 'dropped') return 'You dropped this goal. It’s there if you want it back.';

  const comebackTask = findCompletionSince(completedTasks, raisedAt);
  const comebackText = comebackTask ? `You finished “${comebackTask.title}”. ` : '';
  if (driftReason === null) {
    return comebackTask
      ? `${comebackText}Good to have you back.`
      : 'Your plan is up to date again.';
  }
  if (driftReason === 'target_date_passed' && goal.targetDate) {
    const targetDate = formatShortDate(goal.targetDate, today);
    return `${comebackText}Your ${targetDate} target has passed, with ${formatCount(openTasks.length, 'task')} to go.`;
  }

  const idleDuration = formatCount(countElapsedDays(goal.lastProgressAt, now), 'day');
  if (taskCount === 0) return `No tasks yet, after ${idleDuration}.`;
  if (openTasks.length === 0) return `Every task is done, and nothing new in ${idleDuration}.`;
  return `Nothing finished in ${idleDuration}.`;
}

function findCompletionSince(completedTasks: readonly Task[], instant: string): Task | undefined {
  const [latestTask] = completedTasks;
  return latestTask?.completedAt && latestTask.completedAt >= instant ? latestTask : undefined;
}
