import type { WritableCalendar } from '../clients/deviceCalendar';
import { countExportedEvents, type ExportedSeries } from '../entities/exportedSeries';
import { formatCount } from '../entities/timetableSummary';

/** "3 events in “Personal” and “Family”". */
export const describeSeries = (exportedSeries: ExportedSeries[], calendars: WritableCalendar[]): string => {
  const titles = calendars
    .filter(({ id }) => exportedSeries.some(({ calendarId }) => calendarId === id))
    .map(({ title }) => `“${title}”`);
  return `${formatCount(countExportedEvents(exportedSeries), 'event')} in ${titles.join(' and ')}`;
};
