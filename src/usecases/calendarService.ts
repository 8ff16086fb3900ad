import type { Clock } from '../clients/clock';
import type { DeviceCalendar, WritableCalendar } from '../clients/deviceCalendar';
import type { FileSharer } from '../clients/fileSharer';
import {
  type CalendarExportOptions,
  listExportedEvents,
  toWeeklySeries,
  type WeeklySeries,
} from '../entities/calendarEntry';
import { getSearchRange } from '../entities/calendarRange';
import type { TimetableEvent } from '../entities/event';
import { listExportChanges } from '../entities/exportChanges';
import {
  countExportedEvents,
  type ExportedSeries,
  hasOccurrenceIn,
  listExportedSeries,
  listSeriesOutside,
} from '../entities/exportedSeries';
import type { DateRange } from '../entities/isoDate';
import type { Timetable } from '../entities/timetable';
import { writeCalendarFile } from '../formats/calendarFile';
import { getSafeFileName } from '../formats/fileName';
import { createCalendarWriter } from './calendarWriter';
import type { DiagnosticsService } from './diagnosticsService';

/** The device's calendars, with the default one first, and what they hold of one timetable. */
export type CalendarContents = { calendars: WritableCalendar[]; exportedSeries: ExportedSeries[] };

type ExportRequest = {
  timetable: Timetable;
  options: CalendarExportOptions;
  calendarId: string;
  /** Those that are outdated lose their occurrences within the dates of `options`, and keep the others. */
  replacedSeries: ExportedSeries[];
  onProgress: (finishedCount: number, eventCount: number) => void;
};

/**
 * `addedCount` leaves out the events that the calendar already had. `unreplacedCount` is the number of earlier events
 * that are still within the dates.
 */
export type ExportReport = { addedCount: number; failedEvents: TimetableEvent[]; unreplacedCount: number };

/** Both are numbers of events. */
type RemovalReport = { removedCount: number; failedCount: number };

export type CalendarService = Pick<DeviceCalendar, 'openSettings'> & {
  /** Asks for the permission, and resolves with `null` if it is denied. `range` keeps only the series that overlap it. */
  readCalendars: (timetable: Timetable, range?: DateRange) => Promise<CalendarContents | null>;
  /** Never prompts and never rejects. Resolves with `null` if the calendars cannot be read. */
  findExport: (timetable: Timetable) => Promise<CalendarContents | null>;
  /** The earlier export is touched only after every event is written. */
  exportEvents: (request: ExportRequest) => Promise<ExportReport>;
  removeSeries: (exportedSeries: ExportedSeries[]) => Promise<RemovalReport>;
  shareCalendarFile: (timetable: Timetable, options: CalendarExportOptions) => Promise<void>;
};

type Dependencies = {
  deviceCalendar: DeviceCalendar;
  fileSharer: FileSharer;
  diagnosticsService: DiagnosticsService;
  clock: Clock;
};

export const createCalendarService = (dependencies: Dependencies): CalendarService => {
  const { deviceCalendar, fileSharer, diagnosticsService, clock } = dependencies;
  const { applyChange } = createCalendarWriter(deviceCalendar, (error) =>
    diagnosticsService.recordError('calendar.write', error),
  );

  const readContents = async (timetable: Timetable): Promise<CalendarContents> => {
    const calendars = await deviceCalendar.listWritableCalendars();
    const calendarIds = calendars.map(({ id }) => id);
    const searchRange = getSearchRange(timetable.createdAt, clock.getNow());
    const occurrences = calendars.length > 0 ? await deviceCalendar.listOccurrences(calendarIds, searchRange) : [];
    return {
      calendars: [...calendars].sort((first, second) => Number(second.isDefault) - Number(first.isDefault)),
      exportedSeries: listExportedSeries(occurrences, timetable.id),
    };
  };

  /** Resolves with the number of events with a series that could not be replaced by what `listRemainder` returns for them. */
  const replaceSeries = async (
    exportedSeries: ExportedSeries[],
    listRemainder: (series: ExportedSeries) => WeeklySeries[],
  ): Promise<number> => {
    const failedSeries: ExportedSeries[] = [];
    for (const series of exportedSeries) {
      const { calendarId, seriesId } = series;
      const isReplaced = await applyChange({
        calendarId,
        addedSeries: listRemainder(series),
        removedSeriesId: seriesId,
      });
      if (!isReplaced) failedSeries.push(series);
    }
    return countExportedEvents(failedSeries);
  };

  return {
    openSettings: deviceCalendar.openSettings,

    readCalendars: async (timetable, range) => {
      if (!(await deviceCalendar.requestPermission())) return null;
      const { calendars, exportedSeries } = await readContents(timetable);
      return {
        calendars,
        exportedSeries: range ? exportedSeries.filter((series) => hasOccurrenceIn(series, range)) : exportedSeries,
      };
    },

    findExport: async (timetable) => {
      try {
        const status = await deviceCalendar.getPermissionStatus();
        if (status === 'undetermined') return { calendars: [], exportedSeries: [] };
        return status === 'granted' ? await readContents(timetable) : null;
      } catch (error) {
        diagnosticsService.recordError('calendar.read', error);
        return null;
      }
    },

    exportEvents: async ({ timetable, options, calendarId, replacedSeries, onProgress }) => {
      const exportedEvents = listExportedEvents(timetable, options);
      const { additions, outdatedSeries } = listExportChanges(exportedEvents, replacedSeries, {
        calendarId,
        range: options,
      });
      const failedEvents: TimetableEvent[] = [];
      for (const [index, { event, entry, dates }] of additions.entries()) {
        onProgress(index, additions.length);
        const isAdded = await applyChange({ calendarId, addedSeries: toWeeklySeries(entry, dates) });
        if (!isAdded) failedEvents.push(event);
      }

      const unreplacedCount =
        failedEvents.length > 0
          ? countExportedEvents(outdatedSeries)
          : await replaceSeries(outdatedSeries, (series) => listSeriesOutside(series, options));
      return { addedCount: additions.length - failedEvents.length, failedEvents, unreplacedCount };
    },

    removeSeries: async (exportedSeries) => {
      const failedCount = await replaceSeries(exportedSeries, () => []);
      return { removedCount: countExportedEvents(exportedSeries) - failedCount, failedCount };
    },

    shareCalendarFile: async (timetable, options) =>
      fileSharer.shareTextFile({
        fileName: getSafeFileName(timetable.name, 'ics'),
        mimeType: 'text/calendar',
        text: writeCalendarFile(timetable, options, clock.getNow()),
      }),
  };
};
