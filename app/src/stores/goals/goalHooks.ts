import type { Goal, GoalStatus } from '@keel/core';
import { useNow, useTimeZone } from './clock';
import { useGoalRecords } from './goalStore';
import { selectGoals, selectGoalWithTasks, summarizeGoal, type GoalSummary } from './selectors';

export type { GoalSummary };

/** For a current `lastProgressAt`, use `useGoalSummary`. */
export function useGoal(goalId: string | null): Goal | undefined {
  return useGoalRecords((records) => records.getGoal(goalId));
}

export function useGoals(status: GoalStatus): readonly Goal[] {
  return useGoalRecords((records) => selectGoals(records, status));
}

export function useGoalSummary(goalId: string): GoalSummary | undefined {
  const now = useNow();
  const timeZone = useTimeZone();
  const goalWithTasks = useGoalRecords((records) => {
    const goal = records.getGoal(goalId);
    return goal && selectGoalWithTasks(records, goal);
  });
  return goalWithTasks && summarizeGoal(goalWithTasks, now, timeZone);
}

export function useGoalSummaries(status: GoalStatus): readonly GoalSummary[] {
  const now = useNow();
  const timeZone = useTimeZone();
  const goalsWithTasks = useGoalRecords((records) =>
    selectGoals(records, status).map((goal) => selectGoalWithTasks(records, goal)),
  );
  return goalsWithTasks.map((goalWithTasks) => summarizeGoal(goalWithTasks, now, timeZone));
}
