import {
  isGoalEdit,
  mergeGoalMutation,
  mergeTaskMutation,
  goalSchema,
  taskSchema,
  type EditHistory,
  type Goal,
  type Rejection,
  type SyncResponse,
  type Task,
} from '@keel/core';
import type { SyncRequest } from '../src/stores/goals/replica/GoalReplica';

/** The sync route in memory: the server's merge rules, with a list as the change feed. */
export class FakeSyncServer {
  readonly goals = new Map<string, Goal & EditHistory>();
  readonly tasks = new Map<string, Task & EditHistory>();
  private readonly changedIds: string[] = [];

  constructor(private readonly pageSize = 500) {}

  sync({ mutations, cursors }: SyncRequest, now = new Date()): SyncResponse {
    const rejections: Rejection[] = [];
    for (const mutation of mutations) {
      const { id: mutationId, recordId } = mutation;
      const record = isGoalEdit(mutation)
        ? mergeGoalMutation(this.goals.get(recordId), mutation, now)
        : mergeTaskMutation(this.tasks.get(recordId), mutation, now);
      if (!record) rejections.push({ mutationId, code: 'not_found', message: recordId });
      else if ('status' in record) this.goals.set(recordId, record);
      else this.tasks.set(recordId, record);
      this.changedIds.push(recordId);
    }
    const start = Number(cursors.tasks ?? 0);
    const page = this.changedIds.slice(start, start + this.pageSize);
    const ids = new Set([...page, ...mutations.map(({ recordId }) => recordId)]);
    return {
      goals: [...this.goals.values()]
        .filter(({ id }) => ids.has(id))
        .map((goal) => goalSchema.parse(goal)),
      tasks: [...this.tasks.values()]
        .filter(({ id }) => ids.has(id))
        .map((task) => taskSchema.parse(task)),
      rejections,
      cursors: { tasks: String(start + page.length) },
      hasMore: page.length === this.pageSize,
    };
  }
}
