import type { z } from 'zod';

import { countDaysBetween, formatDateRange } from './isoDate';
import { DATE_ORDER_MESSAGE, schoolYearSchema } from './schoolYear';

const termFieldsSchema = schoolYearSchema.pick({ termStartDate: true, termEndDate: true });

export type Term = z.infer<typeof termFieldsSchema>;

export const isTermOrdered = ({ termStartDate, termEndDate }: Term): boolean =>
  !termStartDate || !termEndDate || termStartDate <= termEndDate;

export const termSchema = termFieldsSchema.refine(isTermOrdered, { path: ['termEndDate'], error: DATE_ORDER_MESSAGE });

/** "7 Sep–18 Dec", "From 7 Sep", "Until 18 Dec" or "Not set". */
export const formatTerm = ({ termStartDate, termEndDate }: Term, today: string): string => {
  const formatDates = (firstDate: string, lastDate = firstDate) => formatDateRange({ firstDate, lastDate }, today);
  if (termStartDate && termEndDate) return formatDates(termStartDate, termEndDate);
  if (termStartDate) return `From ${formatDates(termStartDate)}`;
  return termEndDate ? `Until ${formatDates(termEndDate)}` : 'Not set';
};

/** A started week counts. Returns `null` unless `term` has both dates, in order. */
export const countTermWeeks = (term: Term): number | null =>
  term.termStartDate && term.termEndDate && isTermOrdered(term)
    ? Math.ceil((countDaysBetween(term.termStartDate, term.termEndDate) + 1) / 7)
    : null;
