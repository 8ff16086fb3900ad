import { z } from 'zod';

import { alertsSchema } from './alert';
import { colorSchema } from './color';
import { type Day, daySchema } from './day';
import { minuteSchema } from './minute';
import { periodIndexSchema } from './periodPlan';
import { recurrenceSchema } from './recurrence';
import { DATE_ORDER_MESSAGE } from './schoolYear';
import { STEP_MINUTES, type TimeRange } from './worklets/time';

export const SHORT_EVENT_MESSAGE = 'End at least 5 minutes after the start';

export const titleSchema = z.string().trim().min(1, 'Enter a title').max(60, 'Use at most 60 characters');

const durationCheck = z.refine<TimeRange>(({ startMin, endMin }) => endMin - startMin >= STEP_MINUTES, {
  path: ['endMin'],
  error: SHORT_EVENT_MESSAGE,
});

/** The part of `eventSchema` that concerns the times, on which no other field depends. */
export const eventTimesSchema = z.object({ startMin: minuteSchema, endMin: minuteSchema }).check(durationCheck);

export const eventSchema = z
  .object({
    id: z.string().min(1),
    title: titleSchema,
    color: colorSchema,
    day: daySchema,
    startMin: minuteSchema,
    endMin: minuteSchema,
    /** Both set for an event that is bound to periods, both `null` for one on clock times. */
    startPeriod: periodIndexSchema.nullable(),
    endPeriod: periodIndexSchema.nullable(),
    location: z.string().trim().max(60, 'Use at most 60 characters'),
    notes: z.string().max(1000, 'Use at most 1,000 characters'),
    alerts: alertsSchema,
    ...recurrenceSchema.shape,
    createdAt: z.iso.datetime(),
  })
  .check(durationCheck)
  .refine(
    ({ startPeriod, endPeriod }) =>
      startPeriod === null || endPeriod === null ? startPeriod === endPeriod : startPeriod <= endPeriod,
    { path: ['endPeriod'], error: 'End in the start period or a later one' },
  )
  .refine(({ firstDate, lastDate }) => !firstDate || !lastDate || firstDate <= lastDate, {
    path: ['lastDate'],
    error: DATE_ORDER_MESSAGE,
  });

export type TimetableEvent = z.infer<typeof eventSchema>;

/** The fields that say when an event takes place. */
export type Placement = Pick<TimetableEvent, 'day' | 'startMin' | 'endMin' | 'startPeriod' | 'endPeriod'>;

/** The form in which titles are compared: trimmed, case-insensitive and Unicode-normalized. */
export const normalizeTitle = (title: string): string => title.normalize('NFKC').trim().toUpperCase().toLowerCase();

/** The events of `day` by start time. Of two that start together, the longer one is first. */
export const listEventsOnDay = (events: TimetableEvent[], day: Day): TimetableEvent[] =>
  events
    .filter((event) => event.day === day)
    .sort((first, second) => first.startMin - second.startMin || second.endMin - first.endMin);

export const hasUniqueIds = (events: TimetableEvent[]): boolean =>
  new Set(events.map((event) => event.id)).size === events.length;
