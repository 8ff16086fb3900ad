import type { Day } from '../day';
import type { Placement } from '../event';
import type { Period } from '../periodPlan';
import type { TimeRange } from './time';
import type { TimeAxis } from './timeAxis';

/** What releasing the finger would produce. */
export type DragOutcome = {
  placement: Placement;
  /** Where an edge lines up with a neighbor, or `null`. */
  guideMin: number | null;
};

export const createPeriodPlacement = (day: Day, first: Period, last: Period): Placement => {
  'worklet';
  return { day, startMin: first.startMin, endMin: last.endMin, startPeriod: first.index, endPeriod: last.index };
};

/** Bound to `periods` if both edges lie on period edges, otherwise on clock times. */
export const createTimePlacement = (day: Day, { startMin, endMin }: TimeRange, periods: Period[]): Placement => {
  'worklet';
  const first = periods.find((period) => period.startMin === startMin);
  const last = periods.find((period) => period.endMin === endMin);
  return first && last
    ? createPeriodPlacement(day, first, last)
    : { day, startMin, endMin, startPeriod: null, endPeriod: null };
};

export const hasSameTimes = (first: TimeRange, second: TimeRange): boolean => {
  'worklet';
  return first.startMin === second.startMin && first.endMin === second.endMin;
};

/** The same times and binding on another day. */
export const copyPlacementToDay = (day: Day, { startMin, endMin, startPeriod, endPeriod }: Placement): Placement => {
  'worklet';
  return { day, startMin, endMin, startPeriod, endPeriod };
};

/**
 * A bound event takes the times of its periods on `day`, or gives `null` if they do not run then. Any other event
 * keeps its times.
 */
export const moveToDay = (axis: TimeAxis, placement: Placement, day: Day): Placement | null => {
  'worklet';
  const findPeriods = (periods: Period[]): [Period, Period] | null => {
    const first = periods.find((period) => period.index === placement.startPeriod);
    const last = periods.find((period) => period.index === placement.endPeriod);
    return first && last ? [first, last] : null;
  };
  const periodsOnDay = findPeriods(axis.periodsByDay[day]);
  if (periodsOnDay) return createPeriodPlacement(day, periodsOnDay[0], periodsOnDay[1]);
  return findPeriods(axis.periodsByDay[placement.day]) ? null : copyPlacementToDay(day, placement);
};
