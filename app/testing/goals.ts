import type { Goal, Task } from '@keel/core';
import { readClock, useClockStore } from '../src/stores/goals/clock';
import { setReplica } from '../src/stores/goals/goalStore';
import { GoalReplica } from '../src/stores/goals/replica/GoalReplica';

export { buildGoal, buildTask } from '../../core/testing/goalRecords';

/** Fills the store as a finished first sync does, and sets its clock to the current time. */
export function setGoalRecords({
  goals = [],
  tasks = [],
}: { goals?: Goal[]; tasks?: Task[] } = {}): void {
  const replica = new GoalReplica();
  const response = { goals, tasks, rejections: [], cursors: {}, hasMore: false };
  replica.applySyncResponse(replica.getSyncRequest(), response);
  setReplica(replica);
  useClockStore.setState(readClock());
}
