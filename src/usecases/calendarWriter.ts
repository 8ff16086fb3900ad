import type { DeviceCalendar } from '../clients/deviceCalendar';
import type { WeeklySeries } from '../entities/calendarEntry';

export type CalendarWriter = {
  /**
   * Adds `addedSeries`, then removes `removedSeriesId`. If a step fails, it removes what it added, records the error
   * and resolves with `false`. Adding comes first so that a failure never loses an entry.
   */
  applyChange: (change: {
    calendarId: string;
    addedSeries: WeeklySeries[];
    removedSeriesId?: string;
  }) => Promise<boolean>;
};

export const createCalendarWriter = (
  deviceCalendar: DeviceCalendar,
  recordError: (error: unknown) => void,
): CalendarWriter => ({
  applyChange: async ({ calendarId, addedSeries, removedSeriesId }) => {
    const addedIds: string[] = [];
    try {
      for (const series of addedSeries) addedIds.push(await deviceCalendar.addSeries(calendarId, series));
      if (removedSeriesId) await deviceCalendar.removeSeries(removedSeriesId);
      return true;
    } catch (error) {
      recordError(error);
      for (const seriesId of addedIds) await deviceCalendar.removeSeries(seriesId).catch(recordError);
      return false;
    }
  },
});
