import { randomUUID } from 'node:crypto';
import { omit } from 'es-toolkit';
import type { Edit, Goal, Mutation, Task } from '../src';

/** `createdAt`, `activatedAt` and `lastProgressAt` default to whichever of them is given. */
export function buildGoal(overrides: Partial<Goal> = {}): Goal {
  const { activatedAt, createdAt, lastProgressAt } = overrides;
  const instant = activatedAt ?? createdAt ?? lastProgressAt ?? new Date().toISOString();
  return {
    id: randomUUID(),
    title: 'Launch the beta',
    reason: null,
    targetDate: null,
    status: 'active',
    activatedAt: instant,
    lastProgressAt: instant,
    createdAt: instant,
    deletedAt: null,
    ...overrides,
  };
}

let nextPosition = 0;

/** Tasks are positioned in the order of the calls. `done` and `completedAt` imply each other. */
export function buildTask(overrides: Partial<Task> = {}): Task {
  const now = new Date().toISOString();
  const completedAt = overrides.completedAt ?? (overrides.done ? now : null);
  const id = overrides.id ?? randomUUID();
  nextPosition += 1024;
  return {
    id,
    goalId: null,
    title: 'Book five customer calls',
    dueDate: null,
    dueTime: null,
    contextNote: null,
    done: completedAt !== null,
    completedAt,
    position: nextPosition,
    postponeCount: 0,
    recurrence: null,
    seriesId: overrides.recurrence ? id : null,
    createdAt: completedAt ?? now,
    deletedAt: null,
    ...overrides,
  };
}

export function buildMutation(edit: Edit, editedAt = new Date().toISOString()): Mutation {
  return { ...edit, id: randomUUID(), editedAt };
}

export function buildGoalCreation(goal: Goal): Mutation {
  const fields = omit(goal, ['id', 'lastProgressAt']);
  return buildMutation({ type: 'create_goal', recordId: goal.id, fields }, goal.createdAt);
}

export function buildTaskCreation(task: Task): Mutation {
  const fields = omit(task, ['id', 'done']);
  return buildMutation({ type: 'create_task', recordId: task.id, fields }, task.createdAt);
}
