import type { Day } from '../day';
import type { Placement } from '../event';
import type { Period } from '../periodPlan';
import { findNearest } from './gridGeometry';
import { placeOnDay, placeOnPeriods } from './placement';
import { hasOverlap, type TimeRange } from './time';
import { getOffset, type TimeAxis } from './timeAxis';

/** The period whose row contains `y`, or the one nearest to it. */
const findPeriodAt = (axis: TimeAxis, day: Day, y: number): Period | undefined => {
  'worklet';
  return findNearest(axis.periodsByDay[day], (period) =>
    Math.max(getOffset(axis, day, period.startMin) - y, y - getOffset(axis, day, period.endMin)),
  );
};

const findPeriodByEdge = (
  axis: TimeAxis,
  day: Day,
  periods: Period[],
  edge: keyof TimeRange,
  y: number,
): Period | undefined => {
  'worklet';
  return findNearest(periods, (period) => Math.abs(getOffset(axis, day, period[edge]) - y));
};

/** The periods that `placement` overlaps, or the nearest one if it overlaps none. */
const listCoveredPeriods = (axis: TimeAxis, placement: Placement): Period[] => {
  'worklet';
  const { day } = placement;
  const overlapped = axis.periodsByDay[day].filter((period) => hasOverlap(period, placement));
  const nearest = findPeriodAt(axis, day, getOffset(axis, day, placement.startMin));
  return overlapped.length === 0 && nearest ? [nearest] : overlapped;
};

/** Half the height of the smallest period: the movement after which an event binds to the nearest periods. */
const isBelowOneStep = (axis: TimeAxis, deltaY: number): boolean => {
  'worklet';
  return axis.rows.every((row) => row.kind !== 'period' || Math.abs(deltaY) < row.height / 2);
};

export const drawOnPeriods = (axis: TimeAxis, day: Day, fromY: number, toY: number): Placement | null => {
  'worklet';
  const first = findPeriodAt(axis, day, Math.min(fromY, toY));
  const last = findPeriodAt(axis, day, Math.max(fromY, toY));
  return first && last ? placeOnPeriods(day, first, last) : null;
};

export const moveOnPeriods = (axis: TimeAxis, original: Placement, day: Day, deltaY: number): Placement => {
  'worklet';
  if (isBelowOneStep(axis, deltaY)) return placeOnDay(day, original);

  const periods = axis.periodsByDay[day];
  const periodCount = listCoveredPeriods(axis, original).length;
  const candidates = periods.slice(0, periods.length - periodCount + 1);
  const top = getOffset(axis, original.day, original.startMin) + deltaY;
  const first = findPeriodByEdge(axis, day, candidates, 'startMin', top);
  const last = first && periods[periods.indexOf(first) + periodCount - 1];
  return first && last ? placeOnPeriods(day, first, last) : placeOnDay(day, original);
};

export const resizeOnPeriods = (
  axis: TimeAxis,
  original: Placement,
  edge: keyof TimeRange,
  deltaY: number,
): Placement => {
  'worklet';
  const { day } = original;
  const covered = listCoveredPeriods(axis, original);
  const isStart = edge === 'startMin';
  const fixed = isStart ? covered.at(-1) : covered[0];
  if (!fixed || isBelowOneStep(axis, deltaY)) return placeOnDay(day, original);

  const candidates = axis.periodsByDay[day].filter((period) =>
    isStart ? period.index <= fixed.index : period.index >= fixed.index,
  );
  const moved = findPeriodByEdge(axis, day, candidates, edge, getOffset(axis, day, original[edge]) + deltaY) ?? fixed;
  return isStart ? placeOnPeriods(day, moved, fixed) : placeOnPeriods(day, fixed, moved);
};
