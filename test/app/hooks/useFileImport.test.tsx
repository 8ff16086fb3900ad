import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildEvent, buildTimetable } from '../../builders';
import { createFakeClients } from '../../fakes';
import { createFakeFile } from '../../fakes/fakeFileSource';
import { launchApp, renderApp } from '../../renderApp';
import { buildShareFileText } from '../../shareFiles';

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const findHeading = (name) => screen.findByRole('heading', { name });

describe('"Import file" in the switcher', () => {
  const importFile = async (file) => {
    const app = await renderApp();
    app.clients.fileSource.pickFile.mockResolvedValueOnce(file);
    pressButton('Import file');
    return app;
  };

  test('opens an exported backup as a copy with identical events', async () => {
    const timetable = buildTimetable({ events: [buildEvent({ notes: 'Bring a ruler' }), buildEvent({ day: 2 })] });
    const app = await renderApp({ timetables: [timetable], settings: { lastOpenedTimetableId: null } });
    await app.backupService.shareBackup(timetable);
    const [{ text }] = app.clients.fileSharer.shareTextFile.mock.lastCall;
    app.clients.fileSource.pickFile.mockResolvedValue(createFakeFile(text));

    pressButton('Import file');

    await findHeading('Spring semester (copy)');
    expect(app.getOpenTimetable().events).toEqual(
      timetable.events.map((event) => ({ ...event, id: expect.any(String) })),
    );
  });

  test('refuses a text file with the cause, and adds nothing', async () => {
    const { listTimetables } = await importFile(createFakeFile('Milk, eggs, bread'));

    await findHeading("This file isn't a timetable");
    expect(screen.getByText(/It isn’t a Sketchweek backup file/)).toBeOnTheScreen();
    expect(listTimetables()).toEqual([]);
  });

  test('offers to choose another file after a refusal', async () => {
    const { clients } = await importFile(createFakeFile(''));
    clients.fileSource.pickFile.mockResolvedValue(createFakeFile(buildShareFileText()));

    fireEvent.press(await screen.findByRole('button', { name: 'Choose another file' }));

    expect(await findHeading('Year 9 (copy)')).toBeOnTheScreen();
  });

  test('treats a cancelled picker as no error', async () => {
    const { diagnosticsService } = await importFile(null);

    await act(() => new Promise((resolve) => setTimeout(resolve)));
    await waitFor(() => expect(screen.getByRole('button', { name: 'Import file' })).not.toBeBusy());
    expect(screen.queryByText(/Couldn’t|isn't a timetable/)).toBeNull();
    expect(diagnosticsService.store.getState()).toEqual([]);
  });

  test('says so if the device cannot read the file', async () => {
    const file = createFakeFile('{}');
    file.readText.mockRejectedValue(new Error('Read failed'));

    await importFile(file);

    expect(await screen.findByText('Couldn’t read the file. Try again')).toBeOnTheScreen();
  });
});

describe('a file opened from another app', () => {
  const openFile = (clients, text = buildShareFileText()) =>
    act(() => {
      clients.fileSource.openFile(createFakeFile(text));
    });

  const openFileOverDraft = async () => {
    const app = await renderApp({ timetables: [buildTimetable()] });
    pressButton('Add');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Chemistry');
    openFile(app.clients);
    await findHeading('Imported “Year 9 (copy)”');
    return app;
  };

  test('on a cold start is added after the stored timetables, and opened', async () => {
    const clients = createFakeClients({ timetables: [buildTimetable()] });
    clients.fileSource.openFile(createFakeFile(buildShareFileText()));

    const { listTimetables } = await launchApp(clients);

    await findHeading('Year 9 (copy)');
    expect(listTimetables().map(({ name }) => name)).toEqual(['Spring semester', 'Year 9 (copy)']);
  });

  test('replaces the screens of the previous timetable with the grid of the copy', async () => {
    const { clients } = await renderApp({ timetables: [buildTimetable()] });
    pressButton('Timetable settings');

    openFile(clients);

    await findHeading('Year 9 (copy)');
    expect(screen.queryByRole('heading', { name: 'Timetable settings' })).toBeNull();
  });

  test('leaves a draft as it is if the user keeps editing', async () => {
    const { listTimetables } = await openFileOverDraft();

    pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Chemistry');
    expect(listTimetables()).toHaveLength(2);
  });

  test('opens over a draft if the user discards it', async () => {
    const { getOpenTimetable } = await openFileOverDraft();

    pressButton('Discard and open');

    expect(getOpenTimetable().name).toBe('Year 9 (copy)');
    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  test('waits until the refusal of the file before it is closed', async () => {
    const { clients } = await renderApp();
    openFile(clients, 'Milk');
    openFile(clients);

    fireEvent.press(await screen.findByRole('button', { name: 'Close' }));

    expect(await findHeading('Year 9 (copy)')).toBeOnTheScreen();
  });
});
