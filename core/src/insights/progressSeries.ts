import { range } from 'es-toolkit/math/range';
import { calculateProgress, toCalendarDate, type Task } from '../goals';

/** Bounds the cost of a chart, whatever the number of tasks. */
const MAX_SAMPLE_COUNT = 48;

export interface ProgressPoint {
  date: string;
  /** Percentage of the goal's current tasks that were complete at the end of `date`. */
  progress: number;
}

interface ProgressSeriesInput {
  createdAt: string;
  /** Sorted by completion time, newest first. */
  completedTasks: readonly Pick<Task, 'completedAt'>[];
  taskCount: number;
  today: string;
  timeZone: string;
}

/**
 * Returns a goal's progress in date order: 0 on the creation date, then one point per date with a
 * sampled completion. A completion outside the period from creation to `today` (a task moved from
 * another goal, a device with a fast clock) counts on the nearest date inside it.
 */
export function getProgressSeries(input: ProgressSeriesInput): ProgressPoint[] {
  const { createdAt, completedTasks, taskCount, today, timeZone } = input;
  const getDate = (instant: string): string => {
    const date = toCalendarDate(new Date(instant < createdAt ? createdAt : instant), timeZone);
    return date > today ? today : date;
  };

  const stride = Math.max(1, Math.ceil(completedTasks.length / MAX_SAMPLE_COUNT));
  const progressByDate = new Map<string, number>();
  for (const index of range(0, completedTasks.length, stride).reverse()) {
    progressByDate.set(
      getDate(completedTasks[index]?.completedAt ?? createdAt),
      calculateProgress(completedTasks.length - index, taskCount),
    );
  }
  return [
    { date: getDate(createdAt), progress: 0 },
    ...Array.from(progressByDate, ([date, progress]) => ({ date, progress })),
  ];
}
