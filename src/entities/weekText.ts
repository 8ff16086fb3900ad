import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { type DateRange, formatDateRange, formatShortDate } from './isoDate';
import type { Recurrence } from './recurrence';
import { formatRotationWeek } from './rotation';
import { findDaysOff, type SchoolYear } from './schoolYear';

const formatMonth = (date: string): string => format(parseISO(date), 'MMM');

/** "Mar" or "Mar–Apr". */
export const formatMonths = ({ firstDate, lastDate }: DateRange): string =>
  [...new Set([firstDate, lastDate].map(formatMonth))].join('–');

/** "Every week", "Week A" or "Weeks A, C". */
export const describeWeeks = (weeks: number[] | null): string =>
  weeks ? `${weeks.length === 1 ? 'Week' : 'Weeks'} ${weeks.map(formatRotationWeek).join(', ')}` : 'Every week';

const describeBounds = ({ firstDate, lastDate }: Recurrence): string | null => {
  if (firstDate && lastDate) return formatDateRange({ firstDate, lastDate }, firstDate);
  if (firstDate) return `From ${formatShortDate(firstDate)}`;
  return lastDate && `Until ${formatShortDate(lastDate)}`;
};

const describeSkippedDates = ({ skippedDates }: Recurrence): string | null => {
  if (skippedDates.length === 0) return null;
  return `Skips ${skippedDates.length > 2 ? `${skippedDates.length} dates` : skippedDates.map(formatShortDate).join(', ')}`;
};

/** "From 7 Sep · Skips 21 Sep". Empty for an event without dates of its own. */
export const describeOwnDates = (recurrence: Recurrence): string =>
  [describeBounds(recurrence), describeSkippedDates(recurrence)].filter(Boolean).join(' · ');

/** Why nothing runs on `date`, or `null` on a school date. */
export const describeDateOff = (schoolYear: SchoolYear, date: string): string | null => {
  if (date < (schoolYear.termStartDate ?? date)) return 'Before term';
  if (date > (schoolYear.termEndDate ?? date)) return 'After term';
  return findDaysOff(schoolYear, date)?.name ?? null;
};
