import {
  compareByCompletion,
  compareByPosition,
  compareStrings,
  isActiveGoal,
  isOpenTask,
  type Goal,
  type GoalUsage,
  type Task,
} from '@keel/core';
import { TaskIndex } from './TaskIndex';

const NO_GOAL_KEY = '';
/** Sorts after every date. */
export const NO_DATE_KEY = 'undated';
const END_OF_DAY = '24:00';

function compareByDueTime(first: Task, second: Task): number {
  return (
    compareStrings(first.dueTime ?? END_OF_DAY, second.dueTime ?? END_OF_DAY) ||
    compareByPosition(first, second)
  );
}

function compareByCreation(first: Task, second: Task): number {
  return (
    compareStrings(first.createdAt, second.createdAt) ||
    compareStrings(first.dueDate ?? '', second.dueDate ?? '') ||
    compareByPosition(first, second)
  );
}

/** The goals and tasks in memory, with their indexes. The indexes exclude deleted tasks. */
export class GoalRecords {
  /** Includes deleted goals, as `tasks` includes deleted tasks, so that Undo can restore them. */
  readonly goals = new Map<string, Goal>();
  readonly tasks = new Map<string, Task>();
  readonly usage: GoalUsage = { activeGoalCount: 0, openTaskCount: 0 };

  readonly openByDueDate = new TaskIndex(
    (task) => (task.done ? null : (task.dueDate ?? NO_DATE_KEY)),
    compareByDueTime,
  );
  /** Keyed by the UTC date, so that a change of time zone needs no new index. */
  readonly completedByUtcDate = new TaskIndex(
    (task) => task.completedAt?.slice(0, 10) ?? null,
    compareByCompletion,
  );
  readonly bySeries = new TaskIndex((task) => task.seriesId, compareByCreation);
  private readonly openByGoal = new TaskIndex(
    (task) => (task.done ? null : (task.goalId ?? NO_GOAL_KEY)),
    compareByPosition,
  );
  private readonly completedByGoal = new TaskIndex(
    (task) => (task.done ? (task.goalId ?? NO_GOAL_KEY) : null),
    compareByCompletion,
  );
  private readonly indexes = [
    this.openByDueDate,
    this.completedByUtcDate,
    this.bySeries,
    this.openByGoal,
    this.completedByGoal,
  ];

  /** Returns undefined for a deleted goal. */
  getGoal(goalId: string | null): Goal | undefined {
    const goal = this.goals.get(goalId ?? NO_GOAL_KEY);
    return goal?.deletedAt ? undefined : goal;
  }

  /** Returns undefined for a deleted task. */
  getTask(taskId: string): Task | undefined {
    const task = this.tasks.get(taskId);
    return task?.deletedAt ? undefined : task;
  }

  /** Returns the open tasks of a goal by position; for null, those without a goal. */
  getOpenTasks(goalId: string | null): readonly Task[] {
    return this.openByGoal.getTasks(goalId ?? NO_GOAL_KEY);
  }

  /** Returns the completed tasks of a goal, newest first; for null, those without a goal. */
  getCompletedTasks(goalId: string | null): readonly Task[] {
    return this.completedByGoal.getTasks(goalId ?? NO_GOAL_KEY);
  }

  setGoal(goalId: string, goal: Goal | undefined): void {
    const wasActive = isActiveGoal(this.goals.get(goalId));
    this.usage.activeGoalCount += Number(isActiveGoal(goal)) - Number(wasActive);
    if (goal) this.goals.set(goalId, goal);
    else this.goals.delete(goalId);
  }

  setTask(taskId: string, task: Task | undefined): void {
    const previousTask = this.getTask(taskId);
    this.usage.openTaskCount += Number(isOpenTask(task)) - Number(isOpenTask(previousTask));
    for (const index of this.indexes) {
      if (previousTask) index.remove(previousTask);
      if (task && !task.deletedAt) index.add(task);
    }
    if (task) this.tasks.set(taskId, task);
    else this.tasks.delete(taskId);
  }
}
