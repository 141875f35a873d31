import { describe, expect, it } from 'vitest';
import { buildWeeklyReview } from './weeklyReview';

const betaGoal = { id: 'beta', title: 'Launch the beta' };
const idleGoal = { id: 'idle', title: 'Pass Spanish B1' };

const review = buildWeeklyReview({
  goals: [betaGoal, idleGoal],
  completedTasks: [{ goalId: 'beta' }, { goalId: 'beta' }, { goalId: null }],
  overdueTasks: [{ goalId: 'beta' }],
});

describe('buildWeeklyReview', () => {
  it('divides the completions of a goal by its completed and overdue tasks', () => {
    expect(review.goals[0]).toEqual({
      goal: betaGoal,
      completedCount: 2,
      overdueCount: 1,
      percentage: 67,
    });
  });

  it('gives no percentage to a goal with nothing completed or overdue', () => {
    expect(review.goals[1]?.percentage).toBeNull();
  });

  it('includes tasks without a goal in the total', () => {
    expect(review.total).toEqual({ completedCount: 3, overdueCount: 1, percentage: 75 });
  });
});
