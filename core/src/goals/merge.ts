import { mapValues } from 'es-toolkit/object/mapValues';
import { pickBy } from 'es-toolkit/object/pickBy';
import {
  applyGoalEdit,
  applyTaskEdit,
  getWrittenFields,
  type GoalEdit,
  type Mutation,
  type TaskEdit,
} from './mutation';
import type { Goal, Task } from './records';
import { MAX_MUTATIONS_PER_SYNC } from './sync';

const INSTANT_FIELDS = ['activatedAt', 'completedAt', 'createdAt', 'deletedAt'];

/** What the server stores beside a record in order to merge later mutations into it. */
export interface EditHistory {
  /** Edit time of the current value of each field. */
  editTimes: Record<string, string>;
  /** Ids of the latest mutations. A clamped edit time differs on replay; the id does not. */
  mutationIds: string[];
}

type MergeableRecord = (Goal | Task) & EditHistory;

/** Returns the fields of `mutation` that win against `record`, and the resulting history. */
function resolveMutation(
  record: MergeableRecord | undefined,
  mutation: Mutation,
  now: Date,
): { fields: Record<string, unknown>; history: EditHistory } {
  const serverTime = now.toISOString();
  const clampInstant = (instant: string): string => (instant > serverTime ? serverTime : instant);
  const editedAt = clampInstant(mutation.editedAt);
  const editTimes = record?.editTimes ?? {};
  const writtenFields: Record<string, unknown> = getWrittenFields(record, mutation);
  // On equal times the later arrival wins, which preserves the order of one device's queue.
  const newerFields = pickBy(writtenFields, (_, name) => editedAt >= (editTimes[name] ?? ''));
  return {
    fields: mapValues(newerFields, (value, name) =>
      INSTANT_FIELDS.includes(name) && typeof value === 'string' ? clampInstant(value) : value,
    ),
    history: {
      editTimes: { ...editTimes, ...mapValues(newerFields, () => editedAt) },
      mutationIds: [...(record?.mutationIds ?? []), mutation.id].slice(-MAX_MUTATIONS_PER_SYNC),
    },
  };
}

/** Applies `mutation` with last write winning per field. A replay returns `goal` itself. */
export function mergeGoalMutation(
  goal: (Goal & EditHistory) | undefined,
  mutation: Mutation & GoalEdit,
  now: Date,
): (Goal & EditHistory) | undefined {
  if (goal?.mutationIds.includes(mutation.id)) return goal;
  const { fields, history } = resolveMutation(goal, mutation, now);
  const mergedGoal = applyGoalEdit(goal, { ...mutation, fields } as GoalEdit);
  return mergedGoal && { ...mergedGoal, ...history };
}

/** Applies `mutation` with last write winning per field. A replay returns `task` itself. */
export function mergeTaskMutation(
  task: (Task & EditHistory) | undefined,
  mutation: Mutation & TaskEdit,
  now: Date,
): (Task & EditHistory) | undefined {
  if (task?.mutationIds.includes(mutation.id)) return task;
  const { fields, history } = resolveMutation(task, mutation, now);
  const mergedTask = applyTaskEdit(task, { ...mutation, fields } as TaskEdit);
  return mergedTask && { ...mergedTask, ...history };
}
