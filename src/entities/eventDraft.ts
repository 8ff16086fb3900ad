import { z } from 'zod';

import { findLeastUsedColor } from './color';
import { type Day, daySchema, getNextDay } from './day';
import { eventSchema, type Placement, type TimetableEvent } from './event';
import { eventTimingSchema, splitAtMidnight } from './eventTiming';
import type { Recurrence } from './recurrence';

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
});

export type EventDraft = z.infer<typeof eventDraftSchema>;
export type EventContent = Omit<TimetableEvent, 'id' | 'createdAt' | keyof Recurrence>;

export const toDraft = (content: EventContent): EventDraft => {
  const { title, color, day, startMin, endMin, startPeriod, endPeriod, location, notes, alerts } = content;
  const timing = { startMin, endMin, startPeriod, endPeriod, isSplit: false };
  return { title, color, days: [day], timing, location, notes, alerts };
};

export const createDraft = (placement: Placement, events: TimetableEvent[]): EventDraft =>
  toDraft({ ...placement, title: '', color: findLeastUsedColor(events), location: '', notes: '', alerts: [] });

const listContentsForDay = ({ title, color, timing, location, notes, alerts }: EventDraft, day: Day): EventContent[] =>
  splitAtMidnight(timing).map((range, partIndex) => ({
    title,
    color,
    day: partIndex === 0 ? day : getNextDay(day),
    ...range,
    startPeriod: timing.startPeriod,
    endPeriod: timing.endPeriod,
    location,
    notes,
    alerts: partIndex === 0 ? alerts : [],
  }));

/** The events that `draft` describes: one for each day, or two if it is split at midnight. */
export const listEventContents = (draft: EventDraft): EventContent[] =>
  draft.days.flatMap((day) => listContentsForDay(draft, day));

const isEqual = (first: unknown, second: unknown): boolean => JSON.stringify(first) === JSON.stringify(second);

/**
 * Merges into `draft` a change of its event from `previous` to `current`, such as a drag or an undo. If both changed a
 * field, `current` wins for the day and the times, and `draft` wins for the rest.
 */
export const rebaseDraft = (draft: EventDraft, previous: EventDraft, current: EventDraft): EventDraft => {
  const preferDraft = <Key extends keyof EventDraft>(key: Key): EventDraft[Key] =>
    isEqual(draft[key], previous[key]) ? current[key] : draft[key];
  const preferCurrent = <Key extends keyof EventDraft>(key: Key): EventDraft[Key] =>
    isEqual(current[key], previous[key]) ? draft[key] : current[key];

  return {
    title: preferDraft('title'),
    color: preferDraft('color'),
    days: preferCurrent('days'),
    timing: preferCurrent('timing'),
    location: preferDraft('location'),
    notes: preferDraft('notes'),
    alerts: preferDraft('alerts'),
  };
};
