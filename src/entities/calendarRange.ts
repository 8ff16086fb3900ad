import { add } from 'date-fns/add';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import type { CalendarExportOptions } from './calendarEntry';
import { containsDate, countDaysBetween, type DateRange, isoDateSchema, shiftDate, toIsoDate } from './isoDate';
import { DATE_ORDER_MESSAGE } from './schoolYear';
import type { Term } from './term';

const DEFAULT_DAY_COUNT = 16 * 7;

/** The dates that an export made at `now` may cover. */
export const getSelectableRange = (now: Date): DateRange => ({
  firstDate: toIsoDate(add(now, { years: -1 })),
  lastDate: toIsoDate(add(now, { years: 2 })),
});

/** The dates that can hold entries of a timetable created at `createdAt`. A calendar can be searched only by date. */
export const getSearchRange = (createdAt: string, now: Date): DateRange => ({
  firstDate: getSelectableRange(min([parseISO(createdAt), now])).firstDate,
  lastDate: getSelectableRange(now).lastDate,
});

/** The year that begins on 29 February ends on 28 February. */
const getLastDateOfYear = (firstDate: string): string => {
  const first = parseISO(firstDate);
  return toIsoDate(new Date(first.getFullYear() + 1, first.getMonth(), first.getDate() - 1));
};

export const calendarExportOptionsSchema = z
  .object({ firstDate: isoDateSchema, lastDate: isoDateSchema, includeAlerts: z.boolean() })
  .refine(({ firstDate, lastDate }) => lastDate >= firstDate, {
    path: ['lastDate'],
    error: DATE_ORDER_MESSAGE,
  })
  .refine(({ firstDate, lastDate }) => lastDate <= getLastDateOfYear(firstDate), {
    path: ['lastDate'],
    error: 'Choose at most one year',
  });

/** An export outside the selectable range could not be found again to be replaced or removed. */
const isExportable = (range: DateRange, now: Date): boolean =>
  calendarExportOptionsSchema.safeParse({ ...range, includeAlerts: false }).success &&
  [range.firstDate, range.lastDate].every((date) => containsDate(getSelectableRange(now), date));

const getDefaultRange = ({ termStartDate, termEndDate }: Term, now: Date): DateRange => {
  const today = toIsoDate(now);
  const upcomingDate = termStartDate && termStartDate > today ? termStartDate : today;
  const lastDate = termEndDate ?? shiftDate(upcomingDate, DEFAULT_DAY_COUNT - 1);
  const yearLastDate = getLastDateOfYear(upcomingDate);

  const wholeTerm = { firstDate: termStartDate ?? today, lastDate };
  const remainingTerm = { firstDate: upcomingDate, lastDate: lastDate < yearLastDate ? lastDate : yearLastDate };
  const nextWeeks = { firstDate: today, lastDate: shiftDate(today, DEFAULT_DAY_COUNT - 1) };
  return [wholeTerm, remainingTerm].find((range) => isExportable(range, now)) ?? nextWeeks;
};

/** The term, or without one 16 weeks from today. Alerts are left out because the app delivers its own. */
export const getDefaultExportOptions = (term: Term, now: Date): CalendarExportOptions => ({
  ...getDefaultRange(term, now),
  includeAlerts: false,
});

/** The last date of `range` once it begins on `firstDate`. A range that would end before it begins keeps its length. */
export const getAdjustedLastDate = (range: DateRange, firstDate: string, now: Date): string => {
  if (firstDate <= range.lastDate) return range.lastDate;

  const days = Math.max(0, countDaysBetween(range.firstDate, range.lastDate));
  return toIsoDate(min([add(parseISO(firstDate), { days }), parseISO(getSelectableRange(now).lastDate)]));
};
