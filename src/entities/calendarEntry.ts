import { parseISO } from 'date-fns/parseISO';

import type { TimetableEvent } from './event';
import type { DateRange } from './isoDate';
import { getMinuteOfDay } from './minute';
import { listRecurrenceGroups } from './recurrenceGroups';
import type { Timetable } from './timetable';
import { splitIntoWeeklyRules, type WeeklyRule } from './weeklyRule';
import type { TimeRange } from './worklets/time';

/** What a calendar shows for an event, in local wall-clock time. `alertOffsets` are minutes before the start. */
export type CalendarEntry = TimeRange & { title: string; location: string; notes: string; alertOffsets: number[] };

export type WeeklySeries = WeeklyRule & { entry: CalendarEntry };

export type CalendarExportOptions = DateRange & { includeAlerts: boolean };

/** `dates` are ascending. */
export type ExportedEvent = { event: TimetableEvent; entry: CalendarEntry; dates: [string, ...string[]] };

const MARKER_PATTERN = /\[Sketchweek ([^\]]+)\]/g;

/** The id of the timetable that exported `entry`. Only the last marker counts: the event's notes can quote another. */
export const findMarkedTimetableId = (entry: CalendarEntry): string | undefined =>
  [...entry.notes.matchAll(MARKER_PATTERN)].at(-1)?.[1];

/** The event's own notes, without the marker that an export puts at their end. */
export const removeExportMarker = (notes: string): string => notes.replace(/\[Sketchweek [^[\]]+\]$/, '').trimEnd();

const toCalendarEntry = (event: TimetableEvent, timetableId: string, includeAlerts: boolean): CalendarEntry => ({
  title: event.title,
  location: event.location,
  // The notes are the only free-form field that both platforms have and that every calendar server keeps.
  notes: [event.notes, `[Sketchweek ${timetableId}]`].filter(Boolean).join('\n\n'),
  startMin: event.startMin,
  endMin: event.endMin,
  alertOffsets: includeAlerts ? [...new Set(event.alerts.map((alert) => alert.offsetMin))] : [],
});

const compareFirstOccurrences = (first: ExportedEvent, second: ExportedEvent): number => {
  if (first.dates[0] === second.dates[0]) return first.event.startMin - second.event.startMin;
  return first.dates[0] < second.dates[0] ? -1 : 1;
};

/** The events that take place within the dates of `options`, in the order of their first occurrence. */
export const listExportedEvents = (timetable: Timetable, options: CalendarExportOptions): ExportedEvent[] =>
  listRecurrenceGroups(timetable, options)
    .flatMap(({ events, dates: [firstDate, ...laterDates] }) => {
      if (!firstDate) return [];
      const dates: ExportedEvent['dates'] = [firstDate, ...laterDates];
      return events.map((event) => ({
        event,
        entry: toCalendarEntry(event, timetable.id, options.includeAlerts),
        dates,
      }));
    })
    .sort(compareFirstOccurrences);

/** The instant at which local clocks show `minute` on `date`. A time that daylight saving skips moves forward. */
export const toLocalInstant = (date: string, minute: number): Date => {
  const instant = parseISO(date);
  instant.setHours(0, minute);
  return instant;
};

/** Covers the ascending `dates` with separate series, because the device calendar's library cannot exclude a date. */
export const toWeeklySeries = (entry: CalendarEntry, dates: string[]): WeeklySeries[] => {
  // A device calendar repeats the local time of the first occurrence, so a skipped time cannot begin a longer series.
  const hasStartTime = (date: string) => getMinuteOfDay(toLocalInstant(date, entry.startMin)) === entry.startMin;
  return splitIntoWeeklyRules(dates, hasStartTime).map((rule) => ({ entry, ...rule }));
};
