import type { TimetableEvent } from './event';
import { countDaysBetween, shiftDate } from './isoDate';
import { listOccurrences } from './occurrences';
import { runsInRotationWeek } from './recurrence';
import type { Timetable } from './timetable';
import { findFollowingWeek, getWeekIndexOfDay } from './weekView';

/** The first date of the first week, from the one that begins on `firstDate`, whose view holds `event`. */
export const findEventWeekDate = (
  timetable: Timetable,
  event: Pick<TimetableEvent, 'day' | 'weeks'>,
  firstDate: string,
): string =>
  findFollowingWeek(firstDate, (candidate) =>
    runsInRotationWeek(event, getWeekIndexOfDay(timetable, candidate, event.day)),
  );

/** The date of the occurrence of `event` that is nearest to `date`, if one lies within a week of it. */
export const findNearestOccurrenceDate = (
  timetable: Timetable,
  event: TimetableEvent,
  date: string,
): string | undefined => {
  const getDistance = (other: string): number => Math.abs(countDaysBetween(date, other));
  const range = { firstDate: shiftDate(date, -7), lastDate: shiftDate(date, 7) };
  return listOccurrences({ ...timetable, events: [event] }, range)
    .map((occurrence) => occurrence.date)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
};
