import { z } from 'zod';

import { daySchema } from './day';
import { eventSchema, hasUniqueIds } from './event';
import { minuteSchema } from './minute';
import { periodPlanSchema } from './periodPlan';
import { DATE_ORDER_MESSAGE, schoolYearSchema } from './schoolYear';
import { isTermOrdered } from './term';
import { STEP_MINUTES, type TimeRange } from './worklets/time';
import { zoomRangesSchema } from './zoomRange';

const MAX_NAME_LENGTH = 40;

export const timetableNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`);

/** The fields that the wizard and the timetable settings edit. */
export const timetableDetailsSchema = z
  .object({
    name: timetableNameSchema,
    days: z.array(daySchema).min(1, 'Choose at least one day'),
    rangeStartMin: minuteSchema,
    rangeEndMin: minuteSchema,
  })
  .refine((details) => details.rangeEndMin - details.rangeStartMin >= STEP_MINUTES, {
    path: ['rangeEndMin'],
    error: 'End after the start',
  });

export const timetableSchema = timetableDetailsSchema
  .safeExtend({
    id: z.string().min(1),
    periodPlan: periodPlanSchema.nullable(),
    events: z.array(eventSchema),
    ...schoolYearSchema.shape,
    zoomRanges: zoomRangesSchema,
    showPeriods: z.boolean(),
    locked: z.boolean(),
    alertsEnabled: z.boolean(),
    sortIndex: z.int(),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
  })
  .refine(({ events }) => hasUniqueIds(events), { path: ['events'], error: 'Two events share an id' })
  .refine(({ rotationWeekCount, rotationStartDate }) => rotationWeekCount === 1 || rotationStartDate !== null, {
    path: ['rotationStartDate'],
    error: 'A rotation needs a start date',
  })
  .refine(
    ({ events, rotationWeekCount }) => events.every(({ weeks }) => !weeks?.some((week) => week >= rotationWeekCount)),
    {
      path: ['events'],
      error: 'An event runs in a week that the rotation doesn’t have',
    },
  )
  .refine(isTermOrdered, { path: ['termEndDate'], error: DATE_ORDER_MESSAGE });

export type TimetableDetails = z.infer<typeof timetableDetailsSchema>;
export type Timetable = z.infer<typeof timetableSchema>;

/** The fields that are outside the undo history and the lock check. */
export type TimetableOptions = Pick<Timetable, 'locked' | 'alertsEnabled' | 'zoomRanges' | 'showPeriods'>;

export const getTimetableOptions = (timetable: Timetable): TimetableOptions => {
  const { locked, alertsEnabled, zoomRanges, showPeriods } = timetable;
  return { locked, alertsEnabled, zoomRanges, showPeriods };
};

export const getVisibleRange = (details: TimetableDetails): TimeRange => ({
  startMin: details.rangeStartMin,
  endMin: details.rangeEndMin,
});

/** `showPeriods` alone is not enough: undo can remove the plan, and it leaves `showPeriods` as it is. */
export const isPeriodDisplay = (timetable: Timetable): boolean =>
  timetable.showPeriods && timetable.periodPlan !== null;

/** "<name> (copy)", with `name` shortened at a code point boundary to stay within the length limit. */
export const getCopyName = (name: string): string => {
  const suffix = ' (copy)';
  const codePoints = Array.from(name);
  while (codePoints.join('').length + suffix.length > MAX_NAME_LENGTH) codePoints.pop();
  return codePoints.join('').trimEnd() + suffix;
};
