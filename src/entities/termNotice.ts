import { type Day, formatDay } from './day';
import { countDaysBetween, formatShortDate, getDayOfDate, getWeekFirstDate, shiftDate } from './isoDate';
import { findDaysOff } from './schoolYear';
import type { Timetable } from './timetable';
import { describeWeeks } from './weekText';
import { getMainWeekIndex } from './weekView';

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

/** The term notice of `date`, otherwise "Week A" for its calendar week. `null` on a regular date without a rotation. */
export const describeWeekStatus = (timetable: Timetable, date: string, weekStart: Day): string | null => {
  const notice = describeTermNotice(timetable, date);
  if (notice || timetable.rotationWeekCount === 1) return notice;
  return describeWeeks([getMainWeekIndex(timetable, getWeekFirstDate(date, weekStart))]);
};
