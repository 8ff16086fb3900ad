import { ALL_DAYS } from './day';
import type { TimetableEvent } from './event';
import { getEnclosingHours } from './minute';
import { getVisibleRange, isPeriodDisplay, type Timetable } from './timetable';
import { hasOverlap } from './worklets/time';

/** The events of which the grid shows nothing. Period display adds rows as needed, so there only the day counts. */
export const listHiddenEvents = (timetable: Timetable): TimetableEvent[] => {
  const range = getVisibleRange(timetable);
  const hasFixedHours = !isPeriodDisplay(timetable);
  return timetable.events.filter(
    (event) => !timetable.days.includes(event.day) || (hasFixedHours && !hasOverlap(event, range)),
  );
};

/** The timetable with its visible days and hours extended to show every event in full. */
export const expandToAllEvents = (timetable: Timetable): Timetable => {
  const { days, events } = timetable;
  const hours = getEnclosingHours([getVisibleRange(timetable), ...events]);
  return {
    ...timetable,
    days: ALL_DAYS.filter((day) => days.includes(day) || events.some((event) => event.day === day)),
    rangeStartMin: hours.startMin,
    rangeEndMin: hours.endMin,
  };
};
