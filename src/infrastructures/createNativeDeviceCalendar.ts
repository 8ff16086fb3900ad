import { addYears } from 'date-fns/addYears';
import { min } from 'date-fns/min';
import { Linking } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';

import type { DeviceCalendar } from '../clients/deviceCalendar';
import { toLocalInstant } from '../entities/calendarEntry';
import type { CalendarOccurrence } from '../entities/exportedSeries';
import { MINUTES_PER_DAY } from '../entities/worklets/time';
import { fromLibraryEvent, toLibraryEvent } from './calendarEventMapping';
import { getDeviceTimeZone } from './getDeviceTimeZone';

/** iOS silently cuts a search off after four years. */
const MAX_SEARCH_YEAR_COUNT = 3;

/** The library also returns events that only end within the interval. */
const listOccurrencesStartingIn = async (calendarIds: string[], start: Date, end: Date) => {
  const events = await CalendarEvents.fetchAllEvents(start.toISOString(), end.toISOString(), calendarIds);
  const timeZone = getDeviceTimeZone();
  return events
    .filter(({ startDate }) => new Date(startDate) >= start && new Date(startDate) < end)
    .map((event) => fromLibraryEvent(event, timeZone));
};

export const createNativeDeviceCalendar = (): DeviceCalendar => ({
  getPermissionStatus: async () => {
    const status = await CalendarEvents.checkPermissions();
    if (status === 'undetermined') return status;
    return status === 'authorized' ? 'granted' : 'denied';
  },

  requestPermission: async () => (await CalendarEvents.requestPermissions()) === 'authorized',

  openSettings: () => Linking.openSettings(),

  listWritableCalendars: async () =>
    (await CalendarEvents.findCalendars())
      .filter((calendar) => calendar.allowsModifications)
      .map(({ id, title, source, color, isPrimary }) => ({
        id,
        title,
        accountName: source,
        color,
        isDefault: !!isPrimary,
      })),

  listOccurrences: async (calendarIds, { firstDate, lastDate }) => {
    const rangeEnd = toLocalInstant(lastDate, MINUTES_PER_DAY);
    const batches: CalendarOccurrence[][] = [];
    let start = toLocalInstant(firstDate, 0);
    while (start < rangeEnd) {
      const end = min([addYears(start, MAX_SEARCH_YEAR_COUNT), rangeEnd]);
      batches.push(await listOccurrencesStartingIn(calendarIds, start, end));
      start = end;
    }
    return batches.flat();
  },

  addSeries: (calendarId, series) =>
    CalendarEvents.saveEvent(series.entry.title, toLibraryEvent(calendarId, series, getDeviceTimeZone())),

  removeSeries: async (seriesId) => {
    if (!(await CalendarEvents.findEventById(seriesId))) return;
    const isRemoved = await CalendarEvents.removeEvent(seriesId, { futureEvents: true });
    if (!isRemoved) throw new Error(`removeEvent returned false for seriesId ${seriesId}.`);
  },
});
