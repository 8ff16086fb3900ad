import { add } from 'date-fns/add';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import type { CalendarExportOptions } from './calendarEntry';
import { type DateRange, toIsoDate } from './isoDate';

const DEFAULT_WEEK_COUNT = 16;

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
  .object({ firstDate: z.iso.date(), lastDate: z.iso.date(), includeAlerts: z.boolean() })
  .refine(({ firstDate, lastDate }) => lastDate >= firstDate, {
    path: ['lastDate'],
    error: 'End on or after the first day',
  })
  .refine(({ firstDate, lastDate }) => lastDate <= getLastDateOfYear(firstDate), {
    path: ['lastDate'],
    error: 'Choose at most one year',
  });

/** About one term from today. Alerts are left out because the app delivers its own. */
export const getDefaultExportOptions = (now: Date): CalendarExportOptions => ({
  firstDate: toIsoDate(now),
  lastDate: toIsoDate(add(now, { weeks: DEFAULT_WEEK_COUNT, days: -1 })),
  includeAlerts: false,
});

/** The last date of `range` once it begins on `firstDate`. A range that would end before it begins keeps its length. */
export const getAdjustedLastDate = (range: DateRange, firstDate: string, now: Date): string => {
  if (firstDate <= range.lastDate) return range.lastDate;

  const days = Math.max(0, differenceInCalendarDays(parseISO(range.lastDate), parseISO(range.firstDate)));
  return toIsoDate(min([add(parseISO(firstDate), { days }), parseISO(getSelectableRange(now).lastDate)]));
};
