import { type Day, getNextDay } from './day';
import type { Placement, TimetableEvent } from './event';
import { findEvent, updateEvent } from './eventEdits';
import { countDaysBetween, findDateOfDay, getDayOfDate } from './isoDate';
import { type Recurrence, shiftRecurrenceDates } from './recurrence';
import { normalizeWeeks } from './rotationEdits';
import type { Timetable } from './timetable';
import { getWeekIndexOfDay } from './weekView';

/** Moves `weeks` by `offset` around a rotation of `weekCount` weeks. */
const shiftWeeks = (weeks: number[] | null, offset: number, weekCount: number): number[] | null =>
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

/** The recurrence of the part of an overnight event that lies `dayOffset` days after its `day`. */
export const getPartRecurrence = (
  timetable: Pick<Timetable, 'rotationStartDate' | 'rotationWeekCount'>,
  recurrence: Recurrence,
  day: Day,
  dayOffset: number,
): Recurrence => {
  const { rotationStartDate, rotationWeekCount } = timetable;
  const entersNextWeek =
    dayOffset > 0 && rotationStartDate !== null && getDayOfDate(rotationStartDate) === getNextDay(day);
  const skippedDates = recurrence.skippedDates.filter((date) => getDayOfDate(date) === day);
  return {
    weeks: shiftWeeks(recurrence.weeks, entersNextWeek ? 1 : 0, rotationWeekCount),
    ...shiftRecurrenceDates({ ...recurrence, skippedDates }, dayOffset),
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
