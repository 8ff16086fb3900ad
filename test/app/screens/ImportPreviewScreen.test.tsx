import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildTimetable } from '../../builders';
import { buildListText, buildLongListText } from '../../csvFiles';
import { createFakeClients } from '../../fakes';
import { createFakeFile } from '../../fakes/fakeFileSource';
import { launchApp, renderApp } from '../../renderApp';

const LIST_TEXT = buildListText('Math,Mon,9:00,10:00', 'Art,Tue,11:00,12:30', 'Gym,Wed,soon,');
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

const pressByRole = (role, name) => fireEvent.press(screen.getByRole(role, { name }));
const findHeading = (name) => screen.findByRole('heading', { name }, { timeout: 20_000 });

const pickFile = async (file) => {
  const app = await renderApp();
  app.clients.fileSource.pickFile.mockResolvedValueOnce(file);
  pressByRole('button', 'Import file');
  return app;
};

const openPreview = async (text = LIST_TEXT) => {
  const app = await pickFile(createFakeFile(text));
  await findHeading('Import preview');
  return app;
};

const confirmImport = async (name = 'Imported timetable') => {
  pressByRole('button', 'Import');
  await findHeading(name);
};

test('nothing is added before the import is confirmed', async () => {
  const { listTimetables } = await openPreview();

  expect(listTimetables()).toEqual([]);
});

test('"Import" opens a timetable with the typed name and the ticked events', async () => {
  const { getOpenTimetable } = await openPreview();
  await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'Autumn'));
  pressByRole('checkbox', /^Math/);

  await confirmImport('Autumn');

  expect(getOpenTimetable()).toMatchObject({ days: [2], rangeStartMin: 660, events: [{ title: 'Art' }] });
});

test('a change of the selection is announced', async () => {
  await openPreview();

  pressByRole('button', 'Untick all');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('0 of 2 ticked');
});

test('an empty name is refused beside its field', async () => {
  const { listTimetables } = await openPreview();
  fireEvent.changeText(screen.getByLabelText('Name'), '');

  pressByRole('button', 'Import');

  expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
  expect(listTimetables()).toEqual([]);
});

test('a row that was left out is shown with its reason', async () => {
  await openPreview();

  pressByRole('radio', 'Left out (1)');

  expect(screen.getByText('“soon” isn’t a time')).toBeOnTheScreen();
});

test('the summary counts the rows that were left out', async () => {
  await openPreview();

  expect(screen.getByText(/2 events · 1 left out/)).toBeOnTheScreen();
});

test('without a ticked event, "Import" is disabled', async () => {
  await openPreview();

  pressByRole('button', 'Untick all');

  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

test('more than 1,000 ticked events are refused', async () => {
  await openPreview(buildLongListText(1002));

  expect(screen.getByRole('alert')).toHaveTextContent('A timetable can hold up to 1,000 events. Untick at least 2.');
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

test('the answer to a question shows the events', async () => {
  await openPreview(buildListText('Math,05/04/2027,9:00,10:00'));

  pressByRole('radio', 'Month first: Tue 4 May 2027');

  expect(await screen.findByRole('checkbox', { name: /^Math, Tue/ })).toBeChecked();
});

test('an answer stays mounted, which keeps the screen reader’s focus on it', async () => {
  await openPreview(buildListText('Math,05/04/2027,9:00,10:00'));
  const answer = screen.getByRole('radio', { name: /^Month first/ });

  fireEvent.press(answer);

  await screen.findByRole('checkbox', { name: /^Math/ });
  expect(answer).toBeOnTheScreen();
});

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
