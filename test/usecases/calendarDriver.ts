import { loadServices } from '../loadServices';

export const setUpCalendar = async () => {
  const { calendarService, diagnosticsService, clients } = await loadServices();
  const { deviceCalendar } = clients;

  const exportRange = async (source, range, calendarId = 'personal', onProgress = () => {}) => {
    const { exportedSeries } = await calendarService.readCalendars(source, range);
    const options = { includeAlerts: false, ...range };
    return calendarService.exportEvents({
      timetable: source,
      options,
      calendarId,
      replacedSeries: exportedSeries,
      onProgress,
    });
  };
  const removeExport = async (source) =>
    calendarService.removeSeries((await calendarService.readCalendars(source)).exportedSeries);
  /** "03-01 Math", in date order. */
  const listEntries = () =>
    deviceCalendar
      .listAllOccurrences()
      .map(({ date, entry }) => `${date.slice(5)} ${entry.title}`)
      .sort();

  return { calendarService, diagnosticsService, deviceCalendar, exportRange, removeExport, listEntries };
};
