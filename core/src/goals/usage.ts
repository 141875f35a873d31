import { LIMITS } from '../limits';
import type { Goal, Task } from './records';

export interface GoalUsage {
  activeGoalCount: number;
  openTaskCount: number;
}

export interface ExceededLimit {
  code: 'active_goal_limit' | 'open_task_limit';
  message: string;
}

export function isActiveGoal(goal: Goal | undefined): boolean {
  return goal?.status === 'active' && goal.deletedAt === null;
}

export function isOpenTask(task: Task | undefined): boolean {
  return task?.done === false && task.deletedAt === null;
}

/** Returns the limit that a change from `previous` to `next` exceeds. A decrease exceeds none. */
export function findExceededLimit(previous: GoalUsage, next: GoalUsage): ExceededLimit | null {
  if (next.activeGoalCount > Math.max(previous.activeGoalCount, LIMITS.activeGoals)) {
    const message = `activeGoalCount ${next.activeGoalCount} exceeds ${LIMITS.activeGoals}`;
    return { code: 'active_goal_limit', message };
  }
  if (next.openTaskCount > Math.max(previous.openTaskCount, LIMITS.openTasks)) {
    const message = `openTaskCount ${next.openTaskCount} exceeds ${LIMITS.openTasks}`;
    return { code: 'open_task_limit', message };
  }
  return null;
}
