import type { EditHistory, Goal, GoalUsage, Task } from '@keel/core';
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Query,
} from 'firebase-admin/firestore';
import { getUserCollection } from '../database/collections';
import type { Committed } from '../database/readChanges';

/** Fields derived from a goal's tasks, so that reading a goal never reads its tasks. */
export interface TaskSummary {
  taskCount: number;
  openTaskCount: number;
  /** The open task with the lowest position. */
  nextTask: Pick<Task, 'id' | 'title' | 'dueDate'> | null;
}

export type MergedGoal = Goal & EditHistory & TaskSummary;
export type MergedTask = Task & EditHistory;
export type StoredGoal = MergedGoal & Committed;

export interface StoredTask extends MergedTask, Committed {
  /** Open, and without a goal or in an active one. Stored so that a query can filter on it. */
  isActionable: boolean;
}

export function getGoalCollection(
  firestore: Firestore,
  userId: string,
): CollectionReference<StoredGoal> {
  return getUserCollection(firestore, userId, 'goals');
}

export function getTaskCollection(
  firestore: Firestore,
  userId: string,
): CollectionReference<StoredTask> {
  return getUserCollection(firestore, userId, 'tasks');
}

export function getUsageReference(
  firestore: Firestore,
  userId: string,
): DocumentReference<GoalUsage> {
  return getUserCollection<GoalUsage>(firestore, userId, 'goalCounters').doc('usage');
}

export function selectOpenTasks(tasks: Query<StoredTask>): Query<StoredTask> {
  return tasks.where('deletedAt', '==', null).where('done', '==', false);
}

/** Selects the completed tasks, newest first. */
export function selectCompletedTasks(tasks: Query<StoredTask>): Query<StoredTask> {
  return tasks
    .where('deletedAt', '==', null)
    .where('done', '==', true)
    .orderBy('completedAt', 'desc');
}
