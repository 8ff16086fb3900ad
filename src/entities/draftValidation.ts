import { formatDay } from './day';
import { findIdlePeriodError } from './draftPeriods';
import type { TimetableEvent } from './event';
import {
  type EventContent,
  type EventDraft,
  eventDraftSchema,
  hasSameFields,
  listEventContents,
  toDraft,
} from './eventDraft';
import { shiftDate } from './isoDate';
import { listOccurrences } from './occurrences';
import { hasOwnDates } from './recurrence';
import { DATE_ORDER_MESSAGE } from './schoolYear';
import type { Timetable } from './timetable';

const SEARCH_DAY_COUNT = 366;

const sortDates = (...dates: (string | null)[]): string[] => dates.filter((date) => date !== null).sort();

/** Searches the year after the latest start bound or, without one, the year before the earliest end bound. */
const hasOccurrence = (timetable: Timetable, content: EventContent): boolean => {
  const startBound = sortDates(content.firstDate, timetable.termStartDate).at(-1);
  const endBound = sortDates(content.lastDate, timetable.termEndDate).at(0);
  const firstDate = startBound ?? (endBound && shiftDate(endBound, -SEARCH_DAY_COUNT));
  if (!firstDate) return true;

  const events = [{ ...content, id: 'draft', createdAt: timetable.createdAt }];
  const range = { firstDate, lastDate: shiftDate(firstDate, SEARCH_DAY_COUNT) };
  return listOccurrences({ ...timetable, events }, range).length > 0;
};

const findDatesError = (timetable: Timetable, draft: EventDraft): string | null => {
  const { firstDate, lastDate } = draft.recurrence;
  if (!hasOwnDates(draft.recurrence)) return null;
  if (firstDate && lastDate && lastDate < firstDate) return DATE_ORDER_MESSAGE;

  const emptyContent = listEventContents(timetable, draft).find((content) => !hasOccurrence(timetable, content));
  return emptyContent ? `These dates leave no ${formatDay(emptyContent.day, 'long')} on which the event runs` : null;
};

/**
 * Adds the rules that depend on `timetable` to `eventDraftSchema`. They spare what `savedEvent` already has, so that
 * a later change of the term or the periods does not block other edits.
 */
export const createDraftSchema = (
  timetable: Timetable,
  savedEvent: TimetableEvent | undefined,
): typeof eventDraftSchema =>
  eventDraftSchema.superRefine((draft, context) => {
    const checkField = (key: 'timing' | 'recurrence', findError: () => string | null): void => {
      const isSaved = savedEvent && hasSameFields(draft, toDraft(savedEvent), ['days', key]);
      const message = isSaved ? null : findError();
      if (message) context.addIssue({ code: 'custom', path: [key], message });
    };
    checkField('timing', () => findIdlePeriodError(timetable.periodPlan, draft.timing, draft.days));
    checkField('recurrence', () => findDatesError(timetable, draft));
  });
