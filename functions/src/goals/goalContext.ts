import {
  calculateProgress,
  CHRONIC_POSTPONE_COUNT,
  countElapsedDays,
  DRIFT_DAY_COUNT,
  getDriftReason,
  goalSchema,
  LIMITS,
  taskSchema,
  toCalendarDate,
  type DriftReason,
  type Goal,
  type Task,
} from '@keel/core';
import type { Firestore, Query } from 'firebase-admin/firestore';
import {
  getGoalCollection,
  getTaskCollection,
  selectCompletedTasks,
  selectOpenTasks,
  type StoredGoal,
  type StoredTask,
  type TaskSummary,
} from './records';

/** Maximum number of tasks that each query reads. */
const READ_LIMITS = { overdue: 10, upcoming: 15, undated: 15, postponed: 5, completed: 10 };

/** Days for which the first completion after a lapse counts as a return. */
const RETURN_DAY_COUNT = 2;

export interface GoalFacts extends Goal, TaskSummary {
  progress: number;
  /** Whole days since `lastProgressAt`. */
  idleDayCount: number;
  driftReason: DriftReason | null;
}

interface TaskLists {
  /** Most recently due first. */
  overdueTasks: Task[];
  /** Open tasks that are not overdue: the soonest due, then the latest undated ones. */
  openTasks: Task[];
  postponedTasks: Task[];
  /** Newest first. */
  recentCompletions: Task[];
}

export interface GoalContext extends TaskLists {
  today: string;
  goals: GoalFacts[];
  /** Length of the lapse that a completion has just ended; null when there is none. */
  lapseDayCount: number | null;
}

interface ContextOptions {
  userId: string;
  now: Date;
  timeZone: string;
}

/** Reads the active goals and a bounded selection of tasks, in one parallel round trip. */
export async function readGoalContext(
  firestore: Firestore,
  options: ContextOptions,
): Promise<GoalContext> {
  const { userId, now, timeZone } = options;
  const today = toCalendarDate(now, timeZone);
  const tasks = getTaskCollection(firestore, userId);
  const [{ docs }, taskLists] = await Promise.all([
    getGoalCollection(firestore, userId)
      .where('deletedAt', '==', null)
      .where('status', '==', 'active')
      .orderBy('createdAt')
      .limit(LIMITS.activeGoals)
      .get(),
    readTaskLists(tasks, tasks.where('isActionable', '==', true), today),
  ]);
  const goals = docs.map((document) => getGoalFacts(document.data(), options));
  const activeGoalIds = new Set(goals.map((goal) => goal.id));
  // A goal with thousands of open tasks can keep some with an outdated `isActionable`.
  const isCurrentTask = ({ goalId }: Task): boolean => !goalId || activeGoalIds.has(goalId);
  return {
    today,
    goals,
    overdueTasks: taskLists.overdueTasks.filter(isCurrentTask),
    openTasks: taskLists.openTasks.filter(isCurrentTask),
    postponedTasks: taskLists.postponedTasks.filter(isCurrentTask),
    recentCompletions: taskLists.recentCompletions,
    lapseDayCount: getLapseDayCount(taskLists.recentCompletions, now),
  };
}

/** Reads only the goal `goalId`, of any status, and its tasks. Empty when the goal is deleted. */
export async function readAttachedGoalContext(
  firestore: Firestore,
  options: ContextOptions & { goalId: string },
): Promise<GoalContext> {
  const { userId, goalId, now, timeZone } = options;
  const today = toCalendarDate(now, timeZone);
  const tasks = getTaskCollection(firestore, userId).where('goalId', '==', goalId);
  const [goalSnapshot, taskLists] = await Promise.all([
    getGoalCollection(firestore, userId).doc(goalId).get(),
    readTaskLists(tasks, selectOpenTasks(tasks), today),
  ]);
  const goal = goalSnapshot.data();
  if (!goal || goal.deletedAt) {
    const noTasks = { overdueTasks: [], openTasks: [], postponedTasks: [], recentCompletions: [] };
    return { today, goals: [], ...noTasks, lapseDayCount: null };
  }
  return {
    today,
    goals: [getGoalFacts(goal, options)],
    ...taskLists,
    lapseDayCount: getLapseDayCount(taskLists.recentCompletions, now),
  };
}

/** Reads the completions from `tasks`, and every other list from `open`. */
async function readTaskLists(
  tasks: Query<StoredTask>,
  open: Query<StoredTask>,
  today: string,
): Promise<TaskLists> {
  const [overdueTasks, upcomingTasks, undatedTasks, postponedTasks, recentCompletions] =
    await Promise.all([
      readTasks(open.where('dueDate', '<', today).orderBy('dueDate', 'desc'), READ_LIMITS.overdue),
      readTasks(open.where('dueDate', '>=', today).orderBy('dueDate'), READ_LIMITS.upcoming),
      readTasks(open.where('dueDate', '==', null).orderBy('position', 'desc'), READ_LIMITS.undated),
      readTasks(
        open.where('postponeCount', '>=', CHRONIC_POSTPONE_COUNT).orderBy('postponeCount', 'desc'),
        READ_LIMITS.postponed,
      ),
      readTasks(selectCompletedTasks(tasks), READ_LIMITS.completed),
    ]);
  const openTasks = [...upcomingTasks, ...undatedTasks.toReversed()];
  return { overdueTasks, openTasks, postponedTasks, recentCompletions };
}

async function readTasks(query: Query<StoredTask>, limit: number): Promise<Task[]> {
  const { docs } = await query.limit(limit).get();
  return docs.map((document) => taskSchema.parse(document.data()));
}

function getGoalFacts(goal: StoredGoal, { now, timeZone }: ContextOptions): GoalFacts {
  const { taskCount, openTaskCount, nextTask } = goal;
  const tasks = openTaskCount > 0 ? [{ done: false }] : [];
  return {
    ...goalSchema.parse(goal),
    taskCount,
    openTaskCount,
    nextTask,
    progress: calculateProgress(taskCount - openTaskCount, taskCount),
    idleDayCount: countElapsedDays(goal.lastProgressAt, now),
    driftReason: getDriftReason({ goal, tasks, now, timeZone }),
  };
}

function getLapseDayCount(completedTasks: Task[], now: Date): number | null {
  const completionTimes = completedTasks.flatMap((task) => task.completedAt ?? []);
  const isRecent = (instant: string): boolean => countElapsedDays(instant, now) < RETURN_DAY_COUNT;
  const returnedAt = completionTimes.findLast(isRecent);
  const lapsedAt = completionTimes.find((instant) => !isRecent(instant));
  if (!returnedAt || !lapsedAt) return null;
  const dayCount = countElapsedDays(lapsedAt, new Date(returnedAt));
  return dayCount >= DRIFT_DAY_COUNT ? dayCount : null;
}
