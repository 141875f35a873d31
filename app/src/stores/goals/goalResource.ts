import type { AccountResource } from '../../session/accountResource';
import { startClock } from './clock';
import { setReplica } from './goalStore';
import { startGoalSync } from './goalSync';
import { GoalReplica } from './replica/GoalReplica';

let stopCallbacks: (() => void)[] = [];

export const goalResource: AccountResource = {
  async start() {
    const replica = new GoalReplica();
    await replica.load();
    setReplica(replica);
    stopCallbacks = [startClock(), startGoalSync()];
  },
  stop() {
    for (const stop of stopCallbacks.splice(0)) stop();
    setReplica(new GoalReplica());
  },
};
