import { describe, expect, it } from 'vitest';
import { calculateGoalProgress } from './progress';

function buildTasks(completedCount, taskCount) {
  return Array.from({ length: taskCount }, (_, index) => ({ done: index < completedCount }));
}

describe('calculateGoalProgress', () => {
  it.each([
    [0, 0, 0],
    [2, 4, 50],
    [1, 3, 33],
    [2, 3, 67],
    [29, 200, 15],
    [3, 3, 100],
  ])('rounds %i of %i tasks to %i percent', (completedCount, taskCount, expected) => {
    expect(calculateGoalProgress(buildTasks(completedCount, taskCount))).toBe(expected);
  });

  it('ignores deleted tasks', () => {
    const tasks = [{ done: true }, { done: false, deletedAt: '2027-01-10T00:00:00.000Z' }];

    expect(calculateGoalProgress(tasks)).toBe(100);
  });
});
