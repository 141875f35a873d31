import { z } from 'zod';
import { idSchema, instantSchema } from '../primitives';
import { goalSchema, taskSchema, type Goal, type Task } from './records';

/** The fields that a phone writes. `lastProgressAt` and `done` are derived from them. */
const goalFieldsSchema = goalSchema.omit({ id: true, lastProgressAt: true }).strict();
const taskFieldsSchema = taskSchema.omit({ id: true, done: true }).strict();
export type GoalFields = z.infer<typeof goalFieldsSchema>;
export type TaskFields = z.infer<typeof taskFieldsSchema>;

function defineEdit<Type extends string, Fields extends z.ZodType>(type: Type, fields: Fields) {
  return z.strictObject({ type: z.literal(type), recordId: idSchema, fields });
}

const createGoalSchema = defineEdit('create_goal', goalFieldsSchema);
const updateGoalSchema = defineEdit('update_goal', goalFieldsSchema.partial());
const createTaskSchema = defineEdit('create_task', taskFieldsSchema);
const updateTaskSchema = defineEdit('update_task', taskFieldsSchema.partial());

export type GoalEdit = z.infer<typeof createGoalSchema | typeof updateGoalSchema>;
export type TaskEdit = z.infer<typeof createTaskSchema | typeof updateTaskSchema>;
export type Edit = GoalEdit | TaskEdit;

const mutationShape = { id: idSchema, editedAt: instantSchema };

/** An `Edit` as a phone queues and sends it. */
export const mutationSchema = z.discriminatedUnion('type', [
  createGoalSchema.extend(mutationShape),
  updateGoalSchema.extend(mutationShape),
  createTaskSchema.extend(mutationShape),
  updateTaskSchema.extend(mutationShape),
]);
export type Mutation = z.infer<typeof mutationSchema>;

export function isGoalEdit<Candidate extends Edit>(edit: Candidate): edit is Candidate & GoalEdit {
  return edit.type === 'create_goal' || edit.type === 'update_goal';
}

/**
 * Returns the fields that `edit` writes to `record`. Two devices can create the same derived id,
 * so creating a record that exists only confirms that it is not deleted.
 */
export function getWrittenFields(record: Goal | Task | undefined, edit: Edit): Edit['fields'] {
  const isCreation = edit.type === 'create_goal' || edit.type === 'create_task';
  return isCreation && record?.deletedAt === null ? { deletedAt: null } : edit.fields;
}

/** Returns `goal` after `edit`; undefined when `edit` updates a goal that does not exist. */
export function applyGoalEdit(goal: Goal | undefined, edit: GoalEdit): Goal | undefined {
  if (goal) return { ...goal, ...getWrittenFields(goal, edit) };
  if (edit.type === 'update_goal') return undefined;
  return { id: edit.recordId, ...edit.fields, lastProgressAt: edit.fields.activatedAt };
}

/** Returns `task` after `edit`; undefined when `edit` updates a task that does not exist. */
export function applyTaskEdit(task: Task | undefined, edit: TaskEdit): Task | undefined {
  if (task) return deriveDone({ ...task, ...getWrittenFields(task, edit) });
  if (edit.type === 'update_task') return undefined;
  return deriveDone({ id: edit.recordId, ...edit.fields });
}

function deriveDone(task: Omit<Task, 'done'>): Task {
  return { ...task, done: task.completedAt !== null };
}
