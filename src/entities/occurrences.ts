import { ALL_DAYS } from './day';
import { listEventsOnDay, type TimetableEvent } from './event';
import { type DateRange, getDayOfDate, listDates } from './isoDate';
import { allowsDate, runsInRotationWeek } from './recurrence';
import { createRotationLookup } from './rotation';
import { isSchoolDate } from './schoolYear';
import type { Timetable } from './timetable';

export type Occurrence = { date: string; event: TimetableEvent };

/**
 * What happens on each date of `dateRange`, by date and then by start time. It applies every date rule: the term, days
 * off, the rotation, and each event's own dates.
 */
export const listOccurrences = (timetable: Timetable, dateRange: DateRange): Occurrence[] => {
  const eventsByDay = ALL_DAYS.map((day) => listEventsOnDay(timetable.events, day));
  const getRotationWeek = createRotationLookup(timetable);

  return listDates(dateRange)
    .filter((date) => isSchoolDate(timetable, date))
    .flatMap((date) => {
      const weekIndex = getRotationWeek(date);
      return (eventsByDay[getDayOfDate(date)] ?? [])
        .filter((event) => runsInRotationWeek(event, weekIndex) && allowsDate(event, date))
        .map((event) => ({ date, event }));
    });
};
