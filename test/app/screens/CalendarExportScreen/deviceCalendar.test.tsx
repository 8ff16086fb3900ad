import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  addToCalendar,
  EVENTS,
  getButton,
  openScreen,
  openScreenAfterExport,
  pressButton,
} from '../../../calendarExportDriver';

describe('adding', () => {
  test('writes to the chosen calendar', async () => {
    const { listSeries } = await openScreen();

    await pressButton('Add to calendar');
    fireEvent.press(await screen.findByRole('radio', { name: /^Family/ }));
    await pressButton('Add');

    await screen.findByText('Added 2 events to “Family”');
    expect(listSeries()).toMatchObject([{ calendarId: 'family' }, { calendarId: 'family' }]);
  });

  test('includes alerts on request', async () => {
    const { listSeries } = await openScreen([EVENTS[0]]);

    fireEvent.press(screen.getByRole('switch', { name: 'Include alerts' }));
    await addToCalendar();

    await screen.findByText(/^Added/);
    expect(listSeries()[0].entry.alertOffsets).toEqual([10]);
  });

  test('shows its progress and keeps the screen open', async () => {
    const { deviceCalendar } = await openScreen();
    jest.spyOn(deviceCalendar, 'addSeries').mockReturnValue(new Promise(() => {}));

    await addToCalendar();

    expect(await screen.findByRole('button', { name: 'Adding 1 of 2…' })).toBeBusy();
    expect(getButton('Back')).toBeDisabled();
  });

  test('says what was written after a partial failure', async () => {
    const { deviceCalendar } = await openScreen();
    deviceCalendar.state.failingTitles = ['Art'];

    await addToCalendar();

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /Added 1 of 2 events to “Personal”. Not added: Art \(Wed\)/,
    );
  });

  test('again replaces the earlier export after asking', async () => {
    const { deviceCalendar } = await openScreenAfterExport();
    for (const series of deviceCalendar.seriesById.values()) series.entry = { ...series.entry, location: 'Old room' };

    await addToCalendar();
    await pressButton('Replace');

    await screen.findByText('Added 2 events to “Personal”');
    expect([...deviceCalendar.seriesById.keys()]).toEqual(['series-3', 'series-4']);
  });

  test('again without changes says that the calendar is up to date', async () => {
    await openScreenAfterExport();

    await addToCalendar();
    await pressButton('Replace');

    expect(await screen.findByText('“Personal” is up to date')).toBeOnTheScreen();
  });

  test('again changes nothing if the user declines', async () => {
    const { deviceCalendar } = await openScreenAfterExport();

    await addToCalendar();
    await screen.findByRole('heading', { name: 'Replace the earlier export?' });
    await pressButton('Cancel');

    expect([...deviceCalendar.seriesById.keys()]).toEqual(['series-1', 'series-2']);
  });

  test('without a writable calendar suggests the file', async () => {
    const { deviceCalendar } = await openScreen();
    deviceCalendar.state.calendars = [];

    await pressButton('Add to calendar');

    expect(await screen.findByText(/no calendar to add to. You can share a calendar file/)).toBeOnTheScreen();
  });
});

describe('a denied permission', () => {
  const denyPermission = async () => {
    const clients = await openScreen();
    clients.deviceCalendar.state.isDenied = true;
    await pressButton('Add to calendar');
    await screen.findByText('Calendar access is off. You can share a calendar file instead.');
    return clients;
  };

  test('leaves the calendar file available', async () => {
    const { fileSharer } = await denyPermission();

    await pressButton('Share calendar file');

    await waitFor(() =>
      expect(fileSharer.shareTextFile).toHaveBeenCalledWith({
        fileName: 'Spring semester.ics',
        mimeType: 'text/calendar',
        text: expect.stringContaining('RRULE:FREQ=WEEKLY;COUNT=16'),
      }),
    );
  });

  test('can be granted in Settings', async () => {
    await denyPermission();

    await pressButton('Open Settings');
    await waitFor(() => expect(screen.queryByText(/Calendar access is off/)).toBeNull());
    await addToCalendar();

    expect(await screen.findByText('Added 2 events to “Personal”')).toBeOnTheScreen();
  });
});

describe('"Remove from calendar"', () => {
  test('deletes the exported events after asking', async () => {
    const { listSeries } = await openScreenAfterExport();

    await pressButton(/^Remove from calendar/);
    await pressButton('Remove');

    await screen.findByText('Removed 2 events from your calendar');
    expect(listSeries()).toEqual([]);
  });

  test('says so if there is nothing to remove', async () => {
    await openScreen();

    await pressButton(/^Remove from calendar/);

    expect(await screen.findByText('Your calendars have no events from this timetable')).toBeOnTheScreen();
  });

  test('says how many were removed after a failure', async () => {
    const { deviceCalendar } = await openScreenAfterExport();
    deviceCalendar.state.isRemovalFailing = true;

    await pressButton(/^Remove from calendar/);
    await pressButton('Remove');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Removed 0 of 2 events/);
  });
});
