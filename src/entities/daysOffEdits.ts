import { countDaysBetween, type DateRange, listDates } from './isoDate';
import type { DaysOff } from './schoolYear';
import type { Timetable } from './timetable';

export const removeDaysOff = (timetable: Timetable, removed: DaysOff): Timetable => ({
  ...timetable,
  daysOff: timetable.daysOff.filter((entry) => entry !== removed),
});

/** Stores `saved` in place of `replaced`, or adds it if the list lacks `replaced`. The list stays in date order. */
export const saveDaysOff = (timetable: Timetable, saved: DaysOff, replaced?: DaysOff): Timetable => {
  const entries =
    replaced && timetable.daysOff.includes(replaced)
      ? timetable.daysOff.map((entry) => (entry === replaced ? saved : entry))
      : [...timetable.daysOff, saved];
  return {
    ...timetable,
    daysOff: entries.sort((first, second) => countDaysBetween(second.firstDate, first.firstDate)),
  };
};

/** A single date stays single. A range keeps its last date unless `firstDate` passes it. */
export const moveFirstDate = (range: DateRange, firstDate: string): DateRange => ({
  firstDate,
  lastDate: range.firstDate === range.lastDate || firstDate > range.lastDate ? firstDate : range.lastDate,
});

/** A date in several of `ranges` counts once. */
export const countDates = (ranges: DateRange[]): number => new Set(ranges.flatMap(listDates)).size;
