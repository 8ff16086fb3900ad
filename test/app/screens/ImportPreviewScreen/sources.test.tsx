import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildTimetable } from '../../../builders';
import { buildListText } from '../../../csvFiles';
import { createFakeClients } from '../../../fakes';
import { createFakeFile } from '../../../fakes/fakeFileSource';
import {
  confirmImport,
  findHeading,
  LIST_TEXT,
  openPreview,
  pickFile,
  pressByRole,
} from '../../../importPreviewDriver';
import { launchApp, renderApp } from '../../../renderApp';

const CALENDAR_TEXT = `BEGIN:VCALENDAR
BEGIN:VEVENT
SUMMARY:Lab
DTSTART:20270308T090000
DTEND:20270308T100000
RRULE:FREQ=WEEKLY;INTERVAL=2;COUNT=6
END:VEVENT
BEGIN:VEVENT
SUMMARY:Exam
DTSTART:20270408T130000
DTEND:20270408T150000
END:VEVENT
END:VCALENDAR`;

test('a large file shows progress, and "Cancel" opens no preview', async () => {
  const file = createFakeFile(LIST_TEXT, 5_000_000);
  let finishReading;
  file.readText.mockReturnValue(new Promise((resolve) => (finishReading = resolve)));
  await pickFile(file);
  await screen.findByRole('progressbar', { name: 'Reading the file…' });

  pressByRole('button', 'Cancel');
  await act(async () => finishReading(LIST_TEXT));

  await waitFor(() => expect(screen.getByRole('button', { name: 'Import file' })).not.toBeBusy());
  expect(screen.queryByRole('heading', { name: 'Import preview' })).toBeNull();
});

describe('of a calendar file', () => {
  test('a one-off event starts unticked', async () => {
    await openPreview(CALENDAR_TEXT);

    expect(screen.getByRole('checkbox', { name: /^Exam.*Once, on Thu 8 Apr 2027/ })).not.toBeChecked();
  });

  test('each rotation week can be shown', async () => {
    await openPreview(CALENDAR_TEXT);

    pressByRole('radio', 'Week B');

    expect(screen.getByRole('img', { name: 'Week with 0 events' })).toBeOnTheScreen();
  });

  test('the rotation and the dates are imported', async () => {
    const { getOpenTimetable } = await openPreview(CALENDAR_TEXT);

    await confirmImport();

    expect(getOpenTimetable()).toMatchObject({
      rotationWeekCount: 2,
      events: [{ weeks: [0], lastDate: '2027-05-17' }],
    });
  });
});

describe('a spreadsheet opened from another app', () => {
  const openFile = (clients, text) =>
    act(() => {
      clients.fileSource.openFile(createFakeFile(text));
    });

  test('is previewed on a cold start', async () => {
    const clients = createFakeClients({ timetables: [buildTimetable()] });
    clients.fileSource.openFile(createFakeFile(LIST_TEXT));

    await launchApp(clients);

    expect(await findHeading('Import preview')).toBeOnTheScreen();
  });

  test('asks before it discards a draft', async () => {
    const { clients } = await renderApp({ timetables: [buildTimetable()] });
    pressByRole('button', 'Add');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Chemistry');

    openFile(clients, LIST_TEXT);

    expect(await findHeading('Preview this file?')).toBeOnTheScreen();
  });

  test('waits until the open preview is closed', async () => {
    const { clients } = await openPreview();
    openFile(clients, buildListText('Choir,Fri,15:00,16:00'));

    pressByRole('button', 'Back');

    expect(await screen.findByRole('checkbox', { name: /^Choir/ })).toBeOnTheScreen();
  });
});
