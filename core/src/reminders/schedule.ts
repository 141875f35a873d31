import { sortBy } from 'es-toolkit/array/sortBy';
import { range } from 'es-toolkit/math/range';
import {
  addCalendarDays,
  DAY_MS,
  getDayOfWeek,
  toCalendarDate,
  toInstant,
} from '../goals/calendar';
import { DRIFT_DAY_COUNT } from '../goals/drift';
import type { DriftReason, Goal, Task } from '../goals/records';

/** iOS keeps only this many pending notifications for an app. */
const MAX_PENDING_REMINDER_COUNT = 64;

export const REMINDER_TIMES = {
  morningSummary: '08:00',
  drift: '10:00',
  weeklyReview: '18:00',
} as const;

const MORNING_SUMMARY_DAY_COUNT = 7;
const WEEKLY_REVIEW_COUNT = 2;

type ReminderTask = Pick<Task, 'id' | 'goalId' | 'title' | 'dueDate' | 'dueTime' | 'contextNote'>;
type ReminderGoal = Pick<Goal, 'id' | 'title' | 'targetDate' | 'lastProgressAt'> & {
  hasOpenTask: boolean;
};

type ReminderContent =
  | { kind: 'task'; task: ReminderTask }
  | { kind: 'morning_summary'; dueTasks: ReminderTask[]; overdueCount: number }
  | { kind: 'drift'; goal: ReminderGoal; reason: DriftReason }
  | { kind: 'weekly_review' };

/** `id` is stable while the reminder's subject is the same. `fireAt` is an ISO instant. */
export type Reminder = ReminderContent & { id: string; fireAt: string };
export type ReminderKind = Reminder['kind'];

export interface ScheduleInput {
  /** The active goals. */
  goals: readonly ReminderGoal[];
  /** The open tasks, sorted by due date and time. */
  tasks: readonly ReminderTask[];
  disabledKinds: readonly ReminderKind[];
  now: Date;
  timeZone: string;
}

/** Returns the next reminders after `now`, soonest first, at most `MAX_PENDING_REMINDER_COUNT`. */
export function buildReminderSchedule(input: ScheduleInput): Reminder[] {
  const reminders = [
    ...buildTaskReminders(input),
    ...buildMorningSummaries(input),
    ...buildDriftReminders(input),
    ...buildWeeklyReviews(input),
  ].filter(({ kind, fireAt }) => !input.disabledKinds.includes(kind) && isFuture(fireAt, input));
  return sortBy(reminders, ['fireAt', 'id']).slice(0, MAX_PENDING_REMINDER_COUNT);
}

function isFuture(instant: string, { now }: ScheduleInput): boolean {
  return instant > now.toISOString();
}

function getFireTime(date: string, timeOfDay: string, { timeZone }: ScheduleInput): string {
  return toInstant(date, timeOfDay, timeZone).toISOString();
}

function buildTaskReminders(input: ScheduleInput): Reminder[] {
  const today = toCalendarDate(input.now, input.timeZone);
  const reminders: Reminder[] = [];
  for (const task of input.tasks) {
    // A time zone conversion is slow on Hermes, so tasks beyond the limit are not converted.
    if (reminders.length === MAX_PENDING_REMINDER_COUNT) break;
    if (!task.dueDate || !task.dueTime || task.dueDate < today) continue;
    const fireAt = getFireTime(task.dueDate, task.dueTime, input);
    if (isFuture(fireAt, input))
      reminders.push({ kind: 'task', id: `task/${task.id}`, fireAt, task });
  }
  return reminders;
}

/** A morning on which nothing is due or overdue has no summary. */
function buildMorningSummaries(input: ScheduleInput): Reminder[] {
  const today = toCalendarDate(input.now, input.timeZone);
  return range(MORNING_SUMMARY_DAY_COUNT + 1).flatMap((dayCount): Reminder[] => {
    const date = addCalendarDays(today, dayCount);
    const dueTasks = input.tasks.filter(({ dueDate }) => dueDate === date);
    const overdueCount = input.tasks.filter(({ dueDate }) => dueDate && dueDate < date).length;
    if (dueTasks.length + overdueCount === 0) return [];
    const fireAt = getFireTime(date, REMINDER_TIMES.morningSummary, input);
    return [
      { kind: 'morning_summary', id: `morning_summary/${date}`, fireAt, dueTasks, overdueCount },
    ];
  });
}

/** Each goal is announced once, at the first `REMINDER_TIMES.drift` at which it is drifting. */
function buildDriftReminders(input: ScheduleInput): Reminder[] {
  return input.goals.map((goal) => {
    const reminder = { kind: 'drift', id: `drift/${goal.id}`, goal } as const;
    const idleFireAt = getIdleFireTime(goal, input);
    if (goal.targetDate && goal.hasOpenTask) {
      const fireAt = getFireTime(addCalendarDays(goal.targetDate, 1), REMINDER_TIMES.drift, input);
      if (fireAt <= idleFireAt) return { ...reminder, fireAt, reason: 'target_date_passed' };
    }
    return { ...reminder, fireAt: idleFireAt, reason: 'no_recent_progress' };
  });
}

function getIdleFireTime(goal: ReminderGoal, input: ScheduleInput): string {
  const driftStart = new Date(Date.parse(goal.lastProgressAt) + DRIFT_DAY_COUNT * DAY_MS);
  const driftDate = toCalendarDate(driftStart, input.timeZone);
  const fireAt = getFireTime(driftDate, REMINDER_TIMES.drift, input);
  if (fireAt >= driftStart.toISOString()) return fireAt;
  return getFireTime(addCalendarDays(driftDate, 1), REMINDER_TIMES.drift, input);
}

/** The review is on Sunday. An account without goals and tasks has nothing to review. */
function buildWeeklyReviews(input: ScheduleInput): Reminder[] {
  if (input.goals.length + input.tasks.length === 0) return [];
  const today = toCalendarDate(input.now, input.timeZone);
  const daysUntilSunday = (7 - getDayOfWeek(today)) % 7;
  return range(WEEKLY_REVIEW_COUNT).map((weekCount) => {
    const date = addCalendarDays(today, daysUntilSunday + weekCount * 7);
    const fireAt = getFireTime(date, REMINDER_TIMES.weeklyReview, input);
    return { kind: 'weekly_review', id: `weekly_review/${date}`, fireAt };
  });
}
