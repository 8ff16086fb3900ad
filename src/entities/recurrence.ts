import { z } from 'zod';

import { isoDateSchema, isWithinBounds, shiftDate } from './isoDate';

export const MAX_ROTATION_WEEK_COUNT = 4;
export const MAX_SKIPPED_DATE_COUNT = 520;

/** The fields of an event that say in which weeks it runs. The defaults mean every week. */
export const recurrenceSchema = z.object({
  /** Rotation weeks, from 0 for A. `null` is every week. */
  weeks: z
    .array(
      z
        .int()
        .min(0)
        .max(MAX_ROTATION_WEEK_COUNT - 1),
    )
    .min(1, 'Choose at least one week')
    .nullable()
    .default(null),
  firstDate: isoDateSchema.nullable().default(null),
  lastDate: isoDateSchema.nullable().default(null),
  skippedDates: z.array(isoDateSchema).max(MAX_SKIPPED_DATE_COUNT, 'Skip at most 520 dates').default([]),
});

export type Recurrence = z.infer<typeof recurrenceSchema>;

export const EVERY_WEEK: Recurrence = { weeks: null, firstDate: null, lastDate: null, skippedDates: [] };

export const runsInRotationWeek = ({ weeks }: Pick<Recurrence, 'weeks'>, weekIndex: number): boolean =>
  weeks?.includes(weekIndex) ?? true;

export const hasOwnDates = ({ firstDate, lastDate, skippedDates }: Recurrence): boolean =>
  firstDate !== null || lastDate !== null || skippedDates.length > 0;

/** Whether the event's own first, last and skipped dates allow `date`. */
export const allowsDate = ({ firstDate, lastDate, skippedDates }: Recurrence, date: string): boolean =>
  isWithinBounds(date, firstDate, lastDate) && !skippedDates.includes(date);

/** The dates of an event that moves by `dayCount` days, so that it keeps the same lessons. */
export const shiftRecurrenceDates = (recurrence: Recurrence, dayCount: number): Omit<Recurrence, 'weeks'> => ({
  firstDate: recurrence.firstDate && shiftDate(recurrence.firstDate, dayCount),
  lastDate: recurrence.lastDate && shiftDate(recurrence.lastDate, dayCount),
  skippedDates: recurrence.skippedDates.map((date) => shiftDate(date, dayCount)),
});

export const toggleSkippedDate = (recurrence: Recurrence, date: string): Recurrence => {
  const { skippedDates } = recurrence;
  const isSkipped = skippedDates.includes(date);
  return {
    ...recurrence,
    skippedDates: isSkipped ? skippedDates.filter((other) => other !== date) : [...skippedDates, date].sort(),
  };
};
