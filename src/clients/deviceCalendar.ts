import type { WeeklySeries } from '../entities/calendarEntry';
import type { CalendarOccurrence } from '../entities/exportedSeries';
import type { DateRange } from '../entities/isoDate';

export type WritableCalendar = { id: string; title: string; accountName: string; color: string; isDefault: boolean };

export type DeviceCalendar = {
  /** Never prompts. `undetermined` means that the app has never asked. */
  getPermissionStatus: () => Promise<'undetermined' | 'denied' | 'granted'>;
  /** Prompts if the system still allows it. Resolves with whether the app may read and write events. */
  requestPermission: () => Promise<boolean>;
  /** Opens the app's page in the system settings, where a denied permission can be granted. */
  openSettings: () => Promise<void>;
  listWritableCalendars: () => Promise<WritableCalendar[]>;
  /** Everything that starts within `range`, the user's own entries included. `calendarIds` must not be empty. */
  listOccurrences: (calendarIds: string[], range: DateRange) => Promise<CalendarOccurrence[]>;
  /** Resolves with the id of the new series. */
  addSeries: (calendarId: string, series: WeeklySeries) => Promise<string>;
  /** Removes all its occurrences. Resolves too if the series no longer exists. */
  removeSeries: (seriesId: string) => Promise<void>;
};
