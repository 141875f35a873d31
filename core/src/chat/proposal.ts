import { z } from 'zod';
import {
  contextNoteSchema,
  goalReasonSchema,
  goalTitleSchema,
  taskTitleSchema,
} from '../goals/records';
import { calendarDateSchema, idSchema } from '../primitives';

const proposalRowSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('create_task'),
    taskId: idSchema,
    goalId: idSchema.nullable(),
    title: taskTitleSchema,
    dueDate: calendarDateSchema.nullable(),
    contextNote: contextNoteSchema.nullable(),
    /** The task of which this one is a smaller step. The step is ordered before it. */
    splitTaskId: idSchema.optional(),
  }),
  z.object({ type: z.literal('complete_task'), taskId: idSchema, title: taskTitleSchema }),
  z.object({
    type: z.literal('reschedule_task'),
    taskId: idSchema,
    title: taskTitleSchema,
    dueDate: calendarDateSchema,
  }),
]);
export type ProposalRow = z.infer<typeof proposalRowSchema>;

export const proposalStatusSchema = z.enum(['pending', 'accepted']);

/**
 * Changes that the model suggests. The server assigns the ids of new records, so accepting a
 * proposal twice, or on two devices, creates each record once.
 */
export const proposalSchema = z.object({
  status: proposalStatusSchema,
  newGoal: z
    .object({
      id: idSchema,
      title: goalTitleSchema,
      reason: goalReasonSchema.nullable(),
      targetDate: calendarDateSchema.nullable(),
    })
    .nullable(),
  rows: z.array(proposalRowSchema),
});
export type Proposal = z.infer<typeof proposalSchema>;
