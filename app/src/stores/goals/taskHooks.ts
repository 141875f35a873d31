import type { Task } from '@keel/core';
import { useTimeZone, useToday } from './clock';
import { useGoalRecords } from './goalStore';
import {
  getInstantRange,
  selectAllCompletedTasks,
  selectAllOpenTasks,
  selectOverdueTasks,
  selectTasksCompletedIn,
  selectTasksDueOn,
  selectUndatedTasks,
  selectUpcomingTasks,
} from './selectors';

export function useTask(taskId: string): Task | undefined {
  return useGoalRecords((records) => records.getTask(taskId));
}

export function useOverdueTasks(): readonly Task[] {
  const today = useToday();
  return useGoalRecords((records) => selectOverdueTasks(records, today));
}

export function useTasksDueOn(date: string): readonly Task[] {
  return useGoalRecords((records) => selectTasksDueOn(records, date));
}

export function useUpcomingTasks(): readonly Task[] {
  const today = useToday();
  return useGoalRecords((records) => selectUpcomingTasks(records, today));
}

export function useUndatedTasks(): readonly Task[] {
  return useGoalRecords(selectUndatedTasks);
}

/** Both dates are inclusive, in the user's time zone. */
export function useTasksCompletedBetween(firstDate: string, lastDate: string): readonly Task[] {
  const instantRange = getInstantRange(firstDate, lastDate, useTimeZone());
  return useGoalRecords((records) => selectTasksCompletedIn(records, instantRange));
}

/** Visits every open task on each change, so use it only where the whole list is shown. */
export function useAllOpenTasks(): readonly Task[] {
  return useGoalRecords(selectAllOpenTasks);
}

export function useCompletedTaskCount(): number {
  return useGoalRecords((records) => records.completedByUtcDate.taskCount);
}

/** Visits every completed task on each change while `isEnabled`, and otherwise returns none. */
export function useAllCompletedTasks(isEnabled: boolean): readonly Task[] {
  return useGoalRecords((records) => (isEnabled ? selectAllCompletedTasks(records) : []));
}
