import type { TimetableEvent } from './event';
import { isUnassigned } from './periodBinding';
import { findLunch, listPeriods, type PeriodPlan } from './periodPlan';
import { isPeriodDisplay, type Timetable } from './timetable';
import { clamp, MINUTES_PER_HOUR, type TimeRange } from './worklets/time';
import type { AxisRow } from './worklets/timeAxis';
import { getZoomScale } from './zoomRange';

// Row heights in period display, relative to a period.
const BREAK_WEIGHT = 0.01;
const LUNCH_WEIGHT = 0.4;
const MIN_OCCUPIED_WEIGHT = 0.6;
const MAX_EXTRA_WEIGHT = 3;

/** `weight` is the height relative to one hour or one period. */
export type WeightedRow = TimeRange & { kind: AxisRow['kind']; weight: number };

const listClockRows = ({ rangeStartMin, rangeEndMin, zoomRanges }: Timetable): WeightedRow[] => {
  const hourBoundaries = Array.from({ length: 24 }, (_, hour) => hour * MINUTES_PER_HOUR);
  const zoomBoundaries = zoomRanges.flatMap((range) => [range.startMin, range.endMin]);
  const startMinutes = [...new Set([rangeStartMin, ...hourBoundaries, ...zoomBoundaries])]
    .filter((minute) => minute >= rangeStartMin && minute < rangeEndMin)
    .sort((first, second) => first - second);

  return startMinutes.map((startMin, index) => {
    const endMin = startMinutes[index + 1] ?? rangeEndMin;
    return { kind: 'clock', startMin, endMin, weight: (endMin - startMin) / MINUTES_PER_HOUR };
  });
};

/** A thin row would hide an event that lies mostly in it, so such a row is taller. */
const createGapRow = (kind: 'break' | 'lunch', gap: TimeRange, events: TimetableEvent[]): WeightedRow => {
  const isOccupied = events.some(
    ({ startMin, endMin }) => Math.min(endMin, gap.endMin) - Math.max(startMin, gap.startMin) > (endMin - startMin) / 2,
  );
  const emptyWeight = kind === 'lunch' ? LUNCH_WEIGHT : BREAK_WEIGHT;
  return { ...gap, kind, weight: isOccupied ? MIN_OCCUPIED_WEIGHT : emptyWeight };
};

const createExtraRow = (range: TimeRange, plan: PeriodPlan): WeightedRow => ({
  ...range,
  kind: 'extra',
  weight: clamp((range.endMin - range.startMin) / plan.classLen, MIN_OCCUPIED_WEIGHT, MAX_EXTRA_WEIGHT),
});

const listPeriodRows = (plan: PeriodPlan, events: TimetableEvent[]): WeightedRow[] => {
  const periods = listPeriods(plan);
  const lunch = findLunch(plan);
  const unboundEvents = events.filter((event) => event.startPeriod === null || isUnassigned(event, plan));
  const earliestMin = Math.min(...unboundEvents.map((event) => event.startMin));
  const latestMin = Math.max(...unboundEvents.map((event) => event.endMin));

  const rows: WeightedRow[] = [];
  periods.forEach(({ startMin, endMin }, index) => {
    const previous = periods[index - 1];
    if (previous) {
      const breakStartMin = lunch?.startMin === previous.endMin ? lunch.endMin : previous.endMin;
      rows.push(createGapRow('lunch', { startMin: previous.endMin, endMin: breakStartMin }, unboundEvents));
      rows.push(createGapRow('break', { startMin: breakStartMin, endMin: startMin }, unboundEvents));
    } else {
      rows.push(createExtraRow({ startMin: earliestMin, endMin: startMin }, plan));
    }
    rows.push({ kind: 'period', startMin, endMin, weight: 1 });
    if (index === periods.length - 1) rows.push(createExtraRow({ startMin: endMin, endMin: latestMin }, plan));
  });
  return rows.filter((row) => row.endMin > row.startMin);
};

/** The rows of the timetable's current display, from top to bottom, with zoom applied. */
export const listWeightedRows = (timetable: Timetable): WeightedRow[] => {
  const { periodPlan, days, events, zoomRanges } = timetable;
  const rows =
    periodPlan && isPeriodDisplay(timetable)
      ? listPeriodRows(
          periodPlan,
          events.filter((event) => days.includes(event.day)),
        )
      : listClockRows(timetable);
  return rows.map((row) => ({
    ...row,
    weight: row.weight * getZoomScale(zoomRanges, row),
  }));
};
