import { PALETTE } from './color';
import { ALL_DAYS, type Day } from './day';
import { listEventsOnDay, type TimetableEvent } from './event';
import { shiftDate } from './isoDate';
import { getEnclosingHours } from './minute';
import { listOccurrences } from './occurrences';
import { getVisibleRange, type Timetable } from './timetable';
import type { TimeRange } from './worklets/time';

export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 4;

/** None of them is near the teal that marks free time. */
const COMPARISON_COLOR_NAMES = ['Blue', 'Orange', 'Purple', 'Yellow'];

export type Comparison = Timetable & {
  /** The visible hours of the compared timetables. An event outside them widens the grid, but not this range. */
  searchRange: TimeRange;
};

export const getComparisonColor = (index: number): string =>
  (PALETTE.find(({ name }) => name === COMPARISON_COLOR_NAMES[index]) ?? PALETTE[0]).color;

/** Ids are unique only within a timetable. The clock display has no periods to bind to. */
const toComparedEvent = (event: TimetableEvent, timetableIndex: number): TimetableEvent => ({
  ...event,
  id: `${timetableIndex}/${event.id}`,
  color: getComparisonColor(timetableIndex),
  startPeriod: null,
  endPeriod: null,
});

/**
 * What happens in any of `timetables` in the week from `firstDate`, as one clock timetable with a color for each. It
 * shows the days and hours of all of them, and every event.
 */
export const createComparison = (timetables: [Timetable, ...Timetable[]], firstDate: string): Comparison => {
  const week = { firstDate, lastDate: shiftDate(firstDate, 6) };
  const events = timetables.flatMap((timetable, index) =>
    listOccurrences(timetable, week).map(({ event }) => toComparedEvent(event, index)),
  );
  const days = new Set([...timetables.flatMap((timetable) => timetable.days), ...events.map((event) => event.day)]);
  const searchRange = getEnclosingHours(timetables.map(getVisibleRange));
  const hours = getEnclosingHours([searchRange, ...events]);

  return {
    ...timetables[0],
    events,
    days: ALL_DAYS.filter((day) => days.has(day)),
    rangeStartMin: hours.startMin,
    rangeEndMin: hours.endMin,
    periodPlan: null,
    zoomRanges: [],
    searchRange,
  };
};

/** The parts of `searchRange` on `day` that no event covers and that last at least `minDuration` minutes. */
export const listFreeRanges = ({ events, searchRange }: Comparison, day: Day, minDuration: number): TimeRange[] => {
  const gaps: TimeRange[] = [];
  let busyUntilMin = searchRange.startMin;
  for (const { startMin, endMin } of listEventsOnDay(events, day)) {
    gaps.push({ startMin: busyUntilMin, endMin: Math.min(startMin, searchRange.endMin) });
    busyUntilMin = Math.max(busyUntilMin, endMin);
  }
  gaps.push({ startMin: busyUntilMin, endMin: searchRange.endMin });
  return gaps.filter(({ startMin, endMin }) => endMin > startMin && endMin - startMin >= minDuration);
};
