import { compact } from 'es-toolkit/array/compact';
import { useNow, useTimeZone } from '../../../stores/goals/clock';
import { useGoalRecords } from '../../../stores/goals/goalStore';
import {
  selectGoalWithTasks,
  summarizeGoal,
  type GoalSummary,
} from '../../../stores/goals/selectors';

/** Returns the summaries of the goals that exist, in the order of `goalIds`. */
export function useGoalSummariesById(goalIds: readonly string[]): GoalSummary[] {
  const now = useNow();
  const timeZone = useTimeZone();
  const goalsWithTasks = useGoalRecords((records) =>
    compact(goalIds.map((goalId) => records.getGoal(goalId))).map((goal) =>
      selectGoalWithTasks(records, goal),
    ),
  );
  return goalsWithTasks.map((goalWithTasks) => summarizeGoal(goalWithTasks, now, timeZone));
}
