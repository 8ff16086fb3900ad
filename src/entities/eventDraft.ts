import { z } from 'zod';

import { findLeastUsedColor } from './color';
import { type Day, daySchema, getNextDay } from './day';
import { eventSchema, type Placement, type TimetableEvent } from './event';
import { getPartRecurrence, moveRecurrence } from './eventMove';
import { eventTimingSchema, splitAtMidnight, updatePeriodTimes } from './eventTiming';
import { hasSameJson } from './jsonEquality';
import { EVERY_WEEK, recurrenceSchema } from './recurrence';
import type { Timetable } from './timetable';

const { shape } = eventSchema;

/** The values of the editor's form. */
export const eventDraftSchema = z.object({
  title: shape.title,
  color: shape.color,
  days: z.array(daySchema).min(1, 'Choose at least one day'),
  timing: eventTimingSchema,
  location: shape.location,
  notes: shape.notes,
  alerts: shape.alerts,
  recurrence: recurrenceSchema.required(),
});

export type EventDraft = z.infer<typeof eventDraftSchema>;
export type EventContent = Omit<TimetableEvent, 'id' | 'createdAt'>;

export const toDraft = (content: EventContent): EventDraft => {
  const { title, color, day, startMin, endMin, startPeriod, endPeriod, location, notes, alerts } = content;
  const timing = { startMin, endMin, startPeriod, endPeriod, isSplit: false };
  const { weeks, firstDate, lastDate, skippedDates } = content;
  const recurrence = { weeks, firstDate, lastDate, skippedDates };
  return { title, color, days: [day], timing, location, notes, alerts, recurrence };
};

export const createDraft = (
  placement: Placement,
  events: TimetableEvent[],
  weeks: number[] | null = null,
): EventDraft =>
  toDraft({
    ...placement,
    ...EVERY_WEEK,
    weeks,
    title: '',
    color: findLeastUsedColor(events),
    location: '',
    notes: '',
    alerts: [],
  });

const listContentsForDay = (timetable: Timetable, draft: EventDraft, day: Day): EventContent[] => {
  const { title, color, timing, location, notes, alerts, recurrence } = draft;
  return splitAtMidnight(updatePeriodTimes(timing, timetable.periodPlan, day)).map((range, partIndex) => ({
    title,
    color,
    day: partIndex === 0 ? day : getNextDay(day),
    ...range,
    startPeriod: timing.startPeriod,
    endPeriod: timing.endPeriod,
    location,
    notes,
    alerts: partIndex === 0 ? alerts : [],
    ...getPartRecurrence(timetable, recurrence, day, partIndex),
  }));
};

/** The events that `draft` describes in `timetable`: one for each day, or two if it is split at midnight. */
export const listEventContents = (timetable: Timetable, draft: EventDraft): EventContent[] =>
  draft.days.flatMap((day) => listContentsForDay(timetable, draft, day));

export const hasSameFields = (first: EventDraft, second: EventDraft, keys: (keyof EventDraft)[]): boolean =>
  keys.every((key) => hasSameJson(first[key], second[key]));

/**
 * Whether saving `draft` over `event` leaves open which weeks it is for. A change of the weeks says so itself, and a
 * date lies in one week anyway.
 */
export const needsWeekScope = (
  timetable: Timetable,
  weekFirstDate: string,
  event: TimetableEvent,
  draft: EventDraft,
): boolean => {
  const days = { fromDay: event.day, toDay: draft.days[0] ?? event.day };
  return (
    hasSameJson(draft.recurrence.weeks, moveRecurrence(timetable, weekFirstDate, event, days).weeks) &&
    !hasSameFields(draft, toDraft(event), ['title', 'color', 'days', 'timing', 'location', 'notes', 'alerts'])
  );
};

/**
 * Merges into `draft` a change of its event from `previous` to `current`, such as a drag or an undo. If both changed a
 * field, `current` wins for the day, the times and the recurrence, and `draft` wins for the rest.
 */
export const rebaseDraft = (draft: EventDraft, previous: EventDraft, current: EventDraft): EventDraft => {
  const preferDraft = <Key extends keyof EventDraft>(key: Key): EventDraft[Key] =>
    hasSameJson(draft[key], previous[key]) ? current[key] : draft[key];
  const preferCurrent = <Key extends keyof EventDraft>(key: Key): EventDraft[Key] =>
    hasSameJson(current[key], previous[key]) ? draft[key] : current[key];

  return {
    title: preferDraft('title'),
    color: preferDraft('color'),
    days: preferCurrent('days'),
    timing: preferCurrent('timing'),
    location: preferDraft('location'),
    notes: preferDraft('notes'),
    alerts: preferDraft('alerts'),
    recurrence: preferCurrent('recurrence'),
  };
};
