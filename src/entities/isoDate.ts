import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { type Day, daySchema } from './day';

// A date is a local calendar date as `yyyy-MM-dd`. Unlike a `Date`, it keeps its meaning in any time zone, and two of
// them compare as strings.

export const isoDateSchema = z.iso.date();

/** Both dates are inclusive. */
export type DateRange = { firstDate: string; lastDate: string };

export const containsDate = ({ firstDate, lastDate }: DateRange, date: string): boolean =>
  firstDate <= date && date <= lastDate;

/** Like `containsDate`, where `null` leaves that end open. */
export const isWithinBounds = (date: string, firstDate: string | null, lastDate: string | null): boolean =>
  (firstDate ?? date) <= date && date <= (lastDate ?? date);

export const toIsoDate = (date: Date): string => formatISO(date, { representation: 'date' });

// `Date.parse` reads a date without a time as UTC, in which every day has 24 hours.
export const countDaysBetween = (fromDate: string, toDate: string): number =>
  (Date.parse(toDate) - Date.parse(fromDate)) / millisecondsInDay;

export const shiftDate = (date: string, dayCount: number): string =>
  new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 'yyyy-MM-dd'.length);

export const getDayOfDate = (date: string): Day => daySchema.parse(new Date(date).getUTCDay());

export const listDates = ({ firstDate, lastDate }: DateRange): string[] =>
  Array.from({ length: countDaysBetween(firstDate, lastDate) + 1 }, (_, index) => shiftDate(firstDate, index));

/** The first date on or after `date` that falls on `day`. */
export const findDateOfDay = (date: string, day: Day): string => shiftDate(date, (day - getDayOfDate(date) + 7) % 7);

/** The first date of the week that contains `date` and begins on `weekStart`. */
export const getWeekFirstDate = (date: string, weekStart: Day): string => findDateOfDay(shiftDate(date, -6), weekStart);

/** "7 Sep". */
export const formatShortDate = (date: string): string => format(parseISO(date), 'd MMM');

/** "Wed 10 Mar 2027". */
export const formatLongDate = (date: string): string => format(parseISO(date), 'EEE d MMM yyyy');

/** "7 Sep", "7–11 Sep" or "28 Sep–2 Oct". A range that reaches outside the year of `today` names its year. */
export const formatDateRange = ({ firstDate, lastDate }: DateRange, today: string): string => {
  const [first, last] = [parseISO(firstDate), parseISO(lastDate)];
  const lastText = format(last, isSameYear(first, last) && isSameYear(last, parseISO(today)) ? 'd MMM' : 'd MMM yyyy');
  if (firstDate === lastDate) return lastText;
  if (isSameMonth(first, last)) return `${format(first, 'd')}–${lastText}`;
  return `${format(first, isSameYear(first, last) ? 'd MMM' : 'd MMM yyyy')}–${lastText}`;
};
