import type { WritableCalendar } from '../../src/clients/deviceCalendar';
import type { WeeklySeries } from '../../src/entities/calendarEntry';
import { containsDate, type DateRange } from '../../src/entities/isoDate';
import { listRuleDates } from '../../src/entities/weeklyRule';

/** In-memory calendars. Change `state` to deny the permission, to remove the calendars or to make writes reject. */
export const createFakeDeviceCalendar = () => {
  const seriesById = new Map<string, WeeklySeries & { calendarId: string }>();
  const state = {
    isDenied: false,
    hasPrompted: false,
    calendars: [
      { id: 'family', title: 'Family', accountName: 'Shared', color: '#F9A254', isDefault: false },
      { id: 'personal', title: 'Personal', accountName: 'On this device', color: '#1B74CF', isDefault: true },
    ] as WritableCalendar[],
    failingTitles: [] as string[],
    isRemovalFailing: false,
  };
  let nextId = 1;

  const listAllOccurrences = () =>
    [...seriesById].flatMap(([seriesId, { calendarId, entry, ...rule }]) =>
      listRuleDates(rule).map((date) => ({ seriesId, calendarId, entry, date })),
    );

  return {
    state,
    seriesById,
    listAllOccurrences,
    getPermissionStatus: async () => {
      if (!state.hasPrompted) return 'undetermined' as const;
      return state.isDenied ? ('denied' as const) : ('granted' as const);
    },
    requestPermission: async () => {
      state.hasPrompted = true;
      return !state.isDenied;
    },
    openSettings: async () => {
      state.isDenied = false;
    },
    listWritableCalendars: async () => state.calendars,
    listOccurrences: async (calendarIds: string[], range: DateRange) =>
      listAllOccurrences().filter(
        ({ calendarId, date }) => calendarIds.includes(calendarId) && containsDate(range, date),
      ),
    addSeries: async (calendarId: string, series: WeeklySeries) => {
      if (state.failingTitles.includes(series.entry.title)) throw new Error('addSeries failed');
      const seriesId = `series-${nextId++}`;
      seriesById.set(seriesId, { ...series, calendarId });
      return seriesId;
    },
    removeSeries: async (seriesId: string) => {
      if (state.isRemovalFailing) throw new Error('removeSeries failed');
      seriesById.delete(seriesId);
    },
  };
};
