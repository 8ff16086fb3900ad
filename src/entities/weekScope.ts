import type { Day } from './day';
import type { TimetableEvent } from './event';
import { findEvent } from './eventEdits';
import { detachWeek, listEventWeeks, normalizeWeeks } from './rotationEdits';
import type { Timetable } from './timetable';
import { getWeekIndexOfDay } from './weekView';

/** The calendar week in which an edit was made, and whether the edit is limited to the event's rotation week in it. */
export type WeekScope = { weekFirstDate: string; isSingleWeek: boolean };

export const runsInSeveralWeeks = (timetable: Timetable, event: TimetableEvent): boolean =>
  listEventWeeks(event, timetable.rotationWeekCount).length > 1;

/** The `weeks` of an event that runs only in the rotation week of `day` in the week that begins on `weekFirstDate`. */
export const getSingleWeek = (timetable: Timetable, weekFirstDate: string, day: Day): number[] | null =>
  normalizeWeeks([getWeekIndexOfDay(timetable, weekFirstDate, day)], timetable.rotationWeekCount);

/** For a single-week `scope`, leaves the other weeks of the event `eventId` to a copy with `remainderId`. */
export const applyWeekScope = (
  timetable: Timetable,
  eventId: string,
  scope: WeekScope | undefined,
  remainderId: string,
): Timetable => {
  const event = findEvent(timetable, eventId);
  if (!event || !scope?.isSingleWeek) return timetable;
  return detachWeek(timetable, eventId, getWeekIndexOfDay(timetable, scope.weekFirstDate, event.day), remainderId);
};

/** The `weeks` after a press on `weekIndex`. Of two weeks it selects one, since both are "Every week". */
export const toggleWeek = (weeks: number[] | null, weekIndex: number, weekCount: number): number[] | null => {
  if (!weeks || weekCount === 2) return [weekIndex];
  const toggledWeeks = weeks.includes(weekIndex) ? weeks.filter((other) => other !== weekIndex) : [...weeks, weekIndex];
  return toggledWeeks.length === 0 ? weeks : normalizeWeeks(toggledWeeks, weekCount);
};
