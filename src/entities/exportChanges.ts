import type { CalendarEntry, ExportedEvent } from './calendarEntry';
import type { ExportedSeries } from './exportedSeries';
import { containsDate, type DateRange } from './isoDate';

/** What an export has to do to an earlier one. */
export type ExportChanges = {
  /** The events with dates that no unchanged series shows, and those dates. */
  additions: (Omit<ExportedEvent, 'dates'> & { dates: string[] })[];
  outdatedSeries: ExportedSeries[];
};

const getEntryKey = ({ title, location, notes, startMin, endMin, alertOffsets }: CalendarEntry): string =>
  JSON.stringify([title, location, notes, startMin, endMin, [...alertOffsets].sort()]);

/**
 * A series is unchanged if it is in `calendarId` and all its occurrences within `range` belong to one event as it is
 * now. It must stay, because a series that is written again loses its guests and attachments.
 */
export const listExportChanges = (
  exportedEvents: ExportedEvent[],
  earlierSeries: ExportedSeries[],
  { calendarId, range }: { calendarId: string; range: DateRange },
): ExportChanges => {
  const pendingEvents = exportedEvents.map(({ event, entry, dates }) => ({
    event,
    entry,
    entryKey: getEntryKey(entry),
    missingDates: new Set(dates),
  }));

  const outdatedSeries: ExportedSeries[] = [];
  for (const series of earlierSeries) {
    const occurrences = series.occurrences
      .filter(({ date }) => containsDate(range, date))
      .map(({ date, entry }) => ({ date, entryKey: getEntryKey(entry) }));
    const matchingEvent = pendingEvents.find(({ entryKey, missingDates }) =>
      occurrences.every((occurrence) => occurrence.entryKey === entryKey && missingDates.has(occurrence.date)),
    );
    if (matchingEvent && series.calendarId === calendarId) {
      for (const { date } of occurrences) matchingEvent.missingDates.delete(date);
    } else {
      outdatedSeries.push(series);
    }
  }

  const additions = pendingEvents
    .filter(({ missingDates }) => missingDates.size > 0)
    .map(({ event, entry, missingDates }) => ({ event, entry, dates: [...missingDates] }));
  return { additions, outdatedSeries };
};
