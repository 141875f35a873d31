import { countDaysBetween, type Forecast } from '@keel/core';
import { FORECAST_TOLERANCE_DAY_COUNT, isForecastLate } from '../../components/goals/useGoalStatus';
import { formatCount } from '../../formatting/counts';
import { formatShortDate } from '../../formatting/dates';
import type { GoalSummary } from '../../stores/goals/goalHooks';

const DAYS_PER_MONTH = 30;
const DAYS_PER_YEAR = 365;

/** Returns the sentence below the chart: the forecast if there is one, else the known facts. */
export function describeOutlook(
  { goal, openTasks, taskCount, driftReason }: GoalSummary,
  forecast: Forecast | null,
  today: string,
): string | null {
  if (goal.status !== 'active') return null;
  if (taskCount === 0) return 'Add a first step below, or ask the assistant for a plan.';
  if (openTasks.length === 0) return 'Every task is done.';
  // An on-time forecast would contradict the drift, since it rests on earlier completions.
  if (driftReason === 'no_recent_progress' && !isForecastLate(forecast))
    return 'Nothing finished lately. One small task gets it moving again.';
  if (forecast) return describeForecast(forecast, today);
  if (!goal.targetDate) return `${formatCount(openTasks.length, 'task')} to go.`;

  const remainingDayCount = countDaysBetween(today, goal.targetDate);
  if (remainingDayCount === 0) return 'Your target date is today.';
  const duration = formatCount(Math.abs(remainingDayCount), 'day');
  return remainingDayCount > 0
    ? `${duration} until your target date.`
    : `Your target date was ${duration} ago.`;
}

function describeForecast({ finishDate, lateDayCount }: Forecast, today: string): string {
  if (lateDayCount === null) {
    return countDaysBetween(today, finishDate) > DAYS_PER_YEAR
      ? 'At this pace you finish in more than a year.'
      : `At this pace you finish around ${formatShortDate(finishDate, today)}.`;
  }
  const dayCount = Math.abs(lateDayCount);
  if (dayCount <= FORECAST_TOLERANCE_DAY_COUNT) return 'At this pace you finish about on time.';
  return `At this pace you finish ${formatApproximateDuration(dayCount)} ${lateDayCount > 0 ? 'late' : 'early'}.`;
}

function formatApproximateDuration(dayCount: number): string {
  if (dayCount > DAYS_PER_YEAR) return 'more than a year';
  if (dayCount < 2 * DAYS_PER_MONTH) return `about ${dayCount} days`;
  return `about ${Math.round(dayCount / DAYS_PER_MONTH)} months`;
}
