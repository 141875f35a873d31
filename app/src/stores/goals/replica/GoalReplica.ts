import {
  ApiError,
  applyGoalEdit,
  applyTaskEdit,
  findExceededLimit,
  isGoalEdit,
  MAX_MUTATIONS_PER_SYNC,
  mutationSchema,
  type Edit,
  type Goal,
  type Mutation,
  type SyncCursors,
  type SyncResponse,
  type Task,
} from '@keel/core';
import { minBy } from 'es-toolkit/array/minBy';
import { pick } from 'es-toolkit/object/pick';
import { GoalRecords } from './GoalRecords';
import { INITIAL_SYNC_PROGRESS, ReplicaStorage, type ProposalReceipt } from './ReplicaStorage';

const MAX_RECEIPT_COUNT = 50;

export interface EditContext {
  now: Date;
  today: string;
  createId: () => string;
}

/** What an operation in `edits/` works with. `records` reflects each `apply` at once. */
export interface Editor extends EditContext {
  records: GoalRecords;
  apply: (edit: Edit) => void;
}

export interface SyncRequest {
  mutations: Mutation[];
  cursors: SyncCursors;
}

/** One phone's copy of the goals and tasks: the server's records with the queued edits applied. */
export class GoalReplica {
  readonly records = new GoalRecords();
  private readonly storage = new ReplicaStorage();
  private readonly receipts = new Map<string, ProposalReceipt>();
  private queue: Mutation[] = [];
  private progress = INITIAL_SYNC_PROGRESS;

  get queuedEditCount(): number {
    return this.queue.length;
  }

  get hasSynced(): boolean {
    return this.progress.hasSynced;
  }

  async load(): Promise<void> {
    const { goals, tasks, mutations, receipts, progress } = await this.storage.load();
    for (const goal of goals) this.records.setGoal(goal.id, goal);
    for (const task of tasks) this.records.setTask(task.id, task);
    for (const receipt of receipts) this.receipts.set(receipt.id, receipt);
    for (const mutation of mutations) this.applyEdit(mutation);
    this.queue = mutations;
    this.progress = progress;
  }

  save(): Promise<void> {
    return this.storage.save(this.progress, this.records.tasks.values());
  }

  /**
   * Runs `operation`, queues its edits, and returns the edits that undo them. When an edit is
   * invalid or a limit is exceeded, it throws and changes nothing.
   */
  edit(context: EditContext, operation: (editor: Editor) => void): Edit[] {
    const previousUsage = { ...this.records.usage };
    const editedAt = this.getEditTime(context.now);
    const mutations: Mutation[] = [];
    const undoEdits: Edit[] = [];
    const rollbacks: (() => void)[] = [];
    const apply = (edit: Edit): void => {
      const mutation = mutationSchema.parse({ ...edit, id: context.createId(), editedAt });
      mutations.push(mutation);
      undoEdits.push(this.getUndoEdit(mutation));
      rollbacks.push(this.applyEdit(mutation));
    };
    try {
      operation({ ...context, records: this.records, apply });
      const exceededLimit = findExceededLimit(previousUsage, this.records.usage);
      if (exceededLimit) throw new ApiError(exceededLimit.code, exceededLimit.message);
    } catch (error) {
      for (const rollBack of rollbacks.reverse()) rollBack();
      throw error;
    }
    for (const mutation of mutations) {
      this.queue.push(mutation);
      this.storage.addMutation(mutation);
    }
    return undoEdits.reverse();
  }

  getSyncRequest(): SyncRequest {
    return {
      mutations: this.queue.slice(0, MAX_MUTATIONS_PER_SYNC),
      cursors: this.progress.cursors,
    };
  }

  /** Takes the server's records, then reapplies the edits that `request` did not contain. */
  applySyncResponse(request: SyncRequest, response: SyncResponse): void {
    const replacedIds = new Set([...response.goals, ...response.tasks].map(({ id }) => id));
    for (const mutation of request.mutations) {
      this.storage.removeMutation(mutation.id);
      if (replacedIds.has(mutation.recordId)) continue;
      // The server does not have the record, because it rejected the creation.
      if (isGoalEdit(mutation)) this.setGoal(mutation.recordId, undefined);
      else this.setTask(mutation.recordId, undefined);
      replacedIds.add(mutation.recordId);
    }
    for (const goal of response.goals) this.setGoal(goal.id, goal);
    for (const task of response.tasks) this.setTask(task.id, task);

    this.queue = this.queue.slice(request.mutations.length);
    for (const mutation of this.queue) {
      if (replacedIds.has(mutation.recordId)) this.applyEdit(mutation);
    }
    this.progress = { cursors: response.cursors, hasSynced: this.hasSynced || !response.hasMore };
  }

  getReceipt(messageId: string): ProposalReceipt | undefined {
    return this.receipts.get(messageId);
  }

  addReceipt(receipt: ProposalReceipt): void {
    const oldestReceipt = minBy([...this.receipts.values()], ({ acceptedAt }) =>
      Date.parse(acceptedAt),
    );
    if (oldestReceipt && this.receipts.size >= MAX_RECEIPT_COUNT)
      this.removeReceipt(oldestReceipt.id);
    this.receipts.set(receipt.id, receipt);
    this.storage.receipts.set(receipt);
  }

  removeReceipt(messageId: string): void {
    this.receipts.delete(messageId);
    this.storage.receipts.delete(messageId);
  }

  /** Edit times never decrease along the queue, even when the phone's clock is set back. */
  private getEditTime(now: Date): string {
    const previousTime = this.queue.at(-1)?.editedAt ?? '';
    const currentTime = now.toISOString();
    return currentTime > previousTime ? currentTime : previousTime;
  }

  private getUndoEdit(mutation: Mutation): Edit {
    const { recordId, editedAt } = mutation;
    const type = isGoalEdit(mutation) ? 'update_goal' : 'update_task';
    if (mutation.type !== type) return { type, recordId, fields: { deletedAt: editedAt } };
    const record: Record<string, unknown> =
      this.records.goals.get(recordId) ?? this.records.tasks.get(recordId) ?? {};
    return { type, recordId, fields: pick(record, Object.keys(mutation.fields)) };
  }

  /** Applies `edit` to its record and returns a function that restores the record. */
  private applyEdit(edit: Edit): () => void {
    const { recordId } = edit;
    if (isGoalEdit(edit)) {
      const goal = this.records.goals.get(recordId);
      this.setGoal(recordId, applyGoalEdit(goal, edit));
      return () => this.setGoal(recordId, goal);
    }
    const task = this.records.tasks.get(recordId);
    this.setTask(recordId, applyTaskEdit(task, edit));
    return () => this.setTask(recordId, task);
  }

  private setGoal(goalId: string, goal: Goal | undefined): void {
    this.records.setGoal(goalId, goal);
    this.storage.setGoal(goalId, goal);
  }

  private setTask(taskId: string, task: Task | undefined): void {
    this.records.setTask(taskId, task);
    this.storage.setTask(taskId, task);
  }
}
