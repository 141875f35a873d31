import { ApiError, goalEndpoints, type Rejection } from '@keel/core';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import { callApi } from '../../api/client';
import { getErrorMessage } from '../../api/errorMessages';
import { showToast } from '../../components/toastStore';
import { formatCount } from '../../formatting/counts';
import { getReplica, publishReplica, useGoalStore } from './goalStore';

/** Lets a burst of edits share one request. */
const EDIT_DELAY_MS = 300;
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

interface GoalSyncState {
  /** `ready` from the first complete sync on this phone, whatever later syncs do. */
  status: 'loading' | 'error' | 'ready';
  error: Error | null;
}

/** Runs one request at a time, so responses are applied in the order that the server read them. */
class SyncEngine {
  private readonly abortController = new AbortController();
  private runningSync: Promise<void> | undefined;
  private isSyncRequested = false;
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  sync(): Promise<void> {
    clearTimeout(this.timer);
    if (!onlineManager.isOnline()) {
      useGoalStore.setState({
        syncError: new ApiError('network_unreachable', 'Device is offline'),
      });
      return Promise.resolve();
    }
    this.isSyncRequested = true;
    this.runningSync ??= this.syncUntilCurrent();
    return this.runningSync;
  }

  scheduleSync(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.sync(), delayMs);
  }

  stop(): void {
    clearTimeout(this.timer);
    this.abortController.abort();
  }

  private async syncUntilCurrent(): Promise<void> {
    const { signal } = this.abortController;
    const replica = getReplica();
    useGoalStore.setState({ syncError: null });
    try {
      while (this.isSyncRequested) {
        this.isSyncRequested = false;
        const request = replica.getSyncRequest();
        const response = await callApi(goalEndpoints.syncGoals, request, { signal });
        if (signal.aborted) return;
        replica.applySyncResponse(request, response);
        publishReplica();
        reportRejections(response.rejections);
        this.failureCount = 0;
        this.isSyncRequested ||= response.hasMore || replica.queuedEditCount > 0;
      }
    } catch (error) {
      if (signal.aborted) return;
      useGoalStore.setState({ syncError: error as Error });
      this.scheduleSync(getRetryDelay(this.failureCount++));
    } finally {
      this.runningSync = undefined;
    }
  }
}

/** Exponential backoff. The jitter spreads the retries of many phones after an outage. */
function getRetryDelay(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

function reportRejections(rejections: Rejection[]): void {
  const [firstRejection] = rejections;
  if (!firstRejection) return;
  const cause = getErrorMessage(new ApiError(firstRejection.code, firstRejection.message));
  showToast(`${formatCount(rejections.length, 'change')} couldn’t be saved. ${cause}`);
}

let engine: SyncEngine | undefined;

/** Syncs now, and on each edit, reconnect and return to the app. Returns a function that stops it. */
export function startGoalSync(): () => void {
  const startedEngine = new SyncEngine();
  engine = startedEngine;
  const unsubscribeCallbacks = [
    onlineManager.subscribe((isOnline) => isOnline && void syncGoals()),
    focusManager.subscribe(
      (isFocused) => (isFocused || getReplica().queuedEditCount > 0) && void syncGoals(),
    ),
    useGoalStore.subscribe((state, previousState) => {
      if (state.editCount !== previousState.editCount) startedEngine.scheduleSync(EDIT_DELAY_MS);
    }),
  ];
  void syncGoals();
  return () => {
    for (const unsubscribe of unsubscribeCallbacks) unsubscribe();
    startedEngine.stop();
    engine = undefined;
  };
}

/** Sends the queued edits and fetches the changes. A failure sets `syncError` instead of rejecting. */
export async function syncGoals(): Promise<void> {
  await engine?.sync();
}

export function useGoalSyncState(): GoalSyncState {
  return useGoalStore(
    useShallow(({ replica, syncError: error }): GoalSyncState => {
      if (replica.hasSynced) return { status: 'ready', error };
      return { status: error ? 'error' : 'loading', error };
    }),
  );
}
