import { findLeastUsedColor } from './color';
import type { TimetableEvent } from './event';
import type { EventContent } from './eventDraft';
import { listPeriodsOnDay } from './periodPlan';
import { EVERY_WEEK } from './recurrence';
import { createTitleIndex, findPrefillSource } from './suggestions';
import type { Timetable } from './timetable';
import { createTimePlacement } from './worklets/placement';

type SpokenFields = Pick<TimetableEvent, 'title' | 'day' | 'startMin' | 'endMin'>;

/** Completes an event as the editor would: a known title gives its color and location, and period edges bind it. */
export const createCommandEvent = (
  { events, periodPlan }: Timetable,
  { title, day, startMin, endMin }: SpokenFields,
): EventContent => {
  const source = findPrefillSource(createTitleIndex(events), title);
  return {
    ...createTimePlacement(day, { startMin, endMin }, periodPlan ? listPeriodsOnDay(periodPlan, day) : []),
    title,
    color: source?.color ?? findLeastUsedColor(events),
    location: source?.location ?? '',
    notes: '',
    alerts: [],
    ...EVERY_WEEK,
  };
};
