import { countDaysBetween, type ProgressPoint } from '@keel/core';
import { clamp } from 'es-toolkit/math/clamp';

export const CHART_HEIGHT = 84;
/** Keeps the marker of today inside the drawing. */
const INSET = 6;
/** A distant forecast extends the axis by at most this factor, so that the history stays legible. */
const MAX_FORECAST_EXTENSION = 1.5;
export const LABEL_WIDTH = 52;

export interface ChartData {
  series: readonly ProgressPoint[];
  /** The date on which the line ends: today, or the last completion of a goal that has ended. */
  lastDate: string;
  lastLabel: string;
  targetDate: string | null;
  finishDate: string | null;
}

interface Point {
  x: number;
  y: number;
}

interface AxisLabel {
  text: string;
  left: number;
  align: 'left' | 'center' | 'right';
}

interface ChartLayout {
  origin: Point;
  progressPath: string;
  lastPoint: Point;
  /** 100% on the target date. */
  targetPoint: Point | null;
  forecastPoint: Point | null;
  labels: AxisLabel[];
}

/** Maps dates and percentages to the coordinates of a drawing of `width` by `CHART_HEIGHT`. */
export function getChartLayout(data: ChartData, width: number): ChartLayout {
  const { series, lastDate, lastLabel, targetDate, finishDate } = data;
  const getDayIndex = (date: string): number =>
    Math.max(0, countDaysBetween(series[0]?.date ?? lastDate, date));
  const lastDayIndex = getDayIndex(lastDate);
  const lastProgress = series.at(-1)?.progress ?? 0;
  const knownDayCount = Math.max(1, lastDayIndex, targetDate ? getDayIndex(targetDate) : 0);
  const finishDayIndex = finishDate ? getDayIndex(finishDate) : null;
  const dayCount = clamp(
    finishDayIndex ?? 0,
    knownDayCount,
    knownDayCount * MAX_FORECAST_EXTENSION,
  );

  const getPoint = (dayIndex: number, progress: number): Point => ({
    x: INSET + (dayIndex / dayCount) * (width - 2 * INSET),
    y: INSET + (1 - progress / 100) * (CHART_HEIGHT - 2 * INSET),
  });

  function getForecastPoint(dayIndex: number): Point {
    const visibleDayIndex = Math.min(dayIndex, dayCount);
    const fraction = (visibleDayIndex - lastDayIndex) / (dayIndex - lastDayIndex);
    return getPoint(visibleDayIndex, lastProgress + (100 - lastProgress) * fraction);
  }

  const origin = getPoint(0, 0);
  const lastPoint = getPoint(lastDayIndex, lastProgress);
  const targetPoint = targetDate ? getPoint(getDayIndex(targetDate), 100) : null;
  const steps = series
    .map(({ date, progress }) => getPoint(getDayIndex(date), progress))
    .map(({ x, y }) => `H${x} V${y}`);

  return {
    origin,
    progressPath: `M${origin.x} ${origin.y} ${steps.join(' ')} H${lastPoint.x}`,
    lastPoint,
    targetPoint,
    forecastPoint: finishDayIndex === null ? null : getForecastPoint(finishDayIndex),
    labels: positionLabels(
      [
        ...(targetPoint ? [{ text: 'Target', x: targetPoint.x }] : []),
        { text: lastLabel, x: lastPoint.x },
        { text: 'Start', x: origin.x },
      ],
      width,
    ),
  };
}

/** Centres each label on its `x`, and omits a label that would overlap an earlier one. */
function positionLabels(anchors: { text: string; x: number }[], width: number): AxisLabel[] {
  const maxLeft = width - LABEL_WIDTH;
  const labels: AxisLabel[] = [];
  for (const { text, x } of anchors) {
    const left = clamp(x - LABEL_WIDTH / 2, 0, maxLeft);
    if (labels.some((label) => Math.abs(label.left - left) < LABEL_WIDTH)) continue;
    labels.push({ text, left, align: getAlignment(left, maxLeft) });
  }
  return labels;
}

function getAlignment(left: number, maxLeft: number): AxisLabel['align'] {
  if (left === 0) return 'left';
  return left === maxLeft ? 'right' : 'center';
}
