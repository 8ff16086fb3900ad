import { listAxisRows } from './axisRows';
import { getEnclosingHours } from './minute';
import type { Timetable } from './timetable';
import { hasOverlap, MINUTES_PER_HOUR, type TimeRange } from './worklets/time';
import type { ZoomRange } from './zoomRange';

const SUGGESTED_SCALE = 2;

/** The whole hours that the timetable's current display covers, in order. */
export const listDisplayedHours = (timetable: Timetable): TimeRange[] => {
  const { startMin, endMin } = getEnclosingHours(listAxisRows(timetable).regularRows);
  return Array.from({ length: (endMin - startMin) / MINUTES_PER_HOUR }, (_, index) => ({
    startMin: startMin + index * MINUTES_PER_HOUR,
    endMin: startMin + (index + 1) * MINUTES_PER_HOUR,
  }));
};

/** The unzoomed hour with the most events, joined by the next if that is unzoomed too. `null` if all are zoomed. */
export const suggestZoomRange = (timetable: Timetable): ZoomRange | null => {
  const { days, events, zoomRanges } = timetable;
  const countEvents = (hour: TimeRange) =>
    events.filter((event) => days.includes(event.day) && hasOverlap(event, hour)).length;

  const freeHours = listDisplayedHours(timetable).filter(
    (hour) => !zoomRanges.some((range) => hasOverlap(range, hour)),
  );
  const eventCounts = freeHours.map(countEvents);
  const busiestHour = freeHours[eventCounts.indexOf(Math.max(...eventCounts))];
  if (!busiestHour) return null;

  const lastHour = freeHours.find((hour) => hour.startMin === busiestHour.endMin) ?? busiestHour;
  return { startMin: busiestHour.startMin, endMin: lastHour.endMin, scale: SUGGESTED_SCALE };
};

/** A `startMin` at or after the end of `range` moves the end too, which keeps the duration up to `maxEndMin`. */
export const moveZoomStart = (range: ZoomRange, startMin: number, maxEndMin: number): ZoomRange => {
  if (startMin < range.endMin) return { ...range, startMin };

  const durationMin = Math.max(range.endMin - range.startMin, MINUTES_PER_HOUR);
  return { ...range, startMin, endMin: Math.min(startMin + durationMin, maxEndMin) };
};
