import { getForecast, type Forecast } from '@keel/core';
import { useTimeZone, useToday } from '../../stores/goals/clock';
import type { GoalSummary } from '../../stores/goals/goalHooks';
import type { ColorName, Tone } from '../../theme';

/** A forecast within this many days of the target date counts as on time. */
export const FORECAST_TOLERANCE_DAY_COUNT = 2;

interface GoalStatusBadge {
  label: string;
  tone: Tone;
}

interface GoalStatusDisplay {
  badge: GoalStatusBadge;
  /** Colour of the goal's ring and chart. */
  progressColor: ColorName;
  forecast: Forecast | null;
}

const PROGRESS_COLORS: Record<Tone, ColorName> = {
  neutral: 'controlBorder',
  accent: 'accent',
  success: 'success',
  danger: 'danger',
};

export function useGoalStatus(summary: GoalSummary): GoalStatusDisplay {
  const today = useToday();
  const timeZone = useTimeZone();
  const forecast = getForecast({ ...summary, today, timeZone });
  const badge = getStatusBadge(summary, forecast);
  return { badge, progressColor: PROGRESS_COLORS[badge.tone], forecast };
}

export function isForecastLate(forecast: Forecast | null): boolean {
  return (forecast?.lateDayCount ?? 0) > FORECAST_TOLERANCE_DAY_COUNT;
}

function getStatusBadge(summary: GoalSummary, forecast: Forecast | null): GoalStatusBadge {
  if (summary.goal.status === 'done') return { label: 'Finished', tone: 'success' };
  if (summary.goal.status === 'dropped') return { label: 'Dropped', tone: 'neutral' };
  if (summary.driftReason) return { label: 'Drifting', tone: 'accent' };
  if (summary.taskCount === 0) return { label: 'Not started', tone: 'neutral' };
  if (isForecastLate(forecast)) return { label: 'Behind', tone: 'accent' };
  return { label: 'On track', tone: 'success' };
}
