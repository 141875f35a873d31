import {
  ApiError,
  compareByPosition,
  getLastProgressAt,
  isActiveGoal,
  isGoalEdit,
  isOpenTask,
  mutationSchema,
  type Goal,
  type Rejection,
  type Task,
} from '@keel/core';
import { compact, isEqual, pick, uniq } from 'es-toolkit';
import type { CollectionReference, Firestore, Query, Transaction } from 'firebase-admin/firestore';
import { getUserReference } from '../database/collections';
import { stampCommitTime } from '../database/readChanges';
import { MutationBatch, type BatchRecords, type UnvalidatedMutation } from './MutationBatch';
import {
  getGoalCollection,
  getTaskCollection,
  getUsageReference,
  selectCompletedTasks,
  selectOpenTasks,
  type MergedGoal,
  type StoredTask,
} from './records';

/** Keeps a commit and its index entries below Firestore's 10 MiB. */
const MAX_ACTIONABLE_UPDATE_COUNT = 2_000;

interface MutationResult {
  /** The current state of every existing record that the mutations name. */
  goals: Goal[];
  tasks: Task[];
  rejections: Rejection[];
}

interface TransactionContext {
  firestore: Firestore;
  userId: string;
  transaction: Transaction;
}

/**
 * Applies at most `MAX_MUTATIONS_PER_SYNC` mutations in one transaction. It is the only writer of
 * goals and tasks, because it maintains their counts and derived fields.
 */
export async function applyMutations(
  firestore: Firestore,
  { userId, mutations, now }: { userId: string; mutations: UnvalidatedMutation[]; now: Date },
): Promise<MutationResult> {
  if (mutations.length === 0) return { goals: [], tasks: [], rejections: [] };
  return firestore.runTransaction(async (transaction) => {
    const context = { firestore, userId, transaction };
    const [stored] = await Promise.all([
      readNamedRecords(context, mutations),
      assertUserExists(context),
    ]);
    const batch = new MutationBatch(stored, now);
    for (const mutation of mutations) batch.apply(mutation);
    const tasks = [...batch.tasks.values()];
    const goals = await Promise.all(
      [...batch.goals.values()].map((goal) => deriveGoalFields(context, goal, stored, tasks)),
    );
    const affectedTasks = await readTasksOfToggledGoals(context, goals, stored);

    for (const task of affectedTasks) {
      const reference = getTaskCollection(firestore, userId).doc(task.id);
      transaction.update(reference, { isActionable: isActionableTask(task, batch) });
    }
    for (const goal of goals.filter((goal) => !isEqual(goal, stored.goals.get(goal.id)))) {
      const reference = getGoalCollection(firestore, userId).doc(goal.id);
      transaction.set(reference, { ...goal, ...stampCommitTime() });
    }
    for (const task of tasks.filter((task) => task !== stored.tasks.get(task.id))) {
      const reference = getTaskCollection(firestore, userId).doc(task.id);
      const isActionable = isActionableTask(task, batch);
      transaction.set(reference, { ...task, isActionable, ...stampCommitTime() });
    }
    // Always writing this document serialises a user's syncs, so their commit times are ordered.
    transaction.set(getUsageReference(firestore, userId), batch.usage);
    return { goals, tasks, rejections: batch.rejections };
  });
}

/** Keeps a request that was authenticated just before account deletion from recreating records. */
async function assertUserExists({
  firestore,
  userId,
  transaction,
}: TransactionContext): Promise<void> {
  const user = (await transaction.get(getUserReference(firestore, userId))).data();
  if (!user || user.deletedAt) throw new ApiError('account_deleted', `User ${userId} is deleted`);
}

function getNamedIds(candidate: UnvalidatedMutation): { goalId?: string | null; taskId?: string } {
  const { recordId } = candidate;
  const mutation = mutationSchema.safeParse(candidate).data;
  // The phone needs the stored record to revert an invalid mutation, whose type may be unknown.
  if (!mutation) return { goalId: recordId, taskId: recordId };
  if (isGoalEdit(mutation)) return { goalId: recordId };
  return { goalId: mutation.fields.goalId, taskId: recordId };
}

