import {
  compareByCompletion,
  goalEndpoints,
  type Edit,
  type Goal,
  type Mutation,
  type SyncCursors,
  type Task,
} from '@keel/core';
import { sortBy } from 'es-toolkit/array/sortBy';
import { z } from 'zod';
import { accountStorage } from '../../../storage/accountStorage';
import { ChunkedStorage, saveChunkedStorages } from '../../../storage/chunkedStorage';
import { parseStoredJson } from '../../../storage/parseStoredJson';
import { deserializeTask, serializeTask } from './taskFormat';

/** Increase it when the stored form of a goal or task changes: phones then download them again. */
const FORMAT_VERSION = 1;
const METADATA_KEY = 'goals/metadata';

/** The share of Android's 6 MB of AsyncStorage that tasks and the queue may use. */
const MAX_BYTE_COUNT = 3_500_000;
/** Size after an eviction. The margin keeps evictions, which visit every task, rare. */
const EVICTION_TARGET_BYTE_COUNT = 3_200_000;

export interface SyncProgress {
  cursors: SyncCursors;
  /** True once a sync has downloaded every page. */
  hasSynced: boolean;
}

const metadataSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  cursors: goalEndpoints.syncGoals.response.shape.cursors,
  hasSynced: z.boolean(),
});

interface QueueEntry {
  id: string;
  sequenceNumber: number;
  mutation: Mutation;
}

/** The edits that undo the accepted proposal of the message `id`. */
export interface ProposalReceipt {
  id: string;
  acceptedAt: string;
  undoEdits: Edit[];
}

interface StoredReplica {
  goals: Goal[];
  tasks: Task[];
  mutations: Mutation[];
  receipts: ProposalReceipt[];
  progress: SyncProgress;
}

export const INITIAL_SYNC_PROGRESS: SyncProgress = { cursors: {}, hasSynced: false };

/** The persisted form of a `GoalReplica`. Changes stay in memory until `save`. */
export class ReplicaStorage {
  readonly receipts = new ChunkedStorage<ProposalReceipt>({
    name: 'goals/receipts',
    bucketCount: 4,
  });
  private readonly goals = new ChunkedStorage<Goal>({ name: 'goals/goals', bucketCount: 16 });
  private readonly queue = new ChunkedStorage<QueueEntry>({ name: 'goals/queue', bucketCount: 64 });
  private readonly tasks = new ChunkedStorage<Task>({
    name: 'goals/tasks',
    bucketCount: 256,
    serialize: serializeTask,
    deserialize: deserializeTask,
  });
  private readonly evictedTaskIds = new Set<string>();
  private nextSequenceNumber = 0;

  async load(): Promise<StoredReplica> {
    const [serializedMetadata, unsortedEntries, receipts] = await Promise.all([
      accountStorage.getItem(METADATA_KEY),
      this.queue.load(),
      this.receipts.load(),
    ]);
    const queueEntries = sortBy(unsortedEntries, ['sequenceNumber']);
    this.nextSequenceNumber = (queueEntries.at(-1)?.sequenceNumber ?? 0) + 1;
    const mutations = queueEntries.map((entry) => entry.mutation);

    const metadata = parseStoredJson(serializedMetadata, metadataSchema);
    if (!metadata) {
      this.goals.clear();
      this.tasks.clear();
      return { goals: [], tasks: [], mutations, receipts, progress: INITIAL_SYNC_PROGRESS };
    }
    const [goals, tasks] = await Promise.all([this.goals.load(), this.tasks.load()]);
    const isIncomplete = this.goals.hasUnreadableItems || this.tasks.hasUnreadableItems;
    const progress = isIncomplete ? INITIAL_SYNC_PROGRESS : metadata;
    return { goals, tasks, mutations, receipts, progress };
  }

  setGoal(goalId: string, goal: Goal | undefined): void {
    if (goal && !goal.deletedAt) this.goals.set(goal);
    else this.goals.delete(goalId);
  }

  setTask(taskId: string, task: Task | undefined): void {
    this.evictedTaskIds.delete(taskId);
    if (task && !task.deletedAt) this.tasks.set(task);
    else this.tasks.delete(taskId);
  }

  addMutation(mutation: Mutation): void {
    this.queue.set({ id: mutation.id, sequenceNumber: this.nextSequenceNumber++, mutation });
  }

  removeMutation(mutationId: string): void {
    this.queue.delete(mutationId);
  }

  /** `tasks` is read only when the stored size exceeds `MAX_BYTE_COUNT`. */
  save({ cursors, hasSynced }: SyncProgress, tasks: Iterable<Task>): Promise<void> {
    if (this.byteCount > MAX_BYTE_COUNT) this.evictOldestTasks(tasks);
    const metadata: z.output<typeof metadataSchema> = {
      formatVersion: FORMAT_VERSION,
      // Without a task cursor, the first sync after a restart downloads the evicted tasks again.
      cursors: this.evictedTaskIds.size > 0 ? { goals: cursors.goals } : cursors,
      hasSynced,
    };
    // The queue is written first and the cursors last, so an interrupted write loses no edit.
    return saveChunkedStorages(
      [this.queue, this.goals, this.tasks, this.receipts],
      [[METADATA_KEY, JSON.stringify(metadata)]],
    );
  }

  private get byteCount(): number {
    return this.tasks.byteCount + this.queue.byteCount;
  }

  private evictOldestTasks(tasks: Iterable<Task>): void {
    const completedTasks = [...tasks].filter((task) => task.done && !task.deletedAt);
    for (const { id } of completedTasks.sort(compareByCompletion).reverse()) {
      if (this.byteCount <= EVICTION_TARGET_BYTE_COUNT) return;
      this.tasks.delete(id);
      this.evictedTaskIds.add(id);
    }
  }
}
