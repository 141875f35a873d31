import { countBy } from 'es-toolkit/array/countBy';
import { calculateProgress, type Goal, type Task } from '../goals';

export interface CompletionRate {
  completedCount: number;
  overdueCount: number;
  /** `completedCount` as a percentage of both counts; null when both are 0. */
  percentage: number | null;
}

export interface GoalCompletionRate extends CompletionRate {
  goal: Pick<Goal, 'id' | 'title'>;
}

export interface WeeklyReview {
  total: CompletionRate;
  goals: GoalCompletionRate[];
}

interface WeeklyReviewInput {
  goals: readonly Pick<Goal, 'id' | 'title'>[];
  /** The tasks completed in the last seven days. */
  completedTasks: readonly Pick<Task, 'goalId'>[];
  overdueTasks: readonly Pick<Task, 'goalId'>[];
}

/** Returns the completion rate of all tasks, and of each of `goals` in their given order. */
export function buildWeeklyReview(input: WeeklyReviewInput): WeeklyReview {
  const { goals, completedTasks, overdueTasks } = input;
  const completedCounts = countBy(completedTasks, (task) => task.goalId ?? '');
  const overdueCounts = countBy(overdueTasks, (task) => task.goalId ?? '');
  return {
    total: calculateCompletionRate(completedTasks.length, overdueTasks.length),
    goals: goals.map((goal) => ({
      goal,
      ...calculateCompletionRate(completedCounts[goal.id] ?? 0, overdueCounts[goal.id] ?? 0),
    })),
  };
}

function calculateCompletionRate(completedCount: number, overdueCount: number): CompletionRate {
  const plannedCount = completedCount + overdueCount;
  const percentage = plannedCount === 0 ? null : calculateProgress(completedCount, plannedCount);
  return { completedCount, overdueCount, percentage };
}
