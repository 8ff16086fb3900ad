import { type CalendarEntry, findMarkedTimetableId, toWeeklySeries, type WeeklySeries } from './calendarEntry';
import { containsDate, type DateRange, getDayOfDate } from './isoDate';

/** One date of a series in a device calendar. The user may have edited it apart from the other dates. */
export type CalendarOccurrence = { seriesId: string; calendarId: string; date: string; entry: CalendarEntry };

/** A series that an earlier export wrote, as the device calendar holds it now. */
export type ExportedSeries = { seriesId: string; calendarId: string; occurrences: CalendarOccurrence[] };

/**
 * The series all of whose `occurrences` carry the marker of `timetableId`. A series is removed as a whole, so one that
 * also has an unmarked occurrence counts as the user's own.
 */
export const listExportedSeries = (occurrences: CalendarOccurrence[], timetableId: string): ExportedSeries[] => {
  const seriesById = new Map<string, ExportedSeries>();
  for (const occurrence of occurrences) {
    const { seriesId, calendarId } = occurrence;
    const series = seriesById.get(seriesId) ?? { seriesId, calendarId, occurrences: [] };
    series.occurrences.push(occurrence);
    seriesById.set(seriesId, series);
  }
  return [...seriesById.values()].filter((series) =>
    series.occurrences.every(({ entry }) => findMarkedTimetableId(entry) === timetableId),
  );
};

/** Days off split an event into several series. Those that begin with the same weekday and entry count once. */
export const countExportedEvents = (exportedSeries: ExportedSeries[]): number => {
  const firstOccurrences = exportedSeries.flatMap(({ occurrences }) => occurrences.slice(0, 1));
  return new Set(firstOccurrences.map(({ date, entry }) => JSON.stringify([getDayOfDate(date), entry]))).size;
};

export const hasOccurrenceIn = ({ occurrences }: ExportedSeries, range: DateRange): boolean =>
  occurrences.some(({ date }) => containsDate(range, date));

/** The series that reproduce what `exportedSeries` shows before and after `range`. */
export const listSeriesOutside = (exportedSeries: ExportedSeries, range: DateRange): WeeklySeries[] => {
  const groups = new Map<string, { entry: CalendarEntry; dates: string[] }>();
  for (const { entry, date } of exportedSeries.occurrences.filter((each) => !containsDate(range, each.date))) {
    const key = JSON.stringify(entry);
    const group = groups.get(key) ?? { entry, dates: [] };
    group.dates.push(date);
    groups.set(key, group);
  }
  return [...groups.values()].flatMap(({ entry, dates }) => toWeeklySeries(entry, dates.sort()));
};
