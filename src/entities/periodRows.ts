import type { Day } from './day';
import type { TimetableEvent } from './event';
import { isUnassigned } from './periodBinding';
import { findDaySchedule, findLunch, listPeriods, listPeriodsOnDay, type Period, type PeriodPlan } from './periodPlan';
import { clamp, type TimeRange } from './worklets/time';
import type { AxisRow } from './worklets/timeAxis';

// Row heights relative to a period.
const BREAK_WEIGHT = 0.01;
const LUNCH_WEIGHT = 0.4;
const MIN_OCCUPIED_WEIGHT = 0.6;
const MAX_EXTRA_WEIGHT = 3;

/** `weight` is the height relative to one hour or one period. */
export type WeightedRow = TimeRange & { kind: AxisRow['kind']; weight: number };

/** The rows of the regular day, and of each day with its own period times. The lists are parallel. */
export type AxisRows = { regularRows: WeightedRow[]; specialRows: Map<Day, WeightedRow[]> };

/** A position in the sequence of rows that all days share. Only a period's slot has `periodIndex`. */
type Slot = { kind: AxisRow['kind']; periodIndex?: number };

const listSlots = (plan: PeriodPlan): Slot[] => {
  const hasLunch = findLunch(plan) !== null;
  const periodSlots = listPeriods(plan).flatMap(({ index }): Slot[] => [
    { kind: 'period', periodIndex: index },
    ...(hasLunch && index === plan.lunchAfter ? [{ kind: 'lunch' } as const] : []),
    { kind: index === plan.count ? 'extra' : 'break' },
  ]);
  return [{ kind: 'extra' }, ...periodSlots];
};

/**
 * The minutes that each of `slots` takes of the time between two running periods. It goes to the periods that do not
 * run if there are any, otherwise to lunch up to `maxLunchMinutes`, and the rest to the last slot.
 */
const distributeGap = (slots: Slot[], gapMinutes: number, maxLunchMinutes: number): number[] => {
  const idleCount = slots.filter((slot) => slot.kind === 'period').length;
  if (idleCount > 0) return slots.map((slot) => (slot.kind === 'period' ? gapMinutes / idleCount : 0));
  const lunchMinutes = slots.some((slot) => slot.kind === 'lunch') ? Math.min(gapMinutes, maxLunchMinutes) : 0;
  return slots.map((slot) => (slot.kind === 'lunch' ? lunchMinutes : gapMinutes - lunchMinutes));
};

const getGapWeight = (kind: AxisRow['kind'], gap: TimeRange, plan: PeriodPlan, events: TimetableEvent[]): number => {
  if (kind === 'period') return 1;
  if (gap.endMin === gap.startMin) return 0;
  if (kind === 'extra')
    return clamp((gap.endMin - gap.startMin) / plan.classLen, MIN_OCCUPIED_WEIGHT, MAX_EXTRA_WEIGHT);

  // A thin row would hide an event that lies mostly in it.
  const isOccupied = events.some(
    ({ startMin, endMin }) => Math.min(endMin, gap.endMin) - Math.max(startMin, gap.startMin) > (endMin - startMin) / 2,
  );
  if (isOccupied) return MIN_OCCUPIED_WEIGHT;
  return kind === 'lunch' ? LUNCH_WEIGHT : BREAK_WEIGHT;
};

/** One row for each slot of `plan`, on a day that runs `periods`. A row in which no time passes has no weight. */
const createRows = (plan: PeriodPlan, periods: Period[], events: TimetableEvent[]): WeightedRow[] => {
  const unboundEvents = events.filter((event) => event.startPeriod === null || isUnassigned(event, plan));
  const ranges = [...periods, ...unboundEvents];
  const rows: WeightedRow[] = [];
  let minute = ranges.length > 0 ? Math.min(...ranges.map((range) => range.startMin)) : plan.firstStartMin;
  let gapSlots: Slot[] = [];

  const addGapRows = (gapEndMin: number): void => {
    const durations = distributeGap(gapSlots, gapEndMin - minute, plan.lunchLen);
    gapSlots.forEach(({ kind }, index) => {
      const gap = { startMin: minute, endMin: Math.min(minute + (durations[index] ?? 0), gapEndMin) };
      rows.push({
        ...gap,
        kind: kind === 'period' ? 'idlePeriod' : kind,
        weight: getGapWeight(kind, gap, plan, unboundEvents),
      });
      minute = gap.endMin;
    });
    gapSlots = [];
  };

  for (const slot of listSlots(plan)) {
    const period = periods.find(({ index }) => index === slot.periodIndex);
    if (period) {
      addGapRows(period.startMin);
      rows.push({ kind: 'period', startMin: period.startMin, endMin: period.endMin, weight: 1 });
      minute = period.endMin;
    } else {
      gapSlots.push(slot);
    }
  }
  addGapRows(Math.max(minute, ...ranges.map((range) => range.endMin)));
  return rows;
};

/** `events` are those of the visible days. */
export const listPeriodRows = (plan: PeriodPlan, events: TimetableEvent[]): AxisRows => {
  const regularEvents = events.filter((event) => !findDaySchedule(plan, event.day));
  const specialDays = plan.daySchedules.flatMap((schedule) => schedule.days);
  const listRowsOnDay = (day: Day): WeightedRow[] =>
    createRows(
      plan,
      listPeriodsOnDay(plan, day),
      events.filter((event) => event.day === day),
    );

  return {
    regularRows: createRows(plan, listPeriods(plan), regularEvents),
    specialRows: new Map(specialDays.map((day) => [day, listRowsOnDay(day)])),
  };
};
