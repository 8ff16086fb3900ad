import { ALL_DAYS, type Day } from './day';
import { findDateOfDay, shiftDate } from './isoDate';
import { listOccurrences } from './occurrences';
import { hasOwnDates, runsInRotationWeek } from './recurrence';
import { createRotationLookup } from './rotation';
import { findDaysOff } from './schoolYear';
import type { Timetable } from './timetable';

/** A timetable as seen in one calendar week, in which each day is resolved by its own date. */
export type WeekView = {
  firstDate: string;
  /** The rotation week of most visible days. A calendar week can reach into two rotation weeks. */
  weekIndex: number;
  /** Holds only the events that run in the rotation week of their date. For display: edits need the whole timetable. */
  timetable: Timetable;
  /** The events of `timetable` that a day off or their own dates exclude in this week. */
  inactiveEventIds: ReadonlySet<string>;
};

const SEARCHED_WEEK_COUNT = 53;

/** The first date of the first week, in the year from `firstDate`, for which `isMatch` holds. Else `firstDate`. */
export const findFollowingWeek = (firstDate: string, isMatch: (weekFirstDate: string) => boolean): string => {
  for (let weekCount = 0; weekCount < SEARCHED_WEEK_COUNT; weekCount++) {
    const candidate = shiftDate(firstDate, weekCount * 7);
    if (isMatch(candidate)) return candidate;
  }
  return firstDate;
};

export const listVisibleDates = ({ days }: Timetable, firstDate: string): string[] =>
  days.map((day) => findDateOfDay(firstDate, day)).sort();

/** The rotation week of `day` in the calendar week that begins on `firstDate`. */
export const getWeekIndexOfDay = (timetable: Timetable, firstDate: string, day: Day): number =>
  createRotationLookup(timetable)(findDateOfDay(firstDate, day));

/** The rotation week of most visible days in the calendar week that begins on `firstDate`. */
export const getMainWeekIndex = (timetable: Timetable, firstDate: string): number => {
  const dates = listVisibleDates(timetable, firstDate);
  return createRotationLookup(timetable)(dates[Math.floor(dates.length / 2)] ?? firstDate);
};

/** Whether one calendar week of `timetable` can look different from another. */
export const hasDistinctWeeks = ({ rotationWeekCount, daysOff, events }: Timetable): boolean =>
  rotationWeekCount > 1 || daysOff.length > 0 || events.some(hasOwnDates);

/** `firstDate` comes from `getWeekFirstDate`. */
export const createWeekView = (timetable: Timetable, firstDate: string): WeekView => {
  if (!hasDistinctWeeks(timetable)) return { firstDate, weekIndex: 0, timetable, inactiveEventIds: new Set() };

  const getRotationWeek = createRotationLookup(timetable);
  const weekIndexByDay = ALL_DAYS.map((day) => getRotationWeek(findDateOfDay(firstDate, day)));
  const events = timetable.events.filter((event) => runsInRotationWeek(event, weekIndexByDay[event.day] ?? 0));
  // The term is left out, so that a timetable keeps its colors while it is drawn before the term.
  const termlessTimetable = { ...timetable, termStartDate: null, termEndDate: null };
  const occurrences = listOccurrences(termlessTimetable, { firstDate, lastDate: shiftDate(firstDate, 6) });
  const activeEvents = new Set(occurrences.map(({ event }) => event));

  return {
    firstDate,
    weekIndex: getMainWeekIndex(timetable, firstDate),
    timetable: { ...timetable, events },
    inactiveEventIds: new Set(events.filter((event) => !activeEvents.has(event)).map(({ id }) => id)),
  };
};

/**
 * The first date of the first calendar week, from the one that begins on `firstDate`, that is rotation week
 * `weekIndex` and is not wholly off. Returns `firstDate` if the next year has none.
 */
export const findRotationWeekDate = (timetable: Timetable, firstDate: string, weekIndex: number): string =>
  findFollowingWeek(
    firstDate,
    (candidate) =>
      getMainWeekIndex(timetable, candidate) === weekIndex &&
      listVisibleDates(timetable, candidate).some((date) => !findDaysOff(timetable, date)),
  );