async function readNamedRecords(
  { firestore, userId, transaction }: TransactionContext,
  mutations: UnvalidatedMutation[],
): Promise<BatchRecords> {
  const namedIds = mutations.map(getNamedIds);
  const usageSnapshot = await transaction.get(getUsageReference(firestore, userId));
  const taskIds = compact(namedIds.map(({ taskId }) => taskId));
  const tasks = await readRecords(transaction, getTaskCollection(firestore, userId), taskIds);
  const goalIds = compact([...namedIds, ...tasks.values()].map(({ goalId }) => goalId));
  const goals = await readRecords(transaction, getGoalCollection(firestore, userId), goalIds);
  return { goals, tasks, usage: usageSnapshot.data() ?? { activeGoalCount: 0, openTaskCount: 0 } };
}

async function readRecords<StoredRecord>(
  transaction: Transaction,
  collection: CollectionReference<StoredRecord>,
  ids: string[],
): Promise<Map<string, StoredRecord>> {
  if (ids.length === 0) return new Map();
  const snapshots = await transaction.getAll(...uniq(ids).map((id) => collection.doc(id)));
  return new Map(
    snapshots.flatMap((snapshot) => {
      const record = snapshot.data();
      return record ? [[snapshot.id, record]] : [];
    }),
  );
}

/** Sets `nextTask` and `lastProgressAt`. The reads grow with the batch, not with the goal. */
async function deriveGoalFields(
  { firestore, userId, transaction }: TransactionContext,
  goal: MergedGoal,
  stored: BatchRecords,
  batchTasks: Task[],
): Promise<MergedGoal> {
  // A query does not see the batch's writes, so it must read past the tasks that the batch replaces.
  const replacedCount = [...stored.tasks.values()].filter((task) => task.goalId === goal.id).length;
  const readUnchangedTasks = async (query: Query<StoredTask>): Promise<Task[]> => {
    const { docs } = await transaction.get(query.limit(replacedCount + 1));
    return docs.filter(({ id }) => !stored.tasks.has(id)).map((document) => document.data());
  };
  const goalTasks = getTaskCollection(firestore, userId).where('goalId', '==', goal.id);
  const unchangedTasks = await Promise.all([
    readUnchangedTasks(selectOpenTasks(goalTasks).orderBy('position')),
    readUnchangedTasks(selectCompletedTasks(goalTasks)),
  ]);
  const tasks = [...unchangedTasks.flat(), ...batchTasks.filter((task) => task.goalId === goal.id)];
  const [nextTask] = tasks.filter(isOpenTask).sort(compareByPosition);
  return {
    ...goal,
    nextTask: nextTask ? pick(nextTask, ['id', 'title', 'dueDate']) : null,
    lastProgressAt: getLastProgressAt(goal.activatedAt, tasks),
  };
}

function isActionableTask(task: Task, { goals }: BatchRecords): boolean {
  return isOpenTask(task) && (task.goalId === null || isActiveGoal(goals.get(task.goalId)));
}

/** Reads the stored open tasks of the goals that the batch activates or deactivates. */
async function readTasksOfToggledGoals(
  { firestore, userId, transaction }: TransactionContext,
  goals: Goal[],
  stored: BatchRecords,
): Promise<Task[]> {
  const toggledGoals = goals.filter(
    (goal) =>
      stored.goals.has(goal.id) && isActiveGoal(goal) !== isActiveGoal(stored.goals.get(goal.id)),
  );
  const openTasks = selectOpenTasks(getTaskCollection(firestore, userId)).orderBy('position');
  const snapshots = await Promise.all(
    toggledGoals.map(({ id }) => transaction.get(openTasks.where('goalId', '==', id))),
  );
  const documents = snapshots.flatMap(({ docs }) => docs).slice(0, MAX_ACTIONABLE_UPDATE_COUNT);
  return documents.map((document) => document.data());
}
