import { formatDay } from '../../../entities/day';
import type { TimetableEvent } from '../../../entities/event';
import { formatCount } from '../../../entities/timetableSummary';
import type { ExportReport } from '../../../usecases/calendarService';

const MAX_LISTED_EVENT_COUNT = 3;

export const describeExportedCount = (exportedCount: number, eventCount: number): string => {
  if (eventCount === 0) return 'This timetable has no events to export yet.';
  if (exportedCount === 0) return 'No events fall on these dates. Choose other dates.';
  if (exportedCount < eventCount) return `These dates include ${exportedCount} of your ${eventCount} events.`;
  return `${formatCount(eventCount, 'event')} will repeat between these dates, as in your timetable.`;
};

const describeEvents = (events: TimetableEvent[]): string => {
  const names = events
    .slice(0, MAX_LISTED_EVENT_COUNT)
    .map(({ title, day }) => `${title} (${formatDay(day, 'short')})`);
  return names.join(', ') + (events.length > names.length ? ` and ${events.length - names.length} more` : '');
};

export const describeCompleteExport = ({ addedCount }: ExportReport, calendarTitle: string): string =>
  addedCount === 0
    ? `“${calendarTitle}” is up to date`
    : `Added ${formatCount(addedCount, 'event')} to “${calendarTitle}”`;

/** What an export that did not complete left in the calendar. */
export const describeFailedExport = (report: ExportReport, calendarTitle: string): string => {
  const { addedCount, failedEvents, unreplacedCount } = report;
  const eventCountText = formatCount(addedCount + failedEvents.length, 'event');
  const hasOnlyFailures = addedCount === 0 && failedEvents.length > 0;
  return [
    hasOnlyFailures && `Nothing could be added to “${calendarTitle}”.`,
    addedCount > 0 && `Added ${addedCount} of ${eventCountText} to “${calendarTitle}”.`,
    addedCount > 0 && failedEvents.length > 0 && `Not added: ${describeEvents(failedEvents)}.`,
    unreplacedCount > 0 && `The calendar still has ${formatCount(unreplacedCount, 'event')} from your earlier export.`,
    hasOnlyFailures ? 'Try another calendar, or share the calendar file.' : 'Add again to put this right.',
  ]
    .filter(Boolean)
    .join(' ');
};
