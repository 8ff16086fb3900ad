import type { Day } from './day';
import type { Placement, TimetableEvent } from './event';
import { findEvent, updateEvent } from './eventEdits';
import { countDaysBetween, findDateOfDay } from './isoDate';
import { type Recurrence, shiftRecurrenceDates } from './recurrence';
import { normalizeWeeks } from './rotationEdits';
import type { Timetable } from './timetable';
import { getWeekIndexOfDay } from './weekView';

/** Moves `weeks` by `offset` around a rotation of `weekCount` weeks. */
export const shiftWeeks = (weeks: number[] | null, offset: number, weekCount: number): number[] | null =>
  weeks &&
  normalizeWeeks(
    weeks.map((weekIndex) => (weekIndex + offset + weekCount) % weekCount),
    weekCount,
  );

/** The recurrence of an event that changes its day in the week that begins on `weekFirstDate`, and stays in that week. */
export const moveRecurrence = (
  timetable: Timetable,
  weekFirstDate: string,
  recurrence: Recurrence,
  { fromDay, toDay }: { fromDay: Day; toDay: Day },
): Recurrence => {
  const dayCount = countDaysBetween(findDateOfDay(weekFirstDate, fromDay), findDateOfDay(weekFirstDate, toDay));
  const weekOffset =
    getWeekIndexOfDay(timetable, weekFirstDate, toDay) - getWeekIndexOfDay(timetable, weekFirstDate, fromDay);
  return {
    weeks: shiftWeeks(recurrence.weeks, weekOffset, timetable.rotationWeekCount),
    ...shiftRecurrenceDates(recurrence, dayCount),
  };
};

/** Gives the event `eventId` the `placement`, in the week that begins on `weekFirstDate`. */
export const moveEvent = (
  timetable: Timetable,
  eventId: string,
  placement: Placement,
  weekFirstDate: string,
): Timetable => {
  const event = findEvent(timetable, eventId);
  if (!event) return timetable;
  const recurrence = moveRecurrence(timetable, weekFirstDate, event, { fromDay: event.day, toDay: placement.day });
  return updateEvent(timetable, eventId, { ...placement, ...recurrence });
};

export const hasPlacement = (event: TimetableEvent, placement: Placement): boolean =>
  (['day', 'startMin', 'endMin', 'startPeriod', 'endPeriod'] as const).every((key) => event[key] === placement[key]);
