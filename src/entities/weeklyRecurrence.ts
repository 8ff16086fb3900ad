import { ALL_DAYS, type Day } from './day';
import type { TimetableEvent } from './event';
import { getDayOfDate, getWeekFirstDate } from './isoDate';
import { runsInRotationWeek } from './recurrence';
import { listRotationWeeks } from './rotation';
import type { Timetable } from './timetable';

const listLastDatesOff = ({ daysOff }: Timetable, day: Day): string[] =>
  daysOff.flatMap(({ firstDate, lastDate }) => {
    const date = getWeekFirstDate(lastDate, day);
    return date >= firstDate ? [date] : [];
  });

/**
 * Returns a function that says whether an event occurs on `date`, which is on the event's weekday, and in every later
 * week. `listOccurrences` cannot answer this, because the range has no end.
 */
export const createWeeklyCheck = (timetable: Timetable): ((event: TimetableEvent, date: string) => boolean) => {
  const { termStartDate, termEndDate, rotationWeekCount } = timetable;
  const rotationWeeks = listRotationWeeks(rotationWeekCount);
  const lastDateOffByDay = ALL_DAYS.map((day) => listLastDatesOff(timetable, day).sort().at(-1));

  return (event, date) => {
    const lastDateOff = lastDateOffByDay[event.day];
    const hasBegun = (termStartDate ?? date) <= date && (event.firstDate ?? date) <= date;
    const hasEnd = termEndDate !== null || event.lastDate !== null;
    const hasException =
      (lastDateOff !== undefined && lastDateOff >= date) ||
      event.skippedDates.some((skippedDate) => skippedDate >= date && getDayOfDate(skippedDate) === event.day);
    return hasBegun && !hasEnd && !hasException && rotationWeeks.every((week) => runsInRotationWeek(event, week));
  };
};
