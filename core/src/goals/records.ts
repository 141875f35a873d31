import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  calendarDateSchema,
  idSchema,
  instantSchema,
  textSchema,
  timeOfDaySchema,
} from '../primitives';

export const goalTitleSchema = textSchema
  .min(1, 'Give your goal a name.')
  .max(LIMITS.goalTitleLength, `Keep the name to ${LIMITS.goalTitleLength} characters.`);

export const goalReasonSchema = textSchema.max(
  LIMITS.goalReasonLength,
  'Keep the reason to 2,000 characters.',
);

export const taskTitleSchema = textSchema
  .min(1, 'Give your task a name.')
  .max(LIMITS.taskTitleLength, `Keep the task to ${LIMITS.taskTitleLength} characters.`);

export const contextNoteSchema = textSchema.max(
  LIMITS.contextNoteLength,
  `Keep the note to ${LIMITS.contextNoteLength} characters.`,
);

const goalStatusSchema = z.enum(['active', 'done', 'dropped']);
export type GoalStatus = z.infer<typeof goalStatusSchema>;

export const driftReasonSchema = z.enum(['target_date_passed', 'no_recent_progress']);
export type DriftReason = z.infer<typeof driftReasonSchema>;

export const goalSchema = z.object({
  id: idSchema,
  title: goalTitleSchema,
  reason: goalReasonSchema.nullable(),
  targetDate: calendarDateSchema.nullable(),
  status: goalStatusSchema,
  /** Time of creation or of the latest reactivation. */
  activatedAt: instantSchema,
  /** The later of `activatedAt` and the newest `completedAt` of the goal's tasks. Derived. */
  lastProgressAt: instantSchema,
  createdAt: instantSchema,
  deletedAt: instantSchema.nullable(),
});
export type Goal = z.infer<typeof goalSchema>;

const recurrenceSchema = z.discriminatedUnion('frequency', [
  z.strictObject({ frequency: z.literal('daily') }),
  z.strictObject({ frequency: z.literal('weekdays') }),
  /** `daysOfWeek` uses 0 for Sunday. */
  z.strictObject({
    frequency: z.literal('weekly'),
    daysOfWeek: z.array(z.int().min(0).max(6)).min(1).max(7),
  }),
  z.strictObject({ frequency: z.literal('monthly'), dayOfMonth: z.int().min(1).max(31) }),
]);
export type Recurrence = z.infer<typeof recurrenceSchema>;

export const taskSchema = z.object({
  id: idSchema,
  goalId: idSchema.nullable(),
  title: taskTitleSchema,
  dueDate: calendarDateSchema.nullable(),
  dueTime: timeOfDaySchema.nullable(),
  contextNote: contextNoteSchema.nullable(),
  done: z.boolean(),
  completedAt: instantSchema.nullable(),
  position: z.int(),
  postponeCount: z.int().min(0),
  recurrence: recurrenceSchema.nullable(),
  seriesId: idSchema.nullable(),
  createdAt: instantSchema,
  deletedAt: instantSchema.nullable(),
});
export type Task = z.infer<typeof taskSchema>;
