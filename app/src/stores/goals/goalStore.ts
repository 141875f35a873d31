import { ApiError, type Edit } from '@keel/core';
import { randomUUID } from 'expo-crypto';
import { ZodError } from 'zod';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { showErrorToast, showToast } from '../../components/toastStore';
import { readClock } from './clock';
import type { GoalRecords } from './replica/GoalRecords';
import { GoalReplica, type Editor } from './replica/GoalReplica';

export type Undo = () => void;

interface GoalState {
  /** Mutable, because copying it on each edit would cost time in proportion to the task count. */
  replica: GoalReplica;
  /** Increases when `replica` changes, which makes the selectors run again. */
  revision: number;
  /** Increases when the user edits. */
  editCount: number;
  /** Failure of the latest sync. */
  syncError: Error | null;
}

export const useGoalStore = create<GoalState>(() => ({
  replica: new GoalReplica(),
  revision: 0,
  editCount: 0,
  syncError: null,
}));

export function setReplica(replica: GoalReplica): void {
  useGoalStore.setState(({ revision }) => ({ replica, revision: revision + 1, syncError: null }));
}

export function getReplica(): GoalReplica {
  return useGoalStore.getState().replica;
}

export function getUnsyncedEditCount(): number {
  return getReplica().queuedEditCount;
}

/** Renders again only when the result of `select` changes, compared shallowly. */
export function useGoalRecords<Result>(select: (records: GoalRecords) => Result): Result {
  return useGoalStore(useShallow(({ replica }) => select(replica.records)));
}

/** Notifies the screens of a change to the replica, and saves it on the phone. */
export function publishReplica(): void {
  useGoalStore.setState(({ revision }) => ({ revision: revision + 1 }));
  getReplica()
    .save()
    .catch(() =>
      showToast('Keel couldn’t save on this phone. Free up some storage, and stay online to sync.'),
    );
}

/**
 * Applies `operation` at once and queues it for sync. Returns the edits that undo it, or null after
 * showing the user why it was refused.
 */
export function commitEdits(operation: (editor: Editor) => void): Edit[] | null {
  const { now, today } = readClock();
  let undoEdits: Edit[];
  try {
    undoEdits = getReplica().edit({ now, today, createId: randomUUID }, operation);
  } catch (error) {
    if (error instanceof ZodError && error.issues[0]) showToast(error.issues[0].message);
    else if (error instanceof ApiError) showErrorToast(error);
    else throw error;
    return null;
  }
  if (undoEdits.length > 0) {
    publishReplica();
    useGoalStore.setState(({ editCount }) => ({ editCount: editCount + 1 }));
  }
  return undoEdits;
}

/** Returns whether the edits were applied. */
export function commitUndoEdits(undoEdits: Edit[]): boolean {
  return commitEdits((editor) => undoEdits.forEach(editor.apply)) !== null;
}

export function commitWithUndo(operation: (editor: Editor) => void): Undo {
  const replica = getReplica();
  const undoEdits = commitEdits(operation) ?? [];
  return () => {
    // A toast with Undo can outlive the session that made the edit.
    if (getReplica() === replica) commitUndoEdits(undoEdits);
  };
}
