import { z } from 'zod';

import { containsDate, countDaysBetween, isoDateSchema, isWithinBounds } from './isoDate';
import { MAX_ROTATION_WEEK_COUNT } from './recurrence';

const MAX_DAYS_OFF_COUNT = 100;

export const DATE_ORDER_MESSAGE = 'End on or after the first day';

/** One date or a range of dates on which no event runs. */
export const daysOffSchema = z
  .object({
    name: z.string().trim().min(1, 'Enter a name').max(40, 'Use at most 40 characters'),
    firstDate: isoDateSchema,
    lastDate: isoDateSchema,
  })
  .refine(({ firstDate, lastDate }) => firstDate <= lastDate, { path: ['lastDate'], error: DATE_ORDER_MESSAGE })
  .refine(({ firstDate, lastDate }) => countDaysBetween(firstDate, lastDate) < 366, {
    path: ['lastDate'],
    error: 'Choose at most one year',
  });

/** The fields of a timetable that depend on dates. With the defaults, every week is the same. */
export const schoolYearSchema = z.object({
  /** 1 is no rotation. */
  rotationWeekCount: z.int().min(1).max(MAX_ROTATION_WEEK_COUNT).default(1),
  /** The first date of a week A. Rotation weeks are seven-day spans from it, in both directions. */
  rotationStartDate: isoDateSchema.nullable().default(null),
  /** Whether a week in which all visible days, or Monday to Friday, are off is left out of the rotation. */
  pausesRotation: z.boolean().default(false),
  termStartDate: isoDateSchema.nullable().default(null),
  termEndDate: isoDateSchema.nullable().default(null),
  daysOff: z.array(daysOffSchema).max(MAX_DAYS_OFF_COUNT, 'Add at most 100 days off or breaks').default([]),
});

export type DaysOff = z.infer<typeof daysOffSchema>;
export type SchoolYear = z.infer<typeof schoolYearSchema>;

export const NO_SCHOOL_YEAR: SchoolYear = schoolYearSchema.parse({});

export const findDaysOff = ({ daysOff }: Pick<SchoolYear, 'daysOff'>, date: string): DaysOff | undefined =>
  daysOff.find((range) => containsDate(range, date));

/** Whether `date` is in the term and is not a day off. */
export const isSchoolDate = (schoolYear: SchoolYear, date: string): boolean =>
  isWithinBounds(date, schoolYear.termStartDate, schoolYear.termEndDate) && !findDaysOff(schoolYear, date);
