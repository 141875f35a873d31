import {
  findExceededLimit,
  isActiveGoal,
  isGoalEdit,
  isOpenTask,
  mergeGoalMutation,
  mergeTaskMutation,
  mutationSchema,
  type GoalEdit,
  type GoalUsage,
  type Mutation,
  type Rejection,
  type TaskEdit,
} from '@keel/core';
import { formatIssues } from '../config/parseConfig';
import type { MergedGoal, MergedTask, TaskSummary } from './records';

export type UnvalidatedMutation = Pick<Mutation, 'id' | 'recordId'>;

type Refusal = Omit<Rejection, 'mutationId'>;

export interface BatchRecords {
  goals: Map<string, MergedGoal>;
  tasks: Map<string, MergedTask>;
  usage: GoalUsage;
}

const EMPTY_TASK_SUMMARY: TaskSummary = { taskCount: 0, openTaskCount: 0, nextTask: null };

/** Applies mutations in memory and keeps the counts current. It replaces records, never mutates them. */
export class MutationBatch implements BatchRecords {
  readonly goals: Map<string, MergedGoal>;
  readonly tasks: Map<string, MergedTask>;
  readonly rejections: Rejection[] = [];
  usage: GoalUsage;

  /** `stored` must hold every existing record that the mutations or their tasks name. */
  constructor(
    stored: BatchRecords,
    private readonly now: Date,
  ) {
    this.goals = new Map(stored.goals);
    this.tasks = new Map(stored.tasks);
    this.usage = stored.usage;
  }

  apply(candidate: UnvalidatedMutation): void {
    const refusal = this.validateAndApply(candidate);
    if (refusal) this.rejections.push({ mutationId: candidate.id, ...refusal });
  }

  private validateAndApply(candidate: UnvalidatedMutation): Refusal | null {
    const { data: mutation, error } = mutationSchema.safeParse(candidate);
    if (!mutation) return { code: 'invalid_request', message: formatIssues(error) };
    return isGoalEdit(mutation) ? this.applyToGoal(mutation) : this.applyToTask(mutation);
  }

  private applyToGoal(mutation: Mutation & GoalEdit): Refusal | null {
    const previous = this.goals.get(mutation.recordId);
    const goal = mergeGoalMutation(previous, mutation, this.now);
    if (!goal) return { code: 'not_found', message: `recordId: no goal ${mutation.recordId}` };
    const activeGoalCount =
      this.usage.activeGoalCount + Number(isActiveGoal(goal)) - Number(isActiveGoal(previous));
    const refusal = this.updateUsage({ activeGoalCount });
    if (refusal) return refusal;
    this.goals.set(goal.id, { ...EMPTY_TASK_SUMMARY, ...goal });
    return null;
  }

  private applyToTask(mutation: Mutation & TaskEdit): Refusal | null {
    const previous = this.tasks.get(mutation.recordId);
    const merged = mergeTaskMutation(previous, mutation, this.now);
    if (!merged) return { code: 'not_found', message: `recordId: no task ${mutation.recordId}` };
    const openTaskCount =
      this.usage.openTaskCount + Number(isOpenTask(merged)) - Number(isOpenTask(previous));
    const refusal = this.updateUsage({ openTaskCount });
    if (refusal) return refusal;
    // When the creation of a goal was rejected, its tasks are kept as to-dos.
    const hasUnknownGoal = merged.goalId !== null && !this.goals.has(merged.goalId);
    const task = hasUnknownGoal ? { ...merged, goalId: null } : merged;
    this.tasks.set(task.id, task);
    if (previous) this.addToTaskCounts(previous, -1);
    this.addToTaskCounts(task, 1);
    return null;
  }

  private updateUsage(changes: Partial<GoalUsage>): Refusal | null {
    const usage = { ...this.usage, ...changes };
    const exceededLimit = findExceededLimit(this.usage, usage);
    if (!exceededLimit) this.usage = usage;
    return exceededLimit;
  }

  private addToTaskCounts(task: MergedTask, delta: 1 | -1): void {
    const goal = task.goalId ? this.goals.get(task.goalId) : undefined;
    if (!goal || task.deletedAt) return;
    this.goals.set(goal.id, {
      ...goal,
      taskCount: goal.taskCount + delta,
      openTaskCount: goal.openTaskCount + (task.done ? 0 : delta),
    });
  }
}
