import { z } from 'zod';

import type { Day } from './day';
import { eventSchema, SHORT_EVENT_MESSAGE } from './event';
import { findBoundTimes } from './periodBinding';
import { listPeriodsOnDay, type Period, type PeriodPlan } from './periodPlan';
import { MINUTES_PER_DAY, STEP_MINUTES, type TimeRange } from './worklets/time';

const { shape } = eventSchema;

const timingFieldsSchema = z.object({
  startMin: shape.startMin,
  endMin: shape.endMin,
  startPeriod: shape.startPeriod,
  endPeriod: shape.endPeriod,
  /** Whether the user accepted that an end before the start lies on the next day. */
  isSplit: z.boolean(),
});

/** The times of a draft. Unlike those of an event, they can pass midnight. */
export type EventTiming = z.infer<typeof timingFieldsSchema>;

export const passesMidnight = ({ startMin, endMin }: TimeRange): boolean => endMin < startMin;

/** One range, or the ranges before and after midnight. */
export const splitAtMidnight = ({ startMin, endMin }: TimeRange): TimeRange[] =>
  passesMidnight({ startMin, endMin })
    ? [
        { startMin, endMin: MINUTES_PER_DAY },
        { startMin: 0, endMin },
      ]
    : [{ startMin, endMin }];

const findTimingError = (timing: EventTiming): string | null => {
  if (passesMidnight(timing) && !timing.isSplit) return 'End after the start, or split at midnight';
  if (splitAtMidnight(timing).every((range) => range.endMin - range.startMin >= STEP_MINUTES)) return null;
  return passesMidnight(timing) ? 'Leave at least 5 minutes on each side of midnight' : SHORT_EVENT_MESSAGE;
};

export const eventTimingSchema = timingFieldsSchema.superRefine((timing, context) => {
  const message = findTimingError(timing);
  if (message) context.addIssue({ code: 'custom', message });
});

export const unbindPeriods = (timing: EventTiming): EventTiming => ({ ...timing, startPeriod: null, endPeriod: null });

/** `endMin` wraps around midnight. An end at 0:00 becomes 24:00, which belongs to the event's own day. */
export const setEndTime = (timing: EventTiming, endMin: number): EventTiming => ({
  ...unbindPeriods(timing),
  endMin: (endMin + MINUTES_PER_DAY) % MINUTES_PER_DAY || MINUTES_PER_DAY,
});

/** Keeps the duration. */
export const setStartTime = (timing: EventTiming, startMin: number): EventTiming =>
  setEndTime({ ...timing, startMin }, timing.endMin + startMin - timing.startMin);

/** Limits `endPeriod` to the last of `periods`. Returns `timing` if none of the periods exists. */
const bindPeriods = (timing: EventTiming, startPeriod: number, endPeriod: number, periods: Period[]): EventTiming => {
  const boundPeriods = periods.filter(({ index }) => index >= startPeriod && index <= endPeriod);
  const first = boundPeriods.at(0);
  const last = boundPeriods.at(-1);
  return first && last
    ? { startMin: first.startMin, endMin: last.endMin, startPeriod: first.index, endPeriod: last.index, isSplit: false }
    : timing;
};

/** Keeps the period count, as far as `periods` reach. */
export const setStartPeriod = (timing: EventTiming, startPeriod: number, periods: Period[]): EventTiming =>
  bindPeriods(timing, startPeriod, startPeriod + (timing.endPeriod ?? 0) - (timing.startPeriod ?? 0), periods);

/** An end before the start period moves the start to it. */
export const setEndPeriod = (timing: EventTiming, endPeriod: number, periods: Period[]): EventTiming =>
  bindPeriods(timing, Math.min(timing.startPeriod ?? endPeriod, endPeriod), endPeriod, periods);

const findNearestPeriodIndex = (periods: Period[], edge: keyof TimeRange, minute: number): number => {
  const distances = periods.map((period) => Math.abs(period[edge] - minute));
  return periods[distances.indexOf(Math.min(...distances))]?.index ?? 1;
};

export const bindNearestPeriods = (timing: EventTiming, periods: Period[]): EventTiming => {
  const startPeriod = findNearestPeriodIndex(periods, 'startMin', timing.startMin);
  const endPeriod = findNearestPeriodIndex(periods, 'endMin', timing.endMin);
  return bindPeriods(timing, startPeriod, Math.max(startPeriod, endPeriod), periods);
};

/** Gives a bound `timing` its times on `day` in `plan`, which can be rebuilt while a draft is open. */
export const updatePeriodTimes = (timing: EventTiming, plan: PeriodPlan | null, day: Day): EventTiming => ({
  ...timing,
  ...findBoundTimes(timing, plan ? listPeriodsOnDay(plan, day) : []),
});
