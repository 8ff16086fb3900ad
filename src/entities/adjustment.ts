import type { Placement } from './event';
import { findBoundTimes } from './periodBinding';
import { getColumnIndex, type GridGeometry } from './worklets/gridGeometry';
import { createTimePlacement, moveToDay } from './worklets/placement';
import { MINUTES_PER_DAY, STEP_MINUTES } from './worklets/time';

const ADJUSTMENT_MINUTES = 15;

/** The moves and resizes that need no drag, as steps of the day, the start and the end. */
const ADJUSTMENT_STEPS = {
  moveEarlier: { day: 0, start: -1, end: -1 },
  moveLater: { day: 0, start: 1, end: 1 },
  moveToPreviousDay: { day: -1, start: 0, end: 0 },
  moveToNextDay: { day: 1, start: 0, end: 0 },
  lengthen: { day: 0, start: 0, end: 1 },
  shorten: { day: 0, start: 0, end: -1 },
};

export type Adjustment = keyof typeof ADJUSTMENT_STEPS;

/** A step is one column, one period for a bound event, or 15 minutes. Gives `null` if there is no room for it. */
export const adjustPlacement = (
  { axis, columns }: Pick<GridGeometry, 'axis' | 'columns'>,
  placement: Placement,
  adjustment: Adjustment,
): Placement | null => {
  const steps = ADJUSTMENT_STEPS[adjustment];
  const day = columns[getColumnIndex(columns, placement.day) + steps.day]?.day;
  if (day === undefined) return null;
  if (steps.day !== 0) return moveToDay(axis, placement, day);

  const periods = axis.periodsByDay[day];
  const { startPeriod, endPeriod } = placement;
  const isBound = startPeriod !== null && endPeriod !== null && findBoundTimes(placement, periods) !== null;
  const times = isBound
    ? findBoundTimes({ startPeriod: startPeriod + steps.start, endPeriod: endPeriod + steps.end }, periods)
    : {
        startMin: placement.startMin + steps.start * ADJUSTMENT_MINUTES,
        endMin: placement.endMin + steps.end * ADJUSTMENT_MINUTES,
      };

  const isValid =
    times && times.startMin >= 0 && times.endMin <= MINUTES_PER_DAY && times.endMin - times.startMin >= STEP_MINUTES;
  return isValid ? createTimePlacement(day, times, periods) : null;
};
