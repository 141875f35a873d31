import { randomUUID } from 'node:crypto';
import { ApiError } from '@keel/core';
import { getServerCollection } from '@keel/functions/database/collections';
import { runJob } from '@keel/functions/jobs/runJob';
import { getStoragePrefix } from '@keel/functions/services/mediaStore';
import type { Duration } from 'date-fns';
import { chunk, forEachAsync, range, retry } from 'es-toolkit';
import { setBalance } from '../ledger';
import type { TestServer } from '../testServer';
import { killProcessMidReply } from './killProcessMidReply';
import { OPERATION_HANDLERS, type SimulatedUser } from './operationHandlers';
import { USER_COUNT, type Operation } from './operations';

const CONCURRENCY = 8;
/** Low enough that some users run out. */
const INITIAL_CREDITS = 80;
const ROUND_OPERATION_COUNT = 50;
const KILL_ROUND_INTERVAL = 4;
const DUPLICATE_TRIGGER_INTERVAL = 10;
/** No function outlives these, so the clock jumps by them only while no operation runs. */
const ROUND_GAPS: Duration[] = [{ minutes: 1 }, { minutes: 11 }, { minutes: 1 }, { hours: 25 }];
const MAINTENANCE_RUN_COUNT = 6;

/** Runs operations in parallel against `server`, and triggers each job that they enqueue. */
export class Simulation {
  /** Every account, deleted ones included. */
  readonly users: SimulatedUser[] = [];
  /** Errors other than the API's refusal of a request. */
  readonly unexpectedErrors: string[] = [];
  private readonly activeUsers = new Map<number, SimulatedUser>();
  private readonly jobRuns: Promise<void>[] = [];

  constructor(private readonly server: TestServer) {}

  async runOperations(operations: Operation[]): Promise<void> {
    const { server } = this;
    for (const [roundIndex, round] of chunk(operations, ROUND_OPERATION_COUNT).entries()) {
      await Promise.all(range(USER_COUNT).map((userIndex) => this.replaceDeletedUser(userIndex)));
      const stopTriggers = this.startTriggers();
      await Promise.all([
        forEachAsync(round, (operation) => this.runOperation(operation), {
          concurrency: CONCURRENCY,
        }),
        roundIndex % KILL_ROUND_INTERVAL === 0 &&
          killProcessMidReply(server, (await this.createUser()).client),
      ]);
      stopTriggers();
      await Promise.all(this.jobRuns);
      server.clock.advance(ROUND_GAPS[roundIndex % ROUND_GAPS.length] ?? {});
    }
  }

  /** Ends the faults, and runs maintenance past every lease, deadline and retry delay. */
  async recover(): Promise<void> {
    for (const { client } of this.users) {
      await this.server.media.clearFaults(getStoragePrefix(client.userId));
    }
    for (let runIndex = 0; runIndex < MAINTENANCE_RUN_COUNT; runIndex += 1) {
      this.server.clock.advance({ hours: 5 });
      await this.server.runMaintenance();
    }
  }

  private async runOperation(operation: Operation): Promise<void> {
    const { server } = this;
    const { type, userIndex, isDuplicated } = operation;
    const user = this.activeUsers.get(userIndex);
    if (!user) throw new Error(`No user has userIndex ${userIndex}`);
    const context = { ...operation, server, user, requestId: randomUUID() };
    server.clock.advance({ seconds: 1 });
    const runHandler = () =>
      OPERATION_HANDLERS[type](context).catch((error: unknown) => this.recordError(type, error));
    await Promise.all([runHandler(), isDuplicated && runHandler()]);
  }

  /** Stands in for the Firestore trigger, which delivers some events twice and loses others. */
  private startTriggers(): () => void {
    const { services } = this.server;
    const triggerJob = (jobId: string): number =>
      this.jobRuns.push(
        runJob(services, jobId).catch((error: unknown) => this.recordError('runJob', error)),
      );
    return getServerCollection(services.firestore, 'jobs').onSnapshot((snapshot) => {
      for (const { type, doc } of snapshot.docChanges()) {
        if (type !== 'added') continue;
        if (triggerJob(doc.id) % DUPLICATE_TRIGGER_INTERVAL === 0) triggerJob(doc.id);
      }
    });
  }

  private async replaceDeletedUser(userIndex: number): Promise<void> {
    if (this.activeUsers.get(userIndex)?.isDeleted === false) return;
    this.activeUsers.set(userIndex, await this.createUser());
  }

  private async createUser(): Promise<SimulatedUser> {
    const client = await this.server.createSignedInClient();
    // `interceptCommits` can repeat this commit too, and the repetition fails.
    await retry(() => setBalance(this.server.firestore, client.userId, INITIAL_CREDITS), 3);
    const user = { client, replies: [], isDeleted: false };
    this.users.push(user);
    return user;
  }

  private recordError(source: string, error: unknown): void {
    if (error instanceof ApiError && error.code !== 'internal') return;
    this.unexpectedErrors.push(`${source}: ${String(error)}`);
  }
}
