import { act, screen } from '@testing-library/react-native';

import { buildEvent, buildTimetable } from '../../../builders';
import { pressButton } from '../../../editorDriver';
import { renderApp } from '../../../renderApp';

const timetable = buildTimetable({ name: 'Family', events: [buildEvent()] });

const renderSwitcher = async () => {
  const app = await renderApp({ timetables: [timetable] });
  await act(async () => app.timetableService.closeTimetable());
  return { ...app, deviceCalendar: app.clients.deviceCalendar };
};

const renderWithExport = async () => {
  const app = await renderSwitcher();
  await app.calendarService.readCalendars(timetable);
  await app.calendarService.exportEvents({
    timetable,
    options: { firstDate: '2027-03-01', lastDate: '2027-03-31', includeAlerts: false },
    calendarId: 'personal',
    replacedSeries: [],
    onProgress: () => {},
  });
  return app;
};

const openDialog = async () => {
  await pressButton('Options for Family');
  await pressButton('Delete');
  await screen.findByText('Delete “Family”?');
};

test('the question names the timetable’s calendar events', async () => {
  await renderWithExport();

  await openDialog();

  expect(screen.getByText(/1 event in “Personal”/)).toBeOnTheScreen();
});

test('the calendar events can be deleted with the timetable', async () => {
  const { deviceCalendar } = await renderWithExport();
  await openDialog();

  await pressButton('Delete from calendar too');

  expect(await screen.findByText('Deleted “Family”')).toBeOnTheScreen();
  expect(deviceCalendar.seriesById.size).toBe(0);
});

test('the calendar events can stay', async () => {
  const { deviceCalendar, listTimetables } = await renderWithExport();
  await openDialog();

  await pressButton('Delete timetable only');

  expect(listTimetables()).toEqual([]);
  expect(deviceCalendar.seriesById.size).toBe(1);
});

test('the timetable is kept if its calendar events cannot be removed', async () => {
  const { deviceCalendar, listTimetables } = await renderWithExport();
  deviceCalendar.state.isRemovalFailing = true;
  await openDialog();

  await pressButton('Delete from calendar too');

  expect(await screen.findByText(/the timetable was kept/)).toBeOnTheScreen();
  expect(listTimetables()).toHaveLength(1);
});

test('without the permission, the question says that calendar events stay', async () => {
  const { deviceCalendar } = await renderWithExport();
  deviceCalendar.state.isDenied = true;

  await openDialog();

  expect(screen.getByText(/can’t open your calendars/)).toBeOnTheScreen();
});

test('deleting never prompts for the calendar permission', async () => {
  const { deviceCalendar } = await renderSwitcher();

  await openDialog();

  expect(deviceCalendar.state.hasPrompted).toBe(false);
});
