import { formatDay } from './day';
import { countDaysBetween, formatShortDate, getDayOfDate, shiftDate } from './isoDate';
import { findDaysOff } from './schoolYear';
import type { Timetable } from './timetable';

/** The first visible day after `date` that is not off. Days off are finite, so there is one. */
const findReturnDate = (timetable: Timetable, date: string): string => {
  let candidate = date;
  do {
    candidate = shiftDate(findDaysOff(timetable, candidate)?.lastDate ?? candidate, 1);
  } while (findDaysOff(timetable, candidate) || !timetable.days.includes(getDayOfDate(candidate)));
  return candidate;
};

/** "Term starts 7 Sep", "Autumn break · back Monday" or "Term has ended", or `null` on a regular date. */
export const describeTermNotice = (timetable: Timetable, date: string): string | null => {
  const { termStartDate, termEndDate } = timetable;
  if (termStartDate !== null && date < termStartDate) return `Term starts ${formatShortDate(termStartDate)}`;
  if (termEndDate !== null && date > termEndDate) return 'Term has ended';

  const daysOff = findDaysOff(timetable, date);
  if (!daysOff) return null;
  const returnDate = findReturnDate(timetable, date);
  if (termEndDate !== null && returnDate > termEndDate) return daysOff.name;

  const isWithinWeek = countDaysBetween(date, returnDate) <= 7;
  return `${daysOff.name} · back ${isWithinWeek ? formatDay(getDayOfDate(returnDate), 'long') : formatShortDate(returnDate)}`;
};
