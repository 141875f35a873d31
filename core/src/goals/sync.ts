import { z } from 'zod';
import { defineEndpoint } from '../endpoint';
import { idSchema, pageCursorSchema } from '../primitives';
import { goalSchema, taskSchema } from './records';

export const MAX_MUTATIONS_PER_SYNC = 100;

const syncCursorsSchema = z.strictObject({ goals: pageCursorSchema, tasks: pageCursorSchema });
export type SyncCursors = z.infer<typeof syncCursorsSchema>;

const rejectionSchema = z.object({
  mutationId: idSchema,
  code: z.enum(['invalid_request', 'not_found', 'active_goal_limit', 'open_task_limit']),
  message: z.string(),
});
export type Rejection = z.infer<typeof rejectionSchema>;

const syncResponseSchema = z.object({
  /** The records that the mutations name, and one page of the changes after the cursors. */
  goals: z.array(goalSchema),
  tasks: z.array(taskSchema),
  rejections: z.array(rejectionSchema),
  cursors: syncCursorsSchema,
  hasMore: z.boolean(),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;

export const goalEndpoints = {
  /** Applies `mutations` in order, then returns what changed after `cursors`. */
  syncGoals: defineEndpoint({
    method: 'POST',
    path: '/goals/sync',
    request: z.strictObject({
      // The server validates each mutation separately, so that an invalid one cannot block a queue.
      mutations: z
        .array(z.looseObject({ id: idSchema, recordId: idSchema }))
        .max(MAX_MUTATIONS_PER_SYNC),
      cursors: syncCursorsSchema,
    }),
    response: syncResponseSchema,
  }),
};
